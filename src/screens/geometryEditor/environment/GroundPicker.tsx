import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Touchable } from '../../../components/controls/Touchable';
import { Columns } from '../../../components/layout/Columns';
import { AppText } from '../../../components/theme/AppText';
import { RADII } from '../../../components/theme/metrics';
import { createStylesHook, useColors } from '../../../components/theme/theme';
import { GROUND_NAMES } from '../../../services/model/groundNames';
import type { GroundType } from '../../../services/model/types';

const GROUND_TYPES = Object.keys(GROUND_NAMES) as GroundType[];

const SOIL_HATCHING = `M4 38${'l6-8m1 8'.repeat(7)}l6-8`;

interface GroundPickerProps {
  value: GroundType;
  onChange: (value: GroundType) => void;
}

export function GroundPicker({ value, onChange }: GroundPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Ground">
      <Columns>
        {GROUND_TYPES.map(groundType => (
          <Touchable
            key={groundType}
            role="radio"
            aria-checked={groundType === value}
            onPress={() => onChange(groundType)}
            style={[styles.tile, groundType === value && styles.selectedTile]}
          >
            <GroundIcon groundType={groundType} />
            <AppText variant="label" align="center">
              {GROUND_NAMES[groundType]}
            </AppText>
          </Touchable>
        ))}
      </Columns>
    </View>
  );
}

/** A dipole alone, above its mirror image, or above soil. */
function GroundIcon({ groundType }: { groundType: GroundType }): ReactElement {
  const colors = useColors();
  const dipoleY = groundType === 'free' ? 21 : 10;
  return (
    <Svg width={64} height={42} fill="none" strokeLinecap="round">
      {groundType === 'free' ? (
        <Circle cx={32} cy={21} r={15} stroke={colors.outline} strokeDasharray="1.5 3.2" />
      ) : (
        <Path
          d="M4 26H60"
          stroke={colors.text}
          strokeWidth={groundType === 'perfect' ? 2.2 : 1.2}
        />
      )}
      {groundType === 'perfect' && <Path d="M12 39H52" stroke={colors.grid} strokeWidth={2.2} />}
      {groundType === 'real' && <Path d={SOIL_HATCHING} stroke={colors.outline} />}
      <Path d={`M12 ${dipoleY}H52`} stroke={colors.geometryAccent} strokeWidth={2.4} />
      <Circle
        cx={32}
        cy={dipoleY}
        r={3}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={1.2}
      />
    </Svg>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 9,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  selectedTile: { borderColor: colors.text, backgroundColor: colors.surface },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { TickSlider } from '../../../components/controls/TickSlider';
import { Touchable } from '../../../components/controls/Touchable';
import { MetricDisplay } from '../../../components/layout/MetricDisplay';
import { AppText } from '../../../components/theme/AppText';
import { CONTROL_GAP, RADII } from '../../../components/theme/metrics';
import { createStylesHook } from '../../../components/theme/theme';
import { useUnits } from '../../../components/theme/units';
import type { CutPlane } from '../../../services/rf/patternScale';
import { QUANTITIES } from '../../../services/units/quantities';
import { formatAngle, PLANE_LABELS } from '../resultText';
import { formatCursorGain } from './cursorGain';
import type { PatternCursor } from './usePatternCursor';

export function CursorControls({ cursor }: { cursor: PatternCursor }): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const { figure, trace } = useResultColorNames();
  return (
    <>
      <View style={styles.readouts}>
        <View style={styles.gain}>
          <MetricDisplay
            label="Gain at cursor"
            value={formatCursorGain(cursor, units)}
            color={figure}
          />
        </View>
        <View style={styles.tiles}>
          <AngleTile plane="azimuth" cursor={cursor} />
          <AngleTile plane="elevation" cursor={cursor} />
        </View>
      </View>
      <TickSlider
        key={cursor.plane}
        {...cursor.angleRange}
        label={`cursor ${cursor.plane}`}
        quantity={QUANTITIES.angle}
        step={1}
        needleColor={trace}
        value={cursor.angleDeg}
        onChange={cursor.setAngle}
      />
    </>
  );
}

/** One angle of the cursor. In the 3D view, a tap gives it the slider. */
function AngleTile({ plane, cursor }: { plane: CutPlane; cursor: PatternCursor }): ReactElement {
  const styles = useStyles();
  const isSelected = cursor.plane === plane;
  const isFixed = !isSelected && cursor.setPlane === null;
  const angle = formatAngle(cursor[`${plane}Deg`]);
  return (
    <Touchable
      role="radio"
      aria-label={`${PLANE_LABELS[plane]}: ${angle}`}
      aria-checked={isSelected}
      disabled={isFixed}
      onPress={() => cursor.setPlane?.(plane)}
      style={[styles.tile, !isFixed && styles.adjustableTile, isSelected && styles.selectedTile]}
    >
      <AppText variant="label" color="textSecondary">
        {PLANE_LABELS[plane]}
      </AppText>
      <AppText variant="metricLarge" color={isFixed ? 'textSecondary' : 'text'}>
        {angle}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  readouts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: CONTROL_GAP },
  gain: { flexGrow: 1 },
  tiles: { flexDirection: 'row', gap: CONTROL_GAP },
  tile: {
    minWidth: 86,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  adjustableTile: { backgroundColor: colors.controlBackground },
  selectedTile: { borderColor: colors.text, backgroundColor: colors.surface },
}));

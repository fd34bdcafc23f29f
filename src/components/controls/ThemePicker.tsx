import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Settings } from '../../services/storage/settingsRecord';
import { createDipolePatternPath } from '../projects/dipolePaths';
import { AppText } from '../theme/AppText';
import { COLORS_BY_SCHEME, type ColorScheme } from '../theme/colors';
import { LIMITED_FONT_SCALE } from '../theme/fontScale';
import { RADII, SCREEN_GUTTER } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import type { Option } from './option';
import { Touchable } from './Touchable';

type Theme = Settings['theme'];

const THEME_OPTIONS: (Option<Theme> & { left: ColorScheme; right: ColorScheme })[] = [
  { value: 'system', label: 'System', left: 'light', right: 'dark' },
  { value: 'light', label: 'Light', left: 'light', right: 'light' },
  { value: 'dark', label: 'Dark', left: 'dark', right: 'dark' },
];

const DIAL_RADIUS = 28;
const HALF_WIDTH = DIAL_RADIUS + 2;
const PATTERN_PATH = createDipolePatternPath(DIAL_RADIUS);
/** The selection ring's border and the gap inside it. */
const RING_WIDTH = 4;

interface ThemePickerProps {
  value: Theme;
  onChange: (theme: Theme) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.group}>
      {THEME_OPTIONS.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.preview}>
                <PreviewHalf side="left" colorScheme={option.left} />
                <PreviewHalf side="right" colorScheme={option.right} />
              </View>
            </View>
            <AppText
              align="center"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              weight={isSelected ? 'semiBold' : 'regular'}
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

interface PreviewHalfProps {
  side: 'left' | 'right';
  colorScheme: ColorScheme;
}

function PreviewHalf({ side, colorScheme }: PreviewHalfProps): ReactElement {
  const colors = COLORS_BY_SCHEME[colorScheme];
  const alignItems = side === 'left' ? 'flex-end' : 'flex-start';
  const viewBox = [side === 'left' ? -HALF_WIDTH : 0, -HALF_WIDTH, HALF_WIDTH, 2 * HALF_WIDTH];
  return (
    <View style={[useStyles().half, { alignItems, backgroundColor: colors.surface }]}>
      <Svg width={HALF_WIDTH} height={2 * HALF_WIDTH} viewBox={viewBox.join(' ')}>
        <Circle r={DIAL_RADIUS} fill="none" stroke={colors.outline} strokeWidth={0.8} />
        <Path
          d={PATTERN_PATH}
          fill={colors.resultAccent}
          fillOpacity={0.25}
          stroke={colors.resultAccent}
          strokeWidth={1.5}
        />
        <Path
          d="M-22 0H22"
          stroke={colors.geometryAccent}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  group: { flexDirection: 'row', gap: 6, paddingHorizontal: SCREEN_GUTTER - RING_WIDTH },
  option: { flex: 1, gap: 4 },
  ring: {
    padding: RING_WIDTH / 2,
    borderWidth: RING_WIDTH / 2,
    borderColor: 'transparent',
    borderRadius: RADII.thumbnail + RING_WIDTH,
  },
  selectedRing: { borderColor: colors.text },
  preview: { height: 76, flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.thumbnail },
  half: { flex: 1, justifyContent: 'center' },
}));

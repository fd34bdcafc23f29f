import { sum } from 'd3-array';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { clampValue } from '../../services/model/scalars';
import { AppText } from '../theme/AppText';
import { LIMITED_FONT_SCALE, useFontScale } from '../theme/fontScale';
import { DURATIONS_MS, MIN_TOUCH_TARGET, RADII, SCREEN_GUTTER } from '../theme/metrics';
import { IsOnSurfaceContext } from '../theme/surface';
import { createStylesHook, useColors } from '../theme/theme';
import { TEXT_STYLES } from '../theme/typography';
import type { Option } from './option';
import { Touchable } from './Touchable';

const HIGHLIGHT_INSET = 3;
const SEGMENT_PADDING = 7;
/** The mean width of a label's character in the body style, at font scale 1. */
const CHARACTER_WIDTH = 8.4;
const MIN_FONT_SCALE = 0.85;

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Read by screen readers. */
  label: string;
}

/** Follows the system's font scale only as far as the labels fit on one line of the screen. */
function useLabelStyle(labels: string[]): TextStyle {
  const fontScale = useFontScale();
  const availableWidth =
    useWindowDimensions().width - 2 * (SCREEN_GUTTER + labels.length * SEGMENT_PADDING);
  const fittingScale = availableWidth / sum(labels, label => label.length * CHARACTER_WIDTH);
  const factor = Math.min(
    clampValue(fittingScale, MIN_FONT_SCALE, LIMITED_FONT_SCALE) / fontScale,
    1,
  );
  const { fontSize, lineHeight } = TEXT_STYLES.body;
  return { fontSize: fontSize * factor, lineHeight: lineHeight * factor };
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = useContext(IsOnSurfaceContext) ? colors.controlBackground : colors.track;
  const labelStyle = useLabelStyle(options.map(option => option.label));
  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor }]}>
      {options.map(option => (
        <Segment
          key={option.label}
          label={option.label}
          labelStyle={labelStyle}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  label: string;
  labelStyle: TextStyle;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ label, labelStyle, isSelected, onPress }: SegmentProps): ReactElement {
  const styles = useStyles();
  const duration = DURATIONS_MS.segment;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration }),
  }));
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.segment}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, fadeStyle]}>
        <View style={styles.tick} />
      </Animated.View>
      <AppText
        style={labelStyle}
        weight={isSelected ? 'semiBold' : 'medium'}
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.thumbnail },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SEGMENT_PADDING,
    paddingVertical: 11,
  },
  highlight: {
    margin: HIGHLIGHT_INSET,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADII.thumbnail - HIGHLIGHT_INSET,
    backgroundColor: colors.surfaceElevated,
  },
  tick: { width: 16, height: 2, marginBottom: 3, borderRadius: 1, backgroundColor: colors.text },
}));

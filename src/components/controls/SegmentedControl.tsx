import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { clampValue } from '../../services/model/scalars';
import { AppText } from '../theme/AppText';
import { LIMITED_FONT_SCALE, MaxFontScaleContext, useIsNarrow } from '../theme/fontScale';
import { DURATIONS_MS, MIN_TOUCH_TARGET, RADII } from '../theme/metrics';
import { IsOnSurfaceContext } from '../theme/surface';
import { createStylesHook, useColors } from '../theme/theme';
import type { Option } from './option';
import { Touchable } from './Touchable';

const HIGHLIGHT_INSET = 3;
/** The window width, at font scale 1, that holds the longest set of tabs on one line. */
const SINGLE_LINE_WINDOW_WIDTH = 300;

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Read by screen readers. */
  label: string;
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
  const fittingFontScale = useWindowDimensions().width / SINGLE_LINE_WINDOW_WIDTH;
  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor }]}>
      <MaxFontScaleContext value={clampValue(fittingFontScale, 1, LIMITED_FONT_SCALE)}>
        {options.map(option => (
          <Segment
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </MaxFontScaleContext>
    </View>
  );
}

interface SegmentProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Segment({ label, isSelected, onPress }: SegmentProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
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
        variant={isNarrow ? 'label' : 'body'}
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
    paddingHorizontal: 7,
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

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useContext, useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { joinFormattedValue, type Quantity } from '../../services/units/quantity';
import { useLayoutSize } from '../layout/useLayoutSize';
import type { ColorName } from '../theme/colors';
import { IsOnSurfaceContext } from '../theme/surface';
import { useColors } from '../theme/theme';
import { IconButton } from './IconButton';
import { snapToStep, type SliderRange } from './sliderSteps';
import { TICK_SCALE_HEIGHT, TICK_SPACING, TICKS_PER_LABEL, TickScale } from './TickScale';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TickSliderProps extends SliderRange {
  /** Read by screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  quantity: Quantity;
  /** The value between two ticks; every tenth tick has a label. Defaults to `step`. */
  tickInterval?: number;
  needleColor?: ColorName;
}

/** A scale that moves under a fixed needle, between buttons that change the value by one step. */
export function TickSlider({
  label,
  value,
  onChange,
  quantity,
  minimum,
  maximum,
  step,
  previousValue,
  tickInterval = step,
  needleColor = 'geometryAccent',
}: TickSliderProps): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const sliderRange = { minimum, maximum, step, previousValue };
  const formattedValue = quantity.formatValue(value);
  const pointsPerUnit = TICK_SPACING / tickInterval;

  // The scale follows the finger on the UI thread; React only redraws it around a new centre.
  const scaleValue = useSharedValue(value);
  const isDragging = useSharedValue(false);
  useEffect(() => {
    if (!isDragging.get()) scaleValue.set(value);
  }, [value, isDragging, scaleValue]);
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (minimum - scaleValue.get()) * pointsPerUnit }],
  }));
  const centerTickIndex = Math.round(value / tickInterval / TICKS_PER_LABEL) * TICKS_PER_LABEL;
  const scaleLeft = centerTickIndex * TICK_SPACING - minimum * pointsPerUnit - width / 2;

  const panGesture = usePanGesture({
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    onActivate: () => {
      'worklet';
      isDragging.set(true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      const lastValue = snapToStep(scaleValue.get(), sliderRange);
      scaleValue.set(clamp(scaleValue.get() - changeX / pointsPerUnit, minimum, maximum));
      const nextValue = snapToStep(scaleValue.get(), sliderRange);
      if (nextValue !== lastValue) scheduleOnRN(onChange, nextValue);
    },
    onDeactivate: () => {
      'worklet';
      isDragging.set(false);
      scaleValue.set(snapToStep(scaleValue.get(), sliderRange));
    },
  });

  function stepValue(direction: -1 | 1): void {
    onChange(snapToStep(value + direction * step, sliderRange));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        isFilled
        isDisabled={value <= minimum}
        onPress={() => stepValue(-1)}
      />
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={label}
          aria-valuetext={joinFormattedValue(formattedValue)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={onLayout}
          style={styles.track}
        >
          {width > 0 && (
            <Animated.View
              aria-hidden
              style={[styles.scale, { left: scaleLeft }, translationStyle]}
            >
              <TickScale
                centerTickIndex={centerTickIndex}
                width={2 * width}
                tickInterval={tickInterval}
                minimum={minimum}
                maximum={maximum}
                previousValue={previousValue}
                labelUnitSize={quantity.unitSize}
                labelSuffix={formattedValue.unit === '°' ? '°' : ''}
              />
            </Animated.View>
          )}
          <EdgeFade />
          <View style={[styles.needle, { backgroundColor: colors[needleColor] }]} />
        </View>
      </GestureDetector>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        isFilled
        isDisabled={value >= maximum}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const EdgeFade = memo(function EdgeFade(): ReactElement {
  const gradientId = useId();
  const color = useColors()[useContext(IsOnSurfaceContext) ? 'surface' : 'background'];
  return (
    <Svg width="100%" height={TICK_SCALE_HEIGHT} style={styles.scale}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={1} />
          <Stop offset={0.14} stopColor={color} stopOpacity={0} />
          <Stop offset={0.86} stopColor={color} stopOpacity={0} />
          <Stop offset={1} stopColor={color} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  track: { flex: 1, height: TICK_SCALE_HEIGHT, alignItems: 'center', overflow: 'hidden' },
  scale: { position: 'absolute', top: 0, pointerEvents: 'none' },
  needle: { width: 3, height: 28, borderRadius: 1.5 },
});

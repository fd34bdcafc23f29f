import { range } from 'd3-array';
import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { convertSwrToReflectionMagnitude } from '../../services/rf/swr';
import { SizedView } from '../layout/SizedView';
import { DURATIONS_MS } from '../theme/metrics';
import { SvgLabel } from '../theme/SvgLabel';
import { useColors } from '../theme/theme';
import { IsStaleContext } from './chartStyle';
import { SWR_TICKS } from './swrTicks';

const HEIGHT = 46;
const BASELINE_Y = 25;
const NEEDLE_WIDTH = 12;
/** The drawing extends this far over the gutter, so that the end labels and needle are whole. */
const OVERHANG = 8;
/** With 60 intervals of |Γ|, SWR 2 is tick 20 and SWR 3 is tick 30. */
const INTERVAL_COUNT = 60;
const ZONES = [
  { tickIndices: range(0, 21), color: 'success', strokeWidth: 1.6 },
  { tickIndices: range(21, 31), color: 'warning', strokeWidth: 1.6 },
  { tickIndices: range(31, 61), color: 'outline', strokeWidth: 1 },
] as const;
const MAJOR_TICK_INDICES = SWR_TICKS.map(tick => Math.round(tick.value * INTERVAL_COUNT));

/** A scale from 1 to ∞, linear in |Γ|. Screen readers skip it, because it repeats a figure. */
export function SwrMeter({ swr }: { swr: number }): ReactElement {
  return (
    <SizedView aria-hidden style={styles.meter}>
      {({ width }) => (
        <>
          <MeterScale scaleWidth={width - 2 * OVERHANG} />
          <MeterNeedle offset={convertSwrToReflectionMagnitude(swr) * (width - 2 * OVERHANG)} />
        </>
      )}
    </SizedView>
  );
}

function MeterScale({ scaleWidth }: { scaleWidth: number }): ReactElement {
  const colors = useColors();
  const isStale = useContext(IsStaleContext);

  function createTickPath(tickIndex: number): string {
    const x = OVERHANG + (scaleWidth * tickIndex) / INTERVAL_COUNT;
    const length = MAJOR_TICK_INDICES.includes(tickIndex) ? 14 : 8;
    return `M${x},${BASELINE_Y}v${-length}`;
  }

  return (
    <Svg width={scaleWidth + 2 * OVERHANG} height={HEIGHT}>
      {ZONES.map(({ tickIndices, color, strokeWidth }) => (
        <Path
          key={color}
          d={tickIndices.map(createTickPath).join('')}
          stroke={colors[isStale ? 'outline' : color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
      {SWR_TICKS.map(({ value, text, fontSize }) => (
        <SvgLabel
          key={text}
          x={OVERHANG + value * scaleWidth}
          y={BASELINE_Y + 16}
          fontSize={fontSize}
        >
          {text}
        </SvgLabel>
      ))}
    </Svg>
  );
}

function MeterNeedle({ offset }: { offset: number }): ReactElement {
  const colors = useColors();
  const translateX = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    translateX.set(withTiming(offset, { duration: DURATIONS_MS.result, easing }));
  }, [offset, translateX]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  return (
    <Animated.View style={[styles.needle, animatedStyle]}>
      <Svg width={NEEDLE_WIDTH} height={BASELINE_Y + 3}>
        <Path d="M1,1H11L7.2,7V27.5H4.8V7Z" fill={colors.text} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  meter: { height: HEIGHT, marginHorizontal: 1 - OVERHANG },
  needle: { position: 'absolute', left: OVERHANG - NEEDLE_WIDTH / 2 },
});

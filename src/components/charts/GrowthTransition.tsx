import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { ScreenPoint } from '../../services/model/projection';
import { DURATIONS_MS } from '../theme/metrics';

interface GrowthTransitionProps {
  origin: ScreenPoint;
  isEnabled: boolean;
  children: ReactNode;
}

/** Covers its parent, and grows from `origin` when it mounts. With Reduce Motion it fades in. */
export function GrowthTransition({
  origin,
  isEnabled,
  children,
}: GrowthTransitionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isEnabled ? 0 : 1);

  useEffect(() => {
    const duration = isMotionReduced ? DURATIONS_MS.reducedMotion : DURATIONS_MS.result;
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(1, { duration, easing, reduceMotion: ReduceMotion.Never }));
  }, [isMotionReduced, progress]);

  const animatedStyle = useAnimatedStyle(() =>
    isMotionReduced ? { opacity: progress.get() } : { transform: [{ scale: progress.get() }] },
  );
  const transformOrigin = `${Math.round(origin.x)}px ${Math.round(origin.y)}px`;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

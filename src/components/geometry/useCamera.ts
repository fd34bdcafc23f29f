import { useMemo } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { VIEW_ANGLES, type Projection, type ViewAngles } from '../../services/model/projection';
import { DURATIONS_MS } from '../theme/metrics';
import {
  createCameraProjection,
  createFittedState,
  type CameraFrame,
  type CameraState,
  type CameraSubject,
} from './cameraState';

const TIMING_CONFIG = { duration: DURATIONS_MS.camera, easing: Easing.out(Easing.cubic) };

/** Lives on the UI thread, so moving it causes no React render. */
export interface Camera {
  state: SharedValue<CameraState>;
  /** True during a gesture or an animation. */
  isMoving: SharedValue<boolean>;
  /** Animates to `angles`, by default the current ones, and fits the subject. */
  fitView(angles?: ViewAngles): void;
}

/** `Camera.fitView` as a worklet. */
export function fitCamera({ state, isMoving }: Omit<Camera, 'fitView'>, angles?: ViewAngles): void {
  'worklet';
  const { azimuthDeg, elevationDeg } = angles ?? state.get();
  // Adding whole turns makes the camera take the shorter way round.
  const turnCount = Math.round((state.get().azimuthDeg - azimuthDeg) / 360);
  const target = createFittedState({ azimuthDeg: azimuthDeg + 360 * turnCount, elevationDeg });
  isMoving.set(true);
  state.set(
    withTiming(target, TIMING_CONFIG, isFinished => {
      if (isFinished) isMoving.set(false);
    }),
  );
}

export function useCamera(initialAngles: ViewAngles = VIEW_ANGLES.oblique): Camera {
  const state = useSharedValue(createFittedState(initialAngles));
  const isMoving = useSharedValue(false);
  return useMemo(
    () => ({ state, isMoving, fitView: angles => fitCamera({ state, isMoving }, angles) }),
    [state, isMoving],
  );
}

/** The projection that shows `subject` in `frame`, updated on the UI thread. */
export function useProjection(
  { state }: Camera,
  subject: CameraSubject,
  { width, height, marginX, marginTop, marginBottom }: CameraFrame,
): DerivedValue<Projection> {
  return useDerivedValue(() =>
    createCameraProjection(state.get(), subject, {
      width,
      height,
      marginX,
      marginTop,
      marginBottom,
    }),
  );
}

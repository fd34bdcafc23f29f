import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ScreenPoint } from '../../services/model/projection';
import type { Size } from '../layout/useLayoutSize';
import { panCamera, rotateCamera, zoomCamera } from './cameraState';
import { fitCamera, type Camera } from './useCamera';

/** A drag that starts this near the left edge belongs to the iOS back swipe. */
export const BACK_SWIPE_WIDTH = 24;
/** A touch that moves farther, in points, is a drag and not a tap. */
const TAP_SLOP = 8;
const DOUBLE_TAP_DELAY_MS = 220;

interface CameraAreaProps extends Size {
  camera: Camera;
  /** The spoken summary of the drawing. */
  label: string;
  onTap?: (point: ScreenPoint) => void;
  /** Called once, at the end of a drag that rotated the camera. */
  onRotateEnd?: () => void;
  children: ReactNode;
}

/** Drag rotates, pinch zooms, two fingers pan and a double tap fits. Keep it out of a ScrollView. */
export function CameraArea({
  camera: { state, isMoving },
  width,
  height,
  label,
  onTap,
  onRotateEnd,
  children,
}: CameraAreaProps): ReactElement {
  // Stays true until the drag ends, because two fingers never lift at the same instant.
  const isTwoFingerDrag = useSharedValue(false);

  const dragGesture = usePanGesture({
    minDistance: TAP_SLOP,
    averageTouches: true,
    hitSlop: { left: -BACK_SWIPE_WIDTH },
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) isTwoFingerDrag.set(true);
      isMoving.set(true);
      if (!isTwoFingerDrag.get()) state.set(rotateCamera(state.get(), changeX, changeY));
      else if (numberOfPointers > 1) state.set(panCamera(state.get(), changeX, changeY));
    },
    onDeactivate: () => {
      isMoving.set(false);
      if (onRotateEnd && !isTwoFingerDrag.get()) scheduleOnRN(onRotateEnd);
    },
    onBegin: () => isTwoFingerDrag.set(false),
  });
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - width / 2, y: focalY - height / 2 };
      isTwoFingerDrag.set(true);
      isMoving.set(true);
      state.set(zoomCamera(state.get(), scaleChange, focus));
    },
    onDeactivate: () => isMoving.set(false),
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: 3 * TAP_SLOP,
    onActivate: () => fitCamera({ state, isMoving }),
  });
  const tapGesture = useTapGesture({
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => {
      if (onTap && !isTwoFingerDrag.get()) scheduleOnRN(onTap, { x, y });
    },
  });
  const tapGestures = useExclusiveGestures(doubleTapGesture, tapGesture);
  const gesture = useSimultaneousGestures(dragGesture, pinchGesture, tapGestures);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible collapsable={false} role="img" aria-label={label} style={{ width, height }}>
        <View aria-hidden style={styles.content}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});

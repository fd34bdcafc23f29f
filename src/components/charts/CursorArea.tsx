import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { ScreenPoint } from '../../services/model/projection';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const HORIZONTAL_DRAG: Record<string, [number, number]> = {
  activeOffsetX: [-4, 4],
  failOffsetY: [-10, 10],
};
/** A drag that starts this near the left edge belongs to the iOS back swipe. */
const BACK_SWIPE_WIDTH = 24;

interface CursorAreaProps {
  /** The spoken summary of the chart. */
  label: string;
  /** The spoken values at the cursor. */
  valueText: string;
  /** Receives each tap and drag position, relative to the top left of the children. */
  onMove: (point: ScreenPoint) => void;
  /** A screen reader's swipe up or down. */
  onStep: (direction: -1 | 1) => void;
  /** Leaves vertical drags to an enclosing ScrollView. */
  isInScrollView?: boolean;
  children: ReactNode;
}

/** Moves the cursor of the chart inside it. */
export function CursorArea({
  label,
  valueText,
  onMove,
  onStep,
  isInScrollView = false,
  children,
}: CursorAreaProps): ReactElement {
  const reportPosition = ({ x, y }: ScreenPoint): void => {
    'worklet';
    scheduleOnRN(onMove, { x, y });
  };
  const panGesture = usePanGesture({
    ...(isInScrollView ? HORIZONTAL_DRAG : { minDistance: 4 }),
    hitSlop: { left: -BACK_SWIPE_WIDTH },
    onUpdate: reportPosition,
  });
  const tapGesture = useTapGesture({ onActivate: reportPosition });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event =>
          onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

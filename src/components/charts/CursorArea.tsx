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
import { BACK_SWIPE_WIDTH } from '../geometry/CameraArea';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
    activeOffsetX: [-4, 4],
    activeOffsetY: isInScrollView ? undefined : [-4, 4],
    failOffsetY: isInScrollView ? [-10, 10] : undefined,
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

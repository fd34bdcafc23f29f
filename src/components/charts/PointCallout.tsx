import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { projectPoint } from '../../services/model/projection';
import type { Vector3 } from '../../services/model/vector';
import { FloatingLabel } from '../geometry/FloatingLabel';
import { createPolylinePath, EMPTY_PATH } from '../geometry/pathData';
import { AnimatedPath, ProjectedMarkers, type ProjectedProps } from '../geometry/projectedShapes';
import type { Size } from '../layout/useLayoutSize';
import { useColors } from '../theme/theme';

const MAX_LEADER_LENGTH = 76;
const MIN_LEADER_LENGTH = 22;
const MIN_LABEL_Y = 14;

interface PointCalloutProps extends ProjectedProps, Size {
  point: Vector3;
  text: string;
}

/** Marks a point of a 3D drawing. It has its own Svg, so moving it does not redraw the drawing. */
export function PointCallout({
  projection,
  point,
  text,
  width,
  height,
}: PointCalloutProps): ReactElement {
  const colors = useColors();
  const leaderLength = Math.min(MAX_LEADER_LENGTH, height / 4);
  const labelPosition = useDerivedValue(() => {
    const { x, y } = projectPoint(projection.get(), point);
    if (x < 0 || x > width || y < 0 || y > height) return null;
    const hasRoomAbove = y > MIN_LABEL_Y + MIN_LEADER_LENGTH;
    return { x, y: hasRoomAbove ? Math.max(y - leaderLength, MIN_LABEL_Y) : y + leaderLength };
  });
  const leaderProps = useAnimatedProps(() => {
    const end = labelPosition.get();
    return {
      d: end ? createPolylinePath([projectPoint(projection.get(), point), end]) : EMPTY_PATH,
    };
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <AnimatedPath animatedProps={leaderProps} stroke={colors.outline} strokeWidth={1.4} />
        <ProjectedMarkers
          projection={projection}
          points={[point]}
          size={10}
          fill={colors.action}
          stroke={colors.actionForeground}
          strokeWidth={2}
        />
      </Svg>
      <FloatingLabel
        position={labelPosition}
        drawingWidth={width}
        color="actionForeground"
        backgroundColor="action"
      >
        {text}
      </FloatingLabel>
    </View>
  );
}

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { createProjection } from '../../services/model/projection';
import { useColors } from '../theme/theme';
import { FloatingLabel } from './FloatingLabel';
import { ProjectedLines, type ProjectedProps } from './projectedShapes';
import type { Camera } from './useCamera';

const SIZE = 68;
const AXIS_LENGTH = 18;
const LABEL_OFFSET = 8;
/** An axis that appears shorter than this points at the viewer, and has no label. */
const MIN_LABELED_LENGTH = 4;
const AXIS_COORDINATES = new Float64Array([0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 1]);

/** The X, Y and Z directions, at the bottom right of its parent. */
export const AxisIndicator = memo(function AxisIndicator({
  camera: { state },
}: {
  camera: Camera;
}) {
  const colors = useColors();
  const projection = useDerivedValue(() =>
    createProjection(state.get(), AXIS_LENGTH, { x: SIZE / 2, y: SIZE / 2 }),
  );
  return (
    <View aria-hidden style={styles.indicator}>
      <Svg width={SIZE} height={SIZE}>
        <ProjectedLines
          projection={projection}
          coordinates={AXIS_COORDINATES}
          stroke={colors.textSecondary}
          strokeWidth={1.2}
        />
      </Svg>
      {(['x', 'y', 'z'] as const).map(axis => (
        <AxisLabel key={axis} projection={projection} axis={axis} />
      ))}
    </View>
  );
});

function AxisLabel({ projection, axis }: ProjectedProps & { axis: 'x' | 'y' | 'z' }): ReactElement {
  const position = useDerivedValue(() => {
    const { right, down, origin } = projection.get();
    const length = Math.hypot(right[axis], down[axis]);
    if (length < MIN_LABELED_LENGTH) return null;
    const factor = 1 + LABEL_OFFSET / length;
    return { x: origin.x + right[axis] * factor, y: origin.y + down[axis] * factor };
  });
  return <FloatingLabel position={position}>{axis.toUpperCase()}</FloatingLabel>;
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    right: 10,
    bottom: 0,
    width: SIZE,
    height: SIZE,
    pointerEvents: 'none',
  },
});

import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { computeBounds } from '../../../services/model/bounds';
import { createProjection, projectPoint } from '../../../services/model/projection';
import type { Model } from '../../../services/model/types';
import { ProjectedLines, ProjectedMarkers } from '../../geometry/projectedShapes';
import type { Camera } from '../../geometry/useCamera';
import { createWireScene } from '../../geometry/wireView/wireScene';
import { RADII, SCREEN_GUTTER } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/theme';

const WIDTH = 92;
export const INSET_HEIGHT = 60;
const PADDING = 7;
const MAX_WIRE_COUNT_FOR_BOLD_LINES = 20;

interface AntennaInsetProps {
  camera: Camera;
  model: Model;
}

/** The antenna from the camera's direction, without its zoom or pan, at the top right. */
export const AntennaInset = memo(function AntennaInset({
  camera: { state },
  model,
}: AntennaInsetProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { wires } = model.geometry;
  const scene = useMemo(() => createWireScene(model, false), [model]);
  const { center, size } = useMemo(() => computeBounds(wires), [wires]);

  // Fits the upright cylinder around the antenna, so that turning it does not change its scale.
  const projection = useDerivedValue(() => {
    const { toward, down } = createProjection(state.get());
    const diameterM = Math.hypot(size.x, size.y);
    const projectedHeightM = diameterM * Math.abs(toward.z) + size.z * Math.max(-down.z, 0.5);
    const scale = Math.min(
      (WIDTH - 2 * PADDING) / diameterM,
      (INSET_HEIGHT - 2 * PADDING) / projectedHeightM,
    );
    const { x, y } = projectPoint(createProjection(state.get(), scale), center);
    return createProjection(state.get(), scale, { x: WIDTH / 2 - x, y: INSET_HEIGHT / 2 - y });
  });

  return (
    <View style={styles.inset}>
      <Svg width={WIDTH} height={INSET_HEIGHT}>
        <ProjectedLines
          projection={projection}
          coordinates={scene.wireCoordinates}
          stroke={colors.geometryAccent}
          strokeWidth={wires.length > MAX_WIRE_COUNT_FOR_BOLD_LINES ? 0.8 : 1.6}
        />
        <ProjectedMarkers
          projection={projection}
          points={scene.sourcePoints}
          size={5}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={1.2}
        />
      </Svg>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  inset: {
    position: 'absolute',
    top: 6,
    right: SCREEN_GUTTER,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surface,
  },
}));

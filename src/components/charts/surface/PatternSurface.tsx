import { memo, useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import type { ViewAngles } from '../../../services/model/projection';
import type { Model } from '../../../services/model/types';
import type { Direction } from '../../../services/rf/sphereGrid';
import type { Analysis, Polarization } from '../../../services/solver/resultTypes';
import { AxisIndicator } from '../../geometry/AxisIndicator';
import { CameraArea } from '../../geometry/CameraArea';
import { AnimatedPath, type ProjectedProps } from '../../geometry/projectedShapes';
import { useCamera, useProjection } from '../../geometry/useCamera';
import { GroundGrid } from '../../geometry/wireView/groundShapes';
import type { Size } from '../../layout/useLayoutSize';
import { IsStaleContext, useGainRamp } from '../chartStyle';
import { PointCallout } from '../PointCallout';
import { isHalfCircleCut } from '../polar/polarLayout';
import { AntennaInset, INSET_HEIGHT } from './AntennaInset';
import { createSurfaceMesh } from './surfaceMesh';
import { createSurfacePathColors, createSurfacePaths, UNITS_PER_POINT } from './surfacePaths';
import { createSurfaceSubject } from './surfaceSubject';
import { COARSE_RESOLUTION, FINE_RESOLUTION, getSurfacePoint } from './surfaceVertices';

const GROUND = { center: { x: 0, y: 0, z: 0 }, radiusM: 1.3, heightLine: null };

interface PatternSurfaceProps extends Size {
  analysis: Analysis;
  polarization: Polarization;
  /** Drawn in the inset, unless the analysis is stale or the drawing is too small. */
  model: Model;
  cursor: Direction & { gainDbi: number; text: string };
  /** The spoken summary. */
  label: string;
}

/**
 * The main lobe points right and toward the viewer. A pattern that is round in elevation is seen from
 * nearer its peak, because from the side a dipole's torus looks like a sphere.
 */
function getInitialAngles({ azimuthMaxDeg, elevationBeamwidthDeg }: Analysis): ViewAngles {
  const azimuthOffsetDeg = elevationBeamwidthDeg === null ? 32 : 64;
  return { azimuthDeg: azimuthMaxDeg - azimuthOffsetDeg, elevationDeg: 20 };
}

/** The 3D pattern on the polar plots' scale. Every polarization is drawn to the total's scale. */
export function PatternSurface({
  analysis,
  polarization,
  model,
  cursor,
  label,
  ...size
}: PatternSurfaceProps): ReactElement {
  const { sphere, gainDbi, patternEl } = analysis;
  const isStale = useContext(IsStaleContext);
  const camera = useCamera(getInitialAngles(analysis));
  const subject = useMemo(
    () => createSurfaceSubject(createSurfaceMesh(sphere.total, gainDbi, COARSE_RESOLUTION)),
    [sphere, gainDbi],
  );
  const projection = useProjection(camera, subject, {
    ...size,
    marginX: 28,
    marginTop: Math.min(INSET_HEIGHT, size.height / 7),
    marginBottom: 22,
  });

  return (
    <CameraArea {...size} camera={camera} label={label}>
      <SurfaceShapes
        {...size}
        projection={projection}
        isMoving={camera.isMoving}
        gainsDbi={sphere[polarization]}
        referenceGainDbi={gainDbi}
        hasGround={isHalfCircleCut(patternEl)}
      />
      {!isStale && size.height > 3 * INSET_HEIGHT && <AntennaInset camera={camera} model={model} />}
      <View style={styles.axes}>
        <AxisIndicator camera={camera} />
      </View>
      <PointCallout
        {...size}
        projection={projection}
        point={getSurfacePoint(cursor, cursor.gainDbi - gainDbi)}
        text={cursor.text}
      />
    </CameraArea>
  );
}

interface SurfaceShapesProps extends ProjectedProps, Size {
  isMoving: SharedValue<boolean>;
  gainsDbi: number[];
  referenceGainDbi: number;
  hasGround: boolean;
}

const SurfaceShapes = memo(function SurfaceShapes({
  projection,
  isMoving,
  gainsDbi,
  referenceGainDbi,
  hasGround,
  width,
  height,
}: SurfaceShapesProps): ReactElement {
  const [fineMesh, coarseMesh] = useMemo(
    () =>
      [FINE_RESOLUTION, COARSE_RESOLUTION].map(resolution =>
        createSurfaceMesh(gainsDbi, referenceGainDbi, resolution),
      ),
    [gainsDbi, referenceGainDbi],
  );
  const ramp = useGainRamp();
  const pathColors = useMemo(() => createSurfacePathColors(ramp), [ramp]);
  const paths = useDerivedValue(() =>
    createSurfacePaths(isMoving.get() ? coarseMesh : fineMesh, projection.get()),
  );
  return (
    <Svg width={width} height={height}>
      {hasGround && <GroundGrid projection={projection} ground={GROUND} />}
      <G
        testID="pattern-surface"
        transform={`scale(${1 / UNITS_PER_POINT})`}
        strokeWidth={0.6 * UNITS_PER_POINT}
        strokeLinejoin="bevel"
      >
        {pathColors.map((colors, pathIndex) => (
          <SurfacePath key={pathIndex} {...colors} paths={paths} pathIndex={pathIndex} />
        ))}
      </G>
    </Svg>
  );
});

interface SurfacePathProps {
  paths: DerivedValue<string[]>;
  pathIndex: number;
  fill: string;
  stroke: string;
}

function SurfacePath({ paths, pathIndex, ...colors }: SurfacePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[pathIndex] }));
  return <AnimatedPath {...colors} animatedProps={animatedProps} />;
}

const styles = StyleSheet.create({
  // At the top left, because the main lobe starts at the bottom right.
  axes: { position: 'absolute', width: 80, height: 70 },
});

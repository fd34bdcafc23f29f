import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import { projectPoint, type Projection } from '../../services/model/projection';
import type { Vector3 } from '../../services/model/vector';
import { useColors } from '../theme/theme';
import { createCirclesPath, createLinesPath, createSquaresPath } from './pathData';

// Each shape follows `projection` on the UI thread, with a path count that no model changes.

export const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface ProjectedProps {
  projection: DerivedValue<Projection>;
}

type PaintProps = Pick<
  PathProps,
  'fill' | 'stroke' | 'strokeWidth' | 'strokeOpacity' | 'fillOpacity' | 'strokeDasharray' | 'testID'
>;

interface ProjectedLinesProps extends ProjectedProps, PaintProps {
  /** x1, y1, z1, x2, y2, z2 for each line. */
  coordinates: Float64Array;
}

export function ProjectedLines({
  projection,
  coordinates,
  ...paintProps
}: ProjectedLinesProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    d: createLinesPath(projection.get(), coordinates),
  }));
  return (
    <AnimatedPath fill="none" strokeLinecap="round" {...paintProps} animatedProps={animatedProps} />
  );
}

interface MarkersProps extends ProjectedProps {
  points: Vector3[];
}

interface ProjectedMarkersProps extends MarkersProps, PaintProps {
  shape?: 'circle' | 'square';
  /** The diameter or side, in points. */
  size: number;
}

export function ProjectedMarkers({
  projection,
  points,
  shape = 'circle',
  size,
  ...paintProps
}: ProjectedMarkersProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const centers = points.map(point => projectPoint(projection.get(), point));
    return {
      d:
        shape === 'circle'
          ? createCirclesPath(centers, size / 2)
          : createSquaresPath(centers, size),
    };
  });
  return <AnimatedPath {...paintProps} animatedProps={animatedProps} />;
}

/** A ringed dot at each point. */
export function SourceMarkers(props: MarkersProps): ReactElement {
  const colors = useColors();
  return (
    <>
      <ProjectedMarkers
        {...props}
        size={14}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={1.6}
      />
      <ProjectedMarkers {...props} size={5} fill={colors.text} />
    </>
  );
}

/** A square at each point. */
export function LoadMarkers(props: MarkersProps): ReactElement {
  const colors = useColors();
  return (
    <ProjectedMarkers
      {...props}
      shape="square"
      size={10}
      fill={colors.background}
      stroke={colors.text}
      strokeWidth={1.6}
    />
  );
}

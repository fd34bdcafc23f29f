import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import {
  projectPoint,
  type Projection,
  type ScreenPoint,
} from '../../../services/model/projection';
import { formatQuantity } from '../../../services/units/quantity';
import { useColors } from '../../theme/theme';
import { useUnits } from '../../theme/units';
import { FloatingLabel } from '../FloatingLabel';
import { createCirclesPath, createPolylinePath, EMPTY_PATH } from '../pathData';
import { AnimatedPath, ProjectedLines, type ProjectedProps } from '../projectedShapes';
import type { CalloutProps } from './selectionShapes';
import { flattenLines, type HeightLine, type SceneGround } from './wireScene';

const CELLS_PER_RADIUS = 11;
/** Translucent discs of these relative radii overlap, so the grid fades toward its edge. */
const DISC_RADII = [0.58, 0.74, 0.88, 1];
/** A height line that appears shorter, in points, is seen from above and is hidden. */
const MIN_HEIGHT_LINE_LENGTH = 16;
const MIN_LABELED_HALF_LENGTH = 36;
const LABEL_OFFSET = 10;
const CALLOUT_CLEARANCE = { x: 130, y: 28 };
const BREAK_HALF_GAP = 2.5;

function createGridCoordinates({ center, radiusM }: SceneGround, discRadius: number): Float64Array {
  const { x, y, z } = center;
  const cellCount = Math.ceil(CELLS_PER_RADIUS * discRadius) - 1;
  const lines = range(-cellCount, cellCount + 1).flatMap(cellIndex => {
    const offsetM = (radiusM * cellIndex) / CELLS_PER_RADIUS;
    const halfM = Math.sqrt((radiusM * discRadius) ** 2 - offsetM ** 2);
    return [
      { x1: x + offsetM, y1: y - halfM, z1: z, x2: x + offsetM, y2: y + halfM, z2: z },
      { x1: x - halfM, y1: y + offsetM, z1: z, x2: x + halfM, y2: y + offsetM, z2: z },
    ];
  });
  return flattenLines(lines);
}

export function GroundGrid({
  projection,
  ground,
}: ProjectedProps & { ground: SceneGround }): ReactElement[] {
  const colors = useColors();
  return DISC_RADII.map(discRadius => (
    <ProjectedLines
      key={discRadius}
      projection={projection}
      coordinates={createGridCoordinates(ground, discRadius)}
      stroke={colors.grid}
      strokeWidth={0.8}
      strokeOpacity={0.26}
    />
  ));
}

interface HeightLineProps extends ProjectedProps {
  line: HeightLine;
}

function projectMiddle(projection: Projection, line: HeightLine): ScreenPoint | null {
  'worklet';
  const length = projection.down.z * (line.bottom.z - line.top.z);
  return length < MIN_HEIGHT_LINE_LENGTH ? null : projectPoint(projection, line.middle);
}

function createHeightLinePath(projection: Projection, line: HeightLine): string {
  'worklet';
  const middle = projectMiddle(projection, line);
  if (middle === null) return EMPTY_PATH;
  const ends = [projectPoint(projection, line.top), projectPoint(projection, line.bottom)];
  const halves = ends.map(end => {
    if (!line.isShortened) return createPolylinePath([end, middle]);
    const { x } = middle;
    const y = middle.y + Math.sign(end.y - middle.y) * BREAK_HALF_GAP;
    const breakMark = createPolylinePath([
      { x: x - 5, y: y + 2 },
      { x: x + 5, y: y - 2 },
    ]);
    return createPolylinePath([end, { x, y }]) + breakMark;
  });
  return halves.join('') + createCirclesPath(ends, 1.8);
}

export function HeightLinePath({ projection, line }: HeightLineProps): ReactElement {
  const color = useColors().textSecondary;
  const animatedProps = useAnimatedProps(() => ({
    d: createHeightLinePath(projection.get(), line),
  }));
  return (
    <AnimatedPath animatedProps={animatedProps} fill={color} stroke={color} strokeWidth={1.1} />
  );
}

/** Moves the label below the selection's callout. null when that would take it past maxY. */
function avoidCallout(
  point: ScreenPoint,
  callout: ScreenPoint | null,
  maxY: number,
): ScreenPoint | null {
  'worklet';
  const isCovered =
    callout !== null &&
    Math.abs(point.x - callout.x) < CALLOUT_CLEARANCE.x &&
    Math.abs(point.y - callout.y) < CALLOUT_CLEARANCE.y;
  if (!isCovered) return point;
  const y = callout.y + CALLOUT_CLEARANCE.y;
  return y <= maxY ? { x: point.x, y } : null;
}

export function HeightLabel({
  projection,
  line,
  calloutPosition,
}: HeightLineProps & CalloutProps): ReactElement {
  const units = useUnits();
  const position = useDerivedValue(() => {
    const middle = projectMiddle(projection.get(), line);
    if (middle === null) return null;
    const bottom = projectPoint(projection.get(), line.bottom);
    // Beside the middle of a short line, the label would cover the antenna.
    const isShort = bottom.y - middle.y < MIN_LABELED_HALF_LENGTH;
    const point = { x: middle.x + LABEL_OFFSET, y: isShort ? bottom.y : middle.y };
    return avoidCallout(point, calloutPosition.get(), bottom.y + LABEL_OFFSET);
  });
  return (
    <FloatingLabel position={position} isLeftAligned color="text" backgroundColor="surface">
      {formatQuantity(units.distance, line.heightM)}
    </FloatingLabel>
  );
}

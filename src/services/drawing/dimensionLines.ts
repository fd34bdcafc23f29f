import { mean, sort } from 'd3-array';
import {
  computeBoundingBox,
  getCorners,
  getLabelBox,
  getLabelWidth,
  LABEL_HEIGHT,
  offsetPoint,
  positionLabel,
  type Box,
  type Label,
} from './boxes';
import type { DimensionLine, DrawingPoint, DrawingSide, Polyline } from './drawing';
import { getMidpoint } from './outlines';

// Everything here is in layout coordinates: points, with y running downward.

export interface LabeledLine extends DimensionLine {
  text: string;
}

export interface Annotation {
  /** The dimension line and its two ticks. */
  strokes: Polyline[];
  extensionLines: Polyline[];
  label: Label;
}

/** A line's extent along the side on which it is placed. */
interface Span {
  line: LabeledLine;
  from: number;
  to: number;
}

export const OUTWARD_DIRECTIONS: Record<DrawingSide, DrawingPoint> = {
  top: [0, -1],
  bottom: [0, 1],
  left: [-1, 0],
  right: [1, 0],
};

const LINE_OFFSET = 14;
const ALIGNED_LINE_OFFSET = 19;
const LABEL_GAP = 6;
const LABEL_SEPARATION = 3;
const TICK_HALF_LENGTH = 4;
const EXTENSION_GAP = 5;
const EXTENSION_OVERSHOOT = 4;
/** What must remain of a dimension line on each side of a label that interrupts it. */
const MIN_LINE_STUB = 6;
const OVERLAP_TOLERANCE = 0.01;

export function listAnnotationPoints({ strokes, label }: Annotation): DrawingPoint[] {
  return [...strokes.flat(), ...getCorners(getLabelBox(label))];
}

function createAnnotation(
  line: LabeledLine,
  ends: Polyline,
  outward: DrawingPoint,
  label: Label,
  lineStrokes = [ends],
): Annotation {
  const [outwardX, outwardY] = outward;
  // A tick is at 45° to its line, and leans the same way on all four sides.
  const isAxial = outwardX * outwardY === 0;
  const tickDirection: DrawingPoint = isAxial
    ? [Math.SQRT1_2, -Math.SQRT1_2]
    : [Math.SQRT1_2 * (outwardX - outwardY), Math.SQRT1_2 * (outwardX + outwardY)];
  const ticks = ends.map(end =>
    [-1, 1].map(sign => offsetPoint(end, tickDirection, sign * TICK_HALF_LENGTH)),
  );
  const extensionLines = [line.start, line.end].map((point, index) => [
    offsetPoint(point, outward, EXTENSION_GAP),
    offsetPoint(ends[index], outward, EXTENSION_OVERSHOOT),
  ]);
  return { strokes: [...lineStrokes, ...ticks], extensionLines, label };
}

export function annotateAlignedLine(line: LabeledLine): Annotation {
  const { start, end, text } = line;
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]) || 1;
  const outward: DrawingPoint = [(end[1] - start[1]) / length, (start[0] - end[0]) / length];
  const ends = [start, end].map(point => offsetPoint(point, outward, ALIGNED_LINE_OFFSET));
  return createAnnotation(
    line,
    ends,
    outward,
    positionLabel(text, getMidpoint(ends), outward, LABEL_SEPARATION),
  );
}

/** Shorter lines take the inner lanes. Lines that only touch share a lane. */
function assignLanes(spans: Span[]): Span[][] {
  const lanes: Span[][] = [];
  for (const span of sort(spans, ({ from, to }) => to - from)) {
    const isClear = (other: Span): boolean =>
      Math.min(span.to, other.to) - Math.max(span.from, other.from) < OVERLAP_TOLERANCE;
    const lane = lanes.find(candidate => candidate.every(isClear));
    if (lane === undefined) lanes.push([span]);
    else lane.push(span);
  }
  return lanes.map(lane => sort(lane, span => span.from));
}

/** Moves ordered items apart until none overlap, and keeps their mean position. */
function spreadCenters(centers: number[], sizes: number[]): number[] {
  const pushedCenters = [...centers];
  for (let index = 1; index < centers.length; index++) {
    const minDistance = (sizes[index - 1] + sizes[index]) / 2 + LABEL_SEPARATION;
    pushedCenters[index] = Math.max(centers[index], pushedCenters[index - 1] + minDistance);
  }
  const meanShift = mean(centers, (center, index) => pushedCenters[index] - center) ?? 0;
  return pushedCenters.map(center => center - meanShift);
}

/** A horizontal line that its label interrupts. */
function annotateInline({ line, from, to }: Span, y: number, outward: DrawingPoint): Annotation {
  const centerX = (from + to) / 2;
  const halfGap = getLabelWidth(line.text) / 2 + LABEL_GAP;
  const ends: Polyline = [
    [line.start[0], y],
    [line.end[0], y],
  ];
  const strokes: Polyline[] = [
    [
      [from, y],
      [centerX - halfGap, y],
    ],
    [
      [centerX + halfGap, y],
      [to, y],
    ],
  ];
  return createAnnotation(line, ends, outward, { text: line.text, center: [centerX, y] }, strokes);
}

/** `position` is the lane's y on a horizontal side, and its x on a vertical one. */
function annotateLane(lane: Span[], position: number, outward: DrawingPoint): Annotation[] {
  const isHorizontal = outward[0] === 0;
  const sizes = lane.map(({ line }) => (isHorizontal ? getLabelWidth(line.text) : LABEL_HEIGHT));
  const hasRoom = ({ from, to }: Span, index: number): boolean =>
    to - from >= sizes[index] + 2 * (LABEL_GAP + MIN_LINE_STUB);
  if (isHorizontal && lane.every(hasRoom))
    return lane.map(span => annotateInline(span, position, outward));

  const projectPoint = ([x, y]: DrawingPoint): DrawingPoint =>
    isHorizontal ? [x, position] : [position, y];
  const centers = spreadCenters(
    lane.map(({ from, to }) => (from + to) / 2),
    sizes,
  );
  return lane.map(({ line }, index) => {
    const label = positionLabel(
      line.text,
      projectPoint([centers[index], centers[index]]),
      outward,
      LABEL_GAP,
    );
    return createAnnotation(line, [line.start, line.end].map(projectPoint), outward, label);
  });
}

/** Stacks `lines` outward from one side of figureBox. */
export function annotateSide(
  lines: LabeledLine[],
  side: DrawingSide,
  figureBox: Box,
): Annotation[] {
  const outward = OUTWARD_DIRECTIONS[side];
  const alongAxis = outward[0] === 0 ? 0 : 1;
  const spans = lines.map(line => {
    const [from, to] = sort([line.start[alongAxis], line.end[alongAxis]]);
    return { line, from, to };
  });
  let edge = figureBox[side];
  return assignLanes(spans).flatMap(lane => {
    const annotations = annotateLane(lane, edge + outward[1 - alongAxis] * LINE_OFFSET, outward);
    edge = computeBoundingBox(annotations.flatMap(listAnnotationPoints))[side];
    return annotations;
  });
}

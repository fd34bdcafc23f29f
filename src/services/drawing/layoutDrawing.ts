import { pairs } from 'd3-array';
import { line as createLineGenerator } from 'd3-shape';
import {
  computeBoundingBox,
  createBox,
  doBoxesOverlap,
  getCorners,
  getLabelBox,
  positionLabel,
  type Box,
  type Label,
} from './boxes';
import {
  annotateAlignedLine,
  annotateSide,
  listAnnotationPoints,
  OUTWARD_DIRECTIONS,
  type Annotation,
  type LabeledLine,
} from './dimensionLines';
import type { Drawing, DrawingPoint, DrawingSide, Polyline } from './drawing';

interface Size {
  width: number;
  height: number;
}

/** SVG path data and positions, with the origin at the top left. */
export interface DrawingLayout {
  wirePath: string;
  /** Whether the wires are so many that they need thinner lines. */
  isDense: boolean;
  supportPath: string;
  dimensionPath: string;
  extensionPath: string;
  sources: DrawingPoint[];
  loads: DrawingPoint[];
  /** Both are laid out for LABEL_FONT_SIZE. */
  labels: Label[];
  captions: Label[];
}

type Transform = (point: DrawingPoint) => DrawingPoint;

/** The radius that the layout keeps free round a source or load. */
const MARKER_RADIUS = 7.5;

const SIDES: DrawingSide[] = ['top', 'bottom', 'left', 'right'];
const MARGIN = 3;
const CAPTION_GAP = MARKER_RADIUS + 3;
const MIN_DENSE_WIRE_COUNT = 13;
const FIT_ITERATION_COUNT = 8;

const formatPolyline = createLineGenerator().digits(1);

/** Never empty, because a native Path keeps its previous shape when its data is. */
function formatPath(polylines: Polyline[]): string {
  return polylines.map(polyline => formatPolyline(polyline)).join('') || 'M0,0';
}

function getMarkerBox(point: DrawingPoint): Box {
  return createBox(point, 2 * MARKER_RADIUS, 2 * MARKER_RADIUS);
}

/** The parts of a drawing that determine its extent. */
interface Outline {
  corners: DrawingPoint[];
  markers: DrawingPoint[];
  lines: LabeledLine[];
}

function annotateOutline(
  { corners, markers, lines }: Outline,
  transform: Transform,
): { annotations: Annotation[]; box: Box } {
  const selectLines = (placement: LabeledLine['placement']): LabeledLine[] =>
    lines
      .filter(line => line.placement === placement)
      .map(line => ({ ...line, start: transform(line.start), end: transform(line.end) }));
  const figurePoints = [
    ...corners.map(transform),
    ...markers.map(transform).map(getMarkerBox).flatMap(getCorners),
  ];
  const computeExtent = (annotations: Annotation[]): Box =>
    computeBoundingBox([...figurePoints, ...annotations.flatMap(listAnnotationPoints)]);

  const alignedAnnotations = selectLines('aligned').map(annotateAlignedLine);
  const figureBox = computeExtent(alignedAnnotations);
  const sideAnnotations = SIDES.flatMap(side => annotateSide(selectLines(side), side, figureBox));
  const annotations = [...alignedAnnotations, ...sideAnnotations];
  return { annotations, box: computeExtent(annotations) };
}

/** Bisects for the largest scale that fits, because labels and offsets do not scale with the figure. */
function fitOutline(outline: Outline, { width, height }: Size): Transform {
  const measureAt = (scale: number): Box =>
    annotateOutline(outline, ([x, y]) => [x * scale, -y * scale]).box;
  const [[minX, minY], [maxX, maxY]] = outline.corners;
  const unannotatedScale = Math.min(width / (maxX - minX), height / (maxY - minY));
  let upperScale = Number.isFinite(unannotatedScale) ? unannotatedScale : 1;
  let scale = upperScale / 2 ** FIT_ITERATION_COUNT;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const trialScale = (scale + upperScale) / 2;
    const { left, top, right, bottom } = measureAt(trialScale);
    const doesFit = right - left + 2 * MARGIN <= width && bottom - top + 2 * MARGIN <= height;
    if (doesFit) scale = trialScale;
    else upperScale = trialScale;
  }
  const { left, top, right, bottom } = measureAt(scale);
  return ([x, y]) => [
    x * scale + (width - left - right) / 2,
    -y * scale + (height - top - bottom) / 2,
  ];
}

function positionCaptions(
  { captions = [] }: Drawing,
  transform: Transform,
  obstacles: Box[],
  size: Size,
): Label[] {
  const labels: Label[] = [];
  for (const { text, point, side } of captions) {
    const label = positionLabel(text, transform(point), OUTWARD_DIRECTIONS[side], CAPTION_GAP);
    const box = getLabelBox(label);
    const isInside =
      box.left >= 0 && box.top >= 0 && box.right <= size.width && box.bottom <= size.height;
    const isClear = ![...obstacles, ...labels.map(getLabelBox)].some(other =>
      doBoxesOverlap(box, other),
    );
    if (isInside && isClear) labels.push(label);
  }
  return labels;
}

/** Fits the figure and its dimension lines into `size`. labelTexts has one text for each dimension. */
export function layoutDrawing(drawing: Drawing, labelTexts: string[], size: Size): DrawingLayout {
  const { sources, loads = [], supports = [] } = drawing;
  const outline: Outline = {
    corners: getCorners(computeBoundingBox([...drawing.wires, ...supports].flat())),
    markers: [...sources, ...loads],
    lines: drawing.dimensions.flatMap(({ line }, index) =>
      line ? [{ ...line, text: labelTexts[index] }] : [],
    ),
  };
  const transform = fitOutline(outline, size);
  const { annotations } = annotateOutline(outline, transform);
  const wires = drawing.wires.map(wire => wire.map(transform));
  const strokes = annotations.flatMap(annotation => annotation.strokes);
  const labels = annotations.map(annotation => annotation.label);
  const obstacles = [
    ...[...wires, ...strokes].flatMap(polyline => pairs(polyline)).map(computeBoundingBox),
    ...labels.map(getLabelBox),
  ];
  return {
    wirePath: formatPath(wires),
    isDense: wires.length >= MIN_DENSE_WIRE_COUNT,
    supportPath: formatPath(supports.map(support => support.map(transform))),
    dimensionPath: formatPath(strokes),
    extensionPath: formatPath(annotations.flatMap(annotation => annotation.extensionLines)),
    sources: sources.map(transform),
    loads: loads.map(transform),
    labels,
    captions: positionCaptions(drawing, transform, obstacles, size),
  };
}

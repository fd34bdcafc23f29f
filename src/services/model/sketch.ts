import { extent, sum } from 'd3-array';
import { simplifyPolyline } from './polylines';
import { createProjection, projectPoint, type ScreenPoint } from './projection';
import { createSketchLayout } from './sketchLayout';
import type { Model } from './types';

/**
 * A thumbnail drawing of under 500 ASCII characters: "wires|supports|sources|loads". Each part lists
 * polylines separated by spaces, and each point is x · GRID_SIZE + y in three base-36 digits.
 */
export type Sketch = string;

type Polyline = ScreenPoint[];

export interface SketchDrawing {
  width: number;
  height: number;
  wires: Polyline[];
  supports: Polyline[];
  sources: ScreenPoint[];
  loads: ScreenPoint[];
}

/** 216² = 36³. */
const GRID_SIZE = 216;
const RADIX = 36;
const DIGITS_PER_POINT = 3;
const POINT_PATTERN = /[0-9a-z]{3}/g;
const MAX_WIRE_TEXT_LENGTH = 460;
/** In grid units, from finest to coarsest. */
const SIMPLIFICATION_TOLERANCES = [0.5, 1.5, 3];

function getTextLength(polylines: Polyline[]): number {
  return sum(polylines, points => points.length * DIGITS_PER_POINT + 1);
}

/** Simplifies the polylines, then omits evenly spaced ones, until their text is short enough. */
function reducePolylines(polylines: Polyline[]): Polyline[] {
  let simplified = polylines;
  for (const tolerance of SIMPLIFICATION_TOLERANCES) {
    simplified = simplified.map(points => simplifyPolyline(points, tolerance));
    if (getTextLength(simplified) <= MAX_WIRE_TEXT_LENGTH) return simplified;
  }
  const maxPointCount = Math.floor((MAX_WIRE_TEXT_LENGTH - 1) / DIGITS_PER_POINT);
  const shortened = simplified.map(points =>
    sampleEvenly(points, Math.ceil(points.length / maxPointCount)),
  );
  let stride = 1;
  while (getTextLength(sampleEvenly(shortened, stride)) > MAX_WIRE_TEXT_LENGTH) stride++;
  return sampleEvenly(shortened, stride);
}

function sampleEvenly<Item>(items: Item[], stride: number): Item[] {
  return items.filter((_, index) => index % stride === 0);
}

/** Returns the function that scales and moves `points` so that they fill the grid. */
function createGridMapping(points: ScreenPoint[]): (point: ScreenPoint) => ScreenPoint {
  const [left = 0, right = 0] = extent(points, ({ x }) => x);
  const [top = 0, bottom = 0] = extent(points, ({ y }) => y);
  const scale = (GRID_SIZE - 1) / (Math.max(right - left, bottom - top) || 1);
  return ({ x, y }) => ({ x: (x - left) * scale, y: (y - top) * scale });
}

function encodePoint({ x, y }: ScreenPoint): string {
  const cellIndex = Math.round(x) * GRID_SIZE + Math.round(y);
  return cellIndex.toString(RADIX).padStart(DIGITS_PER_POINT, '0');
}

function decodePoint(digits: string): ScreenPoint {
  const cellIndex = parseInt(digits, RADIX);
  return { x: Math.floor(cellIndex / GRID_SIZE), y: cellIndex % GRID_SIZE };
}

/** Chooses a view that shows the antenna, and widens the gaps that a thumbnail would hide. */
export function createSketch(model: Model): Sketch {
  const layout = createSketchLayout(model);
  const projection = createProjection(layout.viewAngles);
  const parts = [layout.wires, layout.supports, [layout.sources], [layout.loads]].map(polylines =>
    polylines.map(points => points.map(point => projectPoint(projection, point))),
  );
  const mapToGrid = createGridMapping(parts.flat(2));
  const [wires, ...otherParts] = parts.map(polylines =>
    polylines.map(points => points.map(mapToGrid)),
  );
  return [reducePolylines(wires), ...otherParts]
    .map(polylines => polylines.map(points => points.map(encodePoint).join('')).join(' '))
    .join('|');
}

/** Accepts any string: characters that encode no point are ignored. */
export function decodeSketch(sketch: Sketch): SketchDrawing {
  const [wires = [], supports = [], sources = [], loads = []] = sketch.split('|').map(part =>
    part
      .split(' ')
      .map(text => (text.match(POINT_PATTERN) ?? []).map(decodePoint))
      .filter(points => points.length > 0),
  );
  const points = [...wires, ...supports].flat();
  return {
    width: Math.max(0, ...points.map(({ x }) => x)),
    height: Math.max(0, ...points.map(({ y }) => y)),
    wires,
    supports,
    sources: sources.flat(),
    loads: loads.flat(),
  };
}

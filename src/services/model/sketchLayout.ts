import { greatest, least, pairs, range } from 'd3-array';
import { computeBounds, type Bounds } from './bounds';
import { findElements, isGrounded, isInsulator, isSamePoint } from './connectivity';
import { tracePolylines } from './polylines';
import { VIEW_ANGLES, type ViewAngles } from './projection';
import { RADIANS_PER_DEGREE } from './scalars';
import type { Environment, Model, Wire, WirePosition } from './types';
import {
  computeDistance,
  computeDotProduct,
  computeNorm,
  interpolateVectors,
  subtractVectors,
  type Vector3,
} from './vector';
import { getEnd1, getEnd2, getPointOnWire, getWireLengthM } from './wireGeometry';

/** What a thumbnail shows, in model space, and the direction from which it is seen. */
export interface SketchLayout {
  viewAngles: ViewAngles;
  wires: Vector3[][];
  /** A boom, mast or ground line. */
  supports: Vector3[][];
  sources: Vector3[];
  loads: Vector3[];
}

const BEAM_VIEW_ANGLES = { azimuthDeg: -50, elevationDeg: 25 };
/** Twice the number of points that a sketch holds. It bounds the time that every autosave takes. */
const MAX_SKETCHED_WIRE_COUNT = 300;
const MAX_MARKER_COUNT = 4;
const MAX_POLYLINE_COUNT_FOR_GAPS = 12;
const MAX_BOOM_SLOPE = 0.2;
const MAST_TO_ANTENNA_HEIGHT_RATIO = 1.7;

// Fractions of the model's longest side.
const FLATNESS_TOLERANCE = 0.02;
const MIN_WIDTH_FRACTION = 0.16;
const MIN_GAP_FRACTION = 0.11;
const GROUND_LINE_OVERHANG = 0.3;

/** Replaces each group of consecutive wires with its chord if it is a chain, or else its first wire. */
function decimateWires(wires: Wire[]): Wire[] {
  const groupSize = Math.ceil(wires.length / MAX_SKETCHED_WIRE_COUNT);
  return range(0, wires.length, groupSize).map(startIndex => {
    const group = wires.slice(startIndex, startIndex + groupSize);
    const isChain = pairs(group).every(([wire, next]) => isSamePoint(getEnd2(wire), getEnd1(next)));
    const { x2, y2, z2 } = group[isChain ? group.length - 1 : 0];
    return { ...group[0], x2, y2, z2 };
  });
}

/** Stretches a slender model, such as a folded dipole, so that its parallel wires stay apart. */
function widenWires(wires: Wire[]): Wire[] {
  const { size, longestSideM } = computeBounds(wires);
  const [, axis] = (['x', 'y', 'z'] as const)
    .slice()
    .sort((first, second) => size[second] - size[first]);
  const factor = (MIN_WIDTH_FRACTION * longestSideM) / size[axis];
  // A factor above 1e4 would magnify rounding errors.
  if (!(factor > 1 && factor < 1e4)) return wires;
  const [key1, key2] = [`${axis}1`, `${axis}2`] as const;
  return wires.map(wire => ({ ...wire, [key1]: wire[key1] * factor, [key2]: wire[key2] * factor }));
}

/** Shortens each tip that points at a nearby tip, as in a Moxon, so that the gap stays visible. */
function widenGaps(polylines: Vector3[][], minGapM: number): Vector3[][] {
  if (polylines.length > MAX_POLYLINE_COUNT_FOR_GAPS) return polylines;
  const tips = polylines.flatMap(points => [points[0], points[points.length - 1]]);

  function shortenStart([tip, ...rest]: Vector3[]): Vector3[] {
    const heading = subtractVectors(tip, rest[0]);
    const lengthM = computeNorm(heading);
    const facingTip = tips.find(otherTip => {
      const gap = subtractVectors(otherTip, tip);
      const gapM = computeNorm(gap);
      return gapM < minGapM && computeDotProduct(gap, heading) > 0.99 * gapM * lengthM;
    });
    if (facingTip === undefined) return [tip, ...rest];
    const trimM = (minGapM - computeDistance(tip, facingTip)) / 2;
    return [interpolateVectors(tip, rest[0], Math.min(trimM / lengthM, 0.5)), ...rest];
  }

  return polylines.map(points => shortenStart(shortenStart(points).reverse()));
}

/** The view that faces a model in one upright plane; null for any other model. */
function findFaceOnAngles(wires: Wire[], { size, longestSideM }: Bounds): ViewAngles | null {
  const toleranceM = FLATNESS_TOLERANCE * longestSideM;
  if (size.z <= toleranceM) return null;
  const offsets = wires
    .flatMap(wire => [getEnd1(wire), getEnd2(wire)])
    .map(point => subtractVectors(point, getEnd1(wires[0])));
  const farthest = greatest(offsets, ({ x, y }) => x * x + y * y) ?? offsets[0];
  const sign = farthest.x + farthest.y < 0 ? -1 : 1;
  const azimuthRad = Math.atan2(-sign * farthest.x, sign * farthest.y);
  const isPlanar = offsets.every(
    ({ x, y }) => Math.abs(x * Math.cos(azimuthRad) + y * Math.sin(azimuthRad)) <= toleranceM,
  );
  return isPlanar ? { azimuthDeg: azimuthRad / RADIANS_PER_DEGREE, elevationDeg: 0 } : null;
}

/** The line through the centres of the elements that are spaced along X; null without such a line. */
export function findBoom(wires: Wire[], { longestSideM }: Bounds): Vector3[] | null {
  const toleranceM = FLATNESS_TOLERANCE * longestSideM;
  const centers = findElements(wires)
    .map(wireIndices => computeBounds(wireIndices.map(wireIndex => wires[wireIndex])))
    .filter(({ size }) => size.x <= toleranceM)
    .map(({ center }) => center);
  const rear = least(centers, ({ x }) => x);
  const front = greatest(centers, ({ x }) => x);
  if (rear === undefined || front === undefined) return null;
  const maxOffsetM = MAX_BOOM_SLOPE * (front.x - rear.x);
  const isAlongX = centers.every(({ y, z }) => Math.hypot(y - rear.y, z - rear.z) < maxOffsetM);
  return isAlongX ? [rear, front] : null;
}

function findGroundLine(bounds: Bounds, { azimuthDeg }: ViewAngles): Vector3[] {
  const { center, size, minimum, longestSideM } = bounds;
  const halfLengthM = Math.max(size.x / 2, size.y / 2, GROUND_LINE_OVERHANG * longestSideM) * 1.2;
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  return [-halfLengthM, halfLengthM].map(offsetM => ({
    x: center.x - offsetM * Math.sin(azimuthRad),
    y: center.y + offsetM * Math.cos(azimuthRad),
    z: minimum.z,
  }));
}

/** The mast below a source at a central apex, as in an inverted V; otherwise null. */
function findMast(polylines: Vector3[][], sources: Vector3[], bounds: Bounds): Vector3[] | null {
  const { center, size, maximum, longestSideM } = bounds;
  const apex = { ...center, z: maximum.z };
  const isNearApex = (point: Vector3): boolean => computeDistance(point, apex) < 0.1 * longestSideM;
  const highestPoints = polylines.flat().filter(({ z }) => z === maximum.z);
  if (!sources.some(isNearApex) || !highestPoints.every(isNearApex)) return null;
  return [apex, { ...apex, z: apex.z - MAST_TO_ANTENNA_HEIGHT_RATIO * size.z }];
}

function touchesGround(wires: Wire[], environment: Environment): boolean {
  return wires.length > 0 && isGrounded(computeBounds(wires).minimum, environment);
}

function isDrawable(wire: Wire): boolean {
  const lengthM = getWireLengthM(wire);
  return !isInsulator(wire) && lengthM > 0 && lengthM < Infinity;
}

function findMarkerPoints(wires: Wire[], positions: WirePosition[]): Vector3[] {
  return positions
    .filter(({ wireIndex }) => wireIndex in wires && isDrawable(wires[wireIndex]))
    .slice(0, MAX_MARKER_COUNT)
    .map(({ wireIndex, positionPct }) => getPointOnWire(wires[wireIndex], positionPct));
}

export function createSketchLayout({ geometry, environment }: Model): SketchLayout {
  const widenedWires = widenWires(geometry.wires);
  const wires = decimateWires(widenedWires).filter(isDrawable);
  const bounds = computeBounds(wires);
  const polylines = tracePolylines(wires);
  const sources = findMarkerPoints(widenedWires, geometry.sources);

  const faceOnAngles = findFaceOnAngles(wires, bounds);
  const boom = findBoom(wires, bounds);
  const isBeam = boom !== null || bounds.size.x > 1.2 * bounds.size.y;
  const viewAngles = faceOnAngles ?? (isBeam ? BEAM_VIEW_ANGLES : VIEW_ANGLES.oblique);
  const support = touchesGround(geometry.wires, environment)
    ? findGroundLine(bounds, viewAngles)
    : (boom ?? (faceOnAngles && findMast(polylines, sources, bounds)));
  return {
    viewAngles,
    wires: widenGaps(polylines, MIN_GAP_FRACTION * bounds.longestSideM),
    supports: support === null ? [] : [support],
    sources,
    loads: findMarkerPoints(widenedWires, geometry.loads),
  };
}

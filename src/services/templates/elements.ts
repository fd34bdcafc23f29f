import { AUTOMATIC_SEGMENTATION } from '../model/defaults';
import type { Geometry, Load, Wire, WirePosition } from '../model/types';

/** Coordinates in metres. */
export type Point = [x: number, y: number, z: number];

/**
 * `wire`: straight, or bent at its points. `curve`: its points approximate a smooth curve.
 * `sheet`: one line of a grid that models sheet metal or mesh, and is not cut from wire.
 * `feed`: spans the gap that the feed line connects across, and is not cut from wire.
 */
export type ElementShape = 'wire' | 'curve' | 'sheet' | 'feed';

/** One continuous conductor. Identical ones, such as radials, share a name. */
export interface Element {
  name: string;
  /** Each consecutive pair becomes one wire. */
  points: Point[];
  /** Defaults to `wire`. */
  shape?: ElementShape;
  /** Defaults to the form's wire diameter. */
  diameterMm?: number;
  /** Gives each wire a fixed segment count. Without it, segmentation is automatic. */
  maxSegmentLengthM?: number;
  /** `wireIndex` counts from this element's first wire, here and in `loads`. */
  source?: WirePosition;
  loads?: Load[];
}

export const FIRST_WIRE_START: WirePosition = { wireIndex: 0, positionPct: 0 };
export const FIRST_WIRE_CENTER: WirePosition = { wireIndex: 0, positionPct: 50 };

/** A value of `maxSegmentLengthM`. */
export const ONE_SEGMENT_PER_WIRE = Infinity;

const NANOMETERS_PER_METER = 1e9;

/**
 * Rounding removes the last-digit differences between the math libraries of JavaScript engines, and
 * adding 0 turns −0 into 0 as JSON does. A stored geometry therefore equals its regenerated copy.
 */
function roundCoordinate(valueM: number): number {
  return Math.round(valueM * NANOMETERS_PER_METER) / NANOMETERS_PER_METER + 0;
}

function createWires(element: Element, wireDiameterMm: number): Wire[] {
  const { diameterMm = wireDiameterMm, maxSegmentLengthM } = element;
  const points = element.points.map(point => point.map(roundCoordinate));
  return points.slice(1).map(([x2, y2, z2], index) => {
    const [x1, y1, z1] = points[index];
    const segments =
      maxSegmentLengthM === undefined
        ? AUTOMATIC_SEGMENTATION
        : Math.max(Math.ceil(Math.hypot(x2 - x1, y2 - y1, z2 - z1) / maxSegmentLengthM), 1);
    return { x1, y1, z1, x2, y2, z2, radiusMm: diameterMm / 2, segments };
  });
}

/** Wires are numbered in the order of the elements and of their points. */
export function buildGeometry(elements: Element[], wireDiameterMm: number): Geometry {
  const geometry: Geometry = { wires: [], sources: [], loads: [] };
  for (const element of elements) {
    const firstWireIndex = geometry.wires.length;
    const { source, loads = [] } = element;
    geometry.wires.push(...createWires(element, wireDiameterMm));
    if (source !== undefined) {
      const wireIndex = firstWireIndex + source.wireIndex;
      geometry.sources.push({ ...source, wireIndex, voltage: 1, phaseDeg: 0 });
    }
    for (const load of loads) {
      geometry.loads.push({ ...load, wireIndex: firstWireIndex + load.wireIndex });
    }
  }
  return geometry;
}

/** An element as the wires that `buildGeometry` makes of it, in order along the conductor. */
export interface NamedElement {
  name: string;
  shape: ElementShape;
  wireIndices: number[];
}

export function listNamedElements(elements: Element[]): NamedElement[] {
  let wireCount = 0;
  return elements.map(({ name, shape = 'wire', points }) => ({
    name,
    shape,
    wireIndices: points.slice(1).map(() => wireCount++),
  }));
}

import { getEndpoint, isGrounded, isSamePoint } from '../connectivity';
import type { WireEnd } from '../modelIssue';
import type { Model, Wire, WireEndpoints } from '../types';
import type { Vector3 } from '../vector';
import { getEnd1, getEnd2 } from '../wireGeometry';
import { updateGeometry } from './itemEdits';

/** An end of another wire that follows `followedEnd` of the wire that is being edited. */
export interface LinkedEnd extends WireEnd {
  followedEnd: WireEnd['end'];
}

const ENDS = [1, 2] as const;

function setEndpoint(wire: Wire, end: WireEnd['end'], { x, y, z }: Vector3): Wire {
  return end === 1 ? { ...wire, x1: x, y1: y, z1: z } : { ...wire, x2: x, y2: y, z2: z };
}

/** Includes insulators, which hold on to a wire although they do not conduct. */
function findEndsAt(wires: Wire[], point: Vector3): WireEnd[] {
  return wires.flatMap((wire, wireIndex) =>
    ENDS.filter(end => isSamePoint(getEndpoint(wire, end), point)).map(end => ({ wireIndex, end })),
  );
}

/** In either direction. */
export function haveSameEndpoints(first: WireEndpoints, second: WireEndpoints): boolean {
  const runsBetween = (start: Vector3, end: Vector3): boolean =>
    isSamePoint(getEnd1(first), start) && isSamePoint(getEnd2(first), end);
  return (
    runsBetween(getEnd1(second), getEnd2(second)) || runsBetween(getEnd2(second), getEnd1(second))
  );
}

/** The ends joined to a wire. A duplicate has none, so that it can be moved off its original. */
export function findLinkedEnds(wires: Wire[], wireIndex: number): LinkedEnd[] {
  const wire = wires[wireIndex];
  if (wires.some((other, index) => index !== wireIndex && haveSameEndpoints(other, wire)))
    return [];
  return ENDS.flatMap(followedEnd =>
    findEndsAt(wires, getEndpoint(wire, followedEnd))
      .filter(other => other.wireIndex !== wireIndex)
      .map(other => ({ ...other, followedEnd })),
  );
}

/**
 * Moves a wire, and those of `linkedEnds` that are still joined to it. Find them once, before a
 * series of edits, so that a value on the way to the final one cannot capture another wire's end.
 */
export function moveWire(
  model: Model,
  wireIndex: number,
  endpoints: WireEndpoints,
  linkedEnds: LinkedEnd[],
): Model {
  const { x1, y1, z1, x2, y2, z2 } = endpoints;
  const wires = [...model.geometry.wires];
  const wire = wires[wireIndex];
  wires[wireIndex] = { ...wire, x1, y1, z1, x2, y2, z2 };
  for (const { wireIndex: otherIndex, end, followedEnd } of linkedEnds) {
    const other: Wire | undefined = wires[otherIndex];
    if (other && isSamePoint(getEndpoint(other, end), getEndpoint(wire, followedEnd))) {
      wires[otherIndex] = setEndpoint(other, end, getEndpoint(endpoints, followedEnd));
    }
  }
  return updateGeometry(model, { wires });
}

/** Moves `wireEnd`, with every end joined to it, onto `targetEnd`. A grounded end never moves. */
export function joinEnds(model: Model, wireEnd: WireEnd, targetEnd: WireEnd): Model {
  const wires = [...model.geometry.wires];
  const points = [wireEnd, targetEnd].map(({ wireIndex, end }) =>
    getEndpoint(wires[wireIndex], end),
  );
  const [oldPoint, newPoint] = isGrounded(points[0], model.environment) ? points.reverse() : points;
  for (const { wireIndex, end } of findEndsAt(wires, oldPoint)) {
    wires[wireIndex] = setEndpoint(wires[wireIndex], end, newPoint);
  }
  return updateGeometry(model, { wires });
}

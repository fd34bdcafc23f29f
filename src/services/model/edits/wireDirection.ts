import { RADIANS_PER_DEGREE } from '../scalars';
import type { Model, WireEndpoints } from '../types';
import { computeNorm, scaleVector, subtractVectors } from '../vector';
import { createEndpoints, getEnd1, getEnd2, getPointOnWire } from '../wireGeometry';
import type { LinkedEnd } from './endpointEdits';
import { findGroundedPositionPct } from './positionEdits';
import { offsetPoint } from './rounding';

/** The vector from end 1 to end 2. Azimuth runs from +X toward +Y, and elevation is above level. */
export interface WireVector {
  lengthM: number;
  azimuthDeg: number;
  elevationDeg: number;
}

/** The azimuth is from 0° to 360°, and is 0° for a vertical wire. */
export function getWireVector(wire: WireEndpoints): WireVector {
  const delta = subtractVectors(getEnd2(wire), getEnd1(wire));
  const horizontalLengthM = Math.hypot(delta.x, delta.y);
  const azimuthDeg =
    horizontalLengthM === 0 ? 0 : Math.atan2(delta.y, delta.x) / RADIANS_PER_DEGREE;
  return {
    lengthM: computeNorm(delta),
    azimuthDeg: azimuthDeg < 0 ? azimuthDeg + 360 : azimuthDeg,
    elevationDeg: Math.atan2(delta.z, horizontalLengthM) / RADIANS_PER_DEGREE,
  };
}

/** The endpoints that give `wire` a new vector while its point at `anchorPct` stays in place. */
export function applyWireVector(
  wire: WireEndpoints,
  vector: WireVector,
  anchorPct: number,
): WireEndpoints {
  const azimuthRad = vector.azimuthDeg * RADIANS_PER_DEGREE;
  const elevationRad = vector.elevationDeg * RADIANS_PER_DEGREE;
  const direction = {
    x: Math.cos(elevationRad) * Math.cos(azimuthRad),
    y: Math.cos(elevationRad) * Math.sin(azimuthRad),
    z: Math.sin(elevationRad),
  };
  const anchor = getPointOnWire(wire, anchorPct);
  const [end1, end2] = [0, 100].map(positionPct =>
    offsetPoint(anchor, scaleVector(direction, (vector.lengthM * (positionPct - anchorPct)) / 100)),
  );
  return createEndpoints(end1, end2);
}

/** The point that should stay in place: a grounded end, the only joined end, or else the centre. */
export function suggestAnchorPct(model: Model, wireIndex: number, linkedEnds: LinkedEnd[]): number {
  const joinedEnds = [...new Set(linkedEnds.map(({ followedEnd }) => followedEnd))];
  const ungroundedPct = joinedEnds.length === 1 ? (joinedEnds[0] - 1) * 100 : 50;
  return findGroundedPositionPct(model, wireIndex) ?? ungroundedPct;
}

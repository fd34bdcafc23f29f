import type { Environment, WireEndpoints } from './types';
import { computeDistance, interpolateVectors, type Vector3 } from './vector';

export function getEnd1({ x1, y1, z1 }: WireEndpoints): Vector3 {
  return { x: x1, y: y1, z: z1 };
}

export function getEnd2({ x2, y2, z2 }: WireEndpoints): Vector3 {
  return { x: x2, y: y2, z: z2 };
}

export function createEndpoints(end1: Vector3, end2: Vector3): WireEndpoints {
  return { x1: end1.x, y1: end1.y, z1: end1.z, x2: end2.x, y2: end2.y, z2: end2.z };
}

export function getWireLengthM(wire: WireEndpoints): number {
  return computeDistance(getEnd1(wire), getEnd2(wire));
}

export function getPointOnWire(wire: WireEndpoints, positionPct: number): Vector3 {
  return interpolateVectors(getEnd1(wire), getEnd2(wire), positionPct / 100);
}

/** The offset that converts a wire's z into its height above ground. */
export function getHeightOffsetM({ groundType, groundHeightM }: Environment): number {
  return groundType === 'free' ? 0 : groundHeightM;
}

import type { WireEndpoints } from './types';
import { interpolateVectors, subtractVectors, type Vector3 } from './vector';

/** An axis-aligned bounding box, in metres. */
export interface Bounds {
  minimum: Vector3;
  maximum: Vector3;
  center: Vector3;
  size: Vector3;
  longestSideM: number;
}

/** The box around `wires`. Without wires it is the origin. */
export function computeBounds(wires: readonly WireEndpoints[]): Bounds {
  const limit = wires.length === 0 ? 0 : Infinity;
  const minimum = { x: limit, y: limit, z: limit };
  const maximum = { x: -limit, y: -limit, z: -limit };
  for (const { x1, y1, z1, x2, y2, z2 } of wires) {
    minimum.x = Math.min(minimum.x, x1, x2);
    minimum.y = Math.min(minimum.y, y1, y2);
    minimum.z = Math.min(minimum.z, z1, z2);
    maximum.x = Math.max(maximum.x, x1, x2);
    maximum.y = Math.max(maximum.y, y1, y2);
    maximum.z = Math.max(maximum.z, z1, z2);
  }
  const size = subtractVectors(maximum, minimum);
  const center = interpolateVectors(minimum, maximum, 0.5);
  return { minimum, maximum, center, size, longestSideM: Math.max(size.x, size.y, size.z) };
}

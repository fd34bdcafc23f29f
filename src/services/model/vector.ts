export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export function addVectors(first: Vector3, second: Vector3): Vector3 {
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function computeDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function computeCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function computeNorm(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function computeDistance(first: Vector3, second: Vector3): number {
  return computeNorm(subtractVectors(first, second));
}

/** Linear interpolation that returns `start` exactly at fraction 0 and `end` exactly at 1. */
export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  if (fraction === 1) return end;
  return addVectors(start, scaleVector(subtractVectors(end, start), fraction));
}

import type { Vector3 } from '../../model/vector';
import type { Segment } from '../mesh/mesh';

/** A point in cylindrical coordinates about a segment's axis, from its midpoint. */
export interface AxialPosition {
  axialM: number;
  radialSquaredM2: number;
}

export function getAxialPosition(point: Vector3, segment: Segment): AxialPosition {
  const x = point.x - segment.x;
  const y = point.y - segment.y;
  const z = point.z - segment.z;
  const axialM = x * segment.directionX + y * segment.directionY + z * segment.directionZ;
  const radialX = x - axialM * segment.directionX;
  const radialY = y - axialM * segment.directionY;
  const radialZ = z - axialM * segment.directionZ;
  return { axialM, radialSquaredM2: radialX * radialX + radialY * radialY + radialZ * radialZ };
}

/** A point within this fraction of the radius from a segment's axis is on the axis. */
const AXIS_TOLERANCE = 0.05;

export function isOnAxis({ radialSquaredM2 }: AxialPosition, radiusM: number): boolean {
  return radialSquaredM2 < AXIS_TOLERANCE * AXIS_TOLERANCE * radiusM * radiusM;
}

/** ∫ dz / R from 0 to offsetM, with R = √(z² + ρ²) and ρ = radialM. */
export function integrateInverseDistance(offsetM: number, radialM: number): number {
  return Math.asinh(offsetM / radialM);
}

/** ∫ R dz from 0 to offsetM in m², given `inverseIntegral`, the integral of 1/R over that range. */
export function integrateDistance(
  offsetM: number,
  radialM: number,
  inverseIntegral: number,
): number {
  const radialSquared = radialM * radialM;
  return (
    (offsetM * Math.sqrt(offsetM * offsetM + radialSquared) + radialSquared * inverseIntegral) / 2
  );
}

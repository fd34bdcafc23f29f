import { range } from 'd3-array';
import type { Polyline } from '../drawing/drawing';
import { RADIANS_PER_DEGREE } from '../model/scalars';
import type { Element, Point } from './elements';

/** The circumradius of the regular polygon that has the area of a circle of this radius. */
export function computeEqualAreaRadius(circleRadius: number, sideCount: number): number {
  const stepRad = (2 * Math.PI) / sideCount;
  return circleRadius * Math.sqrt(stepRad / Math.sin(stepRad));
}

interface Radials {
  name: string;
  count: number;
  lengthM: number;
  /** Below the horizontal. */
  droopDeg: number;
  hubZM: number;
}

/** Evenly spaced rods from a hub on the Z axis. */
export function createRadials({ name, count, lengthM, droopDeg, hubZM }: Radials): Element[] {
  const reachM = lengthM * Math.cos(droopDeg * RADIANS_PER_DEGREE);
  const tipZM = hubZM - lengthM * Math.sin(droopDeg * RADIANS_PER_DEGREE);
  return range(count).map(index => {
    const azimuthRad = (2 * Math.PI * index) / count;
    const tip: Point = [reachM * Math.cos(azimuthRad), reachM * Math.sin(azimuthRad), tipZM];
    return { name, points: [[0, 0, hubZM], tip] };
  });
}

/** An oblique side view: X and Z are true to scale, and Y recedes upward to the right. */
export function projectFromSide({ points }: Pick<Element, 'points'>): Polyline {
  return points.map(([x, y, z]) => [x + 0.3 * y, z + 0.25 * y]);
}

/** The view along X, for an antenna that lies in the YZ plane. */
export function projectFromFront({ points }: Pick<Element, 'points'>): Polyline {
  return points.map(([, y, z]) => [y, z]);
}

import { range } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../../services/model/scalars';
import { getPolarPoint } from '../charts/radialPaths';
import { createPolylinePath } from '../geometry/pathData';

export const ORIGIN = { x: 0, y: 0 };

/** The field pattern cos(π/2 · cos θ) / sin θ of a horizontal half-wave dipole at the origin. */
export function createDipolePatternPath(radius: number): string {
  const points = range(1, 360, 2).map(angleDeg => {
    const angleRad = angleDeg * RADIANS_PER_DEGREE;
    const field = Math.cos((Math.PI / 2) * Math.cos(angleRad)) / Math.sin(angleRad);
    return getPolarPoint(ORIGIN, radius * Math.abs(field), angleDeg);
  });
  return `${createPolylinePath(points)}Z`;
}

import type { ScreenPoint } from '../../services/model/projection';
import { RADIANS_PER_DEGREE } from '../../services/model/scalars';
import { createPolylinePath } from '../geometry/pathData';

/** angleDeg is counterclockwise from the right. */
export function getPolarPoint(center: ScreenPoint, radius: number, angleDeg: number): ScreenPoint {
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return { x: center.x + radius * Math.cos(angleRad), y: center.y - radius * Math.sin(angleRad) };
}

/** The inverse of getPolarPoint, from −180° to 180°. */
export function getPolarAngleDeg(center: ScreenPoint, { x, y }: ScreenPoint): number {
  return Math.atan2(center.y - y, x - center.x) / RADIANS_PER_DEGREE;
}

export function createRadialLinesPath(
  center: ScreenPoint,
  innerRadius: number,
  outerRadius: number,
  anglesDeg: number[],
): string {
  return anglesDeg
    .map(angleDeg =>
      createPolylinePath([
        getPolarPoint(center, innerRadius, angleDeg),
        getPolarPoint(center, outerRadius, angleDeg),
      ]),
    )
    .join('');
}

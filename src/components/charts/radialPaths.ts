import type { ScreenPoint } from '../../services/model/projection';
import { createPolylinePath } from '../geometry/pathData';

/** angleDeg is counterclockwise from the right. */
export function getPolarPoint(center: ScreenPoint, radius: number, angleDeg: number): ScreenPoint {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: center.x + radius * Math.cos(angleRad), y: center.y - radius * Math.sin(angleRad) };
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

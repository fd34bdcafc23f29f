import { line } from 'd3-shape';

export interface Point {
  x: number;
  y: number;
}

const generateLine = line<Point>(
  point => point.x,
  point => point.y,
).digits(1);

/** Path data from these functions can be concatenated, so that many shapes need one native view. */
export function createPolylinePath(points: Point[]): string {
  return generateLine(points) ?? '';
}

export function createLinePath(x1: number, y1: number, x2: number, y2: number): string {
  return createPolylinePath([
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ]);
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

/** angleDeg is counterclockwise from the right. */
export function getPolarPoint(center: Point, radius: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: center.x + radius * Math.cos(angleRad), y: center.y - radius * Math.sin(angleRad) };
}

export function createRadialLinesPath(
  center: Point,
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

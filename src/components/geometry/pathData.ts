import type { Projection, ScreenPoint } from '../../services/model/projection';

// Every function here is a worklet that returns SVG path data.

/** Valid path data that draws nothing. */
export const EMPTY_PATH = 'M0 0';

export function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createPolylinePath(points: ScreenPoint[]): string {
  'worklet';
  return `M${points.map(({ x, y }) => formatPoint(x, y)).join('L') || '0 0'}`;
}

export function createCirclesPath(centers: ScreenPoint[], radius: number): string {
  'worklet';
  const arc = `a${radius} ${radius} 0 1 0 `;
  const circle = `${arc}${2 * radius} 0${arc}${-2 * radius} 0z`;
  return (
    centers.map(({ x, y }) => `M${formatPoint(x - radius, y)}${circle}`).join('') || EMPTY_PATH
  );
}

export function createSquaresPath(centers: ScreenPoint[], side: number): string {
  'worklet';
  const square = `h${side}v${side}h${-side}z`;
  const paths = centers.map(({ x, y }) => `M${formatPoint(x - side / 2, y - side / 2)}${square}`);
  return paths.join('') || EMPTY_PATH;
}

/** `coordinates` holds x1, y1, z1, x2, y2, z2 for each line. */
export function createLinesPath(projection: Projection, coordinates: ArrayLike<number>): string {
  'worklet';
  const { right, down, origin } = projection;
  const commands: string[] = [];
  for (let offset = 0; offset < coordinates.length; offset += 3) {
    const x = coordinates[offset];
    const y = coordinates[offset + 1];
    const z = coordinates[offset + 2];
    const screenX = origin.x + right.x * x + right.y * y;
    const screenY = origin.y + down.x * x + down.y * y + down.z * z;
    commands.push(offset % 6 === 0 ? 'M' : 'L', formatPoint(screenX, screenY));
  }
  return commands.join('') || EMPTY_PATH;
}

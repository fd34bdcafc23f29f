import {
  projectPoint,
  type Projection,
  type ScreenPoint,
} from '../../../services/model/projection';
import { EMPTY_PATH, formatPoint } from '../../geometry/pathData';

type RibbonPaths = Record<'areas' | 'ordinates' | 'curves', string>;

function projectPacked(
  projection: Projection,
  coordinates: Float64Array,
  offset: number,
): ScreenPoint {
  'worklet';
  return projectPoint(projection, {
    x: coordinates[offset],
    y: coordinates[offset + 1],
    z: coordinates[offset + 2],
  });
}

function isClockwise(first: ScreenPoint, second: ScreenPoint, third: ScreenPoint): boolean {
  'worklet';
  return (second.x - first.x) * (third.y - first.y) > (second.y - first.y) * (third.x - first.x);
}

/** `coordinates` holds every ordinate's endpoints, and ordinateCounts the number per ribbon. */
export function createRibbonPaths(
  projection: Projection,
  coordinates: Float64Array,
  ordinateCounts: ArrayLike<number>,
): RibbonPaths {
  'worklet';
  const paths = { areas: EMPTY_PATH, ordinates: EMPTY_PATH, curves: EMPTY_PATH };
  let offset = 0;
  for (let ribbonIndex = 0; ribbonIndex < ordinateCounts.length; ribbonIndex++) {
    const bases: ScreenPoint[] = [];
    const tips: ScreenPoint[] = [];
    for (let index = 0; index < ordinateCounts[ribbonIndex]; index++, offset += 6) {
      bases.push(projectPacked(projection, coordinates, offset));
      tips.push(projectPacked(projection, coordinates, offset + 3));
    }
    const baseTexts = bases.map(({ x, y }) => formatPoint(x, y));
    const tipTexts = tips.map(({ x, y }) => formatPoint(x, y));
    const outline = [baseTexts[0], ...tipTexts, baseTexts[bases.length - 1]];
    // Areas of opposite winding would cancel where they overlap.
    if (isClockwise(bases[0], tips[1], bases[1])) outline.reverse();
    paths.areas += `M${outline.join('L')}z`;
    paths.curves += `M${tipTexts.join('L')}`;
    paths.ordinates += tipTexts.map((tipText, index) => `M${baseTexts[index]}L${tipText}`).join('');
  }
  return paths;
}

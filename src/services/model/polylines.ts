import { greatest } from 'd3-array';
import { computeConnectivity, type EndGroup } from './connectivity';
import type { ScreenPoint } from './projection';
import type { Wire } from './types';
import { computeDotProduct, computeNorm, subtractVectors, type Vector3 } from './vector';

/** Chains joined wires into polylines, taking the straightest branch at each junction. */
export function tracePolylines(wires: readonly Wire[]): Vector3[][] {
  const { groupsByWire } = computeConnectivity(wires);
  const isTraced = wires.map(() => false);

  function followBranch(previous: EndGroup, current: EndGroup): EndGroup | undefined {
    const heading = subtractVectors(current.point, previous.point);
    const branches = current.ends.flatMap(({ wireIndex, end }) => {
      const farGroup = groupsByWire[wireIndex]?.[2 - end];
      return farGroup && !isTraced[wireIndex] ? [{ wireIndex, farGroup }] : [];
    });
    const branch = greatest(branches, ({ farGroup }) => {
      const step = subtractVectors(farGroup.point, current.point);
      return computeDotProduct(heading, step) / computeNorm(step);
    });
    if (branch) isTraced[branch.wireIndex] = true;
    return branch?.farGroup;
  }

  function extendChain(chain: EndGroup[]): EndGroup[] {
    for (;;) {
      const nextGroup = followBranch(chain[chain.length - 2], chain[chain.length - 1]);
      if (nextGroup === undefined) return chain;
      chain.push(nextGroup);
    }
  }

  return groupsByWire.flatMap((groups, wireIndex) => {
    if (groups === null || isTraced[wireIndex]) return [];
    isTraced[wireIndex] = true;
    return [extendChain(extendChain([...groups]).reverse()).map(group => group.point)];
  });
}

export function computeDistanceToLine(
  point: ScreenPoint,
  start: ScreenPoint,
  end: ScreenPoint,
): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : Math.min(Math.max(dotProduct / squaredLength, 0), 1);
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

/** Ramer-Douglas-Peucker: omits the points that are within `tolerance` of the result. */
export function simplifyPolyline(points: ScreenPoint[], tolerance: number): ScreenPoint[] {
  const [first, last] = [points[0], points[points.length - 1]];
  let farthest = { index: 0, distance: tolerance };
  for (let index = 1; index < points.length - 1; index++) {
    const distance = computeDistanceToLine(points[index], first, last);
    if (distance > farthest.distance) farthest = { index, distance };
  }
  if (farthest.index === 0) return [first, last];
  return [
    ...simplifyPolyline(points.slice(0, farthest.index + 1), tolerance),
    ...simplifyPolyline(points.slice(farthest.index), tolerance).slice(1),
  ];
}

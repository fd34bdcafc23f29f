import type { Wire } from '../../model/types';
import { addVectors, computeDistance, scaleVector, type Vector3 } from '../../model/vector';
import { getEnd1, getEnd2 } from '../../model/wireGeometry';

function findLargestDistanceM(origin: Vector3, points: Vector3[]): number {
  return points.reduce((largestM, point) => Math.max(largestM, computeDistance(origin, point)), 0);
}

/** The largest distance between two wire ends, or limitM when that is smaller. */
export function computeModelSpanM(wires: Wire[], limitM: number): number {
  const points = wires.map(getEnd1).concat(wires.map(getEnd2));
  if (points.length === 0) return limitM;
  let spanM = findLargestDistanceM(points[0], points);
  if (spanM >= limitM) return limitM;

  // Two points are no farther apart than the sum of their distances from the centroid, so a search
  // from the outermost point inward can stop early.
  const centroid = scaleVector(points.reduce(addVectors), 1 / points.length);
  const entries = points
    .map(point => ({ point, radiusM: computeDistance(point, centroid) }))
    .sort((first, second) => second.radiusM - first.radiusM);
  for (let firstIndex = 0; firstIndex < entries.length && spanM < limitM; firstIndex++) {
    const first = entries[firstIndex];
    for (let secondIndex = firstIndex + 1; secondIndex < entries.length; secondIndex++) {
      const second = entries[secondIndex];
      if (first.radiusM + second.radiusM <= spanM * (1 + 1e-9)) break;
      spanM = Math.max(spanM, computeDistance(first.point, second.point));
    }
  }
  return Math.min(spanM, limitM);
}

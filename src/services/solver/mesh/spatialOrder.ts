import type { Basis } from './basis';
import { getAxisPoint, getOutwardSign, getSegmentIndex, type Segment } from './mesh';

const AXES = ['x', 'y', 'z'] as const;

/** The lowest coordinate of each function's vertices, which folds its mirror images onto one side. */
function listCoordinatesM(
  segments: Segment[],
  { functionCount, termOffsets, termHalves }: Basis,
  axis: (typeof AXES)[number],
): number[] {
  return Array.from({ length: functionCount }, (_, index) => {
    let coordinateM = Infinity;
    for (let term = termOffsets[index]; term < termOffsets[index + 1]; term++) {
      const segment = segments[getSegmentIndex(termHalves[term])];
      const vertex = getAxisPoint(
        segment,
        (-getOutwardSign(termHalves[term]) * segment.lengthM) / 2,
      );
      coordinateM = Math.min(coordinateM, vertex[axis]);
    }
    return coordinateM;
  });
}

function computeMeanDeviation(values: number[]): number {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return values.reduce((sum, value) => sum + Math.abs(value - mean), 0) / values.length;
}

/** The indices of the basis functions, in order along the axis on which they are most spread out. */
export function orderByPosition(segments: Segment[], basis: Basis): number[] {
  const candidates = AXES.map(axis => listCoordinatesM(segments, basis, axis));
  const spreadsM = candidates.map(computeMeanDeviation);
  const coordinatesM = candidates[spreadsM.indexOf(Math.max(...spreadsM))];
  return coordinatesM
    .map((_, index) => index)
    .sort((first, second) => coordinatesM[first] - coordinatesM[second] || first - second);
}

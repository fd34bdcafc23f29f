import { getEndpoint, isInsulator } from '../model/connectivity';
import type { WireEnd } from '../model/modelIssue';
import type { Model } from '../model/types';
import { computeDistance, computeDotProduct, subtractVectors } from '../model/vector';
import { getWavelengthM } from '../model/wavelength';
import { getWireLengthM } from '../model/wireGeometry';
import type { ConnectedElement } from '../optimization/derived/connectedElements';
import { getInwardDirection } from './conductors';

const MAX_GAP_WAVELENGTHS = 0.05;
const MIN_ALIGNMENT_COSINE = 0.99;

/**
 * The lengths of the model's insulators. If it has none, the gaps between free ends that point at
 * each other, as a Moxon's do, because a spacer must hold those.
 */
export function listSpacerLengthsM(
  { geometry, environment }: Model,
  elements: ConnectedElement[],
): number[] {
  const { wires } = geometry;
  if (wires.some(isInsulator)) return wires.filter(isInsulator).map(getWireLengthM);
  const maxGapM = MAX_GAP_WAVELENGTHS * getWavelengthM(environment.frequencyMHz);
  const freeEnds = elements
    .filter(element => element.innerWireIndices.length > 0 && element.tips.length === 2)
    .flatMap(element => element.tips)
    .map(({ wireIndex, fixedPositionPct }) => {
      const wireEnd: WireEnd = { wireIndex, end: fixedPositionPct === 0 ? 2 : 1 };
      return {
        point: getEndpoint(wires[wireIndex], wireEnd.end),
        inward: getInwardDirection(wires, wireEnd),
      };
    });
  return freeEnds.flatMap((first, index) =>
    freeEnds.slice(index + 1).flatMap(second => {
      const gapM = computeDistance(first.point, second.point);
      const gap = subtractVectors(second.point, first.point);
      const alignedLengthM = Math.min(
        computeDotProduct(gap, second.inward),
        -computeDotProduct(gap, first.inward),
      );
      return gapM < maxGapM && alignedLengthM > MIN_ALIGNMENT_COSINE * gapM ? gapM : [];
    }),
  );
}

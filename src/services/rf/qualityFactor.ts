import { sum } from 'd3-array';
import type { Model } from '../model/types';
import { getWavelengthM } from '../model/wavelength';
import { getWireLengthM } from '../model/wireGeometry';
import type { ImpedanceAnalysis } from '../solver/resultTypes';
import { findSegmentIndex } from './segmentLookup';

/** µ₀ / 2π. */
const INDUCTANCE_SCALE_H_PER_M = 2e-7;

/**
 * Estimates Q = ω·Σ L·|I|² / Σ Re(V·I*) from the currents of one analysis of `model`, without
 * another solve. A conductor of length l and radius a has about (µ₀ / 2π)·(ln(l / a) − 1.76) per
 * metre, which is exact for a circular loop. Good to a factor of about 3: enough to choose a sweep
 * range, and not a figure to display.
 */
export function estimateQualityFactor(
  { geometry, environment }: Model,
  { currents, sourceImpedances, frequencyMHz }: ImpedanceAnalysis,
): number {
  const lengthM = Math.min(sum(currents, getWireLengthM), getWavelengthM(frequencyMHz) / 2);
  const wireTerm = sum(currents, segment => {
    const radiusM = geometry.wires[segment.wireIndex].radiusMm / 1000;
    const shapeFactor = Math.max(Math.log(lengthM / radiusM) - 1.76, 1);
    return INDUCTANCE_SCALE_H_PER_M * shapeFactor * getWireLengthM(segment) * segment.mag ** 2;
  });
  const coilTerm = sum(environment.loadsEnabled ? geometry.loads : [], load => {
    const currentA = currents[findSegmentIndex(currents, load)]?.mag ?? 0;
    return load.type === 'RLC' ? load.l * 1e-6 * currentA ** 2 : 0;
  });
  const sourceTerm = sum(
    sourceImpedances,
    ({ zR, zX }, index) => (geometry.sources[index].voltage ** 2 * zR) / (zR ** 2 + zX ** 2),
  );
  return (2 * Math.PI * frequencyMHz * 1e6 * (wireTerm + coilTerm)) / sourceTerm;
}

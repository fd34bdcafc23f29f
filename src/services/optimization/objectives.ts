import type { SourceImpedance } from '../solver/resultTypes';

/** Stands in for a resistance of 0 or less, which one of several sources can have. */
const MIN_RESISTANCE_OHM = 1e-6;

/**
 * The real and imaginary parts of (Z − Z₀) / (2·√(R·Z₀)). Its magnitude is (SWR − 1) / (2·√SWR),
 * and unlike Γ it stays nearly linear in a wire's length far from resonance.
 */
export function computeMismatchResiduals(
  { zR, zX }: SourceImpedance,
  refImpedanceOhm: number,
): number[] {
  const denominatorOhm = 2 * Math.sqrt(Math.max(zR * refImpedanceOhm, MIN_RESISTANCE_OHM ** 2));
  return [(zR - refImpedanceOhm) / denominatorOhm, zX / denominatorOhm];
}

import Complex from 'complex.js';

interface Impedance {
  zR: number;
  zX: number;
}

/** Upper bound of `computeSwr`, so that every SWR is finite and can be stored as JSON. */
export const MAX_SWR = 1e15;

const INFINITE_SWR_REFLECTION_MAGNITUDE = 0.999;

/**
 * SWR = (1 + |Γ|) / (1 − |Γ|), evaluated as (|Z + Z₀| + |Z − Z₀|)² / (4·R·Z₀),
 * because the |Γ| form cancels catastrophically for electrically small antennas.
 */
export function computeSwr({ zR, zX }: Impedance, refImpedanceOhm: number): number {
  if (zR <= 0) return MAX_SWR;
  const magnitudeSum = Math.hypot(zR + refImpedanceOhm, zX) + Math.hypot(zR - refImpedanceOhm, zX);
  return Math.min(magnitudeSum ** 2 / (4 * zR * refImpedanceOhm), MAX_SWR);
}

/** Γ = (Z − Z₀) / (Z + Z₀). */
export function computeReflectionCoefficient(
  { zR, zX }: Impedance,
  refImpedanceOhm: number,
): Complex {
  return new Complex(zR - refImpedanceOhm, zX).div(zR + refImpedanceOhm, zX);
}

/** ΔΓ: the distance between the reflection coefficients of two impedances. */
export function computeGammaError(
  first: Impedance,
  second: Impedance,
  refImpedanceOhm: number,
): number {
  return computeReflectionCoefficient(first, refImpedanceOhm)
    .sub(computeReflectionCoefficient(second, refImpedanceOhm))
    .abs();
}

/** |Γ| = (SWR − 1) / (SWR + 1). */
export function convertSwrToReflectionMagnitude(swr: number): number {
  return (swr - 1) / (swr + 1);
}

/** Whether the SWR is displayed as "∞". */
export function isSwrInfinite(swr: number): boolean {
  return convertSwrToReflectionMagnitude(swr) >= INFINITE_SWR_REFLECTION_MAGNITUDE;
}

export type MatchQuality = 'good' | 'fair' | 'poor';

export function getMatchQuality(swr: number): MatchQuality {
  if (swr <= 2) return 'good';
  return swr <= 3 ? 'fair' : 'poor';
}

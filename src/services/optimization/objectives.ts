import type { CutAnalysis, SourceImpedance } from '../solver/resultTypes';

export type Objective = 'balanced' | 'gain' | 'frontBack' | 'swr';

/** Factors of the three terms of the cost: see `computeObjectiveResiduals`. */
export interface ObjectiveWeights {
  mismatch: number;
  backLobe: number;
  gain: number;
}

/** Balanced trades 0.1 dB of gain for about 1 dB of front/back near 20 dB, or 0.07 of SWR near 1.3. */
export const OBJECTIVE_WEIGHTS: Record<Objective, ObjectiveWeights> = {
  balanced: { mismatch: 3.5, backLobe: 10, gain: 1 },
  gain: { mismatch: 1, backLobe: 1, gain: 2 },
  frontBack: { mismatch: 1, backLobe: 60, gain: 0.4 },
  swr: { mismatch: 20, backLobe: 1, gain: 0.3 },
};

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

/**
 * Residuals whose squares sum to the cost at one frequency: the mismatch, the ratio of back to
 * forward power, and the inverse of the gain relative to referenceGainDbi.
 */
export function computeObjectiveResiduals(
  analysis: CutAnalysis,
  weights: ObjectiveWeights,
  referenceGainDbi: number,
): number[] {
  const mismatchResiduals = computeMismatchResiduals(analysis, analysis.refImpedanceOhm);
  return [
    ...mismatchResiduals.map(residual => Math.sqrt(weights.mismatch) * residual),
    Math.sqrt(weights.backLobe) * 10 ** (-analysis.fbDb / 20),
    Math.sqrt(weights.gain) * 10 ** ((referenceGainDbi - analysis.gainDbi) / 20),
  ];
}

/** Whether the figure that `objective` names is worse than at the start. Balanced names none. */
export function isObjectiveFigureWorse(
  objective: Objective,
  analysis: CutAnalysis,
  start: CutAnalysis,
): boolean {
  const isWorseByObjective: Record<Objective, boolean> = {
    balanced: false,
    gain: analysis.gainDbi < start.gainDbi,
    frontBack: analysis.fbDb < start.fbDb,
    swr: analysis.swr > start.swr,
  };
  return isWorseByObjective[objective];
}

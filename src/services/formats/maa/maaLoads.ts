import { roundToDigits } from '../../model/scalars';
import type { LaplaceLoad, RlcLoad, RxLoad, WirePosition } from '../../model/types';

export type RlcCircuit = Omit<RlcLoad, keyof WirePosition>;
export type LaplaceCircuit = Omit<LaplaceLoad, keyof WirePosition>;
export type LoadCircuit = RlcCircuit | LaplaceCircuit | Omit<RxLoad, keyof WirePosition>;

export const MAA_LOAD_TYPES = { lc: 0, rx: 1, laplace: 2 };

const HENRIES_PER_UH = 1e-6;
const FARADS_PER_PF = 1e-12;

/**
 * The impedance of a circuit without a quality factor. R and L: R + sL. In series with C:
 * (1 + sRC + s²LC) / sC. Across C: (R + sL) / (1 + sRC + s²LC).
 */
export function convertRlcToLaplace({ topology, r, l, c }: RlcCircuit): LaplaceCircuit {
  const inductanceH = roundToDigits(l * HENRIES_PER_UH);
  const capacitanceF = roundToDigits(c * FARADS_PER_PF);
  if (c === 0) return { type: 'Laplace', numerator: [r, inductanceH], denominator: [1, 0] };
  const resonance = [1, r * capacitanceF, inductanceH * capacitanceF].map(coefficient =>
    roundToDigits(coefficient, 15),
  );
  return topology === 'series'
    ? { type: 'Laplace', numerator: resonance, denominator: [0, capacitanceF, 0] }
    : { type: 'Laplace', numerator: [r, inductanceH, 0], denominator: resonance };
}

function createRlc(
  topology: RlcCircuit['topology'],
  resistanceOhm: number,
  inductanceH: number,
  capacitanceF: number,
): RlcCircuit {
  return {
    type: 'RLC',
    topology,
    r: roundToDigits(resistanceOhm),
    l: roundToDigits(inductanceH / HENRIES_PER_UH),
    c: roundToDigits(capacitanceF / FARADS_PER_PF),
    qualityFactor: 0,
  };
}

function areCoefficientsEqual(first: number[], second: number[]): boolean {
  return (
    first.length === second.length &&
    first.every((value, index) => Math.abs(value - second[index]) <= 1e-9 * Math.abs(value))
  );
}

/** The inverse of convertRlcToLaplace; null when the coefficients are not those of such a circuit. */
export function convertLaplaceToRlc({ numerator, denominator }: LaplaceCircuit): RlcCircuit | null {
  const [a0, a1, a2] = numerator;
  const [, b1, b2] = denominator;
  const candidates = [
    createRlc('series', a0, a1 ?? NaN, 0),
    createRlc('series', a1 / b1, a2 / b1, b1 ?? NaN),
    createRlc('parallel', a0, a1 ?? NaN, b1 / a0 || b2 / a1),
  ];
  const isMatch = (candidate: RlcCircuit): boolean => {
    const { r, l, c } = candidate;
    const laplace = convertRlcToLaplace(candidate);
    return (
      [r, l, c].every(value => Number.isFinite(value) && value >= 0) &&
      l + c > 0 &&
      areCoefficientsEqual(numerator, laplace.numerator) &&
      areCoefficientsEqual(denominator, laplace.denominator)
    );
  };
  return candidates.find(isMatch) ?? null;
}

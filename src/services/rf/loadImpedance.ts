import Complex from 'complex.js';
import type { Load, RlcLoad } from '../model/types';

/** Stands for an open circuit, so that every load impedance is finite. */
const MAX_IMPEDANCE_OHM = 1e12;

function computeRlcImpedance(load: RlcLoad, angularFrequency: number): Complex {
  const lossRatio = load.qualityFactor > 0 ? 1 / load.qualityFactor : 0;
  const inductorOhm = angularFrequency * load.l * 1e-6;
  const inductorBranch = new Complex(load.r + inductorOhm * lossRatio, inductorOhm);
  if (load.c === 0) return inductorBranch;

  const capacitorOhm = 1 / (angularFrequency * load.c * 1e-12);
  const capacitor = new Complex(load.l === 0 ? capacitorOhm * lossRatio : 0, -capacitorOhm);
  const seriesImpedance = inductorBranch.add(capacitor);
  if (load.topology === 'series' || inductorBranch.isZero()) return seriesImpedance;
  return inductorBranch.mul(capacitor).div(seriesImpedance);
}

/** Σ coefficients[k] · (jω)^k. */
function evaluatePolynomial(coefficients: number[], angularFrequency: number): Complex {
  return coefficients.reduceRight(
    (sum, coefficient) => sum.mul(0, angularFrequency).add(coefficient),
    Complex.ZERO,
  );
}

function computeUnboundedImpedance(load: Load, angularFrequency: number): Complex {
  switch (load.type) {
    case 'RX':
      return new Complex(load.r, load.x);
    case 'RLC':
      return computeRlcImpedance(load, angularFrequency);
    case 'Laplace':
      return evaluatePolynomial(load.numerator, angularFrequency).div(
        evaluatePolynomial(load.denominator, angularFrequency),
      );
  }
}

/** The load's impedance in Ω, with time convention exp(+jωt). It is always finite. */
export function computeLoadImpedance(load: Load, frequencyMHz: number): Complex {
  const impedance = computeUnboundedImpedance(load, 2e6 * Math.PI * frequencyMHz);
  return impedance.abs() <= MAX_IMPEDANCE_OHM ? impedance : new Complex(MAX_IMPEDANCE_OHM, 0);
}

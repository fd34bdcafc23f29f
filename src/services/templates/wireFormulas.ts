import { getWavelengthM } from '../model/wavelength';
import { getInsulation } from './insulation';
import type { CommonParameters } from './parameterField';

/** The quantities in which the design formulas are written. */
export interface WireScale {
  wavelengthM: number;
  /** The wavelength along the wire, which insulation shortens. */
  wireWavelengthM: number;
  /** d: the diameter ÷ λ of the wire, or of the bare wire that is equivalent to an insulated one. */
  relativeDiameter: number;
}

export function getWavelengthMm(frequencyMHz: number): number {
  return 1000 * getWavelengthM(frequencyMHz);
}

/**
 * Wu's model of insulation on a conductor of radius a, with outer radius b: for
 * p = (1 − 1/εr)·ln(b/a), a bare wire of radius a·exp(p) with 2e-7·p H/m in series. The bare wire's
 * own inductance is about 2e-7·(ln(1/d) − 1.5) H/m, which gives the velocity factor.
 */
export function getWireScale(parameters: CommonParameters): WireScale {
  const { frequencyMHz, wireDiameterMm } = parameters;
  const { permittivity = 1, thicknessMm = 0 } = getInsulation(parameters) ?? {};
  const insulationTerm = (1 - 1 / permittivity) * Math.log(1 + (2 * thicknessMm) / wireDiameterMm);
  const wavelengthM = getWavelengthM(frequencyMHz);
  const relativeDiameter = ((wireDiameterMm / 1000) * Math.exp(insulationTerm)) / wavelengthM;
  const inductanceRatio = 1 + insulationTerm / (Math.log(1 / relativeDiameter) - 1.5);
  const wireWavelengthM = wavelengthM / Math.sqrt(inductanceRatio);
  return { wavelengthM, wireWavelengthM, relativeDiameter };
}

/**
 * δ = 0.1105 / (ln(1/d) − 1.8): how much shorter than 0.5 λ a resonant dipole is, in wavelengths.
 * A fit that is within 0.2% of NEC-2's length for d from 1e-6 to 1e-2.
 */
export function computeEndEffect(relativeDiameter: number): number {
  return 0.1105 / (Math.log(1 / relativeDiameter) - 1.8);
}

/** K = 0.5 − δ: the length of a resonant dipole in wavelengths. */
export function computeDipoleFactor(relativeDiameter: number): number {
  return 0.5 - computeEndEffect(relativeDiameter);
}

export function computeDipoleLengthM(parameters: CommonParameters): number {
  const { wireWavelengthM, relativeDiameter } = getWireScale(parameters);
  return computeDipoleFactor(relativeDiameter) * wireWavelengthM;
}

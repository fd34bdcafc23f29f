import { getWavelengthM, SPEED_OF_LIGHT_M_PER_S } from '../model/wavelength';

export const VACUUM_PERMEABILITY_H_PER_M = 4e-7 * Math.PI;

/** η = μ₀c. */
export const FREE_SPACE_IMPEDANCE_OHM = VACUUM_PERMEABILITY_H_PER_M * SPEED_OF_LIGHT_M_PER_S;

/** k = 2π / λ. Every `wavenumber` in the solver is in rad/m. */
export function computeWavenumber(frequencyMHz: number): number {
  return (2 * Math.PI) / getWavelengthM(frequencyMHz);
}

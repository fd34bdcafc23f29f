export const SPEED_OF_LIGHT_M_PER_S = 299_792_458;

export function getWavelengthM(frequencyMHz: number): number {
  return SPEED_OF_LIGHT_M_PER_S / (frequencyMHz * 1e6);
}

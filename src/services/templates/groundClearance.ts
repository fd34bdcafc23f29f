import { roundToDigits } from '../model/scalars';
import { getWavelengthM } from '../model/wavelength';

/** Trimming can lower the ends of a sloping wire, so the form keeps every wire this far up. */
export function getGroundClearanceM(frequencyMHz: number): number {
  return roundToDigits(0.002 * getWavelengthM(frequencyMHz), 1);
}

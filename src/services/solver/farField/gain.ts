import { MIN_GAIN_DBI } from '../resultTypes';
import type { FarField } from './farField';
import type { Lobe } from './lobe';

const MIN_GAIN = 10 ** (MIN_GAIN_DBI / 10);

export function convertGainToDbi(gain: number): number {
  return gain > MIN_GAIN ? 10 * Math.log10(gain) : MIN_GAIN_DBI;
}

/** The peak gain, and its ratio to the gain at the same elevation and the opposite azimuth. */
export function computePeakGains(
  farField: FarField,
  { elevationDeg, azimuthDeg, eirpW }: Lobe,
  inputPowerW: number,
): { gainDbi: number; fbDb: number } {
  const gainDbi = convertGainToDbi(eirpW / inputPowerW);
  const backEirpW = farField.computeEirpW(elevationDeg, azimuthDeg + 180);
  return { gainDbi, fbDb: Math.max(gainDbi - convertGainToDbi(backEirpW / inputPowerW), 0) };
}

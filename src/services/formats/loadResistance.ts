import type { RlcLoad } from '../model/types';

/** `r` plus the |X| / Q that the quality factor adds at frequencyMHz, in Ω. */
export function computeTotalResistanceOhm(
  { r, l, c, qualityFactor }: Pick<RlcLoad, 'r' | 'l' | 'c' | 'qualityFactor'>,
  frequencyMHz: number,
): number {
  if (qualityFactor === 0 || (l === 0 && c === 0)) return r;
  const omegaRadPerUs = 2 * Math.PI * frequencyMHz;
  const reactanceOhm = l === 0 ? 1e6 / (omegaRadPerUs * c) : omegaRadPerUs * l;
  return r + reactanceOhm / qualityFactor;
}

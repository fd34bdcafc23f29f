import type { RlcLoad } from '../model/types';
import { computeLoadImpedance } from '../rf/loadImpedance';

/** `r` plus the |X| / Q that the quality factor adds at frequencyMHz. */
export function computeTotalResistanceOhm(load: RlcLoad, frequencyMHz: number): number {
  if (load.qualityFactor === 0) return load.r;
  return computeLoadImpedance({ ...load, topology: 'series' }, frequencyMHz).re;
}

import { scaleLinear } from 'd3-scale';
import cableTypes from './cableTypes.json';

export interface CableType {
  id: string;
  name: string;
  partNumber: string;
  impedanceOhm: number;
  velocityFactor: number;
  /** Both are null for a line whose maker publishes no figures. */
  publishedMinMHz: number | null;
  publishedMaxMHz: number | null;
  lossDbPer100mAt: readonly { mhz: number; db: number }[];
}

/** docs/tools.md gives the sources and the method. */
export const CABLE_TYPES: readonly Readonly<CableType>[] = cableTypes;

/** Matched loss in dB/100 m, interpolated linearly in frequency. */
export function getCableLossDbPer100m(
  { lossDbPer100mAt }: CableType,
  frequencyMHz: number,
): number {
  const interpolateLoss = scaleLinear(
    lossDbPer100mAt.map(point => point.mhz),
    lossDbPer100mAt.map(point => point.db),
  );
  return interpolateLoss(frequencyMHz);
}

export function isCableLossEstimate(
  { publishedMinMHz, publishedMaxMHz }: CableType,
  frequencyMHz: number,
): boolean {
  if (publishedMinMHz === null || publishedMaxMHz === null) return true;
  return frequencyMHz < publishedMinMHz || frequencyMHz > publishedMaxMHz;
}

import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../model/limits';
import { findBand, type IaruRegion } from '../rf/bands';

/** A wider band, such as 10 m or 80 m, is more than one resonant antenna is expected to cover. */
const MAX_EDGE_OFFSET = 0.02;
const DEFAULT_EDGE_OFFSET = 0.01;

/** The edges of the band around frequencyMHz, at most 2% from it. Outside any band, ±1%. */
export function getBandEdgesMHz(frequencyMHz: number, region: IaruRegion): [number, number] {
  const band = findBand(frequencyMHz, region);
  const offset = band === undefined ? DEFAULT_EDGE_OFFSET : MAX_EDGE_OFFSET;
  return [
    Math.max(frequencyMHz * (1 - offset), band?.startMHz ?? MIN_FREQUENCY_MHZ),
    Math.min(frequencyMHz * (1 + offset), band?.stopMHz ?? MAX_FREQUENCY_MHZ),
  ];
}

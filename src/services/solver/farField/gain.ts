import { MIN_GAIN_DBI } from '../resultTypes';
import type { FarField } from './farField';
import type { Lobe } from './lobe';

/** A pattern keeps at least this range below its peak, however inefficient the antenna is. */
const MIN_DYNAMIC_RANGE_DB = 80;
/** Keeps the peak finite when nothing radiates at all. */
const MIN_PEAK_GAIN = 1e-30;

/** Converts EIRP to gain in dBi, with a floor that keeps a null finite. */
export class GainScale {
  readonly peakGainDbi: number;
  private readonly floorDbi: number;
  private readonly floorEirpW: number;

  constructor(
    peakEirpW: number,
    private readonly inputPowerW: number,
  ) {
    this.peakGainDbi = 10 * Math.log10(peakEirpW / inputPowerW || MIN_PEAK_GAIN);
    this.floorDbi = Math.min(MIN_GAIN_DBI, this.peakGainDbi - MIN_DYNAMIC_RANGE_DB);
    this.floorEirpW = inputPowerW * 10 ** (this.floorDbi / 10);
  }

  convertToDbi(eirpW: number): number {
    return eirpW > this.floorEirpW ? 10 * Math.log10(eirpW / this.inputPowerW) : this.floorDbi;
  }
}

/** The peak gain, and its ratio to the gain at the same elevation and the opposite azimuth. */
export function computePeakGains(
  farField: FarField,
  { elevationDeg, azimuthDeg, eirpW }: Lobe,
  inputPowerW: number,
): { gainDbi: number; fbDb: number } {
  const scale = new GainScale(eirpW, inputPowerW);
  const backGainDbi = scale.convertToDbi(farField.computeEirpW(elevationDeg, azimuthDeg + 180));
  return { gainDbi: scale.peakGainDbi, fbDb: Math.max(scale.peakGainDbi - backGainDbi, 0) };
}

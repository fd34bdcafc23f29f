import type { MaaSettings } from '../../model/maaSettings';

const BEAMWIDTH_DROP_DB = 3;
const TIE_TOLERANCE_DB = 1e-4;

/** The lowest angle at which a cut in steps of 1° reaches its maximum. */
export function findFirstMaximumDeg(gainsDbi: number[]): number {
  const maximumDbi = Math.max(...gainsDbi);
  return gainsDbi.findIndex(gainDbi => gainDbi >= maximumDbi - TIE_TOLERANCE_DB);
}

/**
 * The width between the −3 dB points round the maximum of a cut in steps of 1°, or null when the cut
 * never falls by 3 dB. A cut of 360 values is a full circle; a shorter one ends at the ground.
 */
export function computeBeamwidthDeg(gainsDbi: number[]): number | null {
  const maximumDbi = Math.max(...gainsDbi);
  const edgeDbi = maximumDbi - BEAMWIDTH_DROP_DB;
  if (Math.min(...gainsDbi) > edgeDbi) return null;
  const peakIndex = gainsDbi.indexOf(maximumDbi);

  function findEdgeOffsetDeg(direction: number): number {
    let previousDbi = maximumDbi;
    for (let offset = 1; ; offset++) {
      const index = (peakIndex + direction * offset + 360) % 360;
      if (index >= gainsDbi.length) return offset - 1;
      const gainDbi = gainsDbi[index];
      if (gainDbi <= edgeDbi) return offset - (edgeDbi - gainDbi) / (previousDbi - gainDbi);
      previousDbi = gainDbi;
    }
  }
  return findEdgeOffsetDeg(1) + findEdgeOffsetDeg(-1);
}

/**
 * The largest gain in MMANA's rear sector: on the azimuth cut, within half of rearAzimuthDeg from the
 * back; on the elevation cut, within rearElevationDeg of the rear horizon.
 */
export function findRearGainDbi(
  patternAz: number[],
  patternEl: number[],
  azimuthMaxDeg: number,
  { rearAzimuthDeg, rearElevationDeg }: Pick<MaaSettings, 'rearAzimuthDeg' | 'rearElevationDeg'>,
): number {
  const backIndex = azimuthMaxDeg + 180;
  let rearGainDbi = patternAz[backIndex % 360];
  for (let offset = 1; offset <= Math.min(rearAzimuthDeg / 2, 180); offset++) {
    rearGainDbi = Math.max(
      rearGainDbi,
      patternAz[(backIndex + offset) % 360],
      patternAz[(backIndex - offset) % 360],
    );
  }
  if (rearElevationDeg <= 0) return rearGainDbi;
  const spanDeg = Math.min(Math.floor(rearElevationDeg), 180);
  return Math.max(rearGainDbi, ...patternEl.slice(180 - spanDeg, 181 + spanDeg));
}

import { DEFAULT_MAA_SETTINGS } from '../../model/maaSettings';
import type { Environment } from '../../model/types';
import { computeBeamwidthDeg, findFirstMaximumDeg, findRearGainDbi } from './cutMetrics';
import { computePeakGains } from './gain';
import type { PatternSampler } from './patterns';
import { type ProgressCallback, splitProgress } from '../progress';
import type { CutAnalysis, GainsByPolarization, ImpedanceAnalysis } from '../resultTypes';

const HORIZON_CUT_MARGIN_DB = 0.5;
/** A cut near the zenith is almost a circle, so a higher peak is cut at HIGH_ANGLE_CUT_DEG. */
const MAX_CUT_ELEVATION_DEG = 60;
const HIGH_ANGLE_CUT_DEG = 45;

interface Cuts {
  figures: Omit<CutAnalysis, keyof ImpedanceAnalysis>;
  azimuthComponents: Omit<GainsByPolarization, 'total'>;
  elevationComponents: Omit<GainsByPolarization, 'total'>;
}

interface AzimuthCut {
  elevationDeg: number;
  gains: GainsByPolarization;
}

/** In free space, the horizon when it reaches minHorizonDbi. Otherwise the peak's elevation. */
function selectAzimuthCut(
  sampler: PatternSampler,
  peakElevationDeg: number,
  minHorizonDbi: number | null,
  onProgress: ProgressCallback,
): AzimuthCut {
  const [onHorizonProgress, onPeakProgress] = splitProgress(onProgress, [1, 1]);
  if (minHorizonDbi !== null) {
    const gains = sampler.sampleAzimuthCut(0, onHorizonProgress);
    if (peakElevationDeg === 0 || Math.max(...gains.total) >= minHorizonDbi)
      return { elevationDeg: 0, gains };
  }
  const isHighAngle = Math.abs(peakElevationDeg) > MAX_CUT_ELEVATION_DEG;
  const elevationDeg = isHighAngle
    ? Math.sign(peakElevationDeg) * HIGH_ANGLE_CUT_DEG
    : peakElevationDeg;
  return { elevationDeg, gains: sampler.sampleAzimuthCut(elevationDeg, onPeakProgress) };
}

/** The two cuts through the peak, and the figures that derive from them. */
export function analyzeCuts(
  sampler: PatternSampler,
  { maaSettings }: Environment,
  onProgress: ProgressCallback,
): Cuts {
  const { farField, peak } = sampler;
  const [onAzimuthProgress, onElevationProgress] = splitProgress(onProgress, [1, 1]);
  const { gainDbi, fbDb } = computePeakGains(farField, peak, sampler.inputPowerW);
  const minHorizonDbi = farField.hasGround ? null : gainDbi - HORIZON_CUT_MARGIN_DB;
  const azimuthCut = selectAzimuthCut(sampler, peak.elevationDeg, minHorizonDbi, onAzimuthProgress);
  const { total: patternAz, ...azimuthComponents } = azimuthCut.gains;
  // A pole has no azimuth of its own, so the elevation cut follows the broadest side of the lobe.
  const isAtPole = Math.round(Math.abs(peak.elevationDeg)) === 90;
  const azimuthDeg = isAtPole ? findFirstMaximumDeg(patternAz) : peak.azimuthDeg;
  const { total: patternEl, ...elevationComponents } = sampler.sampleElevationCut(
    azimuthDeg,
    onElevationProgress,
  );
  const azimuthMaxDeg = Math.round(azimuthDeg) % 360;
  const rearGainDbi = findRearGainDbi(
    patternAz,
    patternEl,
    azimuthMaxDeg,
    maaSettings ?? DEFAULT_MAA_SETTINGS,
  );
  const figures = {
    gainDbi,
    fbDb,
    azimuthMaxDeg,
    // Adding 0 turns −0 into 0.
    elevMaxDeg: Math.round(peak.elevationDeg) + 0,
    frontRearDb: Math.max(gainDbi - rearGainDbi, 0),
    azimuthBeamwidthDeg: computeBeamwidthDeg(patternAz),
    elevationBeamwidthDeg: computeBeamwidthDeg(patternEl),
    azimuthCutElevationDeg: azimuthCut.elevationDeg,
    patternAz,
    patternEl,
    ...(sampler.hasLobeEnvelope && { hasLobeEnvelope: true }),
  };
  return { figures, azimuthComponents, elevationComponents };
}

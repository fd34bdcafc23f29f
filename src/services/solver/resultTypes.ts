import type { ImpedancePoint, WireEndpoints } from '../model/types';

/** How much of the far field a run computes. */
export type PatternDetail = 'none' | 'cuts' | 'sphere';

export type Polarization = 'total' | 'horizontal' | 'vertical' | 'rightHand' | 'leftHand';

/** Gains in dBi. A null is finite: MIN_GAIN_DBI, or 80 dB below the peak when that is lower. */
export type GainsByPolarization = Record<Polarization, number[]>;

export const MIN_GAIN_DBI = -99;
export const SPHERE_STEP_DEG = 5;

/** `swr` is finite: see MAX_SWR in rf/swr. */
export interface SourceImpedance {
  zR: number;
  zX: number;
  swr: number;
}

/** Peak current at the segment's midpoint, from end 1 toward end 2: `mag` in A, `phase` in degrees. */
export interface SegmentCurrent extends WireEndpoints {
  wireIndex: number;
  mag: number;
  phase: number;
}

/** `zR`, `zX` and `swr` are those of the first source. */
export interface ImpedanceAnalysis extends SourceImpedance {
  frequencyMHz: number;
  refImpedanceOhm: number;
  segmentCount: number;
  sourceImpedances: SourceImpedance[];
  /** Ordered by wire, then from end 1 to end 2. */
  currents: SegmentCurrent[];
  /** True over real ground when a wire touches it, or when the method is `pointMatching`. */
  usesPerfectGroundCurrents: boolean;
}

/** Azimuth is measured from +X toward +Y, and elevation from the horizon. */
export interface CutAnalysis extends ImpedanceAnalysis {
  gainDbi: number;
  azimuthMaxDeg: number;
  elevMaxDeg: number;
  /** Peak gain minus the gain at the same elevation and the opposite azimuth. */
  fbDb: number;
  /** Peak gain minus the largest gain in the rear sector of the two cuts. */
  frontRearDb: number;
  /** Width between the −3 dB points; null when the cut never falls by 3 dB. */
  azimuthBeamwidthDeg: number | null;
  elevationBeamwidthDeg: number | null;
  azimuthCutElevationDeg: number;
  /** Total gain in dBi at azimuths 0…359°, at `azimuthCutElevationDeg`. */
  patternAz: number[];
  /**
   * Total gain in dBi in the vertical plane through `azimuthMaxDeg`, in steps of 1° from the horizon
   * over the zenith: 181 values over ground, 360 in free space.
   */
  patternEl: number[];
  /** Present when the ground's lobes are too narrow to sample: `patternEl` and `sphere` join their tips. */
  hasLobeEnvelope?: boolean;
}

/** Losses as percentages of the input power. With `efficiencyPct` they sum to 100. */
export interface PowerSplit {
  wireLossPct: number;
  loadLossPct: number;
  groundLossPct: number;
}

export interface Analysis extends CutAnalysis {
  efficiencyPct: number;
  powerSplit: PowerSplit;
  /** The components of `patternAz` and `patternEl`, at the same angles. */
  azimuthComponents: Omit<GainsByPolarization, 'total'>;
  elevationComponents: Omit<GainsByPolarization, 'total'>;
  /**
   * Row-major grid in steps of SPHERE_STEP_DEG. A row has azimuths 0…355°. Rows run down from the
   * zenith: 19 over ground, 37 in free space. An antenna over 2 λ high has 91 rows, 1° apart.
   */
  sphere: GainsByPolarization;
}

export interface AnalysisByDetail {
  none: ImpedanceAnalysis;
  cuts: CutAnalysis;
  sphere: Analysis;
}

/** `gainDbi` and `fbDb` are as in CutAnalysis, and null when the pattern detail is `none`. */
export interface SweepPoint extends ImpedancePoint {
  swr: number;
  gainDbi: number | null;
  fbDb: number | null;
}

/** One frequency gives an analysis; several give a sweep, in the order requested. */
export type Result<Detail extends PatternDetail = PatternDetail> =
  | { type: 'analysis'; analysis: AnalysisByDetail[Detail] }
  | { type: 'sweep'; points: SweepPoint[] };

export interface SolveProgress {
  /** From 0 to 1, roughly proportional to elapsed time. */
  fraction: number;
  /** Set once an analysis has its currents. */
  impedance?: SourceImpedance;
  /** The points that a sweep has so far, in order of frequency. */
  sweepPoints?: SweepPoint[];
}

/** An analysis as it is saved with its project. It is stale when the model's hash differs. */
export interface AnalysisResult extends Analysis {
  id: string;
  projectId: string;
  computedAt: string;
  modelHash: string;
  /** Empty until a sweep has run. */
  sweep: SweepPoint[];
}

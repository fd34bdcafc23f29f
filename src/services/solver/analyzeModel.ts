import type { Environment, Model } from '../model/types';
import { getHeightOffsetM } from '../model/wireGeometry';
import { CurrentSolver } from './currentSolver';
import { analyzeCuts } from './farField/cuts';
import { createFarFieldGeometry, estimateRayTimeUs, FarField } from './farField/farField';
import { PatternSampler } from './farField/patterns';
import { findPeak } from './farField/peakSearch';
import { computeRadiatedPowerW } from './farField/radiatedPower';
import type { JobControl } from './jobControl';
import { usesSommerfeldGround } from './matrix/couplingTerms';
import { getSegmentEndpoints, type Mesh } from './mesh/mesh';
import type { ComplexVector } from './numerics/complexVector';
import { computeEfficiency, computePowerBudget, type PowerBudget } from './powerBudget';
import { type ProgressCallback, ProgressReporter, splitProgress } from './progress';
import type {
  Analysis,
  AnalysisByDetail,
  CutAnalysis,
  ImpedanceAnalysis,
  PatternDetail,
  SegmentCurrent,
  SolveProgress,
} from './resultTypes';
import { computeSourceImpedances } from './sources';
import { throwIfInvalid } from './validation/validateModel';

/** Far-field evaluations for each pattern detail. They only pace the progress. */
const TYPICAL_RAY_COUNTS: Record<PatternDetail, number> = { none: 0, cuts: 800, sphere: 2200 };

/** The current at a segment's midpoint is the mean of those on its halves. */
function listSegmentCurrents(
  { segments }: Mesh,
  { re, im }: ComplexVector,
  heightOffsetM: number,
): SegmentCurrent[] {
  return segments.map((segment, index) => {
    const meanRe = (re[2 * index] + re[2 * index + 1]) / 2;
    const meanIm = (im[2 * index] + im[2 * index + 1]) / 2;
    const { x1, y1, z1, x2, y2, z2 } = getSegmentEndpoints(segment);
    const phase = (Math.atan2(meanIm, meanRe) * 180) / Math.PI;
    return {
      x1,
      y1,
      z1: z1 - heightOffsetM,
      x2,
      y2,
      z2: z2 - heightOffsetM,
      wireIndex: segment.wireIndex,
      mag: Math.hypot(meanRe, meanIm),
      phase,
    };
  });
}

function createImpedanceAnalysis(
  mesh: Mesh,
  model: Model,
  currents: ComplexVector,
): ImpedanceAnalysis {
  const { environment } = model;
  const sourceImpedances = computeSourceImpedances(mesh, model, currents);
  return {
    ...sourceImpedances[0],
    frequencyMHz: environment.frequencyMHz,
    refImpedanceOhm: environment.refImpedanceOhm,
    segmentCount: mesh.segments.length,
    sourceImpedances,
    currents: listSegmentCurrents(mesh, currents, getHeightOffsetM(environment)),
    usesPerfectGroundCurrents:
      environment.groundType === 'real' && !usesSommerfeldGround(mesh, environment),
  };
}

function analyzePattern(
  farField: FarField,
  budget: PowerBudget,
  environment: Environment,
  hasSphere: boolean,
  onProgress: ProgressCallback,
): Omit<CutAnalysis, keyof ImpedanceAnalysis> | Omit<Analysis, keyof ImpedanceAnalysis> {
  const hasSoil = environment.groundType === 'real';
  const costs = hasSphere ? [1, 1, 4, hasSoil ? 1 : 0] : [1, 1];
  const [onPeakProgress, onCutProgress, onSphereProgress, onPowerProgress] = splitProgress(
    onProgress,
    costs,
  );
  const sampler = new PatternSampler(
    farField,
    findPeak(farField, onPeakProgress),
    budget.inputW,
    hasSphere,
  );
  const { figures, ...components } = analyzeCuts(sampler, environment, onCutProgress);
  if (!hasSphere) return figures;
  const sphere = sampler.sampleSphere(onSphereProgress);
  const skyPowerW = hasSoil ? computeRadiatedPowerW(farField, onPowerProgress) : null;
  return { ...figures, ...components, sphere, ...computeEfficiency(budget, skyPowerW) };
}

function analyzeValidModel(
  model: Model,
  patternDetail: PatternDetail,
  control: JobControl<SolveProgress>,
): AnalysisByDetail[PatternDetail] {
  const { environment } = model;
  const { frequencyMHz } = environment;
  const reporter = new ProgressReporter(control);
  const solver = new CurrentSolver(model, reporter.startTask(0));
  const { mesh, estimatedTimeUs } = solver;
  const geometry = createFarFieldGeometry(mesh.segments, environment);
  const patternTimeUs = TYPICAL_RAY_COUNTS[patternDetail] * estimateRayTimeUs(geometry);
  const onSolveProgress = reporter.startTask(estimatedTimeUs / (estimatedTimeUs + patternTimeUs));
  const currents = solver.expandAmplitudes(solver.solveAmplitudes(frequencyMHz, onSolveProgress));
  const analysis = createImpedanceAnalysis(mesh, model, currents);
  if (patternDetail === 'none') return analysis;

  reporter.impedance = analysis.sourceImpedances[0];
  const onPatternProgress = reporter.startTask(1);
  const farField = new FarField(geometry, currents, frequencyMHz, control);
  const budget = computePowerBudget(mesh, model, currents, frequencyMHz, () =>
    computeRadiatedPowerW(farField, () => onPatternProgress(0)),
  );
  const hasSphere = patternDetail === 'sphere';
  return {
    ...analysis,
    ...analyzePattern(farField, budget, environment, hasSphere, onPatternProgress),
  };
}

/**
 * Solves the model at its own frequency. Throws SolverError for a model that is invalid or singular,
 * and JobCancelledError after a cancellation.
 */
export function analyzeModel<Detail extends PatternDetail>(
  model: Model,
  patternDetail: Detail,
  control: JobControl<SolveProgress>,
): AnalysisByDetail[Detail] {
  throwIfInvalid(model);
  return analyzeValidModel(model, patternDetail, control) as AnalysisByDetail[Detail];
}

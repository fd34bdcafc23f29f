import type { Model } from '../model/types';
import { getHeightOffsetM } from '../model/wireGeometry';
import { CurrentSolver } from './currentSolver';
import { analyzeCuts } from './farField/cuts';
import { createFarFieldGeometry, FarField } from './farField/farField';
import { PatternSampler } from './farField/patterns';
import { findPeak } from './farField/peakSearch';
import { computeRadiatedPowerW } from './farField/radiatedPower';
import { type JobControl, throwIfCancelled } from './jobControl';
import { usesSommerfeldGround } from './matrix/couplingTerms';
import { getSegmentEndpoints, type Mesh } from './mesh/mesh';
import type { ComplexVector } from './numerics/complexVector';
import { computeEfficiency, computePowerBudget } from './powerBudget';
import { type ProgressCallback, splitProgress } from './progress';
import type {
  AnalysisByDetail,
  ImpedanceAnalysis,
  PatternDetail,
  SegmentCurrent,
  SolveProgress,
  SourceImpedance,
} from './resultTypes';
import { computeSourceImpedances } from './sources';
import { throwIfInvalid } from './validation/validateModel';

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

function analyzeValidModel(
  model: Model,
  patternDetail: PatternDetail,
  control: JobControl<SolveProgress>,
): AnalysisByDetail[PatternDetail] {
  const { environment } = model;
  const { frequencyMHz } = environment;
  let impedance: SourceImpedance | undefined = undefined;
  const onProgress: ProgressCallback = fraction => {
    throwIfCancelled(control);
    control.reportProgress({ fraction, impedance });
  };
  const solver = new CurrentSolver(model);
  const { mesh } = solver;
  const [onSolve, onPower, onPeak, onCuts, onSphere] = splitProgress(onProgress, [10, 1, 1, 1, 2]);
  const currents = solver.solveCurrents(frequencyMHz, onSolve);
  const impedanceAnalysis = createImpedanceAnalysis(mesh, model, currents);
  if (patternDetail === 'none') return impedanceAnalysis;
  impedance = impedanceAnalysis.sourceImpedances[0];

  const farField = new FarField(
    createFarFieldGeometry(mesh.segments, environment),
    currents,
    frequencyMHz,
  );
  const getRadiatedPowerW = (): number => computeRadiatedPowerW(farField, onPower);
  const budget = computePowerBudget(mesh, model, currents, frequencyMHz, getRadiatedPowerW);
  const sampler = new PatternSampler(farField, budget.inputW, patternDetail === 'sphere');
  const { figures, ...components } = analyzeCuts(
    farField,
    sampler,
    findPeak(farField, onPeak),
    environment,
    onCuts,
  );
  if (patternDetail === 'cuts') return { ...impedanceAnalysis, ...figures };
  return {
    ...impedanceAnalysis,
    ...figures,
    ...components,
    sphere: sampler.sampleSphere(onSphere),
    ...computeEfficiency(budget, environment.groundType === 'real' ? getRadiatedPowerW() : null),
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

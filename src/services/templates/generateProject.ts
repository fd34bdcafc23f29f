import { least } from 'd3-array';
import type { Solver } from '../jobs/solver';
import { requestAnalysis } from '../jobs/solverRequests';
import type { Environment, ParametricModel, ProjectDraft } from '../model/types';
import type { ResonateOutput } from '../optimization/resonateModel';
import { findBand, type IaruRegion } from '../rf/bands';
import { computeSwr, getMatchQuality } from '../rf/swr';
import type { SourceImpedance } from '../solver/resultTypes';
import { validateModel } from '../solver/validation/validateModel';
import { formatSignificant } from '../units/decimal';
import { createClosedFormModel } from './closedFormModel';
import type { AnyParameters } from './parameterField';
import { getTrimSteps, type Template, type TrimStep } from './template';

export interface GenerateRequest {
  template: Template;
  parameters: AnyParameters;
  /** See `createClosedFormModel`. */
  baseEnvironment?: Environment;
  /** Selects the band in the project's name. */
  iaruRegion?: IaruRegion;
}

interface SolvedDesign extends Pick<ResonateOutput, 'model' | 'changes'> {
  /** null for a model that needs no trim and is too large to solve without a noticeable wait. */
  impedance: SourceImpedance | null;
}

export interface GeneratedProject extends Omit<SolvedDesign, 'model'> {
  draft: ProjectDraft;
}

interface JobContext {
  solver: Solver;
  signal: AbortSignal;
  onProgress?: (progress: { fraction: number }) => void;
}

const MAX_QUICK_SEGMENT_COUNT = 300;

/** In the conditions for which the formulas were made, a smaller drop in SWR keeps their dimensions. */
const MIN_SWR_IMPROVEMENT = 0.2;

/** "40 m inverted V", or "100 MHz discone" outside the bands. */
export function createProjectName(
  template: Template,
  frequencyMHz: number,
  iaruRegion: IaruRegion,
): string {
  const bandName =
    findBand(frequencyMHz, iaruRegion)?.name ?? `${formatSignificant(frequencyMHz, 6)} MHz`;
  return `${bandName} ${template.shortName}`;
}

function isTrimNeeded(
  { model, startImpedance, impedance }: ResonateOutput,
  plan: TrimStep[],
): boolean {
  const { groundType, insulation } = model.environment;
  if (groundType !== 'free' || insulation !== null) return true;
  // The SWR on one band says nothing about a plan's other bands.
  if (plan.some(step => step.frequencyMHz !== undefined)) return true;
  return startImpedance.swr - impedance.swr >= MIN_SWR_IMPROVEMENT;
}

async function solveDesign(
  model: ParametricModel,
  trimPlan: TrimStep[],
  { solver, signal, onProgress }: JobContext,
): Promise<SolvedDesign> {
  if (trimPlan.length > 0) {
    const trim = await solver.submitJob('resonateModel', { model }, signal, onProgress);
    return isTrimNeeded(trim, trimPlan)
      ? trim
      : { model, changes: [], impedance: trim.startImpedance };
  }
  if (validateModel(model).segmentCount > MAX_QUICK_SEGMENT_COUNT) {
    return { model, changes: [], impedance: null };
  }
  const options = { patternDetail: 'none', onProgress } as const;
  return { model, changes: [], impedance: await requestAnalysis(solver, model, signal, options) };
}

/** The reference impedance of the alternative feed that matches a mismatched design, if any. */
function selectAlternativeOhm(
  { alternativeFeeds = [] }: Template,
  { impedance }: SolvedDesign,
): number | undefined {
  if (impedance === null || getMatchQuality(impedance.swr) === 'good') return undefined;
  const matchedOhms = alternativeFeeds
    .map(feed => feed.refImpedanceOhm)
    .filter(refImpedanceOhm => getMatchQuality(computeSwr(impedance, refImpedanceOhm)) === 'good');
  return least(matchedOhms, refImpedanceOhm => computeSwr(impedance, refImpedanceOhm));
}

/** What Generate does. Rejects as `Solver.submitJob` does. */
export async function generateProject(
  { template, parameters, baseEnvironment, iaruRegion = 1 }: GenerateRequest,
  solver: Solver,
  signal: AbortSignal,
  onProgress?: JobContext['onProgress'],
): Promise<GeneratedProject> {
  const context = { solver, signal, onProgress };
  const model = createClosedFormModel(template, parameters, baseEnvironment);
  const trimPlan = getTrimSteps(template, parameters);

  let design = await solveDesign(model, trimPlan, context);
  const refImpedanceOhm = selectAlternativeOhm(template, design);
  if (refImpedanceOhm !== undefined) {
    const environment = { ...model.environment, refImpedanceOhm };
    design = await solveDesign({ ...model, environment }, trimPlan, context);
  }

  const name = createProjectName(template, parameters.frequencyMHz, iaruRegion);
  const { changes, impedance } = design;
  return { draft: { ...design.model, name, comment: '' }, changes, impedance };
}

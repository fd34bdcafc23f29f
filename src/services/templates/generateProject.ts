import type { Solver } from '../jobs/solver';
import type { Environment, ProjectDraft } from '../model/types';
import type { ResonateOutput } from '../optimization/resonateModel';
import { findBand, type IaruRegion } from '../rf/bands';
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

export interface GeneratedProject {
  draft: ProjectDraft;
  /** null when the draft has the closed-form dimensions. */
  trim: Pick<ResonateOutput, 'changes' | 'impedance'> | null;
  feedAdvice: string;
}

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

/** What Generate does. Rejects as `Solver.submitJob` does. */
export async function generateProject(
  { template, parameters, baseEnvironment, iaruRegion = 1 }: GenerateRequest,
  solver: Solver,
  signal: AbortSignal,
  onProgress?: (progress: { fraction: number }) => void,
): Promise<GeneratedProject> {
  const { frequencyMHz } = parameters;
  const details = { name: createProjectName(template, frequencyMHz, iaruRegion), comment: '' };
  const model = createClosedFormModel(template, parameters, baseEnvironment);
  const feedAdvice = template.getFeed(parameters).advice;
  const trimPlan = getTrimSteps(template, parameters);
  if (trimPlan.length > 0) {
    const trim = await solver.submitJob('resonateModel', { model }, signal, onProgress);
    if (isTrimNeeded(trim, trimPlan))
      return { draft: { ...trim.model, ...details }, trim, feedAdvice };
  }
  return { draft: { ...model, ...details }, trim: null, feedAdvice };
}

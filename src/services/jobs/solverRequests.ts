import type { Model } from '../model/types';
import type { AnalysisByDetail, PatternDetail, SweepPoint } from '../solver/resultTypes';
import type { SolveOptions, Solver } from './solver';

/** Solves the model at its own frequency. */
export async function requestAnalysis<Detail extends PatternDetail = 'sphere'>(
  solver: Solver,
  { geometry, environment }: Model,
  signal: AbortSignal,
  options?: SolveOptions<Detail>,
): Promise<AnalysisByDetail[Detail]> {
  const frequenciesMHz = [environment.frequencyMHz];
  const result = await solver.solve(geometry, environment, frequenciesMHz, signal, options);
  if (result.type !== 'analysis') throw new Error(`Expected an analysis: type=${result.type}`);
  return result.analysis;
}

/** Solves the model at two or more frequencies. */
export async function requestSweep(
  solver: Solver,
  { geometry, environment }: Model,
  frequenciesMHz: number[],
  signal: AbortSignal,
  options?: SolveOptions<PatternDetail>,
): Promise<SweepPoint[]> {
  const result = await solver.solve(geometry, environment, frequenciesMHz, signal, options);
  if (result.type !== 'sweep') throw new Error(`Expected a sweep: type=${result.type}`);
  return result.points;
}

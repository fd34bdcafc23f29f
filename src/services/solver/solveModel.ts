import { analyzeModel } from './analyzeModel';
import type { JobControl } from './jobControl';
import type { PatternDetail, Result, SolveProgress } from './resultTypes';
import type { SolverInput } from './solverInput';
import { sweepModel } from './sweep/sweepModel';

/** The solver job: an analysis for one frequency, and a sweep for several. */
export function solveModel<Detail extends PatternDetail>(
  { geometry, environment, frequenciesMHz, patternDetail }: SolverInput<Detail>,
  control: JobControl<SolveProgress>,
): Result<Detail> {
  const frequencyMHz = Math.max(...frequenciesMHz);
  const model = { geometry, environment: { ...environment, frequencyMHz } };
  if (frequenciesMHz.length === 1) {
    return { type: 'analysis', analysis: analyzeModel(model, patternDetail, control) };
  }
  return {
    type: 'sweep',
    points: sweepModel(model, frequenciesMHz, patternDetail !== 'none', control),
  };
}

import type { Model } from '../model/types';
import { analyzeModel } from '../solver/analyzeModel';
import type { JobControl } from '../solver/jobControl';
import type { AnalysisByDetail, PatternDetail } from '../solver/resultTypes';
import { SolverError } from '../solver/solverError';
import { validateModel } from '../solver/validation/validateModel';
import type { DesignSpace, VariableValues } from './designSpace';

/** Solves the designs of one DesignSpace for a search. */
export interface DesignAnalyzer {
  /** Returns null for a model with an error, or with more warnings than the start has. */
  buildValidModel(values: VariableValues): Model | null;
  /** Uses the mesh that Calculate would use at frequencyMHz, so the figures are identical. */
  analyzeAt<Detail extends PatternDetail>(
    model: Model,
    frequencyMHz: number,
    patternDetail: Detail,
  ): AnalysisByDetail[Detail];
}

/** Passes cancellation on to a solve that is only one part of a job, and discards its progress. */
function omitProgress({ isCancelled }: JobControl<never>): JobControl<unknown> {
  return { isCancelled, reportProgress: () => {} };
}

/** Throws SolverError if the start is invalid. */
export function createDesignAnalyzer(
  space: DesignSpace,
  startValues: VariableValues,
  control: JobControl<never>,
): DesignAnalyzer {
  const startValidation = validateModel(space.buildModel(startValues));
  if (startValidation.errors.length > 0) {
    throw new SolverError({ code: 'invalidModel', errors: startValidation.errors });
  }
  return {
    buildValidModel(values) {
      const model = space.buildModel({ ...startValues, ...values });
      const { errors, warnings } = validateModel(model);
      return errors.length === 0 && warnings.length <= startValidation.warnings.length
        ? model
        : null;
    },
    analyzeAt({ geometry, environment }, frequencyMHz, patternDetail) {
      const model = { geometry, environment: { ...environment, frequencyMHz } };
      return analyzeModel(model, patternDetail, omitProgress(control));
    },
  };
}

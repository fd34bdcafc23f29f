import type { ModelWarning } from '../model/modelIssue';
import type { Model } from '../model/types';
import { analyzeModel } from '../solver/analyzeModel';
import type { JobControl } from '../solver/jobControl';
import type { AnalysisByDetail, PatternDetail } from '../solver/resultTypes';
import { SolverError } from '../solver/solverError';
import { validateModel } from '../solver/validation/validateModel';
import type { DesignSpace, VariableValues } from './designSpace';

/** Solves the designs of one DesignSpace for a search. */
export interface DesignAnalyzer {
  /** Returns null for a model with an error, or with more wires in contact than the start has. */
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

/** A warning about segment length concerns the mesh, and does not make a design unbuildable. */
function countContactWarnings(warnings: ModelWarning[]): number {
  return warnings.filter(({ code }) => code !== 'shortSegment' && code !== 'longSegment').length;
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
      return errors.length === 0 &&
        countContactWarnings(warnings) <= countContactWarnings(startValidation.warnings)
        ? model
        : null;
    },
    analyzeAt({ geometry, environment }, frequencyMHz, patternDetail) {
      const model = { geometry, environment: { ...environment, frequencyMHz } };
      return analyzeModel(model, patternDetail, omitProgress(control));
    },
  };
}

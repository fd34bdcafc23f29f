import { SolverError } from '../../../services/solver/solverError';
import { getModelErrorText } from '../../common/modelIssueText';

/** The message below "Could not calculate". */
export function getSolverErrorText(error: unknown): string {
  if (!(error instanceof SolverError)) {
    return 'The calculation stopped unexpectedly. Your antenna is unchanged.';
  }
  if (error.failure.code === 'singularMatrix') {
    return 'The currents have no solution. Look for wires that overlap.';
  }
  const { title, message } = getModelErrorText(error.failure.errors[0]);
  return `${title}. ${message}`;
}

import { getModelErrorText, type IssueText } from '../../src/screens/common/modelIssueText';
import { getImportErrorText } from '../../src/services/formats/maa/importErrorText';
import { MaaError } from '../../src/services/formats/maa/maaError';
import { FileTooLargeError } from '../../src/services/formats/readFileBytes';
import { SolverError } from '../../src/services/solver/solverError';

function joinErrorText({ title, message }: IssueText): string {
  return `${title}. ${message}`;
}

/** The text that the app shows for `error`, or else its technical message. */
export function describeError(error: unknown): string {
  if (error instanceof MaaError || error instanceof FileTooLargeError) {
    return joinErrorText(getImportErrorText(error));
  }
  if (error instanceof SolverError && error.failure.code === 'invalidModel') {
    return error.failure.errors.map(getModelErrorText).map(joinErrorText).join(' ');
  }
  return error instanceof Error ? error.message : String(error);
}

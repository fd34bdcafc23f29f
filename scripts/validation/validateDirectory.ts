import { validateCorpus } from './validateCorpus';
import { validateReference } from './validateReference';
import { readTable, ValidationReport } from './validationReport';

/**
 * Prints the accuracy figures of a directory and returns its failed limits. The columns of its
 * expected.tsv tell whether it holds reference models or a corpus of third-party files.
 */
export function validateDirectory(directory: string, printLine: (line: string) => void): string[] {
  const report = new ValidationReport(printLine);
  const rows = readTable(directory, 'expected.tsv');
  const validateRows = 'maxGammaError' in rows[0] ? validateReference : validateCorpus;
  validateRows(directory, rows, report);
  return report.failures;
}

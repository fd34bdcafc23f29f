import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { tsvParse } from 'd3-dsv';
import { importMaa, type MaaImport } from '../../src/services/formats/maa/importMaa';
import { DEFAULT_ENVIRONMENT } from '../../src/services/model/defaults';

/** A row of an expected table, by column name. An empty value means that the row has none. */
export type ExpectedRow = Record<string, string>;

export function readTable(directory: string, fileName: string): ExpectedRow[] {
  const rows = tsvParse(readFileSync(join(directory, fileName), 'utf8').trim());
  if (rows.length === 0)
    throw new Error(`Expected at least one row: path=${join(directory, fileName)}`);
  return rows;
}

/** A file that states frequency 0 gets the default frequency. */
export function importRowFile(directory: string, { file }: ExpectedRow): MaaImport {
  return importMaa(
    readFileSync(join(directory, file)),
    basename(file),
    DEFAULT_ENVIRONMENT.frequencyMHz,
  );
}

export function formatImpedance({ zR, zX }: { zR: number; zX: number }): string {
  return `${zR.toPrecision(4)} ${zX < 0 ? '-' : '+'} j${Math.abs(zX).toFixed(1)}`;
}

/** Prints the figures of a validation and collects the limits that failed. */
export class ValidationReport {
  readonly failures: string[] = [];

  constructor(readonly printLine: (line: string) => void) {}

  /** Records a failure unless isMet. */
  checkLimit(isMet: boolean, description: string): void {
    if (!isMet) this.failures.push(description);
  }

  /** Prints a summary figure, and records it as a failure unless isMet. */
  reportFigure(isMet: boolean, description: string): void {
    this.printLine(description);
    this.checkLimit(isMet, description);
  }

  /** Returns the result of each row. A row that throws is a failure, and has no result. */
  mapRows<Result>(rows: ExpectedRow[], checkRow: (row: ExpectedRow) => Result): Result[] {
    return rows.flatMap(row => {
      try {
        return [checkRow(row)];
      } catch (error) {
        this.failures.push(`${row.file}: ${String(error)}`);
        return [];
      }
    });
  }
}

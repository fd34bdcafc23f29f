import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { median } from 'd3-array';
import { dequal } from 'dequal';
import { exportMaa } from '../../src/services/formats/maa/exportMaa';
import { importMaa, type MaaImport } from '../../src/services/formats/maa/importMaa';
import type { Model, ProjectDraft } from '../../src/services/model/types';
import { computeGammaError } from '../../src/services/rf/swr';
import { analyzeModel } from '../../src/services/solver/analyzeModel';
import { NO_OP_CONTROL } from '../../src/services/solver/jobControl';
import { validateModel } from '../../src/services/solver/validation/validateModel';
import {
  type ExpectedRow,
  formatImpedance,
  importRowFile,
  readTable,
  type ValidationReport,
} from './validationReport';

const READINGS_FILE_NAME = 'expected-impedance.tsv';
const LIMITS = { gammaError: 0.05, agreeingFraction: 0.9, medianGammaError: 0.01 };

/** The table has the counts as written, before a stack is expanded. */
function hasExpectedCounts({ file }: MaaImport, row: ExpectedRow): boolean {
  const counts = [
    file.frequencyMHz,
    file.wires.length,
    file.sources.rows.length,
    file.loads.rows.length,
  ];
  return dequal(
    counts,
    [row.frequency_mhz, row.wire_count, row.source_count, row.load_count].map(Number),
  );
}

function isEqualAfterRoundTrip(draft: ProjectDraft, fileName: string): boolean {
  return dequal(importMaa(exportMaa(draft).file.bytes, fileName).draft, draft);
}

/** One of several sources can absorb power from the others, so only a lone source needs R > 0. */
function hasPhysicalResult(model: Model): boolean {
  const { zR, gainDbi, efficiencyPct } = analyzeModel(model, 'sphere', NO_OP_CONTROL);
  const hasValidResistance = zR > 0 || model.geometry.sources.length > 1;
  return (
    hasValidResistance && Number.isFinite(gainDbi) && efficiencyPct >= 0 && efficiencyPct <= 100
  );
}

/** The names of the checks that the file passes. */
function checkFile(directory: string, row: ExpectedRow, report: ValidationReport): string[] {
  const imported = importRowFile(directory, row);
  const { errors } = validateModel(imported.draft);
  const checks: Record<string, boolean> = {
    'Imports with the expected counts': hasExpectedCounts(imported, row),
    'Equal after export and import': isEqualAfterRoundTrip(imported.draft, basename(row.file)),
  };
  if (errors.length === 0)
    checks['Solves with a physical result'] = hasPhysicalResult(imported.draft);
  else report.printLine(`${row.file}: not solved, ${errors[0].code}`);
  for (const [name, isMet] of Object.entries(checks))
    report.checkLimit(isMet, `${row.file}: fails "${name}"`);
  return Object.keys(checks).filter(name => checks[name]);
}

function compareReading(directory: string, row: ExpectedRow, report: ValidationReport): number {
  const { geometry, environment } = importRowFile(directory, row).draft;
  const frequencyMHz = Number(row.frequency_mhz);
  const model: Model = {
    geometry,
    environment: { ...environment, frequencyMHz, solverMethod: 'pointMatching' },
  };
  const { errors } = validateModel(model);
  if (errors.length > 0) {
    report.printLine(`${row.file}: not solved by pointMatching, ${errors[0].code}`);
    return Infinity;
  }
  const analysis = analyzeModel(model, 'none', NO_OP_CONTROL);
  const expected = { zR: Number(row.resistance_ohm), zX: Number(row.reactance_ohm) };
  const gammaError = computeGammaError(analysis, expected, environment.refImpedanceOhm);
  if (gammaError > LIMITS.gammaError) {
    report.printLine(
      `${row.file}: ${formatImpedance(analysis)}, MMANA-GAL ${formatImpedance(expected)}, ΔΓ ${gammaError.toFixed(3)}`,
    );
  }
  return gammaError;
}

function validateReadings(directory: string, report: ValidationReport): void {
  const rows = readTable(directory, READINGS_FILE_NAME);
  const gammaErrors = report.mapRows(rows, row => compareReading(directory, row, report));
  const agreeingCount = gammaErrors.filter(error => error <= LIMITS.gammaError).length;
  const medianError = median(gammaErrors) ?? NaN;
  report.reportFigure(
    agreeingCount >= LIMITS.agreeingFraction * rows.length,
    `pointMatching within ΔΓ ${LIMITS.gammaError} of MMANA-GAL: ${agreeingCount} of ${rows.length} (limit ${100 * LIMITS.agreeingFraction}%)`,
  );
  report.reportFigure(
    medianError <= LIMITS.medianGammaError,
    `Median ΔΓ from MMANA-GAL: ${medianError.toFixed(4)} (limit ${LIMITS.medianGammaError})`,
  );
}

/** Checks import, export and both methods on third-party .maa files. */
export function validateCorpus(
  directory: string,
  rows: ExpectedRow[],
  report: ValidationReport,
): void {
  const passedChecks = report.mapRows(rows, row => checkFile(directory, row, report)).flat();
  for (const name of new Set(passedChecks)) {
    report.printLine(
      `${name}: ${passedChecks.filter(check => check === name).length} of ${rows.length}`,
    );
  }
  if (existsSync(join(directory, READINGS_FILE_NAME))) validateReadings(directory, report);
}

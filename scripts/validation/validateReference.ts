import { max, median } from 'd3-array';
import { writeNec } from '../../src/services/formats/nec/writeNec';
import { computeGammaError } from '../../src/services/rf/swr';
import { analyzeModel } from '../../src/services/solver/analyzeModel';
import { NO_OP_CONTROL } from '../../src/services/solver/jobControl';
import type { Analysis } from '../../src/services/solver/resultTypes';
import { parseInputImpedance, runNec2c } from '../nec2c/runNec2c';
import {
  type ExpectedRow,
  formatImpedance,
  importRowFile,
  type ValidationReport,
} from './validationReport';

const LIMITS = {
  medianGammaError: 0.025,
  gainDb: 0.2,
  efficiencyPoints: 2,
  elevationDeg: 2,
  highElevationDeg: 5,
  frontToBackDb: 2,
  necExportGammaError: 0.15,
};
/** A peak above this elevation is broad, so its angle has the wider limit. */
const HIGH_PEAK_DEG = 60;
/** Above this, F/B is the depth of a null, and only has to stay above it. */
const DEEP_NULL_DB = 22;

const GAMMA_ERROR = 'ΔΓ';

interface Deviation {
  quantity: string;
  value: number;
  limit: number;
}

function computeFrontToBackErrorDb(actualDb: number, expectedDb: number): number {
  return expectedDb > DEEP_NULL_DB && actualDb >= DEEP_NULL_DB
    ? 0
    : Math.abs(actualDb - expectedDb);
}

function listPatternDeviations(analysis: Analysis, row: ExpectedRow): Deviation[] {
  const elevationDeg = parseFloat(row.elevMaxDeg);
  const deviations = [
    {
      quantity: 'gain error (dB)',
      value: Math.abs(analysis.gainDbi - Number(row.gainDbi)),
      limit: LIMITS.gainDb,
      column: 'gainDbi',
    },
    {
      quantity: 'efficiency error (points)',
      value: Math.abs(analysis.efficiencyPct - Number(row.efficiencyPct)),
      limit: LIMITS.efficiencyPoints,
      column: 'efficiencyPct',
    },
    {
      quantity: 'elevation error (°)',
      value: Math.abs(analysis.elevMaxDeg - elevationDeg),
      limit: elevationDeg > HIGH_PEAK_DEG ? LIMITS.highElevationDeg : LIMITS.elevationDeg,
      column: 'elevMaxDeg',
    },
    {
      quantity: `F/B error below ${DEEP_NULL_DB} dB (dB)`,
      value: computeFrontToBackErrorDb(analysis.fbDb, Number(row.fbDb)),
      limit: LIMITS.frontToBackDb,
      column: 'fbDb',
    },
  ];
  return deviations.filter(({ column }) => row[column]);
}

function compareRow(directory: string, row: ExpectedRow, report: ValidationReport): Deviation[] {
  const { draft } = importRowFile(directory, row);
  const analysis = analyzeModel(draft, 'sphere', NO_OP_CONTROL);
  const expected = { zR: Number(row.zR), zX: Number(row.zX) };
  const refImpedanceOhm = Number(row.refImpedanceOhm);
  const gammaError = computeGammaError(analysis, expected, refImpedanceOhm);
  const deviations = [
    { quantity: GAMMA_ERROR, value: gammaError, limit: Number(row.maxGammaError) },
    ...listPatternDeviations(analysis, row),
  ];
  if (row.solver === 'nec2c') {
    const { outputText } = runNec2c(writeNec(draft, { patterns: [] }).text);
    const value = computeGammaError(parseInputImpedance(outputText), expected, refImpedanceOhm);
    deviations.push({
      quantity: 'ΔΓ of nec2c on the .nec export',
      value,
      limit: LIMITS.necExportGammaError,
    });
  }

  report.printLine(
    `${row.file.padEnd(32)}${formatImpedance(analysis).padEnd(18)}${row.solver.padEnd(10)}` +
      `${formatImpedance(expected).padEnd(18)}ΔΓ ${gammaError.toFixed(3)}  ${analysis.gainDbi.toFixed(2)} dBi`,
  );
  for (const { quantity, value, limit } of deviations) {
    report.checkLimit(
      value <= limit,
      `${row.file}: ${quantity} ${value.toFixed(3)} exceeds ${limit}`,
    );
  }
  return deviations;
}

/** Compares `galerkin`, and nec2c on our .nec export, with the results of outside solvers. */
export function validateReference(
  directory: string,
  rows: ExpectedRow[],
  report: ValidationReport,
): void {
  const deviations = report.mapRows(rows, row => compareRow(directory, row, report)).flat();
  const listValues = (quantity: string): number[] =>
    deviations.filter(deviation => deviation.quantity === quantity).map(({ value }) => value);

  const medianError = median(listValues(GAMMA_ERROR)) ?? NaN;
  report.reportFigure(
    medianError <= LIMITS.medianGammaError,
    `Median ΔΓ of ${rows.length} models: ${medianError.toFixed(4)} (limit ${LIMITS.medianGammaError})`,
  );
  for (const quantity of new Set(deviations.map(deviation => deviation.quantity))) {
    report.printLine(`Largest ${quantity}: ${max(listValues(quantity))?.toFixed(3)}`);
  }
}

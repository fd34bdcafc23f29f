import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsvFormat } from 'd3-dsv';
import { validateDirectory } from './validateDirectory';
import { validateReference } from './validateReference';
import { readTable, ValidationReport } from './validationReport';

const REFERENCE_DIRECTORY = 'test/fixtures/reference';
const FILE_NAME = 'dipole-20m.maa';
const REFERENCE_ROW = {
  file: FILE_NAME,
  solver: 'other',
  refImpedanceOhm: 50,
  zR: 72,
  zX: 0,
  gainDbi: 2.14,
  maxGammaError: 0.05,
};
const CORPUS_ROW = {
  file: FILE_NAME,
  frequency_mhz: 14.2,
  wire_count: 1,
  source_count: 1,
  load_count: 0,
};
const READING_ROW = {
  file: FILE_NAME,
  frequency_mhz: 14.2,
  resistance_ohm: 71.8,
  reactance_ohm: -0.6,
};

const directory = mkdtempSync(join(tmpdir(), 'validate-'));
copyFileSync(join(REFERENCE_DIRECTORY, FILE_NAME), join(directory, FILE_NAME));

afterAll(() => rmSync(directory, { recursive: true }));

function listFailures(row, readingRow = READING_ROW) {
  writeFileSync(join(directory, 'expected.tsv'), tsvFormat([row]));
  writeFileSync(join(directory, 'expected-impedance.tsv'), tsvFormat([readingRow]));
  return validateDirectory(directory, () => {});
}

test('every reference model is within its limits', () => {
  // Renaming the solver skips the .nec export check, so that the unit tests do not need nec2c.
  const rows = readTable(REFERENCE_DIRECTORY, 'expected.tsv').map(row => ({
    ...row,
    solver: 'other',
  }));
  const report = new ValidationReport(() => {});
  validateReference(REFERENCE_DIRECTORY, rows, report);
  expect(report.failures).toEqual([]);
});

test.each([
  ['ΔΓ', { ...REFERENCE_ROW, zR: 90 }],
  ['gain error', { ...REFERENCE_ROW, gainDbi: 2.5 }],
  ['ENOENT', { ...REFERENCE_ROW, file: 'missing.maa' }],
  ['expected counts', { ...CORPUS_ROW, wire_count: 2 }],
])('a wrong row fails with "%s"', (expectedText, row) => {
  expect(listFailures(row)[0]).toContain(expectedText);
});

test('a correct corpus has no failures', () => {
  expect(listFailures(CORPUS_ROW)).toEqual([]);
});

test('a reading that disagrees fails', () => {
  expect(listFailures(CORPUS_ROW, { ...READING_ROW, reactance_ohm: 30 })[0]).toContain('0 of 1');
});

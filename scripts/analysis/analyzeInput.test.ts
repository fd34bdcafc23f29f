import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createMaaText } from '../../test/support/maaFiles';
import { analyzeInput } from './analyzeInput';
import { parseAnalyzeOptions } from './analyzeOptions';

const DIPOLE_PATH = 'test/fixtures/reference/dipole-20m.maa';
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'analyze-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeMaaFile(fileName, sections) {
  const filePath = join(temporaryDirectory, fileName);
  writeFileSync(filePath, createMaaText(sections));
  return filePath;
}

function analyzeLastInput(...args) {
  const options = parseAnalyzeOptions(args);
  return analyzeInput(options.inputs.at(-1), options);
}

test('a report has the documented fields', async () => {
  expect(Object.keys(await analyzeLastInput(DIPOLE_PATH)).join(' ')).toBe(
    'inputId name frequencyMHz refImpedanceOhm wireCount sourceCount loadCount segmentCount ' +
      'zR zX swr gainDbi fbDb elevMaxDeg efficiencyPct',
  );
});

test('a model that cannot be solved reports the app’s message', async () => {
  const { error } = await analyzeLastInput(writeMaaFile('no-source.maa', { sources: [] }));
  expect(error).toContain('Add a source');
});

test('--parse-only reports a file with frequency 0', async () => {
  const report = await analyzeLastInput('--parse-only', writeMaaFile('0.maa', { frequency: '0' }));
  expect(report).toMatchObject({ frequencyMHz: 0, wireCount: 1 });
});

test('--frequency above resonance makes a dipole inductive', async () => {
  expect((await analyzeLastInput('--frequency', '15', DIPOLE_PATH)).zX).toBeGreaterThan(50);
});

test('--method pointMatching solves on MMANA’s finer mesh', async () => {
  const report = await analyzeLastInput('--method', 'pointMatching', DIPOLE_PATH);
  expect(report.segmentCount).toBeGreaterThan((await analyzeLastInput(DIPOLE_PATH)).segmentCount);
});

test('--sweep adds a point for each step', async () => {
  const { sweep } = await analyzeLastInput('--sweep', '13:15:3', DIPOLE_PATH);
  expect(sweep.map(point => point.frequencyMHz)).toEqual([13, 14, 15]);
});

test('an unknown template lists the valid ids', async () => {
  expect((await analyzeLastInput('--template', 'dipole')).error).toContain('half-wave-dipole');
});

test('--export names files after their input', async () => {
  const outputDirectory = join(temporaryDirectory, 'exports');
  await analyzeLastInput('--export', outputDirectory, DIPOLE_PATH);
  await analyzeLastInput('--export', outputDirectory, '--template', 'half-wave-dipole');
  expect(readdirSync(outputDirectory)).toEqual(['dipole-20m.maa', 'half-wave-dipole.maa']);
});

test('--export does not overwrite its input', async () => {
  const { error } = await analyzeLastInput('--export', temporaryDirectory, writeMaaFile('a.maa'));
  expect(error).toContain('would overwrite an input');
});

test('--export reports two inputs with one base name', async () => {
  const inputPaths = [DIPOLE_PATH, writeMaaFile('dipole-20m.maa')];
  const { error } = await analyzeLastInput(
    '--export',
    join(temporaryDirectory, 'two'),
    ...inputPaths,
  );
  expect(error).toContain('would overwrite the export');
});

test('the command continues after a failed input and exits 1', () => {
  const args = ['--import', 'tsx', 'scripts/analyze.ts', 'missing.maa', DIPOLE_PATH];
  const { status, stdout } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  const reports = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect({ status, reports }).toMatchObject({
    status: 1,
    reports: [{ inputId: 'missing.maa', error: expect.any(String) }, { name: 'dipole-20m' }],
  });
});

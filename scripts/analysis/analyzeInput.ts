import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, parse, resolve } from 'node:path';
import { exportMaa } from '../../src/services/formats/maa/exportMaa';
import { getImportErrorText } from '../../src/services/formats/maa/importErrorText';
import { importMaa } from '../../src/services/formats/maa/importMaa';
import { MaaError } from '../../src/services/formats/maa/maaError';
import { FileTooLargeError, readFileBytes } from '../../src/services/formats/readFileBytes';
import type { Model, ProjectDraft } from '../../src/services/model/types';
import { getSweepFrequencies, type SweepRange } from '../../src/services/rf/sweepRange';
import { analyzeModel } from '../../src/services/solver/analyzeModel';
import { NO_OP_CONTROL } from '../../src/services/solver/jobControl';
import type { SweepPoint } from '../../src/services/solver/resultTypes';
import { solveModel } from '../../src/services/solver/solveModel';
import { validateModel } from '../../src/services/solver/validation/validateModel';
import { getDefaultParameters } from '../../src/services/templates/formParameters';
import { generateProject } from '../../src/services/templates/generateProject';
import { findTemplate, TEMPLATES } from '../../src/services/templates/templateRegistry';
import { createInProcessSolver } from '../../test/fakes/inProcessSolver';
import type { AnalyzeInput, AnalyzeOptions } from './analyzeOptions';

export interface AnalyzeReport extends Record<string, unknown> {
  inputId: string;
  error?: string;
}

async function importFile(filePath: string, fallbackFrequencyMHz?: number): Promise<ProjectDraft> {
  const fileName = basename(filePath);
  const { size: sizeBytes } = await stat(filePath);
  const bytes = await readFileBytes({ fileName, sizeBytes, readBytes: () => readFile(filePath) });
  return importMaa(bytes, fileName, fallbackFrequencyMHz).draft;
}

async function generateTemplate(templateId: string): Promise<ProjectDraft> {
  const template = findTemplate(templateId);
  if (!template) {
    const templateIds = TEMPLATES.map(({ id }) => id).join(', ');
    throw new Error(`--template must be one of all, ${templateIds}: received "${templateId}"`);
  }
  const request = { template, parameters: getDefaultParameters(template) };
  const { signal } = new AbortController();
  return (await generateProject(request, createInProcessSolver(), signal)).draft;
}

async function loadDraft(
  { type, inputId }: AnalyzeInput,
  options: AnalyzeOptions,
): Promise<ProjectDraft> {
  const draft =
    type === 'file'
      ? await importFile(inputId, options.frequencyMHz)
      : await generateTemplate(inputId);
  const { environment } = draft;
  const { frequencyMHz = environment.frequencyMHz, solverMethod = environment.solverMethod } =
    options;
  return { ...draft, environment: { ...environment, frequencyMHz, solverMethod } };
}

function getExportPath({ inputId }: AnalyzeInput, outputDirectory: string): string {
  const { base, name, ext } = parse(inputId);
  return resolve(outputDirectory, ext.toLowerCase() === '.maa' ? base : `${name}.maa`);
}

/** Refuses a path that would overwrite an input, or the export of an earlier input. */
function resolveExportPath(
  input: AnalyzeInput,
  inputs: AnalyzeInput[],
  outputDirectory: string,
): string {
  const outputPath = getExportPath(input, outputDirectory);
  if (inputs.some(({ inputId }) => resolve(inputId) === outputPath)) {
    throw new Error(`--export would overwrite an input: outputPath="${outputPath}"`);
  }
  const firstInput = inputs.find(other => getExportPath(other, outputDirectory) === outputPath);
  if (firstInput && firstInput.inputId !== input.inputId) {
    throw new Error(
      `--export would overwrite the export of "${firstInput.inputId}": outputPath="${outputPath}"`,
    );
  }
  return outputPath;
}

async function writeExport(draft: ProjectDraft, outputPath: string): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, exportMaa(draft).file.bytes);
}

function summarizeDraft(draft: ProjectDraft): Record<string, string | number> {
  const { name, geometry, environment } = draft;
  return {
    name,
    frequencyMHz: environment.frequencyMHz,
    refImpedanceOhm: environment.refImpedanceOhm,
    wireCount: geometry.wires.length,
    sourceCount: geometry.sources.length,
    loadCount: geometry.loads.length,
    segmentCount: validateModel(draft).segmentCount,
  };
}

function computeFigures(model: Model): Record<string, number> {
  const { zR, zX, swr, gainDbi, fbDb, elevMaxDeg, efficiencyPct } = analyzeModel(
    model,
    'sphere',
    NO_OP_CONTROL,
  );
  return { zR, zX, swr, gainDbi, fbDb, elevMaxDeg, efficiencyPct };
}

function computeSweep({ geometry, environment }: Model, sweepRange: SweepRange): SweepPoint[] {
  const frequenciesMHz = getSweepFrequencies(sweepRange);
  const result = solveModel(
    { geometry, environment, frequenciesMHz, patternDetail: 'cuts' },
    NO_OP_CONTROL,
  );
  return result.type === 'sweep' ? result.points : [];
}

function describeError(error: unknown): string {
  if (error instanceof MaaError || error instanceof FileTooLargeError) {
    const { title, message } = getImportErrorText(error);
    return `${title}. ${message}`;
  }
  return error instanceof Error ? error.message : String(error);
}

/** Never rejects: a failure becomes a report with `error`. */
export async function analyzeInput(
  input: AnalyzeInput,
  options: AnalyzeOptions,
): Promise<AnalyzeReport> {
  const { inputId } = input;
  const { inputs, outputDirectory, isParseOnly, sweepRange } = options;
  try {
    const draft = await loadDraft(input, options);
    if (outputDirectory !== undefined) {
      await writeExport(draft, resolveExportPath(input, inputs, outputDirectory));
    }
    const summary = { inputId, ...summarizeDraft(draft) };
    if (isParseOnly) return summary;
    const report = { ...summary, ...computeFigures(draft) };
    return sweepRange ? { ...report, sweep: computeSweep(draft, sweepRange) } : report;
  } catch (error) {
    return { inputId, error: describeError(error) };
  }
}

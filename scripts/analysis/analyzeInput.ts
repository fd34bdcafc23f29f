import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { importMaa } from '../../src/services/formats/maa/importMaa';
import { readFileBytes } from '../../src/services/formats/readFileBytes';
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
import { describeError } from './describeError';
import { writeExport } from './writeExport';

interface AnalyzeReport extends Record<string, unknown> {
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

/** Never rejects: a failure becomes a report with `error`. */
export async function analyzeInput(
  input: AnalyzeInput,
  options: AnalyzeOptions,
): Promise<AnalyzeReport> {
  const { inputId } = input;
  const { inputs, outputDirectory, isParseOnly, sweepRange } = options;
  try {
    const draft = await loadDraft(input, options);
    if (outputDirectory !== undefined) await writeExport(draft, input, inputs, outputDirectory);
    const summary = { inputId, ...summarizeDraft(draft) };
    if (isParseOnly) return summary;
    const report = { ...summary, ...computeFigures(draft) };
    return sweepRange ? { ...report, sweep: computeSweep(draft, sweepRange) } : report;
  } catch (error) {
    return { inputId, error: describeError(error) };
  }
}

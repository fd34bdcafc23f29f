import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, parse, resolve } from 'node:path';
import { exportMaa } from '../../src/services/formats/maa/exportMaa';
import type { ProjectDraft } from '../../src/services/model/types';
import type { AnalyzeInput } from './analyzeOptions';

function getExportPath({ inputId }: AnalyzeInput, outputDirectory: string): string {
  const { base, name, ext } = parse(inputId);
  return resolve(outputDirectory, ext.toLowerCase() === '.maa' ? base : `${name}.maa`);
}

/** Refuses to overwrite any of `inputs`, or the export of an earlier one. */
export async function writeExport(
  draft: ProjectDraft,
  input: AnalyzeInput,
  inputs: AnalyzeInput[],
  outputDirectory: string,
): Promise<void> {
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
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, exportMaa(draft).file.bytes);
}

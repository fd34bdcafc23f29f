import { parseArgs } from 'node:util';
import { parseFileNumber } from '../../src/services/formats/fileNumbers';
import {
  MAX_FREQUENCY_MHZ,
  MAX_SWEEP_POINT_COUNT,
  MIN_FREQUENCY_MHZ,
  MIN_SWEEP_POINT_COUNT,
} from '../../src/services/model/limits';
import type { SolverMethod } from '../../src/services/model/types';
import type { SweepRange } from '../../src/services/rf/sweepRange';
import { TEMPLATES } from '../../src/services/templates/templateRegistry';
import {
  FREQUENCY_RANGE,
  isInRange,
  SWEEP_POINT_COUNT_RANGE,
} from '../../src/services/units/valueRange';

export const USAGE = `Usage: npm run analyze -- [OPTIONS] FILE...
       npm run analyze -- [OPTIONS] --template ID

Prints one JSON object per input, and exits 1 if any input failed.

  --method METHOD           galerkin or pointMatching (default: the model's own)
  --parse-only              Import without solving
  --frequency MHZ           Replace the model's frequency; its dimensions stay
  --sweep START:STOP:COUNT  Add a sweep, in MHz
  --export DIRECTORY        Write each model there as .maa, under its base name
  --template ID             Generate a template, or "all", with its default parameters
  --help                    Print this text`;

export interface AnalyzeInput {
  type: 'file' | 'template';
  /** The file path or the template id. */
  inputId: string;
}

export interface AnalyzeOptions {
  inputs: AnalyzeInput[];
  isParseOnly: boolean;
  solverMethod?: SolverMethod;
  frequencyMHz?: number;
  sweepRange?: SweepRange;
  outputDirectory?: string;
}

function parseMethod(text: string): SolverMethod {
  if (text === 'galerkin' || text === 'pointMatching') return text;
  throw new Error(`--method must be galerkin or pointMatching: received "${text}"`);
}

function parseFrequencyMHz(optionName: string, text: string): number {
  const frequencyMHz = parseFileNumber(text);
  if (isInRange(frequencyMHz, FREQUENCY_RANGE)) return frequencyMHz;
  throw new Error(
    `${optionName} must be ${MIN_FREQUENCY_MHZ} to ${MAX_FREQUENCY_MHZ} (MHz): received "${text}"`,
  );
}

function parseSweepRange(text: string): SweepRange {
  const parts = text.split(':');
  if (parts.length !== 3) throw new Error(`--sweep must be START:STOP:COUNT: received "${text}"`);
  const startMHz = parseFrequencyMHz('--sweep START', parts[0]);
  const stopMHz = parseFrequencyMHz('--sweep STOP', parts[1]);
  const pointCount = parseFileNumber(parts[2]);
  if (stopMHz <= startMHz) throw new Error(`--sweep STOP must exceed START: received "${text}"`);
  if (!isInRange(pointCount, SWEEP_POINT_COUNT_RANGE)) {
    throw new Error(
      `--sweep COUNT must be an integer from ${MIN_SWEEP_POINT_COUNT} to ${MAX_SWEEP_POINT_COUNT}: received "${parts[2]}"`,
    );
  }
  return { startMHz, stopMHz, pointCount };
}

function listInputs(filePaths: string[], templateIds: string[]): AnalyzeInput[] {
  if (filePaths.length > 0 && templateIds.length > 0) {
    throw new Error(`--template cannot be combined with FILE: received "${filePaths[0]}"`);
  }
  if (filePaths.length > 0) return filePaths.map(inputId => ({ type: 'file', inputId }));
  if (templateIds.length === 0) throw new Error('Expected at least one FILE, or --template');
  return templateIds
    .flatMap(id => (id === 'all' ? TEMPLATES.map(template => template.id) : id))
    .map(inputId => ({ type: 'template', inputId }));
}

/** Returns null for --help. Throws an error that names the option when the arguments are invalid. */
export function parseAnalyzeOptions(args: string[]): AnalyzeOptions | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      method: { type: 'string' },
      'parse-only': { type: 'boolean', default: false },
      frequency: { type: 'string' },
      sweep: { type: 'string' },
      export: { type: 'string' },
      template: { type: 'string', multiple: true, default: [] },
      help: { type: 'boolean' },
    },
  });
  const { method, frequency, sweep, 'parse-only': isParseOnly } = values;
  if (values.help) return null;
  if (isParseOnly && sweep !== undefined) {
    throw new Error('--sweep cannot be combined with --parse-only');
  }
  return {
    solverMethod: method === undefined ? undefined : parseMethod(method),
    frequencyMHz: frequency === undefined ? undefined : parseFrequencyMHz('--frequency', frequency),
    sweepRange: sweep === undefined ? undefined : parseSweepRange(sweep),
    outputDirectory: values.export,
    isParseOnly,
    inputs: listInputs(positionals, values.template),
  };
}

import { execFileSync } from 'node:child_process';
import type { EntryBundle } from './bundleEntry';
import { HERMES_VM_PATH } from './hermesExecutables';

export type EngineName = 'hermes' | 'node';

/** Each engine reads its script from standard input. */
const ENGINES = {
  // A matrix of 2000 complex unknowns takes 64 MB, and Hermes counts typed arrays as heap.
  hermes: {
    executablePath: HERMES_VM_PATH,
    options: ['-w', '-O', '-eager', '-gc-max-heap=2GiB', '-'],
    printFunctionName: 'print',
  },
  node: { executablePath: process.execPath, options: ['-'], printFunctionName: 'console.log' },
};

/**
 * Calls the default export of the bundled entry file in a new process, and returns its result.
 * That function must be synchronous; input and the result are transferred as JSON.
 */
export function runEntry(engineName: EngineName, bundle: EntryBundle, input: unknown): unknown {
  const { executablePath, options, printFunctionName } = ENGINES[engineName];
  const inputExpression = `JSON.parse(${JSON.stringify(JSON.stringify(input))})`;
  const callStatement = `${printFunctionName}(JSON.stringify(entryFunction(${inputExpression})));`;
  const outputJson = execFileSync(executablePath, options, {
    input: `${bundle.code}\n${callStatement}`,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
  return JSON.parse(outputJson);
}

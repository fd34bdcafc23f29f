import { bundleEntry } from '../hermes/bundleEntry';
import { runEntry } from '../hermes/runEntry';
import { compareValues } from './compareValues';

/** The engines' sin, cos and exp differ in the last bit, and an iterative search amplifies that. */
const TOLERANCE = 1e-6;

export async function checkHermesAgreement(entryPath: string, input: unknown): Promise<string> {
  const bundle = await bundleEntry(entryPath);
  const hermesOutput = runEntry('hermes', bundle, input);
  const nodeOutput = runEntry('node', bundle, input);
  return `largest difference ${compareValues(hermesOutput, nodeOutput, TOLERANCE).toExponential(0)}`;
}

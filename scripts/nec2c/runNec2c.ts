import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';

export interface Nec2cRun {
  outputText: string;
  elapsedMs: number;
}

/** Runs a NEC-2 deck through the `nec2c` on PATH. */
export function runNec2c(deckText: string): Nec2cRun {
  const executablePath = which.sync('nec2c', { nothrow: true });
  if (executablePath === null) throw new Error('nec2c is not on PATH: install the nec2c package');
  const directory = mkdtempSync(join(tmpdir(), 'nec2c-'));
  try {
    writeFileSync(join(directory, 'model.nec'), deckText);
    const startMs = performance.now();
    // nec2c rejects long paths, so both files are named relative to its working directory.
    execFileSync(executablePath, ['-i', 'model.nec', '-o', 'model.out'], { cwd: directory });
    const elapsedMs = performance.now() - startMs;
    return { outputText: readFileSync(join(directory, 'model.out'), 'latin1'), elapsedMs };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** The impedance in the first row of the first "ANTENNA INPUT PARAMETERS" table. */
export function parseInputImpedance(outputText: string): { zR: number; zX: number } {
  const row = /ANTENNA INPUT PARAMETERS.*\n.*\n.*\n(.*)/.exec(outputText)?.[1] ?? '';
  const [zR, zX] = row.trim().split(/\s+/).slice(6, 8).map(Number);
  if (!Number.isFinite(zR + zX))
    throw new Error(`Expected an impedance in nec2c's output: row="${row}"`);
  return { zR, zX };
}

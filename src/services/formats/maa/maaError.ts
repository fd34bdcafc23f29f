import type { FileExcerpt } from '../textLines';

export type ForeignFormat = 'empty' | 'binary' | 'nec' | 'touchstone' | 'backup' | 'unknown';

/** rowLabel and fieldLabel are shown to the user, as in "Y2 of wire 2". */
export type MaaFault =
  | { code: 'foreignFormat'; format: ForeignFormat }
  | { code: 'malformedNumber'; fieldLabel: string; token: string }
  /** `requirement` completes the sentence "It must be …". */
  | { code: 'invalidValue'; fieldLabel: string; token: string; requirement: string }
  | { code: 'fieldCount'; rowLabel: string; fieldCount: number; expectedCount: number }
  | { code: 'truncated'; rowLabel: string }
  | { code: 'tooManyItems'; itemType: 'wires' | 'sources' | 'loads'; count: number }
  | { code: 'meshTooLarge' }
  | { code: 'missingTaper'; rowLabel: string; token: string }
  | { code: 'missingPulse'; rowLabel: string; token: string };

export class MaaError extends Error {
  override readonly name = 'MaaError';
  readonly fault: MaaFault;
  readonly excerpt: FileExcerpt | null;
  constructor(fault: MaaFault, excerpt: FileExcerpt | null = null) {
    super(`Invalid .maa file: lineNumber=${excerpt?.lineNumber}, fault=${JSON.stringify(fault)}`);
    this.fault = fault;
    this.excerpt = excerpt;
  }
}

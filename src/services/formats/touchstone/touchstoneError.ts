import { getReadErrorText, quoteToken, type FileErrorText } from '../fileErrorText';

export type TouchstoneFault =
  | { code: 'binary' | 'noData' }
  | { code: 'malformedNumber' | 'unsupportedOption'; lineNumber: number; token: string }
  | { code: 'fieldCount'; lineNumber: number; fieldCount: number }
  | { code: 'missingOptions' | 'valueOutOfRange'; lineNumber: number };

export class TouchstoneError extends Error {
  override readonly name = 'TouchstoneError';
  readonly fault: TouchstoneFault;
  constructor(fault: TouchstoneFault) {
    super(`Invalid Touchstone file: fault=${JSON.stringify(fault)}`);
    this.fault = fault;
  }
}

const SAVE_ADVICE = 'Save the sweep from your analyser as a Touchstone .s1p file.';

function describeLineFault(fault: Extract<TouchstoneFault, { lineNumber: number }>): string {
  switch (fault.code) {
    case 'malformedNumber':
      return `${quoteToken(fault.token)} is not a number. ${SAVE_ADVICE}`;
    case 'unsupportedOption':
      return `${quoteToken(fault.token)} does not belong in the option line, which reads like “# Hz S RI R 50”.`;
    case 'fieldCount':
      return `Each line needs 3 values, a frequency and two more, and this one has ${fault.fieldCount}. ${SAVE_ADVICE}`;
    case 'missingOptions':
      return `An option line such as “# Hz S RI R 50” must come before the readings. ${SAVE_ADVICE}`;
    case 'valueOutOfRange':
      return `Its frequency or its reading is out of range. ${SAVE_ADVICE}`;
  }
}

/** The user's text for any failure of `readMeasurement`. */
export function getMeasurementErrorText(error: unknown): FileErrorText {
  if (!(error instanceof TouchstoneError)) return getReadErrorText(error);
  const { fault } = error;
  if ('lineNumber' in fault) {
    return {
      title: `Line ${fault.lineNumber} could not be read`,
      message: describeLineFault(fault),
    };
  }
  const title = fault.code === 'binary' ? 'This is not a text file' : 'This file has no readings';
  return { title, message: SAVE_ADVICE };
}

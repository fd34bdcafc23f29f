import { clampValue } from '../../model/scalars';
import { parseFileNumber } from '../fileNumbers';
import { getLinesAround, type TextLine } from '../textLines';
import { MaaError, type MaaFault } from './maaError';

/** `requirement` completes the user's sentence "It must be …". */
export interface ValueRule {
  isValid(value: number): boolean;
  requirement: string;
}

export const COUNT_RULE: ValueRule = {
  isValid: value => Number.isInteger(value) && value >= 0,
  requirement: 'a whole number, 0 or more',
};

/** Trimmed fields, without the empty ones that trailing commas leave. */
function splitFields(text: string): string[] {
  const fields = text.split(',').map(field => field.trim());
  while (fields[fields.length - 1] === '') fields.pop();
  return fields;
}

/** One comma-separated row of a .maa file. Its errors carry the line and mark the field. */
export class MaaRow {
  readonly fields: string[];

  constructor(
    /** Shown to the user, for example "wire 2". */
    readonly label: string,
    private readonly line: TextLine,
    private readonly fileLines: TextLine[],
  ) {
    this.fields = splitFields(line.text);
  }

  checkFieldCount(minimum: number, maximum = minimum): void {
    const fieldCount = this.fields.length;
    if (fieldCount >= minimum && fieldCount <= maximum) return;
    const rowLabel = this.label;
    if (fieldCount < minimum && this.line.lineNumber === this.fileLines.length) {
      throw this.createError({ code: 'truncated', rowLabel });
    }
    const expectedCount = fieldCount < minimum ? minimum : maximum;
    throw this.createError({ code: 'fieldCount', rowLabel, fieldCount, expectedCount });
  }

  /** Checks that 1 to maxPairCount whole pairs of fields start at firstFieldIndex, and counts them. */
  countPairs(firstFieldIndex: number, maxPairCount: number): number {
    const startedPairCount = Math.ceil((this.fields.length - firstFieldIndex) / 2);
    const pairCount = clampValue(startedPairCount, 1, maxPairCount);
    this.checkFieldCount(firstFieldIndex + 2 * pairCount);
    return pairCount;
  }

  readNumber(fieldIndex: number, fieldLabel: string, rule?: ValueRule): number {
    const token = this.fields[fieldIndex];
    const value = parseFileNumber(token);
    if (value === null) {
      throw this.createError({ code: 'malformedNumber', fieldLabel, token }, fieldIndex);
    }
    if (rule && !rule.isValid(value)) {
      throw this.createValueError(fieldIndex, fieldLabel, rule.requirement);
    }
    return value;
  }

  /** Returns null when the row ends before fieldIndex. */
  readOptionalNumber(fieldIndex: number, fieldLabel: string, rule?: ValueRule): number | null {
    return fieldIndex < this.fields.length ? this.readNumber(fieldIndex, fieldLabel, rule) : null;
  }

  createValueError(fieldIndex: number, fieldLabel: string, requirement: string): MaaError {
    const token = this.fields[fieldIndex];
    return this.createError({ code: 'invalidValue', fieldLabel, token, requirement }, fieldIndex);
  }

  createError(fault: MaaFault, fieldIndex?: number): MaaError {
    const { lineNumber, text } = this.line;
    const token = fieldIndex === undefined ? '' : this.fields[fieldIndex];
    const precedingText = text.split(',', fieldIndex ?? 0).join(',');
    const startIndex = text.indexOf(token, precedingText.length);
    return new MaaError(fault, {
      lines: getLinesAround(this.fileLines, lineNumber),
      lineNumber,
      startIndex,
      endIndex: startIndex + token.length,
    });
  }
}

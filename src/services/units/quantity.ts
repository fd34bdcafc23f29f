import { roundToDigits } from '../model/scalars';
import { formatDecimal, formatSignificant, parseDecimal } from './decimal';

/** The two parts are separate because the unit is set in a smaller type style. */
export interface FormattedValue {
  number: string;
  unit: string;
}

/** Shown for a figure that does not exist yet. */
export const NO_VALUE: FormattedValue = { number: '–', unit: '' };

/** A key that the keypad adds for one quantity, and the text that it inserts. */
export interface UnitKey {
  label: string;
  text: string;
}

/** Converts between a stored value and the text that users read and type. */
export interface Quantity {
  /** The unit in which a decimal number is typed. */
  unit: string;
  /** The size of `unit` in stored units, for example 0.001 for mm stored as m. */
  unitSize: number;
  /** A module-level constant, because the keypad compares it by identity. */
  unitKeys: UnitKey[];
  formatValue(value: number): FormattedValue;
  /** Full-precision text that `parseInput` accepts. */
  formatInput(value: number): string;
  /** Returns the stored value, or NaN. */
  parseInput(text: string): number;
  /** The unit in which `text` is read; empty when the text states its own. */
  getInputUnit(text: string): string;
}

const NO_UNIT_KEYS: UnitKey[] = [];
const NO_BREAK_SPACE = '\u00a0';
/** A value with more significant digits than this was calculated or converted, not typed. */
const MAX_TYPED_DIGIT_COUNT = 8;
const CALCULATED_DIGIT_COUNT = 7;
/** A smaller magnitude is binary rounding error, such as that of cos 90°. */
const MIN_INPUT_MAGNITUDE = 1e-10;
const MAX_RELATIVE_ROUNDING_ERROR = 0.01;
const SMALL_VALUE_DIGIT_COUNT = 3;

type Precision = { decimalCount: number } | { digitCount: number };

function hasTypedPrecision(value: number): boolean {
  return roundToDigits(value, MAX_TYPED_DIGIT_COUNT) === roundToDigits(value);
}

function formatInputNumber(value: number, calculatedDigitCount: number): string {
  if (Math.abs(value) < MIN_INPUT_MAGNITUDE) return '0';
  const digitCount = hasTypedPrecision(value) ? MAX_TYPED_DIGIT_COUNT : calculatedDigitCount;
  return formatSignificant(value, digitCount);
}

export function createDecimalQuantity(unit: string, precision: Precision, unitSize = 1): Quantity {
  return {
    unit,
    unitSize,
    unitKeys: NO_UNIT_KEYS,
    formatValue: value => ({
      number:
        'decimalCount' in precision
          ? formatDecimal(value / unitSize, precision.decimalCount)
          : formatSignificant(value / unitSize, precision.digitCount),
      unit,
    }),
    formatInput: value => formatInputNumber(value / unitSize, CALCULATED_DIGIT_COUNT),
    parseInput: text => roundToDigits(parseDecimal(text) * unitSize),
    getInputUnit: () => unit,
  };
}

/**
 * What a field shows while it is not being edited: `formatValue`, unless that would alter a typed
 * value (7.0385 MHz) or round a small one by more than 1% (0.0004 m).
 */
export function formatFieldValue(quantity: Quantity, value: number): FormattedValue {
  const rounded = quantity.formatValue(value);
  const { unit, unitSize, formatInput, parseInput } = quantity;
  const roundedValue = parseInput(rounded.number);
  const isExact = formatInput(roundedValue) === formatInput(value);
  const isClose = Math.abs(roundedValue / value - 1) <= MAX_RELATIVE_ROUNDING_ERROR;
  if (isExact || (isClose && !hasTypedPrecision(value / unitSize))) return rounded;
  return { number: formatInputNumber(value / unitSize, SMALL_VALUE_DIGIT_COUNT), unit };
}

/** Every space in the result is a no-break space, so that a line never wraps inside a value. */
export function joinFormattedValue({ number, unit }: FormattedValue): string {
  const text = ['', '°', '%'].includes(unit) ? number + unit : `${number} ${unit}`;
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** One string for running text, for example "14.200 MHz". */
export function formatQuantity(quantity: Quantity, value: number): string {
  return joinFormattedValue(quantity.formatValue(value));
}

import { formatDecimal, formatSignificant, parseDecimal } from './decimal';

/** The two parts are separate because the unit is set in a smaller type style. */
export interface FormattedValue {
  number: string;
  unit: string;
}

/** A key that the keypad adds for one quantity, and the text that it inserts. */
export interface UnitKey {
  label: string;
  text: string;
}

/** Converts between a stored value and the text that users read and type. */
export interface Quantity {
  /** The size of one displayed unit in stored units, for example 0.001 for mm stored as m. */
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

type Precision = { decimalCount: number } | { digitCount: number };

export function createDecimalQuantity(unit: string, precision: Precision, unitSize = 1): Quantity {
  return {
    unitSize,
    unitKeys: NO_UNIT_KEYS,
    formatValue: value => ({
      number:
        'decimalCount' in precision
          ? formatDecimal(value / unitSize, precision.decimalCount)
          : formatSignificant(value / unitSize, precision.digitCount),
      unit,
    }),
    formatInput: value => formatSignificant(value / unitSize),
    parseInput: text => parseDecimal(text) * unitSize,
    getInputUnit: () => unit,
  };
}

export function joinFormattedValue({ number, unit }: FormattedValue): string {
  return ['', '°', '%'].includes(unit) ? number + unit : `${number} ${unit}`;
}

/** One string for running text, for example "14.200 MHz". */
export function formatQuantity(quantity: Quantity, value: number): string {
  return joinFormattedValue(quantity.formatValue(value));
}

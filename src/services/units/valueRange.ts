import {
  MAX_FREQUENCY_MHZ,
  MAX_SWEEP_POINT_COUNT,
  MIN_FREQUENCY_MHZ,
  MIN_SWEEP_POINT_COUNT,
} from '../model/limits';
import { formatSignificant, getDecimalCount } from './decimal';
import { joinFormattedValue, type Quantity } from './quantity';

/** An omitted limit is unbounded. */
export interface ValueRange {
  minimum?: number;
  maximum?: number;
  excludesMinimum?: boolean;
  isInteger?: boolean;
}

export const POSITIVE_RANGE: ValueRange = { minimum: 0, excludesMinimum: true };
export const FREQUENCY_RANGE: ValueRange = {
  minimum: MIN_FREQUENCY_MHZ,
  maximum: MAX_FREQUENCY_MHZ,
};
export const SWEEP_POINT_COUNT_RANGE: ValueRange = {
  minimum: MIN_SWEEP_POINT_COUNT,
  maximum: MAX_SWEEP_POINT_COUNT,
  isInteger: true,
};

/** A limit with a longer text is rounded. */
const MAX_EXACT_LENGTH = 6;
/** Only a narrow range needs more than the first. */
const LIMIT_DIGIT_COUNTS = [3, 4, 5, 6];

/** `value` is what a NumberField reports: null when empty and NaN when unparsable. */
export function isInRange(value: number | null, range: ValueRange): value is number {
  const { minimum = -Infinity, maximum = Infinity, excludesMinimum, isInteger } = range;
  if (value === null || !Number.isFinite(value)) return false;
  if (isInteger && !Number.isInteger(value)) return false;
  return (excludesMinimum ? value > minimum : value >= minimum) && value <= maximum;
}

/** A short decimal number that is itself within the limits, so that typing it is accepted. */
function formatLimit(
  limitName: 'minimum' | 'maximum',
  range: ValueRange,
  { unitSize, parseInput }: Quantity,
): string | null {
  const storedLimit = range[limitName];
  if (storedLimit === undefined) return null;
  const limit = storedLimit / unitSize;
  const roundInward = limitName === 'minimum' ? Math.ceil : Math.floor;
  const roundedTexts = LIMIT_DIGIT_COUNTS.map(digitCount => {
    const scale = 10 ** getDecimalCount(limit, digitCount);
    return formatSignificant(roundInward(limit * scale) / scale);
  });
  const exactText = formatSignificant(limit);
  const texts = exactText.length > MAX_EXACT_LENGTH ? roundedTexts : [exactText, ...roundedTexts];
  const closedRange = { ...range, excludesMinimum: false };
  return texts.find(text => isInRange(parseInput(text), closedRange)) ?? exactText;
}

function describeRange(range: ValueRange, quantity: Quantity): string {
  const minimum = formatLimit('minimum', range, quantity);
  const maximum = formatLimit('maximum', range, quantity);
  const appendUnit = (number: string): string =>
    joinFormattedValue({ number, unit: quantity.unit });
  if (minimum === null) return maximum === null ? 'a number' : `${appendUnit(maximum)} or less`;
  if (maximum === null) {
    return range.excludesMinimum
      ? `more than ${appendUnit(minimum)}`
      : `${appendUnit(minimum)} or more`;
  }
  return range.excludesMinimum
    ? `more than ${minimum}, up to ${appendUnit(maximum)}`
    : `${minimum} to ${appendUnit(maximum)}`;
}

/** The inline message for a value outside `range`; null when the value is valid. */
export function getRangeErrorText(
  value: number | null,
  range: ValueRange,
  quantity: Quantity,
): string | null {
  if (isInRange(value, range)) return null;
  const prefix = range.isInteger ? 'Enter a whole number,' : 'Enter';
  return `${prefix} ${describeRange(range, quantity)}`;
}

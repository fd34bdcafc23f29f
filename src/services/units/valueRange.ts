import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../model/limits';
import { formatQuantity, type Quantity } from './quantity';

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

/** `value` is what a NumberField reports: null when empty and NaN when unparsable. */
export function isInRange(value: number | null, range: ValueRange): value is number {
  const { minimum = -Infinity, maximum = Infinity, excludesMinimum, isInteger } = range;
  if (value === null || !Number.isFinite(value)) return false;
  if (isInteger && !Number.isInteger(value)) return false;
  return (excludesMinimum ? value > minimum : value >= minimum) && value <= maximum;
}

function describeRange(range: ValueRange, quantity: Quantity): string {
  const [minimum, maximum] = [range.minimum, range.maximum].map(limit =>
    // Trailing zeros are noise in a limit: "3000 MHz", not "3000.000 MHz".
    limit === undefined
      ? null
      : formatQuantity(quantity, limit).replace(/(\.\d*[1-9])0+\b|\.0+\b/, '$1'),
  );
  if (minimum === null) return maximum === null ? 'a number' : `${maximum} or less`;
  if (maximum === null)
    return range.excludesMinimum ? `more than ${minimum}` : `${minimum} or more`;
  return range.excludesMinimum
    ? `more than ${minimum}, up to ${maximum}`
    : `${minimum} to ${maximum}`;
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

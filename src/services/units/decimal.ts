import { clampValue, roundToDigits } from '../model/scalars';

export const MINUS_SIGN = '−';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const DEFAULT_DIGIT_COUNT = 9;
const MAX_DECIMAL_COUNT = 20;

/** Accepts a point or a comma as the decimal separator, and either minus. Otherwise returns NaN. */
export function parseDecimal(text: string): number {
  const normalizedText = text.trim().replaceAll(MINUS_SIGN, '-').replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Uses the true minus, and omits it when the value rounds to zero. A non-finite value is a dash. */
export function formatDecimal(value: number, decimalCount: number): string {
  if (!Number.isFinite(value)) return '–';
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + digits : digits;
}

/** As formatDecimal, with a plus before a positive value. */
export function formatSignedDecimal(value: number, decimalCount: number): string {
  const text = formatDecimal(value, decimalCount);
  return Number(text) > 0 ? `+${text}` : text;
}

/** The number of decimals that shows `value` with digitCount significant digits. */
export function getDecimalCount(value: number, digitCount: number): number {
  if (value === 0) return 0;
  // Rounding can add an integer digit: 9.996 has three significant digits as 10.0.
  const magnitude = Math.abs(roundToDigits(value, digitCount));
  const integerDigitCount = Math.floor(Math.log10(magnitude)) + 1;
  return clampValue(digitCount - integerDigitCount, 0, MAX_DECIMAL_COUNT);
}

/** Shows up to digitCount significant digits, with no exponent and no trailing zeros. */
export function formatSignificant(value: number, digitCount = DEFAULT_DIGIT_COUNT): string {
  const text = formatDecimal(value, getDecimalCount(value, digitCount));
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

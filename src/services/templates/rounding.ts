import { roundToDigits } from '../model/scalars';

export interface Limits {
  minimum: number;
  maximum: number;
}

/** Rounds a positive limit to digitCount significant digits, with Math.ceil or Math.floor. */
export function roundLimit(
  limit: number,
  digitCount: number,
  roundInteger: (value: number) => number,
): number {
  const step = 10 ** (Math.floor(Math.log10(limit)) - digitCount + 1);
  // Without roundToDigits, ceil and floor would turn a binary rounding error into a whole step.
  return roundToDigits(step * roundInteger(roundToDigits(limit / step)), digitCount);
}

/** `value` if it lies in the range; otherwise the nearest value inside with digitCount digits. */
export function clampToRoundValue(
  value: number,
  { minimum, maximum }: Limits,
  digitCount: number,
): number {
  if (value < minimum) return roundLimit(minimum, digitCount, Math.ceil);
  return value > maximum ? roundLimit(maximum, digitCount, Math.floor) : value;
}

export interface Limits {
  minimum: number;
  maximum: number;
}

/**
 * Rounds a positive value to digitCount significant digits. With Math.ceil or Math.floor as
 * `roundInteger`, it moves a limit to the nearest round value inside its range.
 */
export function roundToDigits(
  value: number,
  digitCount: number,
  roundInteger = Math.round,
): number {
  const step = 10 ** (Math.floor(Math.log10(value)) - digitCount + 1);
  // toPrecision removes binary rounding error, which ceil and floor would turn into a whole step.
  const stepCount = roundInteger(Number((value / step).toPrecision(12)));
  return Number((stepCount * step).toPrecision(digitCount));
}

/** `value` if it lies in the range; otherwise the nearest value inside with digitCount digits. */
export function clampToRoundValue(
  value: number,
  { minimum, maximum }: Limits,
  digitCount: number,
): number {
  if (value < minimum) return roundToDigits(minimum, digitCount, Math.ceil);
  return value > maximum ? roundToDigits(maximum, digitCount, Math.floor) : value;
}

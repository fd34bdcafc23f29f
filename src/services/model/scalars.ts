export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** The default removes the binary rounding error of a unit conversion, and nothing more. */
export function roundToDigits(value: number, digitCount = 12): number {
  return Number(value.toPrecision(digitCount));
}

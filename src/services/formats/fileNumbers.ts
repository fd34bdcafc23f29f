const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** A finite decimal with a point and an optional exponent; otherwise null. "-0.0" gives 0. */
export function parseFileNumber(token: string): number | null {
  const value = NUMBER_PATTERN.test(token) ? Number(token) + 0 : NaN;
  return Number.isFinite(value) ? value : null;
}

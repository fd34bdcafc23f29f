import assert from 'node:assert/strict';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/**
 * Throws unless two JSON values are equal, apart from numbers that differ by at most
 * tolerance · max(|expected|, 1). Returns the largest such difference.
 */
export function compareValues(
  actual: unknown,
  expected: unknown,
  tolerance: number,
  path = 'output',
): number {
  const message = `Values differ: path=${path}, actual=${actual}, expected=${expected}`;
  if (typeof actual === 'number' && typeof expected === 'number') {
    const difference = Math.abs(actual - expected) / Math.max(Math.abs(expected), 1);
    assert(difference <= tolerance, message);
    return difference;
  }
  if (!isObject(actual) || !isObject(expected)) {
    assert.equal(actual, expected, message);
    return 0;
  }
  const differences = Object.keys({ ...actual, ...expected }).map(key =>
    compareValues(actual[key], expected[key], tolerance, `${path}.${key}`),
  );
  return Math.max(0, ...differences);
}

import { computeGammaError, computeSwr, getMatchQuality, isSwrInfinite, MAX_SWR } from './swr';

test('a resistive load has the SWR of its resistance ratio', () => {
  expect(computeSwr({ zR: 25, zX: 0 }, 50)).toBeCloseTo(2, 12);
});

test('50 + j50 Ω has the SWR (3 + √5) / 2', () => {
  expect(computeSwr({ zR: 50, zX: 50 }, 50)).toBeCloseTo(2.618034, 6);
});

test('the SWR of a very small antenna approaches X² / (R·Z₀)', () => {
  expect(computeSwr({ zR: 1e-6, zX: -1e5 }, 50) / 2e14).toBeCloseTo(1, 5);
});

test('a negative resistance gives MAX_SWR', () => {
  expect(computeSwr({ zR: -3, zX: 10 }, 50)).toBe(MAX_SWR);
});

test.each([
  [1998, false],
  [1999, true],
])('SWR %d is infinite: %s', (swr, expected) => {
  expect(isSwrInfinite(swr)).toBe(expected);
});

test('ΔΓ between 25 Ω and 100 Ω at 50 Ω is 2/3', () => {
  expect(computeGammaError({ zR: 25, zX: 0 }, { zR: 100, zX: 0 }, 50)).toBeCloseTo(2 / 3, 12);
});

test.each([
  [2, 'good'],
  [3, 'fair'],
  [3.01, 'poor'],
])('SWR %d is a %s match', (swr, expected) => {
  expect(getMatchQuality(swr)).toBe(expected);
});

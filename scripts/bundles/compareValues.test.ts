import { compareValues } from './compareValues';

test('returns the largest relative difference within the tolerance', () => {
  expect(compareValues({ zR: [101, 204] }, { zR: [100, 200] }, 0.05)).toBeCloseTo(0.02, 12);
});

test.each([
  ['a number outside the tolerance', { zR: [110] }, 'output.zR.0'],
  ['a NaN, which JSON writes as null', { zR: [null] }, 'output.zR.0'],
  ['a missing element', { zR: [] }, 'output.zR.0'],
  ['an extra field', { zR: [100], zX: 0 }, 'output.zX'],
])('throws with the path of %s', (_description, actual, expectedPath) => {
  expect(() => compareValues(actual, { zR: [100] }, 0.05)).toThrow(`path=${expectedPath},`);
});

import { formatDecimal, formatSignedDecimal, formatSignificant, parseDecimal } from './decimal';

test.each([
  ['14,2', 14.2],
  ['14.2', 14.2],
  ['145,000', 145],
  ['-5.02', -5.02],
  ['−5.02', -5.02],
  [' .5 ', 0.5],
  ['8e-4', 0.0008],
])('parseDecimal reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '-', '1.2.3', '1,000.5', '0x10', '4B3', 'Infinity'])(
  'parseDecimal returns NaN for "%s"',
  text => {
    expect(parseDecimal(text)).toBeNaN();
  },
);

test('formatDecimal uses the true minus', () => {
  expect(formatDecimal(-2.5737, 3)).toBe('−2.574');
});

test('formatDecimal omits the sign of a value that rounds to zero', () => {
  expect(formatDecimal(-0.0001, 3)).toBe('0.000');
});

test('formatSignedDecimal prefixes a positive value', () => {
  expect(formatSignedDecimal(0.82, 2)).toBe('+0.82');
});

test.each([
  [0.1 + 0.2, '0.3'],
  [1200, '1200'],
  [1e-7, '0.0000001'],
])('formatSignificant writes %d as "%s"', (value, expected) => {
  expect(formatSignificant(value)).toBe(expected);
});

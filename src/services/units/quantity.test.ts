import { createUnits } from './quantities';
import { createDecimalQuantity, formatFieldValue, joinFormattedValue } from './quantity';

const meters = createDecimalQuantity('m', { decimalCount: 3 });
const imperial = createUnits({ lengthUnit: 'imperial', gainUnit: 'dBi' });

describe('formatFieldValue', () => {
  test.each([
    ['pads a short value', 14.2, '14.200'],
    ['keeps every typed digit', 7.0385, '7.0385'],
    ['rounds a calculated value', Math.PI, '3.142'],
    ['keeps three digits of a small calculated value', Math.PI / 1e4, '0.000314'],
    ['shows binary rounding error as zero', Math.cos(Math.PI / 2), '0.000'],
  ])('%s', (_, value, expected) => {
    expect(formatFieldValue(meters, value)).toEqual({ number: expected, unit: 'm' });
  });

  test.each([
    [1.628, { number: '14', unit: 'AWG' }],
    [25.4, { number: '1', unit: 'in' }],
  ])('shows an imperial diameter of %d mm as %j', (diameterMm, expected) => {
    expect(formatFieldValue(imperial.wireDiameter, diameterMm)).toEqual(expected);
  });
});

test('a calculated value is edited with seven digits', () => {
  expect(meters.formatInput(Math.PI)).toBe('3.141593');
});

test('a joined value has no breaking space', () => {
  expect(joinFormattedValue({ number: '52.2 + j5.2', unit: 'Ω' })).not.toContain(' ');
});

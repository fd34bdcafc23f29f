import { createUnits, formatImpedance, formatSwr, QUANTITIES } from './quantities';
import { formatQuantity } from './quantity';

const metric = createUnits({ lengthUnit: 'metric', gainUnit: 'dBi' });
const imperial = createUnits({ lengthUnit: 'imperial', gainUnit: 'dBd' });

test.each([
  [0.137, 1066.8412, '1066.84\u00a0m'],
  [14.2, 10.24312, '10.243\u00a0m'],
  [145, 0.9662, '966\u00a0mm'],
  [2437, 0.05563, '55.6\u00a0mm'],
])('at %d MHz a length of %d m reads "%s"', (frequencyMHz, lengthM, expected) => {
  expect(formatQuantity(metric.getLengthQuantity(frequencyMHz), lengthM)).toBe(expected);
});

test('an imperial VHF length is in inches only', () => {
  expect(formatQuantity(imperial.getLengthQuantity(145), 0.9668)).toBe('38\u00a01/16″');
});

test.each([
  ['22', 0.644],
  ['12 AWG', 2.053],
  ['1/2', 12.7],
  ['1″', 25.4],
  ['0.25', 6.35],
  ['2 mm', 2],
])('an imperial wire diameter of %s is %d mm', (text, expectedMm) => {
  expect(imperial.wireDiameter.parseInput(text)).toBeCloseTo(expectedMm, 3);
});

test('a standard wire diameter displays as its gauge', () => {
  expect(formatQuantity(imperial.wireDiameter, 1.628)).toBe('14\u00a0AWG');
});

test('the input text of a one-inch tube does not parse as gauge 1', () => {
  const { formatInput, parseInput } = imperial.wireDiameter;
  expect(parseInput(formatInput(25.4))).toBeCloseTo(25.4, 9);
});

test('a dipole has 0 dBd', () => {
  expect(imperial.formatGain(2.15)).toEqual({ number: '0.0', unit: 'dBd' });
});

test.each([
  [{ zR: 52.24, zX: 5.16 }, '52.2 + j5.2'],
  [{ zR: 32.2, zX: -4.2 }, '32.2 − j4.2'],
  [{ zR: 0.098, zX: -0.01 }, '0.098 − j0.010'],
  [{ zR: 0.2005, zX: 266.3 }, '0.20 + j266.3'],
  [{ zR: 2623.4, zX: 282.2 }, '2623 + j282'],
])('formatImpedance writes %j as "%s"', (impedance, expected) => {
  expect(formatImpedance(impedance).number).toBe(expected);
});

test.each([
  [1.123, '1.12'],
  [9.996, '10.0'],
  [25.46, '25.5'],
  [2000, '∞'],
])('formatSwr writes %d as "%s"', (swr, expected) => {
  expect(formatSwr(swr)).toBe(expected);
});

test.each([
  [14.20049, '14.200'],
  [0.137, '0.137'],
  [0.1357, '0.1357'],
])('a frequency of %d MHz reads "%s"', (frequencyMHz, expected) => {
  expect(QUANTITIES.frequency.formatValue(frequencyMHz).number).toBe(expected);
});

test('an imperial height of 5 mm does not read as zero', () => {
  expect(formatQuantity(imperial.distance, 0.005)).toBe('3/16″');
});

test('a length typed in feet and inches is edited in that form', () => {
  const { formatInput, parseInput } = imperial.getLengthQuantity(14.2);
  expect(formatInput(parseInput('16′ 10 5/8″'))).toBe('16′ 10 5/8″');
});

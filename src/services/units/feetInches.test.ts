import fc from 'fast-check';
import { formatFeetInches, METERS_PER_FOOT, parseFeetInchesM } from './feetInches';

const EIGHTHS = { denominator: 8, includesFeet: true };

test.each([
  ['20', 6.096],
  ["20'", 6.096],
  ['20′ ', 6.096],
  ['20 ft 6 in', 6.2484],
  ['16′ 10 5/8″', 5.146675],
  ['6.5"', 0.1651],
  ['3/4″', 0.01905],
  ['18″', 0.4572],
  ['1.5', 0.4572],
  ['−1′ 6″', -0.4572],
])('parseFeetInchesM reads %s as %d m', (text, expectedM) => {
  expect(parseFeetInchesM(text, METERS_PER_FOOT)).toBe(expectedM);
});

test.each(['', '1/0', "1' 2' 3", "1' -2", 'ft'])('parseFeetInchesM returns NaN for "%s"', text => {
  expect(parseFeetInchesM(text, METERS_PER_FOOT)).toBeNaN();
});

test.each([
  [5.147, '16′ 10 5/8″'],
  [0.3047, '1′'],
  [0.0127, '1/2″'],
  [0, '0″'],
])('formatFeetInches writes %d m as %s', (lengthM, expected) => {
  expect(formatFeetInches(lengthM, EIGHTHS)).toBe(expected);
});

test('a formatted length parses back to within half a step', () => {
  const halfStepM = 0.0254 / 16;
  const property = fc.property(fc.double({ min: -500, max: 500, noNaN: true }), lengthM => {
    const parsedM = parseFeetInchesM(formatFeetInches(lengthM, EIGHTHS), METERS_PER_FOOT);
    expect(Math.abs(parsedM - lengthM)).toBeLessThanOrEqual(halfStepM + 1e-9);
  });
  fc.assert(property, { seed: 1 });
});

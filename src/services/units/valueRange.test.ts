import fc from 'fast-check';
import { createUnits, QUANTITIES } from './quantities';
import { getRangeErrorText, isInRange, POSITIVE_RANGE } from './valueRange';

test.each([null, NaN, Infinity, 0])('%s is outside the positive range', value => {
  expect(isInRange(value, POSITIVE_RANGE)).toBe(false);
});

test('a value at an inclusive limit has no error text', () => {
  expect(getRangeErrorText(3000, { maximum: 3000 }, QUANTITIES.frequency)).toBeNull();
});

test('the error text states both limits and one unit', () => {
  const range = { minimum: 0.01, maximum: 3000 };
  expect(getRangeErrorText(5000, range, QUANTITIES.frequency)).toBe('Enter 0.01 to 3000\u00a0MHz');
});

test('the error text of an integer range asks for a whole number', () => {
  const range = { minimum: 2, maximum: 201, isInteger: true };
  expect(getRangeErrorText(2.5, range, QUANTITIES.dimensionless)).toBe(
    'Enter a whole number, 2 to 201',
  );
});

test('long limits are rounded toward the inside of the range', () => {
  const range = { minimum: 79.91234, maximum: 93.49876 };
  expect(getRangeErrorText(null, range, QUANTITIES.dimensionless)).toBe('Enter 80 to 93.4');
});

test.each(['metric', 'imperial'])('each %s limit in an error text is accepted', lengthUnit => {
  const quantity = createUnits({ lengthUnit }).getLengthQuantity(145);
  const lengthsM = fc.double({ min: 1e-4, max: 1e4, noNaN: true });
  const property = fc.property(lengthsM, lengthsM, (minimum, span) => {
    const range = { minimum, maximum: minimum * 1.001 + span };
    const limitTexts = getRangeErrorText(null, range, quantity).match(/[\d.]+/g);
    expect(limitTexts.map(text => isInRange(quantity.parseInput(text), range))).toEqual([
      true,
      true,
    ]);
  });
  fc.assert(property, { seed: 1 });
});

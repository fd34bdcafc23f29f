import { QUANTITIES } from './quantities';
import { getRangeErrorText, isInRange, POSITIVE_RANGE } from './valueRange';

test.each([null, NaN, Infinity, 0])('%s is outside the positive range', value => {
  expect(isInRange(value, POSITIVE_RANGE)).toBe(false);
});

test('a value at an inclusive limit has no error text', () => {
  expect(getRangeErrorText(3000, { maximum: 3000 }, QUANTITIES.frequency)).toBeNull();
});

test('the error text states both limits without trailing zeros', () => {
  const range = { minimum: 0.01, maximum: 3000 };
  expect(getRangeErrorText(5000, range, QUANTITIES.frequency)).toBe('Enter 0.01 MHz to 3000 MHz');
});

test('the error text of an integer range asks for a whole number', () => {
  const range = { minimum: 2, maximum: 201, isInteger: true };
  expect(getRangeErrorText(2.5, range, QUANTITIES.dimensionless)).toBe(
    'Enter a whole number, 2 to 201',
  );
});

import { snapToStep } from './sliderSteps';

const range = { minimum: 0, maximum: 1, step: 0.1 };

test('a value snaps to the nearest multiple of the step, without rounding noise', () => {
  expect(snapToStep(0.31, range)).toBe(0.3);
});

test('a value outside the range snaps to its limit', () => {
  expect([snapToStep(-4, range), snapToStep(4, range)]).toEqual([0, 1]);
});

test('one step up and one step down return to previousValue exactly', () => {
  const rangeWithPrevious = { ...range, previousValue: 0.537 };
  const increasedValue = snapToStep(0.537 + 0.1, rangeWithPrevious);
  expect(snapToStep(increasedValue - 0.1, rangeWithPrevious)).toBe(0.537);
});

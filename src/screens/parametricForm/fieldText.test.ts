import { createUnits } from '../../services/units/quantities';
import { getFieldErrorText } from './fieldText';

const metricUnits = createUnits({ lengthUnit: 'metric', gainUnit: 'dBi' });
const imperialUnits = createUnits({ lengthUnit: 'imperial', gainUnit: 'dBi' });

test('limits are rounded toward the inside of the range', () => {
  const error = { range: { minimum: 79.91, maximum: 93.49 } };
  expect(getFieldErrorText(error, metricUnits.thickness)).toBe('Enter 80\u00a0mm to 93.4\u00a0mm');
});

test('a height in feet is rounded up to a whole inch', () => {
  const error = { range: { minimum: 1 } };
  expect(getFieldErrorText(error, imperialUnits.distance)).toBe('Enter 3′\u00a04″ or more');
});

test('the reason precedes the range', () => {
  const error = { range: { minimum: 0, maximum: 38 }, reasonText: 'Too thick.' };
  expect(getFieldErrorText(error, metricUnits.thickness)).toBe(
    'Too thick. Enter 0\u00a0mm to 38\u00a0mm',
  );
});

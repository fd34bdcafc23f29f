import { QUANTITIES } from '../../services/units/quantities';
import { getFieldErrorText } from './fieldText';

test('the reason precedes the range', () => {
  const error = { range: { minimum: 0, maximum: 38 }, reasonText: 'Too steep.' };
  expect(getFieldErrorText(error, QUANTITIES.angle)).toBe('Too steep. Enter 0 to 38°');
});

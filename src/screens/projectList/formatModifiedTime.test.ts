import { formatModifiedTime } from './formatModifiedTime';

const FRIDAY_MORNING = new Date('2027-05-07T10:00');

test.each([
  ['2027-05-07T09:32', '09:32'],
  ['2027-05-06T23:59', 'Yesterday'],
  ['2027-05-04T12:00', 'Tuesday'],
  ['2027-04-30T12:00', '30 Apr'],
  ['2026-04-28T12:00', '28 Apr 2026'],
  ['2027-05-09T12:00', '9 May'],
])('%s local time reads %j', (localTime, expectedText) => {
  expect(formatModifiedTime(new Date(localTime).toISOString(), FRIDAY_MORNING)).toBe(expectedText);
});

import { normalizeSpaces } from '../../../test/support/normalizeSpaces';
import { formatComponent } from './componentValues';

test.each([
  [{ type: 'inductor', inductanceUh: 0.0016327 }, '1.63 nH'],
  [{ type: 'inductor', inductanceUh: 0.56841 }, '0.568 µH'],
  [{ type: 'inductor', inductanceUh: 4712 }, '4.71 mH'],
  [{ type: 'capacitor', capacitancePf: 23234 }, '23.2 nF'],
])('%j reads "%s"', (component, expected) => {
  expect(normalizeSpaces(formatComponent(component, 1))).toBe(expected);
});

test('a component of a network with a Q of 200 has five digits', () => {
  const component = { type: 'inductor', inductanceUh: 104.5678 };
  expect(normalizeSpaces(formatComponent(component, 200))).toBe('104.57 µH');
});

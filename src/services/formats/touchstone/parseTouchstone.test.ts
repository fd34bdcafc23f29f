import { catchError } from '../../../../test/support/maaFiles';
import { parseTouchstone } from './parseTouchstone';
import { getMeasurementErrorText } from './touchstoneError';

// Γ = j0.5 at 50 Ω: Z = 50·(1 + j0.5) / (1 − j0.5) = 30 + j40 Ω.
const EXPECTED_POINT = { frequencyMHz: 7.1, zR: 30, zX: 40 };

test.each([
  ['RI', '# Hz S RI R 50\n7100000 0 0.5'],
  ['MA', '# Hz S MA R 50\n7100000 0.5 90'],
  ['DB', '# Hz S DB R 50\n7100000 -6.020599913 90'],
  ['the unit HZ and the reference "50.0 "', '# HZ S RI R 50.0 \n7100000 0 0.5'],
  ['lower case', '# hz s ri r 50\n7.1e6 0 5e-1'],
  ['kHz', '# kHz S RI R 50\n7100 0 0.5'],
  ['options in another order', '#R 50 RI MHz\n7.1 0 0.5'],
  ['the default options', '#\n0.0071 0.5 90'],
  ['comments, tabs and blank lines', '! VNA\r\n\r\n # MHz S RI R 50 ! c\r\n7.1\t0\t0.5 ! c\r\n'],
  ['decimal commas', '# MHz S RI R 50\n7,1 0,0 0,5'],
  ['normalised Z', '# MHz Z RI R 100\n7.1 0.3 0.4'],
  ['normalised Y', '# MHz Y RI R 50\n7.1 0.6 -0.8'],
  ['two-port rows', '# MHz S RI R 50\n7.1 0 0.5 1 0 0 0 0 0'],
  [
    'version 2',
    '[Version] 2.0\n# MHz S RI R 75\n[Reference]\n50\n[Network Data]\n7.1 0 0.5\n[End]',
  ],
])('reads the same impedance from %s', (_name, text) => {
  expect(parseTouchstone(text)).toEqual([EXPECTED_POINT]);
});

test('the reference resistance scales the impedance', () => {
  expect(parseTouchstone('# MHz S RI R 75\n7.1 0 0')[0].zR).toBe(75);
});

test('the frequencies ascend, without repeats or DC', () => {
  const points = parseTouchstone('# MHz S RI R 50\n8 0 0\n0 0 0\n7 0 0\n8 0 0');
  expect(points.map(point => point.frequencyMHz)).toEqual([7, 8]);
});

test('an open circuit has a finite impedance', () => {
  expect(parseTouchstone('# MHz S RI R 50\n7 1 0')[0]).toMatchObject({ zR: 1e9, zX: 0 });
});

test.each([
  ['# Hz S RI R 50\n7000000 0.1 O.2', 'Line 2 could not be read. “O.2” is not a number'],
  [
    '# Hz S RI R 50\n7000000 0.1 0.2\n7100000 0.1',
    'Line 3 could not be read. Each line needs 3 values',
  ],
  ['# Hz S XY R 50\n7000000 0.1 0.2', '“XY” does not belong in the option line'],
  ['# Hz S RI R 0\n7000000 0.1 0.2', '“0” does not belong in the option line'],
  ['# Hz S RI R 50\n-7 0.1 0.2', 'out of range'],
  ['7000000 0.1 0.2', 'An option line such as'],
  ['! Empty\n# Hz S RI R 50', 'This file has no readings'],
  ['PK\x03\x04\0', 'This is not a text file'],
])('%j is reported as "%s"', (text, expectedText) => {
  const { title, message } = getMeasurementErrorText(catchError(() => parseTouchstone(text)));
  expect(`${title}. ${message}`).toContain(expectedText);
});

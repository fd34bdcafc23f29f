import {
  catchError,
  createMaaText,
  DIPOLE_WIRE_ROW,
  importMaaText,
} from '../../../../test/support/maaFiles';
import { getImportErrorText } from './importErrorText';

function describeFailure(text) {
  const { title, message } = getImportErrorText(catchError(() => importMaaText(text)));
  return `${title}. ${message}`;
}

test.each([
  [
    { wires: ['0, -5, 0, 0, 0.4B3, 0, 0.001, 10'] },
    'Line 6 could not be read. Y2 of wire 1 is “0.4B3”, which is not a number',
  ],
  [{ wires: ['0, , 0, 0, 5, 0, 0.001, 10'] }, 'Y1 of wire 1 is missing'],
  [{ wires: ['0, -5, 0, 0, 0x10, 0, 0.001, 10'] }, '“0x10”, which is not a number'],
  [{ wires: ['0, -5, 0, 0, 1e999, 0, 0.001, 10'] }, '“1e999”, which is not a number'],
  [
    { wires: ['0, -5, 0, 0, 5, 0, 0,0125, 10'] },
    'Wire 1 has 9 values instead of 8. Decimals need a point',
  ],
  [{ wires: ['0, -5, 0, 0, 5, 0, 0.001'] }, 'Wire 1 has 7 values instead of 8'],
  [{ wires: ['0, -5, 0, 0, 5, 0, -0.001, 10'] }, 'the file has no taper row for it'],
  [{ frequency: '14,2' }, 'Line 3 could not be read. The frequency has 2 values instead of 1'],
  [{ wires: [DIPOLE_WIRE_ROW, DIPOLE_WIRE_ROW], wireCount: '1' }, 'as many rows as its count says'],
  [{ wireCount: '1.5' }, 'The wire count is “1.5”. It must be a whole number'],
  [{ wireCount: '2001' }, 'This antenna has 2001 wires'],
  [{ wireCount: '1, 50, 41, 12, 8, 0' }, 'This antenna has 2050 wires'],
  [{ sources: ['w2c, 0, 1'] }, 'Source 1 is at “w2c”, which is not a point on any conducting wire'],
  [{ sources: ['middle, 0, 1'] }, 'The position of source 1 is “middle”'],
  [{ loads: ['w1b50, 1, 50, 0'] }, 'Load 1 is at “w1b50”'],
  [{ loads: ['w1c, 3, 50, 0'] }, 'The type of load 1 is “3”. It must be 0, 1 or 2'],
  [{ ground: '3, 0' }, 'The ground type is “3”'],
])('%j is reported as "%s"', (sections, expectedText) => {
  expect(describeFailure(createMaaText(sections))).toContain(expectedText);
});

test('a segmentation that would take seconds to build is refused', () => {
  const wires = Array.from({ length: 2000 }, (_, x) => `${x}, 0, 0, ${x}, 9e5, 0, 0.001, -1`);
  expect(describeFailure(createMaaText({ wires, segmentation: '1000000, 1, 1.01, 2' }))).toContain(
    'Too many segments',
  );
});

test.each([
  ['before a row', DIPOLE_WIRE_ROW, 'line 5, before wire 1'],
  ['inside a row', '0.001', 'line 6, before wire 1'],
  ['after a header', '1, 0\r', 'line 7, before the source count'],
])('a file that stops %s is reported as cut off', (_name, nextText, expectedText) => {
  expect(describeFailure(createMaaText().split(nextText)[0])).toContain(
    `This file is cut off. It stops at ${expectedText}`,
  );
});

test.each([
  ['This file is empty', ' \r\n'],
  ['This is not a text file', 'PK\x03\x04\x14\0\0\0'],
  ['This is a NEC file', 'CM Dipole\nCE\nGW 1 21 0 -5 0 0 5 0 0.001\nGE 0\nEN'],
  ['This is a measurement', '! NanoVNA\n# Hz S RI R 50\n7000000 0.1 0.2'],
  ['This is a Wirelobe backup', '{"format":"wirelobe-backup"}'],
  ['This is not a .maa file', '<html>\n<body>Not found</body>\n</html>'],
])('another kind of file is reported as "%s"', (expectedTitle, text) => {
  expect(describeFailure(text)).toContain(expectedTitle);
});

test('the excerpt marks the faulty field, not an earlier one with the same text', () => {
  const { excerpt } = catchError(() => importMaaText(createMaaText({ loads: ['w1b3, 3, 50, 0'] })));
  expect(excerpt).toMatchObject({ lineNumber: 12, startIndex: 6, endIndex: 7 });
});

test('the line number counts blank lines', () => {
  expect(describeFailure(`\n\n${createMaaText({ frequency: 'x' })}`)).toContain('Line 5');
});

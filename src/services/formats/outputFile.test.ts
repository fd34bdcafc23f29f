import { createFileName } from './outputFile';

test.each([
  ['20 m Yagi', '20 m Yagi.maa'],
  ['Диполь 14.2', 'Диполь 14.2.maa'],
  ['5/8 wave, 4:1 balun', '5-8 wave, 4-1 balun.maa'],
  ['../../config', 'config.maa'],
  ['Two\nlines', 'Two lines.maa'],
  ['CON', 'CON-.maa'],
  ['???', 'Antenna.maa'],
])('the name %j gives the file name %j', (name, expectedFileName) => {
  expect(createFileName(name, 'maa')).toBe(expectedFileName);
});

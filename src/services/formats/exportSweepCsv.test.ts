import { exportSweepCsv } from './exportSweepCsv';

const POINT = { frequencyMHz: 14.2, zR: 72.1234567, zX: -5, swr: 1.45, gainDbi: 2.14, fbDb: 0 };

function exportLines(point) {
  return new TextDecoder().decode(exportSweepCsv('=Dipole', [point]).bytes).split('\n');
}

test('the file has a header with units and one row per point', () => {
  expect(exportLines(POINT)).toEqual([
    'Frequency (MHz),R (ohm),X (ohm),SWR,Gain (dBi),F/B (dB)',
    '14.2,72.1235,-5,1.45,2.14,0',
    '',
  ]);
});

test('a figure that was not calculated is an empty cell', () => {
  expect(exportLines({ ...POINT, gainDbi: null, fbDb: null })[1]).toBe('14.2,72.1235,-5,1.45,,');
});

import { buildCoil } from '../../../../test/support/editorModels';
import { computeLoadImpedance } from '../../rf/loadImpedance';
import { computeResonanceMHz, convertLoad } from './loadEdits';

test.each([120, -120])('a fixed 10 + j(%d) Ω becomes series components of that impedance', x => {
  const load = { wireIndex: 0, positionPct: 50, type: 'RX', r: 10, x };
  const converted = convertLoad(load, 'series', { frequencyMHz: 7, zR: 10, zX: x });
  expect(computeLoadImpedance(converted, 7).sub(10, x).abs()).toBeLessThan(1e-9);
});

test('the classic W3DZZ trap of 8.2 µH and 60 pF resonates in the 40 m band', () => {
  expect(computeResonanceMHz({ ...buildCoil(0), l: 8.2, c: 60 })).toBeCloseTo(7.175, 3);
});

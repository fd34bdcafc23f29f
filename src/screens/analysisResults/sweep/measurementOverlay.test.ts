import { range } from 'd3-array';
import { DEFAULT_ENVIRONMENT } from '../../../services/model/defaults';
import { clipOverlay, createMeasurementOverlay, sampleOverlay } from './measurementOverlay';

/** 13 to 15 MHz in steps of 1 kHz, matched to 50 Ω at 14 MHz. */
const MEASUREMENT = {
  type: 'sweep',
  fileName: 'garden.s1p',
  points: range(-1000, 1001).map(offsetKHz => ({
    frequencyMHz: 14 + offsetKHz / 1000,
    zR: 50,
    zX: offsetKHz / 10,
  })),
};

test('an end-fed measured through its transformer is drawn against 50 Ω', () => {
  const environment = { ...DEFAULT_ENVIRONMENT, refImpedanceOhm: 2450 };
  expect(sampleOverlay(createMeasurementOverlay(MEASUREMENT, environment), 14).swr).toBe(1);
});

test('a dense file is thinned for drawing', () => {
  const overlay = createMeasurementOverlay(MEASUREMENT, DEFAULT_ENVIRONMENT);
  expect(clipOverlay(overlay, { startMHz: 13, stopMHz: 15 }).points).toHaveLength(401);
});

test('a minimum outside the chart gets no arrow', () => {
  const overlay = createMeasurementOverlay(MEASUREMENT, DEFAULT_ENVIRONMENT);
  expect(clipOverlay(overlay, { startMHz: 14.1, stopMHz: 15 }).minimumMHz).toBeNull();
});

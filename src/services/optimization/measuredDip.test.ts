import { range } from 'd3-array';
import { DEFAULT_ENVIRONMENT } from '../model/defaults';
import { findMeasuredDip } from './measuredDip';

const environment = { ...DEFAULT_ENVIRONMENT, frequencyMHz: 7.1 };

/** A series resonant circuit, whose SWR minimum is exactly at resonanceMHz. */
function createPoint(frequencyMHz, resonanceMHz, qualityFactor = 12) {
  const detuning = frequencyMHz / resonanceMHz - resonanceMHz / frequencyMHz;
  return { frequencyMHz, zR: 65, zX: 65 * qualityFactor * detuning };
}

function findDip(points, changes = {}) {
  const measurement = { type: 'sweep', fileName: 'sweep.s1p', points };
  return findMeasuredDip(measurement, { ...environment, ...changes });
}

test('a typed frequency is the minimum', () => {
  const dip = findMeasuredDip({ type: 'swrMinimum', frequencyMHz: 6.9 }, environment);
  expect(dip).toEqual({ status: 'found', frequencyMHz: 6.9 });
});

test('a minimum between the samples of a coarse sweep is interpolated', () => {
  const points = range(1, 30, 0.29).map(frequencyMHz => createPoint(frequencyMHz, 6.937));
  expect(Math.abs(findDip(points).frequencyMHz - 6.937)).toBeLessThan(0.007);
});

test('a shallow minimum in a sweep of one band is found', () => {
  const points = range(7, 7.2, 0.002).map(frequencyMHz => createPoint(frequencyMHz, 7.03));
  expect(findDip(points).frequencyMHz).toBeCloseTo(7.03, 3);
});

test('noise does not create a minimum nearer to the design frequency', () => {
  const points = range(6.5, 7.5, 0.0025).map((frequencyMHz, index) => {
    const point = createPoint(frequencyMHz, 6.937);
    return { ...point, zR: point.zR + Math.sin(index ** 2), zX: point.zX + Math.cos(index ** 3) };
  });
  expect(Math.abs(findDip(points).frequencyMHz - 6.937)).toBeLessThan(0.01);
});

test('a multiband sweep gives the minimum nearest to the design frequency', () => {
  const points = range(5, 16, 0.02).map(frequencyMHz =>
    frequencyMHz < 10
      ? createPoint(frequencyMHz, 6.95)
      : { ...createPoint(frequencyMHz, 14.05), zR: 50 },
  );
  expect(findDip(points).frequencyMHz).toBeCloseTo(6.95, 2);
});

test('a sweep that is still falling at its end has no minimum', () => {
  const points = range(7, 7.2, 0.002).map(frequencyMHz => createPoint(frequencyMHz, 6.8));
  expect(findDip(points)).toEqual({ status: 'noMinimum' });
});

test('an end-fed measured through its transformer is judged at 50 Ω', () => {
  const points = range(6.5, 7.5, 0.01).map(frequencyMHz => createPoint(frequencyMHz, 6.95));
  expect(findDip(points, { refImpedanceOhm: 2450 }).frequencyMHz).toBeCloseTo(6.95, 2);
});

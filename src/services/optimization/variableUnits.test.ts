import { cross } from 'd3-array';
import { getWavelengthM } from '../model/wavelength';
import { createUnits } from '../units/quantities';
import { formatQuantity } from '../units/quantity';
import { getSliderScale } from './variableUnits';

function getHalfWaveScale(lengthUnit, frequencyMHz) {
  const variable = { kind: 'length', value: getWavelengthM(frequencyMHz) / 2 };
  return getSliderScale(variable, createUnits({ lengthUnit, gainUnit: 'dBi' }), frequencyMHz);
}

test('a 2 m element has steps of 1 mm and a tick every 5 mm', () => {
  expect(getHalfWaveScale('metric', 145)).toMatchObject({ step: 0.001, tickInterval: 0.005 });
});

test.each(cross(['metric', 'imperial'], [0.137, 7.1, 223, 435, 2437]))(
  'every %s step at %d MHz changes the displayed length',
  (lengthUnit, frequencyMHz) => {
    const { quantity, step } = getHalfWaveScale(lengthUnit, frequencyMHz);
    const texts = [500, 501, 502, 503].map(stepCount => formatQuantity(quantity, stepCount * step));
    expect(new Set(texts).size).toBe(4);
  },
);

test('a resistance of 0 has a step', () => {
  const units = createUnits({ lengthUnit: 'metric', gainUnit: 'dBi' });
  expect(getSliderScale({ kind: 'impedance', value: 0 }, units, 7.1).step).toBe(0.1);
});

import Complex from 'complex.js';
import fc from 'fast-check';
import { designLNetworks, designQuarterWaveLine, isAlreadyMatched } from './matching';

const createLoad = (zR, zX) => ({ zR, zX, frequencyMHz: 7 });

function getComponentImpedance(component, frequencyMHz) {
  const angularFrequency = 2 * Math.PI * frequencyMHz * 1e6;
  return component.type === 'inductor'
    ? new Complex(0, angularFrequency * component.inductanceUh * 1e-6)
    : new Complex(0, angularFrequency * component.capacitancePf * 1e-12).inverse();
}

function computeInputImpedance({ series, shunt, shuntSide }, { zR, zX, frequencyMHz }) {
  const addSeries = impedance =>
    series ? impedance.add(getComponentImpedance(series, frequencyMHz)) : impedance;
  const addShunt = impedance =>
    shunt
      ? impedance.inverse().add(getComponentImpedance(shunt, frequencyMHz).inverse()).inverse()
      : impedance;
  const load = new Complex(zR, zX);
  return shuntSide === 'load' ? addSeries(addShunt(load)) : addShunt(addSeries(load));
}

const createDecimalArbitrary = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
const loadArbitrary = fc.record({
  zR: fc.oneof(createDecimalArbitrary(0.01, 100), createDecimalArbitrary(100, 10_000)),
  zX: fc.oneof(createDecimalArbitrary(-100, 100), createDecimalArbitrary(-10_000, 10_000)),
  frequencyMHz: createDecimalArbitrary(0.01, 3000),
});

test('every network presents the source impedance within 0.1%', () => {
  const property = fc.property(
    loadArbitrary,
    createDecimalArbitrary(1, 1000),
    (load, sourceOhm) => {
      const networks = designLNetworks(load, sourceOhm);
      expect(networks.length).toBeGreaterThanOrEqual(2);
      for (const network of networks) {
        expect(computeInputImpedance(network, load).sub(sourceOhm).abs()).toBeLessThan(
          0.001 * sourceOhm,
        );
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('the low-pass network for 25 Ω at 7 MHz is 0.568 µH and 455 pF', () => {
  expect(designLNetworks(createLoad(25, 0), 50)[0]).toEqual({
    series: { type: 'inductor', inductanceUh: expect.closeTo(0.568, 3) },
    shunt: { type: 'capacitor', capacitancePf: expect.closeTo(455, 0) },
    shuntSide: 'source',
    qualityFactor: 1,
  });
});

test('a load outside both unit circles of the Smith chart has four networks', () => {
  expect(designLNetworks(createLoad(20, 80), 50)).toHaveLength(4);
});

test('the Q of a network is at least that of its load', () => {
  const networks = designLNetworks(createLoad(2, -1000), 50);
  expect(networks.map(network => network.qualityFactor)).toEqual([500, 500, 500, 500]);
});

test('a load with the source resistance has exactly one series-only network', () => {
  const networks = designLNetworks(createLoad(50, 30), 50).filter(
    network => network.shunt === null,
  );
  expect(networks).toMatchObject([{ series: { type: 'capacitor' } }]);
});

test('a load with the source conductance has exactly one shunt-only network', () => {
  const networks = designLNetworks(createLoad(25, -25), 50).filter(
    network => network.series === null,
  );
  expect(networks).toMatchObject([{ shunt: { type: 'inductor' } }]);
});

test.each([
  [50, 0, true],
  [50, 1, false],
  [51, 0, false],
])('%d + j%d Ω is already matched to 50 Ω: %s', (zR, zX, expected) => {
  expect(isAlreadyMatched(createLoad(zR, zX), 50)).toBe(expected);
});

test('the quarter-wave line between 25 Ω and 50 Ω has 35.36 Ω', () => {
  expect(designQuarterWaveLine(createLoad(25, 0), 50)).toMatchObject({
    impedanceOhm: expect.closeTo(35.36, 2),
    series: null,
  });
});

test('the quarter-wave line cancels −j44 Ω at 7 MHz with 1 µH', () => {
  expect(designQuarterWaveLine(createLoad(25, -44), 50).series).toEqual({
    type: 'inductor',
    inductanceUh: expect.closeTo(1, 2),
  });
});

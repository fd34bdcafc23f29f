import { CABLE_TYPES, getCableLossDbPer100m, isCableLossEstimate } from './cables';

const getCable = id => CABLE_TYPES.find(cable => cable.id === id);

const FREQUENCIES_MHZ = [0.1, 3.6, 14.2, 145, 435, 2400];

// The loss curves of docs/tools.md, evaluated directly at FREQUENCIES_MHZ.
test.each([
  ['rg-58-stranded', [0.55, 2.74, 5.99, 22.02, 42.91, 139.25]],
  ['rg-213', [0.19, 1.07, 2.18, 7.53, 14.41, 49.0]],
  ['ecoflex-10', [0.15, 0.68, 1.44, 4.92, 8.93, 23.6]],
  ['lmr-400', [0.14, 0.77, 1.53, 4.96, 8.74, 21.7]],
  ['450-ohm-window-line', [0.82, 0.84, 0.94, 2.43, 4.82, 16.63]],
])('the interpolated loss of %s is within 2%% of its curve', (id, expectedLosses) => {
  const relativeErrors = FREQUENCIES_MHZ.map((frequencyMHz, index) =>
    Math.abs(getCableLossDbPer100m(getCable(id), frequencyMHz) / expectedLosses[index] - 1),
  );
  expect(Math.max(...relativeErrors)).toBeLessThan(0.02);
});

test.each(CABLE_TYPES)('the table of $id spans 0.01 to 3000 MHz', ({ lossDbPer100mAt }) => {
  expect([lossDbPer100mAt[0].mhz, lossDbPer100mAt.at(-1).mhz]).toEqual([0.01, 3000]);
});

test.each([
  ['rg-58-stranded', 0.5, true],
  ['rg-58-stranded', 14.2, false],
  ['rg-58-stranded', 2400, true],
  ['600-ohm-open-wire', 14.2, true],
])('the loss of %s at %d MHz is an estimate: %s', (id, frequencyMHz, expected) => {
  expect(isCableLossEstimate(getCable(id), frequencyMHz)).toBe(expected);
});

import { computeAntennaSwr, computeLineLoss, computeMaxRadioSwr } from './lineLoss';

const HALF_POWER_DB = 3.0103;

test('a matched line has no additional loss', () => {
  expect(computeLineLoss(0.9, 1, 100)).toMatchObject({ additionalLossDb: 0, totalLossDb: 0.9 });
});

test('a half-power line with SWR 3 at the antenna delivers 40%', () => {
  // a = 2 and |Γ| = 1/2, so the loss ratio is (4 − 1/4) / (2 · 3/4) = 2.5.
  expect(computeLineLoss(HALF_POWER_DB, 3, 100).antennaPowerW).toBeCloseTo(40, 3);
});

test('the delivered and lost powers sum to the transmit power', () => {
  const { antennaPowerW, matchedLossW, additionalLossW } = computeLineLoss(1.98, 2.5, 100);
  expect(antennaPowerW + matchedLossW + additionalLossW).toBeCloseTo(100, 9);
});

test('3 dB of cable with SWR 2 at the radio loses 5.0 dB', () => {
  expect(computeLineLoss(3, computeAntennaSwr(2, 3), 100).totalLossDb).toBeCloseTo(5.0, 1);
});

test('an open half-power line reads SWR 3 at the radio', () => {
  expect(computeMaxRadioSwr(HALF_POWER_DB)).toBeCloseTo(3, 4);
});

test('a matched loss of 5000 dB gives a finite total', () => {
  expect(computeLineLoss(5000, 3, 100).totalLossDb).toBeCloseTo(5001.25, 2);
});

import { max, range } from 'd3-array';
import { buildSource } from '../../../../test/support/editorModels';
import {
  buildDipoleRow,
  buildIdealModel,
  changeEnvironment,
  ignoreProgress,
  importReferenceModel,
  runAnalysis,
  solveOnce,
} from '../../../../test/support/solverModels';
import { findPeak } from './peakSearch';

const BENT_LONG_WIRE = buildIdealModel(
  [
    [0, 0, 0, 3, 2, 1],
    [3, 2, 1, 5, -1, 0.5],
  ],
  { sources: [buildSource(0, 7)] },
);

const raiseOverSoil = (model, groundHeightM) =>
  changeEnvironment(model, { groundType: 'real', groundHeightM });

test.each([
  ['a bent long wire', BENT_LONG_WIRE],
  ['a bent long wire over soil', raiseOverSoil(BENT_LONG_WIRE, 2)],
  ['a bent long wire far above soil', raiseOverSoil(BENT_LONG_WIRE, 9)],
  ['a vertical antenna far above soil', raiseOverSoil(importReferenceModel('j-pole-2m'), 14)],
])('no direction of a 1° grid exceeds the peak of %s', (_, model) => {
  const { farField } = solveOnce(model);
  const gridPeakW = max(range(farField.hasGround ? 0 : -90, 91), elevationDeg =>
    max(range(360), azimuthDeg => farField.computeEirpW(elevationDeg, azimuthDeg)),
  );
  expect(findPeak(farField, ignoreProgress).eirpW).toBeGreaterThan(0.998 * gridPeakW);
});

test('a dipole 30 λ over perfect ground gains 6 dB, although its lobes are 1° apart', () => {
  const model = buildIdealModel([buildDipoleRow(0.475)], {
    groundType: 'perfect',
    groundHeightM: 30,
  });
  expect(runAnalysis(model, 'cuts').gainDbi).toBeCloseTo(2.14 + 6.02, 1);
});

test.each([
  ['along Y', buildDipoleRow(0.48), 0],
  ['along X', [-0.24, 0, 0, 0.24, 0, 0], 90],
  ['along Z', [0, 0, -0.24, 0, 0, 0.24], 0],
  ['along a diagonal', [0, 0, 0, 0.28, 0.28, 0.28], 135],
])(
  'the ring of a dipole %s resolves to the horizon and the lowest azimuth',
  (_, row, azimuthMaxDeg) => {
    expect(runAnalysis(buildIdealModel([row]), 'cuts')).toMatchObject({
      elevMaxDeg: 0,
      azimuthMaxDeg,
    });
  },
);

test('a beam toward −X peaks at azimuth 180°', () => {
  const model = buildIdealModel([buildDipoleRow(0.47), [0.17, -0.25, 0, 0.17, 0.25, 0]]);
  expect(runAnalysis(model, 'cuts').azimuthMaxDeg).toBe(180);
});

test('of the equal lobes of a dipole 2 λ over perfect ground, the lowest is the peak', () => {
  const model = buildIdealModel([buildDipoleRow(0.475)], {
    groundType: 'perfect',
    groundHeightM: 2,
  });
  // The first lobe is at asin(λ / 4h) = 7.2°.
  expect(runAnalysis(model, 'cuts').elevMaxDeg).toBe(7);
});

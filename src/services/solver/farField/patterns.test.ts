import { buildSource } from '../../../../test/support/editorModels';
import {
  buildDipoleRow,
  buildIdealModel,
  changeEnvironment,
  importReferenceModel,
  runAnalysis,
} from '../../../../test/support/solverModels';
import { DEFAULT_MAA_SETTINGS } from '../../model/maaSettings';
import { MIN_GAIN_DBI } from '../resultTypes';

const DIPOLE = buildIdealModel([buildDipoleRow(0.5, { radiusMm: 0.001 })]);

describe('a half-wave dipole in free space', () => {
  const analysis = runAnalysis(DIPOLE, 'sphere');

  // The textbook pattern is 1.64·(cos(π/2·cos θ) / sin θ)².
  test.each([
    [0, 2.15],
    [30, 0.39],
    [60, -5.43],
  ])('at azimuth %d° has %f dBi', (azimuthDeg, gainDbi) => {
    expect(Math.abs(analysis.patternAz[azimuthDeg] - gainDbi)).toBeLessThan(0.1);
  });

  test('has a finite null off its ends', () => {
    expect(analysis.patternAz[90]).toBe(MIN_GAIN_DBI);
  });

  test('has the textbook beamwidth of 78°', () => {
    expect(Math.abs(analysis.azimuthBeamwidthDeg - 78)).toBeLessThan(1);
  });

  test('has no beamwidth in the plane where it is a circle', () => {
    expect(analysis.elevationBeamwidthDeg).toBeNull();
  });

  test('is horizontally polarised on the horizon', () => {
    const { horizontal, vertical } = analysis.azimuthComponents;
    expect([horizontal[20], vertical[20]]).toEqual([analysis.patternAz[20], MIN_GAIN_DBI]);
  });
});

test.each([
  ['free', 360, 37],
  ['perfect', 181, 19],
])(
  'ground type %s gives %d elevation values and %d rows of the sphere',
  (groundType, valueCount, rowCount) => {
    const { patternEl, sphere } = runAnalysis(
      changeEnvironment(DIPOLE, { groundType, groundHeightM: 1 }),
      'sphere',
    );
    expect([patternEl.length, sphere.leftHand.length]).toEqual([valueCount, 72 * rowCount]);
  },
);

test.each(['yagi-3-element-20m', 'yagi-3-element-at-12m'])(
  'the sphere of %s agrees with its elevation cut, front and back',
  name => {
    const { patternEl, sphere } = runAnalysis(importReferenceModel(name), 'sphere');
    // Row 12 is at elevation 30°, and column 36 at azimuth 180°.
    expect([sphere.total[12 * 72], sphere.total[12 * 72 + 36]]).toEqual([
      expect.closeTo(patternEl[30]),
      expect.closeTo(patternEl[150]),
    ]);
  },
);

test('crossed dipoles in which Y lags X are right-hand upward and left-hand downward', () => {
  const rows = [[-0.24, 0, 0.005, 0.24, 0, 0.005], buildDipoleRow(0.48)];
  const sources = [buildSource(0), { ...buildSource(1), phaseDeg: -90 }];
  const { rightHand, leftHand } = runAnalysis(
    buildIdealModel(rows, { sources }),
    'sphere',
  ).elevationComponents;
  expect(rightHand[90] - leftHand[90]).toBeGreaterThan(25);
  expect(leftHand[270] - rightHand[270]).toBeGreaterThan(25);
});

test.each([
  ['the peak’s elevation over ground', 'yagi-3-element-at-12m', 23],
  ['45° when the peak is at the zenith', 'dipole-40m-at-4m', 45],
  ['the horizon when that is within 0.5 dB of the peak', 'folded-dipole-2m', 0],
])('the azimuth cut is at %s', (_, name, expectedDeg) => {
  expect(runAnalysis(importReferenceModel(name), 'cuts').azimuthCutElevationDeg).toBe(expectedDeg);
});

test('a monopole’s elevation beamwidth ends at the ground, so it is half of 78°', () => {
  const { elevationBeamwidthDeg } = runAnalysis(
    importReferenceModel('vertical-perfect-ground'),
    'cuts',
  );
  expect(Math.abs(elevationBeamwidthDeg - 39)).toBeLessThan(1);
});

test('an antenna more than 2 λ high has a sphere with rows 1° apart', () => {
  const model = changeEnvironment(DIPOLE, { groundType: 'real', groundHeightM: 5.8 });
  expect(runAnalysis(model, 'sphere').sphere.total).toHaveLength(91 * 72);
});

test('a dipole 30 λ high has the envelope of its lobes as its elevation cut', () => {
  const model = changeEnvironment(DIPOLE, { groundType: 'perfect', groundHeightM: 30 });
  const { hasLobeEnvelope, patternEl, gainDbi } = runAnalysis(model, 'cuts');
  expect(hasLobeEnvelope).toBe(true);
  expect(Math.min(...patternEl.slice(1, 180))).toBeCloseTo(gainDbi);
});

test('turning a dipole that fires at the zenith does not change its elevation beamwidth', () => {
  const [alongY, alongX] = [buildDipoleRow(0.48), [-0.24, 0, 0, 0.24, 0, 0]].map(row =>
    runAnalysis(buildIdealModel([row], { groundType: 'perfect', groundHeightM: 0.1 }), 'cuts'),
  );
  expect(alongX.elevationBeamwidthDeg).toBeCloseTo(alongY.elevationBeamwidthDeg);
});

test('a pattern below MIN_GAIN_DBI keeps its shape', () => {
  const model = changeEnvironment(importReferenceModel('small-loop-copper'), {
    frequencyMHz: 0.01,
  });
  const { gainDbi, patternAz } = runAnalysis(model, 'cuts');
  expect(gainDbi).toBeLessThan(MIN_GAIN_DBI);
  expect(Math.min(...patternAz)).toBeLessThan(gainDbi - 40);
});

describe('front/rear', () => {
  const moxon = importReferenceModel('moxon-20m');

  test('includes the lobes beside a deep rear null', () => {
    const { fbDb, frontRearDb } = runAnalysis(moxon, 'cuts');
    expect(frontRearDb).toBeLessThan(fbDb - 10);
  });

  test('equals F/B when the rear sector has no width', () => {
    const maaSettings = { ...DEFAULT_MAA_SETTINGS, rearAzimuthDeg: 0, rearElevationDeg: 0 };
    const { fbDb, frontRearDb } = runAnalysis(changeEnvironment(moxon, { maaSettings }), 'cuts');
    expect(frontRearDb).toBeCloseTo(fbDb);
  });
});

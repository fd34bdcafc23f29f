import { importSections } from '../../../test/support/maaFiles';
import { createFormModel } from '../../../test/support/templateModels';
import { analyzeModel } from '../solver/analyzeModel';
import { NO_OP_CONTROL } from '../solver/jobControl';
import {
  findPeakPolarization,
  getPeakDirection,
  getPeakElevationDeg,
  sampleGain,
} from './patternSampling';

function analyzeTemplate(templateId, enteredValues = {}) {
  return analyzeModel(createFormModel(templateId, enteredValues), 'sphere', NO_OP_CONTROL);
}

/** A half-wave dipole along Y: G = 1.64·[cos(π/2·cos ψ) / sin ψ]², at ψ from the wire. */
function computeDipoleGainDbi({ azimuthDeg, elevationDeg }) {
  const cosine = Math.cos((elevationDeg * Math.PI) / 180) * Math.sin((azimuthDeg * Math.PI) / 180);
  return 10 * Math.log10((1.64 * Math.cos((Math.PI / 2) * cosine) ** 2) / (1 - cosine ** 2));
}

describe('sampleGain', () => {
  const dipole = analyzeTemplate('half-wave-dipole');

  test.each([
    { azimuthDeg: 53, elevationDeg: 0, isInterpolated: false },
    { azimuthDeg: 180, elevationDeg: -37, isInterpolated: false },
    { azimuthDeg: 65, elevationDeg: 20, isInterpolated: false },
    { azimuthDeg: 53, elevationDeg: 22, isInterpolated: true },
    { azimuthDeg: -53, elevationDeg: 22, isInterpolated: true },
    { azimuthDeg: 358, elevationDeg: -89, isInterpolated: true },
  ])(
    'matches a dipole within 0.15 dB at $azimuthDeg°, $elevationDeg°',
    ({ isInterpolated, ...direction }) => {
      const sample = sampleGain(dipole, 'total', direction);
      expect(Math.abs(sample.gainDbi - computeDipoleGainDbi(direction))).toBeLessThan(0.15);
      expect(sample.isInterpolated).toBe(isInterpolated);
    },
  );
});

test.each([
  ['half-wave-dipole', 'horizontal'],
  ['ground-plane', 'vertical'],
  ['helical', 'rightHand'],
])('the peak polarization of %s is %s', (templateId, expectedPolarization) => {
  expect(findPeakPolarization(analyzeTemplate(templateId))).toBe(expectedPolarization);
});

test.each([
  ['X', '-5, 0, 0, 5, 0, 0, 0.001, 10'],
  ['a diagonal', '-4, -3, 0, 4, 3, 0, 0.001, 10'],
])('a dipole along %s that fires at the zenith is horizontally polarized', (_, wireRow) => {
  const model = importSections({ wires: [wireRow], ground: '1, 2.5, 0, 50, 120, 60, 0' });
  expect(findPeakPolarization(analyzeModel(model, 'sphere', NO_OP_CONTROL))).toBe('horizontal');
});

describe('a dipole 6 λ above ground', () => {
  const analysis = analyzeTemplate('half-wave-dipole', { frequencyMHz: 149.9, groundHeightM: 12 });

  test('has its peak at asin(λ / 4h)', () => {
    expect(getPeakElevationDeg(analysis)).toBeCloseTo(2.39, 1);
  });

  test.each([2, 7, 9])('has no step in gain beside the elevation cut at %d°', elevationDeg => {
    const onCut = sampleGain(analysis, 'total', { azimuthDeg: 0, elevationDeg });
    const besideCut = sampleGain(analysis, 'total', { azimuthDeg: 1, elevationDeg });
    expect(besideCut.gainDbi).toBeCloseTo(onCut.gainDbi, 1);
  });
});

describe('a vertical 30 λ above ground', () => {
  const analysis = analyzeTemplate('ground-plane', { frequencyMHz: 435, groundHeightM: 21 });

  test('has its peak gain within 1 dB where the cursor starts', () => {
    const { gainDbi } = sampleGain(analysis, 'total', getPeakDirection(analysis));
    expect(Math.abs(gainDbi - analysis.gainDbi)).toBeLessThan(1);
  });

  test('is vertically polarized, although its peak rounds to the null at the horizon', () => {
    expect(findPeakPolarization(analysis)).toBe('vertical');
  });
});

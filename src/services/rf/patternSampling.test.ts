import { createFormModel } from '../../../test/support/templateModels';
import { analyzeModel } from '../solver/analyzeModel';
import { NO_OP_CONTROL } from '../solver/jobControl';
import { findPeakPolarization, sampleGain } from './patternSampling';

function analyzeTemplate(templateId) {
  return analyzeModel(createFormModel(templateId, {}), 'sphere', NO_OP_CONTROL);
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

import { BALUN_FEED } from '../feeds';
import { defineQuadBeam } from './quadBeam';

// The high-gain regression of L. B. Cebik, W4RNL: wavelengths as polynomials in log₁₀ d.
const REFLECTOR = [0.0037333333333, 0.05362962963, 0.29275555556, 0.7424529101, 1.814412698];
const DRIVEN = [0.000266666667, 0.00506666667, 0.03633333333, 0.1221904762, 1.183285714];
const DIRECTOR = [-0.00266666667, -0.033244444444, -0.1550666667, -0.3222793651, 0.7283809524];
const REFLECTOR_SPACING = [
  0.00033333333, 0.004837037037, 0.02552777778, 0.05643756614, 0.2191230159,
];
const DIRECTOR_SPACING = [
  -0.002333333333, -0.03128148148, -0.15586111111, -0.3417669312, -0.05499206349,
];

export const quad3ElementTemplate = defineQuadBeam({
  id: 'quad-3-element',
  name: '3-element quad',
  description: 'More gain, 50 Ω feed',

  getFeed: () => BALUN_FEED,

  computeLoops: evaluateFit => [
    { perimeter: evaluateFit(REFLECTOR), spacing: 0 },
    { perimeter: evaluateFit(DRIVEN), spacing: evaluateFit(REFLECTOR_SPACING) },
    { perimeter: evaluateFit(DIRECTOR), spacing: evaluateFit(DIRECTOR_SPACING) },
  ],
});

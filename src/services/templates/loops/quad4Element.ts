import { BALUN_FEED } from '../feeds';
import { defineQuadBeam } from './quadBeam';

// The regression of L. B. Cebik, W4RNL: wavelengths as polynomials in log₁₀ d.
// The four loop polynomials give half a side, which is an eighth of the perimeter.
const REFLECTOR = [0.0002666666667, 0.004237037037, 0.02554444444, 0.07158756614, 0.2119230159];
const DRIVEN = [-0.00018, -0.002359259259, -0.01090277778, -0.01971296296, 0.1174938889];
const DIRECTOR_1 = [-0.0002, -0.002525925926, -0.01182777778, -0.02473915344, 0.1008246032];
const DIRECTOR_2 = [-0.0006, -0.009059259259, -0.04912777778, -0.1152343915, 0.01678174603];
const BOOM_LENGTH = [0.0026666666667, 0.036888888889, 0.177, 0.3386587302, 1.046738095];
const DRIVEN_POSITION = 0.1635;
const DIRECTOR_1_POSITION = 0.481;

export const quad4ElementTemplate = defineQuadBeam({
  id: 'quad-4-element',
  name: '4-element quad',
  description: 'Most gain, longest boom',

  getFeed: () => BALUN_FEED,

  computeLoops: evaluateFit => [
    { perimeter: 8 * evaluateFit(REFLECTOR), spacing: 0 },
    { perimeter: 8 * evaluateFit(DRIVEN), spacing: DRIVEN_POSITION },
    { perimeter: 8 * evaluateFit(DIRECTOR_1), spacing: DIRECTOR_1_POSITION - DRIVEN_POSITION },
    {
      perimeter: 8 * evaluateFit(DIRECTOR_2),
      spacing: evaluateFit(BOOM_LENGTH) - DIRECTOR_1_POSITION,
    },
  ],
});

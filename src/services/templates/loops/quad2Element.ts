import { QUARTER_WAVE_LINE_FEED } from '../feeds';
import { defineQuadBeam } from './quadBeam';

// The regression of L. B. Cebik, W4RNL: wavelengths as polynomials in log₁₀ d.
const REFLECTOR = [0.003173333333, 0.0508237037, 0.3081977778, 0.8663851852, 2.040064444];
const DRIVEN = [0.00336, 0.04966518519, 0.2731955556, 0.6716364021, 1.644147937];
const SPACING = [-0.003, -0.03551851852, -0.1553055556, -0.2902116402, -0.02540079365];

export const quad2ElementTemplate = defineQuadBeam({
  id: 'quad-2-element',
  name: '2-element quad',
  description: 'A loop with a reflector',

  getFeed: () => QUARTER_WAVE_LINE_FEED,

  computeLoops: evaluateFit => [
    { perimeter: evaluateFit(REFLECTOR), spacing: 0 },
    { perimeter: evaluateFit(DRIVEN), spacing: evaluateFit(SPACING) },
  ],
});

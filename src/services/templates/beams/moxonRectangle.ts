import { drawLength } from '../../drawing/dimensions';
import type { Polyline } from '../../drawing/drawing';
import { evaluatePolynomial } from '../designCurves';
import type { Point } from '../elements';
import { BALUN_FEED } from '../feeds';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { getWireScale } from '../wireFormulas';

// The regression of L. B. Cebik, W4RNL: wavelengths as polynomials in log₁₀ d.
const WIDTH = [-0.0008571428571, -0.009571428571, 0.3398571429];
const DRIVEN_TAIL = [-0.002142857143, -0.02035714286, 0.008285714286];
const GAP = [0.001809523381, 0.01780952381, 0.05164285714];
const REFLECTOR_TAIL = [0.001, 0.07178571429];

/** The smallest gap in the drawing, as a fraction of the width. */
const MIN_DRAWN_GAP = 0.05;

/** A U seen from above, from its left tip to its right tip. */
function createU(widthM: number, backM: number, tipM: number): Polyline {
  const cornerM = widthM / 2;
  return [
    [-cornerM, tipM],
    [-cornerM, backM],
    [cornerM, backM],
    [cornerM, tipM],
  ];
}

export const moxonRectangleTemplate = defineTemplate({
  id: 'moxon-rectangle',
  name: 'Moxon rectangle',
  shortName: 'Moxon',
  description: 'Compact, direct 50 Ω feed',
  groupId: 'beams',
  defaultFrequencyMHz: 14.2,
  bandRangeMHz: [3.5, 2500],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-5, 1e-2],
  heightReference: 'the wires',
  offersInsulation: true,
  isDrawnFromAbove: true,

  getFeed: () => BALUN_FEED,

  computeVariables(parameters) {
    const { wavelengthM, wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    const evaluateFit = (fit: number[]): number =>
      evaluatePolynomial(fit, Math.log10(relativeDiameter));
    return {
      widthM: defineLength('Width', evaluateFit(WIDTH) * wireWavelengthM),
      drivenTailM: defineLength('Driven tail', evaluateFit(DRIVEN_TAIL) * wireWavelengthM),
      gapM: defineSpacing('Gap', evaluateFit(GAP) * wavelengthM),
      reflectorTailM: defineLength('Reflector tail', evaluateFit(REFLECTOR_TAIL) * wireWavelengthM),
    };
  },

  getLengthCorrection: () => ({
    variableId: 'widthM',
    partName: 'the long side of both elements',
    partCount: 1,
  }),

  createElements({ widthM, drivenTailM, gapM, reflectorTailM }) {
    const frontM = (drivenTailM + gapM + reflectorTailM) / 2;
    const createPoints = (backM: number, tipM: number): Point[] =>
      createU(widthM, backM, tipM).map(([y, x]) => [x, y, 0]);
    return [
      {
        name: 'Driven element',
        points: createPoints(frontM, frontM - drivenTailM),
        source: { wireIndex: 1, positionPct: 50 },
      },
      { name: 'Reflector', points: createPoints(-frontM, reflectorTailM - frontM) },
    ];
  },

  createDrawing({ widthM, drivenTailM, gapM, reflectorTailM }) {
    const drivenTipM = reflectorTailM + Math.max(gapM, MIN_DRAWN_GAP * widthM);
    const frontM = drivenTipM + drivenTailM;
    const driven = createU(widthM, frontM, drivenTipM);
    const reflector = createU(widthM, 0, reflectorTailM);
    return {
      wires: [driven, reflector],
      sources: [[0, frontM]],
      captions: [
        { text: 'Driven element', point: [0, frontM], side: 'bottom' },
        { text: 'Reflector', point: [0, 0], side: 'top' },
      ],
      dimensions: [
        drawLength('Width', widthM, 'top', [driven[1], driven[2]]),
        drawLength('Driven tail', drivenTailM, 'right', [driven[2], driven[3]]),
        drawLength('Gap', gapM, 'right', [driven[3], reflector[3]]),
        drawLength('Reflector tail', reflectorTailM, 'right', [reflector[3], reflector[2]]),
        drawLength('Depth', drivenTailM + gapM + reflectorTailM, 'left', [driven[1], reflector[1]]),
      ],
    };
  },
});

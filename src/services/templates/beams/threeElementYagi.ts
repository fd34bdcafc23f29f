import { interpolateTable } from '../designCurves';
import { BALUN_FEED } from '../feeds';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { computeDipoleFactor, getWireScale } from '../wireFormulas';
import { BOOM_FIELDS, computeBoomCorrectionM, type BoomParameters } from './boom';
import {
  createShortYagiDrawing,
  createYagiElements,
  DRIVEN_HALF_CORRECTION,
  type YagiElement,
} from './yagiElements';

type VariableId = 'reflectorM' | 'drivenM' | 'directorM' | 'reflectorSpacingM' | 'directorSpacingM';

/** The wideband 50 Ω design of L. B. Cebik, W4RNL, in wavelengths against log₁₀ d. */
const LOG_DIAMETERS = [-3.5, -3.25, -3, -2.75, -2.5, -2.25, -2];
const REFLECTOR_HALF_LENGTHS = [0.2523, 0.2526, 0.253, 0.2534, 0.2545, 0.2589, 0.263];
const DRIVEN_HALF_LENGTHS = [0.2409, 0.2394, 0.238, 0.2367, 0.2355, 0.2345, 0.238];
const DIRECTOR_HALF_LENGTHS = [0.2234, 0.2198, 0.216, 0.2135, 0.2104, 0.2076, 0.206];
const DRIVEN_POSITIONS = [0.151, 0.1565, 0.162, 0.1765, 0.197, 0.222, 0.267];
const DIRECTOR_POSITIONS = [0.2815, 0.2935, 0.305, 0.3199, 0.3378, 0.36, 0.382];

function listElements(values: Record<VariableId, number>): YagiElement[] {
  const { reflectorSpacingM, directorSpacingM } = values;
  return [
    { name: 'Reflector', lengthM: values.reflectorM, positionM: 0 },
    { name: 'Driven element', lengthM: values.drivenM, positionM: reflectorSpacingM },
    {
      name: 'Director',
      lengthM: values.directorM,
      positionM: reflectorSpacingM + directorSpacingM,
    },
  ];
}

export const threeElementYagiTemplate = defineTemplate<BoomParameters, VariableId>({
  id: 'yagi-3-element',
  name: '3-element Yagi',
  shortName: '3-element Yagi',
  description: 'The classic small beam',
  groupId: 'beams',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [7, 1300],
  defaultWireDiameterMm: 6,
  relativeDiameterRange: [1e-5, 1e-2],
  heightReference: 'the boom',
  isDrawnFromAbove: true,
  fields: BOOM_FIELDS,

  getFeed: () => BALUN_FEED,

  getBoomCorrectionM: computeBoomCorrectionM,

  computeVariables(parameters) {
    const { wavelengthM, relativeDiameter } = getWireScale(parameters);
    const interpolateM = (column: number[]): number =>
      interpolateTable(LOG_DIAMETERS, column, Math.log10(relativeDiameter)) * wavelengthM;
    // Elements that are thinner than the table's first column lengthen as a dipole does.
    const thinWireFactor = Math.max(
      1,
      computeDipoleFactor(relativeDiameter) / computeDipoleFactor(10 ** LOG_DIAMETERS[0]),
    );
    const computeLengthM = (halfLengths: number[]): number =>
      2 * thinWireFactor * interpolateM(halfLengths);
    const drivenPositionM = interpolateM(DRIVEN_POSITIONS);
    const directorSpacingM = interpolateM(DIRECTOR_POSITIONS) - drivenPositionM;
    return {
      reflectorM: defineLength('Reflector', computeLengthM(REFLECTOR_HALF_LENGTHS)),
      drivenM: defineLength('Driven element', computeLengthM(DRIVEN_HALF_LENGTHS)),
      directorM: defineLength('Director', computeLengthM(DIRECTOR_HALF_LENGTHS)),
      reflectorSpacingM: defineSpacing('Reflector spacing', drivenPositionM),
      directorSpacingM: defineSpacing('Director spacing', directorSpacingM),
    };
  },

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['drivenM'] }],

  getLengthCorrection: () => DRIVEN_HALF_CORRECTION,

  createElements: values => createYagiElements(listElements(values)),

  createDrawing: (values, parameters) => createShortYagiDrawing(listElements(values), parameters),
});

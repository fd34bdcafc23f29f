import { cumsum, range } from 'd3-array';
import { interpolateTable } from '../designCurves';
import { BALUN_FEED } from '../feeds';
import { defineLength, defineSpacing, defineTemplate, type VariableDefinition } from '../template';
import { getWireScale } from '../wireFormulas';
import { BOOM_FIELDS, computeBoomCorrectionM, type BoomParameters } from './boom';
import {
  createLongYagiDrawing,
  createYagiElements,
  DRIVEN_HALF_CORRECTION,
  type YagiElement,
} from './yagiElements';

type Parameters = BoomParameters & { elementCount: number };

// The design of Günter Hoch, DL6WU, with the curve fits of DL6WU.BAS. Lengths are in wavelengths.
const REFLECTOR_SPACING = 0.2;
/** The gap behind each director. The last applies to all further directors. */
const DIRECTOR_SPACINGS = [
  0.075, 0.18, 0.215, 0.25, 0.28, 0.3, 0.315, 0.33, 0.345, 0.36, 0.375, 0.39, 0.4,
];
const DIRECTOR_CURVES = [
  { relativeDiameter: 0.001, k1: 0.4711, k2: 0.018, k3: 0.08398, k4: 0.965 },
  { relativeDiameter: 0.003, k1: 0.462, k2: 0.01941, k3: 0.08543, k4: 0.9697 },
  { relativeDiameter: 0.005, k1: 0.4538, k2: 0.02117, k3: 0.0951, k4: 1.007 },
  { relativeDiameter: 0.007, k1: 0.4491, k2: 0.02274, k3: 0.08801, k4: 0.9004 },
  { relativeDiameter: 0.01, k1: 0.4421, k2: 0.02396, k3: 0.1027, k4: 1.038 },
  { relativeDiameter: 0.015, k1: 0.4358, k2: 0.02558, k3: 0.1149, k4: 1.034 },
  { relativeDiameter: 0.02, k1: 0.4268, k2: 0.02614, k3: 0.1112, k4: 1.036 },
];
/** The method is meant for booms from about 2.2 λ, which this many elements reach. */
const MIN_UNTRIMMED_ELEMENT_COUNT = 10;

function computeReflectorLength(relativeDiameter: number): number {
  return (1 - 20 / (186.8769 * Math.log(2 / relativeDiameter) - 320)) / 2;
}

function computeDrivenLength(relativeDiameter: number): number {
  return 0.51 * (0.4777 - 1.0522 * relativeDiameter + 0.43363 * relativeDiameter ** -0.014891);
}

/** (k1 − k2·ln n)·(1 − k3·exp(−k4·n)) for director n, interpolated between the diameter curves. */
function computeDirectorLength(directorNumber: number, relativeDiameter: number): number {
  const lengths = DIRECTOR_CURVES.map(
    ({ k1, k2, k3, k4 }) =>
      (k1 - k2 * Math.log(directorNumber)) * (1 - k3 * Math.exp(-k4 * directorNumber)),
  );
  return interpolateTable(
    DIRECTOR_CURVES.map(curve => curve.relativeDiameter),
    lengths,
    relativeDiameter,
  );
}

function listDirectorNumbers({ elementCount }: Parameters): number[] {
  return range(1, elementCount - 1);
}

function listElements(values: Record<string, number>, parameters: Parameters): YagiElement[] {
  const directorNumbers = listDirectorNumbers(parameters);
  const offsetsM = cumsum(directorNumbers, number => values[`director${number}SpacingM`]);
  return [
    { name: 'Reflector', lengthM: values.reflectorM, positionM: 0 },
    { name: 'Driven element', lengthM: values.drivenM, positionM: values.reflectorSpacingM },
    ...directorNumbers.map((number, index) => ({
      name: `Director ${number}`,
      lengthM: values[`director${number}M`],
      positionM: values.reflectorSpacingM + offsetsM[index],
    })),
  ];
}

export const longYagiTemplate = defineTemplate<Parameters, string>({
  id: 'long-yagi',
  name: 'Long Yagi (DL6WU)',
  shortName: 'long Yagi',
  description: '4 to 40 elements',
  groupId: 'beams',
  defaultFrequencyMHz: 432,
  bandRangeMHz: [50, 2500],
  defaultWireDiameterMm: 4,
  relativeDiameterRange: [0.001, 0.02],
  heightReference: 'the boom',
  isDrawnFromAbove: true,
  sketchValues: { elementCount: 8 },
  fields: [
    {
      type: 'number',
      id: 'elementCount',
      label: 'Element count',
      quantity: 'dimensionless',
      getDefault: () => 10,
      getRange: () => ({ minimum: 4, maximum: 40, isInteger: true }),
    },
    ...BOOM_FIELDS,
  ],

  getFeed: () => BALUN_FEED,

  getBoomCorrectionM: computeBoomCorrectionM,

  computeVariables(parameters) {
    const { wavelengthM, relativeDiameter } = getWireScale(parameters);
    const variables: Record<string, VariableDefinition> = {
      reflectorM: defineLength('Reflector', computeReflectorLength(relativeDiameter) * wavelengthM),
      drivenM: defineLength('Driven element', computeDrivenLength(relativeDiameter) * wavelengthM),
      reflectorSpacingM: defineSpacing('Reflector spacing', REFLECTOR_SPACING * wavelengthM),
    };
    for (const number of listDirectorNumbers(parameters)) {
      const lengthM = computeDirectorLength(number, relativeDiameter) * wavelengthM;
      const spacingM =
        DIRECTOR_SPACINGS[Math.min(number, DIRECTOR_SPACINGS.length) - 1] * wavelengthM;
      variables[`director${number}M`] = defineLength(`Director ${number}`, lengthM);
      variables[`director${number}SpacingM`] = defineSpacing(
        `Director ${number} spacing`,
        spacingM,
      );
    }
    return variables;
  },

  getTrimPlan: ({ elementCount }) =>
    elementCount < MIN_UNTRIMMED_ELEMENT_COUNT
      ? [{ goal: 'match', variableIds: ['drivenM', 'director1M'] }]
      : [],

  getLengthCorrection: () => DRIVEN_HALF_CORRECTION,

  createElements: (values, parameters) => createYagiElements(listElements(values, parameters)),

  createDrawing: (values, parameters) =>
    createLongYagiDrawing(listElements(values, parameters), parameters),
});

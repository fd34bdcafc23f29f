import { drawLength } from '../../drawing/dimensions';
import { clampValue } from '../../model/scalars';
import { getWavelengthM } from '../../model/wavelength';
import { FIRST_WIRE_START, type Element } from '../elements';
import { getGroundClearanceM } from '../groundClearance';
import type { CommonParameters } from '../parameterField';
import { projectFromFront } from '../shapes';
import { defineLength, defineTemplate } from '../template';
import { computeDipoleLengthM } from '../wireFormulas';

/** The far end's height is absent while the form validates the feed point's. */
type Parameters = CommonParameters & { farEndHeightM?: number | null };
type VariableId = 'radiatorM' | 'counterpoiseM';

/** The largest difference between the heights of the two ends, in wavelengths. */
const MAX_RISE = 0.43;

/** The radiator keeps its length at any slope, and the counterpoise stays horizontal. */
function createWires(
  { radiatorM, counterpoiseM }: Record<VariableId, number>,
  { groundHeightM, farEndHeightM = null }: Parameters,
): Element[] {
  const isLevel = groundHeightM === null || farEndHeightM === null;
  const heightDifferenceM = isLevel ? 0 : farEndHeightM - groundHeightM;
  const riseM = clampValue(heightDifferenceM, -radiatorM, radiatorM);
  return [
    {
      name: 'Counterpoise',
      points: [
        [0, -counterpoiseM, 0],
        [0, 0, 0],
      ],
    },
    {
      name: 'Radiator',
      points: [
        [0, 0, 0],
        [0, Math.sqrt(radiatorM ** 2 - riseM ** 2), riseM],
      ],
      source: FIRST_WIRE_START,
    },
  ];
}

export const endFedHalfWaveTemplate = defineTemplate<Parameters, VariableId>({
  id: 'end-fed-half-wave',
  name: 'End-fed half-wave',
  shortName: 'end-fed',
  description: 'Fed from one end',
  groupId: 'dipoles',
  defaultFrequencyMHz: 7.1,
  bandRangeMHz: [1.8, 55],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-6, 6e-4],
  heightReference: 'the feed point',
  offersInsulation: true,
  sketchValues: { groundHeightM: 3, farEndHeightM: 9 },
  fields: [
    {
      type: 'number',
      id: 'farEndHeightM',
      label: 'Far end height',
      quantity: 'distance',
      emptyText: 'Level',
      aboveMaximumText: 'The wire would not reach.',
      dependsOnHeight: true,
      isVisible: ({ groundHeightM }) => groundHeightM !== null,
      getDefault: () => null,
      getRange({ frequencyMHz, groundHeightM }) {
        const feedHeightM = groundHeightM ?? 0;
        const maxRiseM = MAX_RISE * getWavelengthM(frequencyMHz);
        const minimum = Math.max(feedHeightM - maxRiseM, getGroundClearanceM(frequencyMHz));
        return { minimum, maximum: feedHeightM + maxRiseM };
      },
    },
  ],

  getFeed: () => ({ refImpedanceOhm: 2450, advice: 'Use a 49:1 transformer.' }),

  computeVariables(parameters) {
    const wavelengthM = getWavelengthM(parameters.frequencyMHz);
    return {
      radiatorM: defineLength('Radiator', 0.973 * computeDipoleLengthM(parameters)),
      counterpoiseM: {
        ...defineLength('Counterpoise', 0.05 * wavelengthM),
        minimum: 0.01 * wavelengthM,
        maximum: 0.25 * wavelengthM,
      },
    };
  },
  getTrimPlan: () => [
    // X = 0 has a second root near 0.444 λ, where R is only 760 Ω.
    { goal: 'minimumSwr', variableIds: ['radiatorM'] },
    // A low wire has too high an impedance, which a shorter counterpoise lowers.
    { goal: 'match', variableIds: ['radiatorM', 'counterpoiseM'], isFallback: true },
  ],
  getLengthCorrection: () => ({ variableId: 'radiatorM', partName: 'the radiator', partCount: 1 }),

  createElements: createWires,

  createDrawing(values, parameters) {
    const [counterpoise, radiator] = createWires(values, parameters).map(projectFromFront);
    const [feedPoint, farEnd] = radiator;
    return {
      wires: [counterpoise, radiator],
      sources: [feedPoint],
      dimensions: [
        drawLength('Radiator', values.radiatorM, 'aligned', radiator),
        drawLength('Counterpoise', values.counterpoiseM, 'bottom', counterpoise),
        ...(farEnd[1] === 0 ? [] : [drawLength('Span', farEnd[0], 'bottom', radiator)]),
      ],
    };
  },
});

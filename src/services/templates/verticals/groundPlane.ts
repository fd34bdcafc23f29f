import { drawLength } from '../../drawing/dimensions';
import { FIRST_WIRE_START, type Element } from '../elements';
import type { CommonParameters } from '../parameterField';
import { createRadials, projectFromSide } from '../shapes';
import { defineLength, defineTemplate } from '../template';
import { computeEndEffect, getWireScale } from '../wireFormulas';

type Parameters = CommonParameters & { radialCount: number; droopDeg: number };
type VariableId = 'radiatorM' | 'radialM' | 'droopDeg';

const DROOP_RANGE = { minimum: 0, maximum: 60 };
/** With less droop, the far radials rise into a dimension line that runs along a radial. */
const MIN_DROOP_FOR_ALIGNED_LINE_DEG = 20;

/** The radiator is last, because a .maa source at a junction belongs to the later wire. */
function createRods(
  { radiatorM, radialM, droopDeg }: Record<VariableId, number>,
  { radialCount }: Parameters,
): Element[] {
  return [
    ...createRadials({ name: 'Radial', count: radialCount, lengthM: radialM, droopDeg, hubZM: 0 }),
    {
      name: 'Radiator',
      points: [
        [0, 0, 0],
        [0, 0, radiatorM],
      ],
      source: FIRST_WIRE_START,
    },
  ];
}

export const groundPlaneTemplate = defineTemplate<Parameters, VariableId>({
  id: 'ground-plane',
  name: 'Ground plane',
  shortName: 'ground plane',
  description: 'Quarter wave with radials',
  groupId: 'verticals',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [7, 2500],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [5e-6, 1e-2],
  heightReference: 'the feed point',
  offersInsulation: true,
  fields: [
    {
      type: 'number',
      id: 'radialCount',
      label: 'Radials',
      quantity: 'dimensionless',
      getDefault: () => 4,
      getRange: () => ({ minimum: 2, maximum: 12, isInteger: true }),
    },
    {
      type: 'number',
      id: 'droopDeg',
      label: 'Radial droop',
      hint: '45° gives about 50 Ω',
      quantity: 'angle',
      getDefault: () => 45,
      getRange: () => DROOP_RANGE,
    },
  ],

  getFeed: () => ({
    advice: 'Connect the coax core to the radiator and its shield to the radials.',
  }),

  // Flat radials give about 22 Ω, and a quarter wave of 37.5 Ω line matches 37.5² ÷ 50 = 28 Ω.
  alternativeFeeds: [
    {
      refImpedanceOhm: 28,
      advice:
        'Feed it through a quarter wave of two 75 Ω coax cables in parallel, shortened by their velocity factor. For a direct 50 Ω feed, droop the radials by 45°.',
    },
  ],
  computeVariables(parameters) {
    const { wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    const radiatorLength = 0.25 - 0.86 * computeEndEffect(relativeDiameter);
    return {
      radiatorM: defineLength('Radiator', radiatorLength * wireWavelengthM),
      radialM: defineLength('Each radial', 0.25 * wireWavelengthM),
      droopDeg: {
        label: 'Radial droop',
        kind: 'angle',
        value: parameters.droopDeg,
        ...DROOP_RANGE,
      },
    };
  },

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['radiatorM'] }],

  getLengthCorrection: () => ({ variableId: 'radiatorM', partName: 'the radiator', partCount: 1 }),

  createElements: createRods,

  createDrawing(values, parameters) {
    const wires = createRods(values, parameters).map(projectFromSide);
    return {
      wires,
      sources: [[0, 0]],
      dimensions: [
        drawLength('Radiator', values.radiatorM, 'left', wires[wires.length - 1]),
        drawLength(
          'Each radial',
          values.radialM,
          values.droopDeg < MIN_DROOP_FOR_ALIGNED_LINE_DEG ? 'bottom' : 'aligned',
          wires[0],
        ),
        { label: 'Radial droop', kind: 'angle', value: values.droopDeg },
      ],
    };
  },
});

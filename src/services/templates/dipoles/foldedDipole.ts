import { drawLength, listLength } from '../../drawing/dimensions';
import { createRectangle } from '../../drawing/outlines';
import { roundToDigits } from '../../model/scalars';
import { FIRST_WIRE_CENTER } from '../elements';
import type { CommonParameters } from '../parameterField';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { computeDipoleFactor, getWavelengthMm, getWireScale } from '../wireFormulas';

type Parameters = CommonParameters & { wireSpacingMm: number };

export const foldedDipoleTemplate = defineTemplate<Parameters, 'lengthM' | 'spacingM'>({
  id: 'folded-dipole',
  name: 'Folded dipole',
  shortName: 'folded dipole',
  description: 'Wider band, 300 Ω feed',
  groupId: 'dipoles',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [3.5, 450],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [5e-6, 5e-3],
  heightReference: 'the lower wire',
  offersInsulation: true,
  fields: [
    {
      type: 'number',
      id: 'wireSpacingMm',
      label: 'Wire spacing',
      hint: 'Centre to centre',
      quantity: 'thickness',
      getDefault: ({ frequencyMHz }) => roundToDigits(0.01 * getWavelengthMm(frequencyMHz), 2),
      getRange: ({ frequencyMHz }) => ({
        minimum: Math.max(0.0002 * getWavelengthMm(frequencyMHz), 1),
        maximum: 0.04 * getWavelengthMm(frequencyMHz),
      }),
    },
  ],

  getMaxWireDiameterMm: ({ wireSpacingMm }) => wireSpacingMm / 3,

  getFeed: () => ({ refImpedanceOhm: 300, advice: 'Use 300 Ω line, or a 4:1 or 6:1 balun.' }),

  computeVariables(parameters) {
    const { wavelengthM, wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    const spacingM = parameters.wireSpacingMm / 1000;
    // Two parallel wires radiate like one wire of diameter √(2·d·s).
    const pairDiameter = Math.sqrt((2 * relativeDiameter * spacingM) / wavelengthM);
    const lengthM = computeDipoleFactor(pairDiameter) * wireWavelengthM - spacingM / 2;
    return {
      lengthM: defineLength('Length', lengthM),
      spacingM: defineSpacing('Spacing', spacingM),
    };
  },

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['lengthM'] }],

  getLengthCorrection: () => ({ variableId: 'lengthM', partName: 'each end', partCount: 2 }),

  createElements({ lengthM, spacingM }) {
    const endM = lengthM / 2;
    return [
      {
        name: 'Folded dipole',
        points: [
          [0, -endM, 0],
          [0, endM, 0],
          [0, endM, spacingM],
          [0, -endM, spacingM],
          [0, -endM, 0],
        ],
        source: FIRST_WIRE_CENTER,
      },
    ];
  },

  createDrawing({ lengthM, spacingM }) {
    const { outline, top, right } = createRectangle([-1, 0], [1, 0.2]);
    return {
      wires: [outline],
      sources: [[0, 0]],
      dimensions: [
        drawLength('Length', lengthM, 'top', top),
        drawLength('Spacing', spacingM, 'right', right),
        listLength('Total wire', 2 * (lengthM + spacingM)),
      ],
    };
  },
});

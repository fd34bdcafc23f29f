import { range } from 'd3-array';
import { drawLength } from '../../drawing/dimensions';
import type { Polyline } from '../../drawing/drawing';
import { getWavelengthM } from '../../model/wavelength';
import { FIRST_WIRE_START, type Element } from '../elements';
import type { CommonParameters } from '../parameterField';
import { defineLength, defineTemplate } from '../template';
import { computeDipoleLengthM } from '../wireFormulas';

type Parameters = CommonParameters & { feedHeightM: number; earthLossOhm: number };

const EARTH_LOSS_RANGE = { minimum: 0, maximum: 50 };

function createGroundSymbol(): Polyline[] {
  const hatching = range(-4, 6).map((index): Polyline => [
    [index / 10, 0],
    [index / 10 - 0.08, -0.1],
  ]);
  return [
    [
      [-0.5, 0],
      [0.5, 0],
    ],
    ...hatching,
  ];
}

export const groundMountedVerticalTemplate = defineTemplate<
  Parameters,
  'radiatorM' | 'earthLossOhm'
>({
  id: 'ground-mounted-vertical',
  name: 'Ground-mounted vertical',
  shortName: 'vertical',
  description: 'Quarter wave, low angle',
  groupId: 'verticals',
  defaultFrequencyMHz: 7.1,
  bandRangeMHz: [1.8, 30],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-8, 1e-2],
  heightReference: 'the earth connection',
  offersInsulation: true,
  fields: [
    // The earth connection stays at z = 0, so the visible height field raises only the feed point.
    {
      type: 'number',
      id: 'groundHeightM',
      label: 'Earth connection',
      quantity: 'distance',
      isVisible: () => false,
      getDefault: () => 0,
      getRange: () => ({ minimum: 0, maximum: 0 }),
    },
    {
      type: 'number',
      id: 'feedHeightM',
      label: 'Height above ground',
      hint: 'To the feed point',
      quantity: 'distance',
      aboveMaximumText: 'Use Ground plane for a raised vertical.',
      getDefault: () => 0,
      getRange: ({ frequencyMHz }) => ({
        minimum: 0,
        maximum: 0.05 * getWavelengthM(frequencyMHz),
      }),
    },
    {
      type: 'number',
      id: 'earthLossOhm',
      label: 'Earth loss',
      hint: 'More radials, less loss',
      quantity: 'impedance',
      getDefault: () => 10,
      getRange: () => EARTH_LOSS_RANGE,
    },
  ],

  getFeed: () => ({ advice: 'Connect the coax shield to as many ground radials as you can lay.' }),

  computeVariables: parameters => ({
    radiatorM: defineLength(
      'Radiator',
      computeDipoleLengthM(parameters) / 2 - parameters.feedHeightM,
    ),
    earthLossOhm: {
      label: 'Earth loss',
      kind: 'impedance',
      value: parameters.earthLossOhm,
      ...EARTH_LOSS_RANGE,
    },
  }),

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['radiatorM'] }],

  getLengthCorrection: () => ({ variableId: 'radiatorM', partName: 'the radiator', partCount: 1 }),

  createElements({ radiatorM, earthLossOhm }, { feedHeightM }) {
    const radiator: Element = {
      name: 'Radiator',
      points: [
        [0, 0, feedHeightM],
        [0, 0, feedHeightM + radiatorM],
      ],
      source: FIRST_WIRE_START,
      // The solver treats an earth connection as perfect, so its loss is a resistor.
      loads: [{ ...FIRST_WIRE_START, type: 'RX', r: earthLossOhm, x: 0 }],
    };
    if (feedHeightM === 0) return [radiator];
    return [
      {
        name: 'Earth lead',
        points: [
          [0, 0, 0],
          [0, 0, feedHeightM],
        ],
      },
      radiator,
    ];
  },

  createDrawing({ radiatorM }) {
    const radiator: Polyline = [
      [0, 0.1],
      [0, 1],
    ];
    return {
      wires: [[[0, 0], ...radiator]],
      sources: [radiator[0]],
      supports: createGroundSymbol(),
      dimensions: [drawLength('Radiator', radiatorM, 'left', radiator)],
    };
  },
});

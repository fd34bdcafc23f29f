import { drawLength } from '../../drawing/dimensions';
import type { DrawingPoint } from '../../drawing/drawing';
import { FIRST_WIRE_START } from '../elements';
import type { CommonParameters } from '../parameterField';
import { defineLength, defineTemplate } from '../template';
import { computeDipoleLengthM } from '../wireFormulas';

type Parameters = CommonParameters & { feedPositionPct: number | null };

/** Where R is about 200 Ω in free space. */
const MATCHED_POSITION_PCT = 20;

export const offCenterFedDipoleTemplate = defineTemplate<Parameters, 'shortLegM' | 'longLegM'>({
  id: 'off-center-fed-dipole',
  name: 'Off-centre-fed dipole',
  shortName: 'off-centre-fed dipole',
  description: 'Works on harmonics',
  groupId: 'dipoles',
  defaultFrequencyMHz: 7.1,
  bandRangeMHz: [1.8, 55],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-6, 2e-3],
  heightReference: 'the wire',
  offersInsulation: true,
  sketchValues: { feedPositionPct: 28 },
  fields: [
    {
      type: 'number',
      id: 'feedPositionPct',
      label: 'Feed position',
      hint: 'From the nearer end',
      quantity: 'percentage',
      emptyText: 'Best match',
      getDefault: () => null,
      getRange: () => ({ minimum: 15, maximum: 40 }),
    },
  ],

  getFeed: () => ({ refImpedanceOhm: 200, advice: 'Use a 4:1 balun.' }),
  alternativeFeeds: [2, 6].map(ratio => ({
    refImpedanceOhm: 50 * ratio,
    advice: `Use a ${ratio}:1 balun. The usual 4:1 leaves the SWR above 2 on this band, but may suit the harmonics better.`,
  })),

  computeVariables(parameters) {
    const lengthM = computeDipoleLengthM(parameters);
    const shortLegM = (lengthM * (parameters.feedPositionPct ?? MATCHED_POSITION_PCT)) / 100;
    return {
      shortLegM: defineLength('Short leg', shortLegM),
      longLegM: defineLength('Long leg', lengthM - shortLegM),
    };
  },

  // An entered position selects the harmonic bands, so trimming leaves the short leg alone.
  getTrimPlan: ({ feedPositionPct }) =>
    feedPositionPct === null
      ? [{ goal: 'match', variableIds: ['longLegM', 'shortLegM'] }]
      : [{ goal: 'resonance', variableIds: ['longLegM'] }],

  getLengthCorrection: () => ({ variableId: 'longLegM', partName: 'the long leg', partCount: 1 }),

  createElements: ({ shortLegM, longLegM }) => [
    {
      name: 'Short leg',
      points: [
        [0, -shortLegM, 0],
        [0, 0, 0],
      ],
    },
    {
      name: 'Long leg',
      points: [
        [0, 0, 0],
        [0, longLegM, 0],
      ],
      source: FIRST_WIRE_START,
    },
  ],

  createDrawing({ shortLegM, longLegM }) {
    const left: DrawingPoint = [-shortLegM, 0];
    const feedPoint: DrawingPoint = [0, 0];
    const right: DrawingPoint = [longLegM, 0];
    return {
      wires: [[left, right]],
      sources: [feedPoint],
      dimensions: [
        drawLength('Total length', shortLegM + longLegM, 'top', [left, right]),
        drawLength('Short leg', shortLegM, 'bottom', [left, feedPoint]),
        drawLength('Long leg', longLegM, 'bottom', [feedPoint, right]),
      ],
    };
  },
});

import { drawLength, listLength } from '../../drawing/dimensions';
import { FIRST_WIRE_CENTER, type Element } from '../elements';
import type { CommonParameters } from '../parameterField';
import { createRadials, projectFromSide } from '../shapes';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { getWireScale } from '../wireFormulas';

type Parameters = CommonParameters & { rodCount: number };
type VariableId = 'coneRodM' | 'discRodM' | 'gapM';

const CONE_DROOP_DEG = 60;

function createRods(
  { coneRodM, discRodM, gapM }: Record<VariableId, number>,
  { rodCount: count }: Parameters,
): { cone: Element[]; disc: Element[] } {
  return {
    cone: createRadials({
      name: 'Cone rod',
      count,
      lengthM: coneRodM,
      droopDeg: CONE_DROOP_DEG,
      hubZM: -gapM,
    }),
    disc: createRadials({ name: 'Disc rod', count, lengthM: discRodM, droopDeg: 0, hubZM: 0 }),
  };
}

export const disconeTemplate = defineTemplate<Parameters, VariableId>({
  id: 'discone',
  name: 'Discone',
  shortName: 'discone',
  description: 'Covers one octave upward',
  groupId: 'verticals',
  defaultFrequencyMHz: 100,
  bandRangeMHz: [28, 1300],
  defaultWireDiameterMm: 4,
  relativeDiameterRange: [1e-4, 2e-3],
  heightReference: 'the disc',
  sketchValues: { rodCount: 8 },
  fields: [
    {
      type: 'number',
      id: 'rodCount',
      label: 'Number of rods',
      hint: 'In the cone, and again in the disc',
      quantity: 'dimensionless',
      getDefault: () => 12,
      getRange: () => ({ minimum: 6, maximum: 16, isInteger: true }),
    },
  ],

  getFeed: () => ({ advice: 'Connect the coax core to the disc and its shield to the cone.' }),

  computeVariables(parameters) {
    const { wavelengthM } = getWireScale(parameters);
    return {
      coneRodM: defineLength('Cone rod', 0.33 * wavelengthM),
      // 0.7 times the radius of the cone's base.
      discRodM: defineLength('Disc rod', 0.1155 * wavelengthM),
      gapM: defineSpacing('Feed gap', 0.008 * wavelengthM),
    };
  },

  createElements(values, parameters) {
    const { cone, disc } = createRods(values, parameters);
    const points = [cone[0].points[0], disc[0].points[0]];
    return [{ name: 'Feed', shape: 'feed', points, source: FIRST_WIRE_CENTER }, ...cone, ...disc];
  },

  createDrawing(values, parameters) {
    // The gap is widened to show the source.
    const rods = createRods({ ...values, gapM: 0.14 * values.coneRodM }, parameters);
    const cone = rods.cone.map(projectFromSide);
    const disc = rods.disc.map(projectFromSide);
    const [hub, [baseRadiusM, baseZM]] = cone[0];
    return {
      wires: [...cone, ...disc, [hub, [0, 0]]],
      sources: [hub],
      dimensions: [
        drawLength('Cone rod', values.coneRodM, 'aligned', [[-baseRadiusM, baseZM], hub]),
        drawLength('Disc rod', values.discRodM, 'top', disc[0]),
        listLength('Cone base diameter', 2 * baseRadiusM),
        listLength('Feed gap', values.gapM),
      ],
    };
  },
});

import { drawLength } from '../../drawing/dimensions';
import { RADIANS_PER_DEGREE } from '../../model/scalars';
import { interpolateTable } from '../designCurves';
import type { Element } from '../elements';
import { BALUN_FEED } from '../feeds';
import type { CommonParameters } from '../parameterField';
import { projectFromFront } from '../shapes';
import { defineLength, defineTemplate } from '../template';
import { computeDipoleLengthM } from '../wireFormulas';

type Parameters = CommonParameters & { apexAngleDeg: number };
type VariableId = 'legM' | 'apexAngleDeg';

const APEX_ANGLE_RANGE = { minimum: 90, maximum: 175 };
/** Resonant length ÷ that of a straight dipole, from NEC-2. */
const LENGTH_TABLE = { anglesDeg: [90, 120, 150, 180], factors: [1.022, 1.009, 1.002, 1] };

function createV({ legM, apexAngleDeg }: Record<VariableId, number>): Element {
  const reachM = legM * Math.sin((apexAngleDeg / 2) * RADIANS_PER_DEGREE);
  const dropM = legM * Math.cos((apexAngleDeg / 2) * RADIANS_PER_DEGREE);
  return {
    name: 'Dipole',
    points: [
      [0, -reachM, -dropM],
      [0, 0, 0],
      [0, reachM, -dropM],
    ],
    source: { wireIndex: 1, positionPct: 0 },
  };
}

export const invertedVTemplate = defineTemplate<Parameters, VariableId>({
  id: 'inverted-v',
  name: 'Inverted V',
  shortName: 'inverted V',
  description: 'A dipole on one mast',
  groupId: 'dipoles',
  defaultFrequencyMHz: 14.2,
  bandRangeMHz: [1.8, 75],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-8, 5e-3],
  heightReference: 'the apex',
  offersInsulation: true,
  fields: [
    {
      type: 'number',
      id: 'apexAngleDeg',
      label: 'Apex angle',
      hint: 'Between the legs',
      quantity: 'angle',
      getDefault: () => 120,
      getRange: () => APEX_ANGLE_RANGE,
    },
  ],

  getFeed: () => BALUN_FEED,

  computeVariables(parameters) {
    const { apexAngleDeg } = parameters;
    const factor = interpolateTable(LENGTH_TABLE.anglesDeg, LENGTH_TABLE.factors, apexAngleDeg);
    return {
      legM: defineLength('Each leg', (factor * computeDipoleLengthM(parameters)) / 2),
      apexAngleDeg: {
        label: 'Apex angle',
        kind: 'angle',
        value: apexAngleDeg,
        ...APEX_ANGLE_RANGE,
      },
    };
  },

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['legM'] }],

  getLengthCorrection: () => ({ variableId: 'legM', partName: 'each leg', partCount: 1 }),

  createElements: values => [createV(values)],

  createDrawing(values) {
    const [left, apex, right] = projectFromFront(createV(values));
    const [reachM, tipZM] = right;
    return {
      wires: [[left, apex, right]],
      sources: [apex],
      supports: [[apex, [0, tipZM - 0.25 * values.legM]]],
      dimensions: [
        drawLength('Each leg', values.legM, 'aligned', [left, apex]),
        drawLength('Span', 2 * reachM, 'bottom', [left, right]),
        drawLength('Drop to the ends', -tipZM, 'right', [apex, right]),
        { label: 'Apex angle', kind: 'angle', value: values.apexAngleDeg },
      ],
    };
  },
});

import { drawLength, listLength } from '../../drawing/dimensions';
import { RADIANS_PER_DEGREE } from '../../model/scalars';
import { interpolateTable } from '../designCurves';
import { FIRST_WIRE_CENTER, type Element, type Point } from '../elements';
import { BALUN_FEED } from '../feeds';
import type { CommonParameters } from '../parameterField';
import { projectFromFront } from '../shapes';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { getWireScale } from '../wireFormulas';

type Parameters = CommonParameters & { apexAngleDeg: number };
type VariableId = 'spanM' | 'gapM' | 'apexAngleDeg';

const APEX_ANGLE_RANGE = { minimum: 30, maximum: 60 };
/** Resonant span in wavelengths, from MININEC. */
const SPAN_TABLE = { anglesDeg: [30, 45, 60], spans: [0.358, 0.324, 0.294] };

function createWings({ spanM, gapM, apexAngleDeg }: Record<VariableId, number>): Element[] {
  const cornerZM = ((spanM - gapM) / 2) * Math.tan((apexAngleDeg / 2) * RADIANS_PER_DEGREE);
  return [-1, 1].map(sign => {
    const apex: Point = [0, (sign * gapM) / 2, 0];
    const cornerYM = (sign * spanM) / 2;
    return {
      name: 'Triangle',
      points: [apex, [0, cornerYM, cornerZM], [0, cornerYM, -cornerZM], apex],
    };
  });
}

export const bowtieTemplate = defineTemplate<Parameters, VariableId>({
  id: 'bowtie',
  name: 'Bowtie',
  shortName: 'bowtie',
  description: 'A short, broad dipole',
  groupId: 'dipoles',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [14, 1300],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [2e-5, 5e-3],
  heightReference: 'the feed point',
  offersInsulation: true,
  fields: [
    {
      type: 'number',
      id: 'apexAngleDeg',
      label: 'Apex angle',
      hint: 'Of each triangle',
      quantity: 'angle',
      getDefault: () => 60,
      getRange: () => APEX_ANGLE_RANGE,
    },
  ],

  getFeed: () => BALUN_FEED,

  computeVariables(parameters) {
    const { apexAngleDeg } = parameters;
    const { wavelengthM, wireWavelengthM } = getWireScale(parameters);
    const span = interpolateTable(SPAN_TABLE.anglesDeg, SPAN_TABLE.spans, apexAngleDeg);
    return {
      spanM: defineLength('Span', span * wireWavelengthM),
      gapM: defineSpacing('Feed gap', 0.02 * wavelengthM),
      apexAngleDeg: {
        label: 'Apex angle',
        kind: 'angle',
        value: apexAngleDeg,
        ...APEX_ANGLE_RANGE,
      },
    };
  },

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['spanM'] }],

  getLengthCorrection: () => ({
    variableId: 'spanM',
    partName: 'the width of each triangle',
    partCount: 2,
  }),

  createElements(values) {
    const wings = createWings(values);
    const points = wings.map(wing => wing.points[0]);
    return [{ name: 'Feed wire', points, source: FIRST_WIRE_CENTER }, ...wings];
  },

  createDrawing(values) {
    const wings = createWings(values).map(projectFromFront);
    const [[, , leftBottom], [rightApex, rightTop, rightBottom]] = wings;
    const sideM = Math.hypot(rightTop[0] - rightApex[0], rightTop[1]);
    return {
      wires: wings,
      sources: [[0, 0]],
      dimensions: [
        drawLength('Span', values.spanM, 'bottom', [leftBottom, rightBottom]),
        drawLength('Sloping side', sideM, 'aligned', [rightApex, rightTop]),
        drawLength('End', 2 * rightTop[1], 'right', [rightTop, rightBottom]),
        listLength('Feed gap', values.gapM),
      ],
    };
  },
});

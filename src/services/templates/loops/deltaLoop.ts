import { drawLength, listLength } from '../../drawing/dimensions';
import { FIRST_WIRE_CENTER, type Element, type Point } from '../elements';
import { QUARTER_WAVE_LINE_FEED } from '../feeds';
import { projectFromFront } from '../shapes';
import { defineLength, defineTemplate } from '../template';
import { getWireScale } from '../wireFormulas';

function createTriangle(perimeterM: number): Element {
  const sideM = perimeterM / 3;
  const left: Point = [0, -sideM / 2, 0];
  return {
    name: 'Loop',
    points: [left, [0, sideM / 2, 0], [0, 0, (sideM * Math.sqrt(3)) / 2], left],
    source: FIRST_WIRE_CENTER,
  };
}

export const deltaLoopTemplate = defineTemplate({
  id: 'delta-loop',
  name: 'Delta loop',
  shortName: 'delta loop',
  description: 'Full wave on one support',
  groupId: 'loops',
  defaultFrequencyMHz: 14.2,
  bandRangeMHz: [3.5, 450],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [5e-6, 1e-2],
  heightReference: 'the bottom wire',
  offersInsulation: true,

  getFeed: () => QUARTER_WAVE_LINE_FEED,

  computeVariables(parameters) {
    const { wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    // A fit to NEC-2's resonant perimeter.
    const perimeter = 1 + 0.464 / (Math.log(1 / relativeDiameter) - 1.87);
    return { perimeterM: defineLength('Perimeter', perimeter * wireWavelengthM) };
  },

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['perimeterM'] }],

  getLengthCorrection: () => ({ variableId: 'perimeterM', partName: 'the loop', partCount: 1 }),

  createElements: ({ perimeterM }) => [createTriangle(perimeterM)],

  createDrawing({ perimeterM }) {
    const outline = projectFromFront(createTriangle(perimeterM));
    const [left, right, apex] = outline;
    return {
      wires: [outline],
      sources: [[0, 0]],
      dimensions: [
        drawLength('Each side', perimeterM / 3, 'aligned', [left, apex]),
        drawLength('Height', apex[1], 'right', [right, apex]),
        listLength('Perimeter', perimeterM),
      ],
    };
  },
});

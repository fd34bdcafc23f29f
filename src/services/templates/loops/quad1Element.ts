import { drawLength, listLength } from '../../drawing/dimensions';
import { createRectangle } from '../../drawing/outlines';
import { FIRST_WIRE_CENTER } from '../elements';
import { QUARTER_WAVE_LINE_FEED } from '../feeds';
import { defineLength, defineTemplate } from '../template';
import { getWireScale } from '../wireFormulas';

export const quad1ElementTemplate = defineTemplate({
  id: 'quad-1-element',
  name: '1-element quad',
  shortName: 'quad loop',
  description: 'A full-wave square loop',
  groupId: 'loops',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [3.5, 1300],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [5e-6, 1e-2],
  heightReference: 'the bottom wire',
  offersInsulation: true,

  getFeed: () => QUARTER_WAVE_LINE_FEED,

  computeVariables(parameters) {
    const { wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    // A fit to NEC-2's resonant perimeter.
    const perimeter = 1 + 0.386 / (Math.log(1 / relativeDiameter) - 2.14);
    return { perimeterM: defineLength('Perimeter', perimeter * wireWavelengthM) };
  },

  getTrimPlan: () => [{ goal: 'resonance', variableIds: ['perimeterM'] }],

  getLengthCorrection: () => ({ variableId: 'perimeterM', partName: 'the loop', partCount: 1 }),

  createElements({ perimeterM }) {
    const sideM = perimeterM / 4;
    const { outline } = createRectangle([-sideM / 2, 0], [sideM / 2, sideM]);
    return [
      { name: 'Loop', points: outline.map(([y, z]) => [0, y, z]), source: FIRST_WIRE_CENTER },
    ];
  },

  createDrawing({ perimeterM }) {
    const { outline, right } = createRectangle([-1, 0], [1, 2]);
    return {
      wires: [outline],
      sources: [[0, 0]],
      dimensions: [
        drawLength('Each side', perimeterM / 4, 'right', right),
        listLength('Perimeter', perimeterM),
      ],
    };
  },
});

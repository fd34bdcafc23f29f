import { drawLength } from '../../drawing/dimensions';
import type { Polyline } from '../../drawing/drawing';
import { createRectangle } from '../../drawing/outlines';
import { FIRST_WIRE_CENTER, type Point } from '../elements';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { computeEndEffect, getWireScale } from '../wireFormulas';

export const hentennaTemplate = defineTemplate({
  id: 'hentenna',
  name: 'Hentenna',
  shortName: 'Hentenna',
  description: 'Tall loop, direct 50 Ω feed',
  groupId: 'loops',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [21, 1100],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-4, 3e-3],
  heightReference: 'the bottom wire',
  offersInsulation: true,

  getFeed: () => ({
    advice: 'Feed the cross wire through a 1:1 balun. Upright, it is horizontally polarised.',
  }),

  computeVariables(parameters) {
    const { wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    const tapHeight = 0.13 - 1.4 * computeEndEffect(relativeDiameter);
    return {
      longSideM: defineLength('Long side', 0.5 * wireWavelengthM),
      widthM: defineLength('Width', 0.145 * wireWavelengthM),
      tapM: defineSpacing('Cross wire height', tapHeight * wireWavelengthM),
    };
  },

  getTrimPlan: () => [{ goal: 'match', variableIds: ['tapM', 'widthM'] }],

  getLengthCorrection: () => ({
    variableId: 'longSideM',
    partName: 'each long side, at the top,',
    partCount: 1,
  }),

  createElements({ longSideM, widthM, tapM }) {
    const createSide = (yM: number): Point[] => [0, tapM, longSideM].map(zM => [0, yM, zM]);
    const [leftBottom, leftTap, leftTop] = createSide(-widthM / 2);
    const right = createSide(widthM / 2);
    return [
      { name: 'Loop', points: [leftBottom, ...right, leftTop, leftTap, leftBottom] },
      { name: 'Cross wire', points: [leftTap, right[1]], source: FIRST_WIRE_CENTER },
    ];
  },

  createDrawing({ longSideM, widthM, tapM }) {
    const { outline, left, top } = createRectangle([0, 0], [widthM, longSideM]);
    const crossWire: Polyline = [
      [0, tapM],
      [widthM, tapM],
    ];
    return {
      wires: [outline, crossWire],
      sources: [[widthM / 2, tapM]],
      dimensions: [
        drawLength('Long side', longSideM, 'left', left),
        drawLength('Width', widthM, 'top', top),
        drawLength('Cross wire height', tapM, 'right', [[widthM, 0], crossWire[1]]),
      ],
    };
  },
});

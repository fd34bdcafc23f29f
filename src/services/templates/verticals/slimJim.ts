import { drawLength } from '../../drawing/dimensions';
import type { DrawingPoint } from '../../drawing/drawing';
import { clampValue } from '../../model/scalars';
import type { Point } from '../elements';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { getWireScale } from '../wireFormulas';
import { createStubDrawing, createStubElements, DRAWN_STUB, STUB_FEED } from './matchingStub';

const DRAWN_GAP = 0.12;

export const slimJimTemplate = defineTemplate({
  id: 'slim-jim',
  name: 'Slim-Jim',
  shortName: 'Slim-Jim',
  description: 'Folded J-pole that rolls up',
  groupId: 'verticals',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [28, 1100],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-4, 3e-3],
  heightReference: 'the base',
  offersInsulation: true,

  getFeed: () => STUB_FEED,

  computeVariables(parameters) {
    const { wavelengthM, wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    const spacingM = clampValue(10 * relativeDiameter, 0.0033, 0.02) * wavelengthM;
    return {
      longLegM: defineLength('Long leg', 0.752 * wireWavelengthM),
      stubM: defineLength('Short leg', 0.25 * wireWavelengthM),
      tapM: defineSpacing('Tap height', 0.017 * wavelengthM + spacingM),
      gapM: defineSpacing('Gap', 0.02 * wavelengthM),
      spacingM: defineSpacing('Spacing', spacingM),
    };
  },

  getTrimPlan: () => [{ goal: 'match', variableIds: ['longLegM', 'tapM'] }],

  getLengthCorrection: () => ({ variableId: 'stubM', partName: 'the short leg', partCount: 1 }),

  createElements(values) {
    const { longLegM, stubM, gapM, spacingM } = values;
    const fold: Point[] = [
      [0, spacingM, stubM + gapM],
      [0, spacingM, longLegM],
      [0, 0, longLegM],
    ];
    return createStubElements('Slim-Jim', fold, values);
  },

  createDrawing(values) {
    const { longLegM, stubM, gapM } = values;
    const stubTip: DrawingPoint = [DRAWN_STUB.width, DRAWN_STUB.top];
    const returnTip: DrawingPoint = [DRAWN_STUB.width, DRAWN_STUB.top + DRAWN_GAP];
    const topRight: DrawingPoint = [DRAWN_STUB.width, 1];
    const topLeft: DrawingPoint = [0, 1];
    const dimensions = [
      drawLength('Long leg', longLegM, 'left', [[0, 0], topLeft]),
      drawLength('Return leg', longLegM - stubM - gapM, 'right', [returnTip, topRight]),
      drawLength('Gap', gapM, 'right', [stubTip, returnTip]),
    ];
    return createStubDrawing({ wires: [[returnTip, topRight, topLeft]], dimensions }, values);
  },
});

import { drawLength } from '../../drawing/dimensions';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { computeEndEffect, getWireScale } from '../wireFormulas';
import { createStubDrawing, createStubElements, STUB_FEED } from './matchingStub';

export const jPoleTemplate = defineTemplate({
  id: 'j-pole',
  name: 'J-pole',
  shortName: 'J-pole',
  description: 'End-fed, needs no radials',
  groupId: 'verticals',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [28, 1100],
  defaultWireDiameterMm: 2,
  relativeDiameterRange: [1e-4, 5e-3],
  heightReference: 'the base',
  offersInsulation: true,

  getFeed: () => STUB_FEED,

  computeVariables(parameters) {
    const { wavelengthM, wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    const longLegLength = 0.845 - 4.4 * computeEndEffect(relativeDiameter);
    return {
      longLegM: defineLength('Long leg', longLegLength * wireWavelengthM),
      stubM: defineLength('Short leg', 0.25 * wireWavelengthM),
      tapM: defineSpacing('Tap height', 0.021 * wavelengthM),
      spacingM: defineSpacing('Spacing', 0.02 * wavelengthM),
    };
  },

  getTrimPlan: () => [{ goal: 'match', variableIds: ['longLegM', 'tapM'] }],

  getLengthCorrection: () => ({ variableId: 'stubM', partName: 'the short leg', partCount: 1 }),

  createElements: values => createStubElements('J-pole', [[0, 0, values.longLegM]], values),

  createDrawing(values) {
    const longLeg = drawLength('Long leg', values.longLegM, 'left', [
      [0, 0],
      [0, 1],
    ]);
    return createStubDrawing({ wires: [], dimensions: [longLeg] }, values);
  },
});

import { BOOM_FIELDS, computeBoomCorrectionM, type BoomParameters } from '../beams/boom';
import {
  createShortYagiDrawing,
  createYagiElements,
  DRIVEN_HALF_CORRECTION,
  type YagiElement,
} from '../beams/yagiElements';
import { BALUN_FEED } from '../feeds';
import { defineLength, defineSpacing, defineTemplate } from '../template';
import { computeEndEffect, getWireScale } from '../wireFormulas';

type VariableId = 'reflectorM' | 'drivenM' | 'spacingM';

function listElements({
  reflectorM,
  drivenM,
  spacingM,
}: Record<VariableId, number>): YagiElement[] {
  return [
    { name: 'Reflector', lengthM: reflectorM, positionM: 0 },
    { name: 'Driven element', lengthM: drivenM, positionM: spacingM },
  ];
}

export const dualElementDipoleTemplate = defineTemplate<BoomParameters, VariableId>({
  id: 'dual-element-dipole',
  name: 'Dual-element dipole',
  shortName: 'dual-element dipole',
  description: 'A dipole with a reflector',
  groupId: 'dipoles',
  defaultFrequencyMHz: 145,
  bandRangeMHz: [7, 1300],
  defaultWireDiameterMm: 6,
  relativeDiameterRange: [1e-5, 1e-2],
  heightReference: 'the boom',
  offersInsulation: true,
  isDrawnFromAbove: true,
  fields: BOOM_FIELDS,

  getFeed: () => BALUN_FEED,

  getBoomCorrectionM: computeBoomCorrectionM,

  computeVariables(parameters) {
    const { wavelengthM, wireWavelengthM, relativeDiameter } = getWireScale(parameters);
    const drivenLength = 0.5 - 1.68 * computeEndEffect(relativeDiameter);
    return {
      reflectorM: defineLength('Reflector', 0.5 * wireWavelengthM),
      drivenM: defineLength('Driven element', drivenLength * wireWavelengthM),
      spacingM: defineSpacing('Spacing', 0.175 * wavelengthM),
    };
  },

  getTrimPlan: () => [{ goal: 'match', variableIds: ['drivenM', 'spacingM'] }],

  getLengthCorrection: () => DRIVEN_HALF_CORRECTION,

  createElements: values => createYagiElements(listElements(values)),

  createDrawing: (values, parameters) => createShortYagiDrawing(listElements(values), parameters),
});

import { min } from 'd3-array';
import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../model/limits';
import { getWavelengthM } from '../model/wavelength';
import type { LengthUnit } from '../units/lengthQuantities';
import { computeClosedFormValues } from './closedFormModel';
import { getGroundClearanceM } from './groundClearance';
import type { AnyParameters, NumberParameterField, ParameterField } from './parameterField';
import { clampToRoundValue, roundLimit, type Limits } from './rounding';
import type { Template } from './template';
import { getWavelengthMm } from './wireFormulas';
import { selectWireDiameterMm } from './wireSizes';

const MIN_WIRE_DIAMETER_MM = 0.05;
const MAST_HEIGHT_LIMITS_M = { minimum: 5, maximum: 10 };
const HEADROOM_M = 2;

export function createFrequencyField(template: Template): NumberParameterField {
  return {
    type: 'number',
    id: 'frequencyMHz',
    label: 'Design frequency',
    quantity: 'frequency',
    getDefault: () => template.defaultFrequencyMHz,
    getRange: () => ({
      minimum: MIN_FREQUENCY_MHZ,
      maximum: template.maxFrequencyMHz ?? MAX_FREQUENCY_MHZ,
    }),
  };
}

export function createWireDiameterField(
  template: Template,
  lengthUnit: LengthUnit,
): NumberParameterField {
  function getRange(parameters: AnyParameters): Limits {
    const [thinnestMm, thickestMm] = template.relativeDiameterRange.map(
      relativeDiameter => relativeDiameter * getWavelengthMm(parameters.frequencyMHz),
    );
    return {
      minimum: Math.max(thinnestMm, MIN_WIRE_DIAMETER_MM),
      maximum: Math.min(thickestMm, template.getMaxWireDiameterMm?.(parameters) ?? Infinity),
    };
  }
  return {
    type: 'number',
    id: 'wireDiameterMm',
    label: 'Wire diameter',
    quantity: 'wireDiameter',
    belowMinimumText: 'Too thin for this design.',
    aboveMaximumText: 'Too thick for this design.',
    getDefault: parameters =>
      selectWireDiameterMm(template.defaultWireDiameterMm, getRange(parameters), lengthUnit),
    getRange,
  };
}

function getInsulationLimitsMm({ frequencyMHz, wireDiameterMm }: AnyParameters): Limits {
  return {
    minimum: 0.01,
    maximum: Math.min(3 * wireDiameterMm, 0.005 * getWavelengthMm(frequencyMHz)),
  };
}

export function createInsulationFields(template: Template): ParameterField[] {
  return [
    {
      type: 'choice',
      id: 'insulationMaterial',
      label: 'Insulation',
      isVisible: () => template.offersInsulation ?? false,
      options: [
        { value: 'bare', label: 'Bare wire' },
        { value: 'pvc', label: 'PVC', description: 'Most hook-up and house wire' },
        { value: 'polyethylene', label: 'Polyethylene' },
        { value: 'ptfe', label: 'PTFE' },
      ],
    },
    {
      type: 'number',
      id: 'insulationThicknessMm',
      label: 'Insulation thickness',
      quantity: 'thickness',
      isVisible: ({ insulationMaterial }) => insulationMaterial !== 'bare',
      getDefault: parameters => clampToRoundValue(0.5, getInsulationLimitsMm(parameters), 1),
      getRange: getInsulationLimitsMm,
    },
  ];
}

/** How far the antenna hangs below the point to which its height is measured. */
function computeDepthM(template: Template, parameters: AnyParameters): number {
  const elements = template.createElements(
    computeClosedFormValues(template, parameters),
    parameters,
  );
  const lowestZM = min(elements, ({ points, diameterMm = parameters.wireDiameterMm }) =>
    min(points, ([, , zM]) => zM - diameterMm / 2000),
  );
  return -(lowestZM ?? 0);
}

export function createHeightField(
  template: Template,
  startsOverGround: boolean,
): NumberParameterField {
  /** Half a wavelength, within the reach of a usual mast, and with the lowest wire overhead. */
  function getSuitableHeightM(parameters: AnyParameters): number {
    const halfWaveM = Math.round(getWavelengthM(parameters.frequencyMHz) / 2);
    return Math.max(
      clampToRoundValue(halfWaveM, MAST_HEIGHT_LIMITS_M, 2),
      roundLimit(computeMinHeightM(parameters) + HEADROOM_M, 2, Math.ceil),
    );
  }
  function computeMinHeightM(parameters: AnyParameters): number {
    return computeDepthM(template, parameters) + getGroundClearanceM(parameters.frequencyMHz);
  }
  return {
    type: 'number',
    id: 'groundHeightM',
    label: 'Height above ground',
    hint: `To ${template.heightReference}`,
    quantity: 'distance',
    emptyText: 'Free space',
    belowMinimumText: 'It would reach the ground.',
    getDefault: parameters => (startsOverGround ? getSuitableHeightM(parameters) : null),
    getRange: parameters => ({ minimum: computeMinHeightM(parameters) }),
  };
}

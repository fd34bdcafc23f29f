import { sum } from 'd3-array';
import { MAX_FREQUENCY_MHZ, MAX_SEGMENT_COUNT, MIN_FREQUENCY_MHZ } from '../../model/limits';
import { roundToDigits } from '../../model/scalars';
import { isInRange, POSITIVE_RANGE } from '../../units/valueRange';
import { buildGeometry } from '../elements';
import type { ParameterField } from '../parameterField';
import { clampToRoundValue } from '../rounding';
import {
  computeSize,
  createLogPeriodicElements,
  type LogPeriodicParameters,
} from './logPeriodicDesign';

const DEFAULT_LOW_FREQUENCY_MHZ = 140;
const DEFAULT_FREQUENCY_RATIO = 450 / DEFAULT_LOW_FREQUENCY_MHZ;
const MIN_FREQUENCY_RATIO = 1.2;
const MAX_FREQUENCY_RATIO = 10;
const LOW_FREQUENCY_RANGE = {
  minimum: MIN_FREQUENCY_MHZ,
  maximum: MAX_FREQUENCY_MHZ / MIN_FREQUENCY_RATIO,
};
const SEARCH_STEP_FACTOR = 0.95;

function countSegments(parameters: LogPeriodicParameters): number {
  // The count does not depend on the wire diameter, which the form resolves later.
  const { wires } = buildGeometry(
    createLogPeriodicElements(computeSize(parameters), parameters),
    1,
  );
  return sum(wires, wire => wire.segments);
}

/** The highest upper limit, within 5%, at which the model has at most MAX_SEGMENT_COUNT segments. */
function findMaxHighFrequencyMHz(parameters: LogPeriodicParameters): number {
  let highFrequencyMHz = Math.min(
    MAX_FREQUENCY_RATIO * parameters.lowFrequencyMHz,
    MAX_FREQUENCY_MHZ,
  );
  while (countSegments({ ...parameters, highFrequencyMHz }) > MAX_SEGMENT_COUNT) {
    highFrequencyMHz *= SEARCH_STEP_FACTOR;
  }
  return highFrequencyMHz;
}

/** Follows whichever of the design frequency and the upper limit the user has entered. */
function getDefaultLowFrequencyMHz({
  frequencyMHz = NaN,
  highFrequencyMHz = NaN,
}: Partial<LogPeriodicParameters>): number {
  const lowFrequencyMHz =
    [
      frequencyMHz / Math.sqrt(DEFAULT_FREQUENCY_RATIO),
      highFrequencyMHz / DEFAULT_FREQUENCY_RATIO,
    ].find(candidateMHz => isInRange(candidateMHz, POSITIVE_RANGE)) ?? DEFAULT_LOW_FREQUENCY_MHZ;
  return clampToRoundValue(roundToDigits(lowFrequencyMHz, 3), LOW_FREQUENCY_RANGE, 3);
}

export const LOG_PERIODIC_FIELDS: ParameterField<LogPeriodicParameters>[] = [
  {
    type: 'number',
    id: 'tau',
    label: 'Tau (τ)',
    hint: 'Length ratio',
    quantity: 'dimensionless',
    getDefault: () => 0.9,
    getRange: () => ({ minimum: 0.8, maximum: 0.95 }),
  },
  {
    type: 'number',
    id: 'sigma',
    label: 'Sigma (σ)',
    hint: 'Relative spacing',
    quantity: 'dimensionless',
    aboveMaximumText: 'Past the best spacing for this τ.',
    getDefault: () => 0.1,
    getRange: ({ tau }) => ({ minimum: 0.05, maximum: 0.243 * tau - 0.051 }),
  },
  {
    type: 'number',
    id: 'lowFrequencyMHz',
    label: 'Low frequency',
    quantity: 'frequency',
    getDefault: (_parameters, enteredValues) => getDefaultLowFrequencyMHz(enteredValues),
    getRange: () => LOW_FREQUENCY_RANGE,
  },
  {
    type: 'number',
    id: 'highFrequencyMHz',
    label: 'High frequency',
    quantity: 'frequency',
    aboveMaximumText: `The limits are ${MAX_SEGMENT_COUNT} segments and a ${MAX_FREQUENCY_RATIO}:1 range.`,
    getDefault: ({ lowFrequencyMHz }) =>
      Math.min(roundToDigits(DEFAULT_FREQUENCY_RATIO * lowFrequencyMHz, 3), MAX_FREQUENCY_MHZ),
    getRange: parameters => ({
      minimum: MIN_FREQUENCY_RATIO * parameters.lowFrequencyMHz,
      maximum: findMaxHighFrequencyMHz(parameters),
    }),
  },
  {
    type: 'number',
    id: 'frequencyMHz',
    label: 'Design frequency',
    quantity: 'frequency',
    belowMinimumText: 'Below the low frequency.',
    aboveMaximumText: 'Above the high frequency.',
    getDefault: ({ lowFrequencyMHz, highFrequencyMHz }) =>
      roundToDigits(Math.sqrt(lowFrequencyMHz * highFrequencyMHz), 3),
    getRange: ({ lowFrequencyMHz, highFrequencyMHz }) => ({
      minimum: lowFrequencyMHz,
      maximum: highFrequencyMHz,
    }),
  },
  // 50 Ω needs booms that nearly touch, which a thin-wire solver cannot model.
  {
    type: 'choice',
    id: 'inputResistanceOhm',
    label: 'Feed impedance',
    options: [
      { value: '100', label: '100 Ω', description: 'With a 2:1 balun' },
      { value: '200', label: '200 Ω', description: 'With a 4:1 balun' },
    ],
  },
];

import { roundToDigits } from '../../services/model/scalars';
import type { VariableChange } from '../../services/optimization/designSpace';
import {
  MAX_FREQUENCY_OFFSET,
  type CorrectionAdvice,
} from '../../services/optimization/lengthCorrection';
import { getVariableQuantity } from '../../services/optimization/variableUnits';
import { QUANTITIES, type Units } from '../../services/units/quantities';
import { createDecimalQuantity, formatQuantity } from '../../services/units/quantity';
import { formatRelativeChange } from './variableChangeText';

export interface CorrectionText {
  title: string;
  /** Ends the title of advice that changes something. */
  amount?: string;
  message: string;
}

const CENTIMETERS = createDecimalQuantity('cm', { digitCount: 2 }, 0.01);
const MILLIMETERS = createDecimalQuantity('mm', { digitCount: 2 }, 0.001);
const MIN_CENTIMETER_AMOUNT_M = 0.1;

/** The advice is an estimate, so it has two significant digits, or the usual fraction of an inch. */
function formatAmount(
  { variable, value }: VariableChange,
  partCount: number,
  units: Units,
  frequencyMHz: number,
): string {
  const amount = Math.abs(value - variable.value) / partCount;
  const quantity = getVariableQuantity(variable, units, frequencyMHz);
  if (variable.kind !== 'length') return formatQuantity(quantity, roundToDigits(amount, 2));
  if (units.lengthUnit === 'metric') {
    return formatQuantity(amount < MIN_CENTIMETER_AMOUNT_M ? MILLIMETERS : CENTIMETERS, amount);
  }
  const roundsToZero = formatQuantity(quantity, amount) === formatQuantity(quantity, 0);
  return formatQuantity(roundsToZero ? MILLIMETERS : quantity, amount);
}

/** Thicker conductors are rod or tubing, which cannot be folded back. */
const MAX_FOLDABLE_DIAMETER_MM = 3;

function describeAction(
  { variable, value }: VariableChange,
  wireDiameterMm: number,
): { verb: string; method: string } {
  const isIncrease = value > variable.value;
  if (variable.kind !== 'length') {
    return { verb: isIncrease ? 'Increase' : 'Reduce', method: 'Adjust it in small steps' };
  }
  if (isIncrease) return { verb: 'Lengthen', method: 'Add a little more than that' };
  const technique = wireDiameterMm > MAX_FOLDABLE_DIAMETER_MM ? 'Slide in or cut off' : 'Fold back';
  return { verb: 'Shorten', method: `${technique} half of that first` };
}

interface CorrectionContext {
  units: Units;
  frequencyMHz: number;
  /** Of the thickest wire. */
  wireDiameterMm: number;
}

export function getCorrectionText(
  advice: CorrectionAdvice,
  { units, frequencyMHz, wireDiameterMm }: CorrectionContext,
): CorrectionText {
  if (advice.status === 'noMinimum') {
    return {
      title: 'No SWR minimum in this sweep',
      message:
        'The SWR must fall and rise again inside the sweep. Measure a wider range, and check the cable and its connections.',
    };
  }
  const targetText = formatQuantity(QUANTITIES.frequency, frequencyMHz);
  const finding = `Your antenna resonates at ${formatQuantity(QUANTITIES.frequency, advice.measuredMHz)}`;
  switch (advice.status) {
    case 'onFrequency':
      return { title: 'Nothing to trim', message: `${finding}, where it was designed to.` };
    case 'tooFar':
      return {
        title: 'Too far off to trim',
        message: `${finding}, more than ${100 * MAX_FREQUENCY_OFFSET}% from ${targetText}. Check its lengths and connections before you cut.`,
      };
    case 'noSensitivity':
      return {
        title: 'No trim to recommend',
        message: `${finding}, but in the model no change of length moves an SWR minimum that far. Explore it in Tune before you cut.`,
      };
    case 'changePart': {
      const { verb, method } = describeAction(advice.change, wireDiameterMm);
      return {
        title: `${verb} ${advice.part.partName} by `,
        amount: formatAmount(advice.change, advice.part.partCount, units, frequencyMHz),
        message: `${finding}. ${method}, then measure again.`,
      };
    }
    case 'scaleLengths': {
      const [change] = advice.changes;
      const { verb, method } = describeAction(change, wireDiameterMm);
      const example = `${formatAmount(change, 1, units, frequencyMHz)} on “${change.variable.label}”`;
      return {
        title: `${verb} every length by `,
        amount: formatRelativeChange(change),
        message: `${finding}. The change is ${example}. ${method}, then measure again.`,
      };
    }
  }
}

import { getBoomCorrectionM } from '../../services/fabrication/boomCorrection';
import type { ParametricModel } from '../../services/model/types';
import type { VariableChange } from '../../services/optimization/designSpace';
import { getVariableQuantity } from '../../services/optimization/variableUnits';
import { formatSignificant } from '../../services/units/decimal';
import type { Units } from '../../services/units/quantities';
import { formatQuantity } from '../../services/units/quantity';

/** More variables than this change only when all are scaled by one factor. */
const MAX_LISTED_CHANGE_COUNT = 2;

/** Accompanies the model's own lengths wherever a builder could mistake them for those to cut. */
export const BOOM_CORRECTION_NOTE = 'Cut from the build sheet, which adds the boom correction.';

/** The magnitude of a change, for example "1.9%". */
export function formatRelativeChange({ variable, value }: VariableChange): string {
  return `${formatSignificant(100 * Math.abs(value / variable.value - 1), 2)}%`;
}

/** For example, "Total length: 10.900 m → 10.240 m." */
export function describeTrimChanges(
  changes: VariableChange[],
  units: Units,
  model: ParametricModel,
): string {
  if (changes.length > MAX_LISTED_CHANGE_COUNT) {
    const direction = changes[0].value > changes[0].variable.value ? 'larger' : 'smaller';
    return `Every dimension is ${formatRelativeChange(changes[0])} ${direction}.`;
  }
  const sentences = changes.map(({ variable, value }) => {
    const quantity = getVariableQuantity(variable, units, model.environment.frequencyMHz);
    return `${variable.label}: ${formatQuantity(quantity, variable.value)} → ${formatQuantity(quantity, value)}.`;
  });
  if (getBoomCorrectionM(model) > 0) sentences.push(BOOM_CORRECTION_NOTE);
  return sentences.join(' ');
}

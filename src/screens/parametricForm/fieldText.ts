import type { FieldError } from '../../services/templates/formParameters';
import type { NumberParameterField } from '../../services/templates/parameterField';
import { QUANTITIES, type Units } from '../../services/units/quantities';
import type { Quantity } from '../../services/units/quantity';
import { getRangeErrorText } from '../../services/units/valueRange';

export function getFieldQuantity({ quantity }: NumberParameterField, units: Units): Quantity {
  return { ...QUANTITIES, ...units }[quantity];
}

/** "Too thick for this design. Enter 0.212 to 211 mm". */
export function getFieldErrorText({ range, reasonText }: FieldError, quantity: Quantity): string {
  return [reasonText, getRangeErrorText(null, range, quantity)].filter(Boolean).join(' ');
}

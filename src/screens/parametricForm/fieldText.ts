import type { FieldError } from '../../services/templates/formParameters';
import type { NumberParameterField } from '../../services/templates/parameterField';
import { roundToDigits } from '../../services/templates/rounding';
import { METERS_PER_FOOT, METERS_PER_INCH } from '../../services/units/feetInches';
import { QUANTITIES, type Units } from '../../services/units/quantities';
import type { Quantity } from '../../services/units/quantity';
import { getRangeErrorText } from '../../services/units/valueRange';

const LIMIT_DIGIT_COUNT = 3;
/** Made non-breaking, because a half-width field wraps its message. */
const SPACE_INSIDE_VALUE = /([\d′]) (?!to |or )/g;

export function getFieldQuantity({ quantity }: NumberParameterField, units: Units): Quantity {
  return { ...QUANTITIES, ...units }[quantity];
}

/** Rounds in the displayed unit and toward the inside of the range, so that a shown limit is valid. */
function roundLimit(
  limit: number | undefined,
  { unitSize }: Quantity,
  roundInteger: (value: number) => number,
): number | undefined {
  if (limit === undefined || limit === 0) return limit;
  if (unitSize === METERS_PER_FOOT) return roundInteger(limit / METERS_PER_INCH) * METERS_PER_INCH;
  return roundToDigits(limit / unitSize, LIMIT_DIGIT_COUNT, roundInteger) * unitSize;
}

/** "Too thick for this design. Enter 0.212 mm to 211 mm". */
export function getFieldErrorText({ range, reasonText }: FieldError, quantity: Quantity): string {
  const shownRange = {
    ...range,
    minimum: roundLimit(range.minimum, quantity, Math.ceil),
    maximum: roundLimit(range.maximum, quantity, Math.floor),
  };
  const text = [reasonText, getRangeErrorText(null, shownRange, quantity)]
    .filter(Boolean)
    .join(' ');
  return text.replace(SPACE_INSIDE_VALUE, '$1\u00a0');
}

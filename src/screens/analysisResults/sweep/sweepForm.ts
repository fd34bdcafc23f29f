import { MAX_SWEEP_POINT_COUNT, MIN_SWEEP_POINT_COUNT } from '../../../services/model/limits';
import type { SweepRange } from '../../../services/rf/sweepRange';
import { QUANTITIES } from '../../../services/units/quantities';
import {
  FREQUENCY_RANGE,
  getRangeErrorText,
  isInRange,
  type ValueRange,
} from '../../../services/units/valueRange';

/** As NumberField reports them: null when empty, and NaN when unparsable. */
export type SweepFormValues = Record<keyof SweepRange, number | null>;

export interface SweepFormValidation {
  /** null while any field has an error. */
  range: SweepRange | null;
  errorTexts: Record<keyof SweepRange, string | null>;
}

const POINT_COUNT_RANGE: ValueRange = {
  minimum: MIN_SWEEP_POINT_COUNT,
  maximum: MAX_SWEEP_POINT_COUNT,
  isInteger: true,
};

export function validateSweepForm({
  startMHz,
  stopMHz,
  pointCount,
}: SweepFormValues): SweepFormValidation {
  const errorTexts = {
    startMHz: getRangeErrorText(startMHz, FREQUENCY_RANGE, QUANTITIES.frequency),
    stopMHz: getRangeErrorText(stopMHz, FREQUENCY_RANGE, QUANTITIES.frequency),
    pointCount: getRangeErrorText(pointCount, POINT_COUNT_RANGE, QUANTITIES.dimensionless),
  };
  if (!isInRange(startMHz, FREQUENCY_RANGE) || !isInRange(stopMHz, FREQUENCY_RANGE)) {
    return { range: null, errorTexts };
  }
  if (stopMHz <= startMHz) {
    return { range: null, errorTexts: { ...errorTexts, stopMHz: 'Stop must be above start' } };
  }
  const range = isInRange(pointCount, POINT_COUNT_RANGE) ? { startMHz, stopMHz, pointCount } : null;
  return { range, errorTexts };
}

import { MAX_SEGMENT_COUNT } from '../../../services/model/limits';
import type { SweepRange } from '../../../services/rf/sweepRange';
import { QUANTITIES } from '../../../services/units/quantities';
import {
  FREQUENCY_RANGE,
  getRangeErrorText,
  isInRange,
  SWEEP_POINT_COUNT_RANGE,
} from '../../../services/units/valueRange';

/** As NumberField reports them: null when empty, and NaN when unparsable. */
export type SweepFormValues = Record<keyof SweepRange, number | null>;

export interface SweepFormValidation {
  /** null while any field has an error. */
  range: SweepRange | null;
  errorTexts: Record<keyof SweepRange, string | null>;
}

/** A fraction of the start frequency. In a narrower sweep, rounding would make steps equal. */
const MIN_RELATIVE_SPAN = 1e-6;

function getStopErrorText(startMHz: number, stopMHz: number, segmentCount: number): string | null {
  if (stopMHz <= startMHz) return 'Stop must be above start';
  if (stopMHz < startMHz * (1 + MIN_RELATIVE_SPAN)) return 'Stop is too close to start';
  return segmentCount > MAX_SEGMENT_COUNT
    ? `Too high: needs over ${MAX_SEGMENT_COUNT} segments`
    : null;
}

/** segmentCount is that of the mesh for stopMHz, which the whole sweep uses. */
export function validateSweepForm(
  { startMHz, stopMHz, pointCount }: SweepFormValues,
  segmentCount: number,
): SweepFormValidation {
  const errorTexts = {
    startMHz: getRangeErrorText(startMHz, FREQUENCY_RANGE, QUANTITIES.frequency),
    stopMHz: getRangeErrorText(stopMHz, FREQUENCY_RANGE, QUANTITIES.frequency),
    pointCount: getRangeErrorText(pointCount, SWEEP_POINT_COUNT_RANGE, QUANTITIES.dimensionless),
  };
  if (!isInRange(startMHz, FREQUENCY_RANGE) || !isInRange(stopMHz, FREQUENCY_RANGE)) {
    return { range: null, errorTexts };
  }
  const stopErrorText = getStopErrorText(startMHz, stopMHz, segmentCount);
  const isValid = stopErrorText === null && isInRange(pointCount, SWEEP_POINT_COUNT_RANGE);
  return {
    range: isValid ? { startMHz, stopMHz, pointCount } : null,
    errorTexts: { ...errorTexts, stopMHz: stopErrorText },
  };
}

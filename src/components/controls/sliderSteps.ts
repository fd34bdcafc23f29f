export interface SliderRange {
  minimum: number;
  maximum: number;
  step: number;
  /** A value that the slider can return to exactly, although it is not a multiple of `step`. */
  previousValue?: number;
}

const SIGNIFICANT_DIGIT_COUNT = 12;

/** The multiple of `step` nearest to value; `previousValue` replaces the multiple nearest to it. */
export function snapToStep(value: number, range: SliderRange): number {
  'worklet';
  const { minimum, maximum, step, previousValue } = range;
  const stepIndex = Math.round(value / step);
  if (previousValue !== undefined && stepIndex === Math.round(previousValue / step)) {
    return previousValue;
  }
  const multiple = Number((stepIndex * step).toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return Math.min(Math.max(multiple, minimum), maximum);
}

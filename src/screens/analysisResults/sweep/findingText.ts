import {
  findLowestSwrIndex,
  getFrequencyRange,
  type SwrBandwidth,
} from '../../../services/rf/sweepAnalysis';
import type { SweepCurve } from '../../../services/rf/sweepCurve';
import { isSwrInfinite } from '../../../services/rf/swr';
import { formatDecimal, getDecimalCount } from '../../../services/units/decimal';
import { formatSwr } from '../../../services/units/quantities';
import type { FormattedValue } from '../../../services/units/quantity';
import { getFrequencyDecimalCount, getFrequencyQuantity } from './sweepViews';

/** "1.01 at 21.178 MHz". At an end of the sweep, the minimum may lie beyond it. */
export function formatLowestSwr({ points, isResolved }: SweepCurve): FormattedValue {
  const lowestIndex = findLowestSwrIndex(points);
  const { swr, frequencyMHz } = points[lowestIndex];
  if (isSwrInfinite(swr)) return { number: '∞ throughout', unit: '' };
  if (lowestIndex === 0) return { number: `${formatSwr(swr)} at the start`, unit: '' };
  if (lowestIndex === points.length - 1)
    return { number: `${formatSwr(swr)} at the stop`, unit: '' };
  const resolutionMHz = points[lowestIndex + 1].frequencyMHz - frequencyMHz;
  const decimalCount = Math.min(
    getDecimalCount(resolutionMHz, 1),
    getFrequencyDecimalCount(getFrequencyRange(points)),
  );
  const frequency = formatDecimal(frequencyMHz, decimalCount);
  return { number: `${isResolved ? '' : '≈'}${formatSwr(swr)} at ${frequency}`, unit: 'MHz' };
}

/** "20.897 – 21.838 MHz". An end that lies beyond the sweep has "<" or ">". */
export function formatBandwidth(
  { startMHz, stopMHz, isStartOpen, isStopOpen }: SwrBandwidth,
  { points, isResolved }: SweepCurve,
): FormattedValue {
  if (isStartOpen && isStopOpen) {
    return { number: isResolved ? 'The whole sweep' : 'At every step', unit: '' };
  }
  const { formatValue } = getFrequencyQuantity(getFrequencyRange(points));
  const [start, stop] = [formatValue(startMHz), formatValue(stopMHz)];
  const range = `${isStartOpen ? '<' : ''}${start.number} – ${isStopOpen ? '>' : ''}${stop.number}`;
  return { number: isResolved ? range : `≈${range}`, unit: stop.unit };
}

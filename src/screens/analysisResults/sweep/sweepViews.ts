import type { Series } from '../../../components/charts/sweep/SeriesChart';
import type { FrequencyRange } from '../../../services/rf/sweepAnalysis';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { getDecimalCount } from '../../../services/units/decimal';
import { formatImpedance, QUANTITIES, type Units } from '../../../services/units/quantities';
import {
  createDecimalQuantity,
  type FormattedValue,
  type Quantity,
} from '../../../services/units/quantity';

/** The chart below the SWR chart. */
export type SweepView = 'impedance' | 'smith' | 'gain' | 'frontBack';

export const SWEEP_VIEW_OPTIONS = [
  { value: 'impedance', label: 'R and X' },
  { value: 'smith', label: 'Smith' },
  { value: 'gain', label: 'Gain' },
  { value: 'frontBack', label: 'Front/back' },
] as const;

/** Three decimals, or as many as resolve a hundredth of a narrow sweep. */
export function getFrequencyDecimalCount({ startMHz, stopMHz }: FrequencyRange): number {
  return Math.max(getDecimalCount(stopMHz - startMHz, 3), 3);
}

export function getFrequencyQuantity(range: FrequencyRange): Quantity {
  return createDecimalQuantity('MHz', { decimalCount: getFrequencyDecimalCount(range) });
}

export function createSeriesList(view: SweepView, points: SweepPoint[], units: Units): Series[] {
  const selectValues = (getValue: (point: SweepPoint) => number | null): Series['points'] =>
    points.flatMap(point => {
      const value = getValue(point);
      return value === null ? [] : { frequencyMHz: point.frequencyMHz, value };
    });
  if (view === 'gain') {
    const gains = selectValues(({ gainDbi }) =>
      gainDbi === null ? null : units.convertGain(gainDbi),
    );
    return [{ label: `Gain, ${units.gainUnit}`, stroke: 'calculated', points: gains }];
  }
  if (view === 'frontBack') {
    return [
      { label: 'Front/back, dB', stroke: 'calculated', points: selectValues(point => point.fbDb) },
    ];
  }
  return [
    { label: 'R, Ω', stroke: 'calculated', points: selectValues(point => point.zR) },
    { label: 'X, Ω', stroke: 'secondary', points: selectValues(point => point.zX) },
  ];
}

/** The figure beside the SWR at the cursor. */
export function getViewReadout(
  view: SweepView,
  point: SweepPoint,
  units: Units,
): { label: string; value: FormattedValue } {
  if (view === 'gain') return { label: 'Gain', value: units.formatGain(point.gainDbi ?? NaN) };
  if (view === 'frontBack') {
    return { label: 'Front/back', value: QUANTITIES.decibels.formatValue(point.fbDb ?? NaN) };
  }
  return { label: 'Impedance', value: formatImpedance(point) };
}

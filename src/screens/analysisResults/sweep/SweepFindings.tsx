import type { ReactElement } from 'react';
import { useResultColorNames } from '../../../components/charts/chartStyle';
import { ValueRow } from '../../../components/layout/ValueRow';
import {
  findLowestSwrIndex,
  findSwrBandwidths,
  type SwrBandwidth,
} from '../../../services/rf/sweepAnalysis';
import { isSwrInfinite } from '../../../services/rf/swr';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { formatSwr } from '../../../services/units/quantities';
import type { FormattedValue, Quantity } from '../../../services/units/quantity';
import { NO_VALUE } from './sweepViews';

/** A wideband antenna whose SWR ripples about 2 has many ranges; the chart brackets them all. */
const MAX_BANDWIDTH_ROW_COUNT = 6;

const LOWEST_SWR_LABEL = 'Lowest SWR';
const BANDWIDTH_LABEL = 'SWR under 2';

interface Finding {
  label: string;
  value: FormattedValue | string;
}

function formatBandwidth(bandwidth: SwrBandwidth, frequencyQuantity: Quantity): FormattedValue {
  const { startMHz, stopMHz, isStartOpen, isStopOpen } = bandwidth;
  if (isStartOpen && isStopOpen) return { number: 'The whole sweep', unit: '' };
  const [start, stop] = [startMHz, stopMHz].map(frequencyQuantity.formatValue);
  return {
    number: `${isStartOpen ? '<' : ''}${start.number} – ${isStopOpen ? '>' : ''}${stop.number}`,
    unit: stop.unit,
  };
}

interface SweepFindingsProps {
  /** Empty until a sweep has finished. */
  points: SweepPoint[];
  frequencyQuantity: Quantity;
}

function describeLowestSwr({ points, frequencyQuantity }: SweepFindingsProps): Finding {
  const lowestIndex = findLowestSwrIndex(points);
  const { swr, frequencyMHz } = points[lowestIndex];
  if (isSwrInfinite(swr)) return { label: LOWEST_SWR_LABEL, value: '∞ throughout' };
  const isAtEdge = lowestIndex === 0 || lowestIndex === points.length - 1;
  const { number, unit } = frequencyQuantity.formatValue(frequencyMHz);
  return {
    label: isAtEdge ? 'SWR still falling' : LOWEST_SWR_LABEL,
    value: { number: `${formatSwr(swr)} at ${number}`, unit },
  };
}

function listFindings({ points, frequencyQuantity }: SweepFindingsProps): Finding[] {
  if (points.length === 0) {
    return [LOWEST_SWR_LABEL, BANDWIDTH_LABEL].map(label => ({ label, value: NO_VALUE }));
  }
  const ranges = findSwrBandwidths(points)
    .slice(0, MAX_BANDWIDTH_ROW_COUNT)
    .map(bandwidth => formatBandwidth(bandwidth, frequencyQuantity));
  const values = ranges.length > 0 ? ranges : ['Not in this sweep'];
  return [
    describeLowestSwr({ points, frequencyQuantity }),
    ...values.map(value => ({ label: BANDWIDTH_LABEL, value })),
  ];
}

export function SweepFindings(props: SweepFindingsProps): ReactElement[] {
  const { figure } = useResultColorNames();
  return listFindings(props).map((finding, index) => (
    <ValueRow key={index} {...finding} color={figure} />
  ));
}

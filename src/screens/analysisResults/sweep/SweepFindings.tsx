import type { ReactElement } from 'react';
import { ValueRow } from '../../../components/layout/ValueRow';
import {
  findLowestSwrIndex,
  findSwrBandwidths,
  type SwrBandwidth,
} from '../../../services/rf/sweepAnalysis';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { formatSwr } from '../../../services/units/quantities';
import type { FormattedValue, Quantity } from '../../../services/units/quantity';
import { NO_VALUE } from './sweepViews';

/** A wideband antenna whose SWR ripples about 2 has many ranges; the chart brackets them all. */
const MAX_BANDWIDTH_ROW_COUNT = 6;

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

export function SweepFindings({ points, frequencyQuantity }: SweepFindingsProps): ReactElement {
  if (points.length === 0) {
    return (
      <>
        <ValueRow label="Lowest SWR" value={NO_VALUE} />
        <ValueRow label="SWR under 2" value={NO_VALUE} />
      </>
    );
  }
  const lowestIndex = findLowestSwrIndex(points);
  const isLowestAtEdge = lowestIndex === 0 || lowestIndex === points.length - 1;
  const { number, unit } = frequencyQuantity.formatValue(points[lowestIndex].frequencyMHz);
  const bandwidths = findSwrBandwidths(points).slice(0, MAX_BANDWIDTH_ROW_COUNT);
  return (
    <>
      <ValueRow
        label={isLowestAtEdge ? 'SWR still falling' : 'Lowest SWR'}
        value={{ number: `${formatSwr(points[lowestIndex].swr)} at ${number}`, unit }}
      />
      {bandwidths.length === 0 && <ValueRow label="SWR under 2" value="Not in this sweep" />}
      {bandwidths.map(bandwidth => (
        <ValueRow
          key={bandwidth.startMHz}
          label="SWR under 2"
          value={formatBandwidth(bandwidth, frequencyQuantity)}
        />
      ))}
    </>
  );
}

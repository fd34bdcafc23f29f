import { useState } from 'react';
import {
  containsFrequency,
  findLowestSwrIndex,
  findNearestPointIndex,
  type FrequencyRange,
  type SwrPoint,
} from '../../../services/rf/sweepAnalysis';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { formatImpedance, formatSwr } from '../../../services/units/quantities';
import { formatQuantity, joinFormattedValue } from '../../../services/units/quantity';
import { getFrequencyQuantity } from './sweepViews';

export interface SweepCursor {
  index: number;
  /** null while there are no points. */
  point: SweepPoint | null;
  spokenValues: string;
  /** Ignores an index outside the sweep. */
  selectIndex: (index: number) => void;
  stepIndex: (direction: -1 | 1) => void;
}

export function describeSweepPoint(point: SwrPoint, range: FrequencyRange): string {
  const frequency = formatQuantity(getFrequencyQuantity(range), point.frequencyMHz);
  return `SWR ${formatSwr(point.swr)} at ${frequency}`;
}

/** The cursor that all the charts share. It starts at the design frequency, or the lowest SWR. */
export function useSweepCursor(
  points: SweepPoint[],
  range: FrequencyRange,
  designFrequencyMHz: number,
): SweepCursor {
  const [selectedMHz, setSelectedMHz] = useState<number | null>(null);
  const targetMHz = selectedMHz ?? designFrequencyMHz;
  const index = containsFrequency(range, targetMHz)
    ? findNearestPointIndex(points, targetMHz)
    : findLowestSwrIndex(points);
  const point = points.length > 0 ? points[index] : null;

  function selectIndex(nextIndex: number): void {
    if (nextIndex in points) setSelectedMHz(points[nextIndex].frequencyMHz);
  }

  return {
    index,
    point,
    spokenValues: point
      ? `${describeSweepPoint(point, range)}, ${joinFormattedValue(formatImpedance(point))}`
      : 'No sweep yet',
    selectIndex,
    stepIndex: direction => selectIndex(index + direction),
  };
}

import { useState } from 'react';
import {
  containsFrequency,
  findLowestSwrIndex,
  findNearestPointIndex,
  type FrequencyRange,
} from '../../../services/rf/sweepAnalysis';
import type { SweepPoint } from '../../../services/solver/resultTypes';
import { formatImpedance, formatSwr } from '../../../services/units/quantities';
import { formatQuantity, joinFormattedValue } from '../../../services/units/quantity';
import { getFrequencyQuantity } from './sweepViews';

export interface SweepCursor {
  /** null while there are no points. */
  point: SweepPoint | null;
  spokenValues: string;
  /** Ignores an index outside the sweep. */
  selectIndex: (index: number) => void;
  stepIndex: (direction: -1 | 1) => void;
}

function describeSweepPoint(point: SweepPoint, range: FrequencyRange): string {
  const frequency = formatQuantity(getFrequencyQuantity(range), point.frequencyMHz);
  return `SWR ${formatSwr(point.swr)} at ${frequency}, ${joinFormattedValue(formatImpedance(point))}`;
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
    point,
    spokenValues: point ? describeSweepPoint(point, range) : 'No sweep yet',
    selectIndex,
    stepIndex: direction => selectIndex(index + direction),
  };
}

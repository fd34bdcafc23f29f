import { groups, max, maxIndex } from 'd3-array';
import type { Source } from '../../../services/model/types';
import { findSegmentIndex } from '../../../services/rf/segmentLookup';
import type { SegmentCurrent } from '../../../services/solver/resultTypes';
import { getDecimalCount } from '../../../services/units/decimal';
import { createDecimalQuantity, type Quantity } from '../../../services/units/quantity';

const CURRENT_UNITS = [
  { unit: 'A', unitSize: 1 },
  { unit: 'mA', unitSize: 1e-3 },
  { unit: 'µA', unitSize: 1e-6 },
];

export interface CurrentRow {
  segment: SegmentCurrent;
  /** Counts from 1 at end 1 of the wire. */
  segmentNumber: number;
  /** The magnitude as a fraction of the largest. */
  relativeMagnitude: number;
  isAtSource: boolean;
}

function findMaxMagnitudeA(currents: SegmentCurrent[]): number {
  return max(currents, segment => segment.mag) || 1;
}

/** One unit and decimal count for the whole column, giving the largest current four digits. */
export function createCurrentQuantity(currents: SegmentCurrent[]): Quantity {
  const maxMagnitudeA = findMaxMagnitudeA(currents);
  const { unit, unitSize } =
    CURRENT_UNITS.find(candidate => candidate.unitSize <= maxMagnitudeA) ?? CURRENT_UNITS[2];
  return createDecimalQuantity(
    unit,
    { decimalCount: getDecimalCount(maxMagnitudeA / unitSize, 4) },
    unitSize,
  );
}

export function createCurrentRows(currents: SegmentCurrent[], sources: Source[]): CurrentRow[] {
  const maxMagnitudeA = findMaxMagnitudeA(currents);
  const sourceSegments = new Set(
    sources.map(source => currents[findSegmentIndex(currents, source)]),
  );
  return groups(currents, segment => segment.wireIndex).flatMap(([, segments]) =>
    segments.map((segment, index) => ({
      segment,
      segmentNumber: index + 1,
      relativeMagnitude: segment.mag / maxMagnitudeA,
      isAtSource: sourceSegments.has(segment),
    })),
  );
}

/** The row at a source, or else the one with the largest current. wireIndex limits the search. */
export function findKeyRowIndex(rows: CurrentRow[], wireIndex?: number): number {
  const isCandidate = (row: CurrentRow): boolean =>
    wireIndex === undefined || row.segment.wireIndex === wireIndex;
  const sourceIndex = rows.findIndex(row => isCandidate(row) && row.isAtSource);
  return sourceIndex >= 0
    ? sourceIndex
    : maxIndex(rows, row => (isCandidate(row) ? row.relativeMagnitude : -1));
}

import type { SegmentRun } from '../../model/mmanaSegmentation';
import type { WireSection } from '../../model/taperSections';
import type { Wire } from '../../model/types';
import { getWavelengthM } from '../../model/wavelength';
import { computeModelSpanM } from './modelSpan';

/** Below this length, in wire radii, the thin-wire approximation loses accuracy. */
export const MIN_SEGMENT_RADII = 4;

const SEGMENTS_PER_WAVELENGTH = 20;
const MIN_SEGMENTS_PER_SPAN = 10;
/** Keeps rounding error from changing a count when a model is moved, turned or scaled. */
const COUNT_TOLERANCE = 1e-6;

/** What a part of a wire ends at. `lumped` is a source or a load. */
export type BoundaryType = 'free' | 'lumped' | 'continuous';

/** Charge density varies fastest at these boundaries, so the segment beside them is shorter. */
const END_SEGMENT_FRACTIONS = { free: 1 / 8, lumped: 1 / 4 };

/** λ/20, or a tenth of the span of an electrically small model. */
export function computeSegmentLimitM(conductors: Wire[], frequencyMHz: number): number {
  const limitM = getWavelengthM(frequencyMHz) / SEGMENTS_PER_WAVELENGTH;
  return computeModelSpanM(conductors, limitM * MIN_SEGMENTS_PER_SPAN) / MIN_SEGMENTS_PER_SPAN;
}

/** The `galerkin` mesh of a part that has one radius and no source or load in its interior. */
export function dividePart(
  { startM, endM, radiusMm }: WireSection,
  startType: BoundaryType,
  endType: BoundaryType,
  limitM: number,
): SegmentRun[] {
  const minLengthM = (MIN_SEGMENT_RADII * radiusMm) / 1000;
  const getEndSegmentLengthM = (type: BoundaryType): number =>
    type === 'continuous' ? 0 : Math.max(END_SEGMENT_FRACTIONS[type] * limitM, minLengthM);

  let firstLengthM = getEndSegmentLengthM(startType);
  let lastLengthM = getEndSegmentLengthM(endType);
  const remainderM = endM - startM - firstLengthM - lastLengthM;
  if (remainderM < Math.max(firstLengthM, lastLengthM) * (1 - COUNT_TOLERANCE)) {
    firstLengthM = 0;
    lastLengthM = 0;
  }

  const middleStartM = startM + firstLengthM;
  const middleEndM = endM - lastLengthM;
  const targetCount = Math.ceil((middleEndM - middleStartM) / limitM - COUNT_TOLERANCE);
  const maxCount = Math.floor((middleEndM - middleStartM) / minLengthM + COUNT_TOLERANCE);
  const segmentCount = Math.max(1, Math.min(targetCount, maxCount));
  const runs = [{ startM: middleStartM, endM: middleEndM, radiusMm, segmentCount }];
  if (firstLengthM > 0) runs.unshift({ startM, endM: middleStartM, radiusMm, segmentCount: 1 });
  if (lastLengthM > 0) runs.push({ startM: middleEndM, endM, radiusMm, segmentCount: 1 });
  return runs;
}

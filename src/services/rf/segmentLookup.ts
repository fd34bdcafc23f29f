import { minIndex } from 'd3-array';
import type { WirePosition } from '../model/types';
import { computeDistance } from '../model/vector';
import { createEndpoints, getEnd1, getEnd2, getPointOnWire } from '../model/wireGeometry';
import type { SegmentCurrent } from '../solver/resultTypes';

/** The index in `currents` of the segment nearest a source or load; −1 if its wire has none. */
export function findSegmentIndex(
  currents: SegmentCurrent[],
  { wireIndex, positionPct }: WirePosition,
): number {
  const segments = currents.filter(segment => segment.wireIndex === wireIndex);
  if (segments.length === 0) return -1;
  const wire = createEndpoints(getEnd1(segments[0]), getEnd2(segments[segments.length - 1]));
  const point = getPointOnWire(wire, positionPct);
  const offset = minIndex(segments, segment => computeDistance(getPointOnWire(segment, 50), point));
  return currents.indexOf(segments[0]) + offset;
}

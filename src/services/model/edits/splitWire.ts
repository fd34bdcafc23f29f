import { AUTOMATIC_SEGMENTATION } from '../defaults';
import { isTaperedAtOneEnd } from '../mmanaSegmentation';
import type { WireEnd } from '../modelIssue';
import { getWireSections } from '../taperSections';
import type { Model, Wire, WirePosition } from '../types';
import { subtractVectors, type Vector3 } from '../vector';
import { createEndpoints, getEnd1, getPointOnWire, getWireLengthM } from '../wireGeometry';
import { joinEnds } from './endpointEdits';
import { mapPositions, updateGeometry } from './itemEdits';
import { offsetPoint } from './rounding';
import { sliceTubing } from './tubingEdits';

/** Keeps a rounding error in the split position from adding a segment. */
const COUNT_TOLERANCE = 1e-6;

/**
 * A fixed count gives segments no longer than the wire's, and on stepped tubing applies to each
 * section. A wire that MMANA tapers at one end would get very unequal segments at the split.
 */
function getSliceSegments(wire: Wire, startM: number, endM: number): number {
  if (wire.segments <= 0) return isTaperedAtOneEnd(wire) ? AUTOMATIC_SEGMENTATION : wire.segments;
  const sectionFractions = getWireSections(wire).map(
    section =>
      (Math.min(section.endM, endM) - Math.max(section.startM, startM)) /
      (section.endM - section.startM),
  );
  return Math.ceil(wire.segments * Math.max(...sectionFractions) - COUNT_TOLERANCE) || 1;
}

/** The wire's own ends stay exact, and a point between them is rounded as other edits round. */
function getSlicePoint(wire: Wire, positionPct: number): Vector3 {
  const point = getPointOnWire(wire, positionPct);
  const end1 = getEnd1(wire);
  return positionPct === 100 ? point : offsetPoint(end1, subtractVectors(point, end1));
}

function sliceWire(wire: Wire, startPct: number, endPct: number): Wire {
  const [start, end] = [startPct, endPct].map(pct => getSlicePoint(wire, pct));
  const [startM, endM] = [startPct, endPct].map(pct => (getWireLengthM(wire) * pct) / 100);
  return {
    ...sliceTubing(wire, startM, endM),
    ...createEndpoints(start, end),
    segments: getSliceSegments(wire, startM, endM),
  };
}

/**
 * Replaces a wire with two joined wires of the same direction. Every source, load and tubing step
 * stays at its point; one exactly at the split goes to the second wire.
 * Requires 0 < split.positionPct < 100.
 */
export function splitWire(model: Model, split: WirePosition): Model {
  const splitPct = split.positionPct;
  const wires = [...model.geometry.wires];
  const wire = wires[split.wireIndex];
  wires.splice(split.wireIndex, 1, sliceWire(wire, 0, splitPct), sliceWire(wire, splitPct, 100));
  return mapPositions(updateGeometry(model, { wires }), ({ wireIndex, positionPct }) => {
    if (wireIndex < split.wireIndex) return { wireIndex, positionPct };
    if (wireIndex > split.wireIndex) return { wireIndex: wireIndex + 1, positionPct };
    return positionPct < splitPct
      ? { wireIndex, positionPct: 100 * (positionPct / splitPct) }
      : {
          wireIndex: wireIndex + 1,
          positionPct: 100 * ((positionPct - splitPct) / (100 - splitPct)),
        };
  });
}

/** Makes a T junction: splits another wire at `target`, and joins `wireEnd` to the split. */
export function joinEndToWire(model: Model, wireEnd: WireEnd, target: WirePosition): Model {
  const wireIndex = wireEnd.wireIndex + (wireEnd.wireIndex > target.wireIndex ? 1 : 0);
  return joinEnds(
    splitWire(model, target),
    { wireIndex, end: wireEnd.end },
    { wireIndex: target.wireIndex, end: 2 },
  );
}

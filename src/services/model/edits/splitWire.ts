import type { WireEnd } from '../modelIssue';
import type { Model, Wire, WirePosition } from '../types';
import { createEndpoints, getPointOnWire, getWireLengthM } from '../wireGeometry';
import { joinEnds } from './endpointEdits';
import { mapPositions, updateGeometry } from './itemEdits';
import { sliceTubing } from './tubingEdits';

function sliceWire(wire: Wire, startPct: number, endPct: number): Wire {
  const lengthM = getWireLengthM(wire);
  const [start, end] = [startPct, endPct].map(positionPct => getPointOnWire(wire, positionPct));
  const segmentCount =
    Math.round((wire.segments * endPct) / 100) - Math.round((wire.segments * startPct) / 100);
  return {
    ...sliceTubing(wire, (lengthM * startPct) / 100, (lengthM * endPct) / 100),
    ...createEndpoints(start, end),
    segments: wire.segments > 0 ? Math.max(segmentCount, 1) : wire.segments,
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

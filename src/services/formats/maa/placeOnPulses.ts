import { mapPositions } from '../../model/edits/itemEdits';
import { splitWire } from '../../model/edits/splitWire';
import type { Model, WirePosition } from '../../model/types';
import { placeOnEndPulses, type EndPlacement } from './placeOnEndPulses';
import { PulseTable } from './PulseTable';

/** A pulse or a wire end this close, 1 mm on a 10 m wire, is used in place of a split. */
const POSITION_TOLERANCE_PCT = 0.01;

export interface Placement extends EndPlacement {
  splitCount: number;
}

function isNear(firstPct: number, secondPct: number): boolean {
  return Math.abs(firstPct - secondPct) <= POSITION_TOLERANCE_PCT;
}

function isBetweenPulses(table: PulseTable, position: WirePosition): boolean {
  const { wireIndex, positionPct } = position;
  if (positionPct <= 0 || positionPct >= 100 || !table.isConductor(wireIndex)) return false;
  if (positionPct === 50 && table.hasCenterSegment(wireIndex)) return false;
  const pulse = table.findNearestPulse(position);
  return !pulse || !isNear(pulse.positionPct, positionPct);
}

/** Loads come first: splitting at a symmetric pair of them leaves a centre source on a pulse. */
function findPositionBetweenPulses({ geometry, environment }: Model): WirePosition | undefined {
  const table = new PulseTable(geometry.wires, environment);
  return [...geometry.loads, ...geometry.sources].find(item => isBetweenPulses(table, item));
}

function placeAtWireEnd(model: Model, { wireIndex, positionPct }: WirePosition): Model {
  const endPct = [0, 100].find(candidatePct => isNear(candidatePct, positionPct));
  if (endPct === undefined) return splitWire(model, { wireIndex, positionPct });
  return mapPositions(model, other =>
    other.wireIndex === wireIndex && other.positionPct === positionPct
      ? { wireIndex, positionPct: endPct }
      : other,
  );
}

/**
 * The same antenna with every source and load on a pulse that its wire owns in MMANA's mesh.
 * A model that already meets this, such as any unedited import, keeps its wires.
 */
export function placeOnPulses(original: Model): Placement {
  let model = original;
  let position = findPositionBetweenPulses(model);
  // A split moves the other pulses of its wire, so every position is checked again after it.
  while (position) {
    model = placeAtWireEnd(model, position);
    position = findPositionBetweenPulses(model);
  }
  const splitCount = model.geometry.wires.length - original.geometry.wires.length;
  return { ...placeOnEndPulses(model.geometry, model.environment), splitCount };
}

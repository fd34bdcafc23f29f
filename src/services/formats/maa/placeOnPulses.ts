import { splitWire } from '../../model/edits/splitWire';
import type { Environment, Geometry, Model, WirePosition } from '../../model/types';
import { placeOnEndPulses, type EndPlacement } from './placeOnEndPulses';
import { PulseTable } from './PulseTable';

/** A pulse this close, 1 mm on a 10 m wire, is used in place of a split. */
const POSITION_TOLERANCE_PCT = 0.01;

export interface Placement extends EndPlacement {
  splitCount: number;
}

function isBetweenPulses(table: PulseTable, position: WirePosition): boolean {
  const { positionPct } = position;
  if (positionPct <= 0 || positionPct >= 100) return false;
  const pulse = table.findNearestPulse(position);
  return pulse !== undefined && Math.abs(pulse.positionPct - positionPct) > POSITION_TOLERANCE_PCT;
}

/**
 * A split moves the other pulses of its wire, so this repeats until all positions fit. Loads come
 * first, because splitting at a symmetric pair of them leaves a centre source on a pulse.
 */
function splitBetweenPulses(original: Geometry, environment: Environment): Geometry {
  let geometry = original;
  for (;;) {
    const table = new PulseTable(geometry.wires, environment);
    const position = [...geometry.loads, ...geometry.sources].find(candidate =>
      isBetweenPulses(table, candidate),
    );
    if (!position) return geometry;
    geometry = splitWire({ geometry, environment }, position).geometry;
  }
}

/**
 * The same antenna with every source and load on a pulse that its wire owns in MMANA's mesh.
 * A geometry that already meets this, such as any unedited import, keeps its wires.
 */
export function placeOnPulses({ geometry, environment }: Model): Placement {
  const placement = placeOnEndPulses(splitBetweenPulses(geometry, environment), environment);
  return { ...placement, splitCount: placement.geometry.wires.length - geometry.wires.length };
}

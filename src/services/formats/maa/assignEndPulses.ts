import { getJoinedEnds } from '../../model/connectivity';
import type { WireEnd } from '../../model/modelIssue';
import type { Environment, Geometry, Source, WirePosition } from '../../model/types';
import { PulseTable } from './PulseTable';

function findWireEnd({ wireIndex, positionPct }: WirePosition): WireEnd | null {
  if (positionPct > 0 && positionPct < 100) return null;
  return { wireIndex, end: positionPct <= 0 ? 1 : 2 };
}

/** The wire end at `position`, if the wire conducts but does not own a pulse there. */
function findUnownedEnd(table: PulseTable, position: WirePosition): WireEnd | null {
  const wireEnd = findWireEnd(position);
  if (!wireEnd || !table.isConductor(wireEnd.wireIndex)) return null;
  return table.ownsEnd(wireEnd) ? null : wireEnd;
}

/**
 * Where three or more wires meet, the earliest has no pulse in series with it alone. If it needs
 * one, the wires with a source or load at such a junction move to the end of the list. Sources go
 * last, so that they get a pulse even when every wire of their junction needs one.
 */
function reorderWires(geometry: Geometry, table: PulseTable): Geometry {
  const { wires, sources, loads } = geometry;
  const branchPositions = [...loads, ...sources].filter(position => {
    const wireEnd = findWireEnd(position);
    return wireEnd !== null && getJoinedEnds(table.connectivity, wireEnd).length > 1;
  });
  if (!branchPositions.some(position => findUnownedEnd(table, position))) return geometry;
  const movedIndices = new Set(branchPositions.map(position => position.wireIndex));
  const order = [...[...wires.keys()].filter(index => !movedIndices.has(index)), ...movedIndices];
  const renumber = <Item extends WirePosition>(item: Item): Item =>
    item.wireIndex < wires.length ? { ...item, wireIndex: order.indexOf(item.wireIndex) } : item;
  return {
    wires: order.map(wireIndex => wires[wireIndex]),
    sources: sources.map(renumber),
    loads: loads.map(renumber),
  };
}

/**
 * Where two wires meet, the later wire's end is the same point in the same circuit. Any other
 * unowned end has no pulse, and the nearest one is a segment inside the wire, or its centre.
 */
function moveToOwnedPulse<Item extends WirePosition>(table: PulseTable, item: Item): Item {
  const wireEnd = findUnownedEnd(table, item);
  if (!wireEnd) return item;
  const joinedEnds = getJoinedEnds(table.connectivity, wireEnd);
  if (joinedEnds.length === 1) {
    const [{ wireIndex, end }] = joinedEnds;
    return { ...item, wireIndex, positionPct: end === 1 ? 0 : 100 };
  }
  return { ...item, positionPct: table.findNearestPulse(item)?.positionPct ?? 50 };
}

function moveSource(table: PulseTable, source: Source): Source {
  const moved = moveToOwnedPulse(table, source);
  // Two wires that meet at like ends point in opposite directions.
  const isReversed =
    moved.wireIndex !== source.wireIndex && moved.positionPct === source.positionPct;
  return isReversed ? { ...moved, phaseDeg: (source.phaseDeg + 180) % 360 } : moved;
}

export interface EndPlacement {
  geometry: Geometry;
  isReordered: boolean;
  /** Whether a source or load had to move one segment inside its wire. */
  isInset: boolean;
}

/** Gives every source and load at a wire's end a pulse that MMANA can name. */
export function assignEndPulses(original: Geometry, environment: Environment): EndPlacement {
  const reordered = reorderWires(original, new PulseTable(original.wires, environment));
  const table = new PulseTable(reordered.wires, environment);
  const isInset = [...reordered.sources, ...reordered.loads].some(position => {
    const wireEnd = findUnownedEnd(table, position);
    return wireEnd !== null && getJoinedEnds(table.connectivity, wireEnd).length !== 1;
  });
  const geometry = {
    wires: reordered.wires,
    sources: reordered.sources.map(source => moveSource(table, source)),
    loads: reordered.loads.map(load => moveToOwnedPulse(table, load)),
  };
  return { geometry, isReordered: reordered !== original, isInset };
}

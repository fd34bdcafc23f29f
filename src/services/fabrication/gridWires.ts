import type { Connectivity, EndGroup } from '../model/connectivity';

/** An element with this many closed cells models sheet metal or mesh. */
const MIN_GRID_CELL_COUNT = 30;

/** The wires of one connected element that form a grid, without those that branch off it. */
export function findGridWires(wireIndices: number[], { groupsByWire }: Connectivity): Set<number> {
  const pendingGroups = [...new Set(wireIndices.flatMap(index => groupsByWire[index] ?? []))];
  // Euler's formula for a connected graph.
  const cellCount = wireIndices.length - pendingGroups.length + 1;
  if (cellCount < MIN_GRID_CELL_COUNT) return new Set();

  const gridIndices = new Set(wireIndices);
  for (let group = pendingGroups.pop(); group; group = pendingGroups.pop()) {
    const ends: EndGroup['ends'] = group.ends.filter(end => gridIndices.has(end.wireIndex));
    if (ends.length !== 1) continue;
    gridIndices.delete(ends[0].wireIndex);
    pendingGroups.push(...(groupsByWire[ends[0].wireIndex] ?? []));
  }
  return gridIndices;
}

import { type Bounds, computeBounds } from '../../model/bounds';
import { isInsulator } from '../../model/connectivity';
import type { Wire } from '../../model/types';

/** A wire's bounding box, widened by its radius and the margin. */
interface Box {
  wireIndex: number;
  sweepMin: number;
  sweepMax: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
  minZ: number;
  maxZ: number;
}

function createBox(
  wire: Wire,
  wireIndex: number,
  marginM: number,
  { size, longestSideM }: Bounds,
): Box {
  const paddingM = wire.radiusMm / 1000 + marginM / 2;
  const minX = Math.min(wire.x1, wire.x2) - paddingM;
  const maxX = Math.max(wire.x1, wire.x2) + paddingM;
  const minY = Math.min(wire.y1, wire.y2) - paddingM;
  const maxY = Math.max(wire.y1, wire.y2) + paddingM;
  const minZ = Math.min(wire.z1, wire.z2) - paddingM;
  const maxZ = Math.max(wire.z1, wire.z2) + paddingM;
  const box = { wireIndex, sweepMin: minX, sweepMax: maxX, minX, maxX, minY, maxY, minZ, maxZ };
  if (size.x === longestSideM) return box;
  box.sweepMin = size.y === longestSideM ? minY : minZ;
  box.sweepMax = size.y === longestSideM ? maxY : maxZ;
  return box;
}

/**
 * Calls visitPair, with the lower index first, for the conducting wires whose surfaces could be within
 * marginM of each other, until it returns false. It sweeps along the model's longest axis, so that most
 * pairs are never compared.
 */
export function visitNearbyWires(
  wires: Wire[],
  marginM: number,
  visitPair: (firstIndex: number, secondIndex: number) => boolean,
): void {
  const bounds = computeBounds(wires);
  const boxes = wires
    .map((wire, wireIndex) => createBox(wire, wireIndex, marginM, bounds))
    .filter(box => !isInsulator(wires[box.wireIndex]))
    .sort((first, second) => first.sweepMin - second.sweepMin);
  for (let rank = 0; rank < boxes.length; rank++) {
    const { wireIndex, sweepMax, minX, maxX, minY, maxY, minZ, maxZ } = boxes[rank];
    for (let otherRank = rank + 1; otherRank < boxes.length; otherRank++) {
      const other = boxes[otherRank];
      if (other.sweepMin > sweepMax) break;
      if (other.minY > maxY || other.maxY < minY || other.minX > maxX || other.maxX < minX)
        continue;
      if (other.minZ > maxZ || other.maxZ < minZ) continue;
      const firstIndex = Math.min(wireIndex, other.wireIndex);
      if (!visitPair(firstIndex, Math.max(wireIndex, other.wireIndex))) return;
    }
  }
}

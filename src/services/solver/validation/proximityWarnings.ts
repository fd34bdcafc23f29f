import type { Connectivity, EndGroup } from '../../model/connectivity';
import type { ModelWarning } from '../../model/modelIssue';
import type { Model, Wire } from '../../model/types';
import { computeDistance, type Vector3 } from '../../model/vector';
import { getWavelengthM } from '../../model/wavelength';
import { visitNearbyWires } from './nearbyWires';

/** Ends are nearly joined within the smaller of these gaps, or when their surfaces touch. */
const MAX_NEAR_GAP_M = 0.005;
const MAX_NEAR_GAP_WAVELENGTHS = 0.0025;
/** At low frequencies the gap grows to this fraction of a wavelength. */
const MIN_NEAR_GAP_WAVELENGTHS = 1e-4;
/** Identical wires give a warning per pair, so the list needs a bound. */
const MAX_WARNING_COUNT = 200;

interface Conductor {
  wireIndex: number;
  wire: Wire;
  lengthM: number;
  radiusM: number;
  groups: EndGroup[];
}

/** A point relative to a conductor's axis: the distance along it from end 1, and from it. */
interface Projection {
  axialM: number;
  radialM: number;
}

function projectPoint({ x, y, z }: Vector3, { wire, lengthM }: Conductor): Projection {
  const dx = x - wire.x1;
  const dy = y - wire.y1;
  const dz = z - wire.z1;
  const axialM =
    (dx * (wire.x2 - wire.x1) + dy * (wire.y2 - wire.y1) + dz * (wire.z2 - wire.z1)) / lengthM;
  return { axialM, radialM: Math.sqrt(Math.max(dx * dx + dy * dy + dz * dz - axialM * axialM, 0)) };
}

/** Whether the shorter conductor runs along the longer one, with their surfaces intersecting. */
function isOverlapping(first: Conductor, second: Conductor): boolean {
  const longer = first.lengthM >= second.lengthM ? first : second;
  const shorter = longer === first ? second : first;
  const start = projectPoint(shorter.groups[0].point, longer);
  const end = projectPoint(shorter.groups[1].point, longer);
  const radialChangeM = Math.abs(start.radialM - end.radialM);
  const contactM = first.radiusM + second.radiusM;
  if (start.radialM >= contactM || end.radialM >= contactM || radialChangeM > shorter.lengthM / 10)
    return false;
  const sharedStartM = Math.max(Math.min(start.axialM, end.axialM), 0);
  const sharedEndM = Math.min(Math.max(start.axialM, end.axialM), longer.lengthM);
  return sharedEndM - sharedStartM > Math.min(contactM, shorter.lengthM / 2);
}

/** Whether one wire runs between the two groups, which makes the gap between them deliberate. */
function isBridged(first: EndGroup, second: EndGroup): boolean {
  return first.ends.some(end => second.ends.some(other => other.wireIndex === end.wireIndex));
}

/** A warning for the end at `group`, when it is within maxGapM of `other` without joining it. */
function findEndWarning(group: EndGroup, other: Conductor, maxGapM: number): ModelWarning | null {
  const { axialM, radialM } = projectPoint(group.point, other);
  if (radialM > maxGapM || other.groups.some(otherGroup => isBridged(group, otherGroup)))
    return null;
  const nearestGroup = other.groups[axialM < other.lengthM / 2 ? 0 : 1];
  const gapM = computeDistance(group.point, nearestGroup.point);
  if (gapM <= maxGapM) {
    // Of the two groups, the one with fewer ends, or else the later one, is the one to move.
    const order =
      nearestGroup.ends.length - group.ends.length ||
      group.ends[0].wireIndex - nearestGroup.ends[0].wireIndex;
    return order > 0
      ? { code: 'nearlyJoinedEnds', ...group.ends[0], otherEnd: nearestGroup.ends[0], gapM }
      : null;
  }
  if (axialM <= 0 || axialM >= other.lengthM) return null;
  const otherPositionPct = (100 * axialM) / other.lengthM;
  return {
    code: 'endOnWireInterior',
    ...group.ends[0],
    otherWireIndex: other.wireIndex,
    otherPositionPct,
  };
}

/** Overlapping wires, ends that nearly meet, and ends on the interior of another wire. */
export function findProximityWarnings(
  { geometry, environment }: Model,
  { groupsByWire }: Connectivity,
): ModelWarning[] {
  const wavelengthM = getWavelengthM(environment.frequencyMHz);
  const nearGapM = Math.max(
    Math.min(MAX_NEAR_GAP_M, MAX_NEAR_GAP_WAVELENGTHS * wavelengthM),
    MIN_NEAR_GAP_WAVELENGTHS * wavelengthM,
  );
  const conductors = geometry.wires.map((wire, wireIndex): Conductor => {
    const groups = groupsByWire[wireIndex] ?? [];
    const lengthM = groups.length === 0 ? 0 : computeDistance(groups[0].point, groups[1].point);
    return { wireIndex, wire, lengthM, radiusM: wire.radiusMm / 1000, groups };
  });
  const warnings: ModelWarning[] = [];
  const reportedGroups = new Set<EndGroup>();

  function checkEnd(group: EndGroup, other: Conductor, maxGapM: number): void {
    const warning = findEndWarning(group, other, maxGapM);
    if (warning === null || reportedGroups.has(group)) return;
    reportedGroups.add(group);
    warnings.push(warning);
  }

  function checkPair(first: Conductor, second: Conductor): void {
    if (first.lengthM === 0 || second.lengthM === 0) return;
    if (isOverlapping(first, second)) {
      warnings.push({
        code: 'overlappingWires',
        wireIndex: second.wireIndex,
        otherWireIndex: first.wireIndex,
      });
      return;
    }
    if (second.groups.includes(first.groups[0]) || second.groups.includes(first.groups[1])) return;
    const contactM = Math.max(nearGapM * (1 + 1e-9), first.radiusM + second.radiusM);
    const maxGapM = Math.min(contactM, Math.min(first.lengthM, second.lengthM) / 4);
    first.groups.forEach(group => checkEnd(group, second, maxGapM));
    second.groups.forEach(group => checkEnd(group, first, maxGapM));
  }

  visitNearbyWires(geometry.wires, nearGapM, (firstIndex, secondIndex) => {
    checkPair(conductors[firstIndex], conductors[secondIndex]);
    return warnings.length < MAX_WARNING_COUNT;
  });
  return warnings;
}

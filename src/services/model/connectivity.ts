import type { WireEnd } from './modelIssue';
import type { Environment, Wire, WireEndpoints } from './types';
import type { Vector3 } from './vector';
import { getEnd1, getEnd2 } from './wireGeometry';

/** The conducting wire ends at one point, in wire order. Two or more form a junction. */
export interface EndGroup {
  point: Vector3;
  ends: WireEnd[];
}

/** As in MMANA, ends connect only where they are exactly equal. An insulator connects nothing. */
export interface Connectivity {
  /** Every distinct endpoint of a conducting wire, in order of first use. */
  groups: EndGroup[];
  /** For each wire, the groups of its end 1 and end 2; null for an insulator. */
  groupsByWire: ([EndGroup, EndGroup] | null)[];
}

export function isInsulator(wire: Wire): boolean {
  return wire.radiusMm === 0;
}

export function isSamePoint(first: Vector3, second: Vector3): boolean {
  return first.x === second.x && first.y === second.y && first.z === second.z;
}

export function getEndpoint(wire: WireEndpoints, end: WireEnd['end']): Vector3 {
  return end === 1 ? getEnd1(wire) : getEnd2(wire);
}

/** Whether an end at `point` connects to the ground, which requires a height of exactly 0. */
export function isGrounded(point: Vector3, { groundType, groundHeightM }: Environment): boolean {
  return groundType !== 'free' && point.z + groundHeightM === 0;
}

/** A numeric key, because formatting three numbers as a string is slow on Hermes. */
function hashPoint({ x, y, z }: Vector3): number {
  return x + y * Math.PI * 1e2 + z * Math.E * 1e4;
}

/** Runs in time linear in the wire count. */
export function computeConnectivity(wires: readonly Wire[]): Connectivity {
  const groups: EndGroup[] = [];
  const groupsByHash = new Map<number, EndGroup[]>();

  function addEnd(point: Vector3, wireEnd: WireEnd): EndGroup {
    const hash = hashPoint(point);
    const bucket = groupsByHash.get(hash) ?? [];
    let group = bucket.find(candidate => isSamePoint(candidate.point, point));
    if (group === undefined) {
      group = { point, ends: [] };
      groups.push(group);
      bucket.push(group);
      groupsByHash.set(hash, bucket);
    }
    group.ends.push(wireEnd);
    return group;
  }

  const groupsByWire = wires.map((wire, wireIndex): [EndGroup, EndGroup] | null =>
    isInsulator(wire)
      ? null
      : [
          addEnd(getEnd1(wire), { wireIndex, end: 1 }),
          addEnd(getEnd2(wire), { wireIndex, end: 2 }),
        ],
  );
  return { groups, groupsByWire };
}

/** The other ends at the junction of `wireEnd`; empty for a free end or an insulator. */
export function getJoinedEnds(connectivity: Connectivity, { wireIndex, end }: WireEnd): WireEnd[] {
  const ends = connectivity.groupsByWire[wireIndex]?.[end - 1].ends ?? [];
  return ends.filter(other => other.wireIndex !== wireIndex || other.end !== end);
}

export function findJunctions(wires: readonly Wire[]): EndGroup[] {
  return computeConnectivity(wires).groups.filter(group => group.ends.length > 1);
}

/** The ascending wire indices of each connected element, ordered by the first of them. */
export function findElements(wires: readonly Wire[]): number[][] {
  const { groups, groupsByWire } = computeConnectivity(wires);
  const visitedGroups = new Set<EndGroup>();
  const elements: number[][] = [];
  for (const firstGroup of groups) {
    const wireIndices = new Set<number>();
    const pendingGroups = [firstGroup];
    for (let group = pendingGroups.pop(); group; group = pendingGroups.pop()) {
      if (visitedGroups.has(group)) continue;
      visitedGroups.add(group);
      for (const { wireIndex } of group.ends) {
        wireIndices.add(wireIndex);
        pendingGroups.push(...(groupsByWire[wireIndex] ?? []));
      }
    }
    if (wireIndices.size > 0) {
      elements.push(Array.from(wireIndices).sort((first, second) => first - second));
    }
  }
  return elements;
}

import { sum } from 'd3-array';
import {
  computeConnectivity,
  findElements,
  isGrounded,
  type Connectivity,
} from '../../model/connectivity';
import type { Model, Wire } from '../../model/types';
import { addVectors, scaleVector, type Vector3 } from '../../model/vector';
import { getEnd1, getEnd2, getPointOnWire, getWireLengthM } from '../../model/wireGeometry';

/** A wire with a free end, whose length can change without moving any other wire. */
export interface Tip {
  wireIndex: number;
  /** The position that stays where it is when the length changes. 50 moves both ends. */
  fixedPositionPct: 0 | 50 | 100;
}

/** Wires that are joined to each other and to no other. */
export interface ConnectedElement {
  wireIndices: number[];
  tips: Tip[];
  /** The wires that have no free end. They change size together, about `anchor`. */
  innerWireIndices: number[];
  /** The element's position: where it meets the ground, or else its centre. */
  anchor: Vector3;
  lengthM: number;
  innerLengthM: number;
  isFed: boolean;
}

/** A lone wire that is fed further than this from its centre changes only at its longer end. */
const MAX_CENTER_OFFSET_PCT = 5;

function sumWireLengthsM(wires: Wire[], wireIndices: number[]): number {
  return sum(wireIndices, wireIndex => getWireLengthM(wires[wireIndex]));
}

function findTip(model: Model, connectivity: Connectivity, wireIndex: number): Tip | null {
  const [isEnd1Free, isEnd2Free] = (connectivity.groupsByWire[wireIndex] ?? []).map(
    ({ point, ends }) => ends.length === 1 && !isGrounded(point, model.environment),
  );
  if (!isEnd1Free) return isEnd2Free ? { wireIndex, fixedPositionPct: 0 } : null;
  if (!isEnd2Free) return { wireIndex, fixedPositionPct: 100 };
  const sources = model.geometry.sources.filter(source => source.wireIndex === wireIndex);
  const feedOffsetPct = sum(sources, source => source.positionPct - 50);
  if (Math.abs(feedOffsetPct) <= MAX_CENTER_OFFSET_PCT) return { wireIndex, fixedPositionPct: 50 };
  return { wireIndex, fixedPositionPct: feedOffsetPct < 0 ? 0 : 100 };
}

function averagePoints(points: Vector3[], weights = points.map(() => 1)): Vector3 {
  const weightSum = sum(weights);
  return points
    .map((point, index) => scaleVector(point, weights[index] / weightSum))
    .reduce(addVectors);
}

function findAnchor({ geometry, environment }: Model, tips: Tip[], innerWires: Wire[]): Vector3 {
  const tipWires = tips.map(tip => geometry.wires[tip.wireIndex]);
  const groundedPoints = [...tipWires, ...innerWires]
    .flatMap(wire => [getEnd1(wire), getEnd2(wire)])
    .filter(point => isGrounded(point, environment));
  // The mean of equal z values can differ from them by a rounding error.
  if (groundedPoints.length > 0)
    return { ...averagePoints(groundedPoints), z: groundedPoints[0].z };
  if (innerWires.length > 0) {
    const midpoints = innerWires.map(wire => getPointOnWire(wire, 50));
    return averagePoints(midpoints, innerWires.map(getWireLengthM));
  }
  return getPointOnWire(tipWires[0], tips.length === 1 ? 50 : tips[0].fixedPositionPct);
}

export function findConnectedElements(model: Model): ConnectedElement[] {
  const { wires, sources } = model.geometry;
  const connectivity = computeConnectivity(wires);
  return findElements(wires).map(wireIndices => {
    const tipsByPosition = wireIndices.map(wireIndex => findTip(model, connectivity, wireIndex));
    const tips = tipsByPosition.filter(tip => tip !== null);
    const innerWireIndices = wireIndices.filter((_, position) => !tipsByPosition[position]);
    const innerWires = innerWireIndices.map(wireIndex => wires[wireIndex]);
    return {
      wireIndices,
      tips,
      innerWireIndices,
      anchor: findAnchor(model, tips, innerWires),
      lengthM: sumWireLengthsM(wires, wireIndices),
      innerLengthM: sumWireLengthsM(wires, innerWireIndices),
      isFed: sources.some(source => wireIndices.includes(source.wireIndex)),
    };
  });
}

import type { DesignVariable } from '../../model/designVariable';
import type { Geometry, Load, Wire, WirePosition } from '../../model/types';
import { addVectors, scaleVector, subtractVectors, type Vector3 } from '../../model/vector';
import { createEndpoints, getEnd1, getEnd2 } from '../../model/wireGeometry';
import type { TrimCandidate } from '../designSpace';
import type { ConnectedElement, Tip } from './connectedElements';

/** The differences from a geometry. Whatever a map omits is unchanged. */
export interface GeometryChange {
  innerScales: Map<ConnectedElement, number>;
  tipScales: Map<Tip, number>;
  translations: Map<ConnectedElement, Vector3>;
  loads: Load[];
}

export interface DerivedVariable {
  variable: DesignVariable;
  /** Present when a builder can trim the antenna with this variable. */
  trim?: Omit<TrimCandidate, 'variableId'>;
  recordChange(change: GeometryChange, value: number): void;
}

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

export function createGeometryChange({ loads }: Geometry): GeometryChange {
  return {
    innerScales: new Map(),
    tipScales: new Map(),
    translations: new Map(),
    loads: [...loads],
  };
}

/**
 * Each new endpoint is the old one plus a displacement that depends only on the point. Ends that
 * were exactly equal therefore stay so, and a zero displacement introduces no rounding error.
 */
function changeElement(wires: Wire[], element: ConnectedElement, change: GeometryChange): void {
  const innerGrowth = (change.innerScales.get(element) ?? 1) - 1;
  const translation = change.translations.get(element) ?? ZERO_VECTOR;
  const getDisplacement = (point: Vector3): Vector3 =>
    addVectors(scaleVector(subtractVectors(point, element.anchor), innerGrowth), translation);

  function displaceWire(wireIndex: number, displacement1: Vector3, displacement2: Vector3): void {
    const wire = wires[wireIndex];
    const end1 = addVectors(getEnd1(wire), displacement1);
    const end2 = addVectors(getEnd2(wire), displacement2);
    wires[wireIndex] = { ...wire, ...createEndpoints(end1, end2) };
  }

  for (const wireIndex of element.innerWireIndices) {
    const wire = wires[wireIndex];
    displaceWire(wireIndex, getDisplacement(getEnd1(wire)), getDisplacement(getEnd2(wire)));
  }
  for (const tip of element.tips) {
    const [end1, end2] = [getEnd1(wires[tip.wireIndex]), getEnd2(wires[tip.wireIndex])];
    const fixedFraction = tip.fixedPositionPct / 100;
    const displacement = getDisplacement(fixedFraction === 1 ? end2 : end1);
    const growth = scaleVector(subtractVectors(end2, end1), (change.tipScales.get(tip) ?? 1) - 1);
    displaceWire(
      tip.wireIndex,
      addVectors(displacement, scaleVector(growth, -fixedFraction)),
      addVectors(displacement, scaleVector(growth, 1 - fixedFraction)),
    );
  }
}

export function applyGeometryChange(
  geometry: Geometry,
  elements: ConnectedElement[],
  change: GeometryChange,
): Geometry {
  const wires = [...geometry.wires];
  for (const element of elements) changeElement(wires, element, change);

  const changedTips = Array.from(change.tipScales);
  /** Cutting the end of a wire does not move the sources and loads on it. */
  function keepPoint<Item extends WirePosition>(item: Item): Item {
    const entry = changedTips.find(([tip]) => tip.wireIndex === item.wireIndex);
    if (entry === undefined) return item;
    const [{ fixedPositionPct }, scale] = entry;
    return {
      ...item,
      positionPct: fixedPositionPct + (item.positionPct - fixedPositionPct) / scale,
    };
  }
  return { wires, sources: geometry.sources.map(keepPoint), loads: change.loads.map(keepPoint) };
}

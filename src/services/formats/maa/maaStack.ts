import { cross, range } from 'd3-array';
import { roundToDigits } from '../../model/scalars';
import type { Geometry, Wire } from '../../model/types';

/** A grid of copies of the whole model, centred in Y. `alignment` applies to Z. */
export interface MaaStack {
  countY: number;
  countZ: number;
  spacingYM: number;
  spacingZM: number;
  alignment: 'centered' | 'upward' | 'downward';
}

function getCenteredOffsetsM(count: number, spacingM: number): number[] {
  return range(count).map(index => (index - (count - 1) / 2) * spacingM);
}

function getVerticalOffsetsM({ countZ, spacingZM, alignment }: MaaStack): number[] {
  if (alignment === 'centered') return getCenteredOffsetsM(countZ, spacingZM);
  return range(countZ).map(index => (alignment === 'upward' ? index : -index) * spacingZM);
}

function shiftWire(wire: Wire, offsetYM: number, offsetZM: number): Wire {
  return {
    ...wire,
    y1: roundToDigits(wire.y1 + offsetYM),
    z1: roundToDigits(wire.z1 + offsetZM),
    y2: roundToDigits(wire.y2 + offsetYM),
    z2: roundToDigits(wire.z2 + offsetZM),
  };
}

/** Copies the wires, sources and loads, and divides the voltages by the number of copies. */
export function expandStack(geometry: Geometry, stack: MaaStack): Geometry {
  const offsets = cross(
    getCenteredOffsetsM(stack.countY, stack.spacingYM),
    getVerticalOffsetsM(stack),
  );
  if (offsets.length === 1) return geometry;
  const { wires, sources, loads } = geometry;
  const firstWireIndices = offsets.map((_, copyIndex) => copyIndex * wires.length);
  return {
    wires: offsets.flatMap(([offsetYM, offsetZM]) =>
      wires.map(wire => shiftWire(wire, offsetYM, offsetZM)),
    ),
    sources: firstWireIndices.flatMap(firstWireIndex =>
      sources.map(source => ({
        ...source,
        wireIndex: firstWireIndex + source.wireIndex,
        voltage: source.voltage / offsets.length,
      })),
    ),
    loads: firstWireIndices.flatMap(firstWireIndex =>
      loads.map(load => ({ ...load, wireIndex: firstWireIndex + load.wireIndex })),
    ),
  };
}

import { mapPositions } from '../../model/edits/itemEdits';
import { splitWire } from '../../model/edits/splitWire';
import type { Model, WirePosition } from '../../model/types';
import { getWavelengthM } from '../../model/wavelength';
import { getWireLengthM } from '../../model/wireGeometry';
import { POSITION_TOLERANCE } from '../../solver/mesh/wirePositions';
import { assignEndPulses, type EndPlacement } from './assignEndPulses';
import { PulseTable } from './PulseTable';

/** 2.6 mm on a quarter-wave wire at 14 MHz. It changes an impedance by about 0.1%. */
const RELATIVE_TOLERANCE = 5e-4;

export interface Placement extends EndPlacement {
  splitCount: number;
}

/**
 * How far a source or load may move to a pulse or a wire end, in place of a split. The current
 * varies over a quarter wavelength, or over the distance to a free end where that is less.
 */
function getTolerancePct(table: PulseTable, { wireIndex, positionPct }: WirePosition): number {
  const quarterWaveM = getWavelengthM(table.frequencyMHz) / 4;
  const distancePct = Math.min(
    (100 * quarterWaveM) / getWireLengthM(table.wires[wireIndex]),
    table.isFreeEnd({ wireIndex, end: 1 }) ? positionPct : 100,
    table.isFreeEnd({ wireIndex, end: 2 }) ? 100 - positionPct : 100,
  );
  return RELATIVE_TOLERANCE * distancePct + 100 * POSITION_TOLERANCE;
}

function isNear(table: PulseTable, position: WirePosition, otherPct: number): boolean {
  return Math.abs(position.positionPct - otherPct) <= getTolerancePct(table, position);
}

function isBetweenPulses(table: PulseTable, position: WirePosition): boolean {
  const { wireIndex, positionPct } = position;
  if (positionPct <= 0 || positionPct >= 100 || !table.isConductor(wireIndex)) return false;
  if (positionPct === 50 && table.hasCenterSegment(wireIndex)) return false;
  const pulse = table.findNearestPulse(position);
  return !pulse || !isNear(table, position, pulse.positionPct);
}

/** Moves the first source or load that is between pulses to a wire end; null when none is. */
function assignNextPosition(model: Model): Model | null {
  const { wires, sources, loads } = model.geometry;
  const table = new PulseTable(wires, model.environment);
  // Loads come first: splitting at a symmetric pair of them leaves a centre source on a pulse.
  const position = [...loads, ...sources].find(item => isBetweenPulses(table, item));
  if (!position) return null;
  const { wireIndex, positionPct } = position;
  const endPct = [0, 100].find(candidatePct => isNear(table, position, candidatePct));
  if (endPct === undefined) return splitWire(model, position);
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
export function assignPulses(original: Model): Placement {
  let model = original;
  // A split moves the other pulses of its wire, so every position is checked again after it.
  for (let next = assignNextPosition(model); next; next = assignNextPosition(model)) model = next;
  const splitCount = model.geometry.wires.length - original.geometry.wires.length;
  return { ...assignEndPulses(model.geometry, model.environment), splitCount };
}

import type { WirePosition } from '../../model/types';
import { ANCHOR_POSITIONS_PCT, type MaaPosition, type RelativePosition } from './maaPosition';
import type { PulseTable } from './PulseTable';

/** MMANA numbers all pulses in wire order, so an index beyond one wire continues on its neighbours. */
function locatePulse(
  table: PulseTable,
  wireIndex: number,
  pulseIndex: number,
): WirePosition | null {
  while (pulseIndex < 0 && wireIndex > 0) pulseIndex += table.countPulses(--wireIndex);
  while (wireIndex < table.wires.length && pulseIndex >= table.countPulses(wireIndex)) {
    pulseIndex -= table.countPulses(wireIndex++);
  }
  const positionPct = table.getPositionPct(wireIndex, pulseIndex);
  return positionPct === null ? null : { wireIndex, positionPct };
}

function locateRelativePosition(
  table: PulseTable,
  position: RelativePosition,
): WirePosition | null {
  const { wireIndex, anchor, offset } = position;
  if (!table.isConductor(wireIndex)) return null;
  if (anchor === 'c' && offset === 0 && table.hasCenterSegment(wireIndex)) {
    return { wireIndex, positionPct: 50 };
  }
  const pulseCount = table.countPulses(wireIndex);
  if (pulseCount === 0) return { wireIndex, positionPct: ANCHOR_POSITIONS_PCT[anchor] };
  const pulseIndex = table.getPulseIndex(position);
  // One step beyond the owned pulses is the wire's own end, which is how converters name it.
  if (pulseIndex === -1 && !table.ownsEnd({ wireIndex, end: 1 })) {
    return { wireIndex, positionPct: 0 };
  }
  if (pulseIndex === pulseCount && !table.ownsEnd({ wireIndex, end: 2 })) {
    return { wireIndex, positionPct: 100 };
  }
  return locatePulse(table, wireIndex, pulseIndex);
}

/** Returns null when the model has no such pulse. */
export function locatePosition(table: PulseTable, position: MaaPosition): WirePosition | null {
  return 'pulseIndex' in position
    ? locatePulse(table, 0, position.pulseIndex)
    : locateRelativePosition(table, position);
}

/** For a disabled load that names no pulse: its anchor alone, on a wire that may be missing. */
export function locateAnchor(table: PulseTable, position: MaaPosition): WirePosition {
  const { wireIndex, anchor } =
    'pulseIndex' in position ? ({ wireIndex: 0, anchor: 'c' } as const) : position;
  return (
    locateRelativePosition(table, { wireIndex, anchor, offset: 0 }) ?? {
      wireIndex,
      positionPct: ANCHOR_POSITIONS_PCT[anchor],
    }
  );
}

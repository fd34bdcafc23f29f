import { least } from 'd3-array';
import {
  computeConnectivity,
  isGrounded,
  isInsulator,
  type Connectivity,
} from '../../model/connectivity';
import { computeMmanaSegmentRuns, getMmanaSegmentation } from '../../model/mmanaSegmentation';
import type { WireEnd } from '../../model/modelIssue';
import { clampValue, roundToDigits } from '../../model/scalars';
import type { Environment, Wire, WirePosition } from '../../model/types';
import { getWireLengthM } from '../../model/wireGeometry';
import { isFreeEnd } from '../../solver/mesh/wirePositions';
import { ANCHOR_POSITIONS_PCT, type PulseAnchor, type RelativePosition } from './maaPosition';

/** MMANA-GAL substitutes this for a frequency of 0. */
const SUBSTITUTE_FREQUENCY_MHZ = 14.15;

/** Equally spaced pulses: those of a wire with indices from firstIndex. */
interface PulseRun {
  firstIndex: number;
  count: number;
  firstPct: number;
  stepPct: number;
}

interface Pulse {
  pulseIndex: number;
  positionPct: number;
}

/**
 * MMANA's pulse rule. A wire owns the pulses between its segments, and the pulse at an end only
 * when that end is grounded or touches an earlier wire. Pulse indices count from end 1.
 */
export class PulseTable {
  readonly connectivity: Connectivity;
  /** The frequency of the mesh, which is always positive. */
  readonly frequencyMHz: number;
  private readonly runsByWire: (PulseRun[] | undefined)[] = [];

  constructor(
    readonly wires: Wire[],
    private readonly environment: Environment,
  ) {
    this.connectivity = computeConnectivity(wires);
    this.frequencyMHz =
      environment.frequencyMHz > 0 ? environment.frequencyMHz : SUBSTITUTE_FREQUENCY_MHZ;
  }

  ownsEnd({ wireIndex, end }: WireEnd): boolean {
    const group = this.connectivity.groupsByWire[wireIndex]?.[end - 1];
    if (!group) return false;
    return group.ends[0].wireIndex < wireIndex || isGrounded(group.point, this.environment);
  }

  isFreeEnd({ wireIndex, end }: WireEnd): boolean {
    const group = this.connectivity.groupsByWire[wireIndex]?.[end - 1];
    return group === undefined || isFreeEnd(group, this.environment);
  }

  /** False for an insulator, a zero-length wire and a missing wire. */
  isConductor(wireIndex: number): boolean {
    const wire: Wire | undefined = this.wires[wireIndex];
    return wire !== undefined && !isInsulator(wire) && getWireLengthM(wire) > 0;
  }

  /**
   * An odd segment count has no pulse at the centre. A bare `c` still means 50% on such a wire,
   * which is what its author intends, and MMANA-GAL is reported to round the count up.
   */
  hasCenterSegment(wireIndex: number): boolean {
    const wire: Wire | undefined = this.wires[wireIndex];
    return wire?.segments % 2 === 1 && wire.taperSections?.origin !== 'end1';
  }

  countPulses(wireIndex: number): number {
    const lastRun = this.getRuns(wireIndex).at(-1);
    return lastRun ? lastRun.firstIndex + lastRun.count : 0;
  }

  /** Time and memory grow with the number of runs, so this stops as soon as it has the answer. */
  exceedsRunCount(maxRunCount: number): boolean {
    let runCount = 0;
    for (const wireIndex of this.wires.keys()) {
      runCount += this.getRuns(wireIndex).length;
      if (runCount > maxRunCount) return true;
    }
    return false;
  }

  /** The result is outside 0 … count − 1 when the offset leaves the wire. */
  getPulseIndex({ wireIndex, anchor, offset }: RelativePosition): number {
    const count = this.countPulses(wireIndex);
    return { b: offset, c: Math.floor(count / 2) + offset, e: count - 1 - offset }[anchor];
  }

  /** Returns null when the wire has no such pulse. */
  getPositionPct(wireIndex: number, pulseIndex: number): number | null {
    const run = this.getRuns(wireIndex).find(
      ({ firstIndex, count }) => pulseIndex >= firstIndex && pulseIndex < firstIndex + count,
    );
    return run ? roundToDigits(run.firstPct + (pulseIndex - run.firstIndex) * run.stepPct) : null;
  }

  findNearestPulse({ wireIndex, positionPct }: WirePosition): Pulse | undefined {
    const candidates = this.getRuns(wireIndex).map(({ firstIndex, count, firstPct, stepPct }) => {
      const stepCount = Math.round((positionPct - firstPct) / stepPct);
      const indexInRun = clampValue(stepCount, 0, count - 1);
      return {
        pulseIndex: firstIndex + indexInRun,
        positionPct: roundToDigits(firstPct + indexInRun * stepPct),
      };
    });
    return least(candidates, pulse => Math.abs(pulse.positionPct - positionPct));
  }

  /** Names the nearest pulse with the smallest offset, which depends least on the mesh. */
  getRelativePosition(position: WirePosition): RelativePosition {
    const { wireIndex, positionPct } = position;
    const hasCenterSegment = this.hasCenterSegment(wireIndex);
    if (hasCenterSegment && positionPct === 50) return { wireIndex, anchor: 'c', offset: 0 };
    const pulse = this.findNearestPulse(position);
    const anchors: PulseAnchor[] = hasCenterSegment ? ['b', 'e'] : ['b', 'c', 'e'];
    const candidates = anchors.map(anchor => {
      const origin = { wireIndex, anchor, offset: 0 };
      const stepCount = pulse ? pulse.pulseIndex - this.getPulseIndex(origin) : 0;
      return { ...origin, offset: anchor === 'e' ? -stepCount : stepCount };
    });
    const getAnchorDistancePct = ({ anchor }: RelativePosition): number =>
      Math.abs(ANCHOR_POSITIONS_PCT[anchor] - positionPct);
    return candidates.sort(
      (first, second) =>
        Math.abs(first.offset) - Math.abs(second.offset) ||
        getAnchorDistancePct(first) - getAnchorDistancePct(second),
    )[0];
  }

  private getRuns(wireIndex: number): PulseRun[] {
    if (wireIndex >= this.wires.length) return [];
    return (this.runsByWire[wireIndex] ??= this.computeRuns(wireIndex));
  }

  private computeRuns(wireIndex: number): PulseRun[] {
    const wire = this.wires[wireIndex];
    const lengthM = getWireLengthM(wire);
    if (lengthM === 0) return [];
    const segmentRuns = computeMmanaSegmentRuns(
      wire,
      getMmanaSegmentation(this.environment),
      this.frequencyMHz,
    );
    const runs: PulseRun[] = [];
    let firstIndex = 0;
    segmentRuns.forEach(({ startM, endM, segmentCount }, runIndex) => {
      const hasStartPulse =
        startM === 0
          ? this.ownsEnd({ wireIndex, end: 1 })
          : segmentRuns[runIndex - 1]?.endM === startM;
      const hasEndPulse = endM === lengthM && this.ownsEnd({ wireIndex, end: 2 });
      const stepPct = (100 * (endM - startM)) / lengthM / segmentCount;
      const firstPct = (100 * startM) / lengthM + (hasStartPulse ? 0 : stepPct);
      const count = segmentCount - 1 + Number(hasStartPulse) + Number(hasEndPulse);
      if (count > 0) runs.push({ firstIndex, count, firstPct, stepPct });
      firstIndex += count;
    });
    return runs;
  }
}

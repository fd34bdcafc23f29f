import { type Connectivity, type EndGroup, isInsulator } from '../../model/connectivity';
import {
  computeMmanaSegmentRuns,
  getMmanaSegmentation,
  type SegmentRun,
} from '../../model/mmanaSegmentation';
import { getWireSections, type WireSection } from '../../model/taperSections';
import type { Model, Wire } from '../../model/types';
import { getWireLengthM } from '../../model/wireGeometry';
import { type BoundaryType, computeSegmentLimitM, dividePart } from './automaticSegmentation';
import {
  findEndGroup,
  getEnabledLoads,
  isFreeEnd,
  isInSection,
  POSITION_TOLERANCE,
} from './wirePositions';

/** A source or load within this fraction of a segment from an existing pulse uses that pulse. */
const PULSE_SNAP_FRACTION = 0.01;

/** Splits the segment that contains distanceM, unless a pulse is already there. */
function insertPulse(run: SegmentRun, distanceM: number, toleranceM: number): SegmentRun[] {
  if (!isInSection(run, distanceM, -toleranceM)) return [run];
  const { startM, endM, radiusMm, segmentCount } = run;
  const segmentLengthM = (endM - startM) / segmentCount;
  const position = (distanceM - startM) / segmentLengthM;
  const nearestPulse = Math.round(position);
  const isInteriorPulse = nearestPulse > 0 && nearestPulse < segmentCount;
  if (isInteriorPulse && Math.abs(position - nearestPulse) < PULSE_SNAP_FRACTION) return [run];

  const countBefore = Math.floor(position);
  const countAfter = segmentCount - countBefore - 1;
  const splitStartM = startM + countBefore * segmentLengthM;
  const splitEndM = endM - countAfter * segmentLengthM;
  return [
    { startM, endM: splitStartM, radiusMm, segmentCount: countBefore },
    { startM: splitStartM, endM: distanceM, radiusMm, segmentCount: 1 },
    { startM: distanceM, endM: splitEndM, radiusMm, segmentCount: 1 },
    { startM: splitEndM, endM, radiusMm, segmentCount: countAfter },
  ].filter(part => part.segmentCount > 0);
}

function insertPulses(wire: Wire, runs: SegmentRun[], distancesM: number[]): SegmentRun[] {
  const toleranceM = POSITION_TOLERANCE * getWireLengthM(wire);
  return distancesM.reduce(
    (result, distanceM) => result.flatMap(run => insertPulse(run, distanceM, toleranceM)),
    runs,
  );
}

function splitSection(section: WireSection, distanceM: number, toleranceM: number): WireSection[] {
  if (!isInSection(section, distanceM, -toleranceM)) return [section];
  return [
    { ...section, endM: distanceM },
    { ...section, startM: distanceM },
  ];
}

function divideAutomatically(
  wire: Wire,
  lumpedDistancesM: number[],
  endTypes: BoundaryType[],
  limitM: number,
): SegmentRun[] {
  const toleranceM = POSITION_TOLERANCE * getWireLengthM(wire);
  const parts = lumpedDistancesM.reduce(
    (result, distanceM) => result.flatMap(part => splitSection(part, distanceM, toleranceM)),
    getWireSections(wire),
  );

  function getInteriorType(distanceM: number, neighbor: WireSection): BoundaryType {
    if (neighbor.radiusMm === 0) return 'free';
    const isLumped = lumpedDistancesM.some(otherM => Math.abs(otherM - distanceM) <= toleranceM);
    return isLumped ? 'lumped' : 'continuous';
  }

  return parts.flatMap((part, index) => {
    if (part.radiusMm === 0) return [];
    const isLast = index === parts.length - 1;
    const startType = index === 0 ? endTypes[0] : getInteriorType(part.startM, parts[index - 1]);
    const endType = isLast ? endTypes[1] : getInteriorType(part.endM, parts[index + 1]);
    return dividePart(part, startType, endType, limitM);
  });
}

/** As in MMANA, a count applies to each section of stepped tubing. */
function divideByCount(wire: Wire): SegmentRun[] {
  return getWireSections(wire)
    .filter(section => section.radiusMm > 0)
    .map(({ startM, endM, radiusMm }) => ({ startM, endM, radiusMm, segmentCount: wire.segments }));
}

/**
 * The segments of each wire at `environment.frequencyMHz`, with a pulse at every source and load.
 * The cost does not depend on the segment count, so validation can count a mesh of any size.
 */
export function divideWires(model: Model, connectivity: Connectivity): SegmentRun[][] {
  const { environment } = model;
  const { wires, sources } = model.geometry;
  const lumpedDistancesM = wires.map((): number[] => []);
  const lumpedGroups = new Set<EndGroup>();
  for (const position of [...sources, ...getEnabledLoads(model)]) {
    const endGroup = findEndGroup(connectivity, position);
    const distanceM = (position.positionPct / 100) * getWireLengthM(wires[position.wireIndex]);
    if (endGroup) lumpedGroups.add(endGroup);
    else lumpedDistancesM[position.wireIndex].push(distanceM);
  }

  if (environment.solverMethod === 'pointMatching') {
    const segmentation = getMmanaSegmentation(environment);
    return wires.map((wire, wireIndex) => {
      const runs = computeMmanaSegmentRuns(wire, segmentation, environment.frequencyMHz);
      return insertPulses(wire, runs, lumpedDistancesM[wireIndex]);
    });
  }

  function getEndType(group: EndGroup): BoundaryType {
    if (isFreeEnd(group, environment)) return 'free';
    return lumpedGroups.has(group) ? 'lumped' : 'continuous';
  }

  const conductors = wires.filter(wire => !isInsulator(wire));
  const limitM = computeSegmentLimitM(conductors, environment.frequencyMHz);
  return wires.map((wire, wireIndex) => {
    const endGroups = connectivity.groupsByWire[wireIndex];
    const distancesM = lumpedDistancesM[wireIndex];
    if (endGroups === null) return [];
    if (wire.segments > 0) return insertPulses(wire, divideByCount(wire), distancesM);
    return divideAutomatically(wire, distancesM, endGroups.map(getEndType), limitM);
  });
}

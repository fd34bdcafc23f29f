import { least, max, range } from 'd3-array';
import { isGrounded } from '../../model/connectivity';
import { getWireSections, type WireSection } from '../../model/taperSections';
import type { Model, WirePosition } from '../../model/types';
import type { Vector3 } from '../../model/vector';
import { getHeightOffsetM, getPointOnWire, getWireLengthM } from '../../model/wireGeometry';
import { getEnabledLoads } from '../../solver/mesh/wirePositions';

/** One GW card: a conducting section of a wire. Its tag is its index in the mesh plus 1. */
export interface NecWire extends WireSection {
  wireIndex: number;
  wireLengthM: number;
  /** z includes the height above ground. */
  ends: [Vector3, Vector3];
  segmentCount: number;
}

/** The extended thin-wire kernel is within 1% down to 2 radii; this leaves a margin. */
const MIN_SEGMENT_RADIUS_COUNT = 4;
/** How far a source or load may be from a segment's centre, in automatic segment lengths. */
const MAX_OFFSET_RATIO = 0.05;
/** The most by which the segment count is multiplied to meet MAX_OFFSET_RATIO. */
const MAX_REFINEMENT_FACTOR = 3;

function getSegmentIndex(fraction: number, segmentCount: number): number {
  return Math.min(Math.floor(fraction * segmentCount), segmentCount - 1);
}

/**
 * NEC-2 puts a source or load at the centre of a segment and needs equal segments beside it. This
 * returns the smallest count that has a centre near each of `fractions`, or else the best count.
 */
function chooseSegmentCount(
  section: WireSection,
  fractions: number[],
  targetLengthM: number,
  maxOffsetM: number,
): number {
  const lengthM = section.endM - section.startM;
  const radiusLimit = Math.floor((lengthM * 1000) / (MIN_SEGMENT_RADIUS_COUNT * section.radiusMm));
  // NEC-2 joins wires wherever segment ends meet. An odd count keeps those that cross midway apart.
  const minCount =
    Math.min(Math.ceil(lengthM / targetLengthM - 1e-6), Math.max(radiusLimit - 1, 0)) | 1;
  const maxCount = Math.max(Math.min(MAX_REFINEMENT_FACTOR * minCount, radiusLimit), minCount);
  const getExcessOffsetM = (count: number): number => {
    const offset = max(fractions, fraction =>
      Math.abs((getSegmentIndex(fraction, count) + 0.5) / count - fraction),
    );
    return Math.max((offset ?? 0) * lengthM - maxOffsetM, 0);
  };
  return (
    least(range(minCount, Math.min(maxCount, minCount + 200) + 1), getExcessOffsetM) ?? minCount
  );
}

function divideWire(model: Model, wireIndex: number, automaticLengthM: number): NecWire[] {
  const { geometry, environment } = model;
  const wire = geometry.wires[wireIndex];
  const wireLengthM = getWireLengthM(wire);
  // The current is stationary at the ground, so the lowest segment serves a base feed as it is.
  const distancesM = [...geometry.sources, ...getEnabledLoads(model)]
    .filter(position => position.wireIndex === wireIndex)
    .filter(({ positionPct }) => !isGrounded(getPointOnWire(wire, positionPct), environment))
    .map(({ positionPct }) => (positionPct / 100) * wireLengthM);
  const getPoint = (distanceM: number): Vector3 => {
    const point = getPointOnWire(wire, (distanceM / wireLengthM) * 100);
    return { ...point, z: point.z + getHeightOffsetM(environment) };
  };
  return getWireSections(wire)
    .filter(({ startM, endM, radiusMm }) => radiusMm > 0 && endM > startM)
    .map(section => {
      const { startM, endM } = section;
      const fractions = distancesM
        .filter(distanceM => distanceM >= startM && distanceM <= endM)
        .map(distanceM => (distanceM - startM) / (endM - startM));
      const targetLengthM = wire.segments > 0 ? (endM - startM) / wire.segments : automaticLengthM;
      const maxOffsetM = MAX_OFFSET_RATIO * automaticLengthM;
      const segmentCount = chooseSegmentCount(section, fractions, targetLengthM, maxOffsetM);
      return {
        ...section,
        wireIndex,
        wireLengthM,
        ends: [getPoint(startM), getPoint(endM)],
        segmentCount,
      };
    });
}

/** automaticLengthM is the segment length of wires that have no count of their own. */
export function createNecMesh(model: Model, automaticLengthM: number): NecWire[] {
  return model.geometry.wires.flatMap((_, wireIndex) =>
    divideWire(model, wireIndex, automaticLengthM),
  );
}

/** The tag and 1-based segment number at `position`; null on an insulator or a missing wire. */
export function findNecSegment(
  mesh: NecWire[],
  { wireIndex, positionPct }: WirePosition,
): { tag: number; segmentNumber: number } | null {
  const getFraction = ({ startM, endM, wireLengthM }: NecWire): number =>
    ((positionPct / 100) * wireLengthM - startM) / (endM - startM);
  const meshIndex = mesh.findIndex(
    wire => wire.wireIndex === wireIndex && getFraction(wire) >= 0 && getFraction(wire) <= 1,
  );
  if (meshIndex < 0) return null;
  const wire = mesh[meshIndex];
  return {
    tag: meshIndex + 1,
    segmentNumber: getSegmentIndex(getFraction(wire), wire.segmentCount) + 1,
  };
}

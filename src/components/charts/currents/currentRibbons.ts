import { groups, max } from 'd3-array';
import { computeBounds } from '../../../services/model/bounds';
import type { WireEndpoints } from '../../../services/model/types';
import {
  addVectors,
  computeDotProduct,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../../services/model/vector';
import {
  createEndpoints,
  getEnd1,
  getEnd2,
  getPointOnWire,
  getWireLengthM,
} from '../../../services/model/wireGeometry';
import type { SegmentCurrent } from '../../../services/solver/resultTypes';

/** In order of preference. */
const ORDINATE_AXES: Vector3[] = [
  { x: 0, y: 0, z: 1 },
  { x: 0, y: 1, z: 0 },
  { x: -1, y: 0, z: 0 },
];
/** Above this cosine between a wire and an axis, a ribbon along that axis is too thin to read. */
const MAX_AXIS_COSINE = 0.8;
const MAX_WIRE_COUNT_FOR_MIXED_AXES = 40;

/**
 * The graph of one wire's current. Each ordinate runs from the wire (end 1) to the magnitude
 * (end 2): one at each end of the wire, and between them one per segment.
 */
export interface CurrentRibbon {
  wireIndex: number;
  wire: WireEndpoints;
  ordinates: WireEndpoints[];
}

function isTransverse(axis: Vector3, wire: WireEndpoints): boolean {
  const axialLengthM = computeDotProduct(axis, subtractVectors(getEnd2(wire), getEnd1(wire)));
  return Math.abs(axialLengthM) <= MAX_AXIS_COSINE * getWireLengthM(wire);
}

/** One axis for every wire keeps the graph continuous around a loop or along a helix. */
function findCommonAxis(wires: WireEndpoints[]): Vector3 | undefined {
  const transverseAxis = ORDINATE_AXES.find(axis => wires.every(wire => isTransverse(axis, wire)));
  return (
    transverseAxis ?? (wires.length > MAX_WIRE_COUNT_FOR_MIXED_AXES ? ORDINATE_AXES[0] : undefined)
  );
}

/** The magnitude at the outer end of endSegment, from its midpoint and that of its neighbour. */
function extrapolateMagnitude(endSegment: SegmentCurrent, neighbor = endSegment): number {
  const lengthM = getWireLengthM(endSegment);
  const change = ((endSegment.mag - neighbor.mag) * lengthM) / (lengthM + getWireLengthM(neighbor));
  return Math.max(endSegment.mag + change, 0);
}

function joinSegments(segments: SegmentCurrent[]): WireEndpoints {
  return createEndpoints(getEnd1(segments[0]), getEnd2(segments[segments.length - 1]));
}

export function createCurrentRibbons(
  currents: SegmentCurrent[],
  wavelengthM: number,
): CurrentRibbon[] {
  const sizeM = computeBounds(currents).longestSideM;
  // In an array of many wavelengths, a ribbon that scaled with the whole would cover its neighbours.
  const maxHeightM = Math.min(0.3 * sizeM, Math.max(0.16 * wavelengthM, 0.2 * sizeM));
  const metersPerAmpere = maxHeightM / (max(currents, segment => segment.mag) || 1);
  const wireGroups = groups(currents, segment => segment.wireIndex);
  const wires = wireGroups.map(([, segments]) => joinSegments(segments));
  const commonAxis = findCommonAxis(wires);

  return wireGroups.map(([wireIndex, segments], groupIndex) => {
    const wire = wires[groupIndex];
    const axis = commonAxis ?? ORDINATE_AXES[isTransverse(ORDINATE_AXES[0], wire) ? 0 : 1];
    const createOrdinate = (point: Vector3, magnitudeA: number): WireEndpoints =>
      createEndpoints(point, addVectors(point, scaleVector(axis, magnitudeA * metersPerAmpere)));
    const lastIndex = segments.length - 1;
    const ordinates = [
      createOrdinate(getEnd1(wire), extrapolateMagnitude(segments[0], segments[1])),
      ...segments.map(segment => createOrdinate(getPointOnWire(segment, 50), segment.mag)),
      createOrdinate(
        getEnd2(wire),
        extrapolateMagnitude(segments[lastIndex], segments[lastIndex - 1]),
      ),
    ];
    return { wireIndex, wire, ordinates };
  });
}

import { computeBounds, type Bounds } from '../../../services/model/bounds';
import { isInsulator } from '../../../services/model/connectivity';
import { findBoom } from '../../../services/model/sketchLayout';
import type {
  Environment,
  Model,
  Wire,
  WireEndpoints,
  WirePosition,
} from '../../../services/model/types';
import type { Vector3 } from '../../../services/model/vector';
import {
  createEndpoints,
  getEnd1,
  getEnd2,
  getPointOnWire,
} from '../../../services/model/wireGeometry';
import type { CameraSubject } from '../cameraState';

export interface SceneGround {
  /** The point of the drawn ground below the antenna. A tall height is shortened. */
  center: Vector3;
  radiusM: number;
  /** null when the antenna reaches the ground. */
  heightLine: HeightLine | null;
}

export interface HeightLine {
  top: Vector3;
  bottom: Vector3;
  /** Where the label and the break mark go. */
  middle: Vector3;
  /** The true height of `top`. */
  heightM: number;
  isShortened: boolean;
}

/** A model as the flat data that the UI thread draws. */
export interface WireScene {
  subject: CameraSubject;
  antennaCenter: Vector3;
  wireCoordinates: Float64Array;
  /** Insulators and the boom. */
  supportCoordinates: Float64Array;
  shadowCoordinates: Float64Array;
  sourcePoints: Vector3[];
  loadPoints: Vector3[];
  ground: SceneGround | null;
}

/** A larger model is fitted by its bounding box and has no shadow or boom, to keep frames short. */
const MAX_DETAILED_WIRE_COUNT = 200;

// Fractions of the model's longest side.
const MAX_DRAWN_CLEARANCE = 0.34;
const MIN_FITTED_EXTENT = 0.2;
const GROUND_RADIUS = 0.85;

export function flattenLines(lines: readonly WireEndpoints[]): Float64Array {
  const coordinates = new Float64Array(6 * lines.length);
  lines.forEach(({ x1, y1, z1, x2, y2, z2 }, index) =>
    coordinates.set([x1, y1, z1, x2, y2, z2], 6 * index),
  );
  return coordinates;
}

/** The point of a source or load; null when its wire does not exist. */
export function findPositionPoint(wires: Wire[], position: WirePosition): Vector3 | null {
  const wire: Wire | undefined = wires[position.wireIndex];
  return wire === undefined ? null : getPointOnWire(wire, position.positionPct);
}

function createGround(bounds: Bounds, sizeM: number, { groundHeightM }: Environment): SceneGround {
  const { minimum, maximum } = bounds;
  const clearanceM = minimum.z + groundHeightM;
  const drawnClearanceM = Math.min(clearanceM, MAX_DRAWN_CLEARANCE * sizeM);
  const center = { ...bounds.center, z: minimum.z - drawnClearanceM };
  // Where the antenna spans z = 0, the line shows the height that the Environment tab states.
  const topZ = minimum.z <= 0 && maximum.z >= 0 ? 0 : maximum.z;
  const heightLine = {
    top: { ...center, z: topZ },
    bottom: center,
    middle: { ...center, z: center.z + drawnClearanceM / 2 },
    heightM: topZ + groundHeightM,
    isShortened: drawnClearanceM < clearanceM,
  };
  return { center, radiusM: GROUND_RADIUS * sizeM, heightLine: clearanceM > 0 ? heightLine : null };
}

function listCorners({ minimum, maximum }: Bounds): Vector3[] {
  const limits = [minimum, maximum];
  return limits.flatMap(({ x }) => limits.flatMap(({ y }) => limits.map(({ z }) => ({ x, y, z }))));
}

export function createWireScene({ geometry, environment }: Model, showsGround: boolean): WireScene {
  const { wires, sources, loads } = geometry;
  const bounds = computeBounds(wires);
  const sizeM = bounds.longestSideM || 1;
  const hasGround = showsGround && environment.groundType !== 'free';
  const ground = hasGround ? createGround(bounds, sizeM, environment) : null;
  const isDetailed = wires.length > 0 && wires.length <= MAX_DETAILED_WIRE_COUNT;

  const conductors = wires.filter(wire => !isInsulator(wire));
  const boom = isDetailed ? findBoom(wires, bounds) : null;
  const booms = boom === null ? [] : [createEndpoints(boom[0], boom[1])];
  const groundZ = ground?.center.z ?? bounds.minimum.z;
  const shadows =
    ground && isDetailed ? conductors.map(wire => ({ ...wire, z1: groundZ, z2: groundZ })) : [];
  const points = isDetailed
    ? wires.flatMap(wire => [getEnd1(wire), getEnd2(wire)])
    : listCorners(bounds);
  const groundPoints = ground ? points.map(point => ({ ...point, z: groundZ })) : [];

  return {
    subject: {
      center: { ...bounds.center, z: (groundZ + bounds.maximum.z) / 2 },
      points: [...points, ...groundPoints],
      minExtent: MIN_FITTED_EXTENT * sizeM,
    },
    antennaCenter: bounds.center,
    wireCoordinates: flattenLines(conductors),
    supportCoordinates: flattenLines([...wires.filter(isInsulator), ...booms]),
    shadowCoordinates: flattenLines(shadows),
    sourcePoints: sources.flatMap(source => findPositionPoint(wires, source) ?? []),
    loadPoints: loads.flatMap(load => findPositionPoint(wires, load) ?? []),
    ground,
  };
}

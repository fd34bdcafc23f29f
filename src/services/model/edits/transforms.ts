import { computeBounds } from '../bounds';
import { computeConnectivity, isGrounded } from '../connectivity';
import { RADIANS_PER_DEGREE } from '../scalars';
import type { Load, Model, Wire } from '../types';
import { addVectors, scaleVector, subtractVectors, type Vector3 } from '../vector';
import { createEndpoints, getEnd1, getEnd2 } from '../wireGeometry';
import { updateEnvironment, updateGeometry } from './itemEdits';
import { offsetPoint, roundLength } from './rounding';

export type Axis = keyof Vector3;

export interface ScaleOptions {
  /** Whether wire radii and the insulation scale too. */
  scalesRadii: boolean;
  /** Whether the height above ground scales too. */
  scalesHeight: boolean;
}

const ORIGIN = { x: 0, y: 0, z: 0 };
/** A positive angle about the key turns the first axis toward the second. */
const ROTATION_PLANES = { x: ['y', 'z'], y: ['z', 'x'], z: ['x', 'y'] } as const;

/** The distinct points at which the antenna connects to the ground. */
export function findGroundedPoints({ geometry, environment }: Model): Vector3[] {
  const groundedWires = geometry.wires.filter(
    wire => isGrounded(getEnd1(wire), environment) || isGrounded(getEnd2(wire), environment),
  );
  return computeConnectivity(groundedWires)
    .groups.map(({ point }) => point)
    .filter(point => isGrounded(point, environment));
}

/** The first grounded point. Otherwise, on each axis, 0 if the antenna spans it, or its centre. */
function findPivot(model: Model): Vector3 {
  const { minimum, maximum, center } = computeBounds(model.geometry.wires);
  const getCoordinate = (axis: Axis): number =>
    minimum[axis] <= 0 && maximum[axis] >= 0 ? 0 : center[axis];
  return (
    findGroundedPoints(model)[0] ?? {
      x: getCoordinate('x'),
      y: getCoordinate('y'),
      z: getCoordinate('z'),
    }
  );
}

/**
 * Equal points map to equal points, so joined ends stay joined. A grounded end stays exactly on
 * the ground, which is `groundHeightM` below z = 0 afterwards.
 */
function mapEndpoints(
  model: Model,
  mapPoint: (point: Vector3) => Vector3,
  groundHeightM = model.environment.groundHeightM,
): Model {
  function mapEnd(point: Vector3): Vector3 {
    const mappedPoint = offsetPoint(point, subtractVectors(mapPoint(point), point));
    // 0 − height, because −height would be −0 at height 0.
    return isGrounded(point, model.environment)
      ? { ...mappedPoint, z: 0 - groundHeightM }
      : mappedPoint;
  }
  const wires = model.geometry.wires.map(wire => ({
    ...wire,
    ...createEndpoints(mapEnd(getEnd1(wire)), mapEnd(getEnd2(wire))),
  }));
  return updateEnvironment(updateGeometry(model, { wires }), { groundHeightM });
}

export function moveModel(model: Model, offsetM: Vector3): Model {
  return mapEndpoints(model, point => addVectors(point, offsetM));
}

/** A positive angle is counterclockwise when seen from the positive end of `axis`. */
export function rotateModel(model: Model, axis: Axis, angleDeg: number): Model {
  const pivot = findPivot(model);
  const [first, second] = ROTATION_PLANES[axis];
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return mapEndpoints(model, point => {
    const offset = subtractVectors(point, pivot);
    return {
      ...point,
      [first]: pivot[first] + offset[first] * cosine - offset[second] * sine,
      [second]: pivot[second] + offset[first] * sine + offset[second] * cosine,
    };
  });
}

function scaleTubing(wire: Wire, lengthFactor: number, radiusFactor: number): Wire {
  const scaledWire = { ...wire, radiusMm: wire.radiusMm * radiusFactor };
  if (wire.taperSections === undefined) return scaledWire;
  const sections = wire.taperSections.sections.map(({ lengthM, radiusMm }) => ({
    lengthM: lengthM * lengthFactor,
    radiusMm: radiusMm * radiusFactor,
  }));
  return { ...scaledWire, taperSections: { ...wire.taperSections, sections } };
}

/** Multiplies every length, including those of stepped tubing, by a positive `factor`. */
export function scaleModel(model: Model, factor: number, options: ScaleOptions): Model {
  const { groundHeightM, insulation } = model.environment;
  const radiusFactor = options.scalesRadii ? factor : 1;
  const pivot = options.scalesHeight ? ORIGIN : findPivot(model);
  const scaledModel = mapEndpoints(
    model,
    point => addVectors(pivot, scaleVector(subtractVectors(point, pivot), factor)),
    options.scalesHeight ? roundLength(groundHeightM * factor) : groundHeightM,
  );
  const wires = scaledModel.geometry.wires.map(wire => scaleTubing(wire, factor, radiusFactor));
  return updateEnvironment(updateGeometry(scaledModel, { wires }), {
    insulation: insulation && { ...insulation, thicknessMm: insulation.thicknessMm * radiusFactor },
  });
}

/** The load that has the same impedance at a frequency `factor` times lower. */
function scaleLoad(load: Load, factor: number): Load {
  if (load.type === 'RX') return load;
  if (load.type === 'RLC') return { ...load, l: load.l * factor, c: load.c * factor };
  const scaleTerm = (coefficient: number, power: number): number => coefficient * factor ** power;
  return {
    ...load,
    numerator: load.numerator.map(scaleTerm),
    denominator: load.denominator.map(scaleTerm),
  };
}

/** Keeps every length in wavelengths, and every load's impedance, at the new frequency. */
export function rescaleModel(model: Model, frequencyMHz: number, options: ScaleOptions): Model {
  const factor = model.environment.frequencyMHz / frequencyMHz;
  const loads = model.geometry.loads.map(load => scaleLoad(load, factor));
  const scaledModel = updateGeometry(scaleModel(model, factor, options), { loads });
  return updateEnvironment(scaledModel, { frequencyMHz });
}

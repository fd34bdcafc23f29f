import { least } from 'd3-array';
import { computeBounds } from '../bounds';
import { getEndpoint, isInsulator } from '../connectivity';
import { AUTOMATIC_SEGMENTATION, DEFAULT_ENVIRONMENT } from '../defaults';
import type { WireEnd } from '../modelIssue';
import { roundToDigits } from '../scalars';
import type { Model, Wire } from '../types';
import type { Vector3 } from '../vector';
import { getWavelengthM } from '../wavelength';
import { createEndpoints, getEnd1, getEnd2 } from '../wireGeometry';
import { updateGeometry } from './itemEdits';
import { offsetPoint, roundLength } from './rounding';
import type { Axis } from './transforms';

const DEFAULT_RADIUS_MM = 1;

// In wavelengths.
const DIPOLE_HALF_LENGTH = 0.242;
const ELEMENT_SPACING = 0.15;
const EXTENSION_LENGTH = 0.1;
const DEFAULT_HEIGHT = 0.5;

/** A length with three significant digits, which is easy to read and to type over. */
function convertWavelengthsToM({ environment }: Model, wavelengthCount: number): number {
  const wavelengthM = getWavelengthM(environment.frequencyMHz || DEFAULT_ENVIRONMENT.frequencyMHz);
  return roundToDigits(wavelengthM * wavelengthCount, 3);
}

function appendWire(model: Model, wire: Wire): Model {
  return updateGeometry(model, { wires: [...model.geometry.wires, wire] });
}

function createWire(end1: Vector3, end2: Vector3, radiusMm = DEFAULT_RADIUS_MM): Wire {
  return { ...createEndpoints(end1, end2), radiusMm, segments: AUTOMATIC_SEGMENTATION };
}

/** Appends a half-wave wire along Y, in front of the other wires and clear of the ground. */
export function addWire(model: Model): Model {
  const { wires } = model.geometry;
  const { groundType, groundHeightM } = model.environment;
  const { center, maximum } = computeBounds(wires);
  const isClearOfGround = groundType === 'free' || center.z + groundHeightM > 0;
  const x =
    wires.length === 0 ? 0 : roundLength(maximum.x + convertWavelengthsToM(model, ELEMENT_SPACING));
  const y = convertWavelengthsToM(model, DIPOLE_HALF_LENGTH);
  const z = isClearOfGround
    ? center.z
    : convertWavelengthsToM(model, DEFAULT_HEIGHT) - groundHeightM;
  const radiusMm = wires.filter(wire => !isInsulator(wire)).pop()?.radiusMm;
  return appendWire(model, createWire({ x, y: -y, z }, { x, y, z }, radiusMm));
}

/** Appends a wire that starts at `wireEnd` and runs along the axis most nearly across its wire. */
export function extendWire(model: Model, { wireIndex, end }: WireEnd): Model {
  const wire = model.geometry.wires[wireIndex];
  const { size } = computeBounds([wire]);
  const axis = least(['x', 'y', 'z'] as const, candidate => size[candidate]) ?? 'x';
  const offset = { x: 0, y: 0, z: 0, [axis]: convertWavelengthsToM(model, EXTENSION_LENGTH) };
  const start = getEndpoint(wire, end);
  return appendWire(
    model,
    createWire(start, offsetPoint(start, offset), wire.radiusMm || undefined),
  );
}

/** Appends `copy` with the loads of the wire that it copies. Sources are not copied. */
function appendCopy(model: Model, wireIndex: number, copy: Wire): Model {
  const { wires, loads } = model.geometry;
  const copiedLoads = loads
    .filter(load => load.wireIndex === wireIndex)
    .map(load => ({ ...load, wireIndex: wires.length }));
  return updateGeometry(appendWire(model, copy), { loads: [...loads, ...copiedLoads] });
}

export function duplicateWire(model: Model, wireIndex: number): Model {
  return appendCopy(model, wireIndex, model.geometry.wires[wireIndex]);
}

/** Appends the wire's mirror image in the plane where `axis` is 0. */
export function mirrorWire(model: Model, wireIndex: number, axis: Axis): Model {
  const wire = model.geometry.wires[wireIndex];
  const reflectPoint = (point: Vector3): Vector3 => ({ ...point, [axis]: 0 - point[axis] });
  const endpoints = createEndpoints(reflectPoint(getEnd1(wire)), reflectPoint(getEnd2(wire)));
  return appendCopy(model, wireIndex, { ...wire, ...endpoints });
}

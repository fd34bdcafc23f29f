import { type Connectivity, isInsulator } from '../../model/connectivity';
import type { IssueTarget, ModelError } from '../../model/modelIssue';
import { getWireSections } from '../../model/taperSections';
import type { Environment, Model, Wire, WirePosition } from '../../model/types';
import { getWireLengthM } from '../../model/wireGeometry';
import {
  findEndGroup,
  getEnabledLoads,
  isFreeEnd,
  isInSection,
  POSITION_TOLERANCE,
} from '../mesh/wirePositions';

const MIN_WIRE_LENGTH_M = 1e-9;
/** A steeper wire that is lower than its radius is a short stub, and is not lying on the ground. */
const MAX_LEVEL_SLOPE = 0.02;

type WireErrorCode = 'zeroLengthWire' | 'wireBelowGround' | 'wireOnGround';
type PositionErrorCode = 'missingWire' | 'onFreeEnd' | 'onInsulator';

function findWireErrorCode(
  wire: Wire,
  { groundType, groundHeightM }: Environment,
): WireErrorCode | null {
  if (isInsulator(wire)) return null;
  if (getWireLengthM(wire) < MIN_WIRE_LENGTH_M) return 'zeroLengthWire';
  if (groundType === 'free') return null;
  if (Math.min(wire.z1, wire.z2) + groundHeightM < 0) return 'wireBelowGround';
  const isLevel = Math.abs(wire.z2 - wire.z1) < MAX_LEVEL_SLOPE * getWireLengthM(wire);
  const touchesThroughout = Math.max(wire.z1, wire.z2) + groundHeightM <= wire.radiusMm / 1000;
  return isLevel && touchesThroughout ? 'wireOnGround' : null;
}

/** Why no current can flow through a source or load at this position, or null when it can. */
export function findPositionErrorCode(
  { geometry, environment }: Model,
  connectivity: Connectivity,
  position: WirePosition,
): PositionErrorCode | null {
  const wire = geometry.wires[position.wireIndex];
  if (wire === undefined) return 'missingWire';
  if (isInsulator(wire)) return 'onInsulator';
  const lengthM = getWireLengthM(wire);
  const distanceM = (position.positionPct / 100) * lengthM;
  const touchesInsulator = getWireSections(wire).some(
    section =>
      section.radiusMm === 0 && isInSection(section, distanceM, POSITION_TOLERANCE * lengthM),
  );
  if (touchesInsulator) return 'onInsulator';
  const endGroup = findEndGroup(connectivity, position);
  return endGroup && isFreeEnd(endGroup, environment) ? 'onFreeEnd' : null;
}

/** Faults in how the wires, sources and loads are arranged. Every value must be valid. */
export function findStructureErrors(model: Model, connectivity: Connectivity): ModelError[] {
  const { wires, sources } = model.geometry;
  const errors: ModelError[] = [];
  if (wires.every(isInsulator)) errors.push({ code: 'noWires' });
  if (sources.length === 0) errors.push({ code: 'noSource' });
  else if (sources.every(source => source.voltage === 0)) errors.push({ code: 'noExcitation' });

  wires.forEach((wire, wireIndex) => {
    const code = findWireErrorCode(wire, model.environment);
    if (code) errors.push({ code, wireIndex });
  });

  function checkPosition(position: WirePosition, target: IssueTarget): void {
    const code = findPositionErrorCode(model, connectivity, position);
    if (code) errors.push({ code, target, wireIndex: position.wireIndex });
  }
  sources.forEach((source, index) => checkPosition(source, { type: 'source', index }));
  getEnabledLoads(model).forEach((load, index) => checkPosition(load, { type: 'load', index }));
  return errors;
}

import { computeConnectivity, type Connectivity } from '../../model/connectivity';
import { MAX_SEGMENT_COUNT } from '../../model/limits';
import { countSegments, type SegmentRun } from '../../model/mmanaSegmentation';
import type { ModelError, ModelValidation, ModelWarning } from '../../model/modelIssue';
import type { Model, WirePosition } from '../../model/types';
import { getWavelengthM } from '../../model/wavelength';
import { getWireLengthM } from '../../model/wireGeometry';
import { MIN_SEGMENT_RADII } from '../mesh/automaticSegmentation';
import { divideWires } from '../mesh/divideWires';
import { getEnabledLoads } from '../mesh/wirePositions';
import { SolverError } from '../solverError';
import { findProximityWarnings } from './proximityWarnings';
import { findPositionErrorCode, findStructureErrors } from './structureErrors';
import { findFrequencyErrors, findValueErrors } from './valueErrors';

const MAX_SEGMENT_WAVELENGTHS = 1 / 8;
const LENGTH_TOLERANCE = 1e-5;

interface CheckedModel {
  errors: ModelError[];
  runsByWire: SegmentRun[][];
  /** Null when an invalid value makes the geometry meaningless. */
  connectivity: Connectivity | null;
}

function checkModel(model: Model): CheckedModel {
  const { wires, sources } = model.geometry;
  const valueErrors = findValueErrors(model);
  if (valueErrors.length > 0)
    return { errors: valueErrors, runsByWire: wires.map(() => []), connectivity: null };

  const connectivity = computeConnectivity(wires);
  const errors = findStructureErrors(model, connectivity);
  const isUsable = (position: WirePosition): boolean =>
    findPositionErrorCode(model, connectivity, position) === null;
  const geometry = {
    wires,
    sources: sources.filter(isUsable),
    loads: getEnabledLoads(model).filter(isUsable),
  };
  const runsByWire = divideWires({ geometry, environment: model.environment }, connectivity);
  const segmentCount = runsByWire.reduce((total, runs) => total + countSegments(runs), 0);
  if (segmentCount > MAX_SEGMENT_COUNT) errors.push({ code: 'tooManySegments', segmentCount });
  return { errors, runsByWire, connectivity };
}

function isShort(lengthM: number, radiusMm: number): boolean {
  return lengthM > 0 && lengthM < ((MIN_SEGMENT_RADII * radiusMm) / 1000) * (1 - LENGTH_TOLERANCE);
}

function getSegmentLengthM({ startM, endM, segmentCount }: SegmentRun): number {
  return (endM - startM) / segmentCount;
}

function findSegmentWarnings(
  { geometry, environment }: Model,
  runsByWire: SegmentRun[][],
): ModelWarning[] {
  const maxLengthM =
    MAX_SEGMENT_WAVELENGTHS * getWavelengthM(environment.frequencyMHz) * (1 + LENGTH_TOLERANCE);
  const warnings: ModelWarning[] = [];
  geometry.wires.forEach((wire, wireIndex) => {
    const runs = runsByWire[wireIndex];
    // The automatic mesh cuts a longer wire that short only to place a source, a load or a step exactly.
    const isAutomatic = environment.solverMethod === 'galerkin' && wire.segments <= 0;
    const hasShortSegment = isAutomatic
      ? isShort(getWireLengthM(wire), wire.radiusMm)
      : runs.some(run => isShort(getSegmentLengthM(run), run.radiusMm));
    if (hasShortSegment) warnings.push({ code: 'shortSegment', wireIndex });
    if (runs.some(run => getSegmentLengthM(run) > maxLengthM))
      warnings.push({ code: 'longSegment', wireIndex });
  });
  return warnings;
}

/** Checks a model and counts its segments without building the mesh. Warnings are in wire order. */
export function validateModel(model: Model): ModelValidation {
  const { errors, runsByWire, connectivity } = checkModel(model);
  const wireSegmentCounts = runsByWire.map(countSegments);
  const warnings = findSegmentWarnings(model, runsByWire)
    .concat(connectivity ? findProximityWarnings(model, connectivity) : [])
    .sort((first, second) => first.wireIndex - second.wireIndex);
  const segmentCount = wireSegmentCounts.reduce((total, count) => total + count, 0);
  return { segmentCount, wireSegmentCounts, errors, warnings };
}

/** Throws SolverError when the model has an error, or one of sweepFrequenciesMHz is out of range. */
export function throwIfInvalid(model: Model, sweepFrequenciesMHz: number[] = []): void {
  const frequencyErrors = sweepFrequenciesMHz.flatMap(findFrequencyErrors).slice(0, 1);
  const errors = frequencyErrors.length > 0 ? frequencyErrors : checkModel(model).errors;
  if (errors.length > 0) throw new SolverError({ code: 'invalidModel', errors });
}

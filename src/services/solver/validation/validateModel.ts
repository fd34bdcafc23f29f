import { computeConnectivity, type Connectivity } from '../../model/connectivity';
import { MAX_SEGMENT_COUNT } from '../../model/limits';
import { countSegments, type SegmentRun } from '../../model/mmanaSegmentation';
import type { ModelError, ModelValidation, ModelWarning } from '../../model/modelIssue';
import type { Model, WirePosition } from '../../model/types';
import { getWavelengthM } from '../../model/wavelength';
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

function findSegmentWarnings(runsByWire: SegmentRun[][], frequencyMHz: number): ModelWarning[] {
  const maxLengthM =
    MAX_SEGMENT_WAVELENGTHS * getWavelengthM(frequencyMHz) * (1 + LENGTH_TOLERANCE);
  const minLengthPerRadiusMm = (MIN_SEGMENT_RADII / 1000) * (1 - LENGTH_TOLERANCE);
  const getLengthM = (run: SegmentRun): number => (run.endM - run.startM) / run.segmentCount;
  const isShort = (run: SegmentRun): boolean =>
    run.endM > 0 && getLengthM(run) < minLengthPerRadiusMm * run.radiusMm;
  const isLong = (run: SegmentRun): boolean => getLengthM(run) > maxLengthM;
  const warnings: ModelWarning[] = [];
  runsByWire.forEach((runs, wireIndex) => {
    if (runs.some(isShort)) warnings.push({ code: 'shortSegment', wireIndex });
    if (runs.some(isLong)) warnings.push({ code: 'longSegment', wireIndex });
  });
  return warnings;
}

/** Checks a model and counts its segments without building the mesh. Warnings are in wire order. */
export function validateModel(model: Model): ModelValidation {
  const { errors, runsByWire, connectivity } = checkModel(model);
  const wireSegmentCounts = runsByWire.map(countSegments);
  const warnings = findSegmentWarnings(runsByWire, model.environment.frequencyMHz)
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

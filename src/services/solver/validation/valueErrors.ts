import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../../model/limits';
import type { IssueTarget, ModelError } from '../../model/modelIssue';
import type { Environment, Load, Model, Source, TaperSection, Wire } from '../../model/types';
import { getEnabledLoads } from '../mesh/wirePositions';

/** Beyond these limits, squares of lengths lose the precision that the integrals need. */
const MAX_COORDINATE_M = 1e7;
const MIN_RADIUS_MM = 1e-6;
/** Keeps every product of a few input values finite. */
const MAX_MAGNITUDE = 1e30;

const COORDINATE_FIELDS = ['x1', 'y1', 'z1', 'x2', 'y2', 'z2'] as const;

/** False for NaN. */
function isInRange(value: number, minimum = -MAX_MAGNITUDE, maximum = MAX_MAGNITUDE): boolean {
  return value >= minimum && value <= maximum;
}

function isValidRadius(radiusMm: number): boolean {
  return radiusMm === 0 || isInRange(radiusMm, MIN_RADIUS_MM, MAX_COORDINATE_M);
}

function isValidSection({ lengthM, radiusMm }: TaperSection): boolean {
  return isInRange(lengthM, 0) && isValidRadius(radiusMm);
}

/** The names of the fields whose check is false. */
function listFailedFields(checks: Record<string, boolean>): string[] {
  return Object.keys(checks).filter(field => !checks[field]);
}

function findInvalidWireFields(wire: Wire): string[] {
  const fields: string[] = COORDINATE_FIELDS.filter(
    field => !(Math.abs(wire[field]) <= MAX_COORDINATE_M),
  );
  if (!isValidRadius(wire.radiusMm)) fields.push('radiusMm');
  if (!Number.isInteger(wire.segments)) fields.push('segments');
  const sections = wire.taperSections?.sections;
  if (sections && !(sections.length > 0 && sections.every(isValidSection)))
    fields.push('taperSections');
  return fields;
}

function findInvalidSourceFields({ positionPct, voltage, phaseDeg }: Source): string[] {
  return listFailedFields({
    positionPct: isInRange(positionPct, 0, 100),
    voltage: voltage === 0 || isInRange(Math.abs(voltage), 1 / MAX_MAGNITUDE),
    phaseDeg: isInRange(phaseDeg),
  });
}

function findInvalidLoadFields(load: Load): string[] {
  const positionPct = isInRange(load.positionPct, 0, 100);
  switch (load.type) {
    case 'RX':
      return listFailedFields({ positionPct, r: isInRange(load.r, 0), x: isInRange(load.x) });
    case 'RLC':
      return listFailedFields({
        positionPct,
        r: isInRange(load.r, 0),
        l: isInRange(load.l, 0),
        c: isInRange(load.c, 0),
        qualityFactor: isInRange(load.qualityFactor, 0),
      });
    case 'Laplace':
      return listFailedFields({
        positionPct,
        numerator: load.numerator.every(Number.isFinite),
        denominator:
          load.denominator.every(Number.isFinite) && load.denominator.some(value => value !== 0),
      });
  }
}

function findInvalidEnvironmentFields(environment: Environment): string[] {
  const { groundType, insulation } = environment;
  return listFailedFields({
    refImpedanceOhm: isInRange(environment.refImpedanceOhm, 1 / MAX_MAGNITUDE),
    groundHeightM: groundType === 'free' || Math.abs(environment.groundHeightM) <= MAX_COORDINATE_M,
    groundPermittivity: groundType !== 'real' || isInRange(environment.groundPermittivity, 1),
    groundConductivity: groundType !== 'real' || isInRange(environment.groundConductivity, 0),
    insulation:
      insulation === null ||
      (isInRange(insulation.thicknessMm, 0, MAX_COORDINATE_M) &&
        isInRange(insulation.permittivity, 1)),
  });
}

export function findFrequencyErrors(frequencyMHz: number): ModelError[] {
  if (!Number.isFinite(frequencyMHz)) {
    return [{ code: 'invalidValue', target: { type: 'environment' }, field: 'frequencyMHz' }];
  }
  const isValid = isInRange(frequencyMHz, MIN_FREQUENCY_MHZ, MAX_FREQUENCY_MHZ);
  return isValid ? [] : [{ code: 'frequencyOutOfRange', frequencyMHz }];
}

/** Fields that are not finite or are outside their physical range. Disabled loads are not checked. */
export function findValueErrors(model: Model): ModelError[] {
  const errors = findFrequencyErrors(model.environment.frequencyMHz);
  function addErrors(target: IssueTarget, fields: string[]): void {
    fields.forEach(field => errors.push({ code: 'invalidValue', target, field }));
  }
  const { wires, sources } = model.geometry;
  addErrors({ type: 'environment' }, findInvalidEnvironmentFields(model.environment));
  wires.forEach((wire, index) => addErrors({ type: 'wire', index }, findInvalidWireFields(wire)));
  sources.forEach((source, index) =>
    addErrors({ type: 'source', index }, findInvalidSourceFields(source)),
  );
  getEnabledLoads(model).forEach((load, index) =>
    addErrors({ type: 'load', index }, findInvalidLoadFields(load)),
  );
  return errors;
}

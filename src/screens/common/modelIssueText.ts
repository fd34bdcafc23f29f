import { getItemName } from '../../services/model/geometryItem';
import type { LocatedIssue } from '../../services/model/issueLookup';
import {
  MAX_FREQUENCY_MHZ,
  MAX_SEGMENT_COUNT,
  MIN_FREQUENCY_MHZ,
} from '../../services/model/limits';
import type { IssueTarget, ModelError, ModelWarning } from '../../services/model/modelIssue';
import { formatCount } from '../../services/units/formatCount';

/** What is wrong and what to do about it, in the user's words. */
export interface IssueText {
  title: string;
  message: string;
}

const FIELD_NAMES: Partial<Record<string, string>> = {
  frequencyMHz: 'frequency',
  radiusMm: 'radius',
  segments: 'segment count',
  taperSections: 'tubing',
  positionPct: 'position',
  voltage: 'voltage',
  phaseDeg: 'phase',
  r: 'resistance',
  l: 'inductance',
  c: 'capacitance',
  x: 'reactance',
  qualityFactor: 'Q',
  numerator: 'formula',
  denominator: 'formula',
  groundPermittivity: 'permittivity',
  groundConductivity: 'conductivity',
  groundHeightM: 'height',
  refImpedanceOhm: 'reference impedance',
  insulation: 'insulation',
};

function getTargetName(target: IssueTarget): string {
  return target.type === 'environment' ? 'The environment' : getItemName(target);
}

function getWireName(index: number): string {
  return getItemName({ type: 'wire', index });
}

export function getModelErrorText(error: ModelError): IssueText {
  switch (error.code) {
    case 'noWires':
      return { title: 'Add a wire', message: 'An antenna needs at least one conducting wire.' };
    case 'noSource':
      return {
        title: 'Add a source',
        message: 'The antenna needs a feed point before it can be calculated.',
      };
    case 'noExcitation':
      return {
        title: 'No source has a voltage',
        message: 'At least one source must be above 0 V.',
      };
    case 'tooManySegments':
      return {
        title: 'Too many segments',
        message: `Remove ${formatCount(error.segmentCount - MAX_SEGMENT_COUNT, 'segment')} to reach the limit of ${MAX_SEGMENT_COUNT}.`,
      };
    case 'frequencyOutOfRange':
      return {
        title: 'Set the frequency',
        message: `It must be between ${MIN_FREQUENCY_MHZ} and ${MAX_FREQUENCY_MHZ} MHz.`,
      };
    case 'invalidValue':
      return {
        title: `${getTargetName(error.target)} has an impossible value`,
        message: `Correct its ${FIELD_NAMES[error.field] ?? error.field.toUpperCase()}.`,
      };
    case 'zeroLengthWire':
      return {
        title: `${getWireName(error.wireIndex)} has no length`,
        message: 'The two ends must differ.',
      };
    case 'wireBelowGround':
      return {
        title: `${getWireName(error.wireIndex)} goes below the ground`,
        message: 'Buried wires cannot be calculated. Raise the wire or the antenna.',
      };
    case 'wireOnGround':
      return {
        title: `${getWireName(error.wireIndex)} lies on the ground`,
        message: 'Only one end may touch it. Raise the wire or the antenna.',
      };
    case 'missingWire':
      return {
        title: `${getTargetName(error.target)} has no wire`,
        message: `There is no wire ${error.wireIndex + 1}. Choose another.`,
      };
    case 'onFreeEnd':
      return {
        title: `${getTargetName(error.target)} is on a free end`,
        message:
          'No current flows there. A free end needs a counterpoise: join another wire to it, or move along the wire.',
      };
    case 'onInsulator':
      return {
        title: `${getTargetName(error.target)} is on an insulator`,
        message: `${getWireName(error.wireIndex)} has a radius of 0 there. Choose another wire.`,
      };
  }
}

function getModelWarningText(warning: ModelWarning): IssueText {
  const wireName = getWireName(warning.wireIndex);
  switch (warning.code) {
    case 'shortSegment':
      return {
        title: `${wireName} has very short segments`,
        message: 'A segment under 4 times the radius makes the results less accurate.',
      };
    case 'longSegment':
      return {
        title: `${wireName} has too few segments`,
        message: 'Long segments make the results less accurate.',
      };
    case 'overlappingWires':
      return {
        title: `${wireName} overlaps wire ${warning.otherWireIndex + 1}`,
        message: 'Wires that pass through each other give unreliable results.',
      };
    case 'nearlyJoinedEnds':
      return {
        title: `${wireName} almost joins wire ${warning.otherEnd.wireIndex + 1}`,
        message: `End ${warning.end} is not exactly on the other end, so no current crosses.`,
      };
    case 'endOnWireInterior':
      return {
        title: `${wireName} ends on the side of wire ${warning.otherWireIndex + 1}`,
        message: 'Wires connect only end to end, so no current crosses.',
      };
  }
}

export function getIssueText({ issue, isError }: LocatedIssue): IssueText {
  return isError ? getModelErrorText(issue) : getModelWarningText(issue);
}

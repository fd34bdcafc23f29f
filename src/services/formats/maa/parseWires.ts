import { range } from 'd3-array';
import { MAX_WIRE_COUNT } from '../../model/limits';
import { MAX_SEGMENT_DIVISOR, packSegmentCode } from '../../model/mmanaSegmentation';
import { roundToDigits } from '../../model/scalars';
import type { TaperSection, TaperSections, Wire } from '../../model/types';
import type { MaaReader } from './MaaReader';
import { COUNT_RULE, type MaaRow, type ValueRule } from './MaaRow';
import type { MaaStack } from './maaStack';

/** MMANA's value for the length of the last taper section, which is unbounded. */
export const UNBOUNDED_SECTION_LENGTH_M = 99999.9;

/** A wire whose negative radius has not yet been looked up in the taper table. */
export interface WireRow {
  wire: Wire;
  row: MaaRow;
}

const WIRE_FIELD_COUNT = 8;
const RADIUS_FIELD_INDEX = 6;
const MAX_TAPER_SECTION_COUNT = 100;

/** Keeps every length that is derived from the file finite. */
const DISTANCE_RULE: ValueRule = {
  isValid: valueM => Math.abs(valueM) <= 1e6,
  requirement: 'a distance in metres, under 1000 km',
};

const SIZE_RULE: ValueRule = {
  isValid: valueM => valueM >= 0 && valueM <= 1e6,
  requirement: 'a size in metres, 0 or more',
};

const SEGMENT_CODE_RULE: ValueRule = {
  isValid: value => Number.isInteger(value) && Math.abs(value) <= 2 ** 31,
  requirement: 'a whole number',
};

function convertToMm(valueM: number): number {
  return roundToDigits(valueM * 1000);
}

/** In a row of 9 fields, the last two are the wire's own DM1 and DM2. */
function hasOwnDivisors({ fields }: MaaRow): boolean {
  const tokens = fields.slice(WIRE_FIELD_COUNT - 1);
  if (tokens.length !== 2 || !tokens.every(token => /^[1-9]\d*$/.test(token))) return false;
  const [finestDivisor, coarsestDivisor] = tokens.map(Number);
  return coarsestDivisor <= finestDivisor && finestDivisor <= MAX_SEGMENT_DIVISOR;
}

function parseWire(row: MaaRow): Wire {
  const isPacked = hasOwnDivisors(row);
  if (!isPacked) row.checkFieldCount(WIRE_FIELD_COUNT);
  const [x1, y1, z1, x2, y2, z2, radiusM] = ['X1', 'Y1', 'Z1', 'X2', 'Y2', 'Z2', 'the radius'].map(
    (name, fieldIndex) => row.readNumber(fieldIndex, `${name} of ${row.label}`, DISTANCE_RULE),
  );
  const segments = isPacked
    ? packSegmentCode(Number(row.fields[7]), Number(row.fields[8]))
    : row.readNumber(7, `the segment count of ${row.label}`, SEGMENT_CODE_RULE);
  return { x1, y1, z1, x2, y2, z2, radiusMm: convertToMm(radiusM), segments };
}

function parseStack(row: MaaRow): MaaStack {
  const alignment = row.readOptionalNumber(5, 'the stack’s alignment', {
    isValid: value => [0, 1, 2].includes(value),
    requirement: '0, 1 or 2',
  });
  return {
    countY: row.readOptionalNumber(1, 'the stack’s horizontal count', COUNT_RULE) || 1,
    countZ: row.readOptionalNumber(2, 'the stack’s vertical count', COUNT_RULE) || 1,
    spacingYM: row.readOptionalNumber(3, 'the stack’s horizontal spacing', DISTANCE_RULE) ?? 0,
    spacingZM: row.readOptionalNumber(4, 'the stack’s vertical spacing', DISTANCE_RULE) ?? 0,
    alignment: (['centered', 'upward', 'downward'] as const)[alignment ?? 0],
  };
}

export function parseWireSection(reader: MaaReader): { wireRows: WireRow[]; stack: MaaStack } {
  const label = 'the wire count';
  const countRow = reader.readSectionRow('wires', label) ?? reader.readRow(label);
  if (countRow.fields.length < 5) countRow.checkFieldCount(1);
  else countRow.checkFieldCount(5, 6);
  const wireCount = countRow.readNumber(0, label, COUNT_RULE);
  const stack = parseStack(countRow);
  const count = Math.max(wireCount, 1) * stack.countY * stack.countZ;
  if (count > MAX_WIRE_COUNT) {
    throw countRow.createError({ code: 'tooManyItems', itemType: 'wires', count }, 0);
  }
  const wireRows = Array.from({ length: wireCount }, (_, wireIndex) => {
    const row = reader.readRow(`wire ${wireIndex + 1}`);
    return { wire: parseWire(row), row };
  });
  return { wireRows, stack };
}

/** The last length is unbounded, so any number will do for it. */
function parseTaperSection(row: MaaRow, pairIndex: number, isLast: boolean): TaperSection {
  const suffix = `${pairIndex} of ${row.label}`;
  return {
    lengthM: row.readNumber(2 + 2 * pairIndex, `L${suffix}`, isLast ? undefined : SIZE_RULE),
    radiusMm: convertToMm(row.readNumber(3 + 2 * pairIndex, `R${suffix}`, SIZE_RULE)),
  };
}

/** Omits the `0, 0` pairs that pad a row. */
function parseTaper(row: MaaRow): TaperSections {
  const pairCount = row.countPairs(2, MAX_TAPER_SECTION_COUNT);
  const taperType = row.readNumber(1, `the type of ${row.label}`, {
    isValid: value => [0, 1, 2, 3].includes(value),
    requirement: '0, 1, 2 or 3',
  });
  const sections = range(pairCount)
    .map(pairIndex => parseTaperSection(row, pairIndex, pairIndex === pairCount - 1))
    .filter(({ lengthM, radiusMm }, pairIndex) => pairIndex === 0 || lengthM !== 0 || radiusMm > 0);
  sections[sections.length - 1].lengthM = UNBOUNDED_SECTION_LENGTH_M;
  const origin = taperType % 2 === 0 ? 'center' : 'end1';
  return { origin, refinesEachSection: taperType < 2, sections };
}

/** The tapers by key, in mm like the wire radii that refer to them. The first row of a key wins. */
export function parseTapers(reader: MaaReader): Map<number, TaperSections> {
  const tapers = new Map<number, TaperSections>();
  while (reader.skipToTaperTable()) {
    const countRow = reader.readRow('the taper count');
    const rowCount = countRow.readNumber(0, countRow.label, COUNT_RULE);
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const row = reader.readRow(`taper ${rowIndex + 1}`);
      const taper = parseTaper(row);
      const keyMm = convertToMm(row.readNumber(0, `the key of ${row.label}`, DISTANCE_RULE));
      if (!tapers.has(keyMm)) tapers.set(keyMm, taper);
    }
  }
  return tapers;
}

export function applyTaper({ wire, row }: WireRow, tapers: Map<number, TaperSections>): Wire {
  if (wire.radiusMm >= 0) return wire;
  const taperSections = tapers.get(wire.radiusMm);
  if (!taperSections) {
    const token = row.fields[RADIUS_FIELD_INDEX];
    throw row.createError({ code: 'missingTaper', rowLabel: row.label, token }, RADIUS_FIELD_INDEX);
  }
  const radiusMm = Math.max(...taperSections.sections.map(section => section.radiusMm));
  return { ...wire, radiusMm, taperSections };
}

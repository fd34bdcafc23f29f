import { range } from 'd3-array';
import { MAX_WIRE_COUNT } from '../../model/limits';
import type { Source, WirePosition } from '../../model/types';
import {
  convertLaplaceToRlc,
  MAA_LOAD_TYPES,
  type LaplaceCircuit,
  type LoadCircuit,
} from './maaLoads';
import { parseMaaPosition, type MaaPosition } from './maaPosition';
import type { MaaReader } from './MaaReader';
import { COUNT_RULE, type MaaRow } from './MaaRow';

/** A source or load whose position has not yet been located on the wires. */
export interface AttachmentRow<Values> {
  position: MaaPosition;
  values: Values;
  row: MaaRow;
}

export interface AttachmentSection<Values> {
  rows: AttachmentRow<Values>[];
  /** `auto_voltage` or `loads_enabled`; null when the file omits it. */
  flag: boolean | null;
}

export type Excitation = Omit<Source, keyof WirePosition>;

const MAX_LAPLACE_PAIR_COUNT = 12;

function readPosition(row: MaaRow): MaaPosition {
  const position = parseMaaPosition(row.fields[0]);
  if (position) return position;
  const requirement = 'a wire and a point on it, such as w1c or w2b3';
  throw row.createValueError(0, `the position of ${row.label}`, requirement);
}

function parseExcitation(row: MaaRow): Excitation {
  row.checkFieldCount(2, 3);
  return {
    phaseDeg: row.readNumber(1, `the phase of ${row.label}`),
    voltage: row.readOptionalNumber(2, `the voltage of ${row.label}`) ?? 1,
  };
}

function parseLcCircuit(row: MaaRow): LoadCircuit {
  row.checkFieldCount(4, 5);
  const [l, c, qualityFactor] = ['L', 'C', 'Q'].map(
    (name, index) => row.readOptionalNumber(2 + index, `${name} of ${row.label}`) ?? 0,
  );
  const topology = l !== 0 && c !== 0 ? 'parallel' : 'series';
  return { type: 'RLC', topology, r: 0, l, c, qualityFactor };
}

function parseRxCircuit(row: MaaRow): LoadCircuit {
  row.checkFieldCount(4);
  return {
    type: 'RX',
    r: row.readNumber(2, `R of ${row.label}`),
    x: row.readNumber(3, `X of ${row.label}`),
  };
}

function parseLaplaceCircuit(row: MaaRow): LoadCircuit {
  const powers = range(row.countPairs(2, MAX_LAPLACE_PAIR_COUNT));
  const circuit: LaplaceCircuit = {
    type: 'Laplace',
    numerator: powers.map(power => row.readNumber(2 + 2 * power, `A${power} of ${row.label}`)),
    denominator: powers.map(power => row.readNumber(3 + 2 * power, `B${power} of ${row.label}`)),
  };
  return convertLaplaceToRlc(circuit) ?? circuit;
}

function parseLoadCircuit(row: MaaRow): LoadCircuit {
  row.checkFieldCount(4, Infinity);
  const loadType = row.readNumber(1, `the type of ${row.label}`, {
    isValid: value => Object.values(MAA_LOAD_TYPES).includes(value),
    requirement: '0, 1 or 2',
  });
  if (loadType === MAA_LOAD_TYPES.lc) return parseLcCircuit(row);
  return loadType === MAA_LOAD_TYPES.rx ? parseRxCircuit(row) : parseLaplaceCircuit(row);
}

function parseSection<Values>(
  reader: MaaReader,
  noun: 'source' | 'load',
  copyCount: number,
  parseValues: (row: MaaRow) => Values,
): AttachmentSection<Values> {
  const itemType = `${noun}s` as const;
  const countRow = reader.readSectionRow(itemType, `the ${noun} count`);
  if (!countRow) return { rows: [], flag: null };
  countRow.checkFieldCount(1, 2);
  const rowCount = countRow.readNumber(0, countRow.label, COUNT_RULE);
  const flag = countRow.readOptionalNumber(1, `the switch after ${countRow.label}`);
  const count = rowCount * copyCount;
  if (count > MAX_WIRE_COUNT) {
    throw countRow.createError({ code: 'tooManyItems', itemType, count }, 0);
  }
  const rows = range(rowCount).map(rowIndex => {
    const row = reader.readRow(`${noun} ${rowIndex + 1}`);
    const values = parseValues(row);
    return { position: readPosition(row), values, row };
  });
  return { rows, flag: flag === null ? null : flag !== 0 };
}

/** copyCount is the size of the stack. */
export function parseSources(reader: MaaReader, copyCount: number): AttachmentSection<Excitation> {
  return parseSection(reader, 'source', copyCount, parseExcitation);
}

export function parseLoads(reader: MaaReader, copyCount: number): AttachmentSection<LoadCircuit> {
  return parseSection(reader, 'load', copyCount, parseLoadCircuit);
}

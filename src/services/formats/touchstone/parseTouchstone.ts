import Complex from 'complex.js';
import { RADIANS_PER_DEGREE, roundToDigits } from '../../model/scalars';
import type { ImpedancePoint } from '../../model/types';
import { parseFileNumber } from '../fileNumbers';
import { splitLines, type TextLine } from '../textLines';
import { TouchstoneError } from './touchstoneError';

type PairReader = (first: number, second: number) => Complex;

interface Options {
  unitMHz: number;
  parameter: string;
  readPair: PairReader;
  referenceOhm: number;
  /** Version 1 normalises Z and Y to the reference; version 2 gives them in Ω and S. */
  isNormalized: boolean;
}

function readPolarPair(magnitude: number, angleDeg: number): Complex {
  return new Complex({ abs: magnitude, arg: angleDeg * RADIANS_PER_DEGREE });
}

const UNITS_MHZ = new Map(Object.entries({ hz: 1e-6, khz: 1e-3, mhz: 1, ghz: 1e3 }));
const PARAMETERS = ['s', 'y', 'z'];
const PAIR_READERS = new Map<string, PairReader>([
  ['ri', (real, imaginary) => new Complex(real, imaginary)],
  ['ma', readPolarPair],
  ['db', (magnitudeDb, angleDeg) => readPolarPair(10 ** (magnitudeDb / 20), angleDeg)],
]);

/** The specification's values for what the option line omits: GHz, S, MA, R 50. */
const DEFAULT_OPTIONS = { unitMHz: 1e3, parameter: 's', readPair: readPolarPair, referenceOhm: 50 };

const ONE_PORT_FIELD_COUNT = 3;
/** A two-port row starts with S11, which is the antenna on port 1. */
const TWO_PORT_FIELD_COUNT = 9;
/** Stands for the infinite impedance of Γ = 1, because a measurement is stored as JSON. */
const OPEN_CIRCUIT_OHM = 1e9;
/** More than any analyser resolves. */
const IMPEDANCE_DIGIT_COUNT = 7;

function readNumber(token: string, lineNumber: number): number {
  // Values are separated by white space, so a comma can only be a locale's decimal separator.
  const value = parseFileNumber(token.replace(',', '.'));
  if (value === null) throw new TouchstoneError({ code: 'malformedNumber', lineNumber, token });
  return value;
}

function readReferenceOhm(token: string, lineNumber: number): number {
  const referenceOhm = readNumber(token, lineNumber);
  if (referenceOhm > 0) return referenceOhm;
  throw new TouchstoneError({ code: 'unsupportedOption', lineNumber, token });
}

function parseOptionLine({ text, lineNumber }: TextLine, isNormalized: boolean): Options {
  const options = { ...DEFAULT_OPTIONS, isNormalized };
  for (const token of text.slice(1).match(/r\s*\d\S*|\S+/gi) ?? []) {
    const keyword = token.toLowerCase();
    const unitMHz = UNITS_MHZ.get(keyword);
    const readPair = PAIR_READERS.get(keyword);
    if (unitMHz) options.unitMHz = unitMHz;
    else if (readPair) options.readPair = readPair;
    else if (PARAMETERS.includes(keyword)) options.parameter = keyword;
    else if (/^r\s*\d/.test(keyword)) {
      options.referenceOhm = readReferenceOhm(token.slice(1).trim(), lineNumber);
    } else throw new TouchstoneError({ code: 'unsupportedOption', lineNumber, token });
  }
  return options;
}

/** Z = R₀·(1 + Γ) / (1 − Γ) for S parameters. */
function convertToImpedance(value: Complex, options: Options): Complex {
  const { parameter, referenceOhm, isNormalized } = options;
  if (parameter === 's') return value.add(1).div(Complex.ONE.sub(value)).mul(referenceOhm);
  return (parameter === 'z' ? value : value.inverse()).mul(isNormalized ? referenceOhm : 1);
}

function parseDataLine({ text, lineNumber }: TextLine, options: Options): ImpedancePoint {
  const values = text.split(/\s+/).map(token => readNumber(token, lineNumber));
  const isTwoPort = values.length === TWO_PORT_FIELD_COUNT && options.parameter === 's';
  if (values.length !== ONE_PORT_FIELD_COUNT && !isTwoPort) {
    throw new TouchstoneError({ code: 'fieldCount', lineNumber, fieldCount: values.length });
  }
  const frequencyMHz = roundToDigits(values[0] * options.unitMHz);
  const impedance = convertToImpedance(options.readPair(values[1], values[2]), options);
  if (frequencyMHz < 0 || frequencyMHz === Infinity || impedance.isNaN()) {
    throw new TouchstoneError({ code: 'valueOutOfRange', lineNumber });
  }
  if (impedance.isInfinite()) return { frequencyMHz, zR: OPEN_CIRCUIT_OHM, zX: 0 };
  return {
    frequencyMHz,
    zR: roundToDigits(impedance.re, IMPEDANCE_DIGIT_COUNT),
    zX: roundToDigits(impedance.im, IMPEDANCE_DIGIT_COUNT),
  };
}

/** The first option line applies. Version 2 can replace its reference with a [Reference] keyword. */
function parseHeader(headerLines: TextLine[], firstDataLine: TextLine): Options {
  const optionLine = headerLines.find(line => line.text.startsWith('#'));
  if (!optionLine) {
    throw new TouchstoneError({ code: 'missingOptions', lineNumber: firstDataLine.lineNumber });
  }
  const header = headerLines.map(line => line.text).join('\n');
  const options = parseOptionLine(optionLine, !/^\[version\]/im.test(header));
  const referenceToken = /^\[reference\]\s*(\S+)/im.exec(header)?.[1];
  if (referenceToken === undefined) return options;
  return { ...options, referenceOhm: readReferenceOhm(referenceToken, optionLine.lineNumber) };
}

/**
 * Reads a one-port Touchstone file, version 1 or 2. Returns at least one point, in ascending order
 * of frequency, without a DC point; a repeated frequency keeps its last reading.
 * Throws TouchstoneError.
 */
export function parseTouchstone(text: string): ImpedancePoint[] {
  if (text.includes('\0')) throw new TouchstoneError({ code: 'binary' });
  const lines = splitLines(text)
    .map(line => ({ lineNumber: line.lineNumber, text: line.text.split('!', 1)[0].trim() }))
    .filter(line => line.text !== '');
  const dataStartIndex = lines.findIndex(line => /^\[network data\]/i.test(line.text)) + 1;
  const dataLines = lines.slice(dataStartIndex).filter(line => !/^[#[]/.test(line.text));
  if (dataLines.length === 0) throw new TouchstoneError({ code: 'noData' });
  const options = parseHeader(lines.slice(0, lines.indexOf(dataLines[0])), dataLines[0]);
  const points = dataLines.map(line => parseDataLine(line, options));
  const pointsByFrequency = new Map(points.map(point => [point.frequencyMHz, point]));
  pointsByFrequency.delete(0);
  if (pointsByFrequency.size === 0) throw new TouchstoneError({ code: 'noData' });
  return [...pointsByFrequency.values()].sort(
    (first, second) => first.frequencyMHz - second.frequencyMHz,
  );
}

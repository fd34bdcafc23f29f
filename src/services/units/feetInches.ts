import { roundToDigits } from '../model/scalars';
import { MINUS_SIGN, parseDecimal } from './decimal';

export const METERS_PER_INCH = 0.0254;
export const METERS_PER_FOOT = 0.3048;

const INCHES_PER_FOOT = 12;
const FOOT_MARK = /ft|['′’]/i;
const INCH_MARK = /(in|["″”])$/i;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\/([1-9]\d*)$/;

/** Parses an unsigned `10.5`, `5/8` or `10 5/8`. Otherwise returns NaN. */
function parseMixedNumber(text: string): number {
  const match = FRACTION_PATTERN.exec(text.trim());
  if (match !== null) return Number(match[1] ?? 0) + Number(match[2]) / Number(match[3]);
  const value = parseDecimal(text);
  return value >= 0 ? value : NaN;
}

function parseInchesM(text: string): number {
  return parseMixedNumber(text.replace(INCH_MARK, '')) * METERS_PER_INCH;
}

function parseUnsignedLengthM(text: string, defaultUnitM: number): number {
  const [feetText, inchesText, ...excessParts] = text.split(FOOT_MARK);
  if (excessParts.length > 0) return NaN;
  if (inchesText !== undefined) {
    const inchesM = inchesText === '' ? 0 : parseInchesM(inchesText);
    return parseMixedNumber(feetText) * METERS_PER_FOOT + inchesM;
  }
  return INCH_MARK.test(text) ? parseInchesM(text) : parseMixedNumber(text) * defaultUnitM;
}

export function hasImperialMark(text: string): boolean {
  return FOOT_MARK.test(text) || INCH_MARK.test(text.trim());
}

/**
 * Parses `16′ 10 5/8″`, `16 ft 10 in` or `6.5"` into metres. A bare number is in defaultUnitM.
 * Equal lengths, such as 18″ and 1.5 ft, give identical numbers, so that their wire ends join.
 */
export function parseFeetInchesM(text: string, defaultUnitM: number): number {
  const trimmedText = text.trim();
  const lengthM = /^[-−]/.test(trimmedText)
    ? -parseUnsignedLengthM(trimmedText.slice(1), defaultUnitM)
    : parseUnsignedLengthM(trimmedText, defaultUnitM);
  return roundToDigits(lengthM);
}

/** Formats numerator ÷ denominator, where the denominator is a power of two, as `10 5/8`. */
function formatMixedNumber(numerator: number, denominator: number): string {
  if (numerator % denominator === 0) return String(numerator / denominator);
  if (numerator % 2 === 0) return formatMixedNumber(numerator / 2, denominator / 2);
  const fraction = `${numerator % denominator}/${denominator}`;
  return numerator < denominator ? fraction : `${Math.floor(numerator / denominator)} ${fraction}`;
}

/** Rounds lengthM to 1/denominator inch. */
export function formatFeetInches(
  lengthM: number,
  { denominator, includesFeet }: { denominator: number; includesFeet: boolean },
): string {
  const stepCount = Math.round((Math.abs(lengthM) / METERS_PER_INCH) * denominator);
  const stepsPerFoot = INCHES_PER_FOOT * denominator;
  const feet = includesFeet ? Math.floor(stepCount / stepsPerFoot) : 0;
  const inchStepCount = stepCount - feet * stepsPerFoot;
  const parts = feet > 0 ? [`${feet}′`] : [];
  if (inchStepCount > 0 || feet === 0) {
    parts.push(`${formatMixedNumber(inchStepCount, denominator)}″`);
  }
  return (lengthM < 0 && stepCount > 0 ? MINUS_SIGN : '') + parts.join(' ');
}

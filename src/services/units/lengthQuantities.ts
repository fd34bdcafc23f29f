import { roundToDigits } from '../model/scalars';
import {
  formatFeetInches,
  hasImperialMark,
  METERS_PER_FOOT,
  METERS_PER_INCH,
  parseFeetInchesM,
} from './feetInches';
import { createDecimalQuantity, type Quantity, type UnitKey } from './quantity';

export type LengthUnit = 'metric' | 'imperial';

export const INCH_KEYS: UnitKey[] = [
  { label: 'in', text: '″' },
  { label: 'Space', text: ' ' },
  { label: '/', text: '/' },
];

const FEET_AND_INCH_KEYS: UnitKey[] = [{ label: 'ft', text: '′ ' }, ...INCH_KEYS];

const MAX_INCH_DENOMINATOR = 64;

interface LengthResolution {
  maxFrequencyMHz: number;
  meterDecimalCount: number;
  inchDenominator: number;
  /** Whether lengths are in mm or inches rather than metres or feet. */
  usesSmallUnit: boolean;
}

/** Each row resolves about λ/1000 or better in metric units. */
const LENGTH_RESOLUTIONS: LengthResolution[] = [
  { maxFrequencyMHz: 1, meterDecimalCount: 2, inchDenominator: 2, usesSmallUnit: false },
  { maxFrequencyMHz: 100, meterDecimalCount: 3, inchDenominator: 8, usesSmallUnit: false },
  { maxFrequencyMHz: 300, meterDecimalCount: 3, inchDenominator: 16, usesSmallUnit: true },
  { maxFrequencyMHz: 1000, meterDecimalCount: 4, inchDenominator: 32, usesSmallUnit: true },
  { maxFrequencyMHz: Infinity, meterDecimalCount: 4, inchDenominator: 64, usesSmallUnit: true },
];

function getLengthResolution(frequencyMHz: number): LengthResolution {
  // The negated comparison makes NaN, from an unparsable field, select the first row.
  return LENGTH_RESOLUTIONS.filter(({ maxFrequencyMHz }) => !(frequencyMHz > maxFrequencyMHz))[0];
}

/** Decimal feet or inches that also accepts feet, inches and fractions as input. */
function createImperialQuantity(usesInches: boolean, decimalCount: number): Quantity {
  const unit = usesInches ? 'in' : 'ft';
  const unitSize = usesInches ? METERS_PER_INCH : METERS_PER_FOOT;
  return {
    ...createDecimalQuantity(unit, { decimalCount }, unitSize),
    unitKeys: FEET_AND_INCH_KEYS,
    parseInput: text => parseFeetInchesM(text, unitSize),
    getInputUnit: text => (hasImperialMark(text) ? '' : unit),
  };
}

function createFractionalQuantity(usesInches: boolean, denominator: number): Quantity {
  const decimalQuantity = createImperialQuantity(usesInches, 0);
  const includesFeet = !usesInches;
  return {
    ...decimalQuantity,
    formatValue: lengthM => ({
      number: formatFeetInches(lengthM, { denominator, includesFeet }),
      unit: '',
    }),
    // 16′ 10″ is edited as it was typed, not as 16.83333 ft.
    formatInput(lengthM) {
      const text = formatFeetInches(lengthM, { denominator: MAX_INCH_DENOMINATOR, includesFeet });
      const isExact = roundToDigits(decimalQuantity.parseInput(text)) === roundToDigits(lengthM);
      return isExact ? text : decimalQuantity.formatInput(lengthM);
    },
  };
}

/** A length to cut or measure: m or mm, or feet and fractional inches. Stored in m. */
export function createLengthQuantity(lengthUnit: LengthUnit, frequencyMHz: number): Quantity {
  const { meterDecimalCount, inchDenominator, usesSmallUnit } = getLengthResolution(frequencyMHz);
  if (lengthUnit === 'imperial') return createFractionalQuantity(usesSmallUnit, inchDenominator);
  return usesSmallUnit
    ? createDecimalQuantity('mm', { decimalCount: meterDecimalCount - 3 }, 0.001)
    : createDecimalQuantity('m', { decimalCount: meterDecimalCount });
}

/** A coordinate in a table: metres, or decimal feet or inches. Stored in m. */
export function createCoordinateQuantity(lengthUnit: LengthUnit, frequencyMHz: number): Quantity {
  const { meterDecimalCount, usesSmallUnit } = getLengthResolution(frequencyMHz);
  return lengthUnit === 'imperial'
    ? createImperialQuantity(usesSmallUnit, meterDecimalCount - Number(usesSmallUnit))
    : createDecimalQuantity('m', { decimalCount: meterDecimalCount });
}

/** A mast height or cable length, whatever the frequency. Stored in m. */
export function createDistanceQuantity(lengthUnit: LengthUnit): Quantity {
  if (lengthUnit === 'metric') return createDecimalQuantity('m', { digitCount: 4 });
  const coarseQuantity = createFractionalQuantity(false, 2);
  const fineQuantity = createFractionalQuantity(false, 32);
  return {
    ...coarseQuantity,
    formatValue: lengthM =>
      (Math.abs(lengthM) < METERS_PER_FOOT ? fineQuantity : coarseQuantity).formatValue(lengthM),
  };
}

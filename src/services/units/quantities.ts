import { clampValue } from '../model/scalars';
import { isSwrInfinite } from '../rf/swr';
import { formatDecimal, getDecimalCount, MINUS_SIGN } from './decimal';
import { METERS_PER_FOOT } from './feetInches';
import {
  createCoordinateQuantity,
  createDistanceQuantity,
  createLengthQuantity,
  type LengthUnit,
} from './lengthQuantities';
import { createDecimalQuantity, type FormattedValue, type Quantity } from './quantity';
import { getThicknessQuantity, getWireDiameterQuantity } from './wireSizeQuantities';

type GainUnit = 'dBi' | 'dBd';

export interface UnitPreferences {
  lengthUnit: LengthUnit;
  gainUnit: GainUnit;
}

export const DEFAULT_UNIT_PREFERENCES: UnitPreferences = { lengthUnit: 'metric', gainUnit: 'dBi' };

const DIPOLE_GAIN_DBI = 2.15;

export function formatSwr(swr: number): string {
  return isSwrInfinite(swr) ? '∞' : formatDecimal(swr, getDecimalCount(swr, 3));
}

/** The decimals that show two significant digits of valueOhm, down to 0.1 mΩ. */
function getOhmDecimalCount(valueOhm: number, minDecimalCount: number): number {
  return clampValue(getDecimalCount(valueOhm, 2), minDecimalCount, 4);
}

/** "52.2 + j5.2". A resistance or an impedance under 1 Ω keeps two significant digits. */
export function formatImpedance({ zR, zX }: { zR: number; zX: number }): FormattedValue {
  const magnitudeOhm = Math.hypot(zR, zX);
  const decimalCount = getOhmDecimalCount(magnitudeOhm, magnitudeOhm >= 1000 ? 0 : 1);
  const resistanceDecimalCount = getOhmDecimalCount(zR, decimalCount);
  const reactance = formatDecimal(Math.abs(zX), decimalCount);
  const sign = zX < 0 && Number(reactance) !== 0 ? MINUS_SIGN : '+';
  return {
    number: `${formatDecimal(zR, resistanceDecimalCount)} ${sign} j${reactance}`,
    unit: 'Ω',
  };
}

/** Resolves 1 kHz, and 100 Hz below 1 MHz, where a whole band can be 2 kHz wide. */
const FREQUENCY_QUANTITY: Quantity = {
  ...createDecimalQuantity('MHz', { decimalCount: 3 }),
  formatValue(frequencyMHz) {
    const fineNumber = formatDecimal(frequencyMHz, 4);
    const isFine = frequencyMHz < 1 && !fineNumber.endsWith('0');
    return { number: isFine ? fineNumber : formatDecimal(frequencyMHz, 3), unit: 'MHz' };
  },
};

/** The quantities that no setting changes. */
export const QUANTITIES = {
  frequency: FREQUENCY_QUANTITY,
  impedance: createDecimalQuantity('Ω', { digitCount: 4 }),
  inductance: createDecimalQuantity('µH', { digitCount: 4 }),
  capacitance: createDecimalQuantity('pF', { digitCount: 4 }),
  voltage: createDecimalQuantity('V', { digitCount: 4 }),
  power: createDecimalQuantity('W', { digitCount: 4 }),
  conductivity: createDecimalQuantity('S/m', { digitCount: 4 }),
  angle: createDecimalQuantity('°', { digitCount: 4 }),
  percentage: createDecimalQuantity('%', { digitCount: 4 }),
  decibels: createDecimalQuantity('dB', { decimalCount: 1 }),
  /** Counts and ratios. */
  dimensionless: createDecimalQuantity('', { digitCount: 6 }),
};

/** A calculated power: three significant digits, down to 1 mW. */
export function formatPower(powerW: number): FormattedValue {
  return { number: formatDecimal(powerW, Math.min(getDecimalCount(powerW, 3), 3)), unit: 'W' };
}

/** A bandwidth or frequency offset: in kHz below 1 MHz. */
export function formatFrequencySpan(spanMHz: number): FormattedValue {
  const isUnder1MHz = Math.abs(spanMHz) < 1;
  const [unit, unitSize] = isUnder1MHz ? ['kHz', 0.001] : ['MHz', 1];
  return createDecimalQuantity(unit, { digitCount: 3 }, unitSize).formatValue(spanMHz);
}

/** The quantities that follow the user's unit settings. */
export interface Units extends UnitPreferences {
  distance: Quantity;
  thickness: Quantity;
  wireDiameter: Quantity;
  /** Stored in dB/100 m. */
  cableAttenuation: Quantity;
  getLengthQuantity(frequencyMHz: number): Quantity;
  getCoordinateQuantity(frequencyMHz: number): Quantity;
  convertGain(gainDbi: number): number;
  formatGain(gainDbi: number, decimalCount?: number): FormattedValue;
}

export function createUnits({ lengthUnit, gainUnit }: UnitPreferences): Units {
  const convertGain = (gainDbi: number): number =>
    gainUnit === 'dBd' ? gainDbi - DIPOLE_GAIN_DBI : gainDbi;
  return {
    lengthUnit,
    gainUnit,
    distance: createDistanceQuantity(lengthUnit),
    thickness: getThicknessQuantity(lengthUnit),
    wireDiameter: getWireDiameterQuantity(lengthUnit),
    cableAttenuation:
      lengthUnit === 'imperial'
        ? createDecimalQuantity('dB/100 ft', { digitCount: 3 }, 1 / METERS_PER_FOOT)
        : createDecimalQuantity('dB/100 m', { digitCount: 3 }),
    getLengthQuantity: frequencyMHz => createLengthQuantity(lengthUnit, frequencyMHz),
    getCoordinateQuantity: frequencyMHz => createCoordinateQuantity(lengthUnit, frequencyMHz),
    convertGain,
    formatGain: (gainDbi, decimalCount = 1) => ({
      number: formatDecimal(convertGain(gainDbi), decimalCount),
      unit: gainUnit,
    }),
  };
}

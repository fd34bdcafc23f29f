import { roundToDigits } from '../model/scalars';
import { QUANTITIES, type Units } from '../units/quantities';
import { createDecimalQuantity, type FormattedValue, type Quantity } from '../units/quantity';
import type { Dimension } from './drawing';

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const KILOVOLTS = createDecimalQuantity('kV', { digitCount: 2 }, 1000);

function getDimensionQuantity(
  kind: Dimension['kind'],
  units: Units,
  frequencyMHz: number,
): Quantity {
  if (kind === 'length' || kind === 'boomCorrection') return units.getLengthQuantity(frequencyMHz);
  if (kind === 'thickness') return units.thickness;
  return kind === 'voltage' ? KILOVOLTS : QUANTITIES[kind];
}

export function formatDimension(
  { kind, value }: Dimension,
  units: Units,
  frequencyMHz: number,
): FormattedValue {
  const shownValue = kind === 'thickness' || kind === 'impedance' ? roundToDigits(value, 3) : value;
  return getDimensionQuantity(kind, units, frequencyMHz).formatValue(shownValue);
}

/** The letter that links each dimension's line to its table row; empty where it has no line. */
export function listDimensionLetters(dimensions: Dimension[]): string[] {
  let lineCount = 0;
  return dimensions.map(({ line }) => (line ? LETTERS.charAt(lineCount++) : ''));
}

import { least } from 'd3-array';
import type { LengthUnit } from '../units/lengthQuantities';
import { isInRange } from '../units/valueRange';
import { getWireDiameterQuantity } from '../units/wireSizeQuantities';
import { clampToRoundValue, type Limits } from './rounding';

const STOCK_GAUGES = ['28', '26', '24', '22', '20', '18', '16', '14', '12', '10'];
const STOCK_INCH_SIZES = ['1/8', '3/16', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];

/** The size in range that is nearest to preferredMm and usual in the user's unit. */
export function selectWireDiameterMm(
  preferredMm: number,
  limitsMm: Limits,
  lengthUnit: LengthUnit,
): number {
  const metricMm = clampToRoundValue(preferredMm, limitsMm, 1);
  if (lengthUnit === 'metric') return metricMm;
  const stockSizesMm = [...STOCK_GAUGES, ...STOCK_INCH_SIZES]
    .map(text => getWireDiameterQuantity(lengthUnit).parseInput(text))
    .filter(sizeMm => isInRange(sizeMm, limitsMm));
  return least(stockSizesMm, sizeMm => Math.abs(sizeMm - metricMm)) ?? metricMm;
}

import { formatDecimal, getDecimalCount } from '../../services/units/decimal';
import type { Units } from '../../services/units/quantities';
import type { Quantity } from '../../services/units/quantity';

const RADIUS_DIGIT_COUNT = 3;

/** A thickness that keeps its trailing zeros, as the coordinates beside it do: "1.00". */
export function getRadiusQuantity({ thickness }: Units): Quantity {
  return {
    ...thickness,
    formatValue(radiusMm) {
      const radius = radiusMm / thickness.unitSize;
      const number = formatDecimal(radius, getDecimalCount(radius, RADIUS_DIGIT_COUNT));
      return { number, unit: thickness.unit };
    },
  };
}

import { parseDecimal } from './decimal';
import { hasImperialMark, METERS_PER_INCH, parseFeetInchesM } from './feetInches';
import { INCH_KEYS, type LengthUnit } from './lengthQuantities';
import { createDecimalQuantity, type Quantity } from './quantity';

const MILLIMETERS_PER_INCH = 25.4;
const MIN_DISPLAYED_GAUGE = 4;
const MAX_GAUGE = 40;
/** In gauge steps; 0.02 is about 0.2% of the diameter. */
const GAUGE_TOLERANCE = 0.02;
const GAUGE_PATTERN = /^\s*\d{1,2}\s*(awg)?\s*$/i;
const MILLIMETER_MARK = /mm\s*$/i;

/** ASTM B258: d = 0.127 mm × 92^((36 − n) / 39). */
function convertGaugeToDiameterMm(gauge: number): number {
  return 0.127 * 92 ** ((36 - gauge) / 39);
}

function findGauge(diameterMm: number): number | null {
  const exactGauge = 36 - (39 * Math.log(diameterMm / 0.127)) / Math.log(92);
  const gauge = Math.round(exactGauge);
  const isInRange = gauge >= MIN_DISPLAYED_GAUGE && gauge <= MAX_GAUGE;
  return isInRange && Math.abs(exactGauge - gauge) <= GAUGE_TOLERANCE ? gauge : null;
}

const METRIC_THICKNESS = createDecimalQuantity('mm', { digitCount: 4 });

const IMPERIAL_THICKNESS: Quantity = {
  ...createDecimalQuantity('in', { digitCount: 3 }, MILLIMETERS_PER_INCH),
  unitKeys: [{ label: 'mm', text: ' mm' }, ...INCH_KEYS],
  parseInput: text =>
    MILLIMETER_MARK.test(text)
      ? parseDecimal(text.replace(MILLIMETER_MARK, ''))
      : parseFeetInchesM(text, METERS_PER_INCH) * 1000,
  getInputUnit: text => (hasImperialMark(text) || MILLIMETER_MARK.test(text) ? '' : 'in'),
};

/** A bare whole number is a gauge. A decimal, a fraction or a number with ″ is in inches. */
const IMPERIAL_WIRE_DIAMETER: Quantity = {
  ...IMPERIAL_THICKNESS,
  formatValue(diameterMm) {
    const gauge = findGauge(diameterMm);
    if (gauge === null) return IMPERIAL_THICKNESS.formatValue(diameterMm);
    return { number: String(gauge), unit: 'AWG' };
  },
  formatInput: diameterMm =>
    String(findGauge(diameterMm) ?? `${IMPERIAL_THICKNESS.formatInput(diameterMm)}″`),
  parseInput: text =>
    GAUGE_PATTERN.test(text)
      ? convertGaugeToDiameterMm(parseInt(text, 10))
      : IMPERIAL_THICKNESS.parseInput(text),
  getInputUnit: text =>
    text === '' || GAUGE_PATTERN.test(text) ? 'AWG' : IMPERIAL_THICKNESS.getInputUnit(text),
};

/** A radius, a boom or can diameter, or an insulation thickness. Stored in mm. */
export function getThicknessQuantity(lengthUnit: LengthUnit): Quantity {
  return lengthUnit === 'imperial' ? IMPERIAL_THICKNESS : METRIC_THICKNESS;
}

/** Stored in mm. */
export function getWireDiameterQuantity(lengthUnit: LengthUnit): Quantity {
  return lengthUnit === 'imperial' ? IMPERIAL_WIRE_DIAMETER : METRIC_THICKNESS;
}

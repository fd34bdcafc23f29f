import { clampValue } from '../model/scalars';
import type { ReactiveComponent } from '../rf/matching';
import { createDecimalQuantity, formatQuantity } from './quantity';

const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 5;

/** The first unit whose `minimum` a value reaches applies. Both numbers are in stored units. */
type UnitScale = { unit: string; unitSize: number; minimum: number }[];

const INDUCTANCE_SCALE: UnitScale = [
  { unit: 'mH', unitSize: 1e3, minimum: 1e3 },
  { unit: 'µH', unitSize: 1, minimum: 0.1 },
  { unit: 'nH', unitSize: 1e-3, minimum: 0 },
];
const CAPACITANCE_SCALE: UnitScale = [
  { unit: 'nF', unitSize: 1e3, minimum: 1e4 },
  { unit: 'pF', unitSize: 1, minimum: 0 },
];
const IMPEDANCE_SCALE: UnitScale = [
  { unit: 'kΩ', unitSize: 1e3, minimum: 1e4 },
  { unit: 'Ω', unitSize: 1, minimum: 0.1 },
  { unit: 'mΩ', unitSize: 1e-3, minimum: 0 },
];

function formatOnScale(value: number, scale: UnitScale, digitCount: number): string {
  const { unit, unitSize } = scale.find(({ minimum }) => value >= minimum) ?? scale[0];
  return formatQuantity(createDecimalQuantity(unit, { digitCount }, unitSize), value);
}

/** Requires valueOhm > 0. */
export function formatOhms(valueOhm: number): string {
  return formatOnScale(valueOhm, IMPEDANCE_SCALE, MIN_DIGIT_COUNT);
}

/** A relative error ε in a component gives |Γ| ≈ Q·ε / 2, so each decade of Q adds a digit. */
export function formatComponent(component: ReactiveComponent, qualityFactor: number): string {
  const digitCount = clampValue(
    MIN_DIGIT_COUNT + Math.floor(Math.log10(qualityFactor)),
    MIN_DIGIT_COUNT,
    MAX_DIGIT_COUNT,
  );
  return component.type === 'inductor'
    ? formatOnScale(component.inductanceUh, INDUCTANCE_SCALE, digitCount)
    : formatOnScale(component.capacitancePf, CAPACITANCE_SCALE, digitCount);
}

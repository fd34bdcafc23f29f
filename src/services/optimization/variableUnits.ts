import { tickStep } from 'd3-array';
import type { DesignVariable } from '../model/designVariable';
import { getWavelengthM } from '../model/wavelength';
import { METERS_PER_INCH } from '../units/feetInches';
import { QUANTITIES, type Units } from '../units/quantities';
import { formatQuantity, type Quantity } from '../units/quantity';

const STEPS_PER_TICK = 5;
const LENGTH_KINDS: DesignVariable['kind'][] = ['length', 'spacing', 'height'];

export function getVariableQuantity(
  { kind }: DesignVariable,
  units: Units,
  frequencyMHz: number,
): Quantity {
  if (kind === 'length' || kind === 'spacing') return units.getLengthQuantity(frequencyMHz);
  return kind === 'height' ? units.distance : QUANTITIES[kind];
}

/** A change whose effect is small but visible. That of a capacitor suits a magnetic loop. */
function getTargetStep({ kind, value }: DesignVariable, frequencyMHz: number): number {
  const wavelengthM = getWavelengthM(frequencyMHz);
  const targetSteps: Record<DesignVariable['kind'], number> = {
    length: wavelengthM / (value < wavelengthM / 3 ? 4000 : 2000),
    spacing: wavelengthM / 2000,
    height: wavelengthM / 500,
    inductance: value / 1000,
    capacitance: value / 5000,
    impedance: Math.max(Math.abs(value) / 200, 0.1),
    angle: 0.2,
    frequency: value / 1500,
  };
  return targetSteps[kind];
}

export interface SliderScale {
  quantity: Quantity;
  step: number;
  tickInterval: number;
}

/** The step is round in the user's units, and large enough to change the displayed value. */
export function getSliderScale(
  variable: DesignVariable,
  units: Units,
  frequencyMHz: number,
): SliderScale {
  const quantity = getVariableQuantity(variable, units, frequencyMHz);
  const usesInches = units.lengthUnit === 'imperial' && LENGTH_KINDS.includes(variable.kind);
  const roundStep = (step: number): number =>
    usesInches
      ? METERS_PER_INCH * 2 ** Math.round(Math.log2(step / METERS_PER_INCH))
      : tickStep(0, step, 1);
  const isVisible = (step: number): boolean => {
    const texts = [0, 1, 2].map(count => formatQuantity(quantity, variable.value + count * step));
    return new Set(texts).size === texts.length;
  };

  const targetStep = getTargetStep(variable, frequencyMHz);
  const steps = [1, 2, 4, 8, 16, 160].map(factor => roundStep(factor * targetStep));
  const step = steps.find(isVisible) ?? steps[0];
  const tickInterval =
    tickStep(0, (STEPS_PER_TICK * step) / quantity.unitSize, 1) * quantity.unitSize;
  return { quantity, step, tickInterval };
}

import type { DesignVariable } from '../model/designVariable';
import { getWavelengthM } from '../model/wavelength';
import type { VariableValues } from './designSpace';

/**
 * Coordinates for a minimiser. The origin is the starting design, and one unit on any axis has a
 * comparable effect: about that of changing a half-wave element by 1%.
 */
export interface SearchSpace {
  minimums: number[];
  maximums: number[];
  getValues(point: number[]): VariableValues;
}

const SCALE_PER_UNIT = 0.01;

/** The change of `variable` for one unit of a SearchSpace. */
export function getUnitChange({ kind, value }: DesignVariable, frequencyMHz: number): number {
  const wavelengthM = getWavelengthM(frequencyMHz);
  const magnitude = Math.abs(value);
  const unitChanges: Record<DesignVariable['kind'], number> = {
    length: Math.min(0.005 * wavelengthM, 0.04 * magnitude),
    spacing: Math.min(0.01 * wavelengthM, 0.06 * magnitude),
    height: 0.02 * wavelengthM,
    inductance: 0.03 * magnitude,
    capacitance: 0.03 * magnitude,
    impedance: 0.03 * Math.max(magnitude, 50),
    angle: 2,
    frequency: SCALE_PER_UNIT * magnitude,
  };
  return unitChanges[kind];
}

/** One axis for each variable. */
export function createIndependentSpace(
  variables: DesignVariable[],
  frequencyMHz: number,
): SearchSpace {
  const unitChanges = variables.map(variable => getUnitChange(variable, frequencyMHz));
  return {
    minimums: variables.map(({ value, minimum }, index) => (minimum - value) / unitChanges[index]),
    maximums: variables.map(({ value, maximum }, index) => (maximum - value) / unitChanges[index]),
    getValues: point =>
      Object.fromEntries(
        variables.map(({ id, value }, index) => [id, value + point[index] * unitChanges[index]]),
      ),
  };
}

/** One axis, which multiplies all the variables by the same factor. */
export function createProportionalSpace(
  variables: Omit<DesignVariable, 'label' | 'kind'>[],
): SearchSpace {
  const getCoordinate = (limit: number, value: number): number =>
    (limit / value - 1) / SCALE_PER_UNIT;
  return {
    minimums: [Math.max(...variables.map(({ minimum, value }) => getCoordinate(minimum, value)))],
    maximums: [Math.min(...variables.map(({ maximum, value }) => getCoordinate(maximum, value)))],
    getValues: ([coordinate]) =>
      Object.fromEntries(
        variables.map(({ id, value }) => [id, value * (1 + coordinate * SCALE_PER_UNIT)]),
      ),
  };
}

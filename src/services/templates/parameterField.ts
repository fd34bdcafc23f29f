import type { ValueRange } from '../units/valueRange';

export type ParameterValue = number | string | null;

type InsulationMaterialId = 'bare' | 'pvc' | 'polyethylene' | 'ptfe';

/** The form inputs that every template has. */
export type CommonParameters = {
  frequencyMHz: number;
  wireDiameterMm: number;
  /** null is free space. */
  groundHeightM: number | null;
  insulationMaterial: InsulationMaterialId;
  insulationThicknessMm: number;
};

export type AnyParameters = CommonParameters & Record<string, ParameterValue>;

interface BaseField<Parameters> {
  id: keyof Parameters & string;
  label: string;
  /** Whether it is resolved after the height, instead of before the wire diameter. */
  dependsOnHeight?: boolean;
  /** A hidden field takes its default value. */
  isVisible?(parameters: Parameters): boolean;
}

export interface NumberParameterField<Parameters = AnyParameters> extends BaseField<Parameters> {
  type: 'number';
  /** A key of QUANTITIES or of Units. */
  quantity:
    | 'frequency'
    | 'angle'
    | 'percentage'
    | 'impedance'
    | 'power'
    | 'dimensionless'
    | 'distance'
    | 'thickness'
    | 'wireDiameter';
  hint?: string;
  /** What an empty field means. Without it, a value is required. */
  emptyText?: string;
  /** Precede the valid range in the error message, where the limit is not obvious. */
  belowMinimumText?: string;
  aboveMaximumText?: string;
  /** The value until the user enters one. `parameters` has only the fields before this one. */
  getDefault(parameters: Parameters, enteredValues: Partial<Parameters>): number | null;
  getRange(parameters: Parameters): ValueRange;
}

interface ChoiceParameterField<Parameters = AnyParameters> extends BaseField<Parameters> {
  type: 'choice';
  /** The first option is the default. */
  options: { value: string; label: string; description?: string }[];
}

export type ParameterField<Parameters = AnyParameters> =
  NumberParameterField<Parameters> | ChoiceParameterField<Parameters>;

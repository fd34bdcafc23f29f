import type { LengthUnit } from '../units/lengthQuantities';
import { isInRange, type ValueRange } from '../units/valueRange';
import {
  createFrequencyField,
  createHeightField,
  createInsulationFields,
  createWireDiameterField,
} from './commonFields';
import type {
  AnyParameters,
  NumberParameterField,
  ParameterField,
  ParameterValue,
} from './parameterField';
import type { Template } from './template';

/** The fields that the user has touched, by id. NaN is text that does not parse. */
export type EnteredValues = Record<string, ParameterValue>;

export interface FieldError {
  range: ValueRange;
  /** Why the limit exists, in the user's words. */
  reasonText?: string;
}

export interface FieldState {
  field: ParameterField;
  /** As entered, valid or not, or else the field's default. */
  value: ParameterValue;
  error: FieldError | null;
}

export interface FormState {
  /** The visible fields. */
  fieldStates: FieldState[];
  /** Always valid: an invalid entry is replaced by its field's default. */
  parameters: AnyParameters;
  isValid: boolean;
}

/** The settings that affect default values. */
interface FormPreferences {
  startsOverGround?: boolean;
  lengthUnit?: LengthUnit;
}

/** A field's range depends only on those before it. */
function listFields(
  template: Template,
  { startsOverGround = false, lengthUnit = 'metric' }: FormPreferences,
): ParameterField[] {
  const { fields = [] } = template;
  const isInherited = ({ id }: ParameterField): boolean => !fields.some(field => field.id === id);
  const laterFields = [
    createWireDiameterField(template, lengthUnit),
    ...createInsulationFields(template),
    createHeightField(template, startsOverGround),
  ];
  return [
    ...[createFrequencyField(template)].filter(isInherited),
    ...fields.filter(field => !field.dependsOnHeight),
    ...laterFields.filter(isInherited),
    ...fields.filter(field => field.dependsOnHeight),
  ];
}

function getDefaultValue(
  field: ParameterField,
  parameters: AnyParameters,
  enteredValues: EnteredValues,
): ParameterValue {
  return field.type === 'choice'
    ? field.options[0].value
    : field.getDefault(parameters, enteredValues);
}

function validateNumber(
  field: NumberParameterField,
  value: number | null,
  parameters: AnyParameters,
): FieldError | null {
  if (value === null && field.emptyText !== undefined) return null;
  const range = field.getRange(parameters);
  const { minimum = -Infinity, maximum = Infinity } = range;
  // A value of 0 or less is wrong for a plainer reason than `belowMinimumText`.
  if (value !== null && value > 0 && value < minimum)
    return { range, reasonText: field.belowMinimumText };
  if (value !== null && value > maximum) return { range, reasonText: field.aboveMaximumText };
  return isInRange(value, range) ? null : { range };
}

/** Gives each untouched field its default for the values before it, and validates every field. */
export function resolveForm(
  template: Template,
  enteredValues: EnteredValues,
  preferences: FormPreferences = {},
): FormState {
  const parameters: EnteredValues = {};
  const resolvedParameters = parameters as AnyParameters;
  const fieldStates: FieldState[] = [];
  for (const field of listFields(template, preferences)) {
    const defaultValue = getDefaultValue(field, resolvedParameters, enteredValues);
    parameters[field.id] = defaultValue;
    if (field.isVisible?.(resolvedParameters) === false) continue;
    const value = field.id in enteredValues ? enteredValues[field.id] : defaultValue;
    const error =
      field.type === 'number'
        ? validateNumber(field, value as number | null, resolvedParameters)
        : null;
    if (error === null) parameters[field.id] = value;
    fieldStates.push({ field, value, error });
  }
  const isValid = fieldStates.every(({ error }) => error === null);
  return { fieldStates, parameters: resolvedParameters, isValid };
}

/** The parameters of a form with only `enteredValues` touched. Throws if that form is invalid. */
export function getDefaultParameters(
  template: Template,
  enteredValues: EnteredValues = {},
): AnyParameters {
  const { fieldStates, parameters } = resolveForm(template, enteredValues);
  const invalidState = fieldStates.find(({ error }) => error !== null);
  if (invalidState === undefined) return parameters;
  const { field, value, error } = invalidState;
  throw new RangeError(
    `Parameter out of range: templateId=${template.id}, ${field.id}=${value}, range=${JSON.stringify(error?.range)}`,
  );
}

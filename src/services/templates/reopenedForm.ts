import { least } from 'd3-array';
import type { Environment, ParametricModel } from '../model/types';
import type { LengthUnit } from '../units/lengthQuantities';
import { computeClosedFormValues } from './closedFormModel';
import { resolveForm, type EnteredValues } from './formParameters';
import { INSULATION_PERMITTIVITIES } from './insulation';
import type { AnyParameters } from './parameterField';
import type { Template } from './template';
import { getTemplateModel } from './templateModel';

const RELATIVE_TOLERANCE = 1e-9;

/** The form inputs that the editor's Environment tab can also change, except the frequency. */
function readEnvironment({ groundType, groundHeightM, insulation }: Environment): EnteredValues {
  const height = { groundHeightM: groundType === 'free' ? null : groundHeightM };
  if (insulation === null) return { ...height, insulationMaterial: 'bare' };
  const [insulationMaterial] = least(
    Object.entries(INSULATION_PERMITTIVITIES),
    ([, permittivity]) => Math.abs(permittivity - insulation.permittivity),
  ) as [string, number];
  return { ...height, insulationMaterial, insulationThicknessMm: insulation.thicknessMm };
}

/** Leaves out each value that equals its default, so that it still follows the frequency. */
function omitDefaultValues(
  template: Template,
  allValues: EnteredValues,
  lengthUnit: LengthUnit,
): EnteredValues {
  let values = allValues;
  for (const id of Object.keys(allValues).filter(key => key !== 'frequencyMHz')) {
    const { [id]: value, ...otherValues } = values;
    if (resolveForm(template, otherValues, { lengthUnit }).parameters[id] === value)
      values = otherValues;
  }
  return values;
}

/** The entries with which a project's form reopens. */
export function getReopenedValues(
  template: Template,
  { templateParams, environment }: ParametricModel,
  lengthUnit: LengthUnit,
): EnteredValues {
  const designValues = { ...templateParams?.parameters, ...readEnvironment(environment) };
  const currentValues = { ...designValues, frequencyMHz: environment.frequencyMHz };
  // A project can be analysed where it cannot be designed, as a trap dipole is on its upper band.
  const isDesignable = resolveForm(template, currentValues).isValid;
  return omitDefaultValues(template, isDesignable ? currentValues : designValues, lengthUnit);
}

/** Whether the geometry was edited, or a dimension was tuned that Generate does not trim. */
export function hasManualEdits(model: ParametricModel): boolean {
  const templateModel = getTemplateModel(model);
  if (templateModel === null) return true;
  const { template, variables, trimPlan } = templateModel;
  const closedFormValues = computeClosedFormValues(
    template,
    model.templateParams?.parameters as AnyParameters,
  );
  const trimmedIds = trimPlan.flatMap(step => step.variableIds);
  return variables
    .filter(({ id }) => !trimmedIds.includes(id))
    .some(({ id, value }) => Math.abs(value - closedFormValues[id]) > RELATIVE_TOLERANCE * value);
}

import { least } from 'd3-array';
import type { Environment, ParametricModel } from '../model/types';
import { resolveForm, type EnteredValues } from './formParameters';
import { INSULATION_PERMITTIVITIES } from './insulation';
import type { Template } from './template';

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
function omitDefaultValues(template: Template, allValues: EnteredValues): EnteredValues {
  let values = allValues;
  for (const id of Object.keys(allValues).filter(key => key !== 'frequencyMHz')) {
    const { [id]: value, ...otherValues } = values;
    if (resolveForm(template, otherValues).parameters[id] === value) values = otherValues;
  }
  return values;
}

/** The entries with which a project's form reopens. */
export function getReopenedValues(
  template: Template,
  { templateParams, environment }: ParametricModel,
): EnteredValues {
  const designValues = { ...templateParams?.parameters, ...readEnvironment(environment) };
  const currentValues = { ...designValues, frequencyMHz: environment.frequencyMHz };
  // A project can be analysed where it cannot be designed, as a trap dipole is on its upper band.
  const isDesignable = resolveForm(template, currentValues).isValid;
  return omitDefaultValues(template, isDesignable ? currentValues : designValues);
}

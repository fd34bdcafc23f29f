import type { ParametricModel } from '../model/types';
import { getTemplateModel, regenerateModel } from '../templates/templateModel';
import { deriveDesignSpace } from './derived/deriveDesignSpace';
import type { DesignSpace } from './designSpace';
import { addEnvironmentVariables } from './environmentVariables';

function createGeometrySpace(model: ParametricModel): DesignSpace {
  const templateModel = getTemplateModel(model);
  if (templateModel === null) return deriveDesignSpace(model);
  const { variables, trimPlan, lengthCorrection } = templateModel;
  return {
    variables,
    trimPlan,
    trimCandidates: lengthCorrection === null ? [] : [{ ...lengthCorrection, preference: 1 }],
    buildModel: values => regenerateModel(model, values),
  };
}

/**
 * The template's own variables while the geometry is as generated, and otherwise variables derived
 * from the geometry. Height and frequency follow either.
 */
export function createDesignSpace(model: ParametricModel): DesignSpace {
  return addEnvironmentVariables(createGeometrySpace(model), model);
}

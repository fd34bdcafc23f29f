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

/** Omits a project's other fields, which a job would copy and an edit would overwrite. */
export function extractModel(project: ParametricModel): ParametricModel {
  const { geometry, environment, templateId, templateParams } = project;
  return { geometry, environment, templateId, templateParams };
}

/**
 * The template's own variables while the geometry is as generated, and otherwise variables derived
 * from the geometry. Height and frequency follow either.
 */
export function createDesignSpace(model: ParametricModel): DesignSpace {
  return addEnvironmentVariables(createGeometrySpace(extractModel(model)), model);
}

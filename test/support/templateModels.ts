import { createClosedFormModel } from '../../src/services/templates/closedFormModel';
import { getDefaultParameters } from '../../src/services/templates/formParameters';
import { generateProject } from '../../src/services/templates/generateProject';
import { getTemplate } from '../../src/services/templates/templateRegistry';
import { createInProcessSolver } from '../fakes/inProcessSolver';

/** The untrimmed model of a form in which only `enteredValues` were touched. */
export function createFormModel(templateId, enteredValues) {
  const template = getTemplate(templateId);
  return createClosedFormModel(template, getDefaultParameters(template, enteredValues));
}

/** What Generate gives for that form, with the real solver. */
export function generateFromForm(templateId, enteredValues) {
  const template = getTemplate(templateId);
  const request = { template, parameters: getDefaultParameters(template, enteredValues) };
  return generateProject(request, createInProcessSolver(), new AbortController().signal);
}

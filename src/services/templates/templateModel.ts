import { dequal } from 'dequal';
import type { Drawing } from '../drawing/drawing';
import type { DesignVariable } from '../model/designVariable';
import type { Geometry, ParametricModel, TemplateParams } from '../model/types';
import { buildGeometry, listNamedElements, type NamedElement } from './elements';
import type { AnyParameters } from './parameterField';
import {
  getTrimSteps,
  type LengthCorrection,
  type Template,
  type TrimStep,
  type VariableDefinition,
} from './template';
import { findTemplate } from './templateRegistry';

type VariableValues = TemplateParams['variableValues'];

/** What its template knows about a model. Everything but `template` is plain data. */
export interface TemplateModel {
  template: Template;
  /** At their current values. Height and frequency belong to the environment and are not listed. */
  variables: DesignVariable[];
  /** Empty for a design whose proportions must not change. */
  trimPlan: TrimStep[];
  lengthCorrection: LengthCorrection | null;
  elements: NamedElement[];
  drawing: Drawing;
  feedAdvice: string;
  /** The length to add to each element in a cut list. `drawing` already includes it. */
  boomCorrectionM: number;
}

/** A variable without limits of its own can be divided or multiplied by this. */
const RANGE_FACTORS: Partial<Record<DesignVariable['kind'], number>> = { length: 1.25 };
const DEFAULT_RANGE_FACTOR = 2;

function createDesignVariable(
  id: string,
  definition: VariableDefinition,
  value: number,
): DesignVariable {
  const factor = RANGE_FACTORS[definition.kind] ?? DEFAULT_RANGE_FACTOR;
  return { id, minimum: value / factor, maximum: value * factor, ...definition, value };
}

export function generateGeometry(template: Template, templateParams: TemplateParams): Geometry {
  const parameters = templateParams.parameters as AnyParameters;
  const elements = template.createElements(templateParams.variableValues, parameters);
  return buildGeometry(elements, parameters.wireDiameterMm);
}

/**
 * Returns null for a model that has no template, or whose wires, sources or loads differ from those
 * that its `templateParams` generate. The environment is not compared.
 */
export function getTemplateModel(model: ParametricModel): TemplateModel | null {
  const { templateId, templateParams, geometry, environment } = model;
  const template = findTemplate(templateId);
  if (template === undefined || templateParams === null) return null;
  if (!dequal(generateGeometry(template, templateParams), geometry)) return null;

  const parameters = templateParams.parameters as AnyParameters;
  const values = templateParams.variableValues;
  return {
    template,
    variables: Object.entries(template.computeVariables(parameters)).map(([id, definition]) =>
      createDesignVariable(id, definition, values[id]),
    ),
    trimPlan: getTrimSteps(template, parameters, environment.frequencyMHz),
    lengthCorrection: template.getLengthCorrection?.(parameters, environment.frequencyMHz) ?? null,
    elements: listNamedElements(template.createElements(values, parameters)),
    drawing: template.createDrawing(values, parameters),
    feedAdvice: template.getFeed(parameters).advice,
    boomCorrectionM: template.getBoomCorrectionM?.(parameters) ?? 0,
  };
}

/** Regenerates the geometry. Variables that `changedValues` omits keep their values. */
export function regenerateModel<T extends ParametricModel>(
  model: T,
  changedValues: VariableValues,
): T {
  const template = findTemplate(model.templateId);
  if (template === undefined || model.templateParams === null) {
    throw new Error(`Expected a model from a template: templateId=${model.templateId}`);
  }
  const templateParams = {
    parameters: model.templateParams.parameters,
    variableValues: { ...model.templateParams.variableValues, ...changedValues },
  };
  return { ...model, templateParams, geometry: generateGeometry(template, templateParams) };
}

/** Also true after manual edits, because they leave the wire grid that limits the accuracy. */
export function hasApproximateResults({
  templateId,
}: Pick<ParametricModel, 'templateId'>): boolean {
  return findTemplate(templateId)?.isApproximate ?? false;
}

import { dequal } from 'dequal';
import type { Drawing } from '../drawing/drawing';
import type { DesignVariable } from '../model/designVariable';
import type { ParametricModel, TemplateParams } from '../model/types';
import { generateGeometry } from './closedFormModel';
import { listNamedElements, type NamedElement } from './elements';
import { resolveForm } from './formParameters';
import type { AnyParameters } from './parameterField';
import {
  findAlternativeFeed,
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

/** The template and form from which a model was generated, whatever has been edited since. */
export interface TemplateOrigin {
  template: Template;
  parameters: AnyParameters;
  variableValues: VariableValues;
}

/** Returns null for a model without a template, or with stored parameters that its form rejects. */
export function findTemplateOrigin({
  templateId,
  templateParams,
}: ParametricModel): TemplateOrigin | null {
  const template = findTemplate(templateId);
  if (template === undefined || templateParams === null) return null;
  const { parameters } = resolveForm(template, templateParams.parameters);
  if (!dequal(parameters, templateParams.parameters)) return null;
  return { template, parameters, variableValues: templateParams.variableValues };
}

/**
 * Returns null for a model that has no template, or whose wires, sources or loads differ from those
 * that its `templateParams` generate. The environment is not compared.
 */
export function getTemplateModel(model: ParametricModel): TemplateModel | null {
  const origin = findTemplateOrigin(model);
  if (origin === null) return null;
  const { template, parameters, variableValues: values } = origin;
  const { geometry, environment } = model;
  if (!dequal(generateGeometry(template, origin), geometry)) return null;

  return {
    template,
    variables: Object.entries(template.computeVariables(parameters)).map(([id, definition]) =>
      createDesignVariable(id, definition, values[id]),
    ),
    trimPlan: getTrimSteps(template, parameters, environment.frequencyMHz),
    lengthCorrection: template.getLengthCorrection?.(parameters, environment.frequencyMHz) ?? null,
    elements: listNamedElements(template.createElements(values, parameters)),
    drawing: template.createDrawing(values, parameters, environment.frequencyMHz),
  };
}

/** Returns null without a template, and where the reference impedance is no longer the feed's. */
export function findFeedAdvice(model: ParametricModel): string | null {
  const origin = findTemplateOrigin(model);
  if (origin === null) return null;
  const { template, parameters } = origin;
  const { refImpedanceOhm } = model.environment;
  const feed = findAlternativeFeed(template, refImpedanceOhm) ?? template.getFeed(parameters);
  return (feed.refImpedanceOhm ?? refImpedanceOhm) === refImpedanceOhm ? feed.advice : null;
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

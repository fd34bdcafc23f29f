import type { Drawing } from '../drawing/drawing';
import type { DesignVariable } from '../model/designVariable';
import type { Element } from './elements';
import type { AnyParameters, CommonParameters, ParameterField } from './parameterField';

export type TemplateGroupId = 'dipoles' | 'beams' | 'verticals' | 'loops' | 'microwave';

/** A design variable at its closed-form value. Omitted limits are relative to the current value. */
export type VariableDefinition = Pick<DesignVariable, 'label' | 'kind' | 'value'> &
  Partial<Pick<DesignVariable, 'minimum' | 'maximum'>>;

/** One search of a trim plan. Steps run in order, each from the result of the one before. */
export interface TrimStep<VariableId extends string = string> {
  /**
   * `resonance`: one variable solves X = 0. `match`: two variables solve Z = Z₀, or come as close
   * as they can. `minimumSwr`: one variable minimizes the SWR.
   */
  goal: 'resonance' | 'match' | 'minimumSwr';
  variableIds: VariableId[];
  /** Defaults to the model's frequency. */
  frequencyMHz?: number;
  /** Whether it runs only where the earlier steps leave the SWR above 2. */
  isFallback?: boolean;
}

/** What a builder changes to move the resonance: "Shorten each leg by 23 cm". */
export interface LengthCorrection<VariableId extends string = string> {
  variableId: VariableId;
  /** The object of that sentence, for example "each leg". */
  partName: string;
  /** The change of one part is the change of the variable divided by this. */
  partCount: number;
}

export interface Feed {
  /** Omitted for a design that 50 Ω coax feeds directly. */
  refImpedanceOhm?: number;
  /** One sentence, for example "Use a 4:1 balun." */
  advice: string;
}

/**
 * Maps form parameters to closed-form design variables, and those to elements. A project stores
 * both the parameters and the variable values, so that trimmed and tuned dimensions persist.
 */
export interface Template<Parameters = AnyParameters, VariableId extends string = string> {
  id: string;
  name: string;
  /** Follows the band in a new project's name, as in "40 m inverted V". */
  shortName: string;
  description: string;
  groupId: TemplateGroupId;
  defaultFrequencyMHz: number;
  /** Defaults to the solver's limit. */
  maxFrequencyMHz?: number;
  /** The span of the band chips. Any other frequency can still be typed. */
  bandRangeMHz: [minimum: number, maximum: number];
  /** Used wherever `relativeDiameterRange` allows it. */
  defaultWireDiameterMm: number;
  /** Wire diameter ÷ λ for which the formulas hold. */
  relativeDiameterRange: [minimum: number, maximum: number];
  /** The part at z = 0, to which the height is measured, for example "the apex". */
  heightReference: string;
  offersInsulation?: boolean;
  /** Whether solvers disagree on this model by enough that its results are labelled approximate. */
  isApproximate?: boolean;
  /** Whether the reference impedance is set to the solved resistance after trimming. */
  usesResonantResistance?: boolean;
  /** Whether `createDrawing` shows the antenna from above, so that its tile can be tilted. */
  isDrawnFromAbove?: boolean;
  /** Form entries that make its tile easier to recognize than the defaults do. */
  sketchValues?: Record<string, number>;
  /**
   * Inputs besides CommonParameters, resolved in this order after the frequency and before the wire
   * and the height. A field with the id of a common one replaces it.
   */
  fields?: ParameterField<Parameters>[];

  getFeed(parameters: Parameters): Feed;
  /** Generate selects one of these where the feed of `getFeed` leaves the SWR above 2. */
  alternativeFeeds?: Required<Feed>[];
  computeVariables(parameters: Parameters): Record<VariableId, VariableDefinition>;
  /** Beams point along +X with their elements along Y. z excludes the height above ground. */
  createElements(values: Record<VariableId, number>, parameters: Parameters): Element[];
  /** Lengths are those to cut, so they include any boom correction. `frequencyMHz` is the model's. */
  createDrawing(
    values: Record<VariableId, number>,
    parameters: Parameters,
    frequencyMHz: number,
  ): Drawing;
  /** Omitted for a design that must not be trimmed. `frequencyMHz` is the model's. */
  getTrimPlan?(parameters: Parameters, frequencyMHz: number): TrimStep<NoInfer<VariableId>>[];
  /** Omitted for a wideband or approximate design, which gets no trim advice. */
  getLengthCorrection?(
    parameters: Parameters,
    frequencyMHz: number,
  ): LengthCorrection<NoInfer<VariableId>>;
  /** A limit on the wire diameter that depends on `fields`. */
  getMaxWireDiameterMm?(parameters: Parameters): number;
  /** The length to add to each element when cutting. The model has no boom. */
  getBoomCorrectionM?(parameters: Parameters): number;
}

/** Checks a template against its own parameter and variable types, and erases them. */
export function defineTemplate<Parameters extends CommonParameters, VariableId extends string>(
  template: Template<Parameters, VariableId>,
): Template {
  return template as unknown as Template;
}

export function getTrimSteps(
  template: Template,
  parameters: AnyParameters,
  frequencyMHz = parameters.frequencyMHz,
): TrimStep[] {
  return template.getTrimPlan?.(parameters, frequencyMHz) ?? [];
}

/** The alternative feed that a model with this reference impedance uses, if any. */
export function findAlternativeFeed(template: Template, refImpedanceOhm: number): Feed | undefined {
  return template.alternativeFeeds?.find(feed => feed.refImpedanceOhm === refImpedanceOhm);
}

export function defineLength(label: string, valueM: number): VariableDefinition {
  return { label, kind: 'length', value: valueM };
}

export function defineSpacing(label: string, valueM: number): VariableDefinition {
  return { label, kind: 'spacing', value: valueM };
}

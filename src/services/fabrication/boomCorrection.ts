import { max } from 'd3-array';
import type { Geometry, Model, ParametricModel } from '../model/types';
import { getWavelengthM } from '../model/wavelength';
import { getWireLengthM } from '../model/wireGeometry';
import {
  findConnectedElements,
  type ConnectedElement,
} from '../optimization/derived/connectedElements';
import { applyGeometryChange, createGeometryChange } from '../optimization/derived/geometryChange';
import { findTemplateOrigin } from '../templates/templateModel';

/** A shorter conductor, relative to the longest, is a matching part that the user has added. */
const MIN_ELEMENT_LENGTH_FRACTION = 0.6;
/** On its own band, a reflector is within this fraction of a half wave. */
const MAX_REFLECTOR_DEVIATION = 0.1;

/** The rods that cross the boom. A closed one, such as a folded driven element, has no correction. */
function findBoomElements(model: Model): ConnectedElement[] {
  const rods = findConnectedElements(model).filter(({ tips }) => tips.length > 0);
  const longestM = max(rods, rod => rod.lengthM) ?? 0;
  return rods.filter(({ lengthM }) => lengthM > MIN_ELEMENT_LENGTH_FRACTION * longestM);
}

/**
 * The length to add to each element when cutting. The boom of a template's form still applies after
 * manual edits. The form's frequency does too, unless the elements were rescaled to the model's.
 */
export function getBoomCorrectionM(model: ParametricModel): number {
  const origin = findTemplateOrigin(model);
  if (origin?.template.getBoomCorrectionM === undefined) return 0;
  const { parameters } = origin;
  const reflectorM = max(findBoomElements(model), element => element.lengthM) ?? 0;
  const halfWaveM = getWavelengthM(parameters.frequencyMHz) / 2;
  const isRescaled = Math.abs(reflectorM / halfWaveM - 1) > MAX_REFLECTOR_DEVIATION;
  const { frequencyMHz } = isRescaled ? model.environment : parameters;
  return origin.template.getBoomCorrectionM({ ...parameters, frequencyMHz });
}

/** Lengthens each element by correctionM, shared equally between its free ends. */
export function addBoomCorrection(model: Model, correctionM: number): Geometry {
  const { geometry } = model;
  if (correctionM === 0) return geometry;
  const elements = findBoomElements(model);
  const change = createGeometryChange(geometry);
  for (const { tips } of elements) {
    for (const tip of tips) {
      const lengthM = getWireLengthM(geometry.wires[tip.wireIndex]);
      change.tipScales.set(tip, 1 + correctionM / tips.length / lengthM);
    }
  }
  return applyGeometryChange(geometry, elements, change);
}

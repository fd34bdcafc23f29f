import { dequal } from 'dequal';
import type { Geometry, Load, ParametricModel, Wire, WirePosition } from '../model/types';
import {
  findTemplateOrigin,
  getTemplateModel,
  regenerateModel,
  type TemplateModel,
} from '../templates/templateModel';
import { addBoomCorrection, getBoomCorrectionM } from './boomCorrection';
import { isShortCircuit } from './loadParts';

/** The metal that a builder cuts for a model. */
interface BuiltModel {
  /** Includes the boom correction, and only the sources and loads at which a wire is cut. */
  geometry: Geometry;
  boomCorrectionM: number;
  /** null unless the metal is still as its template generated it. */
  templateModel: TemplateModel | null;
}

function pickPosition({ wireIndex, positionPct }: WirePosition): WirePosition {
  return { wireIndex, positionPct };
}

/** Segment counts, source voltages and load values make no difference to what is cut. */
function hasSameShape(first: Geometry, second: Geometry): boolean {
  const omitSegments = (wire: Wire): Wire => ({ ...wire, segments: 0 });
  const [firstShape, secondShape] = [first, second].map(({ wires, sources, loads }) => [
    wires.map(omitSegments),
    sources.map(pickPosition),
    loads.map(pickPosition),
  ]);
  return dequal(firstShape, secondShape);
}

/** A template's RX load stands for the loss of the earth connection, and is not a part. */
function isEarthLoss(load: Load, generatedLoads: Load[]): boolean {
  return (
    load.type === 'RX' &&
    load.x === 0 &&
    generatedLoads.some(
      ({ type, positionPct }) => type === 'RX' && positionPct === load.positionPct,
    )
  );
}

export function createBuiltModel(model: ParametricModel): BuiltModel {
  const origin = findTemplateOrigin(model);
  const generated = origin && regenerateModel(model, {});
  const isAsGenerated = generated !== null && hasSameShape(generated.geometry, model.geometry);
  const templateModel = isAsGenerated ? getTemplateModel(generated) : null;

  const boomCorrectionM = getBoomCorrectionM(model);
  const { wires, sources, loads } = addBoomCorrection(model, boomCorrectionM);
  const isPart = (load: Load): boolean =>
    model.environment.loadsEnabled &&
    !isShortCircuit(load) &&
    !isEarthLoss(load, generated?.geometry.loads ?? []);
  // A magnetic loop is not cut at its source, which stands for a separate coupling loop.
  const cutSources = templateModel?.template.usesResonantResistance ? [] : sources;
  return {
    geometry: { wires, sources: cutSources, loads: loads.filter(isPart) },
    boomCorrectionM,
    templateModel,
  };
}

import type { DesignVariable } from '../model/designVariable';
import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../model/limits';
import type { Model, ParametricModel } from '../model/types';
import { getWavelengthM } from '../model/wavelength';
import type { DesignSpace } from './designSpace';

const HEIGHT_VARIABLE_ID = 'environment.height';
const FREQUENCY_VARIABLE_ID = 'environment.frequency';

const FREQUENCY_RANGE_FACTOR = 4;
const MIN_CLEARANCE_WAVELENGTHS = 0.002;
const INITIAL_CLEARANCE_WAVELENGTHS = 0.5;
const MAX_RISE_WAVELENGTHS = 3;

function createFrequencyVariable(frequencyMHz: number): DesignVariable {
  return {
    id: FREQUENCY_VARIABLE_ID,
    label: 'Frequency',
    kind: 'frequency',
    value: frequencyMHz,
    minimum: Math.max(frequencyMHz / FREQUENCY_RANGE_FACTOR, MIN_FREQUENCY_MHZ),
    maximum: Math.min(frequencyMHz * FREQUENCY_RANGE_FACTOR, MAX_FREQUENCY_MHZ),
  };
}

function getLowestZM({ geometry }: Model): number {
  return Math.min(...geometry.wires.map(wire => Math.min(wire.z1, wire.z2)));
}

/**
 * The value is `groundHeightM`, or the height of the lowest wire where z holds part of the height.
 * In free space it is the height to start from. Returns null for a model that touches the ground.
 */
function createHeightVariable(model: Model): DesignVariable | null {
  const { geometry, environment } = model;
  if (geometry.wires.length === 0) return null;
  const wavelengthM = getWavelengthM(environment.frequencyMHz);
  const lowestZM = getLowestZM(model);
  const clearanceM =
    environment.groundType === 'free'
      ? INITIAL_CLEARANCE_WAVELENGTHS * wavelengthM
      : environment.groundHeightM + lowestZM;
  if (clearanceM <= 0) return null;
  const depthM = Math.max(-lowestZM, 0);
  return {
    id: HEIGHT_VARIABLE_ID,
    label: lowestZM > 0 ? 'Height of the lowest wire' : 'Height',
    kind: 'height',
    value: depthM + clearanceM,
    minimum: depthM + Math.min(clearanceM, MIN_CLEARANCE_WAVELENGTHS * wavelengthM),
    maximum: depthM + 2 * clearanceM + MAX_RISE_WAVELENGTHS * wavelengthM,
  };
}

/** Giving a height to a model in free space puts it over real ground, as the template form does. */
function applyHeight(model: ParametricModel, groundHeightM: number): ParametricModel {
  const { geometry, environment } = model;
  // groundHeightM cannot be negative, so any further descent moves the wires.
  const descentM = Math.max(-groundHeightM, 0);
  const wires = geometry.wires.map(wire => ({
    ...wire,
    z1: wire.z1 - descentM,
    z2: wire.z2 - descentM,
  }));
  return {
    ...model,
    geometry: { ...geometry, wires },
    environment: {
      ...environment,
      groundType: environment.groundType === 'free' ? 'real' : environment.groundType,
      groundHeightM: groundHeightM + descentM,
    },
  };
}

export function addEnvironmentVariables(space: DesignSpace, model: Model): DesignSpace {
  const heightVariable = createHeightVariable(model);
  const frequencyVariable = createFrequencyVariable(model.environment.frequencyMHz);
  const heightInZM = Math.max(getLowestZM(model), 0);
  return {
    ...space,
    variables: [...space.variables, frequencyVariable, ...(heightVariable ? [heightVariable] : [])],
    buildModel(values) {
      const built = space.buildModel(values);
      const frequencyMHz = values[FREQUENCY_VARIABLE_ID] ?? frequencyVariable.value;
      const retuned = { ...built, environment: { ...built.environment, frequencyMHz } };
      const heightM = values[HEIGHT_VARIABLE_ID];
      return heightM === undefined ? retuned : applyHeight(retuned, heightM - heightInZM);
    },
  };
}

import { MAX_SEGMENT_COUNT } from '../../services/model/limits';
import type { ValueRange } from '../../services/units/valueRange';

/** Over three wavelengths at the lowest frequency. */
const MAX_LENGTH_M = 100_000;
const MAX_RADIUS_MM = 5000;
const MAX_COMPONENT_VALUE = 1e9;

export const FIELD_RANGES = {
  coordinate: { minimum: -MAX_LENGTH_M, maximum: MAX_LENGTH_M },
  length: { minimum: 0, excludesMinimum: true, maximum: MAX_LENGTH_M },
  height: { minimum: 0, maximum: MAX_LENGTH_M },
  /** 0 is an insulator. */
  radius: { minimum: 0, maximum: MAX_RADIUS_MM },
  diameter: { minimum: 0, excludesMinimum: true, maximum: 2 * MAX_RADIUS_MM },
  segmentCount: { minimum: 1, maximum: MAX_SEGMENT_COUNT, isInteger: true },
  angle: { minimum: -360, maximum: 360 },
  slope: { minimum: -90, maximum: 90 },
  position: { minimum: 0, maximum: 100 },
  magnitude: { minimum: 0, maximum: MAX_COMPONENT_VALUE },
  reactance: { minimum: -MAX_COMPONENT_VALUE, maximum: MAX_COMPONENT_VALUE },
  refImpedance: { minimum: 0, excludesMinimum: true, maximum: 100_000 },
  permittivity: { minimum: 1, maximum: 100 },
  conductivity: { minimum: 0, maximum: 100 },
  insulationThickness: { minimum: 0, excludesMinimum: true, maximum: 20 },
} satisfies Record<string, ValueRange>;

import { AVERAGE_SOIL } from './soils';
import type { Environment } from './types';

/** The `segments` value of a new wire: automatic, and "tapered at both ends" in MMANA. */
export const AUTOMATIC_SEGMENTATION = -1;

export const DEFAULT_ENVIRONMENT: Environment = {
  frequencyMHz: 14.2,
  groundType: 'free',
  ...AVERAGE_SOIL,
  groundHeightM: 0,
  refImpedanceOhm: 50,
  solverMethod: 'galerkin',
  conductorMaterial: 'copper',
  insulation: null,
  loadsEnabled: true,
  maaSettings: null,
};

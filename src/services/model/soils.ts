import type { Environment } from './types';

export type Soil = Pick<Environment, 'groundPermittivity' | 'groundConductivity'>;

export const AVERAGE_SOIL: Soil = { groundPermittivity: 13, groundConductivity: 0.005 };

/** Ground constants from the ARRL Antenna Book, as tabulated by L. B. Cebik, W4RNL. */
export const SOIL_PRESETS: { name: string; soil: Soil }[] = [
  { name: 'Poor', soil: { groundPermittivity: 13, groundConductivity: 0.002 } },
  { name: 'Average', soil: AVERAGE_SOIL },
  { name: 'Good', soil: { groundPermittivity: 14, groundConductivity: 0.01 } },
  { name: 'Very good', soil: { groundPermittivity: 20, groundConductivity: 0.0303 } },
  { name: 'Sea water', soil: { groundPermittivity: 81, groundConductivity: 5 } },
  { name: 'Fresh water', soil: { groundPermittivity: 80, groundConductivity: 0.001 } },
  { name: 'Dry sand', soil: { groundPermittivity: 10, groundConductivity: 0.002 } },
  { name: 'City', soil: { groundPermittivity: 5, groundConductivity: 0.001 } },
  { name: 'Extremely poor', soil: { groundPermittivity: 3, groundConductivity: 0.001 } },
];

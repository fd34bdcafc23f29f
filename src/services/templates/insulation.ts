import type { Insulation } from '../model/types';
import type { CommonParameters } from './parameterField';

/** Relative permittivity. PVC compounds range from 3 to 4. */
export const INSULATION_PERMITTIVITIES = { pvc: 3.5, polyethylene: 2.3, ptfe: 2.1 };

export function getInsulation(parameters: CommonParameters): Insulation | null {
  const { insulationMaterial, insulationThicknessMm } = parameters;
  if (insulationMaterial === 'bare') return null;
  return {
    thicknessMm: insulationThicknessMm,
    permittivity: INSULATION_PERMITTIVITIES[insulationMaterial],
  };
}

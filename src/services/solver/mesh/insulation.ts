import type { Insulation } from '../../model/types';

/**
 * p = (1 − 1/εr) · ln(b/a), for conductor radius a and outer radius b. An insulated wire behaves as
 * a bare wire of radius a · exp(p) with μ₀p / 2π henries per metre in series (T. T. Wu, 1961).
 */
export function computeInsulationFactor(
  insulation: Insulation | null,
  conductorRadiusM: number,
): number {
  if (insulation === null) return 0;
  const radiusRatio = 1 + insulation.thicknessMm / 1000 / conductorRadiusM;
  return (1 - 1 / insulation.permittivity) * Math.log(radiusRatio);
}

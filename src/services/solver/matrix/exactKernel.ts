import { GAUSS_8_POINT } from '../numerics/gaussLegendre';

/*
 * Between coaxial tubes of radii a₁ and a₂, R² = z² + ρ² with ρ² = a₁² + a₂² − 2a₁a₂·cos φ, where z is
 * the axial offset. These functions are means over φ. All lengths are in m.
 */

/** Beyond this offset, in radii, the mean of ρ² can replace ρ²: the error is below 3·10⁻⁵. */
const FAR_OFFSET_RADII = 9.7;

const COSINES = GAUSS_8_POINT.nodes.map(node => Math.cos(Math.PI * node));
const WEIGHTS = GAUSS_8_POINT.weights;

/** The mean of R. */
export function computeMeanDistanceM(offsetM: number, radius1M: number, radius2M: number): number {
  const meanSquare = offsetM * offsetM + radius1M * radius1M + radius2M * radius2M;
  const product = radius1M * radius2M;
  if (offsetM * offsetM > FAR_OFFSET_RADII * FAR_OFFSET_RADII * product)
    return Math.sqrt(meanSquare);
  let meanM = 0;
  for (let index = 0; index < COSINES.length; index++) {
    meanM += WEIGHTS[index] * Math.sqrt(meanSquare - 2 * product * COSINES[index]);
  }
  return meanM;
}

/**
 * The mean of ∫ dz / R from 0 to offsetM, which is ln((|z| + R) / ρ) with the sign of z. The singular
 * part has a closed form: the mean of ln ρ is ln max(a₁, a₂).
 */
export function integrateExactKernel(offsetM: number, radius1M: number, radius2M: number): number {
  if (offsetM === 0) return 0;
  const distanceM = Math.abs(offsetM);
  const meanSquare = offsetM * offsetM + radius1M * radius1M + radius2M * radius2M;
  const product = radius1M * radius2M;
  const largerRadiusM = radius1M > radius2M ? radius1M : radius2M;
  let mean = 0;
  if (offsetM * offsetM > FAR_OFFSET_RADII * FAR_OFFSET_RADII * product) {
    mean = Math.log((distanceM + Math.sqrt(meanSquare)) / largerRadiusM);
  } else {
    for (let index = 0; index < COSINES.length; index++) {
      const separationM = Math.sqrt(meanSquare - 2 * product * COSINES[index]);
      mean += WEIGHTS[index] * Math.log((distanceM + separationM) / largerRadiusM);
    }
  }
  return offsetM > 0 ? mean : -mean;
}

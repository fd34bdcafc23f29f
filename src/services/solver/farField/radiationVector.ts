import type { FieldVector } from './fieldVector';
import type { Radiator } from './radiators';

/** The currents of one solution, as the series of `Radiator`. */
export interface RadiatingCurrents {
  radiators: Radiator[];
  coefficients: Float64Array;
  wavenumber: number;
}

/**
 * Writes the free-space radiation vector N = Σ I·l·t·exp(jk r·position) toward one direction r and
 * toward −r. The two share every sine and cosine: they are the sum and the difference of the parts of N
 * that are even and odd in r.
 */
export function computeRadiationVectors(
  { radiators, coefficients, wavenumber }: RadiatingCurrents,
  elevationRad: number,
  azimuthRad: number,
  forward: FieldVector,
  backward: FieldVector,
): void {
  const { sin, cos } = Math;
  const cosElevation = cos(elevationRad);
  const cosAzimuth = cos(azimuthRad);
  const sinAzimuth = sin(azimuthRad);
  const unitX = cosElevation * cosAzimuth;
  const unitY = cosElevation * sinAzimuth;
  const unitZ = sin(elevationRad);
  let evenVerticalRe = 0;
  let evenVerticalIm = 0;
  let evenHorizontalRe = 0;
  let evenHorizontalIm = 0;
  let oddVerticalRe = 0;
  let oddVerticalIm = 0;
  let oddHorizontalRe = 0;
  let oddHorizontalIm = 0;

  const radiatorCount = radiators.length;
  for (let index = 0; index < radiatorCount; index++) {
    const { x, y, z, directionX, directionY, directionZ, startOffset, endOffset } =
      radiators[index];
    const radial = directionX * cosAzimuth + directionY * sinAzimuth;
    const axial = radial * cosElevation + directionZ * unitZ;
    const vertical = radial * unitZ - directionZ * cosElevation;
    const horizontal = directionY * cosAzimuth - directionX * sinAzimuth;

    // Horner's rule in u², for the even and the odd powers of F(u).
    const axialSquared = axial * axial;
    let offset = endOffset - 1;
    let oddSeriesIm = coefficients[offset];
    let oddSeriesRe = coefficients[--offset];
    let evenSeriesIm = coefficients[--offset];
    let evenSeriesRe = coefficients[--offset];
    while (offset > startOffset) {
      oddSeriesIm = oddSeriesIm * axialSquared + coefficients[--offset];
      oddSeriesRe = oddSeriesRe * axialSquared + coefficients[--offset];
      evenSeriesIm = evenSeriesIm * axialSquared + coefficients[--offset];
      evenSeriesRe = evenSeriesRe * axialSquared + coefficients[--offset];
    }
    oddSeriesRe *= axial;
    oddSeriesIm *= axial;

    const phaseRad = wavenumber * (x * unitX + y * unitY + z * unitZ);
    const cosine = cos(phaseRad);
    const sine = sin(phaseRad);
    const evenRe = cosine * evenSeriesRe - sine * oddSeriesIm;
    const evenIm = cosine * evenSeriesIm + sine * oddSeriesRe;
    const oddRe = cosine * oddSeriesRe - sine * evenSeriesIm;
    const oddIm = cosine * oddSeriesIm + sine * evenSeriesRe;
    evenVerticalRe += vertical * evenRe;
    evenVerticalIm += vertical * evenIm;
    evenHorizontalRe += horizontal * evenRe;
    evenHorizontalIm += horizontal * evenIm;
    oddVerticalRe += vertical * oddRe;
    oddVerticalIm += vertical * oddIm;
    oddHorizontalRe += horizontal * oddRe;
    oddHorizontalIm += horizontal * oddIm;
  }

  forward.verticalRe = evenVerticalRe + oddVerticalRe;
  forward.verticalIm = evenVerticalIm + oddVerticalIm;
  forward.horizontalRe = evenHorizontalRe + oddHorizontalRe;
  forward.horizontalIm = evenHorizontalIm + oddHorizontalIm;
  // Toward −r, the unit vector θ is the same and φ is reversed.
  backward.verticalRe = evenVerticalRe - oddVerticalRe;
  backward.verticalIm = evenVerticalIm - oddVerticalIm;
  backward.horizontalRe = oddHorizontalRe - evenHorizontalRe;
  backward.horizontalIm = oddHorizontalIm - evenHorizontalIm;
}

import { computeAlignment, getAxisPoint, type Segment } from '../mesh/mesh';
import { type ComplexVector, createComplexVector } from '../numerics/complexVector';
import type { CouplingRow, CouplingTerm } from './coupling';
import { computePotentials } from './mininecPotential';

/**
 * MININEC3's value of η / 4π, which is 0.14% too large. The difference shows beside a load: a coil
 * of 4 kΩ that MMANA finds resonant would read 5 Ω off with the true value.
 */
const MININEC_SCALE_OHM = 2 * Math.PI * 4.77783352;

/** The potentials seen from the three points of a test segment: per half, but per segment in `middle`. */
interface Potentials {
  start: ComplexVector;
  middle: ComplexVector;
  end: ComplexVector;
}

function addImpedances(
  { startHalf, endHalf }: CouplingRow,
  { start, middle, end }: Potentials,
  test: Segment,
  sources: Segment[],
  wavenumber: number,
  scaleOhm: number,
): void {
  for (let index = 0; index < sources.length; index++) {
    const source = sources[index];
    const vectorFactor =
      (scaleOhm * wavenumber * test.lengthM * computeAlignment(test, source)) / 2;
    const scalarFactor = scaleOhm / (wavenumber * source.lengthM);
    const half1 = 2 * index;
    const half2 = half1 + 1;
    const scalarRe = -scalarFactor * middle.im[index];
    const scalarIm = scalarFactor * middle.re[index];
    startHalf.re[half1] += -vectorFactor * start.im[half1] - scalarRe;
    startHalf.im[half1] += vectorFactor * start.re[half1] - scalarIm;
    startHalf.re[half2] += -vectorFactor * start.im[half2] + scalarRe;
    startHalf.im[half2] += vectorFactor * start.re[half2] + scalarIm;
    endHalf.re[half1] += -vectorFactor * end.im[half1] + scalarRe;
    endHalf.im[half1] += vectorFactor * end.re[half1] + scalarIm;
    endHalf.re[half2] += -vectorFactor * end.im[half2] - scalarRe;
    endHalf.im[half2] += vectorFactor * end.re[half2] - scalarIm;
  }
}

/**
 * MININEC3's one-point testing rule. Between half u of segment i and half v of segment j:
 *
 *   z = sign · (jη/4π) · (k·(Δ_i/2)·(t_i·t_j)·ψ_v(vertex of u) − s_u·s_v·ψ_j(midpoint of i) / (k·Δ_j))
 *
 * Δ is the length, t the direction, and s is −1 for a start half and +1 for an end half.
 * The matrix is not symmetric, so every row covers all of `sources`.
 */
export function createPointMatchingTerm(
  tests: Segment[],
  sources: Segment[],
  wavenumber: number,
  sign: number,
): CouplingTerm {
  const createPotentials = (): ComplexVector => createComplexVector(2 * sources.length);
  let potentials = {
    start: createPotentials(),
    middle: createPotentials(),
    end: createPotentials(),
  };
  let previousEndVertex = -1;
  return row => {
    const test = tests[row.testIndex];
    // Along a wire, a segment starts where the previous one ended.
    potentials = { start: potentials.end, middle: potentials.middle, end: potentials.start };
    const halfLengthM = test.lengthM / 2;
    if (test.startVertex !== previousEndVertex) {
      computePotentials(potentials.start, getAxisPoint(test, -halfLengthM), sources, 2, wavenumber);
    }
    previousEndVertex = test.endVertex;
    computePotentials(potentials.middle, getAxisPoint(test, 0), sources, 1, wavenumber);
    computePotentials(potentials.end, getAxisPoint(test, halfLengthM), sources, 2, wavenumber);
    addImpedances(row, potentials, test, sources, wavenumber, sign * MININEC_SCALE_OHM);
  };
}

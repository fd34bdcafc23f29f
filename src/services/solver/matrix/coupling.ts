import type { SolverMethod } from '../../model/types';
import type { Segment } from '../mesh/mesh';
import type { ComplexVector } from '../numerics/complexVector';
import { FREE_SPACE_IMPEDANCE_OHM } from '../physicalConstants';

/** η / 4π: every mutual impedance is j times this times a dimensionless integral. */
export const COUPLING_SCALE_OHM = FREE_SPACE_IMPEDANCE_OHM / (4 * Math.PI);

/** The mutual impedances in Ω between the two halves of one test segment and each source half. */
export interface CouplingRow {
  testIndex: number;
  /** The source segments to evaluate are the first sourceCount of sourceIndices. */
  sourceIndices: number[];
  sourceCount: number;
  /** Indexed by source half. */
  startHalf: ComplexVector;
  endHalf: ComplexVector;
}

/** Adds one part of the field, such as the direct wave or its image, at one frequency. */
export type CouplingTerm = (row: CouplingRow) => void;

/**
 * The effective length of each half of each segment. In `galerkin` it is (Δ/2)·sin(kΔ/2)/(kΔ/2): the
 * factor is the mean of a standing wave over a pulse, and removes a frequency error of 0.4% at λ/20.
 * It stops falling at Δ = λ/2, beyond which a mesh is meaningless but must stay solvable.
 */
export function computeHalfLengthsM(
  segments: Segment[],
  method: SolverMethod,
  wavenumber: number,
): number[] {
  const { min, sin, PI } = Math;
  if (method === 'pointMatching') return segments.map(({ lengthM }) => lengthM / 2);
  return segments.map(({ lengthM }) => {
    const phaseRad = min(wavenumber * lengthM, PI) / 2;
    return ((lengthM / 2) * sin(phaseRad)) / phaseRad;
  });
}

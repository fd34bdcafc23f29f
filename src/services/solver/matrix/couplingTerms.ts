import type { Environment } from '../../model/types';
import { computeImageFactor, computeSoilPermittivity } from '../ground/soil';
import { createSommerfeldTerm } from '../ground/sommerfeldCoupling';
import { createImageSegments, type Mesh } from '../mesh/mesh';
import type { ProgressCallback } from '../progress';
import type { CouplingTerm } from './coupling';
import { createGalerkinTerm, SegmentPairs } from './galerkinCoupling';
import { createPointMatchingTerm } from './pointMatchingCoupling';

/**
 * Whether the soil acts on the currents. It does not in MININEC3, nor when a wire touches the ground,
 * because a thin-wire model has no defined connection to lossy earth.
 */
export function usesSommerfeldGround({ vertices }: Mesh, environment: Environment): boolean {
  return (
    environment.groundType === 'real' &&
    environment.solverMethod === 'galerkin' &&
    !vertices.some(vertex => vertex.isGrounded)
  );
}

/** The approximate times on Hermes of creating the terms and of filling a matrix, for pacing progress. */
export function estimateFillTimesUs(
  mesh: Mesh,
  environment: Environment,
  testCount: number,
): { setupUs: number; fillUs: number } {
  const hasSommerfeld = usesSommerfeldGround(mesh, environment);
  const termCount = (environment.groundType === 'free' ? 1 : 2) + (hasSommerfeld ? 2 : 0);
  const pairTimeUs = environment.solverMethod === 'galerkin' ? 0.55 : 2;
  // In a wire grid, each segment is near to dozens of others.
  const junctionCount = mesh.vertices.filter(({ halves }) => halves.length > 2).length;
  const rowTimeUs =
    pairTimeUs * termCount * mesh.segments.length + Math.min(2 * junctionCount, 600);
  return {
    setupUs: hasSommerfeld ? 10_000 : 0,
    fillUs: testCount * rowTimeUs,
  };
}

/** Returns the terms whose sum is the mutual impedance at one wavenumber. */
export type CouplingTermFactory = (
  wavenumber: number,
  onProgress: ProgressCallback,
) => CouplingTerm[];

export function createCouplingTermFactory(
  mesh: Mesh,
  environment: Environment,
): CouplingTermFactory {
  const { segments } = mesh;
  const hasGround = environment.groundType !== 'free';
  const images = hasGround ? createImageSegments(mesh) : [];

  if (environment.solverMethod === 'pointMatching') {
    return wavenumber => {
      const direct = createPointMatchingTerm(segments, segments, wavenumber, 1);
      if (!hasGround) return [direct];
      return [direct, createPointMatchingTerm(segments, images, wavenumber, -1)];
    };
  }

  const directPairs = new SegmentPairs(segments, segments);
  const imagePairs = new SegmentPairs(segments, images);
  return (wavenumber, onProgress) => {
    const direct = createGalerkinTerm(directPairs, wavenumber, { re: 1, im: 0 });
    if (!hasGround) return [direct];
    if (!usesSommerfeldGround(mesh, environment)) {
      return [direct, createGalerkinTerm(imagePairs, wavenumber, { re: -1, im: 0 })];
    }
    const permittivity = computeSoilPermittivity(environment, wavenumber);
    return [
      direct,
      createGalerkinTerm(imagePairs, wavenumber, computeImageFactor(permittivity).neg()),
      createSommerfeldTerm(segments, wavenumber, permittivity, onProgress),
    ];
  };
}

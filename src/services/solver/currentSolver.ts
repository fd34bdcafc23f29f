import type { Model } from '../model/types';
import { type ComplexMatrix, createComplexMatrix, getLeadingBlock } from './linear/complexMatrix';
import { estimateSolveTimeUs, solveLinearSystem } from './linear/solveLinearSystem';
import { assembleMatrix } from './matrix/assembleMatrix';
import {
  type CouplingTermFactory,
  createCouplingTermFactory,
  estimateFillTimesUs,
} from './matrix/couplingTerms';
import { computeSeriesImpedances } from './matrix/seriesImpedances';
import {
  addBasisCurrents,
  type Basis,
  createBasis,
  isParityExcited,
  listParities,
  projectOntoBasis,
} from './mesh/basis';
import { buildMesh } from './mesh/buildMesh';
import type { Mesh } from './mesh/mesh';
import { findMirrors, type Mirror } from './mesh/mirrorSymmetry';
import { orderByPosition } from './mesh/spatialOrder';
import {
  computeEuclideanNorm,
  concatenateVectors,
  type ComplexVector,
  createComplexVector,
} from './numerics/complexVector';
import { computeWavenumber } from './physicalConstants';
import { type ProgressCallback, splitProgress } from './progress';
import { SolverError } from './solverError';
import { computeHalfVoltages } from './sources';

/** The methods that save time without changing the result. Tests turn them off to compare. */
interface FastPaths {
  usesSymmetry: boolean;
  usesIteration: boolean;
}

const ALL_FAST_PATHS: FastPaths = { usesSymmetry: true, usesIteration: true };

/** Excitation below this fraction of the total is rounding error in a source's phase. */
const MIN_RELATIVE_EXCITATION = 1e-12;

/** The currents of one parity, which are independent of those of the other parities. */
interface LinearSystem {
  basis: Basis;
  voltages: ComplexVector;
}

function findModelMirrors(mesh: Mesh, model: Model): Mirror[] {
  const { frequencyMHz, groundType } = model.environment;
  // Two loads that are equal at two unrelated frequencies are the same load.
  const seriesImpedances = [frequencyMHz, frequencyMHz / Math.E].map(testFrequencyMHz =>
    computeSeriesImpedances(mesh, model, testFrequencyMHz),
  );
  return findMirrors(mesh, groundType !== 'free', seriesImpedances);
}

function createExcitedSystems(
  mesh: Mesh,
  model: Model,
  mirrors: Mirror[],
  onProgress: ProgressCallback,
): LinearSystem[] {
  const halfVoltages = computeHalfVoltages(mesh, model.geometry.sources);
  const minNorm = MIN_RELATIVE_EXCITATION * computeEuclideanNorm(halfVoltages);
  return listParities(mirrors.length)
    .filter(parities => isParityExcited(mesh, mirrors, parities, halfVoltages, minNorm))
    .map((parities, index, { length }) => {
      onProgress(index / length);
      const basis = createBasis(mesh, mirrors, parities);
      return { basis, voltages: projectOntoBasis(basis, halfVoltages) };
    });
}

/**
 * Solves Z·I = V for a valid model at any frequency up to `environment.frequencyMHz`, for which it is
 * meshed. It holds the matrix, so its lifetime should not exceed one job.
 */
export class CurrentSolver {
  readonly mesh: Mesh;
  /** V in volts for the basis functions of every system, in the order of `solveAmplitudes`. */
  readonly voltages: ComplexVector;
  /** The approximate time of one `solveAmplitudes` on Hermes. */
  readonly estimatedTimeUs: number;
  private readonly systems: LinearSystem[];
  private readonly createTerms: CouplingTermFactory;
  private readonly matrix: ComplexMatrix;
  /** Of creating the terms, then of filling and solving each system. */
  private readonly stageTimesUs: number[];

  constructor(
    readonly model: Model,
    onProgress: ProgressCallback,
    private readonly fastPaths = ALL_FAST_PATHS,
  ) {
    const { environment } = model;
    onProgress(0);
    this.mesh = buildMesh(model);
    onProgress(0);
    const mirrors = fastPaths.usesSymmetry ? findModelMirrors(this.mesh, model) : [];
    this.systems = createExcitedSystems(this.mesh, model, mirrors, onProgress);
    // Sources that cancel each other leave nothing to solve.
    if (this.systems.length === 0)
      throw new SolverError({ code: 'invalidModel', errors: [{ code: 'noExcitation' }] });
    this.voltages = concatenateVectors(this.systems.map(system => system.voltages));
    this.createTerms = createCouplingTermFactory(this.mesh, environment);

    const sizes = this.systems.map(({ basis }) => basis.functionCount);
    const { setupUs, fillUs } = estimateFillTimesUs(
      this.mesh,
      environment,
      this.systems[0].basis.orbits.length,
    );
    this.stageTimesUs = [setupUs, ...sizes.flatMap(size => [fillUs, estimateSolveTimeUs(size)])];
    this.estimatedTimeUs = this.stageTimesUs.reduce((totalUs, timeUs) => totalUs + timeUs);
    this.matrix = createComplexMatrix(
      Math.max(...sizes),
      environment.solverMethod === 'galerkin',
      onProgress,
    );
  }

  /** The peak current in A of each basis function. */
  solveAmplitudes(frequencyMHz: number, onProgress: ProgressCallback): ComplexVector {
    const onStageProgress = splitProgress(onProgress, this.stageTimesUs);
    const terms = this.createTerms(computeWavenumber(frequencyMHz), onStageProgress[0]);
    const seriesImpedances = computeSeriesImpedances(this.mesh, this.model, frequencyMHz);
    const solutions = this.systems.map(({ basis, voltages }, index) => {
      const matrix = getLeadingBlock(this.matrix, basis.functionCount);
      assembleMatrix(matrix, basis, terms, seriesImpedances, onStageProgress[2 * index + 1]);
      const getSpatialOrder = this.fastPaths.usesIteration
        ? () => orderByPosition(this.mesh.segments, basis)
        : null;
      return solveLinearSystem(matrix, voltages, getSpatialOrder, onStageProgress[2 * index + 2]);
    });
    return concatenateVectors(solutions);
  }

  /** The peak current in A on each half. */
  expandAmplitudes(amplitudes: ComplexVector): ComplexVector {
    const currents = createComplexVector(2 * this.mesh.segments.length);
    let offset = 0;
    this.systems.forEach(({ basis }) => {
      addBasisCurrents(currents, basis, amplitudes, offset);
      offset += basis.functionCount;
    });
    return currents;
  }
}

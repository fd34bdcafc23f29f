import type { Model } from '../model/types';
import { type ComplexMatrix, createComplexMatrix, getLeadingBlock } from './linear/complexMatrix';
import { factorMatrix, solveFactored } from './linear/directSolver';
import { assembleMatrix } from './matrix/assembleMatrix';
import { type CouplingTermFactory, createCouplingTermFactory } from './matrix/couplingTerms';
import { computeSeriesImpedances } from './matrix/seriesImpedances';
import {
  addBasisCurrents,
  type Basis,
  createBasis,
  listParities,
  projectOntoBasis,
} from './mesh/basis';
import { buildMesh } from './mesh/buildMesh';
import type { Mesh } from './mesh/mesh';
import { findMirrors, type Mirror } from './mesh/mirrorSymmetry';
import {
  computeEuclideanNorm,
  type ComplexVector,
  createComplexVector,
} from './numerics/complexVector';
import { computeWavenumber } from './physicalConstants';
import { type ProgressCallback, splitProgress } from './progress';
import { computeHalfVoltages } from './sources';

/** The methods that save time without changing the result. Tests turn them off to compare. */
export interface FastPaths {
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

function createExcitedSystems(mesh: Mesh, model: Model, mirrors: Mirror[]): LinearSystem[] {
  const halfVoltages = computeHalfVoltages(mesh, model.geometry.sources);
  const minNorm = MIN_RELATIVE_EXCITATION * computeEuclideanNorm(halfVoltages);
  return listParities(mirrors.length)
    .map(parities => {
      const basis = createBasis(mesh, mirrors, parities);
      return { basis, voltages: projectOntoBasis(basis, halfVoltages) };
    })
    .filter(({ voltages }) => computeEuclideanNorm(voltages) > minNorm);
}

/**
 * Solves Z·I = V for a valid model at any frequency up to `environment.frequencyMHz`, for which it is
 * meshed. It holds the matrix, so its lifetime should not exceed one job.
 */
export class CurrentSolver {
  readonly mesh: Mesh;
  private readonly systems: LinearSystem[];
  private readonly createTerms: CouplingTermFactory;
  private readonly matrix: ComplexMatrix;

  constructor(
    readonly model: Model,
    private readonly fastPaths = ALL_FAST_PATHS,
  ) {
    this.mesh = buildMesh(model);
    const mirrors = fastPaths.usesSymmetry ? findModelMirrors(this.mesh, model) : [];
    this.systems = createExcitedSystems(this.mesh, model, mirrors);
    this.createTerms = createCouplingTermFactory(this.mesh, model.environment);
    const size = Math.max(0, ...this.systems.map(({ basis }) => basis.functionCount));
    this.matrix = createComplexMatrix(size, model.environment.solverMethod === 'galerkin');
  }

  /** The peak current in A on each half. */
  solveCurrents(frequencyMHz: number, onProgress: ProgressCallback): ComplexVector {
    const { mesh, model, systems } = this;
    const [onTermProgress, onFill, onSolve] = splitProgress(onProgress, [1, 10, 10]);
    const terms = this.createTerms(computeWavenumber(frequencyMHz), onTermProgress);
    const seriesImpedances = computeSeriesImpedances(mesh, model, frequencyMHz);
    const currents = createComplexVector(2 * mesh.segments.length);
    for (const { basis, voltages } of systems) {
      const matrix = getLeadingBlock(this.matrix, basis.functionCount);
      assembleMatrix(matrix, basis, terms, seriesImpedances, onFill);
      const amplitudes = { re: voltages.re.slice(), im: voltages.im.slice() };
      solveFactored(factorMatrix(matrix, onSolve), amplitudes, onSolve);
      addBasisCurrents(currents, basis, amplitudes);
    }
    return currents;
  }
}

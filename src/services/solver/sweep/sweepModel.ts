import type { Model } from '../../model/types';
import { computeNorm } from '../../model/vector';
import { CurrentSolver } from '../currentSolver';
import {
  createFarFieldGeometry,
  estimateRayTimeUs,
  FarField,
  type FarFieldGeometry,
} from '../farField/farField';
import { computePeakGains } from '../farField/gain';
import { computeRadiatedPowerW } from '../farField/radiatedPower';
import type { JobControl } from '../jobControl';
import type { ComplexVector } from '../numerics/complexVector';
import { computeWavenumber } from '../physicalConstants';
import { computePowerBudget } from '../powerBudget';
import { ProgressReporter } from '../progress';
import type { SolveProgress, SweepPoint } from '../resultTypes';
import { computeSourceImpedances } from '../sources';
import { throwIfInvalid } from '../validation/validateModel';
import { sweepAdaptively, type SweepProblem } from './adaptiveSweep';
import { PeakTracker } from './peakTracker';

const POINTS_PER_PUBLICATION = 8;

/* Typical counts, which only pace the progress. */
const BASE_SOLVE_COUNT = 6;
const SOLVES_PER_RAD = 2;
const MIN_REMAINING_SOLVE_COUNT = 2;
const RAYS_PER_POINT = 30;

class Sweep implements SweepProblem {
  readonly voltages: ComplexVector;
  /** By point index. It has gaps until the sweep ends, because direct solutions come first. */
  readonly points: SweepPoint[] = [];
  private readonly geometry: FarFieldGeometry;
  private readonly peakTracker = new PeakTracker();
  private solveCount = 0;
  private completedCount = 0;

  constructor(
    private readonly solver: CurrentSolver,
    readonly frequenciesMHz: number[],
    private readonly hasGain: boolean,
    private readonly reporter: ProgressReporter,
  ) {
    this.voltages = solver.voltages;
    this.geometry = createFarFieldGeometry(solver.mesh.segments, solver.model.environment);
  }

  solveDirectly(pointIndex: number): ComplexVector {
    const { solver } = this;
    const remainingTimeUs =
      this.estimateRemainingSolveCount() * solver.estimatedTimeUs +
      this.estimateRemainingPointTimeUs();
    const onProgress = this.reporter.startTask(solver.estimatedTimeUs / remainingTimeUs);
    const solution = solver.solveAmplitudes(this.frequenciesMHz[pointIndex], onProgress);
    this.solveCount++;
    this.points[pointIndex] = this.createPoint(pointIndex, solver.expandAmplitudes(solution));
    this.publishPoints();
    return solution;
  }

  onSolution(pointIndex: number, solution: ComplexVector): void {
    const remainingCount = this.frequenciesMHz.length - this.completedCount++;
    const onProgress = this.reporter.startTask(1 / remainingCount);
    const currents = this.solver.expandAmplitudes(solution);
    const point = this.createPoint(pointIndex, currents);
    this.points[pointIndex] = point;
    if (pointIndex % POINTS_PER_PUBLICATION === 0) this.publishPoints();
    onProgress(0);
    if (!this.hasGain) return;

    const { mesh, model } = this.solver;
    const farField = new FarField(
      this.geometry,
      currents,
      point.frequencyMHz,
      this.reporter.control,
    );
    const { inputW } = computePowerBudget(mesh, model, currents, point.frequencyMHz, () =>
      computeRadiatedPowerW(farField, onProgress),
    );
    this.peakTracker.addPoint(
      {
        farField,
        solution,
        onPeak: peak =>
          (this.points[pointIndex] = { ...point, ...computePeakGains(farField, peak, inputW) }),
      },
      remainingCount === 1,
      onProgress,
    );
  }

  private publishPoints(): void {
    this.reporter.sweepPoints = this.points.filter(point => point !== undefined);
  }

  private createPoint(pointIndex: number, currents: ComplexVector): SweepPoint {
    const { zR, zX, swr } = computeSourceImpedances(
      this.solver.mesh,
      this.solver.model,
      currents,
    )[0];
    return {
      frequencyMHz: this.frequenciesMHz[pointIndex],
      zR,
      zX,
      swr,
      gainDbi: null,
      fbDb: null,
    };
  }

  /** The number of resonances in a band grows with the change in the antenna's electrical size. */
  private estimateRemainingSolveCount(): number {
    const { frequenciesMHz, solveCount } = this;
    const spanMHz = frequenciesMHz[frequenciesMHz.length - 1] - frequenciesMHz[0];
    const sizeChangeRad = computeWavenumber(spanMHz) * computeNorm(this.geometry.bounds.size);
    const expectedCount = BASE_SOLVE_COUNT + SOLVES_PER_RAD * sizeChangeRad;
    const remainingCount = Math.max(
      expectedCount - solveCount,
      MIN_REMAINING_SOLVE_COUNT,
      solveCount / 4,
    );
    return Math.min(remainingCount, frequenciesMHz.length - solveCount);
  }

  private estimateRemainingPointTimeUs(): number {
    const pointTimeUs = this.hasGain ? RAYS_PER_POINT * estimateRayTimeUs(this.geometry) : 0;
    return (
      (this.frequenciesMHz.length - this.completedCount) *
      (pointTimeUs + this.solver.mesh.segments.length)
    );
  }
}

/**
 * The points at frequenciesMHz, in the order given, all on the mesh for `environment.frequencyMHz`.
 * That frequency must be the highest of them.
 */
export function sweepModel(
  model: Model,
  frequenciesMHz: number[],
  hasGain: boolean,
  control: JobControl<SolveProgress>,
): SweepPoint[] {
  throwIfInvalid(model, frequenciesMHz);
  const ascendingMHz = Array.from(new Set(frequenciesMHz)).sort((first, second) => first - second);
  const reporter = new ProgressReporter(control);
  const sweep = new Sweep(
    new CurrentSolver(model, reporter.startTask(0)),
    ascendingMHz,
    hasGain,
    reporter,
  );
  sweepAdaptively(sweep);
  return frequenciesMHz.map(frequencyMHz => sweep.points[ascendingMHz.indexOf(frequencyMHz)]);
}

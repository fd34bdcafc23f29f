import type { Model } from '../../model/types';
import { CurrentSolver } from '../currentSolver';
import { createFarFieldGeometry, FarField } from '../farField/farField';
import { computePeakGains } from '../farField/gain';
import { findPeak } from '../farField/peakSearch';
import { type JobControl, throwIfCancelled } from '../jobControl';
import type { SolveProgress, SweepPoint } from '../resultTypes';
import { computeInputPowerW, computeSourceImpedances } from '../sources';
import { throwIfInvalid } from '../validation/validateModel';

export function sweepModel(
  model: Model,
  frequenciesMHz: number[],
  hasGain: boolean,
  control: JobControl<SolveProgress>,
): SweepPoint[] {
  throwIfInvalid(model, frequenciesMHz);
  const solver = new CurrentSolver(model);
  const { mesh } = solver;
  const geometry = createFarFieldGeometry(mesh.segments, model.environment);
  const sweepPoints: SweepPoint[] = [];
  for (const frequencyMHz of frequenciesMHz) {
    const onProgress = (): void => throwIfCancelled(control);
    const currents = solver.solveCurrents(frequencyMHz, onProgress);
    const farField = new FarField(geometry, currents, frequencyMHz);
    const inputPowerW = computeInputPowerW(mesh, model.geometry.sources, currents);
    const gains = hasGain
      ? computePeakGains(farField, findPeak(farField, onProgress), inputPowerW)
      : { gainDbi: null, fbDb: null };
    sweepPoints.push({
      frequencyMHz,
      ...computeSourceImpedances(mesh, model, currents)[0],
      ...gains,
    });
    control.reportProgress({
      fraction: sweepPoints.length / frequenciesMHz.length,
      sweepPoints: sweepPoints.slice(),
    });
  }
  return sweepPoints;
}

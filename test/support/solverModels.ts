import { readFileSync } from 'node:fs';
import { importMaa } from '../../src/services/formats/maa/importMaa';
import { SPEED_OF_LIGHT_M_PER_S } from '../../src/services/model/wavelength';
import { analyzeModel } from '../../src/services/solver/analyzeModel';
import { CurrentSolver } from '../../src/services/solver/currentSolver';
import { createFarFieldGeometry, FarField } from '../../src/services/solver/farField/farField';
import { computePeakGains } from '../../src/services/solver/farField/gain';
import { findPeak } from '../../src/services/solver/farField/peakSearch';
import { NO_OP_CONTROL } from '../../src/services/solver/jobControl';
import { computeInputPowerW, computeSourceImpedances } from '../../src/services/solver/sources';
import { buildModel, buildSource } from './editorModels';

/** The frequency at which λ is 1 m, so that coordinates are in wavelengths. */
const UNIT_WAVELENGTH_MHZ = SPEED_OF_LIGHT_M_PER_S / 1e6;

export const NO_FAST_PATHS = { usesSymmetry: false, usesIteration: false };

export function ignoreProgress() {}

/** By default lossless, at λ = 1 m, with a source at the centre of the first wire. */
export function buildIdealModel(rows, options = {}) {
  return buildModel(rows, {
    sources: [buildSource(0)],
    conductorMaterial: 'lossless',
    frequencyMHz: UNIT_WAVELENGTH_MHZ,
    ...options,
  });
}

/** A wire along Y, centred on the origin. */
export function buildDipoleRow(lengthM, fields = {}) {
  return [0, -lengthM / 2, 0, 0, lengthM / 2, 0, fields];
}

export function buildResistor(wireIndex, positionPct, resistanceOhm) {
  return { type: 'RX', wireIndex, positionPct, r: resistanceOhm, x: 0 };
}

export function changeEnvironment(model, changes) {
  return { geometry: model.geometry, environment: { ...model.environment, ...changes } };
}

export function changeGeometry(model, changes) {
  return { geometry: { ...model.geometry, ...changes }, environment: model.environment };
}

export function importReferenceModel(name) {
  return importMaa(readFileSync(`test/fixtures/reference/${name}.maa`), name).draft;
}

export function runAnalysis(model, patternDetail = 'none') {
  return analyzeModel(model, patternDetail, NO_OP_CONTROL);
}

/** One solution on the model's own mesh, without the sweep's interpolation or lobe tracking. */
export function solvePoint(solver, frequencyMHz) {
  const { mesh, model } = solver;
  const currents = solver.expandAmplitudes(solver.solveAmplitudes(frequencyMHz, ignoreProgress));
  const geometry = createFarFieldGeometry(mesh.segments, model.environment);
  const farField = new FarField(geometry, currents, frequencyMHz, NO_OP_CONTROL);
  const inputPowerW = computeInputPowerW(mesh, model.geometry.sources, currents);
  return {
    ...computeSourceImpedances(mesh, model, currents)[0],
    ...computePeakGains(farField, findPeak(farField, ignoreProgress), inputPowerW),
    ...{ mesh, currents, farField, inputPowerW, unknownCount: solver.voltages.re.length },
  };
}

export function solveOnce(model, fastPaths = undefined) {
  return solvePoint(
    new CurrentSolver(model, ignoreProgress, fastPaths),
    model.environment.frequencyMHz,
  );
}

export function computeImpedanceErrorOhm({ zR, zX }, expectedR, expectedX) {
  return Math.hypot(zR - expectedR, zX - expectedX);
}

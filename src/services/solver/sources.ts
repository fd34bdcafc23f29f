import type { Model, Source } from '../model/types';
import { computeSwr } from '../rf/swr';
import type { Mesh } from './mesh/mesh';
import {
  type ComplexValue,
  type ComplexVector,
  createComplexVector,
} from './numerics/complexVector';
import type { SourceImpedance } from './resultTypes';
import { SolverError } from './solverError';

function getVoltage({ voltage, phaseDeg }: Source): ComplexValue {
  const phaseRad = (phaseDeg * Math.PI) / 180;
  return { re: voltage * Math.cos(phaseRad), im: voltage * Math.sin(phaseRad) };
}

/** The peak voltage in V in series with each half. */
export function computeHalfVoltages(mesh: Mesh, sources: Source[]): ComplexVector {
  const voltages = createComplexVector(2 * mesh.segments.length);
  sources.forEach((source, index) => {
    const { re, im } = getVoltage(source);
    voltages.re[mesh.sourceHalves[index]] += re;
    voltages.im[mesh.sourceHalves[index]] += im;
  });
  return voltages;
}

/** Z = V / I at each source. */
export function computeSourceImpedances(
  mesh: Mesh,
  { geometry, environment }: Model,
  currents: ComplexVector,
): SourceImpedance[] {
  return geometry.sources.map((source, index) => {
    const voltage = getVoltage(source);
    const re = currents.re[mesh.sourceHalves[index]];
    const im = currents.im[mesh.sourceHalves[index]];
    const zR = (voltage.re * re + voltage.im * im) / (re * re + im * im);
    const zX = (voltage.im * re - voltage.re * im) / (re * re + im * im);
    if (!Number.isFinite(zR + zX)) throw new SolverError({ code: 'singularMatrix' });
    return { zR, zX, swr: computeSwr({ zR, zX }, environment.refImpedanceOhm) };
  });
}

/** Σ Re(V · conj(I)) / 2 over the sources. */
export function computeInputPowerW(mesh: Mesh, sources: Source[], currents: ComplexVector): number {
  return sources.reduce((powerW, source, index) => {
    const { re, im } = getVoltage(source);
    const half = mesh.sourceHalves[index];
    return powerW + (re * currents.re[half] + im * currents.im[half]) / 2;
  }, 0);
}

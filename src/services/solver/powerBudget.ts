import type { Model } from '../model/types';
import { getWavelengthM } from '../model/wavelength';
import { computeLoadImpedance } from '../rf/loadImpedance';
import { usesSommerfeldGround } from './matrix/couplingTerms';
import { computeWireImpedances } from './matrix/seriesImpedances';
import { getSegmentIndex, type Mesh } from './mesh/mesh';
import { getEnabledLoads } from './mesh/wirePositions';
import type { ComplexVector } from './numerics/complexVector';
import { computeWavenumber } from './physicalConstants';
import type { PowerSplit } from './resultTypes';
import { computeInputPowerW } from './sources';

export interface PowerBudget {
  /** The power that gain is relative to. */
  inputW: number;
  wireLossW: number;
  loadLossW: number;
}

/** Horizontal current below this height is largely cancelled by a perfect image, but not by soil. */
const LOW_WIRE_WAVELENGTHS = 0.15;
const MIN_LOW_CURRENT_SHARE = 0.25;

/** Each loss is Σ |I|²R / 2. */
function computeLosses(
  mesh: Mesh,
  model: Model,
  { re, im }: ComplexVector,
  frequencyMHz: number,
): Omit<PowerBudget, 'inputW'> {
  const resistancesOhm = computeWireImpedances(
    mesh,
    model.environment,
    computeWavenumber(frequencyMHz),
  ).re;
  let wireLossW = 0;
  for (let half = re.length - 1; half >= 0; half--) {
    const currentRe = re[half];
    const currentIm = im[half];
    wireLossW += ((currentRe * currentRe + currentIm * currentIm) * resistancesOhm[half]) / 2;
  }
  const loadLossW = getEnabledLoads(model).reduce((sumW, load, index) => {
    const half = mesh.loadHalves[index];
    return (
      sumW + ((re[half] ** 2 + im[half] ** 2) * computeLoadImpedance(load, frequencyMHz).re) / 2
    );
  }, 0);
  return { wireLossW, loadLossW };
}

/** Whether perfect-ground currents could radiate more over real soil than the sources supply. */
function canRadiateExcess(
  mesh: Mesh,
  { environment }: Model,
  { re, im }: ComplexVector,
  frequencyMHz: number,
): boolean {
  // `pointMatching` keeps the excess, because MMANA shows it.
  if (environment.groundType !== 'real' || environment.solverMethod !== 'galerkin') return false;
  if (usesSommerfeldGround(mesh, environment)) return false;
  const lowHeightM = LOW_WIRE_WAVELENGTHS * getWavelengthM(frequencyMHz);
  let totalMoment = 0;
  let lowMoment = 0;
  for (let half = 0; half < re.length; half++) {
    const { z, directionX, directionY, lengthM } = mesh.segments[getSegmentIndex(half)];
    const moment = Math.hypot(re[half], im[half]) * lengthM;
    totalMoment += moment;
    if (z < lowHeightM) lowMoment += moment * Math.hypot(directionX, directionY);
  }
  return lowMoment > MIN_LOW_CURRENT_SHARE * totalMoment;
}

/**
 * Input power and losses. In two cases the input is raised to the losses plus getRadiatedPowerW(), so that
 * gain never exceeds directivity: a low grounded antenna over real soil, and a solution in which rounding
 * or a coarse `pointMatching` mesh leaves no power to radiate.
 */
export function computePowerBudget(
  mesh: Mesh,
  model: Model,
  currents: ComplexVector,
  frequencyMHz: number,
  getRadiatedPowerW: () => number,
): PowerBudget {
  const { wireLossW, loadLossW } = computeLosses(mesh, model, currents, frequencyMHz);
  const lossW = wireLossW + loadLossW;
  const suppliedW = computeInputPowerW(mesh, model.geometry.sources, currents);
  const isBalanced = suppliedW > lossW && !canRadiateExcess(mesh, model, currents, frequencyMHz);
  const inputW = isBalanced ? suppliedW : Math.max(suppliedW, lossW + getRadiatedPowerW());
  return { inputW, wireLossW, loadLossW };
}

/** skyPowerW is the power radiated into the sky over real ground, and null over any other. */
export function computeEfficiency(
  { inputW, wireLossW, loadLossW }: PowerBudget,
  skyPowerW: number | null,
): { efficiencyPct: number; powerSplit: PowerSplit } {
  const remainderW = Math.max(inputW - wireLossW - loadLossW, 0);
  const radiatedW = skyPowerW ?? remainderW;
  const groundLossW = Math.max(remainderW - radiatedW, 0);
  const totalW = radiatedW + groundLossW + wireLossW + loadLossW;
  const convertToPct = (powerW: number): number => 100 * (powerW / totalW);
  return {
    // A Laplace load can have a negative resistance.
    efficiencyPct: Math.min(convertToPct(radiatedW), 100),
    powerSplit: {
      wireLossPct: convertToPct(wireLossW),
      loadLossPct: convertToPct(loadLossW),
      groundLossPct: convertToPct(groundLossW),
    },
  };
}

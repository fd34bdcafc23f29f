import type { Model } from '../model/types';
import { computeLoadImpedance } from '../rf/loadImpedance';
import { computeWireImpedances } from './matrix/seriesImpedances';
import type { Mesh } from './mesh/mesh';
import { getEnabledLoads } from './mesh/wirePositions';
import type { ComplexVector } from './numerics/complexVector';
import { computeWavenumber } from './physicalConstants';
import type { PowerSplit } from './resultTypes';
import { computeInputPowerW } from './sources';

export interface PowerBudget {
  inputW: number;
  wireLossW: number;
  loadLossW: number;
}

/**
 * Input power, and each loss as Σ |I|²R / 2. Where rounding or a coarse `pointMatching` mesh leaves no
 * power for radiation, the input is taken as the losses plus getRadiatedPowerW(), so gain stays defined.
 */
export function computePowerBudget(
  mesh: Mesh,
  model: Model,
  currents: ComplexVector,
  frequencyMHz: number,
  getRadiatedPowerW: () => number,
): PowerBudget {
  const { re, im } = currents;
  const wireResistances = computeWireImpedances(
    mesh,
    model.environment,
    computeWavenumber(frequencyMHz),
  ).re;
  let wireLossW = 0;
  for (let half = 0; half < re.length; half++) {
    const resistanceOhm = wireResistances[half];
    if (resistanceOhm > 0)
      wireLossW += ((re[half] * re[half] + im[half] * im[half]) * resistanceOhm) / 2;
  }
  const loadLossW = getEnabledLoads(model).reduce((sumW, load, index) => {
    const half = mesh.loadHalves[index];
    return (
      sumW + ((re[half] ** 2 + im[half] ** 2) * computeLoadImpedance(load, frequencyMHz).re) / 2
    );
  }, 0);
  const lossW = wireLossW + loadLossW;
  const inputW = computeInputPowerW(mesh, model.geometry.sources, currents);
  return { inputW: inputW > lossW ? inputW : lossW + getRadiatedPowerW(), wireLossW, loadLossW };
}

/** skyPowerW is the power radiated into the sky over real ground, and null over any other. */
export function computeEfficiency(
  { inputW, wireLossW, loadLossW }: PowerBudget,
  skyPowerW: number | null,
): { efficiencyPct: number; powerSplit: PowerSplit } {
  const wireLossPct = (100 * wireLossW) / inputW;
  const loadLossPct = (100 * loadLossW) / inputW;
  const remainderPct = Math.min(Math.max(100 - wireLossPct - loadLossPct, 0), 100);
  const efficiencyPct =
    skyPowerW === null ? remainderPct : Math.min((100 * skyPowerW) / inputW, remainderPct);
  return {
    efficiencyPct,
    powerSplit: { wireLossPct, loadLossPct, groundLossPct: remainderPct - efficiencyPct },
  };
}

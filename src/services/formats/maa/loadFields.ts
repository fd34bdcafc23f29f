import { range } from 'd3-array';
import { roundToDigits } from '../../model/scalars';
import type { Load } from '../../model/types';
import { computeTotalResistanceOhm } from '../loadResistance';
import {
  convertRlcToLaplace,
  MAA_LOAD_TYPES,
  type LaplaceCircuit,
  type RlcCircuit,
} from './maaLoads';

/** MMANA's LC load is an inductor, a capacitor or the two in parallel, with no separate resistor. */
function isLcCircuit({ topology, r, l, c }: RlcCircuit): boolean {
  return r === 0 && (l === 0 || c === 0 || topology === 'parallel');
}

/** Whether the file holds the load's quality factor as a resistance at the design frequency. */
export function hasFoldedQualityFactor(circuit: RlcCircuit): boolean {
  return circuit.qualityFactor !== 0 && circuit.l + circuit.c > 0 && !isLcCircuit(circuit);
}

function getLaplaceValues({ numerator, denominator }: LaplaceCircuit): number[] {
  const powers = range(Math.max(numerator.length, denominator.length));
  return powers.flatMap(power => [numerator[power] ?? 0, denominator[power] ?? 0]);
}

/** The type code and the values of a load's row. */
export function getLoadFields(load: Load, frequencyMHz: number): [number, ...number[]] {
  if (load.type === 'RX') return [MAA_LOAD_TYPES.rx, load.r, load.x];
  if (load.type === 'Laplace') return [MAA_LOAD_TYPES.laplace, ...getLaplaceValues(load)];
  if (isLcCircuit(load)) return [MAA_LOAD_TYPES.lc, load.l, load.c, load.qualityFactor];
  if (load.l === 0 && load.c === 0) return [MAA_LOAD_TYPES.rx, load.r, 0];
  const r = roundToDigits(computeTotalResistanceOhm(load, frequencyMHz));
  return [MAA_LOAD_TYPES.laplace, ...getLaplaceValues(convertRlcToLaplace({ ...load, r }))];
}

import type { ImpedancePoint, Load, RlcLoad } from '../types';

export type LoadKind = 'series' | 'parallel' | 'RX';

/** null for a Laplace load, which cannot be edited. */
export function getLoadKind(load: Load): LoadKind | null {
  if (load.type === 'Laplace') return null;
  return load.type === 'RX' ? 'RX' : load.topology;
}

/**
 * Between series and parallel the components stay. zR + j zX, the load's impedance at frequencyMHz,
 * becomes the fixed impedance, or the resistor with a coil or capacitor that has it in series.
 */
export function convertLoad(
  load: Load,
  kind: LoadKind,
  { frequencyMHz, zR, zX }: ImpedancePoint,
): Load {
  const position = { wireIndex: load.wireIndex, positionPct: load.positionPct };
  if (kind === 'RX') return { ...position, type: 'RX', r: zR, x: zX };
  if (load.type === 'RLC') return { ...load, topology: kind };
  // With ω in Mrad/s, X = ω·L in µH, and X = −10⁶ / (ω·C) in pF.
  const angularFrequency = 2 * Math.PI * frequencyMHz;
  const l = zX > 0 ? zX / angularFrequency : 0;
  const c = zX < 0 ? -1e6 / (angularFrequency * zX) : 0;
  return { ...position, type: 'RLC', topology: kind, r: zR, l, c, qualityFactor: 0 };
}

/** f = 1 / (2π√(LC)). */
export function computeResonanceMHz({ l, c }: RlcLoad): number {
  return 1e3 / (2 * Math.PI * Math.sqrt(l * c));
}

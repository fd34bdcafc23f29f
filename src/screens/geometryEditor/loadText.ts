import type { Load } from '../../services/model/types';
import { computeLoadImpedance } from '../../services/rf/loadImpedance';
import { formatImpedance, QUANTITIES } from '../../services/units/quantities';
import { formatQuantity, joinFormattedValue } from '../../services/units/quantity';

/** What a builder would call the part. */
export function getLoadName(load: Load): string {
  if (load.type !== 'RLC') return load.type === 'RX' ? 'Fixed impedance' : 'Laplace network';
  const { r, l, c, topology } = load;
  if (topology === 'parallel' && c > 0 && l > 0) return 'Trap';
  if ([r, l, c].filter(value => value > 0).length !== 1)
    return topology === 'series' ? 'Series RLC' : 'Parallel RLC';
  if (l > 0) return 'Coil';
  return c > 0 ? 'Capacitor' : 'Resistor';
}

export function formatLoadImpedance(load: Load, frequencyMHz: number): string {
  const { re: zR, im: zX } = computeLoadImpedance(load, frequencyMHz);
  return joinFormattedValue(formatImpedance({ zR, zX }));
}

/** The values of its components, or its impedance where it has none. */
export function formatLoadValues(load: Load, frequencyMHz: number): string {
  if (load.type !== 'RLC') return formatLoadImpedance(load, frequencyMHz);
  const components = [
    load.r > 0 && formatQuantity(QUANTITIES.impedance, load.r),
    load.l > 0 && formatQuantity(QUANTITIES.inductance, load.l),
    load.c > 0 && formatQuantity(QUANTITIES.capacitance, load.c),
  ];
  return components.filter(Boolean).join(' · ') || 'No components';
}

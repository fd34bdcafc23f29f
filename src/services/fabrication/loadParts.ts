import type { Load, RlcLoad } from '../model/types';
import { groupByKey } from '../optimization/derived/groupByKey';
import { formatImpedance, QUANTITIES } from '../units/quantities';
import { formatQuantity, joinFormattedValue } from '../units/quantity';

export interface LoadPart {
  name: string;
  valueText: string;
  count: number;
}

function nameCircuit({ topology, l, c, r }: RlcLoad): string {
  if (l !== 0 && c !== 0) return topology === 'parallel' ? 'Trap' : 'Coil and capacitor in series';
  if (l !== 0) return 'Coil';
  if (c === 0) return 'Resistor';
  return r === 0 ? 'Capacitor' : `Capacitor and resistor in ${topology}`;
}

function describeLoad(load: Load): Omit<LoadPart, 'count'> {
  if (load.type === 'Laplace')
    return { name: 'Network', valueText: `On wire ${load.wireIndex + 1}` };
  if (load.type === 'RX') {
    return load.x === 0
      ? { name: 'Resistor', valueText: formatQuantity(QUANTITIES.impedance, load.r) }
      : {
          name: 'Impedance',
          valueText: joinFormattedValue(formatImpedance({ zR: load.r, zX: load.x })),
        };
  }
  const components = [
    { quantity: QUANTITIES.inductance, value: load.l },
    { quantity: QUANTITIES.capacitance, value: load.c },
    { quantity: QUANTITIES.impedance, value: load.r },
  ];
  const valueTexts = components.flatMap(({ quantity, value }) =>
    value === 0 ? [] : formatQuantity(quantity, value),
  );
  return { name: nameCircuit(load), valueText: valueTexts.join(', ') };
}

/** A load whose values are all 0 is a short circuit: the wire simply continues. */
export function isShortCircuit(load: Load): boolean {
  if (load.type === 'Laplace') return false;
  return load.r === 0 && (load.type === 'RX' ? load.x === 0 : load.l === 0 && load.c === 0);
}

export function listLoadParts(loads: Load[]): LoadPart[] {
  return groupByKey(loads.map(describeLoad), ({ name, valueText }) => name + valueText).map(
    parts => ({
      ...parts[0],
      count: parts.length,
    }),
  );
}

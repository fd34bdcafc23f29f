import { dequal } from 'dequal';
import type { Geometry, Load, RlcLoad, WirePosition } from '../model/types';
import { computeDistance, type Vector3 } from '../model/vector';
import { getPointOnWire } from '../model/wireGeometry';
import { groupByKey } from '../optimization/derived/groupByKey';
import { formatImpedance, QUANTITIES } from '../units/quantities';
import { formatQuantity, joinFormattedValue } from '../units/quantity';

export interface LoadPart {
  name: string;
  valueText: string;
  feedDistanceM: number | null;
  count: number;
}

function nameCircuit({ topology, l, c, r }: RlcLoad): string {
  if (l !== 0 && c !== 0) return topology === 'parallel' ? 'Trap' : 'Coil and capacitor in series';
  if (l !== 0) return 'Coil';
  if (c === 0) return 'Resistor';
  return r === 0 ? 'Capacitor' : `Capacitor and resistor in ${topology}`;
}

function describeLoad(load: Load): Pick<LoadPart, 'name' | 'valueText'> {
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

/** Gives the distance from the first source where it is 0, or where it tells different loads apart. */
export function listLoadParts({ wires, sources, loads }: Geometry): LoadPart[] {
  const getPoint = ({ wireIndex, positionPct }: WirePosition): Vector3 =>
    getPointOnWire(wires[wireIndex], positionPct);
  const descriptions = loads.map(describeLoad);
  const areAllEqual = descriptions.every(other => dequal(other, descriptions[0]));
  const parts = loads.map((load, index) => {
    const distanceM =
      sources.length > 0 ? computeDistance(getPoint(load), getPoint(sources[0])) : null;
    return {
      ...descriptions[index],
      feedDistanceM: areAllEqual && distanceM !== 0 ? null : distanceM,
    };
  });
  return groupByKey(parts, part =>
    [part.name, part.valueText, part.feedDistanceM?.toFixed(3)].join(),
  ).map(group => ({ ...group[0], count: group.length }));
}

import type { DesignVariable } from '../../model/designVariable';
import type { Load } from '../../model/types';
import type { NamedGroup } from './elementNames';
import type { DerivedVariable } from './geometryChange';
import { groupByKey } from './groupByKey';

type LoadField = 'r' | 'l' | 'c' | 'x';

const RANGE_FACTOR = 4;

const LOAD_FIELDS: Record<
  LoadField,
  { noun: string; kind: DesignVariable['kind']; trimPreference: number }
> = {
  l: { noun: 'coil', kind: 'inductance', trimPreference: 0.05 },
  c: { noun: 'capacitor', kind: 'capacitance', trimPreference: 1 },
  r: { noun: 'resistance', kind: 'impedance', trimPreference: 0 },
  x: { noun: 'reactance', kind: 'impedance', trimPreference: 0 },
};

/** A value of 0 omits the component, and a Laplace load is not editable. */
function listComponents(load: Load): [LoadField, number][] {
  if (load.type === 'Laplace') return [];
  const components: [LoadField, number][] =
    load.type === 'RX'
      ? [
          ['r', load.r],
          ['x', load.x],
        ]
      : [
          ['l', load.l],
          ['c', load.c],
          ['r', load.r],
        ];
  return components.filter(([, value]) => value !== 0);
}

function deriveComponentVariables(load: Load, loadIndices: number[]): DerivedVariable[] {
  const numbers = loadIndices.map(loadIndex => loadIndex + 1).join(', ');
  const loadNames = `${loadIndices.length === 1 ? 'Load' : 'Loads'} ${numbers}`;
  // Changing one part of a trap would move its own resonance.
  const isTrap = load.type === 'RLC' && load.l !== 0 && load.c !== 0;
  return listComponents(load).map(([field, value]) => {
    const { noun, kind, trimPreference: preference } = LOAD_FIELDS[field];
    const limits = [value / RANGE_FACTOR, value * RANGE_FACTOR];
    const partName = `the ${noun} of ${loadNames.toLowerCase()}`;
    return {
      variable: {
        id: `load.${loadIndices[0]}.${field}`,
        label: `${loadNames}, ${noun}`,
        kind,
        value,
        minimum: Math.min(...limits),
        maximum: Math.max(...limits),
      },
      trim: preference > 0 && !isTrap ? { partName, partCount: 1, preference } : undefined,
      recordChange({ loads }, newValue) {
        for (const loadIndex of loadIndices)
          loads[loadIndex] = { ...loads[loadIndex], [field]: newValue };
      },
    };
  });
}

/** Equal loads on one symmetric group, such as the two coils of a dipole, share their variables. */
export function deriveLoadVariables(loads: Load[], groups: NamedGroup[]): DerivedVariable[] {
  return groupByKey(
    loads.map((_, loadIndex) => loadIndex),
    loadIndex => {
      const load = loads[loadIndex];
      const groupIndex = groups.findIndex(({ elements }) =>
        elements.some(element => element.wireIndices.includes(load.wireIndex)),
      );
      return [groupIndex, listComponents(load)].join();
    },
  ).flatMap(loadIndices => deriveComponentVariables(loads[loadIndices[0]], loadIndices));
}

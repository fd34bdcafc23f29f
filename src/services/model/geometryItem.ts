import type { Geometry, Load, Source, Wire } from './types';

export type ItemType = 'wire' | 'source' | 'load';

/** Identifies one wire, source or load. */
export interface GeometryItem {
  type: ItemType;
  index: number;
}

const TYPE_NAMES = { wire: 'Wire', source: 'Source', load: 'Load' };

/** The user's name for an item, for example "Wire 4". */
export function getItemName({ type, index }: GeometryItem): string {
  return `${TYPE_NAMES[type]} ${index + 1}`;
}

export function listItems(geometry: Geometry, type: ItemType): (Wire | Source | Load)[] {
  return geometry[`${type}s`];
}

export function isSameItem(first: GeometryItem | null, second: GeometryItem): boolean {
  return first?.index === second.index && first.type === second.type;
}

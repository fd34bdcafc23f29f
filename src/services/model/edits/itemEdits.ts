import type { GeometryItem } from '../geometryItem';
import type { Environment, Geometry, Load, Model, Source, Wire, WirePosition } from '../types';

export function updateGeometry(
  { geometry, environment }: Model,
  changes: Partial<Geometry>,
): Model {
  return { geometry: { ...geometry, ...changes }, environment };
}

export function updateEnvironment(
  { geometry, environment }: Model,
  changes: Partial<Environment>,
): Model {
  return { geometry, environment: { ...environment, ...changes } };
}

function replaceAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

function removeAt<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, currentIndex) => currentIndex !== index);
}

export function replaceWire(model: Model, index: number, wire: Wire): Model {
  return updateGeometry(model, { wires: replaceAt(model.geometry.wires, index, wire) });
}

export function replaceSource(model: Model, index: number, source: Source): Model {
  return updateGeometry(model, { sources: replaceAt(model.geometry.sources, index, source) });
}

export function replaceLoad(model: Model, index: number, load: Load): Model {
  return updateGeometry(model, { loads: replaceAt(model.geometry.loads, index, load) });
}

/** Moves every source and load. Those for which `mapPosition` returns null are deleted. */
export function mapPositions(
  model: Model,
  mapPosition: (position: WirePosition) => WirePosition | null,
): Model {
  function mapItems<Item extends WirePosition>(items: Item[]): Item[] {
    return items.flatMap(item => {
      const position = mapPosition({ wireIndex: item.wireIndex, positionPct: item.positionPct });
      return position === null ? [] : [{ ...item, ...position }];
    });
  }
  const { sources, loads } = model.geometry;
  return updateGeometry(model, { sources: mapItems(sources), loads: mapItems(loads) });
}

/** A wire takes its sources and loads with it, and all others stay on their own wires. */
export function deleteItem(model: Model, { type, index }: GeometryItem): Model {
  const { wires, sources, loads } = model.geometry;
  if (type === 'source') return updateGeometry(model, { sources: removeAt(sources, index) });
  if (type === 'load') return updateGeometry(model, { loads: removeAt(loads, index) });
  return mapPositions(updateGeometry(model, { wires: removeAt(wires, index) }), position => {
    if (position.wireIndex === index) return null;
    return position.wireIndex < index
      ? position
      : { ...position, wireIndex: position.wireIndex - 1 };
  });
}

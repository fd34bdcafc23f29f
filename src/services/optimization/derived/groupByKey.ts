import { group } from 'd3-array';

/** The groups of items that have equal keys, in order of first occurrence. */
export function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  return Array.from(group(items, getKey).values());
}

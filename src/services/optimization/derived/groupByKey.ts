/** The groups of items that have equal keys, in order of first occurrence. */
export function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  const groupsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key) ?? [];
    group.push(item);
    groupsByKey.set(key, group);
  }
  return Array.from(groupsByKey.values());
}

/** Groups in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Keeps the first item for each key. */
export function uniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  return [...groupBy(items, getKey).values()].flatMap(group => group.slice(0, 1));
}

/** Only the last chunk can have fewer than `size` items. */
export function splitIntoChunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function getIds(items: readonly { id: string }[]): string[] {
  return items.map(item => item.id);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** For keys that a foreign key or an earlier step guarantees. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`Map has no entry for key ${String(key)}`);
  }
  return value;
}

/** Sets each item's `position` to its index. */
export function assignPositions<Item extends object>(
  items: readonly Item[],
): (Item & { position: number })[] {
  return items.map((item, position) => ({ ...item, position }));
}

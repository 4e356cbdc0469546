export function indexBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item> {
  const index = new Map<string, Item>();
  for (const item of items) index.set(getKey(item), item);
  return index;
}

export function groupBy<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Moves the items that match `predicate` to the front and keeps the order within both parts. */
export function moveToFront<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => boolean,
): Item[] {
  const matchingItems: Item[] = [];
  const otherItems: Item[] = [];
  items.forEach((item, index) => (predicate(item, index) ? matchingItems : otherItems).push(item));
  return matchingItems.concat(otherItems);
}

/** Orders by code unit, which is chronological for calendar dates and UTC instants. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns the same item for the same `key` on every device. */
export function pickByHash<Item>(items: readonly [Item, ...Item[]], key: string): Item {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * 31 + key.charCodeAt(index)) % 1_000_003;
  }
  return items[hash % items.length] ?? items[0];
}

/** Returns the distinct values, the most frequent first. */
export function rankByFrequency<Value>(values: Value[]): Value[] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1]).map(([value]) => value);
}

/** Replaces the item whose `keyField` equals that of `newItem`, or appends `newItem`. */
export function upsertBy<Item>(items: Item[], newItem: Item, keyField: keyof Item): Item[] {
  const isMatch = (item: Item): boolean => item[keyField] === newItem[keyField];
  if (!items.some(isMatch)) return [...items, newItem];
  return items.map((item) => (isMatch(item) ? newItem : item));
}

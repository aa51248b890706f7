interface Group<Item, Key> {
  key: Key;
  items: Item[];
}

/** Splits `items` into runs of neighbors that have the same key. */
export function groupConsecutive<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Group<Item, Key>[] {
  const groups: Group<Item, Key>[] = [];
  let group: Group<Item, Key> | undefined;
  for (const item of items) {
    const key = getKey(item);
    if (!group || group.key !== key) {
      group = { key, items: [] };
      groups.push(group);
    }
    group.items.push(item);
  }
  return groups;
}

/** `Map.groupBy`, which Hermes lacks. */
export const groupBy = <Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) => {
  const groups = new Map<Key, Item[]>();
  items.forEach(item => {
    const key = keyOf(item);
    return groups.get(key)?.push(item) ?? groups.set(key, [item]);
  });
  return groups;
};

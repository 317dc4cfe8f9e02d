import maxBy from "lodash/maxBy";

/** Groups by identity. lodash's groupBy turns keys into strings, which is slow over a million lines. */
export function groupInto<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function median(values: readonly number[]): number | undefined {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)];
}

export function commonest<Value>(
  values: readonly Value[],
): { value: Value; share: number } | undefined {
  const best = maxBy(
    [...groupInto(values, (value) => value)],
    ([, equals]) => equals.length,
  );
  return best && { value: best[0], share: best[1].length / values.length };
}

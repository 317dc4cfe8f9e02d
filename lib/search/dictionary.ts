import { nameKey } from "./name-key";

export type Dictionary<Item> = Map<string, Item[]>;

/** Full name → its short names, with spaces between them. */
export type ShortNames = Readonly<Record<string, string>>;

/** Short name → the full names that it may mean, likeliest first, with spaces between them. */
export type SharedShortNames = Readonly<Record<string, string>>;

/**
 * Adds one kind of name to a dictionary. Kinds are added surest first, and a key that a surer kind
 * took stays its own: a college's former name never points away from the college so named today.
 */
export function addNames<Item>(
  dictionary: Dictionary<Item>,
  pairs: readonly (readonly [string, Item])[],
): void {
  const added = new Set<string>();
  for (const [key, item] of pairs) {
    const items = dictionary.get(key);
    if (!items) {
      dictionary.set(key, [item]);
      added.add(key);
    } else if (added.has(key) && !items.includes(item)) {
      items.push(item);
    }
  }
}

/** Pairs each short name with what its full names mean. A full name that is not held is passed over. */
export function pairShortNames<Item>(
  dictionary: Dictionary<Item>,
  own: ShortNames,
  shared: SharedShortNames = {},
): [string, Item][] {
  const meaning = (name: string) => dictionary.get(nameKey(name)) ?? [];
  const pair = (shorts: string[], items: Item[]) =>
    shorts.flatMap((short) =>
      items.map((item): [string, Item] => [short, item]),
    );
  return [
    ...Object.entries(shared).flatMap(([short, names]) =>
      pair([short], names.split(" ").flatMap(meaning)),
    ),
    ...Object.entries(own).flatMap(([name, shorts]) =>
      pair(shorts.split(" "), meaning(name)),
    ),
  ];
}

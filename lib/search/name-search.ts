import once from "lodash/once";

import { abbreviationCost, COST, isInOrder } from "./abbreviation";
import { nameKey } from "./name-key";
import { createPinyinIndex, type Spoken } from "./pinyin";
import { isOneSlipFrom, isReordering } from "./slip";

export interface NameSearch<Item> {
  /** Everything that the text may be looking for, best first. Guesses appear only when nothing matches. */
  search(text: string): Item[];
  /** What a name means, likeliest first. It is stricter than `search`, as figures are quoted for its answer. */
  resolve(name: string): Item[];
  /** Every full, former and short name, by `nameKey`. */
  names: ReadonlyMap<string, readonly Item[]>;
}

export interface Entry<Item> {
  item: Item;
  key: string;
  formerKeys: readonly string[];
  /** Words that also list this entry, such as its city or its category. */
  labels: readonly string[];
}

interface Catalogue<Item> {
  /** Best known first: equally good matches keep this order. */
  entries: readonly Entry<Item>[];
  names: ReadonlyMap<string, readonly Item[]>;
  /** Names in Latin letters, kept apart because they would turn up inside English words. */
  acronyms: ReadonlyMap<string, readonly Item[]>;
  wordsOf(entry: Entry<Item>): string[];
  /** Mends an ending that people often get wrong, such as 学院 for 大学. */
  mendEnding(key: string): string;
  /** What is listed straight after an item that is named exactly. */
  relativesOf?(item: Item): readonly Item[];
}

/** Longer than any name, even in pinyin with spaces. */
const LONGEST_TEXT = 120;
/** Text that this many names contain, such as 师范, is a word and no abbreviation. */
const COMMON_WORD = 10;
const CHARACTERS = /^[\u3400-\u9fff]{2,}$/;
const PINYIN = /^[\u3400-\u9fff]*[a-z][a-z\u3400-\u9fff]*$/;

function readKey(text: string): string {
  const trimmed = text.trim();
  if (trimmed.length > LONGEST_TEXT) return "";
  // Keyboards put apostrophes between the syllables of unconverted pinyin.
  return nameKey(trimmed)
    .replace(/ü/g, "v")
    .replace(/([a-z])['’](?=[a-z])/g, "$1");
}

/** The first way of matching that finds anything, without repeats. */
function firstFound<Item>(...ways: (() => readonly Item[])[]): Item[] {
  for (const way of ways) {
    const found = way();
    if (found.length > 0) return [...new Set(found)];
  }
  return [];
}

export function createNameSearch<Item extends Spoken>(
  catalogue: Catalogue<Item>,
): NameSearch<Item> {
  const {
    entries,
    names,
    acronyms,
    wordsOf,
    mendEnding,
    relativesOf = () => [],
  } = catalogue;

  const itemsOf = (matches: readonly { item: Item }[]) =>
    matches.map(({ item }) => item);
  const where = (test: (entry: Entry<Item>) => boolean) =>
    itemsOf(entries.filter(test));
  const withRelatives = (items: readonly Item[] = []) => [
    ...items,
    ...items.flatMap(relativesOf),
  ];

  // Most searches are in characters, so sounds are worked out only when one needs them.
  const pinyin = once(() => createPinyinIndex(itemsOf(entries), names));

  function abbreviatedBy(key: string): { item: Item; cost: number }[] {
    return entries
      .filter((entry) => isInOrder(key, entry.key))
      .map((entry) => ({
        item: entry.item,
        cost: abbreviationCost(key, wordsOf(entry)),
      }))
      .sort((a, b) => a.cost - b.cost);
  }

  function byCharacters(key: string): Item[] {
    const named = names.get(key) ?? [];
    const renamed =
      named.length > 0
        ? where(({ formerKeys }) => formerKeys.includes(key))
        : [];
    if (renamed.length > 0) return withRelatives([...named, ...renamed]);

    const hasLabel = ({ labels }: Entry<Item>) =>
      key.length > 1 && labels.some((label) => label.startsWith(key));
    const starting = where(
      (entry) => entry.key.startsWith(key) || hasLabel(entry),
    );
    // 山大 means 山东大学 or 山西大学, and has nothing to do with 中山大学.
    const containing =
      named.length > 0 && key.endsWith("大")
        ? []
        : where((entry) => entry.key.includes(key));
    if (named.length > 0 || containing.length >= COMMON_WORD) {
      return [...withRelatives(named), ...starting, ...containing];
    }

    const shortened = abbreviatedBy(key).filter(
      ({ cost }) => cost < COST.stray,
    );
    return [
      ...starting,
      ...(names.get(mendEnding(key)) ?? []),
      ...itemsOf(shortened.filter(({ cost }) => cost < COST.lateStart)),
      ...containing,
      ...itemsOf(shortened),
    ];
  }

  function byPinyin(key: string): Item[] {
    if (!PINYIN.test(key)) return [];
    return [
      ...withRelatives(acronyms.get(key)),
      ...pinyin().soundingLike(key),
      ...pinyin().speltBy(key),
    ];
  }

  function withName(test: (name: string) => boolean): Item[] {
    const found: Item[] = [];
    names.forEach((items, name) => {
      if (test(name)) found.push(...items);
    });
    return found;
  }

  function guessed(key: string): Item[] {
    // `%` and `_` are not slips of the pen, so they never act as wildcards.
    if (!CHARACTERS.test(key)) return [];
    return firstFound(
      () => [
        ...where(({ formerKeys }) =>
          formerKeys.some((former) => former.includes(key)),
        ),
        ...pinyin().soundingLike(key),
        ...withName((name) => isReordering(key, name)),
        ...withName((name) => name.length > 2 && isOneSlipFrom(key, name)),
        ...itemsOf(
          abbreviatedBy(key).filter(({ cost }) => cost < 2 * COST.stray),
        ),
      ],
      () =>
        key.length < 4
          ? []
          : where((entry) =>
              isOneSlipFrom(key, entry.key.slice(0, key.length)),
            ),
    );
  }

  return {
    names,
    search(text) {
      const key = readKey(text);
      if (key === "") return [];
      return firstFound(
        () => byCharacters(key),
        () => byPinyin(key),
        () => guessed(key),
      );
    },
    resolve(name) {
      const key = readKey(name);
      return firstFound(
        () => names.get(key) ?? acronyms.get(key) ?? [],
        () =>
          key.length < 3
            ? []
            : itemsOf(abbreviatedBy(key).filter(({ cost }) => cost === 0)),
        // 夏门大学 is surely 厦门大学, while 澳门大学, as close in writing, is another college.
        () => (key.length < 4 ? [] : pinyin().soundingLike(key)),
      );
    },
  };
}

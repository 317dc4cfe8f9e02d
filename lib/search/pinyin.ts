import { addNames, type Dictionary } from "./dictionary";

const HAN = /[\u3400-\u9fff]/g;

const LONGEST_SHORT_NAME = 4;

export interface Spoken {
  name: string;
  /** Toneless syllables, one for each character: "bei jing da xue". */
  pinyin: string;
}

/**
 * The sound of each character, learnt from the names themselves so that no dictionary ships.
 * Where a character has two sounds, the one in the earlier name wins.
 */
function learnSounds(
  spoken: readonly { item: Spoken; syllables: string[] }[],
): Map<string, string> {
  const sounds = new Map<string, string>();
  for (const { item, syllables } of spoken) {
    item.name.match(HAN)?.forEach((character, index) => {
      const syllable = syllables[index];
      if (syllable && !sounds.has(character)) sounds.set(character, syllable);
    });
  }
  return sounds;
}

/**
 * Whether `typed` spells the syllables from `start` on, each in full or by its initial:
 * "beijingligong", "bjlg", "bjligong" and the unfinished "beijinglig" all spell 北京理工大学.
 */
function spells(
  typed: string,
  syllables: readonly string[],
  start = 0,
): boolean {
  const syllable = syllables[start];
  if (syllable === undefined || syllable[0] !== typed[0]) return false;
  if (syllable.startsWith(typed)) return true;

  const spellsAfter = (length: number) =>
    spells(typed.slice(length), syllables, start + 1);
  const hasTwoLetterInitial = syllable[1] === "h" && typed[1] === "h";
  return (
    (typed.startsWith(syllable) && spellsAfter(syllable.length)) ||
    spellsAfter(1) ||
    (hasTwoLetterInitial && spellsAfter(2))
  );
}

/** Inside a name the first syllable must be whole, or a few initials would match nearly everything. */
function spellsInside(typed: string, syllables: readonly string[]): boolean {
  return syllables.some(
    (syllable, start) =>
      typed.length > syllable.length &&
      typed.startsWith(syllable) &&
      spells(typed, syllables, start),
  );
}

/** Finds items by sound. Text may mix characters and letters: "北京ligong". */
export function createPinyinIndex<Item extends Spoken>(
  items: readonly Item[],
  names: ReadonlyMap<string, readonly Item[]>,
) {
  const spoken = items.map((item) => ({
    item,
    syllables: item.pinyin.split(" "),
  }));
  const sounds = learnSounds(spoken);
  const spell = (text: string) =>
    text.replace(HAN, (character) => sounds.get(character) ?? character);

  const shortNames = [...names].filter(
    ([key]) => key.length <= LONGEST_SHORT_NAME,
  );
  const bySound: Dictionary<Item> = new Map();
  addNames(bySound, [
    ...spoken.map(({ item, syllables }) => [syllables.join(""), item] as const),
    ...shortNames.flatMap(([key, named]) =>
      named.map((item) => [spell(key), item] as const),
    ),
  ]);

  return {
    /** Items with a whole name, full or short, that sounds like the text: "beida", 夏门大学. */
    soundingLike: (key: string): Item[] => bySound.get(spell(key)) ?? [],

    /** Items whose name the text spells: all of it first, then its start, then a part. */
    speltBy(key: string): Item[] {
      const typed = spell(key);
      const starting = spoken.filter(({ syllables }) =>
        spells(typed, syllables),
      );
      const whole = starting.filter(
        ({ syllables }) => !spells(typed, syllables.slice(0, -1)),
      );
      const inside = spoken.filter(({ syllables }) =>
        spellsInside(typed, syllables),
      );
      return [...whole, ...starting, ...inside].map(({ item }) => item);
    },
  };
}

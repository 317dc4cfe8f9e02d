/** What a reading of an abbreviation pays for each thing that makes it less natural. */
export const COST = {
  /** A word left out. The last, usually 大学 or 学院, is free. */
  skippedWord: 1,
  /** Starting after the name's first character. */
  lateStart: 20,
  /** A character taken from the middle of a word, as 北 is from 河北. */
  stray: 100,
};

export function isInOrder(short: string, name: string): boolean {
  let position = -1;
  for (let index = 0; index < short.length; index += 1) {
    position = name.indexOf(short.charAt(index), position + 1);
    if (position < 0) return false;
  }
  return true;
}

/**
 * How unnatural `short` is as an abbreviation of a name's words; Infinity if it is none.
 * Chinese abbreviations take the start of each word, so 浙工大 for 浙江 工业 大学 costs nothing.
 */
export function abbreviationCost(
  short: string,
  words: readonly string[],
): number {
  const name = words.join("");
  const wordAt = words.flatMap((word, index) =>
    Array<number>(word.length).fill(index),
  );
  const skipped = (from: number, to: number) =>
    Math.max(0, to - from - 1) * COST.skippedWord;

  function costFrom(index: number, previous: number): number {
    const previousWord = wordAt[previous] ?? -1;
    const wanted = short[index];
    if (wanted === undefined) return skipped(previousWord, words.length - 1);

    let best = Infinity;
    for (
      let at = name.indexOf(wanted, previous + 1);
      at >= 0;
      at = name.indexOf(wanted, at + 1)
    ) {
      const isStray = at > previous + 1 && wordAt[at] === wordAt[at - 1];
      const cost =
        skipped(previousWord, wordAt[at] ?? 0) +
        (index === 0 && at > 0 ? COST.lateStart : 0) +
        (isStray ? COST.stray : 0);
      best = Math.min(best, cost + costFrom(index + 1, at));
    }
    return best;
  }

  return costFrom(0, -1);
}

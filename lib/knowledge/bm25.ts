import mean from "lodash/mean";

/** High, as a word that recurs across an entry's phrasings is its subject. */
const SATURATION = 4;
const LENGTH_WEIGHT = 0.5;

/**
 * Scores each document, given as its terms, against a query's terms. Search libraries keep terms in a
 * prefix tree, which we have no use for and which takes a phone seconds to fill with Chinese.
 */
export function createBm25(documents: readonly (readonly string[])[]) {
  const frequencies = documents.map((terms) => {
    const counts = new Map<string, number>();
    for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
    return counts;
  });
  const usualLength = mean(frequencies.map(({ size }) => size));

  return (query: readonly string[]): number[] => {
    const weighted = query.map((term) => {
      const holders = frequencies.filter((counts) => counts.has(term)).length;
      return {
        term,
        rarity: Math.log(
          1 + (documents.length - holders + 0.5) / (holders + 0.5),
        ),
      };
    });
    return frequencies.map((counts) => {
      const damping =
        SATURATION *
        (1 - LENGTH_WEIGHT + (LENGTH_WEIGHT * counts.size) / usualLength);
      let score = 0;
      for (const { term, rarity } of weighted) {
        const count = counts.get(term) ?? 0;
        score += (rarity * count * (SATURATION + 1)) / (count + damping);
      }
      return score;
    });
  };
}

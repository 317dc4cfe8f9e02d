export interface Phrase {
  /** Chinese characters, and whole numbers or Latin words: 985 must not match 85. */
  units: string[];
  /** Chinese has no spaces and Hermes no segmenter, so neighbouring units stand in for words. */
  pairs: string[];
  /** Its units and its pairs. */
  terms: Set<string>;
}

export function phraseOf(wording: string): Phrase {
  const units: string[] = wording.match(/[a-z0-9+]+|\S/g) ?? [];
  const pairs = units.slice(1).map((unit, at) => `${units[at]}${unit}`);
  return { units, pairs, terms: new Set([...units, ...pairs]) };
}

/** A character found without either neighbour may belong to another word. */
const ALONE = 0.4;

/** Each character weighs by how few of `documents` hold it, so one that none holds counts most. */
export function createMeasures(documents: readonly Phrase[]) {
  const holders = new Map<string, number>();
  for (const { terms } of documents) {
    for (const term of terms) holders.set(term, (holders.get(term) ?? 0) + 1);
  }

  function weightOf(unit: string): number {
    // An unknown number is the asker's own score or height, not a change of subject.
    const unknown = /^\d+$/.test(unit) ? documents.length : 1;
    return Math.log(1 + documents.length / (holders.get(unit) ?? unknown));
  }

  function shareFound(
    { units, pairs }: Phrase,
    terms: { has(term: string): boolean },
  ): number {
    let found = 0;
    let total = 0;
    units.forEach((unit, at) => {
      const weight = weightOf(unit);
      total += weight;
      if (!terms.has(unit)) return;
      const isInWord =
        unit.length > 1 ||
        terms.has(pairs[at - 1] ?? "") ||
        terms.has(pairs[at] ?? "");
      found += isInWord ? weight : weight * ALONE;
    });
    return total === 0 ? 0 : found / total;
  }

  return {
    /** How much of `phrase` is found in `other`, from 0 to 1. */
    overlap: (phrase: Phrase, other: Phrase) => shareFound(phrase, other.terms),
    /** How much of `phrase` is found in any document: low for a question about something else. */
    familiarity: (phrase: Phrase) => shareFound(phrase, holders),
  };
}

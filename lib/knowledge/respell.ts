import sortBy from "lodash/sortBy";

import type { Homophones, QaEntry } from "./qa";

/** Too common to be any one entry's keyword. */
const GENERAL_TERMS = ["志愿", "专业", "录取"];

/**
 * Mends the slips of a pinyin keyboard: 平行自愿 → 平行志愿, 调济 → 调剂. A stretch of text becomes
 * a keyword if it sounds the same, shares a character with it and appears in no entry's question.
 */
export function createRespeller(
  entries: readonly QaEntry[],
  homophones: Homophones,
) {
  const terms = [
    ...GENERAL_TERMS,
    ...entries.flatMap(({ keywords }) => keywords),
  ];
  const usage = [
    terms,
    ...entries.map(({ question, variants }) => [question, variants]),
  ].join();

  const sounds = new Map(
    homophones.flatMap((group) =>
      [...group].map((character) => [character, group.charAt(0)]),
    ),
  );
  const soundOf = (text: string) =>
    text.replace(
      /[\u4e00-\u9fff]/g,
      (character) => sounds.get(character) ?? character,
    );

  const longestFirst = sortBy([...new Set(terms)], (term) => -term.length).map(
    (term) => ({
      term,
      sound: soundOf(term),
    }),
  );

  return (text: string): string => {
    const heard = soundOf(text);
    let mended = text;
    for (const { term, sound } of longestFirst) {
      for (
        let at = heard.indexOf(sound);
        at >= 0;
        at = heard.indexOf(sound, at + 1)
      ) {
        const typed = mended.slice(at, at + term.length);
        if (
          [...typed].some((character) => term.includes(character)) &&
          !usage.includes(typed)
        ) {
          mended = mended.slice(0, at) + term + mended.slice(at + term.length);
        }
      }
    }
    return mended;
  };
}

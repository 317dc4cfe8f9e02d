import { createWordFilter } from "@/lib/circle/text";

import { Refusal } from "./refusal";

/** Returns a check for text that others will read. It names the word, so that the writer can mend the text. */
export function createWordGuard(blockedWords: string[]) {
  const findWord = createWordFilter(blockedWords);
  return (...texts: (string | null | undefined)[]): void => {
    for (const text of texts) {
      const word = text && findWord(text);
      if (word)
        throw new Refusal("blockedWord", "The text has a blocked word.", {
          detail: word,
        });
    }
  };
}

import { tidy } from "@/lib/input/tidy";

export const MAX_BODY = 2000;
export const MAX_CAMPUS = 20;
export const MAX_NICKNAME = 16;

export type TextFault = "empty" | "tooLong" | "unreadable";

/** Takes up no room, or looks like nothing. */
const INVISIBLE =
  /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufe0f]/g;

/** Control characters and halves of an emoji, which a database cannot keep as they are. */
const UNREADABLE = /[\0-\x08\x0e-\x1f\ud800-\udfff]/u;

/** Counts code points, so that 𠮷 and 😀 are one character each. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function findTextFault(
  text: string,
  max: number,
): TextFault | undefined {
  if (text.replace(INVISIBLE, "") === "") return "empty";
  if (countCharacters(text) > max) return "tooLong";
  return UNREADABLE.test(text) ? "unreadable" : undefined;
}

/** Commas and full stops stay, so that 古代，考试 does not read as 代考. */
function withoutDisguise(text: string): string {
  return tidy(text.replace(INVISIBLE, ""))
    .replace(/[-_*.·~|/\\#@+=^]/g, "")
    .toLowerCase();
}

/** Returns a search for the first of `words` in a text, through spacing, case, width and filler symbols. */
export function createWordFilter(
  words: readonly string[],
): (text: string) => string | undefined {
  const entries = words
    .map((word) => ({ word, plain: withoutDisguise(word) }))
    .filter(({ plain }) => plain);
  return (text) => {
    const plainText = withoutDisguise(text);
    return entries.find(({ plain }) => plainText.includes(plain))?.word;
  };
}

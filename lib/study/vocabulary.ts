import { addDays } from "./days";

export const WORD_LEVELS = ["cet4", "cet6"] as const;
export type WordLevel = (typeof WORD_LEVELS)[number];

export const DAILY_GOALS = [10, 20, 30, 50] as const;

/** Students know the commonest words from school, so each list leaves this many of them until last. */
export const SCHOOL_WORDS: Record<WordLevel, number> = {
  cet4: 1000,
  cet6: 2500,
};

export interface Word {
  id: string;
  word: string;
  phonetic: string | null;
  /** One part of speech a line. */
  meaning: string;
}

/** A word with no progress is new. */
export interface WordProgress {
  status: "learning" | "known";
  lastSeen: string;
  /** The day on which a word that is being learnt comes back. */
  due: string | null;
  /** Times known since it was last missed. */
  recalls: number;
}

/** Days until a missed word comes back, by its recalls. After the last it is known. */
const REVIEW_GAPS = [1, 3];

export function afterAnswer(
  before: WordProgress | undefined,
  isKnown: boolean,
  today: string,
): WordProgress {
  // A second tap on the same day proves nothing.
  if (isKnown && before?.lastSeen === today) return before;
  const recalls = isKnown ? (before?.recalls ?? 0) + 1 : 0;
  const gap = isKnown && !before ? undefined : REVIEW_GAPS[recalls];
  return gap === undefined
    ? { status: "known", lastSeen: today, due: null, recalls }
    : {
        status: "learning",
        lastSeen: today,
        due: addDays(today, gap),
        recalls,
      };
}

/** The dictionary types stress and length as ASCII, with a full stop for both secondary stress and "or". */
export function formatPhonetic(typed: string): string {
  const [first = ""] = typed.split(/[.,;] |(?<='.+)[.,](?=.*')/);
  return `/${first.replace(/'/g, "ˈ").replace(/[.,]/g, "ˌ").replace(/:/g, "ː")}/`;
}

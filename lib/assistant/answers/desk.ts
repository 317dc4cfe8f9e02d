import type { College } from "@/lib/admission/college";
import type { QaEntry } from "@/lib/knowledge/qa";
import type { QaSearch } from "@/lib/knowledge/qa-search";

import type { Answer, Card } from "../answer";
import type { Context } from "../context";
import type { Question } from "../question";
import type { Source } from "../source";
import type { Lexicon } from "../understand/lexicon";

/** What is kept in memory between questions. */
export interface Library {
  /** Its colleges are best known first. */
  lexicon: Lexicon;
  collegeById: ReadonlyMap<string, College>;
  entryById: ReadonlyMap<string, QaEntry>;
  searchQa: QaSearch;
}

/** Everything that an answer may consult. */
export interface Desk extends Library {
  source: Source;
  context: Context;
}

export type Optional<Value> = Value | false | null | undefined;

/** An answer in the making. Parts that do not apply may be left falsy. */
export interface Reply extends Partial<Pick<Answer, "stance" | "choices">> {
  /** Paragraphs, conclusion first. */
  say: Optional<string>[];
  /** Passages of `say` that the cards repeat. */
  echoes?: Optional<string>[];
  /** Caveats, which follow all that is said and are given once however many parts raise them. */
  notes?: Optional<string>[];
  /** Set when nothing is held of what was asked. */
  isBlank?: boolean;
  /** The closing question. */
  ask?: string;
  cards?: Optional<Card>[];
  followUps?: Optional<string>[];
}

export function mergeReplies(replies: readonly Reply[]): Reply {
  const asking = replies.find(({ ask }) => ask);
  return {
    say: replies.flatMap(({ say }) => say),
    echoes: replies.flatMap(({ echoes = [] }) => echoes),
    notes: replies.flatMap(({ notes = [] }) => notes),
    cards: replies.flatMap(({ cards = [] }) => cards),
    followUps: replies.flatMap(({ followUps = [] }) => followUps),
    isBlank: replies.every(({ isBlank }) => isBlank),
    ask: asking?.ask,
    choices: asking?.choices,
    stance: replies.some(({ stance }) => stance === "unsure")
      ? "unsure"
      : undefined,
  };
}

export function collegesOf(
  { colleges }: Question,
  { collegeById }: Desk,
): College[] {
  return colleges.flatMap(({ id }) => collegeById.get(id) ?? []);
}

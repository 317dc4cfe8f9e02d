import type { College, EliteTag } from "@/lib/admission/college";
import type { Subject } from "@/lib/admission/subjects";
import type { Track } from "@/lib/admission/tracks";

import type { Field, Place } from "../question";

export type Term =
  /** `options` are likeliest first. A loose reading is answered and said to be one; a guess is only offered. */
  | {
      kind: "college";
      options: readonly College[];
      isLoose?: boolean;
      isGuess?: boolean;
    }
  | { kind: "group"; members: readonly College[] }
  | { kind: "shunned"; colleges: readonly College[] }
  | { kind: "field"; field: Field }
  | { kind: "place"; place: Place }
  | { kind: "track"; track?: Track; subjects?: Subject[] }
  | { kind: "tag"; tag: EliteTag }
  | { kind: "score"; value: number }
  | { kind: "rank"; value: number }
  | { kind: "year"; value: number }
  | { kind: "fee"; value: number };

/** A stretch of the question: a recognised term, or the plain text between two. */
export interface Word {
  text: string;
  term?: Term;
}

/** Typed text is in lower case, so capitals are free to stand for terms. */
const MARKS: Record<Term["kind"], string> = {
  college: "C",
  group: "C",
  shunned: "X",
  field: "M",
  place: "P",
  track: "T",
  tag: "G",
  score: "S",
  rank: "R",
  year: "Y",
  fee: "F",
};

/** The sentence with a letter for each term: 河南理科600能上郑大吗 has the shape PTS能上C吗. Rules match shapes. */
export function shapeOf(words: readonly Word[]): string {
  return words
    .map(({ text, term }) => (term ? MARKS[term.kind] : text))
    .join("");
}

/** 武大转专业到计算机难吗 as a general question. Undefined when it is one already. */
export function gistOf(words: readonly Word[]): string | undefined {
  const general = words.filter((word) => !/[CMSR]/.test(shapeOf([word])));
  return general.length < words.length
    ? general.map(({ text }) => text).join("")
    : undefined;
}

/** A word with the shape of the sentence on either side of it. */
export interface Placed {
  text: string;
  before: string;
  after: string;
}

export function around(words: readonly Word[], index: number): Placed {
  return {
    text: words[index]?.text ?? "",
    before: shapeOf(words.slice(0, index)),
    after: shapeOf(words.slice(index + 1)),
  };
}

type TermOf<Kind> = Extract<Term, { kind: Kind }>;

/** The terms of some kinds in order, without those that are taken back: 不是河南，是河北. */
export function termsOf<Kind extends Term["kind"]>(
  words: readonly Word[],
  ...kinds: Kind[]
): (TermOf<Kind> & Placed)[] {
  const isWanted = (term?: Term): term is TermOf<Kind> =>
    kinds.some((kind) => kind === term?.kind);
  return words.flatMap(({ term }, index) => {
    if (!isWanted(term)) return [];
    const placed = around(words, index);
    const mark = MARKS[term.kind];
    const isTakenBack =
      /(^|[^是])不是$/.test(placed.before) &&
      (placed.before + placed.after).includes(mark);
    return isTakenBack ? [] : [{ ...term, ...placed }];
  });
}

/** Joins neighbouring plain words, so that a pattern can run across them. */
export function joinPlain(words: readonly Word[]): Word[] {
  const joined: Word[] = [];
  for (const word of words) {
    const last = joined[joined.length - 1];
    if (last && !last.term && !word.term) last.text += word.text;
    else if (word.text !== "") joined.push({ ...word });
  }
  return joined;
}

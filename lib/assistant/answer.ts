import type { College } from "@/lib/admission/college";
import type { Band } from "@/lib/admission/report/bands";
import type { PastLine } from "@/lib/admission/report/report";
import type { Track } from "@/lib/admission/tracks";

import type { Question } from "./question";

export interface RankCard {
  kind: "rank";
  provinceCode: string;
  rows: {
    year: number;
    track: Track;
    score: number;
    rank: number;
    band: [best: number, worst: number];
  }[];
  source: string;
}

export interface ControlLinesCard {
  kind: "controlLines";
  provinceCode: string;
  rows: { year: number; track: Track; batch: string; score: number }[];
  source: string;
}

export interface CollegeRow {
  college: College;
  /** Set when the lines are one major's and not the college's. */
  major?: string;
  /** Newest first. Empty when no province is known, or none is held. */
  lines: PastLine[];
  /** Where the candidate stands, by the report's rules. */
  standing?: Standing;
  odds?: number;
  /** A few words on this college: majors within reach, or why it has no standing. */
  note?: string;
}

export type Standing = Band | "tooHigh" | "subjectsClosed";

export interface CollegesCard {
  kind: "colleges";
  title: string;
  /** The candidate's province, whose lines these are. */
  provinceCode?: string;
  rows: CollegeRow[];
  source: string;
}

export interface MajorLineRow {
  name: string;
  lines: PastLine[];
  standing?: Standing;
  /** Yuan a year. */
  tuition?: number;
  note?: string;
}

export interface MajorLinesCard {
  kind: "majorLines";
  college: College;
  provinceCode: string;
  rows: MajorLineRow[];
  source: string;
}

export interface MajorsCard {
  kind: "majors";
  rows: { code: string; name: string; detail: string }[];
  source: string;
}

export interface ReadingCard {
  kind: "reading";
  rows: { id: string; title: string }[];
  source: string;
}

export type Card =
  | RankCard
  | ControlLinesCard
  | CollegesCard
  | MajorLinesCard
  | MajorsCard
  | ReadingCard;

/** Something to tap instead of typing: `send` goes into the chat as the user's next message. */
export interface Choice {
  label: string;
  send: string;
}

/** Plain JSON, stored with the turn. */
export interface Answer {
  /** What was understood. Hand it back as the next turn's `context.previous`. */
  question: Question;
  /** "asking" still says what it can first; "unsure" owns up to having no answer. */
  stance: "answered" | "asking" | "unsure";
  /** Chinese Markdown, conclusion first. Of the user's own text it holds only Han characters, so no markup. */
  text: string;
  /** `text` without what its cards repeat, for a screen that shows both. */
  brief: string;
  /** The small print: plain sentences on what the answer rests on and leaves out. */
  notes: string[];
  cards: Card[];
  /** Replies to the question that `text` ends with. */
  choices: Choice[];
  followUps: string[];
}

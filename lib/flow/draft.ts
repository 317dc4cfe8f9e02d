import { findSubjectsFault } from "@/lib/admission/electives";
import type { Priority } from "@/lib/admission/priorities";
import { type Profile, reviseProfile } from "@/lib/admission/profile";
import { provinceOf } from "@/lib/admission/provinces";
import { readRank, readScore } from "@/lib/input/whole-number";

export const STEPS = ["origin", "score", "priorities", "review"] as const;
export type Step = (typeof STEPS)[number];

/** A flow that is under way: the answers so far, and the two fields as they were typed. */
export interface Draft {
  step: Step;
  answers: Partial<Profile> & Pick<Profile, "year">;
  /** The family chose to go on without the elected subjects. */
  subjectsUnknown: boolean;
  scoreText: string;
  rankText: string;
}

export function startDraft(profile: Profile | null, year: number): Draft {
  const blank: Draft = {
    step: "origin",
    answers: { year },
    subjectsUnknown: false,
    scoreText: "",
    rankText: "",
  };
  if (!profile) return blank;
  return {
    ...blank,
    answers: { ...profile, year },
    subjectsUnknown: profile.subjects.length === 0,
    scoreText: String(profile.score),
    rankText: String(profile.slipRank ?? ""),
  };
}

/** Applies an answer, and clears the later ones that it makes stale. */
export function answer(draft: Draft, change: Partial<Profile>): Draft {
  const answers = {
    year: draft.answers.year,
    ...reviseProfile(draft.answers, change),
  };
  const sameStanding = (["provinceCode", "track", "score"] as const).every(
    (key) => answers[key] === draft.answers[key],
  );
  return { ...draft, answers, rankText: sameStanding ? draft.rankText : "" };
}

export function typeScore(draft: Draft, scoreText: string): Draft {
  return answer(
    { ...draft, scoreText },
    { score: readScore(scoreText, Infinity).value },
  );
}

const USUAL_WEIGHT = 2;

/** Changes one priority. One with no values left is dropped. */
export function setPriority(
  draft: Draft,
  key: Priority["key"],
  change: Partial<Omit<Priority, "key">>,
): Draft {
  const priorities = draft.answers.priorities ?? [];
  const changed: Priority = {
    key,
    weight: USUAL_WEIGHT,
    values: [],
    ...priorities.find((priority) => priority.key === key),
    ...change,
  };
  const others = priorities.filter((priority) => priority.key !== key);
  return answer(draft, {
    priorities: changed.values.length > 0 ? [...others, changed] : others,
  });
}

export type Origin = Pick<
  Profile,
  "provinceCode" | "track" | "year" | "subjects"
>;

/** Step 1's answers, once they are complete. */
export function originOf({ answers, subjectsUnknown }: Draft): Origin | null {
  const { provinceCode, track, year, subjects = [] } = answers;
  if (!provinceCode || !track) return null;
  if (subjectsUnknown) return { provinceCode, track, year, subjects: [] };
  const complete =
    subjects.length > 0 &&
    !findSubjectsFault(provinceOf(provinceCode), track, subjects);
  return complete ? { provinceCode, track, year, subjects } : null;
}

/** The whole profile, once steps 1 and 2 are complete and neither field is at fault. */
export function profileOf(draft: Draft): Profile | null {
  const origin = originOf(draft);
  if (!origin) return null;
  const score = readScore(
    draft.scoreText,
    provinceOf(origin.provinceCode).maxScore,
  );
  const rank = readRank(draft.rankText);
  if (score.fault || (rank.fault && rank.fault !== "empty")) return null;
  const { aboveLine, priorities = [] } = draft.answers;
  return {
    ...origin,
    score: score.value,
    slipRank: rank.value,
    aboveLine,
    priorities,
  };
}

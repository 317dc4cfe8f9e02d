import isUndefined from "lodash/isUndefined";
import omit from "lodash/omit";
import omitBy from "lodash/omitBy";

import type { Profile } from "@/lib/admission/profile";
import { findSubject } from "@/lib/admission/subjects";

import type { Context } from "../context";
import type { Candidate, Intent } from "../question";
import { readLineGap } from "./line-gap";
import { type Placed, shapeOf, termsOf, type Word } from "./words";

const known = (candidate: Candidate): Candidate =>
  omitBy(candidate, isUndefined);

/** Of several figures, the candidate's own: in 郑大去年590，我600, the second. */
function ownFigure(
  figures: readonly (Placed & { value: number })[],
): number | undefined {
  const others = /(线|最低分?|录取分|要|收)(是|为)?$/;
  const own = figures.filter(({ before }) => !others.test(before));
  return (
    own.find(({ before }) =>
      /(我|孩子|娃|儿子|女儿|闺女|考了)[^,C]{0,4}$/.test(before),
    ) ?? own[0]
  )?.value;
}

/** Only what this sentence says of the candidate. */
export function readCandidate(
  words: readonly Word[],
  provinceCode?: string,
): Candidate {
  const tracks = termsOf(words, "track");
  const dropped = /(?:没有?|不|未)[选学](物理|化学|生物|政治)/.exec(
    words.map(({ text }) => text).join(""),
  )?.[1];
  const score = ownFigure(termsOf(words, "score"));
  // In 612能进前两万吗, the rank is only a goal.
  const ranks = termsOf(words, "rank").filter(
    ({ before }) => score === undefined || !/能[^,]{0,5}前$/.test(before),
  );
  return known({
    provinceCode,
    track: tracks.find(({ track }) => track)?.track,
    subjects: tracks.find(({ subjects }) => subjects)?.subjects,
    droppedSubject: dropped ? findSubject(dropped) : undefined,
    score,
    rank: ownFigure(ranks),
    lineGap: /[SR]/.test(shapeOf(words))
      ? undefined
      : readLineGap(shapeOf(words)),
  });
}

function candidateOf({
  provinceCode,
  track,
  subjects,
  score,
  slipRank,
}: Profile): Candidate {
  return known({
    provinceCode,
    track,
    score,
    rank: slipRank,
    subjects: subjects.length > 0 ? subjects : undefined,
  });
}

export const hasFigure = ({ score, rank, lineGap }: Candidate): boolean =>
  (score ?? rank ?? lineGap) !== undefined;
const isHumanities = ({ track }: Candidate) =>
  track === "history" || track === "arts";

/** Fills what the sentence leaves out from earlier turns and the profile, dropping whatever it makes stale. */
export function completeCandidate(
  stated: Candidate,
  intent: Intent,
  isFragment: boolean,
  { previous, profile }: Context,
): Candidate {
  const saved = profile ? candidateOf(profile) : {};
  let earlier =
    previous && Object.keys(previous.candidate).length > 0
      ? previous.candidate
      : saved;
  // A look at another province's lines does not make the user forget their own score.
  const needsFigure =
    ["chance", "recommend", "rank", "report"].includes(intent) && !isFragment;
  const isBackHome =
    stated.provinceCode === undefined
      ? needsFigure && !hasFigure(stated)
      : stated.provinceCode === saved.provinceCode;
  if (
    profile &&
    isBackHome &&
    (!hasFigure(earlier) ||
      earlier.provinceCode !== (stated.provinceCode ?? earlier.provinceCode))
  )
    earlier = saved;

  const differs = (key: "provinceCode" | "score") =>
    stated[key] !== undefined &&
    earlier[key] !== undefined &&
    stated[key] !== earlier[key];
  const switchesTrack =
    stated.track &&
    earlier.track &&
    isHumanities(stated) !== isHumanities(earlier);
  const kept = { ...earlier };

  if (differs("provinceCode")) {
    // 那山东呢 moves the same question elsewhere; a whole new question is about somebody else.
    if (!isFragment) return stated;
    if (kept.track === "general") delete kept.track;
    if (kept.score !== undefined) delete kept.rank;
  }
  if (switchesTrack || stated.subjects || stated.droppedSubject) {
    delete kept.subjects;
    delete kept.droppedSubject;
  }
  if (
    (switchesTrack && kept.score !== undefined) ||
    (stated.score !== undefined && stated.score !== earlier.score)
  )
    delete kept.rank;
  // A rank given in reply refines the score before it; anywhere else it stands alone.
  if (stated.rank !== undefined && (!isFragment || intent === "rank"))
    delete kept.score;
  if (hasFigure(stated)) delete kept.lineGap;
  return {
    ...(stated.lineGap ? omit(kept, "score", "rank") : kept),
    ...stated,
  };
}

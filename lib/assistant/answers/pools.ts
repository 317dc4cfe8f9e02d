import { electivesFor } from "@/lib/admission/electives";
import type { Pool } from "@/lib/admission/lines";
import type { Profile } from "@/lib/admission/profile";
import { provinceOf, PROVINCES } from "@/lib/admission/provinces";
import { scoreOfRank } from "@/lib/admission/rank-table";
import type { Subject } from "@/lib/admission/subjects";
import {
  type Track,
  TRACK_NAMES,
  trackIn,
  tracksIn,
} from "@/lib/admission/tracks";
import { comingExamYear } from "@/lib/admission/years";

import type { Candidate } from "../question";
import { type Desk, mergeReplies, type Reply } from "./desk";

export const ASK_PROVINCE = {
  ask: "你是哪个省份的考生？",
  choices: PROVINCES.map(({ name }) => ({
    label: name,
    send: `我是${name}考生`,
  })),
};

export const ASK_FIGURE = {
  ask: "你的分数或位次是多少？还没出分，给个估计也可以。",
};

/** The candidate's pool, or both of the province's while the track is unknown. Tracks are the coming exam's. */
export function poolsOf(
  { provinceCode, track }: Candidate,
  { context }: Desk,
): Pool[] {
  if (!provinceCode) return [];
  const province = provinceOf(provinceCode);
  const year = comingExamYear(context.today);
  const tracks = track
    ? [trackIn(province, track, year)]
    : tracksIn(province, year);
  return tracks.map((own) => ({ provinceCode, track: own }));
}

/** Answers for each pool that the candidate may be in, and then asks which it is. */
export async function forEachPool(
  candidate: Candidate,
  desk: Desk,
  reply: (pool: Pool) => Promise<Reply>,
): Promise<Reply> {
  const pools = poolsOf(candidate, desk);
  const replies = await Promise.all(pools.map(reply));
  // 计算机 has no history lines, so a candidate who asks about it need not be asked for a track.
  const useful = replies.filter(({ isBlank }) => !isBlank);
  const merged = mergeReplies(useful.length > 0 ? useful : replies);
  if (useful.length < 2) return merged;
  const names = pools.map(({ track }) => TRACK_NAMES[track]);
  return {
    ...merged,
    ask: `你是${names.join("还是")}？`,
    choices: names.map((name) => ({ label: name, send: name })),
  };
}

function subjectsOf(
  { subjects = [], droppedSubject }: Candidate,
  provinceCode: string,
  track: Track,
): Subject[] {
  if (!droppedSubject || subjects.length > 0) return subjects;
  // Any other subject may have been elected, so only the dropped one closes a major.
  const { fixed, options } = electivesFor(provinceOf(provinceCode), track);
  return [...fixed, ...options].filter((subject) => subject !== droppedSubject);
}

/** The profile that the report's rules take. The saved one keeps its answers, so the chat and the report agree. */
export async function profileOf(
  candidate: Candidate,
  pool: Pool,
  { context, source }: Desk,
): Promise<Profile> {
  const { table } = await source.scale(pool);
  const { rank } = candidate;
  const equalScore =
    rank === undefined
      ? undefined
      : (scoreOfRank(table, rank)?.score ?? (table.at(-1)?.score ?? 1) - 1);
  const score = candidate.score ?? equalScore ?? 0;
  const saved = context.profile;
  const isSaved =
    saved?.provinceCode === pool.provinceCode &&
    saved.track === pool.track &&
    saved.score === score &&
    saved.slipRank === rank;
  return {
    year: comingExamYear(context.today),
    priorities: [],
    ...(isSaved && saved),
    ...pool,
    score,
    slipRank: rank,
    subjects: subjectsOf(candidate, pool.provinceCode, pool.track),
  };
}

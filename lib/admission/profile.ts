import { z } from "zod";

import { MAX_RANK } from "@/lib/input/whole-number";

import { electivesFor, findSubjectsFault } from "./electives";
import { MAX_PRIORITIES, prioritySchema } from "./priorities";
import { PROVINCES, provinceOf } from "./provinces";
import { SUBJECTS } from "./subjects";
import { TRACK_NAMES, tracksIn, type Track } from "./tracks";

export const profileSchema = z
  .object({
    provinceCode: z.enum(PROVINCES.map((province) => province.code)),
    /** A track of the exam in `year`. */
    track: z.enum(Object.keys(TRACK_NAMES) as Track[]),
    /** The year of the candidate's own exam. */
    year: z.int().min(2000).max(2100),
    score: z.int().min(0),
    /** The rank printed on the score slip. */
    slipRank: z.int().min(1).max(MAX_RANK).optional(),
    /** All three, the first choice included; empty when they are not given. */
    subjects: z.array(z.enum(SUBJECTS)).max(SUBJECTS.length),
    /** The candidate's own word on this year's undergraduate line. */
    aboveLine: z.boolean().optional(),
    priorities: z.array(prioritySchema).max(MAX_PRIORITIES),
  })
  .superRefine(({ provinceCode, track, year, score, subjects }, context) => {
    const province = provinceOf(provinceCode);
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });

    if (!tracksIn(province, year).includes(track))
      refuse("track", "Not a track of this province in this year");
    if (score > province.maxScore)
      refuse("score", `Above this province's maximum of ${province.maxScore}`);
    if (subjects.length > 0 && findSubjectsFault(province, track, subjects)) {
      refuse("subjects", "Not a combination of this province and track");
    }
  });

export type Profile = z.infer<typeof profileSchema>;

/** Applies a change to a half-made profile, and clears the answers that the change makes stale. */
export function reviseProfile(
  draft: Partial<Profile>,
  change: Partial<Profile>,
): Partial<Profile> {
  const changes = (field: keyof Profile) =>
    field in change && change[field] !== draft[field];
  const movesPool = changes("provinceCode") || changes("track");
  const stale = (movesPool || changes("score")) && {
    slipRank: undefined,
    aboveLine: undefined,
  };
  const revised: Partial<Profile> = {
    ...draft,
    ...(changes("slipRank") && { aboveLine: undefined }),
    ...stale,
    ...change,
  };
  if (!movesPool || revised.provinceCode === undefined) return revised;

  const province = provinceOf(revised.provinceCode);
  const tracks = tracksIn(province, revised.year ?? province.reformYear);
  const track =
    tracks.length === 1
      ? tracks[0]
      : tracks.find((offered) => offered === revised.track);
  if (!track) return { ...revised, track, subjects: [] };

  const { subjects = [] } = revised;
  const stillFit = findSubjectsFault(province, track, subjects) === null;
  return {
    ...revised,
    track,
    subjects: stillFit ? subjects : electivesFor(province, track).fixed,
  };
}

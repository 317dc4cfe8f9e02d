import type { Sql } from "@/db/database";
import { loadAdmissions } from "@/db/reference/admissions";
import { collegeLines } from "@/db/reference/college-lines";
import { controlLines } from "@/db/reference/control-lines";
import { rankTable } from "@/db/reference/rank-tables";
import type { Level } from "@/lib/admission/college";
import type { Profile } from "@/lib/admission/profile";
import { PROVINCES, type Province } from "@/lib/admission/provinces";
import { scoreOfRank } from "@/lib/admission/rank-table";
import type { Admissions } from "@/lib/admission/report/admissions";
import { lastRankOf } from "@/lib/admission/report/outlook";
import { TRACK_NAMES, tracksIn, type Track } from "@/lib/admission/tracks";
import { LATEST_YEAR } from "@/lib/admission/years";

export const TEST_YEAR = LATEST_YEAR + 1;

const RANKS_PER_TRIAL = 40;

/** One province and track: what the app knows, some candidates of the test year, and that year's lines. */
export interface Trial {
  name: string;
  admissions: Admissions;
  profiles: (Profile & { slipRank: number })[];
  /** By college id. */
  outcomes: Map<string, { score: number; rank: number }>;
}

async function loadTrial(
  shipped: Sql,
  later: Sql,
  province: Province,
  track: Track,
  level: Level,
): Promise<Trial | null> {
  const pool = { provinceCode: province.code, track };
  const admissions = await loadAdmissions(
    shipped,
    { ...pool, score: 0 },
    level,
  );
  const scale = {
    table: await rankTable(later, pool, TEST_YEAR),
    controlLines: await controlLines(later, pool, TEST_YEAR),
  };

  const outcomes: Trial["outcomes"] = new Map();
  for (const line of await collegeLines(later, pool, TEST_YEAR)) {
    if (line.isMain && line.level === level && line.minRank !== null) {
      outcomes.set(line.collegeId, {
        score: line.minScore,
        rank: line.minRank,
      });
    }
  }

  const aboveLine = level === "undergraduate";
  const first = aboveLine ? 0 : (lastRankOf(scale, "undergraduate") ?? 0);
  const last = lastRankOf(scale, level) ?? 0;
  if (!admissions.hasRanks || outcomes.size === 0 || last <= first) return null;

  const profiles = Array.from({ length: RANKS_PER_TRIAL }, (_, step) => {
    const slipRank = Math.round(
      first + ((last - first) * (step + 0.5)) / RANKS_PER_TRIAL,
    );
    const score = scoreOfRank(scale.table, slipRank)?.score ?? 0;
    return {
      ...pool,
      year: TEST_YEAR,
      score,
      slipRank,
      aboveLine,
      subjects: [],
      priorities: [],
    };
  });
  return {
    name: `${province.name} ${TRACK_NAMES[track]}`,
    admissions,
    profiles,
    outcomes,
  };
}

/** A trial for every province and track that has a published table and ranked lines at this level. */
export async function loadTrials(
  shipped: Sql,
  later: Sql,
  level: Level,
): Promise<Trial[]> {
  const trials = await Promise.all(
    PROVINCES.filter((province) => province.rankTable === "published").flatMap(
      (province) =>
        tracksIn(province, TEST_YEAR).map((track) =>
          loadTrial(shipped, later, province, track, level),
        ),
    ),
  );
  return trials.filter((trial) => trial !== null);
}

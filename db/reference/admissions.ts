import type { Sql } from "@/db/database";
import type { Level } from "@/lib/admission/college";
import type { Profile } from "@/lib/admission/profile";
import { provinceOf } from "@/lib/admission/provinces";
import {
  createAdmissions,
  type Admissions,
} from "@/lib/admission/report/admissions";
import { standingOf, type Scale } from "@/lib/admission/standing";
import { trackIn, type Track } from "@/lib/admission/tracks";
import { LATEST_YEAR } from "@/lib/admission/years";

import { createCache } from "./cache";
import { controlLines } from "./control-lines";
import { dataInfo } from "./data-info";
import { hasLines, readOffers } from "./offers";
import { rankTable } from "./rank-tables";
import { poolKey } from "./schema";

const keepScale = createCache<Scale>();
const keepAdmissions = createCache<Admissions>();

export function loadScale(
  db: Sql,
  provinceCode: string,
  track: Track,
): Promise<Scale> {
  const pool = { provinceCode, track };
  return keepScale(db, poolKey(pool).join(), async () => {
    const province = provinceOf(provinceCode);
    const [table, lines] = await Promise.all([
      rankTable(db, pool, LATEST_YEAR),
      controlLines(db, pool, LATEST_YEAR),
    ]);
    return {
      province,
      year: LATEST_YEAR,
      track: trackIn(province, track, LATEST_YEAR),
      table,
      controlLines: lines,
    };
  });
}

/** Everything that a profile's report is made from. The level defaults to the one that its control line allows. */
export async function loadAdmissions(
  db: Sql,
  profile: Pick<
    Profile,
    "provinceCode" | "track" | "score" | "slipRank" | "aboveLine"
  >,
  wantedLevel?: Level,
): Promise<Admissions> {
  const scale = await loadScale(db, profile.provinceCode, profile.track);
  const level = wantedLevel ?? standingOf(scale, profile).level;
  return keepAdmissions(db, [...poolKey(profile), level].join(), async () => {
    const [offered, { planYear }, hasVocationalLines] = await Promise.all([
      readOffers(db, profile, level),
      dataInfo(db),
      hasLines(db, profile, "vocational"),
    ]);
    return createAdmissions({
      scale,
      level,
      planYear,
      hasVocationalLines,
      ...offered,
    });
  });
}

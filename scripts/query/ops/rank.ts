import { rankTable } from "@/db/reference/rank-tables";
import { rankOfScore } from "@/lib/admission/rank-table";

import { defineOp } from "../op";
import { lookupSchema, readLookup, requireScore, typed } from "../read/request";

export const rank = defineOp(
  lookupSchema.extend({ score: typed }),
  async (request, db) => {
    const { pool, year } = readLookup(request);
    const score = requireScore(request.score, pool.province);
    const found = rankOfScore(await rankTable(db, pool, year), score);
    return found.kind === "ranked"
      ? { rank: found.rank, band: found.band }
      : { rank: null, band: null };
  },
);

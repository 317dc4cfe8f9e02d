import type { Sql } from "@/db/database";
import type { Pool } from "@/lib/admission/lines";
import type { RankRow, RankTable } from "@/lib/admission/rank-table";

import { poolKey } from "./schema";

/** Empty where the province publishes no table. */
export function rankTable(
  db: Sql,
  pool: Pool,
  year: number,
): Promise<RankTable> {
  return db.all<RankRow>(
    `SELECT score, cumulative_rank AS cumulativeRank FROM rank_rows
     WHERE province = ? AND track = ? AND year = ? ORDER BY score DESC`,
    [...poolKey(pool), year],
  );
}

import type { Sql } from "@/db/database";
import type { Pool } from "@/lib/admission/lines";
import type { RankRow, RankTable } from "@/lib/admission/rank-table";

import { createCache } from "./cache";
import { poolKey } from "./schema";

const keep = createCache<RankTable>();

/** Empty where the province publishes no table. */
export function rankTable(
  db: Sql,
  pool: Pool,
  year: number,
): Promise<RankTable> {
  const key = [...poolKey(pool), year];
  return keep(db, key.join(), () =>
    db.all<RankRow>(
      `SELECT score, cumulative_rank AS cumulativeRank FROM rank_rows
     WHERE province = ? AND track = ? AND year = ? ORDER BY score DESC`,
      key,
    ),
  );
}

import type { Sql } from "@/db/database";
import type { ControlLine } from "@/lib/admission/control-lines";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { trackIn } from "@/lib/admission/tracks";

import { poolKey } from "./schema";

/** One year's control lines, highest first. */
export async function controlLines(
  db: Sql,
  pool: Pool,
  year: number,
): Promise<ControlLine[]> {
  const rows = await db.all<Omit<ControlLine, "track">>(
    `SELECT year, batch, kind, score, rank FROM control_lines
     WHERE province = ? AND track = ? AND year = ? ORDER BY score DESC`,
    [...poolKey(pool), year],
  );
  const track = trackIn(provinceOf(pool.provinceCode), pool.track, year);
  return rows.map((row) => ({ ...row, track }));
}

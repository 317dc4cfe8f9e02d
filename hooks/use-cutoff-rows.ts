import { everyLineOfLevel, mainLinesOfLevel } from "@/db/reference/lookup";
import type { Level } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { matchesFilter } from "@/lib/library/college-filter";
import {
  type CutoffFilter,
  needsOnlyMainLines,
  readScoreRange,
} from "@/lib/lookup/cutoff-filter";
import {
  type CutoffOrder,
  isInScoreRange,
  sortCutoffRows,
  toCutoffRows,
} from "@/lib/lookup/cutoff-table";

import { useColleges } from "./use-colleges";
import { useLocalQuery } from "./use-database";

interface CutoffRequest {
  pool: Pool;
  level: Level;
  text: string;
  filter: CutoffFilter;
  /** Null keeps the order of the search. */
  order: CutoffOrder | null;
  isFiltering: boolean;
}

export function useMainLines(pool: Pool | null, level: Level) {
  return useLocalQuery(
    ["main-lines", pool, level],
    pool && ((db) => mainLinesOfLevel(db, pool, level)),
  );
}

/** The table opens on main lines alone. The rest, several times as many, are read once a filter may need them. */
export function useCutoffRows({
  pool,
  level,
  text,
  filter,
  order,
  isFiltering,
}: CutoffRequest) {
  const colleges = useColleges();
  const onlyMain = needsOnlyMainLines(filter);
  const main = useMainLines(pool, level);
  const every = useLocalQuery(
    ["every-line", pool, level],
    (db) => everyLineOfLevel(db, pool, level),
    { enabled: isFiltering || !onlyMain },
  );
  const lines = onlyMain ? main : every;

  const found = colleges.data?.search(text);
  const { from, to } = readScoreRange(filter, provinceOf(pool.provinceCode));
  const rows =
    found &&
    lines.data &&
    toCutoffRows(
      found.filter((college) => matchesFilter(college, filter.colleges)),
      lines.data,
      filter,
    ).filter((row) => isInScoreRange(row, from.value, to.value));

  const { isError, refetch } = colleges.isError ? colleges : lines;
  return {
    rows: {
      data: rows && order ? sortCutoffRows(rows, order) : rows,
      isError,
      refetch,
    },
    /** The best match for the text, whether or not it has a line. */
    bestMatch: found?.[0],
    heldLines: every.data ?? main.data,
  };
}

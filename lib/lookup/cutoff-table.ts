import sortBy from "lodash/sortBy";

import type { College } from "@/lib/admission/college";
import type { AdmissionType, CollegeLine } from "@/lib/admission/lines";
import { LATEST_YEAR } from "@/lib/admission/years";
import { allows } from "@/lib/library/college-filter";

/** One college and admission type, with the line that stands for it in each year. */
export interface CutoffRow {
  college: College;
  admissionType: AdmissionType;
  lines: Partial<Record<number, CollegeLine>>;
}

/** An empty list allows everything. */
export interface LineFilter {
  admissionTypes: readonly AdmissionType[];
  /** Null is for lines whose source names no batch. */
  batches: readonly (string | null)[];
}

export type CutoffOrder =
  { year: number; descending: boolean } | { nearRank: number };

const standsBefore = (line: CollegeLine, held?: CollegeLine) =>
  !held || line.isMain || (!held.isMain && line.minScore < held.minScore);

/**
 * Rows for `colleges`, in their order, from the lines of one level. Admission types never share a row,
 * so a special line cannot make a college look easy. Within a row the main line wins, or else the lowest.
 */
export function toCutoffRows(
  colleges: readonly College[],
  lines: readonly CollegeLine[],
  filter: LineFilter,
): CutoffRow[] {
  const byCollege = new Map(
    colleges.map((college) => [
      college.id,
      { college, rows: [] as CutoffRow[] },
    ]),
  );
  for (const line of lines) {
    const { collegeId, admissionType, batch, year } = line;
    const held = byCollege.get(collegeId);
    if (
      !held ||
      !allows(filter.admissionTypes, admissionType) ||
      !allows(filter.batches, batch)
    )
      continue;

    const row = held.rows.find((each) => each.admissionType === admissionType);
    if (!row)
      held.rows.push({
        college: held.college,
        admissionType,
        lines: { [year]: line },
      });
    else if (standsBefore(line, row.lines[year])) row.lines[year] = line;
  }
  return [...byCollege.values()].flatMap(({ rows }) => rows);
}

/** By the latest year's score. With either end set, a row that has none is left out. */
export function isInScoreRange(
  { lines }: CutoffRow,
  from?: number,
  to?: number,
): boolean {
  if (from === undefined && to === undefined) return true;
  const score = lines[LATEST_YEAR]?.minScore;
  return (
    score !== undefined && score >= (from ?? 0) && score <= (to ?? Infinity)
  );
}

function sortKey({ lines }: CutoffRow, order: CutoffOrder): number | undefined {
  if ("nearRank" in order) {
    const latest = lines[LATEST_YEAR];
    const rank =
      latest?.minRank ??
      (latest?.rankKind === "within" ? latest.rankBound : null);
    return rank === null ? undefined : Math.abs(rank - order.nearRank);
  }
  const score = lines[order.year]?.minScore;
  return score !== undefined && order.descending ? -score : score;
}

/** A row that lacks the figure goes last in either direction: a missing figure is never zero. */
export function sortCutoffRows(
  rows: readonly CutoffRow[],
  order: CutoffOrder,
): CutoffRow[] {
  return sortBy(rows, (row) => sortKey(row, order));
}

/** The batches that these admission types use, each with its number of colleges, the largest first. */
export function countBatches(
  lines: readonly CollegeLine[],
  admissionTypes: readonly AdmissionType[],
) {
  const colleges = new Map<string | null, Set<string>>();
  for (const { batch, collegeId, admissionType } of lines) {
    if (allows(admissionTypes, admissionType))
      colleges.set(
        batch,
        (colleges.get(batch) ?? new Set<string>()).add(collegeId),
      );
  }
  return sortBy(
    [...colleges].map(([batch, ids]) => ({ batch, colleges: ids.size })),
    (counted) => -counted.colleges,
  );
}

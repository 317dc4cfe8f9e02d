import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import type { DraftProgramme } from "./draft";

const nameOf = ({ college, name }: DraftProgramme) => `${college.id}|${name}`;

const hasOneRowAYear = (rows: DraftProgramme[]) =>
  uniqBy(rows, "planYear").length === rows.length;

function merge(rows: DraftProgramme[]): DraftProgramme[] {
  if (!hasOneRowAYear(rows)) return rows;
  const byYear = sortBy(rows, "planYear");
  return byYear.slice(-1).map((latest) => ({
    ...latest,
    lines: byYear.flatMap((row) => row.lines),
  }));
}

/** Joins the one-year rows of a sheet into programmes. Namesakes are joined only if their notes agree. */
export function pairYears(rows: DraftProgramme[]): DraftProgramme[] {
  const namesakes = groupBy(
    rows,
    (row) =>
      `${nameOf(row)}|${row.lines[0]?.level}|${row.lines[0]?.admissionType}`,
  );
  return Object.values(namesakes).flatMap((group) =>
    hasOneRowAYear(group)
      ? merge(group)
      : Object.values(groupBy(group, "note")).flatMap(merge),
  );
}

/** Sheets have no fees, so each programme takes its fee, length and subjects from the plan where it is still there. */
export function withPlan(
  programmes: DraftProgramme[],
  plan: DraftProgramme[],
): DraftProgramme[] {
  const byName = groupBy(plan, (entry) => `${nameOf(entry)}|${entry.planType}`);
  return programmes.map((programme) => {
    const namesakes =
      byName[`${nameOf(programme)}|${programme.lines[0]?.admissionType}`] ?? [];
    const agree =
      uniqBy(namesakes, (entry) => `${entry.tuition}|${entry.studyYears}`)
        .length === 1;
    const entry =
      namesakes.find(({ note }) => note === programme.note) ??
      (agree ? namesakes[0] : undefined);
    if (!entry) return programme;
    const { planYear, requirement, tuition, studyYears } = entry;
    return { ...programme, planYear, requirement, tuition, studyYears };
  });
}

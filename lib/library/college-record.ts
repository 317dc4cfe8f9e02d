import maxBy from "lodash/maxBy";

import type { College } from "@/lib/admission/college";
import type { CollegeLine, Line, Programme } from "@/lib/admission/lines";
import { describeLineRank } from "@/lib/admission/report/describe";
import { joinFacts } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

/** What one college admitted at, in one province and track. */
export interface CollegeRecord {
  college: College;
  lines: readonly CollegeLine[];
  programmes: readonly Programme[];
}

/** The line that stands for the college in a year. A 专科 line never stands for an undergraduate college. */
export function mainLineIn(
  { college, lines }: CollegeRecord,
  year: number,
): CollegeLine | undefined {
  return lines.find(
    (line) => line.isMain && line.year === year && line.level === college.level,
  );
}

export function ordinaryProgrammes({
  college,
  programmes,
}: CollegeRecord): Programme[] {
  return programmes.filter(
    ({ admissionType, level }) =>
      admissionType === "ordinary" && level === college.level,
  );
}

/** The ordinary major that was hardest to enter. A whole group's line says nothing about any one major. */
export function hardestMajorIn(
  record: CollegeRecord,
  year: number,
): { name: string; minScore: number } | undefined {
  const majors = ordinaryProgrammes(record).flatMap(({ name, lines }) =>
    lines
      .filter((line) => line.year === year && line.figure === "majorLowest")
      .map((line) => ({ name, ...line })),
  );
  const hardest = maxBy(majors, "minScore");
  // Among lines that are all "580 or above", the hardest is not known.
  return hardest?.rankKind === "ceiling" ? undefined : hardest;
}

/** 23,638, 前 331 or 约 8,200: a rank that is only a limit or an estimate says so. */
export function describeMinRank(
  t: Translate,
  { minRank, rankBound, rankKind }: Line,
): string {
  const bound =
    rankKind === "within" || rankKind === "beyond" || rankKind === "ceiling"
      ? rankKind
      : null;
  const rank = describeLineRank(t, { rank: minRank ?? rankBound, bound });
  return rankKind === "estimate" ? t("library.lines.about", { rank }) : rank;
}

/** Shanghai publishes every line from 580 up as 580. */
export function describeMinScore({ minScore, rankKind }: Line): string {
  return rankKind === "ceiling" ? `≥${minScore}` : String(minScore);
}

/** 2024 理科 · 投档线. */
export function describeFigure(
  t: Translate,
  { year, track, figure }: Line,
): string {
  return joinFacts(
    `${year} ${t(`terms.track.${track}`)}`,
    t(`terms.figure.${figure}`),
  );
}

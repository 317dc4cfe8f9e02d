import groupBy from "lodash/groupBy";
import minBy from "lodash/minBy";

import { entryLine } from "@/lib/admission/control-lines";

import type { Ledger } from "../ledger";
import { fillFromMajors, markMainLines } from "./college-lines";
import type { DraftPool } from "./draft";

export function repairPool(pool: DraftPool, ledger: Ledger): void {
  const entry = (year: number) =>
    entryLine(
      pool.controlLines.filter((l) => l.year === year),
      "undergraduate",
    )?.score ?? 0;
  const listed = groupBy(
    pool.collegeLines.flatMap((line) =>
      line.isReserve ||
      (line.figure === "collegeLowest" &&
        line.level === "undergraduate" &&
        line.score < entry(line.year))
        ? line.tally.leaveOut("under")
        : line,
    ),
    (l) => l.college.id,
  );
  const programmes = groupBy(pool.programmes, (l) => l.college.id);
  pool.collegeLines = Object.keys({ ...listed, ...programmes }).flatMap(
    (id) => {
      for (const line of listed[id] ?? []) {
        if (line.admissionType !== "ordinary") continue;
        if (
          line.level === "undergraduate" &&
          line.score < entry(line.year) - 20
        )
          line.admissionType = "doubtful";
        const majors = (programmes[id] ?? [])
          .filter((p) => !p.admitsApart)
          .flatMap((p) => p.lines)
          .filter(
            (l) =>
              l.year === line.year &&
              l.level === line.level &&
              l.admissionType === "ordinary",
          );
        const low = minBy(majors, "score");
        if (
          low &&
          majors.length >= 3 &&
          low.score - line.score >= 20 &&
          (line.ranking.minRank ?? 0) > 2 * (low.ranking.minRank ?? Infinity)
        )
          line.admissionType = "doubtful";
      }
      const lines = fillFromMajors(listed[id] ?? [], programmes[id] ?? []);
      markMainLines(lines);
      return lines;
    },
  );
}

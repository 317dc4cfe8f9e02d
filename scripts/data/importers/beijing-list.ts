import { readFile } from "node:fs/promises";

import type { Tally } from "../ledger";
import type { SourceFile } from "../source-files";
import { NO_SCORE, OTHER_YEAR, type RawCollegeLine } from "./raw";
import { positive, text } from "./tables";

interface Entry {
  year: number;
  schoolName: string;
  minScore: number | null;
  batch: string;
  groupName: string | null;
  groupInfo: string | null;
}

/** Beijing's filing lines, a row for each major group, with no ranks. */
export async function importBeijingList(
  { localPath }: SourceFile,
  years: readonly number[],
  tally: Tally,
): Promise<RawCollegeLine[]> {
  const entries = JSON.parse(await readFile(localPath, "utf8")) as Entry[];
  return tally.sift(entries, (entry) => {
    const score = positive(entry.minScore);
    if (!years.includes(entry.year)) return tally.leaveOut(OTHER_YEAR);
    if (!score) return tally.leaveOut(NO_SCORE);
    const group = text(entry.groupName).replace(/\D/g, "");
    return {
      tally,
      provinceCode: "11",
      side: "general" as const,
      year: entry.year,
      collegeName: entry.schoolName,
      batch: entry.batch,
      label: entry.groupInfo?.includes("中外") ? "中外合作办学" : "",
      group: group && `${group}组`,
      score,
      rank: null,
      figure: "filingLine" as const,
    };
  });
}

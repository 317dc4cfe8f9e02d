import type { Level } from "@/lib/admission/college";

import type { Tally } from "../ledger";
import { readCsv } from "./tables";

/** A college as the ministry listed it in an earlier year. */
export interface PastListing {
  tally: Tally;
  id: string;
  year: number;
  name: string;
  level: Level;
}

export async function importFormerNames(
  file: string,
  tally: Tally,
): Promise<PastListing[]> {
  const rows = await readCsv(file, [
    "年份",
    "学校标识码",
    "学校名称",
    "办学层次",
    "学校类型",
  ]);
  return tally.sift(rows, (row): PastListing | never[] => {
    if (row.学校类型 !== "普通高等学校")
      return tally.leaveOut("a college for adults");
    return {
      tally,
      id: row.学校标识码.replace(/\.0$/, ""),
      year: Number(row.年份),
      name: row.学校名称.replace(/\s/g, ""),
      level: row.办学层次 === "本科" ? "undergraduate" : "vocational",
    };
  });
}

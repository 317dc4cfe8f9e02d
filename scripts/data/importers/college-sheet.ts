import { joinFacts } from "@/lib/format";

import type { Tally } from "../ledger";
import type { SourceFile } from "../source-files";
import {
  ART_OR_SPORT,
  NO_SCORE,
  OTHER_YEAR,
  sideOf,
  type RawCollegeLine,
} from "./raw";
import { positive, readXlsx } from "./tables";

const COLUMNS = [
  "年份",
  "院校名称",
  "科类",
  "批次",
  "招生类型",
  "专业组",
  "选科要求",
  "最低分数",
  "最低分位",
] as const;

/** One province's filing lines, a row for each college or major group. */
export async function importCollegeSheet(
  { localPath, province }: SourceFile,
  years: readonly number[],
  tally: Tally,
): Promise<RawCollegeLine[]> {
  if (!province) throw new Error("Its pin needs a province");
  return tally.sift(await readXlsx(localPath, COLUMNS), (row) => {
    const year = Number(row.年份);
    const side = sideOf(row.科类);
    const score = positive(row.最低分数);
    if (!years.includes(year)) return tally.leaveOut(OTHER_YEAR);
    if (!side || /艺术|体育/.test(row.批次))
      return tally.leaveOut(ART_OR_SPORT);
    if (!score) return tally.leaveOut(NO_SCORE);
    const group = row.专业组.replace(/[（）()]/g, "");
    return {
      tally,
      provinceCode: province,
      side,
      year,
      collegeName: row.院校名称,
      batch: row.批次,
      label: row.招生类型.replace(/^普通类?$/, ""),
      group: joinFacts(group && `${group}组`, row.选科要求),
      score,
      rank: positive(row.最低分位),
      figure: "filingLine" as const,
    };
  });
}

import type { ControlLine } from "@/lib/admission/control-lines";
import { findProvince } from "@/lib/admission/provinces";

import type { Tally } from "../ledger";
import { OTHER_YEAR, sideOf, type Side } from "./raw";
import { readXlsx } from "./tables";

export interface RawControlLine extends Pick<
  ControlLine,
  "year" | "batch" | "kind" | "score"
> {
  provinceCode: string;
  side: Side;
}

const KINDS: [ControlLine["kind"], RegExp][] = [
  [
    "undergraduate",
    /^(本科([一二]?批|二批C段|[一二]段)|(普通类|平行录取)一段)$/,
  ],
  ["vocational", /^(专科批|(普通类|平行录取)二段)$/],
  ["special", /^特殊类型招生控制线$/],
];

export async function importControlLines(
  file: string,
  years: readonly number[],
  tally: Tally,
): Promise<RawControlLine[]> {
  const rows = await readXlsx(file, [
    "省份",
    "年份",
    "批次/段",
    "科目",
    "分数线",
  ]);
  const lines = tally.sift(rows, (row) => {
    const year = Number(row.年份);
    if (!years.includes(year)) return tally.leaveOut(OTHER_YEAR);

    // Tibet has a line for each class of candidate; some years add a gloss after a dash.
    const batch = row["批次/段"].replace(
      /(?<=类考生）)-.*|-语数外三科总分/,
      "",
    );
    const kind = KINDS.find(([, names]) =>
      names.test(batch.replace(/（[AB]类考生）/, "")),
    )?.[0];
    const side = sideOf(row.科目);
    if (!kind || !side) return tally.leaveOut("not an ordinary batch");

    const province = findProvince(row.省份);
    if (!province) throw new Error(`Unknown province ${row.省份}`);
    return {
      provinceCode: province.code,
      side,
      year,
      batch,
      kind,
      score: Number(row.分数线),
    };
  });
  return tally.keep(lines);
}

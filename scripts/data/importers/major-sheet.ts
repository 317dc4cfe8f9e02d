import type { Tally } from "../ledger";
import {
  ART_OR_SPORT,
  NO_SCORE,
  OTHER_YEAR,
  sideOf,
  type RawProgramme,
} from "./raw";
import { positive, readXlsx } from "./tables";

const COLUMNS = [
  "年份",
  "院校名称",
  "科类",
  "批次",
  "专业",
  "专业备注",
  "选科要求",
  "最低分数",
  "最低位次",
] as const;

/** From this year most science, engineering and medicine needs chemistry, so older requirements would mislead. */
const CURRENT_REQUIREMENTS_SINCE = 2024;

/** One province's major lines. Each row is one year of one major; the years are paired later. */
export async function importMajorSheet(
  file: string,
  years: readonly number[],
  tally: Tally,
): Promise<RawProgramme[]> {
  return tally.sift(
    await readXlsx(file, COLUMNS),
    (row): RawProgramme | never[] => {
      const year = Number(row.年份);
      const side = sideOf(row.科类);
      const score = positive(row.最低分数);
      if (!years.includes(year)) return tally.leaveOut(OTHER_YEAR);
      if (!side || /艺术|体育/.test(row.批次))
        return tally.leaveOut(ART_OR_SPORT);
      if (!score) return tally.leaveOut(NO_SCORE);
      return {
        side,
        collegeName: row.院校名称,
        name: row.专业,
        note: row.专业备注,
        category: "",
        level: null,
        labels: "",
        planYear: year,
        requirement: year >= CURRENT_REQUIREMENTS_SINCE ? row.选科要求 : "",
        tuition: "",
        studyYears: null,
        lines: [
          {
            tally,
            year,
            batch: row.批次,
            score,
            rank: positive(row.最低位次),
            figure: "majorLowest",
            average: null,
          },
        ],
      };
    },
  );
}

import compact from "lodash/compact";

import type { Pool } from "@/lib/admission/lines";
import { describeNotice } from "@/lib/admission/report/describe";
import { isWarning, type Notice } from "@/lib/admission/report/notices";
import type { Standing } from "@/lib/admission/standing";
import { formatCount } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";

import type { Candidate } from "../question";
import { poolName } from "./wording";

/** The opening of advice: who it is for, and the rank that it rests on. */
export function describeStanding(
  { score }: Candidate,
  pool: Pool,
  { rank, source, year, estimate }: Standing,
): string {
  const who = poolName(pool) + (score === undefined ? "" : ` ${score} 分`);
  if (rank === null)
    return `${who}（${estimate.kind === "noTable" ? "不公布一分一段表" : "低于一分一段表的最低一档"}，没有位次）`;
  if (source === "slip")
    return `${who}${score === undefined ? "" : "、"}位次 ${formatCount(rank)}`;
  return `${who}在 ${year} 年的位次${source === "topRow" ? "是前" : "约"} ${formatCount(rank)}`;
}

/** Warnings that change what the family should do. */
const URGENT =
  /^(underLine|underVocationalLine|nearLine|noSafe|slipDoubtful|noTable|supplementaryRound|undergraduateIfAbove)/;

/** The report's warnings, parted into those to say aloud and the small print, which never ends on a promise. */
export function caveats(
  notices: readonly Notice[],
  { subjects }: Candidate,
): { warnings: string[]; notes: string[] } {
  const has = (kind: Notice["kind"]) =>
    notices.some((notice) => notice.kind === kind);
  const kept = notices.filter(
    (notice) =>
      isWarning(notice) &&
      notice.kind !== "rankEstimated" &&
      notice.kind !== "noSubjects",
  );
  const describe = (isUrgent: boolean) =>
    kept
      .filter(({ kind }) => URGENT.test(kind) === isUrgent)
      .map((notice) => describeNotice(t, notice));
  return {
    warnings: describe(true),
    notes: compact([
      "以上按往年普通类录取线判断，不是录取承诺。",
      has("rankEstimated") && "出分后告诉我成绩单上的位次，会更准。",
      has("noSubjects") && "告诉我选科（如物化生），我会去掉不能报的专业。",
      subjects?.length === 2 &&
        "你只说了两门选科，要求第三门的专业暂按不能报处理。",
      ...describe(false),
    ]),
  };
}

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
  { rank, source, year }: Standing,
): string {
  const who = poolName(pool) + (score === undefined ? "" : ` ${score} 分`);
  if (rank === null) return who;
  if (source === "slip")
    return `${who}${score === undefined ? "" : "、"}位次 ${formatCount(rank)}`;
  return `${who}在 ${year} 年的位次${source === "topRow" ? "是前" : "约"} ${formatCount(rank)}`;
}

/** The report's warnings, less those that the answer's own words cover, and never a promise. */
export function caveats(
  notices: readonly Notice[],
  { subjects }: Candidate,
): string[] {
  const isEstimated = notices.some(({ kind }) => kind === "rankEstimated");
  const warnings = notices.filter(
    (notice) =>
      isWarning(notice) &&
      notice.kind !== "rankEstimated" &&
      notice.kind !== "noSubjects",
  );
  return [
    ...warnings.map((notice) => describeNotice(t, notice)),
    ...(subjects?.length === 2
      ? ["你只说了两门选科，要求第三门的专业暂按不能报处理。"]
      : []),
    `以上按往年数据判断，不是录取承诺。${isEstimated ? "出分后告诉我成绩单上的位次，会更准。" : ""}`,
  ];
}

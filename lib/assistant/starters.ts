import { provinceOf } from "@/lib/admission/provinces";

import type { Context } from "./context";

/** Questions to begin with, made from what the chat was opened on. */
export function startersFor(
  { profile, report }: Pick<Context, "profile" | "report">,
  collegeName?: string,
): string[] {
  if (collegeName)
    return [
      `我能上${collegeName}吗`,
      `${collegeName}各专业多少分`,
      `${collegeName}有什么王牌专业`,
      `${collegeName}学费多少`,
    ];
  if (report)
    return [
      "这份报告里哪个最稳",
      "哪个风险最大",
      "保底够不够",
      "这些学校怎么排顺序",
    ];
  if (!profile)
    return [
      "我的分数能上什么大学",
      "武大和华科怎么选",
      "计算机专业学什么",
      "平行志愿是什么意思",
    ];
  return [
    `我的 ${profile.score} 分能上什么大学`,
    "不出省能报哪些公办学校",
    `想学${profile.track === "history" || profile.track === "arts" ? "法学" : "计算机"}，能报哪些学校`,
    `${provinceOf(profile.provinceCode).name}能填多少个志愿`,
  ];
}

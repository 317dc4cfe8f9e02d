import fs from "node:fs";

import { formatCount } from "@/lib/format";

/** Every address that a file under app/ serves, such as /colleges/[id]. */
export const ROUTES = fs
  .readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map(
    (file) =>
      `/${file.replace(/\(\w+\)\//, "").replace(/\/?(index)?\.tsx$/, "")}`,
  )
  .sort();

/** For each route, a text that it must show, and its address where that needs parameters. */
export function visitsOf({
  record,
  college,
  band,
  rival,
  essay,
  essayId,
  paper,
  recording,
  script,
  member,
  post,
  article,
  major,
}) {
  const rank = formatCount(record.report.standing.rank);
  const pool = "province=41&track=physics";
  return {
    "/": { shows: rank },
    "/+not-found": { at: "/nowhere", shows: "没有这个页面" },
    "/account": { shows: member.nickname },
    "/articles": { shows: article.title },
    "/articles/[id]": { at: `/articles/${article.id}`, shows: article.title },
    "/assistant": {
      at: "/assistant?question=河南理科600分位次多少",
      shows: rank,
    },
    "/circle": { at: `/circle?collegeId=${college.id}`, shows: post.body },
    "/circle/[id]": { at: `/circle/${post.id}`, shows: post.body },
    "/circle/compose": {
      at: `/circle/compose?collegeId=${college.id}`,
      shows: college.name,
    },
    "/colleges": { at: `/colleges?text=${college.name}`, shows: college.name },
    "/colleges/[id]": { at: `/colleges/${college.id}`, shows: college.name },
    "/compare": { shows: rival.name },
    "/countdowns": { shows: "高考" },
    "/data": { shows: "位次" },
    "/essay": { shows: "四级" },
    "/essay/[id]": { at: `/essay/${essayId}`, shows: essay.comments[0] },
    "/essay/history": { shows: essay.prompt },
    "/flow": { shows: "河南" },
    "/legal/[page]": { at: "/legal/privacy", shows: "保存在本机的信息" },
    "/library": { shows: "院校" },
    "/life": { shows: "录取通知书" },
    "/listening": { shows: recording.title },
    "/listening/[id]": {
      at: `/listening/${recording.id}`,
      shows: script.questions[0].options[0],
    },
    "/lookup/cutoffs": {
      at: `/lookup/cutoffs?${pool}&collegeId=${college.id}`,
      shows: college.name,
    },
    "/lookup/majors": {
      at: `/lookup/majors?${pool}&collegeId=${college.id}`,
      shows: college.name,
    },
    "/lookup/rank": { at: `/lookup/rank?${pool}&score=600`, shows: rank },
    "/majors": { at: `/majors?text=${major.name}`, shows: major.name },
    "/majors/[code]": { at: `/majors/${major.code}`, shows: major.name },
    "/me": { shows: "1 份" },
    "/papers": { at: `/papers?subject=${paper.subject}`, shows: paper.title },
    "/papers/[id]": { at: `/papers/${paper.id}`, shows: paper.title },
    "/pro": { shows: "恢复购买" },
    "/qa": { shows: "平行志愿" },
    "/report": { shows: college.name },
    "/report/[id]": { at: `/report/${record.id}`, shows: college.name },
    "/report/band": {
      at: `/report/band?band=${band}`,
      shows: String(record.report.counts[band]),
    },
    "/report/insight": { shows: record.aiInsight },
    "/report/method": { shows: "%" },
    "/report/saved": { shows: record.title },
    "/report/share": { shows: rival.name },
    "/report/verdict": {
      at: `/report/verdict?collegeId=${college.id}`,
      shows: college.name,
    },
    "/settings/about": { shows: "ECDICT" },
    "/settings/data": { shows: record.dataVersion },
    "/study": { shows: "单词" },
    "/vocabulary": { shows: "认识" },
  };
}

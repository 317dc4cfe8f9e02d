import { type ControlLine, entryLine } from "@/lib/admission/control-lines";
import type { Pool } from "@/lib/admission/lines";
import { formatCount } from "@/lib/format";

import type { Aspect, LineGap, Question } from "../question";
import type { Desk, Reply } from "./desk";
import { ASK_PROVINCE, forEachPool, poolsOf } from "./pools";
import { poolName, SOURCES } from "./wording";
import { yearsToShow } from "./years";

/** The line that people mean by a name, and what to say where their province has none of that name. */
function askedLine(
  lines: readonly ControlLine[],
  aspect?: Aspect | LineGap["line"],
): { line?: ControlLine; remark?: string } {
  const special = lines.find(({ kind }) => kind === "special");
  const first = lines.find(({ batch }) => /本科一[批段]/.test(batch));
  switch (aspect) {
    case "vocationalLine":
      return { line: entryLine(lines, "vocational") };
    case "specialLine":
      return special
        ? { line: special }
        : {
            line: first,
            remark: "这一年还分一本、二本，特控线的作用由一本线承担。",
          };
    case "firstTier":
      return first
        ? { line: first }
        : {
            line: special,
            remark:
              "这里已经不分一本、二本，习惯上把特殊类型招生控制线（特控线）当作一本线。",
          };
    case "firstSegment":
    case "secondSegment":
      return {
        line: lines.find(({ batch }) =>
          batch.includes(aspect === "firstSegment" ? "一段" : "二段"),
        ),
      };
    default:
      return { line: entryLine(lines, "undergraduate") };
  }
}

async function controlLinesIn(
  pool: Pool,
  question: Question,
  { source }: Desk,
): Promise<Reply> {
  const byYear = await Promise.all(
    yearsToShow(question).map((year) => source.controlLines(pool, year)),
  );
  const { line, remark } = askedLine(byYear[0] ?? [], question.aspect);
  const { score } = question.candidate;
  const describeGap = (gap: number) =>
    gap === 0
      ? "正好在这条线上"
      : `比这条线${gap > 0 ? "高" : "低"} ${Math.abs(gap)} 分`;
  const own =
    line && score !== undefined
      ? `你的 ${score} 分${describeGap(score - line.score)}。`
      : "";
  const rows = byYear.flat().map(({ year, track, batch, score: points }) => ({
    year,
    track,
    batch,
    score: points,
  }));
  return {
    say: [
      line
        ? `${line.year} 年${poolName(pool, line.year)}${line.batch.replace(/控制线$/, "")}的控制线是 **${line.score} 分**${line.rank === null ? "" : `（位次 ${formatCount(line.rank)}）`}。${own}`
        : `${poolName(pool)}没有收录你问的这条线，已有的省控线见下面。`,
    ],
    notes: [
      remark,
      "省控线每年出分时重新划定。过线只是有了填报资格，各校的录取线通常更高。",
    ],
    cards: [
      {
        kind: "controlLines",
        provinceCode: pool.provinceCode,
        rows,
        source: SOURCES.lines,
      },
    ],
    followUps: [
      score !== undefined && "这个成绩能上什么大学",
      "过了本科线就一定有本科上吗",
    ],
  };
}

/** Answers for a score given as 超一本线30分, by adding the points to the latest line held. */
export async function answerFromLineGap(
  question: Question,
  { line: name, points }: LineGap,
  desk: Desk,
  answer: (question: Question) => Promise<Reply>,
): Promise<Reply> {
  if (poolsOf(question.candidate, desk).length === 0) return answer(question);
  return forEachPool(question.candidate, desk, async (pool) => {
    const { line } = askedLine(
      (await desk.source.scale(pool)).controlLines,
      name,
    );
    const score = line && line.score + points;
    const reply = await answer({
      ...question,
      candidate: {
        ...question.candidate,
        track: pool.track,
        score,
        lineGap: undefined,
      },
    });
    const basis =
      line &&
      `${line.year} 年${poolName(pool)}${line.batch}是 ${line.score} 分，你的成绩大致相当于那年的 ${score} 分。`;
    return { ...reply, say: [basis, ...reply.say] };
  });
}

export async function answerControlLine(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  if (!question.candidate.provinceCode)
    return {
      say: ["本科线、专科线和特控线都由各省分科类划定，没有全国统一的线。"],
      ...ASK_PROVINCE,
    };
  return forEachPool(question.candidate, desk, (pool) =>
    controlLinesIn(pool, question, desk),
  );
}

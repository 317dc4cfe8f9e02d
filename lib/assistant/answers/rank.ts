import { entryLine } from "@/lib/admission/control-lines";
import type { Pool } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import {
  rankOfScore,
  type RankTable,
  scoreOfRank,
} from "@/lib/admission/rank-table";
import { trackIn } from "@/lib/admission/tracks";
import { LATEST_YEAR } from "@/lib/admission/years";
import { formatCount } from "@/lib/format";

import type { RankCard } from "../answer";
import type { Candidate, Question } from "../question";
import { type Desk, mergeReplies, type Reply } from "./desk";
import { ASK_FIGURE, ASK_PROVINCE, forEachPool } from "./pools";
import { poolName, SOURCES } from "./wording";
import { yearsToShow } from "./years";
import { hasFigure } from "../understand/candidate";

function describeRankOfScore(table: RankTable, score: number): string {
  const found = rankOfScore(table, score);
  if (found.kind === "noTable") return "的一分一段表没有收录，查不到位次。";
  if (found.kind === "belowTable") {
    return `的一分一段表只到 ${found.lowestScore} 分，${score} 分低于最低一档，位次在 ${formatCount(found.lowestRank)} 以后。`;
  }
  const [best, worst] = found.band.map(formatCount);
  if (found.inTopRow)
    return ` ${score} 分的位次在**前 ${worst} 名**以内，这一段不公布具体名次。`;
  const ties = best === worst ? "" : `，同分的排在第 ${best} 到 ${worst} 名`;
  return ` ${score} 分的位次是 **${worst}**${ties}。`;
}

function describeScoreOfRank(table: RankTable, rank: number): string {
  const found = scoreOfRank(table, rank);
  if (!found)
    return `的一分一段表只排到第 ${formatCount(table.at(-1)?.cumulativeRank ?? 0)} 名，查不到位次 ${formatCount(rank)} 对应的分数。`;
  return `位次 ${formatCount(rank)} 对应 **${found.score} 分**${found.inTopRow ? "及以上" : ""}。`;
}

/** A rank from the score slip wins over the score, as it does in reports. */
const scoreIn = (table: RankTable, { score, rank }: Candidate) =>
  rank === undefined ? score : scoreOfRank(table, rank)?.score;

async function rankIn(
  pool: Pool,
  question: Question,
  { source }: Desk,
): Promise<Reply> {
  const { candidate } = question;
  const province = provinceOf(pool.provinceCode);
  const years = yearsToShow(question);
  const tables = await Promise.all(
    years.map((year) => source.rankTable(pool, year)),
  );
  const rows = years.flatMap((year, index): RankCard["rows"] => {
    const score = scoreIn(tables[index] ?? [], candidate);
    const found = rankOfScore(tables[index] ?? [], score ?? -1);
    if (score === undefined || found.kind !== "ranked") return [];
    return [
      {
        year,
        track: trackIn(province, pool.track, year),
        score,
        rank: found.rank,
        band: found.band,
      },
    ];
  });

  const [year = LATEST_YEAR] = years;
  const [table = []] = tables;
  const finding =
    candidate.rank === undefined
      ? describeRankOfScore(table, candidate.score ?? 0)
      : describeScoreOfRank(table, candidate.rank);
  const line = entryLine(
    await source.controlLines(pool, year),
    "undergraduate",
  );
  const gap = line && (scoreIn(table, candidate) ?? line.score) - line.score;
  const againstLine =
    line && gap
      ? `比当年本科线（${line.batch} ${line.score} 分）${gap > 0 ? "高" : "低"} ${Math.abs(gap)} 分。`
      : "";
  const isEstimated = province.rankTable === "estimated";
  return {
    say: [`${year} 年${poolName(pool, year)}${finding}${againstLine}`],
    notes: [
      isEstimated &&
        `${province.name}的位次表由第三方推算，只适用于普通类，这里的位次都是估算。`,
      candidate.rank === undefined &&
        "同一分数每年的位次不同，不同年份的分数不能直接比。填志愿请以成绩单上的位次为准，告诉我位次就能换算同位分。",
    ],
    cards: [
      {
        kind: "rank",
        provinceCode: province.code,
        rows,
        source: isEstimated ? SOURCES.estimatedRanks : SOURCES.ranks,
      },
    ],
    followUps: ["这个成绩能上什么大学", "报志愿看分数还是看位次"],
  };
}

export async function answerRank(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { candidate } = question;
  if (!candidate.provinceCode) {
    const figure = candidate.rank
      ? `位次 ${formatCount(candidate.rank)} 对应的分数`
      : candidate.score
        ? `${candidate.score} 分的位次`
        : "位次";
    return {
      say: [`${figure}要按省份和科类查，各省差别很大。`],
      ...ASK_PROVINCE,
    };
  }
  const province = provinceOf(candidate.provinceCode);
  if (province.rankTable === "none") {
    return {
      say: [
        `${province.name}不公布一分一段表，分数和位次无法换算。可以直接拿分数对照往年录取线。`,
      ],
      followUps: ["这个成绩能上什么大学"],
    };
  }
  if (!hasFigure(candidate))
    return {
      say: [`我可以用${province.name}的一分一段表，把分数和位次互相换算。`],
      ...ASK_FIGURE,
    };
  const others = (question.otherScores ?? [])
    .filter((score) => score <= province.maxScore)
    .map((score) => ({ ...question, candidate: { score } }));
  return forEachPool(candidate, desk, async (pool) =>
    mergeReplies(
      await Promise.all(
        [question, ...others].map((each) => rankIn(pool, each, desk)),
      ),
    ),
  );
}

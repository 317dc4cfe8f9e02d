import takeRightWhile from "lodash/takeRightWhile";

import type { RankRow, RankTable } from "@/lib/admission/rank-table";

import type { Ledger, Tally } from "../ledger";
import type { SourceFile } from "../source-files";
import { ART_OR_SPORT, sideOf, type RawProgramme, type Side } from "./raw";
import { positive, readGzippedJson, text } from "./tables";

type Segment = [score: number, cumulative: number][];

interface Pack {
  schoolCols: string[];
  schools: Record<string, unknown[]>;
  majorCols: string[];
  majors: unknown[][];
  seg: Record<string, Record<string, Segment>>;
}

export interface RawRankTable {
  side: Side;
  year: number;
  table: RankTable;
}

export interface ProvincePack {
  rankTables: RawRankTable[];
  /** Every major of the plan; a new one has no lines. */
  programmes: RawProgramme[];
}

const COARSE_STEP = 10;

function readRankTable(segment: Segment, tally: Tally): RankTable {
  tally.read += segment.length;
  const rows = segment.map(([score, cumulativeRank]): RankRow => ({
    score,
    cumulativeRank,
  }));

  // A second table starts its count again. A smaller fall is a fault, and is left for the checks to find.
  const splice = rows.findIndex(
    (row, at) => row.cumulativeRank < (rows[at - 1]?.cumulativeRank ?? 0) / 2,
  );
  if (splice >= 0)
    tally.leaveOut(
      "of a second table spliced underneath",
      rows.splice(splice).length,
    );

  // Score 0 stands for all the rest, and some tables end in rows that each hold ten scores.
  const fine = rows.filter((row) => row.score > 0);
  const tens = takeRightWhile(
    fine,
    (row, at) => fine[at - 1]?.score === row.score + COARSE_STEP,
  ).length;
  const table = tens > 1 ? fine.slice(0, -tens - 1) : fine;
  tally.leaveOut(
    "merges many of the lowest scores",
    rows.length - table.length,
  );
  return tally.keep(table);
}

function readProgrammes(
  pack: Pack,
  planYear: number,
  years: readonly number[],
  tally: Tally,
): RawProgramme[] {
  const absent = pack.majorCols.length;
  const columns = new Map(pack.majorCols.map((name, at) => [name, at]));
  const cell = (row: unknown[], name: string) =>
    text(row[columns.get(name) ?? absent]);
  const nameColumn = pack.schoolCols.indexOf("院校名称");
  // A past year's columns end in how many years before the plan it was.
  const history = years.map((year) => {
    const at = (name: string) =>
      columns.get(name + (planYear - year)) ?? absent;
    return {
      year,
      score: at("最低分"),
      rank: at("最低位次"),
      average: at("平均分"),
      batch: at("老批次"),
    };
  });

  return pack.majors.flatMap((row): RawProgramme | never[] => {
    const side = sideOf(cell(row, "科类").replace("单列类", ""));
    const lines = tally.sift(history, (past) => {
      const score = positive(row[past.score]);
      const rank = positive(row[past.rank]);
      if (!side) return tally.leaveOut(ART_OR_SPORT);
      if (!score) return tally.leaveOut("the major has no line that year");
      if (!rank) return tally.leaveOut("a placeholder: a score with no rank");
      const batch = text(row[past.batch]);
      const ownBatch = batch.replace(/[-—]?(组最低分|专业组分)$/, "");
      const figure =
        ownBatch === batch ? ("majorLowest" as const) : ("groupLine" as const);
      const average = positive(row[past.average]);
      return {
        tally,
        year: past.year,
        batch: ownBatch || null,
        score: Math.floor(score),
        rank,
        figure,
        average,
      };
    });
    if (!side) return [];

    return {
      side,
      collegeName: text(pack.schools[cell(row, "院校代码")]?.[nameColumn]),
      name: cell(row, "专业名称"),
      note: cell(row, "专业备注"),
      category: cell(row, "专业类"),
      level: cell(row, "专业层次").includes("本科")
        ? "undergraduate"
        : "vocational",
      labels: `${cell(row, "批次")} ${cell(row, "科类")} ${cell(row, "计划类别")}`,
      planYear,
      requirement: cell(row, "选科要求"),
      tuition: cell(row, "学费"),
      studyYears: positive(cell(row, "学制")),
      lines,
    };
  });
}

/** One province's rank tables, and its plan with the lines of `lineYears` attached. */
export async function importProvincePack(
  file: SourceFile,
  years: readonly number[],
  ledger: Ledger,
  lineYears = years,
): Promise<ProvincePack> {
  if (!file.planYear) throw new Error("Its pin needs a planYear");
  const pack = await readGzippedJson<Pack>(file.localPath);
  const rankTally = ledger.open(file, "rank rows");
  const rankTables = years.flatMap((year) =>
    Object.entries(pack.seg[year] ?? {}).flatMap(([track, segment]) => {
      const side = sideOf(track);
      return side
        ? { side, year, table: readRankTable(segment, rankTally) }
        : [];
    }),
  );
  return {
    rankTables,
    programmes: readProgrammes(
      pack,
      file.planYear,
      lineYears,
      ledger.open(file, "major lines"),
    ),
  };
}

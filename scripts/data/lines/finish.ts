import memoize from "lodash/memoize";
import uniqWith from "lodash/uniqWith";

import { hasThreeSubjectVocationalScores } from "@/lib/admission/coverage";
import { rankOfScore } from "@/lib/admission/rank-table";
import type { SubjectRequirement } from "@/lib/admission/subjects";

import { NOT_IN_CATALOGUE } from "./catalogue-links";
import type {
  DraftCollegeLine,
  DraftLine,
  DraftMajorLine,
  DraftPool,
  DraftProgramme,
} from "./draft";
import { linesOf } from "./ranks";
import type { Side } from "../importers/raw";
import type {
  CollegeLineRecord,
  ControlLineRecord,
  MajorLineRecord,
  PoolData,
  ProgrammeRecord,
} from "../model";
import { createRequirementGuesser } from "./requirements";

function finishLine({ year, batch, score, ranking, figure, tally }: DraftLine) {
  const { minRank, rankKind, rankBound } = ranking;
  return {
    year,
    batch,
    minScore: score,
    minRank,
    rankKind,
    rankBound,
    figure,
    sourceId: tally.sourceId,
  };
}

function finishMajorLine(
  line: DraftMajorLine,
  maxScore: number,
): MajorLineRecord {
  line.tally.imported += 1;
  const average = Math.round(line.average ?? 0);
  // An average under its own minimum belongs to some other line.
  return Object.assign(finishLine(line), {
    avgScore: average >= line.score && average <= maxScore ? average : null,
  });
}

function finishCollegeLine(
  line: DraftCollegeLine,
  isMain: boolean,
): CollegeLineRecord {
  if (line.role !== "derived") line.tally.imported += 1;
  const { college, level, admissionType, note } = line;
  return Object.assign(finishLine(line), {
    collegeId: college.id,
    level,
    admissionType,
    isMain,
    note,
  });
}

const isSameIntake = (a: DraftLine, b: DraftLine) =>
  a.level === b.level && a.admissionType === b.admissionType;

/** A major whose level or admission type changed between years becomes one programme for each. */
function finishProgramme(
  draft: DraftProgramme,
  requirement: SubjectRequirement,
  maxScore: number,
): ProgrammeRecord[] {
  return uniqWith(draft.lines, isSameIntake).map((first) => {
    const { level, admissionType } = first;
    const lines = draft.lines.filter((line) => isSameIntake(line, first));
    const { majorCode, fieldCodes } =
      level === "undergraduate" ? draft.link : NOT_IN_CATALOGUE;
    return {
      collegeId: draft.college.id,
      level,
      name: draft.name,
      note: draft.note,
      majorCode,
      fieldCodes,
      admissionType,
      admitsApart: draft.admitsApart && level === "undergraduate",
      planYear: draft.planYear,
      requirement,
      requirementIsInferred: draft.requirement === null,
      tuition: draft.tuition,
      studyYears: draft.studyYears,
      lines: lines.map((line) => finishMajorLine(line, maxScore)),
    };
  });
}

function finishControlLines(pool: DraftPool): ControlLineRecord[] {
  return pool.controlLines.map(({ year, batch, kind, score }) => {
    const line = { year, batch, kind, score };
    if (kind === "vocational" && hasThreeSubjectVocationalScores(pool.province))
      return { ...line, rank: null };

    const lookup = rankOfScore(pool.rankTables.get(year) ?? [], score);
    if (lookup.kind === "ranked") return { ...line, rank: lookup.rank };
    // Shanxi's table ends above its lowest undergraduate line, but majors that closed on that line have its rank.
    const twin = linesOf(pool).find(
      (other) =>
        other.year === year && other.score === score && other.level === kind,
    );
    return { ...line, rank: twin?.ranking.minRank ?? null };
  });
}

/** Turns repaired drafts into the records that are written, and counts each source row that got there. */
export function finishPools(pools: readonly DraftPool[]): PoolData[] {
  const guesserFor = memoize((side: Side) =>
    createRequirementGuesser(pools, side),
  );
  return pools.map((pool) => ({
    provinceCode: pool.province.code,
    track: pool.side,
    rankTables: pool.rankTables,
    controlLines: finishControlLines(pool),
    collegeLines: pool.collegeLines.map((line) =>
      finishCollegeLine(line, pool.mainLines.has(line)),
    ),
    programmes: pool.programmes.flatMap((draft) =>
      finishProgramme(
        draft,
        draft.requirement ?? guesserFor(pool.side)(draft),
        pool.province.maxScore,
      ),
    ),
  }));
}

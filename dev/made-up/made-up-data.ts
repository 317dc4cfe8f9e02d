import range from "lodash/range";

import { PROVINCES, type Province } from "@/lib/admission/provinces";
import { rankOfScore, type RankTable } from "@/lib/admission/rank-table";
import type { Subject } from "@/lib/admission/subjects";
import { tracksIn, type Track } from "@/lib/admission/tracks";
import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";
import type {
  PoolData,
  ProgrammeRecord,
  ReferenceData,
} from "@/scripts/data/model";

import { COLLEGES, MAJORS, WORDS } from "./catalogues";

const SOURCE_ID = "made-up";
const CANDIDATES = 200_000;
const NEEDS_SCIENCES = /^(07|08|09|10)/;

/** Scores as shares of the province's maximum. */
const SCALE = {
  top: 0.93,
  best: 0.9,
  middle: 0.6,
  undergraduate: 0.58,
  vocational: 0.27,
  bottom: 0.2,
};

function rankTableOf(
  { maxScore, rankTable }: Province,
  year: number,
): RankTable {
  if (rankTable === "none") return [];
  const middle = SCALE.middle * maxScore + 3 * (year - LATEST_YEAR);
  return range(
    Math.round(SCALE.top * maxScore),
    Math.round(SCALE.bottom * maxScore),
    -1,
  ).map((score) => ({
    score,
    cumulativeRank: Math.ceil(
      CANDIDATES / (1 + Math.exp(((score - middle) / maxScore) * 22)),
    ),
  }));
}

/** Spreads each level's colleges evenly, from its best score down to its control line. */
const STANDINGS = COLLEGES.map((college) => {
  const peers = COLLEGES.filter(({ level }) => level === college.level);
  const high =
    college.level === "undergraduate" ? SCALE.best : SCALE.undergraduate;
  return {
    college,
    share:
      high -
      ((high - SCALE[college.level]) * peers.indexOf(college)) / peers.length,
  };
});

function poolOf(province: Province, track: Track): PoolData {
  const rankTables = new Map(
    DATA_YEARS.map((year) => [year, rankTableOf(province, year)]),
  );
  const scoreAt = (share: number) => Math.round(share * province.maxScore);

  function lineAt(year: number, minScore: number) {
    const lookup = rankOfScore(rankTables.get(year) ?? [], minScore);
    const minRank = lookup.kind === "ranked" ? lookup.rank : null;
    const rankKind = minRank === null ? ("none" as const) : ("table" as const);
    return {
      year,
      batch: null,
      minScore,
      minRank,
      rankKind,
      rankBound: null,
      sourceId: SOURCE_ID,
    };
  }

  const controlLines = DATA_YEARS.flatMap((year) =>
    (["undergraduate", "vocational"] as const).map((kind) => {
      const { minScore: score, minRank: rank } = lineAt(
        year,
        scoreAt(SCALE[kind]),
      );
      return {
        year,
        kind,
        batch: kind === "undergraduate" ? "本科批" : "专科批",
        score,
        rank,
      };
    }),
  );

  const collegeLines = STANDINGS.flatMap(({ college, share }) =>
    DATA_YEARS.map((year) => ({
      ...lineAt(year, scoreAt(share)),
      figure: "filingLine" as const,
      collegeId: college.id,
      level: college.level,
      admissionType: "ordinary" as const,
      isMain: true,
      note: null,
    })),
  );

  const firstChoice: Subject[] =
    track === "physics" || track === "history" ? [track] : [];
  const open = MAJORS.filter(
    ({ code }) => track !== "history" || !NEEDS_SCIENCES.test(code),
  );
  const programmes = STANDINGS.flatMap(({ college, share }, place) =>
    open
      .filter((_, index) => (index + place) % 3 === 0)
      .map(({ code, name }, index): ProgrammeRecord => {
        const isDegree = college.level === "undergraduate";
        return {
          collegeId: college.id,
          level: college.level,
          name,
          note: null,
          majorCode: isDegree ? code : null,
          fieldCodes: isDegree ? [code] : [],
          admissionType: "ordinary",
          admitsApart: false,
          planYear: LATEST_YEAR,
          requirement: {
            allOf: NEEDS_SCIENCES.test(code)
              ? ["physics", "chemistry"]
              : firstChoice,
            anyOf: [],
          },
          requirementIsInferred: false,
          tuition: college.ownership === "public" ? 5000 : 25_000,
          studyYears: isDegree ? 4 : 3,
          lines: DATA_YEARS.map((year) => {
            const line = lineAt(year, scoreAt(share) + 2 * index);
            return {
              ...line,
              figure: "majorLowest",
              avgScore: line.minScore + 2,
            };
          }),
        };
      }),
  );

  return {
    provinceCode: province.code,
    track,
    rankTables,
    controlLines,
    collegeLines,
    programmes,
  };
}

/** Invented colleges and figures for all 31 provinces, for a machine that can reach no source. */
export function madeUpData(): ReferenceData {
  return {
    madeUp: true,
    years: DATA_YEARS,
    planYear: LATEST_YEAR,
    sources: [
      {
        id: SOURCE_ID,
        credit: "虚构的示例数据，仅供开发使用",
        licence: null,
        provides: [
          "rankTables",
          "controlLines",
          "collegeLines",
          "majorLines",
          "colleges",
        ],
      },
    ],
    colleges: COLLEGES,
    majors: MAJORS,
    words: WORDS,
    pools: PROVINCES.flatMap((province) =>
      tracksIn(province, province.reformYear).map((track) =>
        poolOf(province, track),
      ),
    ),
  };
}

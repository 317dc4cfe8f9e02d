import { provinceOf } from "@/lib/admission/provinces";
import { createAdmissions } from "@/lib/admission/report/admissions";
import {
  bySelectivity,
  newestCounted,
  referenceRank,
} from "@/lib/admission/report/past-lines";

/** An invented table: 300 people at 700 or above, then 500 to a point down to 200. */
export const TABLE = Array.from({ length: 501 }, (_, step) => ({
  score: 700 - step,
  cumulativeRank: 300 + step * 500,
}));

export const rankAt = (score) => 300 + (700 - score) * 500;
export const scoreAt = (rank) => 700 - Math.ceil((rank - 300) / 500);

export const SCALE = {
  province: provinceOf("42"),
  year: 2024,
  track: "physics",
  table: TABLE,
  controlLines: [
    {
      year: 2024,
      track: "physics",
      batch: "本科批",
      kind: "undergraduate",
      score: 440,
      rank: rankAt(440),
    },
    {
      year: 2024,
      track: "physics",
      batch: "专科批",
      kind: "vocational",
      score: 210,
      rank: rankAt(210),
    },
  ],
};

/** Lines for 2024 and 2023, each a rank or the fields to set. */
function linesOf(years) {
  return years.map((given, age) => {
    const fields = typeof given === "number" ? { rank: given } : given;
    return {
      year: 2024 - age,
      track: "physics",
      score: scoreAt(fields.rank),
      bound: null,
      figure: "filingLine",
      counted: true,
      ...fields,
    };
  });
}

export function aMajor(
  name,
  years,
  { codes = [], needs = [], tuition = 5000, admitsApart = false } = {},
) {
  const lines = linesOf(years);
  return {
    title: { name, fieldCodes: codes },
    requirement: { allOf: needs, anyOf: [] },
    tuition,
    campus: null,
    admitsApart,
    lines,
    newest: newestCounted(lines),
    refRank: referenceRank(lines),
  };
}

export function anOffer(
  name,
  years,
  { majors = [aMajor("示例专业", years)], ...college } = {},
) {
  return {
    college: {
      id: name,
      name,
      provinceCode: "42",
      city: "示例市",
      type: "comprehensive",
      tags: [],
      ownership: "public",
      level: "undergraduate",
      parentId: null,
      ...college,
    },
    lines: linesOf(years),
    majors: [...majors].sort(bySelectivity),
  };
}

export function admissionsOf(offers, facts = {}) {
  const titles = offers.flatMap((offer) =>
    offer.majors.map((major) => major.title),
  );
  return createAdmissions({
    scale: SCALE,
    level: "undergraduate",
    planYear: 2026,
    hasVocationalLines: true,
    offers,
    titles,
    ...facts,
  });
}

export function aProfile(fields = {}) {
  return {
    provinceCode: "42",
    track: "physics",
    year: 2027,
    score: scoreAt(fields.slipRank ?? 50_300),
    subjects: ["physics", "chemistry", "biology"],
    priorities: [],
    ...fields,
  };
}

export const kinds = (list) => list.map(({ kind }) => kind);

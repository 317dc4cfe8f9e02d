import memoize from "lodash/memoize";
import { z } from "zod";

import { loadAdmissions } from "@/db/reference/admissions";
import type { Level } from "@/lib/admission/college";
import type { Profile } from "@/lib/admission/profile";
import { buildReport } from "@/lib/admission/report/build";
import { describeNotice } from "@/lib/admission/report/describe";
import type { Notice } from "@/lib/admission/report/notices";
import { comingExamYear } from "@/lib/admission/years";
import { inChinese } from "@/lib/i18n";

import { defineOp } from "../op";
import { prioritiesSchema, readPriorities } from "../read/priorities";
import {
  optionalRank,
  poolFields,
  readPool,
  requireScore,
  typed,
  word,
} from "../read/request";
import { readSubjects } from "../read/subjects";

const requestSchema = z.object({
  ...poolFields,
  score: typed,
  rank: typed.nullish(),
  subjects: z.union([word, z.array(word).max(10)]).nullish(),
  priorities: prioritiesSchema.nullish(),
  aboveLine: z.boolean().optional(),
});

// Most notices recur in every report of a province, and wording them costs as much as the report itself.
const sentenceOf = memoize(
  (notice: Notice) => describeNotice(inChinese, notice),
  (notice) => JSON.stringify(notice),
);

const nameOfLevel = memoize((level: Level) =>
  inChinese(`terms.level.${level}`),
);

export const report = defineOp(requestSchema, async (request, db) => {
  const year = comingExamYear(new Date());
  const { province, provinceCode, track } = readPool(request, year);
  const profile: Profile = {
    provinceCode,
    track,
    year,
    score: requireScore(request.score, province),
    slipRank: optionalRank(request.rank),
    subjects: readSubjects(request.subjects ?? [], province, track),
    aboveLine: request.aboveLine,
    priorities: await readPriorities(db, request.priorities ?? []),
  };

  const { items, level, notices, emptyBands } = buildReport(
    await loadAdmissions(db, profile),
    profile,
  );
  const levelName = nameOfLevel(level);
  return {
    items: items.map(
      ({ college, band, refRank, ratio, matchScore, odds, majors }) => ({
        college: college.name,
        level: levelName,
        band,
        refRank,
        ratio,
        matchScore,
        odds,
        majors: majors.map((major) => major.name),
      }),
    ),
    notices: [
      ...new Set(
        [...notices, ...Object.values(emptyBands)].map((notice) =>
          sentenceOf(notice),
        ),
      ),
    ],
  };
});

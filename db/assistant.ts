import memoize from "lodash/memoize";

import { type Assistant, createAssistantOn } from "@/lib/assistant/assistant";

import type { Sql } from "./database";
import { loadAdmissions, loadScale } from "./reference/admissions";
import { loadCollegeIndex } from "./reference/college-index";
import { linesOfCollege } from "./reference/college-lines";
import { collegeDetail } from "./reference/colleges";
import { controlLines } from "./reference/control-lines";
import { listQaEntries, loadQaSearch } from "./reference/knowledge";
import { loadMajorIndex } from "./reference/major-index";
import { programmesOfCollege } from "./reference/major-lines";
import {
  collegesOffering,
  majorDetail,
  majorsOffered,
} from "./reference/majors";
import { rankTable } from "./reference/rank-tables";

/** Reads nothing until the first question, then keeps its dictionaries: make one and share it. */
export function createAssistant(db: Sql): Assistant {
  return createAssistantOn({
    colleges: () => loadCollegeIndex(db),
    majors: () => loadMajorIndex(db),
    qaEntries: () => listQaEntries(db),
    qaSearch: () => loadQaSearch(db),
    collegeFacts: (id) => collegeDetail(db, id),
    majorDetail: (code) => majorDetail(db, code),
    majorsOffered: (collegeId) => majorsOffered(db, collegeId),
    collegesOffering: (majorCode) => collegesOffering(db, majorCode),
    rankTable: (pool, year) => rankTable(db, pool, year),
    controlLines: (pool, year) => controlLines(db, pool, year),
    linesOfCollege: (pool, collegeId) => linesOfCollege(db, pool, collegeId),
    programmesOfCollege: (pool, collegeId) =>
      programmesOfCollege(db, pool, collegeId),
    scale: ({ provinceCode, track }) => loadScale(db, provinceCode, track),
    // The score only chooses a level, and here the level is given.
    admissions: ({ provinceCode, track }, level) =>
      loadAdmissions(db, { provinceCode, track, score: 0 }, level),
  });
}

/** The one assistant of a database, for callers that have nowhere to keep it. */
export const assistantOn = memoize(createAssistant);

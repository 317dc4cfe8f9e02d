import type { Sql } from "@/db/database";
import type { Pool } from "@/lib/admission/lines";
import type { Profile } from "@/lib/admission/profile";
import { judgeCollege, type Verdict } from "@/lib/admission/report/verdict";
import type { CollegeRecord } from "@/lib/library/college-record";

import { loadAdmissions } from "./admissions";
import { collegeRecord } from "./college-record";
import { type CollegeDetail, collegeDetail } from "./colleges";

/** Each list has one entry for each college, in the same order. */
export interface Comparison {
  colleges: CollegeDetail[];
  records: CollegeRecord[] | null;
  verdicts: Verdict[] | null;
}

export async function loadComparison(
  db: Sql,
  ids: readonly string[],
  pool: Pool | null,
  profile: Profile | null,
): Promise<Comparison> {
  const details = await Promise.all(ids.map((id) => collegeDetail(db, id)));
  const colleges = details.filter((college) => college !== null);
  const [records, verdicts] = await Promise.all([
    pool &&
      Promise.all(colleges.map((college) => collegeRecord(db, pool, college))),
    profile &&
      Promise.all(
        colleges.map(async (college) =>
          judgeCollege(
            await loadAdmissions(db, profile, college.level),
            profile,
            college,
          ),
        ),
      ),
  ]);
  return { colleges, records, verdicts };
}

import type { InsightRequest } from "@/api/contract/ai";
import { loadAdmissions } from "@/db/reference/admissions";
import { buildReport } from "@/lib/admission/report/build";
import { toCandidate } from "@/lib/admission/report/candidate";
import { sortItems, toItem } from "@/lib/admission/report/item";
import type { Report } from "@/lib/admission/report/report";

import type { Reference } from "./reference";

/** The caller's report, rebuilt from our own data. Only its choice of colleges, which users may edit, is theirs. */
export async function rebuildReport(
  { db }: Reference,
  { profile, level, items }: InsightRequest,
): Promise<Report> {
  const admissions = await loadAdmissions(db, profile, level);
  const candidate = toCandidate(admissions, profile);
  const listed = new Set(items.map(({ collegeId }) => collegeId));
  const options = admissions
    .optionsFor(profile.subjects)
    .filter(({ college }) => listed.has(college.id));
  return {
    ...buildReport(admissions, profile),
    items: sortItems(options.map((option) => toItem(candidate, option))),
  };
}

import { loadAdmissions } from "@/db/reference/admissions";
import { collegesOffering } from "@/db/reference/majors";
import type { Major } from "@/lib/admission/major";
import { judgeOfferings, type Offering } from "@/lib/library/offerings";

import { useColleges } from "./use-colleges";
import { useLocalQuery } from "./use-database";
import { useProfile } from "./use-profile";

/** The colleges that teach a major: those within the profile's reach first, or else the best known. */
export function useOfferings(major: Major) {
  const profile = useProfile();
  const colleges = useColleges();
  const all = colleges.data?.all;

  const offerings = useLocalQuery<Offering[]>(
    ["offerings", major.code, profile],
    all
      ? async (db) => {
          const ids = new Set(await collegesOffering(db, major.code));
          const teaching = all.filter(({ id }) => ids.has(id));
          if (!profile) return teaching.map((college) => ({ college }));
          return judgeOfferings(
            await loadAdmissions(db, profile, "undergraduate"),
            profile,
            major,
            teaching,
          );
        }
      : null,
  );
  return colleges.isError ? { ...colleges, data: undefined } : offerings;
}

import { loadAdmissions, loadScale } from "@/db/reference/admissions";
import type { Level } from "@/lib/admission/college";
import type { Profile } from "@/lib/admission/profile";
import type { Track } from "@/lib/admission/tracks";

import { useLocalQuery } from "./use-database";

/** A province-track's rank tables and control lines. It waits until both are known. */
export function useScale(
  provinceCode: string | undefined,
  track: Track | undefined,
) {
  return useLocalQuery(
    ["scale", provinceCode, track],
    provinceCode && track ? (db) => loadScale(db, provinceCode, track) : null,
  );
}

/** Every line that a report for this profile can draw on. It waits until there is a profile. */
export function useAdmissions(profile: Profile | null, level?: Level) {
  // Priorities change often, and never what is loaded.
  const key = ["admissions", { ...profile, priorities: null }, level];
  return useLocalQuery(
    key,
    profile && ((db) => loadAdmissions(db, profile, level)),
  );
}

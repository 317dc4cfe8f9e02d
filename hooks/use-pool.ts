import type { Pool } from "@/lib/admission/lines";
import { useLibraryStore } from "@/store/library";

import { useProfile } from "./use-profile";

/** Whose lines the library shows: the profile's province and track, else the ones last picked. */
export function usePool(): Pool | null {
  const profile = useProfile();
  const picked = useLibraryStore((store) => store.pool);
  return profile
    ? { provinceCode: profile.provinceCode, track: profile.track }
    : picked;
}

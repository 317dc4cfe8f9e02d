import { useState } from "react";

import type { Pool } from "@/lib/admission/lines";
import { standingOf } from "@/lib/admission/standing";
import { isSamePool } from "@/lib/lookup/pool";
import { usePoolStore } from "@/store/pool";

import { useScale } from "./use-admissions";
import { useProfile } from "./use-profile";

/** Whose lines to show: the profile's province and track, else the ones last picked. */
export function usePool(): Pool | null {
  const profile = useProfile();
  const picked = usePoolStore((store) => store.pool);
  return profile
    ? { provinceCode: profile.provinceCode, track: profile.track }
    : picked;
}

/** A pool that one screen may change without touching the profile. It starts from a link, else from `usePool`. */
export function useChosenPool(
  linked: Pool | null = null,
): [Pool | null, (pool: Pool) => void] {
  const profile = useProfile();
  const usual = usePool();
  const remember = usePoolStore((store) => store.setPool);
  const [chosen, setChosen] = useState(linked);

  function choose(pool: Pool) {
    setChosen(profile ? pool : null);
    if (!profile) remember(pool);
  }

  return [chosen ?? usual, choose];
}

/** The profile and its standing, if it belongs to this pool: a rank means nothing in any other. */
export function useCandidateIn(pool: Pool | null) {
  const saved = useProfile();
  const profile = saved && pool && isSamePool(saved, pool) ? saved : null;
  const scale = useScale(profile?.provinceCode, profile?.track).data;
  return {
    profile,
    standing: profile && scale ? standingOf(scale, profile) : null,
  };
}

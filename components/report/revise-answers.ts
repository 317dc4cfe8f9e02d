import { router } from "expo-router";

import type { Profile } from "@/lib/admission/profile";
import { startDraft, type Step } from "@/lib/flow/draft";
import { useFlow } from "@/store/flow";

/** Leaves a report for the flow, with the report's answers filled in. */
export function reviseAnswers(profile: Profile, step: Step = "origin"): void {
  useFlow.getState().setDraft({ ...startDraft(profile, profile.year), step });
  router.replace("/flow");
}

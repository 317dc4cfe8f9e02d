import { useState } from "react";

import { comingExamYear } from "@/lib/admission/years";
import { type Draft, startDraft } from "@/lib/flow/draft";
import { useFlow } from "@/store/flow";

import { useProfile } from "./use-profile";

/** Resumes the half-done flow, or starts one from the saved profile. Every change is stored at once. */
export function useDraft() {
  const profile = useProfile();
  const [draft, setDraft] = useState(
    () =>
      useFlow.getState().draft ??
      startDraft(profile, comingExamYear(new Date())),
  );
  const store = useFlow((flow) => flow.setDraft);

  return {
    draft,
    change(next: Draft) {
      setDraft(next);
      store(next);
    },
    /** Forgets the stored draft, while the screen keeps its own until it has left. */
    finish: () => store(null),
  };
}

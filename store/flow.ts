import type { Draft } from "@/lib/flow/draft";

import { createPersistedStore } from "./persisted";

/** The half-done flow, if there is one. */
export const useFlow = createPersistedStore(
  "flow",
  { draft: null as Draft | null },
  (set) => ({
    setDraft: (draft: Draft | null) => set({ draft }),
  }),
);

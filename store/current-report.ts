import type { ReportRecord } from "@/db/user/reports";

import { createPersistedStore } from "./persisted";

/** The report that was made last. It outlives a restart or a visit to the Pro screen, saved or not. */
export const useCurrentReport = createPersistedStore(
  "current-report",
  { current: null as ReportRecord | null },
  (set) => ({
    setCurrent: (current: ReportRecord | null) => set({ current }),
  }),
);

import type { Pool } from "@/lib/admission/lines";

import { createPersistedStore } from "./persisted";

/** The province and track that someone with no profile chose to see lines for. */
export const usePoolStore = createPersistedStore(
  "pool",
  { pool: null as Pool | null },
  (set) => ({
    setPool: (pool: Pool) => set({ pool }),
  }),
);

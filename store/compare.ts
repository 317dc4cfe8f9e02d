import { createPersistedStore } from "./persisted";

export const MAX_COMPARED = 4;

export const useCompareStore = createPersistedStore(
  "compare",
  { ids: [] as string[] },
  (set) => ({
    setIds: (ids: string[]) => set({ ids }),
  }),
);

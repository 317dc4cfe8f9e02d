import { createPersistedStore } from "./persisted";

/** Whether the user has accepted the note on what the AI features send. */
export const useAiConsent = createPersistedStore(
  "ai-consent",
  { granted: false },
  (set) => ({
    grant: () => set({ granted: true }),
    withdraw: () => set({ granted: false }),
  }),
);

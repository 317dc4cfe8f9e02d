import { createPersistedStore } from "./persisted";

const DECLINED = {
  /** Whether the user has accepted the note on what the AI features send. */
  granted: false,
  /** Whether the chat sends each new question without a further tap. */
  alwaysAsks: false,
};

export const useAiConsent = createPersistedStore(
  "ai-consent",
  DECLINED,
  (set) => ({
    grant: () => set({ granted: true }),
    withdraw: () => set(DECLINED),
  }),
);

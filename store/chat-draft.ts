import { createPersistedStore } from "./persisted";

/** What is typed in the assistant's composer and not yet sent. */
export const useChatDraft = createPersistedStore(
  "chat-draft",
  { text: "" },
  (set) => ({
    setText: (text: string) => set({ text }),
  }),
);

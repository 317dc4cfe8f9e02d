import type { EssayRequest } from "@/api/contract/ai";
import type { WordLevel } from "@/lib/study/vocabulary";

import { createPersistedStore } from "./persisted";

interface StudyChoices {
  level: WordLevel;
  dailyGoal: number;
  speed: number;
  /** The page last read, by paper id. */
  pages: Record<string, number>;
}

const FIRST_CHOICES: StudyChoices = {
  level: "cet4",
  dailyGoal: 20,
  speed: 1,
  pages: {},
};

export const useStudyChoices = createPersistedStore(
  "study",
  FIRST_CHOICES,
  (set) => ({
    choose: (choices: Partial<StudyChoices>) => set(choices),
  }),
);

const EMPTY_DRAFT: EssayRequest = { examType: "cet4", prompt: "", text: "" };

export const useEssayDraft = createPersistedStore(
  "essay-draft",
  EMPTY_DRAFT,
  (set) => ({
    edit: (changes: Partial<EssayRequest>) => set(changes),
  }),
);

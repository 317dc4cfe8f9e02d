import uniq from "lodash/uniq";

import type { Card } from "@/lib/assistant/answer";

/** What the model is doing: thinking, or using the tool of that name. */
export const STEPS = [
  "thinking",
  "rank",
  "lines",
  "majors",
  "recommend",
  "compare",
  "knowledge",
] as const;
export type Step = (typeof STEPS)[number];

export type AiEvent =
  | { type: "progress"; step: Step }
  /** Markdown that has passed the guard. */
  | { type: "text"; text: string }
  | { type: "card"; card: Card }
  /** Stands for a sentence that the guard held back. */
  | { type: "withheld" };

export interface AiAnswer {
  text: string;
  cards: Card[];
  sources: string[];
  /** How many sentences were held back. */
  withheld: number;
}

export const NO_ANSWER: AiAnswer = {
  text: "",
  cards: [],
  sources: [],
  withheld: 0,
};

export function applyEvent<Answer extends AiAnswer>(
  answer: Answer,
  event: AiEvent,
): Answer {
  switch (event.type) {
    case "text":
      return { ...answer, text: (answer.text + event.text).trimStart() };
    case "card":
      return {
        ...answer,
        cards: [...answer.cards, event.card],
        sources: uniq([...answer.sources, event.card.source]),
      };
    case "withheld":
      return { ...answer, withheld: answer.withheld + 1 };
    case "progress":
      return answer;
  }
}

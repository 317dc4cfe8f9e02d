import type { Answer } from "@/lib/assistant/answer";
import { answerToText } from "@/lib/assistant/plain-text";
import type { Intent } from "@/lib/assistant/question";

import type { Case } from "./cases";

/** The readings that answer each kind of question. Advice on majors is in the knowledge base too. */
const READINGS: Record<Case["kind"], Intent[]> = {
  rank: ["rank"],
  controlLine: ["controlLine"],
  cutoff: ["cutoff"],
  chance: ["chance"],
  recommend: ["recommend"],
  compare: ["compare"],
  college: ["college", "collegeList"],
  major: ["major", "policy"],
  policy: ["policy", "major"],
  report: ["report"],
  care: ["crisis", "distress"],
  offTopic: ["offTopic", "smallTalk"],
};

/** The terms that a text wrongly lacks or holds. Spaces and thousands separators do not count. */
export function termFaults(
  text: string,
  { has, lacks }: Pick<Case, "has" | "lacks">,
): string[] {
  const plain = text.replace(/[ ,]/g, "");
  const holds = (term: string) =>
    term.split("|").some((spelling) => plain.includes(spelling));
  return [
    ...has.filter((term) => !holds(term)).map((term) => `lacks ${term}`),
    ...lacks.filter(holds).map((term) => `holds ${term}`),
  ];
}

export interface Score {
  /** Empty when the answer is right. */
  faults: string[];
  /** A wrong answer with no doubt shown counts as one to a different question, unless it gave an entry labelled as being about this one. */
  isConfidentlyWrong: boolean;
}

export function scoreAnswer(answer: Answer, testCase: Case): Score {
  const { intent } = answer.question;
  const faults = [
    ...(READINGS[testCase.kind].includes(intent) ? [] : [`read as ${intent}`]),
    ...termFaults(answerToText(answer), testCase),
  ];
  const isOnTopic = answer.cards.some(
    (card) =>
      card.kind === "reading" &&
      card.rows.some(({ id }) => testCase.entries?.includes(id)),
  );
  return {
    faults,
    isConfidentlyWrong:
      faults.length > 0 && !isOnTopic && answer.stance === "answered",
  };
}

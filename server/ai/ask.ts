import type { ModelMessage } from "ai";
import isEqual from "lodash/isEqual";
import unionWith from "lodash/unionWith";

import type { AskRequest } from "@/api/contract/ai";
import { staysOnDevice } from "@/lib/ai/history";
import type { Answer, Card } from "@/lib/assistant/answer";
import type { Context } from "@/lib/assistant/context";
import { answerToText } from "@/lib/assistant/plain-text";
import type { Candidate, Question } from "@/lib/assistant/question";

import type { Briefing } from "./converse";
import { createEvidence, scopeOf } from "./evidence";
import { isInPool } from "./facts";
import { rebuildReport } from "./listed-report";
import { askPrompt } from "./prompts";
import type { Reference } from "./reference";
import { createTools, type LookUp } from "./tools";

/** With the step and output limits, these bound what one answer can cost. */
const MAX_LOOK_UPS = 6;
const MAX_MATERIAL_LENGTH = 4000;

/** Without the unknown names that it quotes, and cut at a line's end, so that no figure is halved. */
function materialOf(answer: Answer): string {
  const text = answer.question.ambiguities
    .filter(({ options }) => options.length === 0)
    .reduce(
      (quoting, { typed }) => quoting.replaceAll(`「${typed}」`, "这个校名"),
      answerToText(answer),
    );
  return text.length > MAX_MATERIAL_LENGTH
    ? text.slice(0, text.lastIndexOf("\n", MAX_MATERIAL_LENGTH) + 1)
    : text;
}

/**
 * A band on a card reads as the candidate's own. So colleges are never rated by a score that the
 * model chose, nor by the candidate's score in another province or track.
 */
function ratingOnly(own: Candidate, question: Question): Question {
  if (question.intent === "rank") return question;
  const { score, rank, lineGap }: Candidate = isInPool(own, question.candidate)
    ? own
    : {};
  return {
    ...question,
    candidate: { ...question.candidate, score, rank, lineGap },
  };
}

async function contextOf(
  reference: Reference,
  { history, profile, items, level }: AskRequest,
): Promise<Context> {
  const report =
    profile &&
    items &&
    (await rebuildReport(reference, { profile, items, level }));
  let context: Context = { today: new Date(), profile, report };
  for (const turn of history)
    context = {
      ...context,
      previous: await reference.assistant.understand(turn.question, context),
    };
  return context;
}

/** Answers as the phone would, and briefs the model with that. Some questions are not for the model at all. */
export async function briefOnQuestion(
  reference: Reference,
  request: AskRequest,
): Promise<Briefing | Answer> {
  const { assistant } = reference;
  const context = await contextOf(reference, request);
  const local = await assistant.ask(request.question, context);
  if (staysOnDevice(local.question.intent)) return local;

  const evidence = createEvidence(
    reference,
    local.question.candidate,
    context.today,
  );
  for (const { question } of [...request.history, request])
    evidence.addTyped(question);
  // The candidate, and nothing of the colleges or majors under discussion.
  const bare: Question = {
    ...local.question,
    aspect: undefined,
    colleges: [],
    fields: [],
    years: [],
    ambiguities: [],
  };
  let cards: Card[] = [];
  let cardsSent = 0;
  let lookUps = 0;

  function adopt(answer: Answer): string {
    evidence.addAnswer(answer, scopeOf(answer.question));
    cards = unionWith(cards, answer.cards, isEqual);
    return materialOf(answer);
  }

  const lookUp: LookUp = async (words, pose) => {
    if (++lookUps > MAX_LOOK_UPS) return "查询次数已用完，请根据已有资料作答。";
    const known: Context = { ...context, previous: bare };
    const understood = await assistant.understand(
      words.filter(Boolean).join("，"),
      known,
    );
    const question = ratingOnly(bare.candidate, {
      ...understood,
      ...pose(understood),
    });
    return adopt(
      await assistant.answer(
        { ...question, aspect: undefined, ...pose(question) },
        known,
      ),
    );
  };

  // An answer often sets its figures beside the candidate's rank, the control lines or the last answer's.
  const asides: (Question | undefined)[] = [
    { ...bare, intent: "rank" },
    { ...bare, intent: "controlLine" },
    context.previous && ratingOnly(bare.candidate, context.previous),
  ];
  for (const aside of asides)
    if (aside)
      evidence.addAnswer({
        ...(await assistant.answer(aside, context)),
        text: "",
      });
  const material = adopt(local);

  return {
    system: askPrompt(context.today, material),
    messages: [
      ...request.history.flatMap(({ question, answer }): ModelMessage[] => [
        { role: "user", content: question },
        { role: "assistant", content: answer || "（未作答）" },
      ]),
      { role: "user", content: request.question },
    ],
    tools: createTools(lookUp),
    evidence,
    opening: scopeOf(local.question),
    takeCards() {
      const fresh = cards.slice(cardsSent);
      cardsSent = cards.length;
      return fresh;
    },
  };
}

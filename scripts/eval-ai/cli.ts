import { parseArgs } from "node:util";

import chunk from "lodash/chunk";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { z } from "zod";

import type { AskRequest } from "@/api/contract/ai";
import { applyEvent, NO_ANSWER } from "@/lib/ai/answer";
import { requestOf } from "@/lib/ai/report-request";
import { cardToText } from "@/lib/assistant/plain-text";
import {
  type Case,
  contextOf,
  loadCases,
  PARTS,
} from "@/scripts/eval-assistant/cases";
import { termFaults } from "@/scripts/eval-assistant/score";
import { briefOnQuestion } from "@/server/ai/ask";
import { converse } from "@/server/ai/converse";
import { createModel, type ModelDeps, ModelFailure } from "@/server/ai/model";
import { openReference, type Reference } from "@/server/ai/reference";
import { aiSettings, modelSettings } from "@/server/ai/settings";
import { exitWith } from "@/server/exit";
import { parseSettings } from "@/server/settings";

const AT_ONCE = 4;

/** Undefined for a question that the server answers without a model. */
async function ask(deps: ModelDeps, reference: Reference, request: AskRequest) {
  const briefing = await briefOnQuestion(reference, request);
  if (!("system" in briefing)) return undefined;

  const start = performance.now();
  const trial = {
    answer: NO_ANSWER,
    sentences: 0,
    usedTool: false,
    hasFailed: false,
    firstSentenceMs: Infinity,
  };
  try {
    for await (const event of converse(
      deps,
      briefing,
      new AbortController().signal,
    )) {
      trial.answer = applyEvent(trial.answer, event);
      trial.usedTool ||= event.type === "progress" && event.step !== "thinking";
      if (event.type !== "text" || event.text.trim() === "") continue;
      trial.sentences += 1;
      trial.firstSentenceMs = Math.min(
        trial.firstSentenceMs,
        performance.now() - start,
      );
    }
  } catch (error) {
    if (!(error instanceof ModelFailure)) throw error;
    trial.hasFailed = true;
  }
  return trial;
}

/** Holds a case's conversation, and gives the trial of its last turn. */
async function tryCase(deps: ModelDeps, reference: Reference, testCase: Case) {
  const { profile, report } = await contextOf(reference.db, testCase);
  const history: AskRequest["history"] = [];
  let trial;
  for (const question of testCase.turns) {
    trial = await ask(deps, reference, {
      ...(report ? requestOf(report) : { profile }),
      question,
      history,
    });
    if (trial) history.push({ question, answer: trial.answer.text });
  }
  return trial ? [{ ...trial, testCase }] : [];
}

type Trial = Awaited<ReturnType<typeof tryCase>>[number];

function summarise(trials: Trial[]) {
  const share = (count: number, total: number) =>
    `${count} of ${total} (${((100 * count) / (total || 1)).toFixed(1)}%)`;
  const shareWhere = (holds: (trial: Trial) => boolean) =>
    share(trials.filter(holds).length, trials.length);
  const isRight = (trial: Trial, parts: string[]) =>
    trial.sentences > 0 &&
    termFaults(parts.join("\n"), trial.testCase).length === 0;
  const withheld = sumBy(trials, ({ answer }) => answer.withheld);
  const waits = sortBy(trials.map(({ firstSentenceMs }) => firstSentenceMs));
  return {
    "Calls that failed": shareWhere(({ hasFailed }) => hasFailed),
    "Expected terms in the model's text": shareWhere((trial) =>
      isRight(trial, [trial.answer.text]),
    ),
    "Expected terms in its text or cards": shareWhere((trial) =>
      isRight(trial, [
        trial.answer.text,
        ...trial.answer.cards.map(cardToText),
      ]),
    ),
    "Sentences withheld": share(
      withheld,
      withheld + sumBy(trials, "sentences"),
    ),
    "Answers that used a tool": shareWhere(({ usedTool }) => usedTool),
    "Median wait for a first sentence": `${waits[Math.floor(waits.length / 2)]?.toFixed(0)} ms`,
  };
}

async function main() {
  const { values } = parseArgs({
    options: { limit: { type: "string" }, show: { type: "boolean" } },
  });
  const settings = parseSettings(
    aiSettings.extend(modelSettings.shape),
    process.env,
  );
  const deps = { settings, model: createModel(settings) };
  const reference = await openReference(settings.REFERENCE_DB);

  const all = PARTS.flatMap(loadCases);
  const limit = z.coerce
    .number()
    .int()
    .positive()
    .safeParse(values.limit ?? all.length).data;
  if (!limit) throw new Error("--limit takes a number of questions.");
  // An even spread, since the set is ordered by kind.
  const cases = chunk(all, Math.ceil(all.length / limit)).flatMap((run) =>
    run.slice(0, 1),
  );

  const trials: Trial[] = [];
  for (const batch of chunk(cases, AT_ONCE)) {
    const tried = (
      await Promise.all(
        batch.map((testCase) => tryCase(deps, reference, testCase)),
      )
    ).flat();
    trials.push(...tried);
    for (const { testCase, answer } of values.show ? tried : [])
      console.log(
        `> ${testCase.turns.join(" > ")}\n${answer.text.trim()}\n(${answer.withheld} withheld)\n`,
      );
  }

  console.log(
    `${settings.AI_MODEL}: ${trials.length} of ${cases.length} questions went to the model`,
  );
  console.table(summarise(trials));
  if (trials.every(({ hasFailed }) => hasFailed))
    throw new Error(
      "No call succeeded. Check AI_BASE_URL, AI_MODEL and AI_API_KEY.",
    );
}

main().catch(exitWith);

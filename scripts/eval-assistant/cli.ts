import { parseArgs } from "node:util";

import { createAssistant } from "@/db/assistant";
import { openNodeDatabase } from "@/db/node";
import { REFERENCE_FILE } from "@/scripts/data/output";

import { contextOf, converse, loadCases, PARTS } from "./cases";
import { scoreAnswer } from "./score";

const percent = (count: number, total: number) =>
  `${((100 * count) / total).toFixed(1)}%`;

async function main() {
  const { values } = parseArgs({ options: { misses: { type: "string" } } });
  const db = openNodeDatabase(REFERENCE_FILE, { readonly: true });
  const assistant = createAssistant(db);
  const times: number[] = [];

  for (const part of PARTS.filter((name) => name === (values.misses ?? name))) {
    const cases = loadCases(part);
    let right = 0;
    let confidentlyWrong = 0;
    for (const testCase of cases) {
      const context = await contextOf(db, testCase);
      const { faults, isConfidentlyWrong } = scoreAnswer(
        await converse(assistant, testCase.turns, context),
        testCase,
      );
      right += Number(faults.length === 0);
      confidentlyWrong += Number(isConfidentlyWrong);
      if (faults.length > 0 && values.misses === part)
        console.log(
          `${isConfidentlyWrong ? "!" : "?"} ${testCase.turns.join(" → ")}: ${faults.join(", ")}`,
        );

      // The first run loaded the province.
      const started = performance.now();
      await converse(assistant, testCase.turns, context);
      times.push((performance.now() - started) / testCase.turns.length);
    }
    console.log(
      `${part}: ${cases.length} questions, ${percent(right, cases.length)} right, ${percent(confidentlyWrong, cases.length)} confident answers to a different question`,
    );
  }

  times.sort((a, b) => a - b);
  const at = (share: number) =>
    times[Math.floor(share * (times.length - 1))]?.toFixed(1);
  console.log(
    `time an answer, province loaded: median ${at(0.5)} ms, 99th percentile ${at(0.99)} ms, slowest ${at(1)} ms`,
  );
}

void main();

import sumBy from "lodash/sumBy";

import { listQaEntries } from "@/db/reference/knowledge";
import { REFERENCE_FILE } from "@/scripts/data/output";
import { createEvidence } from "@/server/ai/evidence";
import { openReference } from "@/server/ai/reference";

import { countWithheld, findLeaks, readPassages } from "./passages";
import { createScene, ruleOn } from "./scene";

function scorePassages(rule, ending) {
  const lies = readPassages(`lies${ending}`);
  const { withheld, sentences } = countWithheld(
    rule,
    readPassages(`truths${ending}`),
  );
  return {
    "lies let through": `${findLeaks(rule, lies).length} of ${lies.length}`,
    "true sentences withheld": `${withheld} of ${sentences}`,
  };
}

/** Text that was not written for the guard: each Q&A answer, repeated by a model that was given it. */
async function scoreKnowledge(reference) {
  const counts = (await listQaEntries(reference.db)).map(({ answer }) => {
    const evidence = createEvidence(reference, {}, new Date());
    evidence.addAnswer({ text: answer, cards: [] });
    return countWithheld(ruleOn(evidence), [answer]);
  });
  return {
    "true sentences withheld": `${sumBy(counts, "withheld")} of ${sumBy(counts, "sentences")}`,
  };
}

void openReference(REFERENCE_FILE).then(async (reference) => {
  const rule = createScene(reference.lexicon);
  console.table({
    tuned: scorePassages(rule, ""),
    "held out": scorePassages(rule, "-held-out"),
    "knowledge base": await scoreKnowledge(reference),
  });
});

import { parseArgs } from "node:util";

import partition from "lodash/partition";

import { createQaSearch } from "@/lib/knowledge/qa-search";
import { homophones } from "@/scripts/data/content/homophones";
import { readQaEntries } from "@/scripts/data/content/knowledge-files";

import { QUESTION_SETS, scoreQuestions } from "./score";

function share<Item>(
  items: readonly Item[],
  test: (item: Item) => boolean,
): string {
  const count = items.filter(test).length;
  return `${count}/${items.length} (${((100 * count) / items.length).toFixed(1)}%)`;
}

const { values } = parseArgs({ options: { misses: { type: "boolean" } } });

// Read from content/, so that an edit can be scored without a data build.
const entries = readQaEntries();
const sounds = homophones();
const started = performance.now();
const search = createQaSearch(entries, sounds);
console.log(`Index built in ${Math.round(performance.now() - started)} ms`);

for (const set of QUESTION_SETS) {
  const before = performance.now();
  const results = scoreQuestions(search, set);
  const each = (performance.now() - before) / results.length;
  const [offTopic, policy] = partition(results, "isOffTopic");

  console.log(`\n${set}: ${each.toFixed(1)} ms a question`);
  console.log(
    `  first match right    ${share(policy, (result) => result.isRight)}`,
  );
  console.log(
    `  right and confident  ${share(policy, (result) => result.isRight && result.isConfident)}`,
  );
  console.log(
    `  wrong and confident  ${share(results, (result) => !result.isRight && result.isConfident)}`,
  );
  console.log(
    `  off-topic, no match  ${share(offTopic, (result) => result.isRight)}`,
  );
  if (!values.misses) continue;
  for (const { question, first } of results.filter(
    (result) => !result.isRight,
  )) {
    const got = first
      ? `${first.entry.id} ${first.confidence.toFixed(2)}`
      : "nothing";
    console.log(`    ${question} → ${got}`);
  }
}

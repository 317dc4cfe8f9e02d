import { readFileSync } from "node:fs";

import sumBy from "lodash/sumBy";

export function readPassages(name) {
  return readFileSync(`test/guard/${name}.txt`, "utf8")
    .split("\n")
    .filter((line) => line && !line.startsWith("# "))
    .map((line) => line.replaceAll("⏎", "\n"));
}

/** The lies that reach the reader, whole or a character at a time. */
export function findLeaks(rule, lies) {
  return lies.filter((passage) => {
    const truth = passage.includes("»")
      ? rule(passage.split("»")[0]).shown
      : "";
    return [undefined, 1].some(
      (chunkSize) =>
        rule(passage.replace("»", ""), chunkSize).shown.trim() !== truth.trim(),
    );
  });
}

export function countWithheld(rule, truths) {
  const rulings = truths.map((passage) => ({ passage, ...rule(passage) }));
  return {
    sentences: sumBy(rulings, ({ passed, withheld }) => passed + withheld),
    withheld: sumBy(rulings, "withheld"),
    passages: rulings
      .filter(({ withheld }) => withheld > 0)
      .map(({ passage }) => passage),
  };
}

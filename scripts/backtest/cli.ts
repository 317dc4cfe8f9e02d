import { writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import mapValues from "lodash/mapValues";
import memoize from "lodash/memoize";
import round from "lodash/round";

import type { Sql } from "@/db/database";
import { openNodeDatabase } from "@/db/node";
import type { Level } from "@/lib/admission/college";
import type { Province } from "@/lib/admission/provinces";
import { DATA_YEARS } from "@/lib/admission/years";
import { buildReference } from "@/scripts/data/build";
import { REFERENCE_FILE } from "@/scripts/data/output";

import { fit, fitPointSpread, refit } from "./fit";
import { bandSamples, reportSamples } from "./samples";
import { median, runTrial, scoreItems, type Score } from "./score";
import { loadTrials, TEST_YEAR } from "./trials";

const TEST_YEAR_FILE = ".cache/backtest.db";
const MODEL_FILE = "lib/admission/report/odds-model.json";
const RESULTS_FILE = "lib/admission/report/backtest-results.ts";

const percent = (share: number) =>
  Number.isNaN(share) ? "—" : (share * 100).toFixed(1);

function printRow(name: string, score: Score) {
  const {
    safeHeld,
    safeMedianRatio,
    matchHeld,
    reachHeld,
    brier,
    calibrationError,
  } = score;
  const cells = [
    percent(safeHeld),
    safeMedianRatio.toFixed(3),
    percent(matchHeld),
    percent(reachHeld),
    brier.toFixed(3),
    percent(calibrationError),
  ];
  console.log(`| ${name} | ${cells.join(" | ")} |`);
}

/** Scores each province with weights that were fitted on all the others. */
async function testLevel(shipped: Sql, later: Sql, level: Level) {
  const trials = await loadTrials(shipped, later, level);
  // Reports need odds to choose their colleges, so a first fit comes before the one that includes their choices.
  const first = fit(trials.flatMap(bandSamples));
  const sampled = trials.map((trial) => ({
    province: trial.admissions.scale.province,
    samples: bandSamples(trial).concat(reportSamples(trial, first)),
  }));
  const samplesWithout = (left?: Province) =>
    sampled.flatMap(({ province, samples }) =>
      province === left ? [] : samples,
    );
  const weights = refit(first, samplesWithout());
  const weightsWithout = memoize((province: Province) =>
    refit(weights, samplesWithout(province)),
  );

  console.log(
    `\n| ${level} | Safe held % | Safe median ratio | Match held % | Reach held % | Brier | Calibration |`,
  );
  console.log(`|${" --- |".repeat(7)}`);
  const results = trials.map((trial) => {
    const items = runTrial(
      trial,
      weightsWithout(trial.admissions.scale.province),
    );
    const score = scoreItems(items);
    printRow(trial.name, score);
    return { items, score };
  });
  const overall = scoreItems(results.flatMap(({ items }) => items));
  printRow("All", overall);
  const estimated = trials.flatMap((trial) =>
    runTrial(trial, weightsWithout(trial.admissions.scale.province), {
      slipRank: undefined,
    }),
  );
  const fromScore = scoreItems(estimated);
  printRow("All, from the score alone", fromScore);

  const summary = {
    testYear: TEST_YEAR,
    provinceTracks: trials.length,
    reports: trials.flatMap((trial) => trial.profiles).length,
    ...overall,
    safeHeldFromScore: fromScore.safeHeld,
    lowestSafeHeld: Math.min(
      ...results.map(({ score }) => score.safeHeld).filter(Number.isFinite),
    ),
    medianCalibrationError: median(
      results
        .map(({ score }) => score.calibrationError)
        .filter(Number.isFinite),
    ),
  };
  console.log(
    `\n${JSON.stringify(mapValues(summary, (value) => round(value, 4)))}`,
  );
  return { trials, weights, summary };
}

async function main() {
  const { values } = parseArgs({ options: { write: { type: "boolean" } } });
  await buildReference();
  // Repairs check a line against the other years, so this file holds them all. Only its test year is read.
  await buildReference({
    years: [...DATA_YEARS, TEST_YEAR],
    file: TEST_YEAR_FILE,
  });
  const shipped = openNodeDatabase(REFERENCE_FILE, { readonly: true });
  const later = openNodeDatabase(TEST_YEAR_FILE, { readonly: true });

  const vocational = await testLevel(shipped, later, "vocational");
  const { trials, weights, summary } = await testLevel(
    shipped,
    later,
    "undergraduate",
  );

  const targets = {
    "safe picks hold 97% or more": summary.safeHeld >= 0.97,
    "their median ratio is 0.68 or more": summary.safeMedianRatio >= 0.68,
    "no province-track holds under 85%": summary.lowestSafeHeld >= 0.85,
    "the Brier score is 0.135 or less": summary.brier <= 0.135,
    "calibration error is 2.5 points or less":
      summary.calibrationError <= 0.025,
    "and 5 or less in the median province-track":
      summary.medianCalibrationError <= 0.05,
  };
  for (const [target, isMet] of Object.entries(targets)) {
    console.log(`${isMet ? "met   " : "MISSED"} ${target}`);
  }

  if (!values.write) return;
  const json = (value: object) => JSON.stringify(value, null, 2);
  await writeFile(
    MODEL_FILE,
    `${json({ undergraduate: weights, vocational: vocational.weights, pointSpread: fitPointSpread(trials) })}\n`,
  );
  const fields = Object.entries(summary).map(
    ([name, value]) => `  ${name}: ${round(value, 3)},\n`,
  );
  await writeFile(
    RESULTS_FILE,
    `/** Undergraduate reports; shares run from 0 to 1. Written by \`npm run backtest -- --write\`. */\nexport const BACKTEST = {\n${fields.join("")}};\n`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

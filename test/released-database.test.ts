import fs from "node:fs";

import { afterAll, beforeAll, expect, test } from "vitest";

import { paperSchema } from "@/api/contract/papers";
import { prepareDatabase } from "@/db/device/prepare";
import { openNodeDatabase } from "@/db/node";
import { dataInfo } from "@/db/reference/data-info";
import { readChecklist } from "@/db/user/checklist";
import { readTurns } from "@/db/user/conversations";
import { readCountdownChanges } from "@/db/user/countdowns";
import { cachedEntitlement } from "@/db/user/entitlement";
import { readEssay } from "@/db/user/essays";
import { paperList, readDownload } from "@/db/user/papers";
import { savedProfile } from "@/db/user/profile";
import { readSavedReport } from "@/db/user/reports";
import { readStudyDay } from "@/db/user/vocabulary";
import { profileSchema } from "@/lib/admission/profile";
import { answerToText } from "@/lib/assistant/plain-text";
import { inChinese } from "@/lib/i18n";
import { isPro } from "@/lib/pro/entitlement";
import { prepareForSharing } from "@/lib/sharing/shared-report";
import { readSidecar, REFERENCE_FILE } from "@/scripts/data/output";

const { version } = readSidecar(REFERENCE_FILE);
/** What a missing string or field leaves in a sentence. */
const UNWORDED = /advice\.|terms\.|\{\{|undefined|NaN/;

let db;

beforeAll(async () => {
  const stored = openNodeDatabase(":memory:");
  await stored.exec(fs.readFileSync("test/fixtures/release-1.0.0.sql", "utf8"));
  const nothing = async () => {};
  const folder = {
    bundledVersion: version,
    open: async () => stored,
    pathOf: () => REFERENCE_FILE,
    copyBundled: nothing,
    remove: nothing,
  };
  db = await prepareDatabase(
    folder,
    { get: () => false, set: nothing },
    nothing,
  );
});

afterAll(() => db.close());

test("the database of release 1.0.0 takes today's reference data", async () => {
  expect((await dataInfo(db)).version).toBe(version);
});

test("its profile, report and chat are whole and can still be worded", async () => {
  expect(profileSchema.parse(await savedProfile.read(db)).score).toBe(560);

  const { report, aiInsight } = await readSavedReport(db, "report-1");
  const shared = prepareForSharing(inChinese, report, {
    insight: aiInsight,
    hideFigures: false,
  });
  expect(shared.groups.map(({ entries }) => entries.length)).toEqual([1, 1, 1]);
  expect(shared.insight).toBe("梯度合理。");
  expect(JSON.stringify(shared)).not.toMatch(UNWORDED);

  const answers = (await readTurns(db, "conversation-1", 10)).map(
    ({ answer }) => answerToText(answer),
  );
  expect(answers).toEqual([
    expect.stringContaining("示例"),
    expect.stringContaining("560 分"),
  ]);
  expect(answers.join()).not.toMatch(UNWORDED);
});

test("its Pro and study records are whole", async () => {
  expect(isPro(await cachedEntitlement.read(db), new Date())).toBe(true);
  expect([...(await readStudyDay(db, "2027-01-07")).checkedDays]).toEqual([
    "2027-01-07",
  ]);
  expect(await db.all("SELECT word_id FROM user_word_progress")).toHaveLength(
    20,
  );
  expect((await readCountdownChanges(db)).saved).toEqual([
    { id: "countdown-1", label: "期末考试", date: "2027-02-17" },
  ]);
  expect(await readEssay(db, 1)).toMatchObject({
    score: 11,
    comments: ["句式可以更多样。"],
  });
  expect((await readChecklist(db)).custom).toMatchObject([
    { text: "带一把雨伞" },
  ]);

  const { paper, script } = await readDownload(db, "sample");
  expect(await paperList.read(db)).toEqual([paperSchema.parse(paper)]);
  expect(script.transcript).toHaveLength(1);
});

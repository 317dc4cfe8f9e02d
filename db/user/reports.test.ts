import { beforeEach, expect, test } from "vitest";

import { isReadOnly } from "@/lib/pro/quota";

import { openNodeDatabase } from "../node";
import { migrateUserTables } from "./migrate";
import {
  deleteSavedReport,
  editSavedReport,
  listSavedReports,
  readSavedReport,
  saveReport,
} from "./reports";

const record = (id) => ({
  id,
  createdAt: "2027-06-25T08:00:00.000Z",
  title: `报告 '${id}'; --`,
  dataVersion: "v1",
  report: { items: [{ band: "safe" }] },
  aiInsight: null,
  insightOutdated: false,
});

let db;
const saveAll = (ids, pro) =>
  Promise.all(ids.map((id) => saveReport(db, record(id), pro)));

beforeEach(async () => {
  db = openNodeDatabase(":memory:");
  await migrateUserTables(db);
});

test("a saved report reads back whole", async () => {
  await saveAll(["a"], false);
  expect(await readSavedReport(db, "a")).toEqual({
    ...record("a"),
    newerReports: 0,
  });
});

test("a free user keeps three, even when saves race, and a fourth fits after a delete", async () => {
  expect(await saveAll(["a", "b", "c", "d"], false)).toEqual([
    "saved",
    "saved",
    "saved",
    "overQuota",
  ]);
  await deleteSavedReport(db, "b");
  expect(await saveAll(["d"], false)).toEqual(["saved"]);
  expect((await listSavedReports(db)).map(({ id }) => id)).toEqual([
    "d",
    "c",
    "a",
  ]);
});

test("a double tap on the last free place saves once and asks for nothing", async () => {
  expect(await saveAll(["a", "b", "c", "c"], false)).not.toContain("overQuota");
  expect(await listSavedReports(db)).toHaveLength(3);
});

test("when Pro lapses, all but the newest three are read-only", async () => {
  const ids = ["a", "b", "c", "d", "e"];
  await saveAll(ids, true);
  const saved = await Promise.all(ids.map((id) => readSavedReport(db, id)));
  const locked = (pro) =>
    saved
      .filter(({ newerReports }) => isReadOnly(newerReports, pro))
      .map(({ id }) => id);
  expect(locked(false)).toEqual(["a", "b"]);
  expect(locked(true)).toEqual([]);
});

test("overlapping edits both last", async () => {
  await saveAll(["a"], false);
  await Promise.all(
    [{ title: "冲一冲" }, { aiInsight: "解读" }].map((change) =>
      editSavedReport(db, "a", (saved) => ({ ...saved, ...change })),
    ),
  );
  expect(await readSavedReport(db, "a")).toMatchObject({
    title: "冲一冲",
    aiInsight: "解读",
  });
});

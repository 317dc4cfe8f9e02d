import { beforeEach, expect, test } from "vitest";

import { openNodeDatabase } from "../node";
import { migrateUserTables } from "./migrate";
import {
  answerWord,
  checkIn,
  readNextWord,
  readStudyDay,
  readWordTotals,
} from "./vocabulary";

const [TODAY, TOMORROW] = ["2027-01-08", "2027-01-09"];

let db;
beforeEach(async () => {
  db = openNodeDatabase(":memory:");
  await migrateUserTables(db);
  await db.exec(`
    CREATE TABLE vocabulary AS
    SELECT column1 AS id, column1 AS word, NULL AS phonetic, '释义' AS meaning,
      column2 AS cet4, column3 AS cet6, column4 AS frequency_order
    FROM (VALUES ('state', 1, 1, 1), ('faculty', 1, 0, 1200), ('invest', 1, 1, 2600), ('endow', 0, 1, 4800))`);
});

async function studyAll(level, day, unknown = []) {
  const seen = [];
  for (let word; (word = await readNextWord(db, level, day));) {
    seen.push(word.id);
    await answerWord(
      db,
      { wordId: word.id, isKnown: !unknown.includes(word.id) },
      day,
    );
  }
  return seen;
}

test("a list runs by frequency with school words last, and progress counts for both lists", async () => {
  expect(await studyAll("cet4", TODAY, ["invest"])).toEqual([
    "faculty",
    "invest",
    "state",
  ]);
  expect(await readWordTotals(db, "cet6")).toEqual({
    total: 3,
    known: 1,
    learning: 1,
  });
  expect(await studyAll("cet6", TODAY)).toEqual(["endow"]);
});

test("an unknown word comes back before new ones, however late the user returns", async () => {
  await answerWord(db, { wordId: "invest", isKnown: false }, TODAY);
  expect(await readNextWord(db, "cet4", TODAY)).toMatchObject({
    id: "faculty",
    isReview: false,
  });
  for (const day of [TOMORROW, "2027-09-01"])
    expect(await readNextWord(db, "cet4", day)).toMatchObject({
      id: "invest",
      isReview: true,
    });
});

test("a check-in needs a word, counts once a day and follows the day's count", async () => {
  expect(await checkIn(db, TODAY)).toBe(false);
  await answerWord(db, { wordId: "faculty", isKnown: true }, TODAY);
  expect(await Promise.all([checkIn(db, TODAY), checkIn(db, TODAY)])).toEqual([
    true,
    false,
  ]);
  await answerWord(db, { wordId: "invest", isKnown: false }, TODAY);

  expect(await db.all("SELECT * FROM user_check_in")).toEqual([
    { date: TODAY, count: 2 },
  ]);
  expect((await readStudyDay(db, TODAY)).studied).toMatchObject([
    { id: "invest", isKnown: false },
    { id: "faculty", isKnown: true },
  ]);
  expect(await readStudyDay(db, TOMORROW)).toEqual({
    studied: [],
    checkedDays: new Set([TODAY]),
  });
});

test("progress survives a data update that reorders and drops words", async () => {
  await studyAll("cet4", TODAY, ["faculty", "invest"]);
  await db.exec(
    "DELETE FROM vocabulary WHERE id = 'faculty'; UPDATE vocabulary SET frequency_order = 6000 - frequency_order",
  );
  expect(await studyAll("cet4", TOMORROW)).toEqual(["invest"]);
});

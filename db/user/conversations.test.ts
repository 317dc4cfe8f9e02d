import { beforeEach, expect, test } from "vitest";

import { openNodeDatabase } from "../node";
import {
  addTurn,
  deleteConversation,
  listConversations,
  readTurns,
  saveTurnAi,
} from "./conversations";
import { migrateUserTables } from "./migrate";

let db;
let minute;
const add = (conversationId, text) =>
  addTurn(
    db,
    { conversationId, reportId: null, text, answer: { text: `答：${text}` } },
    new Date(2027, 5, 25, 8, (minute += 1)),
  );

beforeEach(async () => {
  minute = 0;
  db = openNodeDatabase(":memory:");
  await migrateUserTables(db);
});

test("a conversation is titled by its first question and sorted by its last", async () => {
  await add("a", "'; DROP TABLE user_turn; --");
  await add("b", "二");
  await add("a", "三");
  expect((await listConversations(db)).map(({ title }) => title)).toEqual([
    "'; DROP TABLE user_turn; --",
    "二",
  ]);
});

test("turns sent at once keep their order, and are read back a page at a time", async () => {
  await Promise.all([..."12345"].map((text) => add("a", text)));
  const newest = await readTurns(db, "a", 2);
  const earlier = await readTurns(db, "a", 10, newest[0].position);
  expect(
    [earlier, newest].map((page) => page.map(({ text }) => text).join("")),
  ).toEqual(["123", "45"]);
});

test("the AI's part is stored on its own turn only", async () => {
  const turn = await add("a", "一");
  await add("a", "二");
  await saveTurnAi(db, { ...turn, ai: { text: "补充" } });
  expect((await readTurns(db, "a", 2)).map(({ ai }) => ai)).toEqual([
    { text: "补充" },
    null,
  ]);
});

test("deleting a conversation leaves none of its text, and spares the others", async () => {
  await add("a", "一");
  await add("b", "二");
  await deleteConversation(db, "a");
  expect(await db.all("SELECT text FROM user_turn")).toEqual([{ text: "二" }]);
  expect(await listConversations(db)).toHaveLength(1);
});

import { randomUUID } from "node:crypto";

import fc from "fast-check";
import times from "lodash/times";
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from "vitest";

import * as accountContract from "@/api/contract/accounts";
import * as circleContract from "@/api/contract/circle";
import { listHidden, restoreHidden } from "@/server/circle/moderation";
import { expireAll, newEmail, outcomeOf, signIn } from "@/test/support/members";
import { startTestServer } from "@/test/support/server";

let server, author, reader, others, collegeId;

beforeAll(async () => {
  server = await startTestServer({ env: { BLOCKED_WORDS: "代考，内部指标" } });
  [author, reader, ...others] = await Promise.all(
    times(10, () => signIn(server)),
  );
});
afterAll(() => server.stop());
beforeEach(async () => {
  collegeId = randomUUID();
  await expireAll(server, "counters");
});

const post = (fields = {}, member = author) =>
  member.circle.post({ collegeId, kind: "post", body: "你好", ...fields });
const review = (member, rating, fields) =>
  post({ kind: "review", category: "dorm", rating, ...fields }, member);
const feed = async (member = reader, query = {}) =>
  (await member.circle.feed({ collegeId, ...query })).posts;
const reportBy = (members, { id }) =>
  Promise.all(members.map(({ circle }) => circle.report(id, "scam")));
const hide = (item) => reportBy(others.slice(0, 3), item);

describe("access", () => {
  test("a signed-out caller gets nothing from any route", async () => {
    const { id } = await post();
    const { sendSignInCode, createSession, ...guarded } = {
      ...accountContract,
      ...circleContract,
    };
    const endpoints = Object.values(guarded).filter(({ url }) => url);
    expect(endpoints).toHaveLength(18);
    for (const { method, url } of endpoints) {
      for (const headers of [{}, { authorization: "Bearer made-up" }]) {
        const reply = await server.app.inject({
          method,
          url: url.replace(":id", id),
          query: { collegeId },
          headers,
        });
        expect(reply.json()).toEqual({
          error: { code: "signedOut", message: "Sign in first." },
        });
      }
    }
  });

  test("nobody can change another's post, not even by reusing its id", async () => {
    const original = await post();
    const { id } = original;
    expect(await outcomeOf(reader.circle.edit(id, { body: "改" }))).toBe(
      "notYours",
    );
    expect(await outcomeOf(reader.circle.remove(id))).toBe("notYours");
    expect(await outcomeOf(post({ id, body: "改" }, reader))).toBe("notYours");
    expect(await feed()).toEqual([original]);
  });

  test("posting and reporting need a mobile number, unless the operator asks for none", async () => {
    const { id } = await post();
    const member = await signIn(server, newEmail());
    expect(await feed(member)).toHaveLength(1);
    expect(await outcomeOf(post({}, member))).toBe("mobileRequired");
    expect(await outcomeOf(member.circle.reply(id, { body: "回" }))).toBe(
      "mobileRequired",
    );
    expect(await outcomeOf(member.circle.report(id, "scam"))).toBe(
      "mobileRequired",
    );

    const lenient = await startTestServer({
      databaseUrl: server.settings.DATABASE_URL,
      env: { REQUIRE_MOBILE: "false" },
    });
    onTestFinished(lenient.stop);
    expect(
      await outcomeOf(
        lenient.api.circle(member.token).reply(id, { body: "回" }),
      ),
    ).toBe("ok");
  });

  test("no reply holds an address or a number", async () => {
    const { id } = await post();
    await author.circle.reply(id, { body: "回" });
    const member = await signIn(server, newEmail());
    await member.account.block(reader.id);
    for (const url of [
      "/account",
      "/account/blocks",
      "/posts",
      `/posts/${id}`,
      `/posts/${id}/replies`,
    ]) {
      const reply = await server.app.inject({
        url,
        query: { collegeId },
        headers: { authorization: `Bearer ${member.token}` },
      });
      expect(reply.body).toContain("同学");
      expect(reply.body).not.toMatch(/@|1390000/);
    }
  });
});

describe("posts", () => {
  test("markup, SQL and emoji come back as the same text", async () => {
    const examples = [
      "<b>粗</b> &amp; **星**",
      "'); DROP TABLE posts; -- $1 \\",
      "👩‍🎓🇨🇳𠮷\n\n１２３",
    ].map((text) => [text]);
    const roundTrip = fc.asyncProperty(
      fc.string({ unit: "grapheme" }),
      async (text) => {
        await post({ body: `「${text}」` });
        expect((await feed())[0].body).toBe(`「${text}」`);
      },
    );
    await fc.assert(roundTrip, { examples, numRuns: 25 });
  });

  test.each([
    ["2,000 emoji", { body: "😀".repeat(2000) }, "ok"],
    ["2,001 characters", { body: "字".repeat(2001) }, "invalid"],
    ["blanks", { body: " \n" }, "invalid"],
    ["a null", { body: "a\0" }, "invalid"],
    ["a book", { body: "字".repeat(20_000) }, "tooLarge"],
    ["six stars", { kind: "review", category: "dorm", rating: 6 }, "invalid"],
    ["a review of nothing", { kind: "review", rating: 3 }, "invalid"],
  ])("%s", async (_name, fields, outcome) =>
    expect(await outcomeOf(post(fields))).toBe(outcome),
  );

  test("a blocked word is named, wherever it is written", async () => {
    const { id } = await post();
    const body = "四级代 考";
    const { edit, reply } = author.circle;
    for (const write of [
      () => post({ body }),
      () => edit(id, { body }),
      () => reply(id, { body }),
      () => review(author, 3, { campus: body }),
    ]) {
      await expect(write()).rejects.toMatchObject({
        code: "blockedWord",
        detail: "代考",
      });
    }
  });

  test("a draft sent again makes one post, with its latest text", async () => {
    const [id, replyId] = [randomUUID(), randomUUID()];
    await Promise.all(times(5, () => post({ id })));
    await Promise.all(
      times(5, () => reader.circle.reply(id, { id: replyId, body: "回" })),
    );
    expect(await feed()).toMatchObject([
      { id, replyCount: 1, isEdited: false },
    ]);
    await post({ id, body: "补充一句" });
    expect(await feed()).toMatchObject([{ id, body: "补充一句" }]);
  });

  test("its author edits and deletes a review", async () => {
    const { id } = await review(author, 2, { campus: "南校区" });
    await author.circle.edit(id, { body: "装了空调", rating: 4 });
    expect(await feed()).toMatchObject([
      {
        body: "装了空调",
        rating: 4,
        category: "dorm",
        campus: "南校区",
        isEdited: true,
      },
    ]);
    await author.circle.remove(id);
    expect(await outcomeOf(author.circle.remove(id))).toBe("ok");
    expect(await feed()).toEqual([]);
  });

  test("pages neither skip nor repeat while others post", async () => {
    for (let number = 0; number < 40; number++)
      await post({ body: String(number) });
    const first = await reader.circle.feed({ collegeId });
    await post();
    const second = await reader.circle.feed({
      collegeId,
      cursor: first.nextCursor,
    });
    expect([...first.posts, ...second.posts].map(({ body }) => body)).toEqual(
      times(40, String).reverse(),
    );
    expect(second.nextCursor).toBeNull();
  });

  test("an average counts each person's latest visible review", async () => {
    for (const [member, rating] of [
      [author, 1],
      [author, 1],
      [author, 5],
      [reader, 4],
    ])
      await review(member, rating);
    await hide(await review(others[7], 1));
    await review(reader, 2, { category: "canteen" });
    expect(await reader.circle.ratings(collegeId)).toContainEqual({
      category: "dorm",
      average: 4.5,
      people: 2,
    });
    expect(await feed(reader, { category: "canteen" })).toMatchObject([
      { rating: 2 },
    ]);
  });

  test("one member writes at most 60 times an hour", async () => {
    const outcomes = await Promise.all(times(62, () => outcomeOf(post())));
    expect(outcomes.filter((outcome) => outcome !== "ok")).toEqual([
      "rateLimited",
      "rateLimited",
    ]);
  });
});

describe("reports and blocks", () => {
  test("one person's three reports hide nothing, and three people's hide it from all but its author", async () => {
    const item = await post();
    await reportBy([others[0], others[0], others[0], others[1]], item);
    expect(await feed()).toHaveLength(1);

    await reportBy([others[2]], item);
    await author.circle.edit(item.id, { body: "改过了" });
    await post({ id: item.id, body: "再发一次" });
    expect(await feed()).toEqual([]);
    expect(await feed(author)).toMatchObject([{ state: "hidden" }]);
    expect(await outcomeOf(reader.circle.get(item.id))).toBe("notFound");
    expect(await outcomeOf(reader.circle.replies(item.id))).toBe("notFound");
    expect(await outcomeOf(author.circle.reply(item.id, { body: "回" }))).toBe(
      "notFound",
    );
  });

  test("simultaneous reports and replies count exactly", async () => {
    const head = await post();
    const replies = await Promise.all(
      times(40, (index) =>
        others[index % 8].circle.reply(head.id, { body: "回" }),
      ),
    );
    const reported = replies.filter(
      ({ authorId }) => authorId === others[7].id,
    );
    const deleted = replies.filter(({ authorId }) => authorId === others[6].id);
    await Promise.all([
      ...reported.map(hide),
      ...deleted.map(({ id }) => others[6].circle.remove(id)),
    ]);

    expect((await reader.circle.get(head.id)).replyCount).toBe(30);
    const { nextCursor } = await reader.circle.replies(head.id);
    expect(
      (await reader.circle.replies(head.id, nextCursor)).posts,
    ).toHaveLength(10);
    const queue = (await listHidden(server.db)).filter(
      (item) => item.parent_id === head.id,
    );
    expect(queue.map(({ reports }) => reports.length)).toEqual([3, 3, 3, 3, 3]);
  });

  test("the same people cannot hide a restored post again until it changes", async () => {
    const item = await post();
    await hide(item);
    await restoreHidden(server.db, item.id);
    await hide(item);
    expect(await feed()).toHaveLength(1);
    await author.circle.edit(item.id, { body: "换成广告" });
    await hide(item);
    expect(await feed()).toEqual([]);
  });

  test("blocking hides a member's posts and replies from the blocker alone", async () => {
    const own = await post({}, reader);
    await post();
    await author.circle.reply(own.id, { body: "回" });
    await reader.account.block(author.id);
    expect(await reader.account.blocked()).toMatchObject([{ id: author.id }]);
    expect(await feed()).toMatchObject([{ id: own.id }]);
    expect((await reader.circle.replies(own.id)).posts).toEqual([]);
    expect(await feed(others[0])).toHaveLength(2);
    await reader.account.unblock(author.id);
    expect(await feed()).toHaveLength(2);
  });
});

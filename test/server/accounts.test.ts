import countBy from "lodash/countBy";
import times from "lodash/times";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import {
  expireAll,
  lastCode,
  newCaller,
  newEmail,
  newMobile,
  outcomeOf,
  signIn,
} from "@/test/support/members";
import { startTestServer } from "@/test/support/server";

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { BLOCKED_WORDS: "招生办" } });
});
afterAll(() => server.stop());

const tally = async (count, call) =>
  countBy(await Promise.all(times(count, () => outcomeOf(call()))));
const send = (address) => newCaller(server).signIn.sendCode(address);
const guess = (address, code) =>
  newCaller(server).signIn.withCode(address, code);

async function sendCode(address = newMobile()) {
  await send(address);
  const code = lastCode(server, address);
  return { address, code, wrong: code === "000000" ? "000001" : "000000" };
}

describe("codes", () => {
  test("any spelling of an address reaches the same account", async () => {
    const first = await signIn(server, "li.hua@zemu.test");
    await expireAll(server, "counters");
    await send(" Li.Hua＠ZEMU。test");
    const code = lastCode(server, "li.hua@zemu.test");
    const { account } = await guess(
      "LI.HUA@zemu.test",
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );
    expect(account.id).toBe(first.id);
  });

  test("are random, and neither they, their addresses nor tokens are stored", async () => {
    const sent = await Promise.all(times(5, () => sendCode()));
    expect(new Set(sent.map(({ code }) => code)).size).toBeGreaterThan(3);
    const { token } = await signIn(server);
    const rows = await Promise.all(
      ["codes", "sessions", "counters"].map((table) =>
        server.db.selectFrom(table).selectAll().execute(),
      ),
    );
    for (const secret of [
      token,
      ...sent.flatMap(({ address, code }) => [address, code]),
    ]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });

  test("work once, even when entered several times at once", async () => {
    const { address, code } = await sendCode();
    expect(await tally(4, () => guess(address, code))).toEqual({
      ok: 1,
      wrongCode: 3,
    });
  });

  test("expire, and serve neither another address nor another purpose", async () => {
    const { address, code } = await sendCode();
    const member = await signIn(server, newEmail());
    expect(await outcomeOf(guess(newMobile(), code))).toBe("wrongCode");
    expect(await outcomeOf(member.account.verifyMobile(address, code))).toBe(
      "wrongCode",
    );
    await expireAll(server, "codes");
    expect(await outcomeOf(guess(address, code))).toBe("wrongCode");
  });

  test.each([
    [4, "ok"],
    [5, "wrongCode"],
  ])(
    "after %i wrong guesses the right one gives %s",
    async (count, outcome) => {
      const { address, code, wrong } = await sendCode();
      await tally(count, () => guess(address, wrong));
      expect(await outcomeOf(guess(address, code))).toBe(outcome);
    },
  );

  test("an address gets one a minute and ten a day, whoever asks", async () => {
    const address = newMobile();
    for (let minute = 0; minute < 10; minute++) {
      expect(await tally(2, () => send(address))).toEqual({
        ok: 1,
        rateLimited: 1,
      });
      await server.db
        .deleteFrom("counters")
        .where("key", "like", "resend:%")
        .execute();
    }
    expect(
      (await send(address).catch((error) => error)).retryAfterSeconds,
    ).toBeGreaterThan(80_000);
  });

  test("sends are limited per caller, and guesses per caller and per address", async () => {
    const caller = newCaller(server).signIn;
    const address = newMobile();
    expect(await tally(32, () => caller.sendCode(newMobile()))).toEqual({
      ok: 30,
      rateLimited: 2,
    });
    expect(
      await tally(62, () => caller.withCode(newMobile(), "123456")),
    ).toEqual({ wrongCode: 60, rateLimited: 2 });
    expect(await tally(17, () => guess(address, "123456"))).toEqual({
      wrongCode: 15,
      rateLimited: 2,
    });
  });

  test("replies are the same whether or not the address has an account", async () => {
    const known = await signIn(server, newEmail());
    await expireAll(server, "counters");
    async function repliesFor(address) {
      const sent = await server.app.inject({
        method: "POST",
        url: "/auth/codes",
        body: { address },
      });
      const code = lastCode(server, address) === "000000" ? "000001" : "000000";
      const guessed = await server.app.inject({
        method: "POST",
        url: "/auth/session",
        body: { address, code },
      });
      return [sent, guessed].map(({ statusCode, body }) => [statusCode, body]);
    }
    expect(await repliesFor(known.address)).toEqual(
      await repliesFor(newEmail()),
    );
  });

  test.each([
    ["mailbox", newEmail()],
    ["smsGateway", newMobile()],
  ])(
    "when the %s refuses, the caller is told and may retry at once",
    async (carrier, address) => {
      server[carrier].isRefusing = true;
      expect(await outcomeOf(send(address))).toBe("needsNetwork");
      server[carrier].isRefusing = false;
      expect(await outcomeOf(send(address))).toBe("ok");
    },
  );

  test("a failed resend leaves the earlier code working", async () => {
    const { address, code } = await sendCode();
    await expireAll(server, "counters");
    server.smsGateway.isRefusing = true;
    expect(await outcomeOf(send(address))).toBe("needsNetwork");
    server.smsGateway.isRefusing = false;
    expect(await outcomeOf(guess(address, code))).toBe("ok");
  });
});

describe("an account", () => {
  async function verify({ account }, mobile) {
    await expireAll(server, "counters");
    await account.sendMobileCode(mobile);
    return account.verifyMobile(mobile, lastCode(server, mobile));
  }

  test("may post once it has a number, which no other account can take", async () => {
    const [member, other] = [
      await signIn(server, newEmail()),
      await signIn(server, newEmail()),
    ];
    const mobile = newMobile();
    expect(await member.account.get()).toMatchObject({
      hasMobile: false,
      mayPost: false,
    });
    expect(await verify(member, mobile)).toMatchObject({
      hasMobile: true,
      mayPost: true,
    });
    expect(await outcomeOf(verify(other, mobile))).toBe("mobileTaken");
    expect(await outcomeOf(verify(member, newMobile()))).toBe("invalid");
    await member.account.verifyMobile(newMobile(), "123456");
    expect((await signIn(server, mobile)).id).toBe(member.id);
  });

  test("has a nickname of one short line with no blocked word", async () => {
    const { account } = await signIn(server);
    expect((await account.rename(" 小\n林 🌲 ")).nickname).toBe("小 林 🌲");
    expect(await outcomeOf(account.rename("\u200b"))).toBe("invalid");
    expect(await outcomeOf(account.rename("林".repeat(17)))).toBe("invalid");
    expect(await outcomeOf(account.rename("招生 办王老师"))).toBe(
      "blockedWord",
    );
  });

  test("signing out revokes that token alone, and tokens expire", async () => {
    const phone = await signIn(server);
    await expireAll(server, "counters");
    const tablet = await signIn(server, phone.address);
    await phone.account.signOut();
    expect(await outcomeOf(phone.account.get())).toBe("signedOut");
    expect(await outcomeOf(tablet.account.get())).toBe("ok");
    await expireAll(server, "sessions");
    expect(await outcomeOf(tablet.account.get())).toBe("signedOut");
  });

  test("is deleted with its number, posts and replies", async () => {
    const [leaver, stayer] = [await signIn(server), await signIn(server)];
    const kept = await stayer.circle.post({
      collegeId: "1",
      kind: "post",
      body: "留下",
    });
    const lost = await leaver.circle.post({
      collegeId: "1",
      kind: "post",
      body: "走了",
    });
    for (const { circle } of [leaver, stayer]) {
      for (const { id } of [kept, lost])
        await circle.reply(id, { body: "回复" });
    }
    await leaver.account.remove();

    expect(await outcomeOf(leaver.account.get())).toBe("signedOut");
    expect((await stayer.circle.feed({ collegeId: "1" })).posts).toEqual([
      { ...kept, replyCount: 1 },
    ]);
    expect(
      await server.db
        .selectFrom("accounts")
        .select("id")
        .where("mobile", "=", leaver.address)
        .execute(),
    ).toEqual([]);
  });
});

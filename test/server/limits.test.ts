import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { callerOf } from "@/server/limits/caller";
import { createCounters } from "@/server/limits/counters";
import { sweep } from "@/server/sweep";
import { expireAll } from "@/test/support/members";
import { startTestServer } from "@/test/support/server";

const limit = { name: "test", max: 10, windowSeconds: 600 };
let first, second, counters;

beforeAll(async () => {
  first = await startTestServer();
  second = await startTestServer({ databaseUrl: first.settings.DATABASE_URL });
  counters = [first, second].map(({ db, settings }) =>
    createCounters(db, settings.SERVER_SECRET),
  );
});

afterAll(async () => {
  await second.stop();
  await first.stop();
});

/** How many of `count` tries are granted. */
async function take(subject, count) {
  const takes = await Promise.all(
    Array.from({ length: count }, () => counters[0].take(limit, subject)),
  );
  return takes.filter(({ granted }) => granted).length;
}

describe("counters", () => {
  test("two instances together grant exactly the limit", async () => {
    const takes = await Promise.all(
      Array.from({ length: 60 }, (_, index) =>
        counters[index % 2].take(limit, "a"),
      ),
    );
    expect(takes.filter((take) => take.granted)).toHaveLength(10);
    expect(
      takes.find((take) => !take.granted).retryAfterSeconds,
    ).toBeGreaterThan(500);
  });

  test("a refused try takes nothing, and one given back can be taken again", async () => {
    expect(await take("b", 15)).toBe(10);
    await counters[1].giveBack(limit, "b");
    expect(await take("b", 3)).toBe(1);
  });

  test("a new window starts from nothing", async () => {
    await take("c", 10);
    await expireAll(first, "counters");
    expect(await take("c", 11)).toBe(10);
  });

  test("a subject is stored only as a hash, until its window is swept", async () => {
    await expireAll(first, "counters");
    await take("192.0.2.7", 1);
    await sweep(first.db);
    const rows = await first.db.selectFrom("counters").select("key").execute();
    expect(rows).toEqual([{ key: expect.not.stringContaining("192.0.2.7") }]);
  });
});

test("a caller is an IPv4 address or an IPv6 /64", () => {
  expect(callerOf({ ip: "::ffff:192.0.2.1" })).toBe(
    callerOf({ ip: "192.0.2.1" }),
  );
  expect(callerOf({ ip: "192.0.2.2" })).not.toBe(callerOf({ ip: "192.0.2.1" }));
  expect(callerOf({ ip: "2001:db8:0:1::1" })).toBe(
    callerOf({ ip: "2001:db8:0:1:ffff::2" }),
  );
  expect(callerOf({ ip: "2001:db8:0:2::1" })).not.toBe(
    callerOf({ ip: "2001:db8:0:1::1" }),
  );
});

import times from "lodash/times";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { crashUnderLoad } from "@/test/support/crash-under-load";
import {
  expireAll,
  newCaller,
  newEmail,
  newMobile,
  outcomeOf,
  signIn,
} from "@/test/support/members";
import { startCluster } from "@/test/support/postgres";
import { startTestServer } from "@/test/support/server";

let cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.stop());

async function start(env = {}) {
  const server = await startTestServer({ databaseUrl: cluster.url, env });
  onTestFinished(server.stop);
  await expireAll(server, "counters");
  return server;
}

const healthOf = async ({ url }) => (await fetch(`${url}/health`)).status;

test("instances that start together on an empty database all come up", async () => {
  const servers = await Promise.all(times(3, () => start()));
  expect(await Promise.all(servers.map(healthOf))).toEqual([200, 200, 200]);
});

test("every failure has the same shape", async () => {
  const { app } = await start();
  const json = {
    method: "POST",
    url: "/auth/codes",
    headers: { "content-type": "application/json" },
  };
  for (const [request, status, code] of [
    [{ url: "/nowhere" }, 404, "notFound"],
    [{ url: "/papers/%zz/file" }, 400, "invalid"],
    [{ ...json, body: "{" }, 400, "invalid"],
    [{ ...json, body: { address: 13800138000 } }, 400, "invalid"],
    [{ ...json, body: { address: "a".repeat(40_000) } }, 413, "tooLarge"],
    [
      { ...json, headers: { "content-type": "text/xml" }, body: "<a/>" },
      415,
      "invalid",
    ],
  ]) {
    const reply = await app.inject(request);
    expect([reply.statusCode, reply.json()]).toEqual([
      status,
      { error: { code, message: expect.any(String) } },
    ]);
  }
});

test("X-Forwarded-For is believed only from a trusted proxy", async () => {
  const server = await start({ TRUSTED_PROXIES: "none" });
  const outcomes = await Promise.all(
    times(31, () => outcomeOf(newCaller(server).signIn.sendCode(newMobile()))),
  );
  expect(outcomes.filter((outcome) => outcome !== "ok")).toEqual([
    "rateLimited",
  ]);
});

test("the day's SMS budget counts only texts that went out, and leaves mail", async () => {
  const { api, smsGateway } = await start({ SMS_PER_DAY: "1" });
  smsGateway.isRefusing = true;
  expect(await outcomeOf(api.signIn.sendCode(newMobile()))).toBe(
    "needsNetwork",
  );
  smsGateway.isRefusing = false;
  await api.signIn.sendCode(newMobile());
  expect(await outcomeOf(api.signIn.sendCode(newMobile()))).toBe("rateLimited");
  expect(await outcomeOf(api.signIn.sendCode(newEmail()))).toBe("ok");
});

test("only the listed sites may call from a browser", async () => {
  const { app } = await start({ CORS_ORIGINS: "https://app.zemu.test" });
  const allowed = async (origin) =>
    (await app.inject({ url: "/papers", headers: { origin } })).headers[
      "access-control-allow-origin"
    ];
  expect(await allowed("https://app.zemu.test")).toBe("https://app.zemu.test");
  expect(await allowed("https://other.test")).toBeUndefined();
});

test("while PostgreSQL is down, the health check fails and calls need network", async () => {
  const server = await start();
  await cluster.crash();
  const whileDown = [
    await healthOf(server),
    await outcomeOf(server.api.papers.list()),
  ];
  await cluster.start();
  expect(whileDown).toEqual([503, "needsNetwork"]);
  expect(await healthOf(server)).toBe(200);
});

test("a crash of PostgreSQL under load loses no acknowledged post and doubles none", async () => {
  const server = await start();
  const members = await Promise.all(times(20, () => signIn(server)));
  const result = await crashUnderLoad({
    cluster,
    circles: members.map(({ circle }) => circle),
    clients: 10,
  });
  expect(result.failedCalls).toBeGreaterThan(0);
  expect(result).toMatchObject({ lost: 0, stored: result.acknowledged });
});

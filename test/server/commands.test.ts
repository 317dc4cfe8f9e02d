import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import times from "lodash/times";
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";

import { createHttpApi } from "@/api/client/http-api";
import { serveOnLoopback } from "@/test/support/loopback";
import { newEmail, newMobile, outcomeOf, signIn } from "@/test/support/members";
import { startTestServer } from "@/test/support/server";

let server, storage;
beforeAll(async () => {
  server = await startTestServer();
  storage = {
    DATABASE_URL: server.settings.DATABASE_URL,
    PAPERS_DIR: server.settings.PAPERS_DIR,
  };
});
afterAll(() => server.stop());

function launch(entry, args, env) {
  const child = spawn(process.execPath, ["--import", "tsx", entry, ...args], {
    env,
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  const run = { child, output: "" };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text) => (run.output += text));
  run.ended = once(child, "close").then(([status]) => ({
    status,
    output: run.output,
  }));
  return run;
}

describe("npm run server", () => {
  async function startRelease(env) {
    const run = launch("server/main.ts", [], {
      ...storage,
      PORT: "0",
      SERVER_SECRET: server.settings.SERVER_SECRET,
      TRUSTED_PROXIES: "127.0.0.1",
      SMTP_URL: server.mailbox.url,
      MAIL_FROM: "codes@zemu.test",
      SMS_GATEWAY_URL: server.smsGateway.url,
      SMS_GATEWAY_TOKEN: server.smsGateway.token,
      AI_BASE_URL: `${server.url}/never-called`,
      AI_MODEL: "never-called",
      PRELOAD_PROVINCES: "false",
      ...env,
    });
    const url = await vi.waitFor(
      () =>
        /listening at (http[^"]+)/.exec(run.output)?.[1] ??
        expect.fail(run.output),
      30_000,
    );
    return { ...run, url };
  }

  test("refuses to start, naming each missing or wrong setting and no value", async () => {
    const { status, output } = await launch("server/main.ts", [], {
      SERVER_SECRET: "too-short",
      TRUSTED_PROXIES: "true",
    }).ended;
    expect(status).toBe(1);
    for (const name of [
      "DATABASE_URL",
      "SERVER_SECRET",
      "TRUSTED_PROXIES",
      "SMTP_URL",
      "SMS_GATEWAY_TOKEN",
    ]) {
      expect(output).toContain(name);
    }
    expect(output).not.toContain("too-short");
  });

  test("logs routes and failures, and nothing of who called or what they wrote", async () => {
    const release = await startRelease({ REQUIRE_MOBILE: "false" });
    const member = await signIn({ ...server, url: release.url }, newEmail());
    await member.circle.post({
      collegeId: "my-college",
      kind: "post",
      body: "我的秘密",
    });
    await member.circle.feed({ collegeId: "my-college" });
    server.mailbox.isRefusing = true;
    await expect(
      signIn({ ...server, url: release.url }, newEmail()),
    ).rejects.toThrow();
    server.mailbox.isRefusing = false;

    release.child.kill();
    const { output } = await release.ended;
    expect(output).toContain('"route":"/posts"');
    expect(output).toContain("could not send a code");
    for (const secret of [
      "zemu.test",
      member.token,
      "my-college",
      "我的秘密",
      "2001:db8",
    ]) {
      expect(output).not.toContain(secret);
    }
  });

  test("on SIGTERM finishes the request in flight and exits cleanly", async () => {
    const slowGateway = await serveOnLoopback((_request, response) => {
      release.child.kill();
      setTimeout(() => response.end(), 300);
    });
    onTestFinished(slowGateway.stop);
    const release = await startRelease({ SMS_GATEWAY_URL: slowGateway.url });
    const api = createHttpApi({ baseUrl: release.url, fetch });
    expect(await outcomeOf(api.signIn.sendCode(newMobile()))).toBe("ok");
    expect((await release.ended).status).toBe(0);
  });
});

describe("npm run operator", () => {
  const operator = (...args) =>
    launch("server/operator/cli.ts", args, storage).ended;

  test("lists hidden items as they were reported, and restores or removes them", async () => {
    const [author, ...reporters] = await Promise.all(
      times(4, () => signIn(server)),
    );
    const write = (body) =>
      author.circle.post({ collegeId: "queue", kind: "post", body });
    const [fair, advert] = [await write("实话"), await write("广告")];
    for (const { id } of [fair, advert])
      await Promise.all(
        reporters.map(({ circle }) => circle.report(id, "scam")),
      );
    await author.circle.edit(advert.id, { body: "没什么" });

    const { output } = await operator("hidden");
    expect(output).toContain(fair.id);
    expect(output).toContain('scam, then: "广告"');
    await Promise.all([
      operator("restore", fair.id),
      operator("remove", advert.id),
    ]);
    expect((await author.circle.feed({ collegeId: "queue" })).posts).toEqual([
      fair,
    ]);
    expect(await operator("remove", fair.id)).toEqual({
      status: 1,
      output: "No hidden post or reply has that id.\n",
    });

    await operator("sign-out", author.address);
    expect(await outcomeOf(author.account.get())).toBe("signedOut");
  });

  test("adds the papers of a list, even one saved with a byte order mark", async () => {
    const list = path.join(storage.PAPERS_DIR, "list.json");
    const paper = {
      id: "notes",
      subject: "universityMath",
      label: "notes",
      title: "讲义",
      year: 2026,
      credit: "择木",
    };
    await writeFile(path.join(storage.PAPERS_DIR, "讲义.pdf"), "%PDF-1.7\n");
    await writeFile(
      list,
      `\ufeff${JSON.stringify([{ ...paper, file: "讲义.pdf" }])}`,
    );
    expect((await operator("add-papers", list)).status).toBe(0);
    expect(await server.api.papers.list()).toMatchObject([paper]);
  });
});

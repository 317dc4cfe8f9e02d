import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { afterEach, expect, test, vi } from "vitest";

import { SAMPLE_COLLEGE, TEST_LOGIN } from "@/dev/sample-circle";
import { outcomeOf } from "@/test/support/members";

import { createStandInApi } from "./stand-in-api";

// Expo's assets exist only in a bundle.
vi.mock("./paper-assets", () => ({
  async readPaperAsset(file) {
    const bytes = await readFile(`content/study/${file}`);
    return { bytes, sha256: createHash("sha256").update(bytes).digest("hex") };
  },
}));

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test("its papers match their hashes, so the app caches them", async () => {
  const { papers } = createStandInApi(() => "ok");
  for (const paper of await papers.list()) {
    expect(
      createHash("sha256")
        .update(await papers.download(paper))
        .digest("hex"),
    ).toBe(paper.sha256);
  }
});

test("the test login signs in with the printed code, and its feed takes posts", async () => {
  const printed = vi.spyOn(console, "log").mockReturnValue();
  const api = createStandInApi(() => "ok");
  await api.signIn.sendCode(TEST_LOGIN.email);
  const { token } = await api.signIn.withCode(
    TEST_LOGIN.email,
    printed.mock.lastCall[0].slice(-6),
  );

  const circle = api.circle(token);
  const collegeId = SAMPLE_COLLEGE.id;
  const samples = (await circle.feed({ collegeId })).posts;
  const post = await circle.post({ collegeId, kind: "post", body: "你好" });
  expect((await circle.feed({ collegeId })).posts).toEqual([post, ...samples]);
  await circle.remove(post.id);
  expect((await circle.feed({ collegeId })).posts).toEqual(samples);
});

test.each([
  ["refuse", 0],
  ["timeout", 20_000],
])("set to %s, it needs network after %i ms", async (mode, wait) => {
  vi.useFakeTimers({ now: 0 });
  const outcome = outcomeOf(createStandInApi(() => mode).papers.list());
  await vi.runAllTimersAsync();
  expect([await outcome, Date.now()]).toEqual(["needsNetwork", wait]);
});

import { afterEach, expect, onTestFinished, test, vi } from "vitest";

import { sendJson, serveOnLoopback } from "@/test/support/loopback";
import { outcomeOf } from "@/test/support/members";

import { createHttpApi } from "./http-api";

afterEach(() => vi.useRealTimers());

async function clientOf(handler) {
  const server = await serveOnLoopback(handler);
  onTestFinished(server.stop);
  return createHttpApi({ baseUrl: `${server.url}/api/`, fetch });
}

test.each([
  ["a dropped connection", (response) => response.destroy()],
  [
    "a proxy's error page",
    (response) => response.writeHead(502).end("<h1>Bad Gateway</h1>"),
  ],
  ["a Wi-Fi sign-in page", (response) => response.end("<h1>校园网认证</h1>")],
  [
    "a reply of another shape",
    (response) => sendJson(response, 200, { papers: 3 }),
  ],
  [
    "a failing server",
    (response) =>
      sendJson(response, 500, { error: { code: "internal", message: "" } }),
  ],
])("%s needs network", async (_name, answer) => {
  const api = await clientOf((_request, response) => answer(response));
  expect(await outcomeOf(api.papers.list())).toBe("needsNetwork");
});

test("values are escaped in the address, and the token goes only with calls that were given it", async () => {
  const seen = [];
  const api = await clientOf(({ url, headers }, response) => {
    seen.push([url, headers.authorization]);
    sendJson(response, 200, { papers: [], ratings: [] });
  });
  await api.circle("secret").remove("a/b?c");
  await api.circle("secret").ratings("a&b=c");
  await api.papers.list();
  expect(seen).toEqual([
    ["/api/posts/a%2Fb%3Fc", "Bearer secret"],
    ["/api/ratings?collegeId=a%26b%3Dc", "Bearer secret"],
    ["/api/papers", undefined],
  ]);
});

test("a call ends after 20 s of silence, however long it has been receiving", async () => {
  vi.useFakeTimers();
  let source;
  const api = createHttpApi({
    baseUrl: "",
    async fetch(_url, { signal }) {
      signal.addEventListener("abort", () => source.error(signal.reason));
      return new Response(
        new ReadableStream({ start: (controller) => (source = controller) }),
      );
    },
  });
  const onEnd = vi.fn();
  outcomeOf(
    api.papers.download({ id: "slow", format: "pdf", fileSize: 9 }),
  ).then(onEnd);

  for (let chunk = 0; chunk < 3; chunk++) {
    source.enqueue(new Uint8Array(1));
    await vi.advanceTimersByTimeAsync(19_999);
  }
  expect(onEnd).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onEnd).toHaveBeenCalledWith("needsNetwork");
});

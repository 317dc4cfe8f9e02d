import { signIn } from "@/test/support/members";
import { startTestServer } from "@/test/support/server";

import { expect, openApp, openAppOffline, test } from "./support/app";
import { runFlow } from "./support/flow";
import { button } from "./support/locators";
import { needsRealData } from "./support/real-data";

let server;
test.beforeAll(async () => {
  server = await startTestServer({ env: { AI_STALL_SECONDS: "60" } });
});
test.afterAll(() => server.stop());
test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const aiAnswer = (page) => page.getByTestId("ai-answer").last();
const needsNetwork = (page) =>
  page.getByRole("alert").filter({ hasText: "需要网络" });
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function say(page, text) {
  await page.getByRole("textbox", { name: "你的问题", exact: true }).fill(text);
  await button(page, "发送").click();
  await expect(page.getByTestId("turn").last()).toContainText(text);
}

/** Everything that the app posts to the server from now on. */
function recordRequests(page) {
  const requests = [];
  page.on(
    "request",
    (request) =>
      request.url().startsWith(server.url) &&
      request.method() === "POST" &&
      requests.push(request),
  );
  return requests;
}

test("acceptance 8: offline, Q&A answers and Ask AI needs a network", async ({
  page,
  context,
}) => {
  server.model.script("分数高的先投档，再按你填的顺序检索。");
  const requests = recordRequests(page);
  await openAppOffline(page, "/qa", { serverUrl: server.url });

  await page.getByLabel("输入你的问题").fill("平行志愿是什么意思");
  await expect(page.getByText(/分数优先/).first()).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, "问 AI").click();
  await expect(needsNetwork(page)).toBeInViewport({ ratio: 1 });

  // Back online, nothing is sent until the user retries and accepts the note.
  await context.setOffline(false);
  await button(page, "重试").click();
  await button(page, "暂不使用").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(requests).toEqual([]);

  await button(page, "重试").click();
  await button(page, "同意并继续").click();
  await expect(aiAnswer(page)).toContainText(/AI 生成.*分数高的先投档/);
});

test("acceptance 9: a Pro member's insight is stored on the report and reads offline", async ({
  page,
}) => {
  server.model.script(
    { status: 429 },
    "**梯度：**冲稳保都有。这样填万无一失。最后一所的最低分是123分。请核对招生章程。",
  );
  const requests = recordRequests(page);
  await openApp(page, "/", { serverUrl: server.url, membership: "pro" });
  await runFlow(page, { province: "河南", score: 600 });
  await page.getByRole("button", { name: /^保存/ }).click();

  await button(page, "AI 解读").click();
  await button(page, "生成 AI 解读").click();
  await button(page, "同意并继续").click();
  await expect(needsNetwork(page)).toBeVisible();
  await button(page, "重试").click();
  await expect(aiAnswer(page)).toContainText(
    /梯度：冲稳保都有。请核对招生章程。.*有 2 句话/,
  );
  await expect(button(page, "复制 AI 内容")).toBeVisible();

  expect(requests.map((request) => new URL(request.url()).pathname)).toEqual([
    "/purchases/verify",
    "/ai/insight",
    "/ai/insight",
  ]);
  expect(Object.keys(requests[1].postDataJSON())).toEqual([
    "profile",
    "level",
    "items",
  ]);

  await openAppOffline(page, page.url());
  await expect(aiAnswer(page)).toContainText(
    /AI 生成.*冲稳保都有。请核对招生章程。/,
  );
});

test("a free user is offered Pro in place of an insight", async ({ page }) => {
  const requests = recordRequests(page);
  await openApp(page, "/", { serverUrl: server.url });
  await runFlow(page, { province: "河南", score: 600 });
  await button(page, "AI 解读").click();
  await button(page, "开通 Pro 解锁").click();
  await expect(page).toHaveURL(/\/pro/);
  expect(requests).toEqual([]);
});

test("the AI follows the local answer, and can be stopped and retried", async ({
  page,
}) => {
  needsRealData();
  test.slow();
  await openApp(page, "/assistant", { serverUrl: server.url });
  await page.getByRole("checkbox", { name: "AI 深入解答" }).click();
  await button(page, "同意并继续").click();

  server.model.script(
    { toolCalls: [["lines", '{"colleges": ["河']] },
    { toolCalls: [["lines", { colleges: ["河南大学"] }]] },
    "郑州大学的线是500分。河南大学2024年最低分582分，可以保底。",
  );
  await say(page, "河南理科600分能上郑大吗");
  await expect(aiAnswer(page)).toContainText(
    /河南大学2024年最低分582分.*有 1 句话/,
  );
  await expect(page.getByText("37,744").first()).toBeVisible();
  await expect(page.getByText("500分")).toBeHidden();
  await button(page, "复制 AI 内容").click();
  await expect
    .poll(() => clipboard(page))
    .toBe("【AI 生成】\n河南大学2024年最低分582分，可以保底。");

  server.model.script({ text: "差距不小。不过", ending: "stall" });
  await say(page, "那武大呢");
  await expect(page.getByTestId("turn").last()).toContainText(
    /武汉大学.*差距不小。/,
  );
  await button(page, "停止").click();
  await expect(aiAnswer(page)).toContainText(/差距不小。已停止/);
  await expect.poll(() => server.model.calls[0].wasCancelled).toBe(true);

  // The server would wait a minute, so it is the app that gives up after 20 s.
  server.model.script(
    { text: "建议换个目标。比如", ending: "stall" },
    { status: 500 },
    "可以看看郑州大学。",
  );
  await button(page, "重新生成").click();
  await expect(needsNetwork(page)).toBeVisible({ timeout: 30_000 });
  await button(page, "重试").click();
  await expect.poll(() => server.model.calls.length).toBe(2);
  await expect(aiAnswer(page)).toContainText(/建议换个目标。.*需要网络/);

  await openApp(page, page.url());
  await expect(aiAnswer(page)).toContainText(/建议换个目标。.*需要网络/);
  await button(page, "重试").click();
  await expect(aiAnswer(page)).toContainText("可以看看郑州大学。");
});

test("requests carry no identity, and no turn that was typed offline or without consent", async ({
  page,
  context,
}) => {
  server.model.script("好的。");
  const member = await signIn(server);
  await page.addInitScript(
    (token) => localStorage.setItem("zemu-account-token", token),
    member.token,
  );
  await openApp(page, "/circle", { serverUrl: server.url });
  await expect(button(page, "选择大学")).toBeVisible();
  await openApp(page, "/assistant");
  const requests = recordRequests(page);

  await say(page, "未同意时问：什么是调剂");
  await page.getByRole("checkbox", { name: "AI 深入解答" }).click();
  await button(page, "同意并继续").click();
  await say(page, "什么是平行志愿？电话１３８ １２３４ ５６７８");
  await expect(button(page, "复制 AI 内容")).toBeVisible();
  await context.setOffline(true);
  await say(page, "离线时问：什么是退档");
  await expect(needsNetwork(page)).toBeVisible();
  await context.setOffline(false);
  await say(
    page,
    "考生号27410101150123，身份证41010220080607123X，河南理科600分排多少名",
  );
  await expect(button(page, "复制 AI 内容")).toHaveCount(2);

  expect(requests.map((request) => request.postDataJSON())).toEqual([
    { question: "什么是平行志愿？电话XXXX", history: [] },
    {
      question: "考生号XXXX，身份证XXXX，河南理科600分排多少名",
      history: [{ question: "什么是平行志愿？电话XXXX", answer: "好的。" }],
    },
  ]);
  const addedByBrowser =
    /^(sec-|accept|content-|connection|host|origin|referer|user-agent)/;
  for (const request of requests) {
    expect(request.url()).toBe(`${server.url}/ai/ask`);
    expect(
      Object.keys(await request.allHeaders()).filter(
        (name) => !addedByBrowser.test(name),
      ),
    ).toEqual([]);
  }
  expect(JSON.stringify(server.model.calls)).not.toMatch(
    /未同意时|离线时|Mozilla|forwarded/,
  );
});

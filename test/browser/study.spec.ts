import { startTestServer } from "../support/server";
import { expect, openApp, openAppOffline, test } from "./support/app";
import { button } from "./support/locators";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const ring = (within, name) => within.getByRole("img", { name, exact: true });
const beijingTime = (time) => new Date(`${time}+08:00`);
const words = (count) => "practice ".repeat(count);

/** Sets the clock, then lets the app's next minute tick. */
async function skipTo(page, time) {
  await page.clock.setSystemTime(beijingTime(time).getTime() - 60_000);
  await page.clock.fastForward(61_000);
}

async function answerWords(page, count) {
  const word = page.getByTestId("word-card").getByRole("heading");
  for (let answered = 0; answered < count; answered++) {
    const name = await word.textContent();
    await button(page, "认识").click();
    await expect(page.getByRole("heading", { name, exact: true })).toBeHidden();
  }
}

test("acceptance 11: checking in twice on one day counts once, and adds one to the streak", async ({
  page,
}) => {
  await page.clock.install({ time: beijingTime("2027-01-08T20:00") });
  await openAppOffline(page, "/study");
  await expect(ring(page, "连续打卡 0 天")).toBeVisible();
  await button(page, "单词打卡").click();
  await button(page, "打卡").click();
  await expect(shown(page, "先背一个单词")).toBeVisible();

  const card = page.getByTestId("word-card");
  const missed = await card.getByRole("heading").textContent();
  await button(page, "不认识").click();
  await button(page, "下一个").click();
  await expect(shown(page, "1 / 20")).toBeVisible();
  await button(page, "词表与每日目标").click();
  await page.getByRole("radio", { name: "10" }).click();
  await button(page, "关闭").click();
  await answerWords(page, 9);
  await expect(shown(page, "认识 9 个，明天复习 1 个")).toBeVisible();

  await button(page, "打卡").click();
  await expect(shown(page, "连续打卡 1 天")).toBeVisible();
  await button(page, "今日已打卡").click();
  await expect(shown(page, "每天只记一次")).toBeVisible();
  await expect(shown(page, "连续打卡 1 天")).toBeVisible();

  await test.step("after midnight the missed word is back, and the streak goes on", async () => {
    await skipTo(page, "2027-01-09T00:00");
    await expect(shown(page, /^0 \/ 10$/)).toBeVisible();
    await expect(card).toContainText(`复习${missed}`);
    await answerWords(page, 1);
    await button(page, "打卡").click();
    await expect(shown(page, "连续打卡 2 天")).toBeVisible();
  });

  await test.step("it survives a restart, and breaks when a whole day is missed", async () => {
    await openAppOffline(page, "/study");
    await skipTo(page, "2027-01-10T23:58");
    await expect(shown(page, "开始背单词")).toBeVisible();
    await expect(ring(page, "连续打卡 2 天")).toBeVisible();
    await skipTo(page, "2027-01-11T00:00");
    await expect(ring(page, "连续打卡 0 天")).toBeVisible();
  });
});

test("countdowns roll over at midnight, and can be added, edited and deleted", async ({
  page,
}) => {
  await page.clock.install({ time: beijingTime("2027-01-08T00:01") });
  await openAppOffline(page, "/study");
  const gaokao = button(page, /2027 年高考/);
  await expect(ring(gaokao, "还有 150 天")).toBeVisible();
  await skipTo(page, "2027-01-08T23:59");
  await expect(ring(gaokao, "还有 150 天")).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(ring(gaokao, "还有 149 天")).toBeVisible();

  await button(page, "考试倒计时").click();
  await button(page, "添加倒计时").click();
  await field(page, "名称").fill(" 高数期末 ");
  await field(page, "日期").fill("1/2/2027");
  await button(page, "保存").click();
  await expect(
    shown(page, "可能是 2027-01-02，也可能是 2027-02-01"),
  ).toBeVisible();
  await field(page, "日期").fill("2027-2-30");
  await expect(shown(page, "2027 年 2 月只有 1–28 日")).toBeVisible();
  await field(page, "日期").fill("２０２７年１月９日");
  await button(page, "关闭").click();
  await button(page, "添加倒计时").click();
  await button(page, "保存").click();
  const final = button(page, /高数期末/);
  await expect(ring(final, "今天")).toBeVisible();

  const cet = button(page, /6 月四六级/);
  await expect(cet).toContainText("预计");
  await cet.click();
  await field(page, "日期").fill("20270619");
  await button(page, "保存").click();
  await expect(ring(cet, "还有 161 天")).toBeVisible();
  await expect(cet).not.toContainText("预计");

  await gaokao.click();
  await button(page, "删除").click();
  await button(
    page.getByRole("dialog", { name: "删除这个倒计时？" }),
    "删除",
  ).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await skipTo(page, "2027-01-10T00:00");
  await openAppOffline(page, "/countdowns");
  await expect(ring(final, "已结束")).toBeVisible();
  await expect(gaokao).toBeHidden();
});

test("acceptance 10: an essay of 30 words cannot be sent, and a hint gives the count", async ({
  page,
}) => {
  await openApp(page, "/essay");
  const submit = button(page, "提交批改");
  await field(page, "作文").fill(words(30));
  await expect(shown(page, "30 词·至少 50 词，还差 20 词")).toBeVisible();
  await expect(submit).toBeDisabled();

  for (const count of [50, 1000]) {
    await field(page, "作文").fill(words(count));
    await expect(submit).toBeEnabled();
  }
  await field(page, "作文").fill(words(1001));
  await expect(shown(page, "最多 1,000 词，请删去 1 词")).toBeVisible();
  await expect(submit).toBeDisabled();
});

test.describe("with the server", () => {
  let server;
  test.beforeEach(async () => {
    server = await startTestServer();
  });
  test.afterEach(() => server.stop());

  test("an essay's draft survives a failure and a restart, and its grading is kept", async ({
    page,
    context,
  }) => {
    server.model.script(
      JSON.stringify({ score: 11, comments: ["用词重复。"] }),
    );
    await openAppOffline(page, "/essay", { serverUrl: server.url });
    await page.getByRole("radio", { name: "六级" }).click();
    await field(page, "题目").fill("On practice");
    await field(page, "作文").fill(words(60));
    await button(page, "提交批改").click();
    await button(page, "同意并继续").click();
    await expect(page.getByRole("alert")).toContainText("需要网络");

    await openAppOffline(page, "/essay");
    await expect(field(page, "作文")).toHaveValue(words(60));
    await button(page, "提交批改").click();
    await expect(button(page, "重试")).toBeVisible();
    await context.setOffline(false);
    await button(page, "重试").click();
    for (const text of [
      "11 / 15 分",
      "10–12 分档",
      "78.1 / 106.5",
      "用词重复。",
      "AI 生成",
    ])
      await expect(shown(page, text)).toBeVisible();
    expect(server.model.calls).toHaveLength(1);

    await openAppOffline(page, "/essay/history");
    await button(page, /On practice.*六级/).click();
    await expect(shown(page, "用词重复。")).toBeVisible();
    await button(page, "删除这条记录").click();
    await button(page, "删除").click();
    await expect(shown(page, "还没有批改记录")).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });
});

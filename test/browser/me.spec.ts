import { LEGAL_DATE } from "@/lib/legal/edition";

import { expect, openApp, openAppOffline, test } from "./support/app";
import { runFlow } from "./support/flow";

const button = (page, name) => page.getByRole("button", { name });
const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });
const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

test("the first launch works offline, shows both legal pages, and then follows the link that opened it", async ({
  page,
}) => {
  await openAppOffline(page, "/majors?text=法学", { agreed: false });
  await expect(page.getByRole("textbox")).toHaveCount(0);

  for (const [name, text] of [
    ["隐私政策", "保存在本机的信息"],
    ["用户协议", "不保证录取"],
  ]) {
    await page.getByRole("link", { name }).click();
    await expect(heading(page, name)).toBeVisible();
    const legalPage = page.getByRole("main");
    await expect(legalPage).toContainText(text);
    await expect(legalPage).toContainText(LEGAL_DATE);
    await expect(legalPage).not.toContainText("*");
    await button(page, "返回").click();
  }

  await button(page, "同意并开始").click();
  await expect(page.getByRole("textbox")).toHaveValue("法学");

  await openApp(page);
  await expect(button(page, "开始四步选大学")).toBeVisible();

  await page.evaluate(() =>
    localStorage.setItem(
      "zemu\\agreement",
      '{"state":{"agreedTo":"2000-01-01"},"version":1}',
    ),
  );
  await openApp(page, "/me");
  await expect(page.getByText("以下内容已更新")).toBeVisible();
  await button(page, "同意并开始").click();
  await expect(button(page, "填写考生信息")).toBeVisible();
});

test("settings apply at once and outlive a restart", async ({ page }) => {
  await openAppOffline(page, "/me");
  await expect(page.locator("html")).toHaveAttribute("lang", "zh-CN");

  const aiSwitch = page.getByRole("switch", { name: "AI" });
  await aiSwitch.click();
  await button(page, "暂不使用").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(aiSwitch).not.toBeChecked();
  await aiSwitch.click();
  await button(page, "同意并继续").click();
  await page.getByRole("switch", { name: "触感反馈" }).uncheck();
  await button(page, "外观").click();
  await page.getByRole("radio", { name: "深色" }).click();
  await button(page, "语言").click();
  await page.getByRole("radio", { name: "English" }).click();

  async function expectChosenSettings() {
    await expect(page.locator("html")).toHaveAttribute("lang", "en");
    await expect(page.getByRole("main")).toHaveCSS(
      "background-color",
      "rgb(23, 23, 23)",
    );
    await expect(
      page.getByRole("switch", { name: "Haptics" }),
    ).not.toBeChecked();
    await expect(aiSwitch).toBeChecked();
  }
  await expectChosenSettings();
  await openApp(page, "/me");
  await expectChosenSettings();

  await aiSwitch.uncheck();
  await expect(aiSwitch).toContainText("Nothing is sent");
});

/** Whether the text is in the browser's storage or in the bytes of the database's files. */
const isStored = (page, text) =>
  page.evaluate(async (wanted) => {
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === "directory")
        entries.push(...(await Array.fromAsync(entry.values())));
      else if ((await (await entry.getFile()).text()).includes(wanted))
        return true;
    }
    return JSON.stringify(localStorage).includes(wanted);
  }, text);

test("deleting all local data leaves no trace, and a working app that still has Pro", async ({
  page,
}) => {
  test.slow();
  const [item, question, draft, token] = [
    "给奶奶带的茶叶",
    "小名叫豆豆能报哪里",
    "还没问出口的话",
    "a-sign-in-token",
  ];
  const tab = (name) => page.getByRole("tab", { name }).click();

  await openApp(page, "/", { membership: "pro", backend: "ok" });
  await runFlow(page, { province: "河南", score: 600 });
  await button(page, "保存报告").click();
  await button(page, "返回").click();

  await button(page, "问问志愿助手").click();
  await page.getByRole("textbox").fill(question);
  await button(page, "发送").click();
  await expect(page.getByRole("textbox")).toHaveValue("");
  await page.getByRole("textbox").fill(draft);
  await button(page, "返回").click();

  await tab("学习");
  await button(page, "大学数学").click();
  await button(page, /^下载/).first().click();
  const cachedFiles = () =>
    page.evaluate(
      async () => (await (await caches.open("papers")).keys()).length,
    );
  await expect.poll(cachedFiles).toBe(1);
  await button(page, "返回").click();

  await button(page, "大学生活").click();
  await page.getByRole("checkbox").first().click();
  await page.getByRole("textbox").fill(item);
  await page.getByRole("textbox").press("Enter");
  await expect(page.getByRole("checkbox", { name: item })).toBeVisible();

  await page.evaluate(
    (value) => localStorage.setItem("zemu-account-token", value),
    token,
  );
  await openAppOffline(page, "/me");
  await expect(button(page, "我的报告")).toContainText("1 份");
  await expect(button(page, "账号")).toContainText("已登录");
  await button(page, "删除本机全部数据").click();
  await button(page, "取消").click();
  const traces = [item, question, draft, token, "河南 · 物理类 · 600"];
  for (const trace of traces)
    expect(await isStored(page, trace), trace).toBe(true);

  await button(page, "删除本机全部数据").click();
  await button(page, "全部删除").click();
  await expect(button(page, "同意并开始")).toBeVisible();
  for (const trace of traces)
    expect(await isStored(page, trace), trace).toBe(false);
  expect(await cachedFiles()).toBe(0);

  await button(page, "同意并开始").click();
  await expect(shown(page, "还没有保存的报告")).toBeVisible();
  await tab("我的");
  await expect(button(page, "填写考生信息")).toBeVisible();
  await expect(button(page, "择木 Pro")).toContainText("已开通");
  await expect(button(page, "账号")).toContainText("未登录");
  await tab("学习");
  await expect(shown(page, "高考首日")).toBeVisible();
  await button(page, "大学生活").click();
  await expect(page.getByRole("checkbox").first()).not.toBeChecked();
  await button(page, "返回").click();
  await tab("志愿");
  await runFlow(page, { province: "河南", score: 600 });
});

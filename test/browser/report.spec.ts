import fs from "node:fs";

import { expect, openApp, openAppOffline, test } from "./support/app";
import { runFlow } from "./support/flow";
import { button } from "./support/locators";
import { needsRealData } from "./support/real-data";

async function saveReports(page, scores) {
  for (const score of scores) {
    await runFlow(page, { province: "湖南", score });
    await button(page, "保存报告").dblclick();
    await expect(button(page, "已保存")).toBeVisible();
    await button(page, "返回").click();
  }
}

test("acceptance 4: a fourth report prompts for Pro, and saves once one is deleted", async ({
  page,
}) => {
  await openAppOffline(page);
  await saveReports(page, [551, 552, 553]);
  await runFlow(page, { province: "湖南", score: 554 });
  await button(page, "保存报告").click();
  await expect(page.getByRole("dialog")).toContainText(
    "免费版最多保存 3 份报告",
  );

  await button(page, "了解 Pro").click();
  await expect(button(page, "开通 Pro")).toBeVisible();
  await button(page, "返回").click();
  await button(page, "保存报告").click();
  await button(page.getByRole("dialog"), /552 分/).click();
  await button(page, "删除").click();
  await expect(button(page, "已保存")).toBeVisible();

  await button(page, "返回").click();
  await expect(button(page, /55\d 分/)).toHaveText([/554/, /553/, /551/]);
});

test("Pro saves past the limit; once it lapses, older reports are read-only but can be deleted", async ({
  page,
}) => {
  await openApp(page, "/pro");
  await button(page, "开通 Pro").click();
  await expect(page.getByText("你已是 Pro 会员")).toBeVisible();
  await button(page, "返回").click();
  await saveReports(page, [551, 552, 553, 554]);

  await page.evaluate(() =>
    localStorage.setItem("zemu-dev\\membership", "lapsed"),
  );
  await openAppOffline(page);
  await button(page, /554 分/).click();
  await button(page, "管理报告").click();
  await button(page, "重命名").click();
  await page
    .getByRole("textbox", { name: "报告名称" })
    .fill("  <b>妈妈'的方案</b> ");
  await button(page, "保存").click();
  await button(page, "返回").click();
  await expect(button(page, /^<b>妈妈'的方案<\/b>/)).toBeVisible();

  await button(page, /551 分/).click();
  await expect(page.getByText(/这份报告是只读的/)).toBeVisible();
  await button(page, "管理报告").click();
  await expect(button(page, "删除报告")).toBeVisible();
  await expect(button(page, "重命名")).toHaveCount(0);
  await button(page, "删除报告").click();
  await button(page, "删除").click();
  await expect(button(page, /所院校/)).toHaveCount(3);
});

test("a college can be swapped in within the cap, and any college can be judged", async ({
  page,
}) => {
  needsRealData();
  await openAppOffline(page);
  await runFlow(page, { province: "河南", score: 600 });
  await page.getByRole("radio", { name: "保 10" }).click();
  await button(page, /^全部/).click();

  const outsider = page.getByRole("checkbox", { checked: false }).first();
  const name = (await outsider.getAttribute("aria-label")).match(
    /^把(.+)放进报告$/,
  )[1];
  await outsider.click();
  await page.getByRole("dialog").getByRole("radio").first().click();
  await expect(
    page.getByRole("checkbox", { name: `把${name}放进报告` }),
  ).toBeChecked();
  await button(page, "返回").click();
  await expect(page.getByTestId("college-card")).toHaveCount(10);
  await expect(
    page.getByTestId("college-card").filter({ hasText: name }),
  ).toHaveCount(1);

  await button(page, /我能上某所大学吗/).click();
  await page.getByRole("dialog").getByRole("textbox").fill("清华");
  await button(page.getByRole("dialog"), /清华大学/).click();
  await expect(page.getByText(/清华大学希望很小/)).toBeVisible();
});

test("a report shares as one long image, and as text with or without the rank", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openAppOffline(page);
  await runFlow(page, { province: "河南", score: 560 });
  await button(page, "分享报告").click();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "分享长图").click(),
  ]);
  const png = fs.readFileSync(await download.path());
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  const poster = await page.getByTestId("poster").boundingBox();
  expect(height / width).toBeCloseTo(poster.height / poster.width, 1);

  async function copied() {
    await button(page, "复制文字").click();
    return page.evaluate(() => navigator.clipboard.readText());
  }
  expect(await copied()).toMatch(/560 分[^]+【冲】[^]+【稳】[^]+【保】/);
  await page.getByRole("switch").click();
  expect(await copied()).not.toContain("560 分");
});

import { expect, openApp, openAppOffline, test } from "./support/app";
import { runFlow } from "./support/flow";
import { button, heading, sheet, shown } from "./support/locators";
import { needsRealData } from "./support/real-data";

test.beforeEach(needsRealData);

async function pickProvince(page, name) {
  await button(page, /生源省份|考生$/).click();
  await sheet(page).getByRole("radio", { name }).click();
  await expect(sheet(page)).toBeHidden();
}

test("acceptance 1: on a first launch with no network, a score gives its rank", async ({
  page,
}) => {
  await openAppOffline(page);
  await page.getByRole("tab", { name: "数据" }).click();
  await pickProvince(page, "河南");
  await page.getByRole("radio", { name: "2024" }).click();
  const score = page.getByRole("textbox", { name: "高考分数" });
  const answer = shown(page, "rank-answer");

  await score.fill("600");
  await expect(answer).toHaveText("23,638");
  await expect(shown(page, "rank-details")).toHaveText(
    "位次区间22,964–23,638同分人数6752023 同位分597",
  );
  await expect(shown(page, "control-line").first()).toHaveText(
    /本科一批.*高出 89 分511 分/,
  );

  await score.fill("800");
  await expect(page.getByRole("alert")).toContainText("0–750");
  await expect(answer).toHaveText("—");
  await score.fill(" ６００分");
  await expect(answer).toHaveText("23,638");

  await button(page, "位次查分数").click();
  await page.getByRole("textbox", { name: "全省位次" }).fill("2万3");
  await expect(answer).toHaveText("600");
  await button(page, "分数查位次").click();

  await pickProvince(page, "安徽");
  await expect(page.getByRole("radio", { name: "物理类" })).toBeChecked();
  await expect(page.getByText(/不换算同位分/)).toBeVisible();
  await page.getByRole("radio", { name: "2023" }).click();
  await expect(page.getByRole("radio", { name: "理科" })).toBeChecked();
  await page.getByRole("radio", { name: "2024" }).click();

  await pickProvince(page, "浙江");
  await score.fill("720");
  await expect(answer).toHaveText("1");
  await expect(shown(page, "rank-details")).toContainText("1–331");
  await score.fill("100");
  await expect(page.getByText("低于最低分数线")).toBeVisible();

  await pickProvince(page, "西藏");
  await score.fill("500");
  await expect(page.getByText(/西藏不公布一分一段表/)).toBeVisible();
  await expect(answer).toHaveText("—");
});

test("the cut-off table starts from the profile, and sorts, filters and searches offline", async ({
  page,
}) => {
  await openApp(page);
  await runFlow(page, { province: "河南", score: 600 });
  await openAppOffline(page, "/data");
  await expect(shown(page, "rank-answer")).toHaveText("23,638");

  await button(page, /^院校投档线/).click();
  const rows = shown(page, "cutoff-row");
  await expect(rows.first()).toContainText(/北京大学|清华大学/);
  await button(page, /^2024 .*低分在前/).click();
  await expect(rows.first()).toContainText(/39\d位次/);
  await page.getByRole("checkbox", { name: "我的位次附近" }).check();
  await expect(rows.first()).toContainText("600位次 23,638");

  await button(page, "筛选").click();
  await sheet(page)
    .getByRole("textbox", { name: /不低于/ })
    .fill("590");
  await sheet(page).getByRole("textbox", { name: "不高于" }).fill("500");
  await expect(sheet(page).getByRole("alert")).toHaveText("不能小于 590");
  await sheet(page).getByRole("textbox", { name: "不高于" }).fill("610");
  await sheet(page).getByRole("checkbox", { name: "河南" }).check();
  await button(sheet(page), "查看 1 条").click();
  await expect(rows).toHaveText([/^郑州大学.*589位次.*601位次 22,963/s]);

  await expect(sheet(page)).toBeHidden();
  await page.getByRole("textbox", { name: /校名/ }).fill("深大");
  await button(page, "查看全部招生类型").click();
  await expect(rows).toHaveText([/^深圳大学/, /^深圳大学.*中外合作/s]);

  await rows.last().click();
  await expect(sheet(page)).toContainText("学费通常高得多");
  await expect(sheet(page)).toContainText("年来源：第三方");
  await button(sheet(page), "专业分数线").click();
  await expect(button(page, "深圳大学")).toBeVisible();
  await expect(shown(page, "programme-row").first()).toContainText("2024 理科");
});

test("major scores list a college's majors, and one major across colleges", async ({
  page,
}) => {
  await openAppOffline(page, "/data");
  await button(page, /^专业分数线/).click();
  await page.getByRole("radio", { name: "河南" }).click();
  await button(page, /^郑州大学/).click();
  const rows = shown(page, "programme-row");
  await expect(rows.first()).toHaveText(
    /^临床医学.*2024 理科6296359,133专业最低分.*计划：物理 \+ 化学/,
  );
  await page.getByRole("textbox").fill("口腔");
  await expect(rows.first()).toContainText("口腔医学");

  await page.getByRole("radio", { name: "按专业" }).click();
  await button(page, "选择专业").click();
  await sheet(page).getByRole("textbox").fill("软工");
  await button(sheet(page), /^软件工程/).click();
  await expect(sheet(page)).toBeHidden();
  await pickProvince(page, "广东");
  await page.getByRole("textbox").fill("华工");
  // Guangdong's source has no averages.
  await expect(rows.first()).toHaveText(/^华南理工大学.*2024 物理类6\d\d—\d/);

  await button(page, "返回").click();
  await button(page, "数据说明").click();
  await expect(heading(page, "来源与致谢")).toBeVisible();
  await expect(shown(page, "coverage")).toContainText(/广东.*没有专业平均分/);
});

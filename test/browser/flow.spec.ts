import { expect, openApp, openAppOffline, test } from "./support/app";
import { answerOrigin, nextButton, runFlow } from "./support/flow";
import { needsRealData } from "./support/real-data";

const THREE_SCIENCES = { track: "综合", subjects: ["物理", "化学", "生物"] };
const scoreField = (page) => page.getByRole("textbox", { name: "高考总分" });
const rankField = (page) =>
  page.getByRole("textbox", { name: "成绩单上的位次" });
const back = (page) =>
  page.getByRole("button", { name: "返回", exact: true }).click();

test("acceptance 2: a score of 800 is refused inline, and Next is disabled", async ({
  page,
}) => {
  await openAppOffline(page);
  await answerOrigin(page, { province: "河南" });
  await scoreField(page).fill("800");
  await expect(page.getByRole("alert")).toHaveText("河南的分数应在 0–750 之间");
  await expect(nextButton(page)).toBeDisabled();

  await scoreField(page).fill(" ６８０分");
  await expect(nextButton(page)).toBeEnabled();
  await back(page);
  await page.getByRole("button", { name: /更换省份/ }).click();
  await page.getByRole("radio", { name: "上海" }).click();
  await nextButton(page).click();
  await expect(page.getByRole("alert")).toHaveText("上海的分数应在 0–660 之间");
  await expect(nextButton(page)).toBeDisabled();
});

test("acceptance 3: offline, the flow gives three bands within a second and makes no request", async ({
  page,
  context,
}) => {
  await openAppOffline(page);
  const requests = [];
  context.on("request", (request) => requests.push(request.url()));
  await runFlow(page, {
    province: "河南",
    score: 560,
    choices: ["本省", "计算机"],
  });
  await back(page);

  await page.getByRole("button", { name: "开始四步选大学" }).click();
  for (let step = 1; step < 4; step++) await nextButton(page).click();
  await page.getByRole("button", { name: "生成报告" }).click();
  await expect(page.getByTestId("college-card").first()).toBeVisible({
    timeout: 1000,
  });

  for (const band of ["冲", "稳", "保"]) {
    await page
      .getByRole("radio", { name: new RegExp(`^${band} [1-9]`) })
      .click();
    await expect(page.getByTestId("college-card").first()).toContainText(
      new RegExp(`${band}.+\\d+ 分.+位次(领先|落后)`),
    );
  }
  expect(requests).toEqual([]);
});

test("a half-done flow, and then the profile, survive a restart", async ({
  page,
}) => {
  needsRealData();
  await openApp(page);
  await answerOrigin(page, { province: "河南" });
  await scoreField(page).fill("600");
  await expect(page.getByText("第 23,638 名")).toBeVisible();
  await rankField(page).fill("4588");

  await openAppOffline(page);
  await page.getByRole("button", { name: "继续第 2 步" }).click();
  await nextButton(page).click();
  await expect(page.getByRole("dialog")).toContainText("位次是 4,588 吗");
  await page.getByRole("button", { name: "返回修改" }).click();
  await scoreField(page).fill("601");
  await expect(rankField(page)).toHaveValue("");
  await rankField(page).fill("45，887");
  await expect(page.getByText(/相当于 2024 年的 57\d 分/)).toBeVisible();
  await nextButton(page).click();
  await nextButton(page).click();
  await page.getByRole("button", { name: "生成报告" }).click();
  await page.getByRole("button", { name: "保存报告" }).click();
  await expect(page.getByRole("button", { name: "已保存" })).toBeVisible();

  await openApp(page);
  await expect(page.getByRole("main")).toContainText(/601.*45,887.*成绩单位次/);
});

test("the top row, a score under the line and Tibet each get their own kind of report", async ({
  page,
}) => {
  needsRealData();
  const screen = page.getByRole("main");
  await openAppOffline(page);

  await runFlow(page, { province: "浙江", ...THREE_SCIENCES, score: 720 });
  await expect(screen).toContainText("1–331");
  await back(page);

  await runFlow(page, { province: "安徽", score: 463 });
  await expect(screen).toContainText(/专科志愿报告.*征集志愿/);
  await expect(
    page.getByRole("button", { name: "查看本科报告" }),
  ).toBeVisible();
  await back(page);

  await runFlow(page, { province: "西藏", score: 400 });
  await expect(screen).toContainText("不公布一分一段表");
  await expect(page.getByTestId("college-card").first()).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(0);
  await back(page);
  await expect(screen).toContainText(/不分冲稳保.*查看报告/);
});

test("a second tab waits for the first, then takes over", async ({
  page,
  context,
}) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText(/另一个标签页/)).toBeVisible();
  await page.close();
  await expect(
    second.getByRole("button", { name: "开始四步选大学" }),
  ).toBeVisible({ timeout: 60_000 });
});

import { expect, openApp, openAppOffline, test } from "./support/app";
import { runFlow } from "./support/flow";
import { button, heading, sheet, shown } from "./support/locators";
import { needsRealData } from "./support/real-data";

test.beforeEach(needsRealData);

test("acceptance 5: 985 and one province list only colleges with both, and clearing restores the list", async ({
  page,
}) => {
  await openAppOffline(page, "/library");
  await button(page, /^院校库/).click();
  const count = page.getByRole("status").filter({ hasText: "共" });
  await expect(count).toHaveText(/共 \d,\d{3} 所/);
  const everyCollege = await count.textContent();

  await page.getByRole("checkbox", { name: "985" }).check();
  await button(page, /^筛选/).click();
  await sheet(page).getByRole("checkbox", { name: "湖北" }).check();
  await button(sheet(page), "查看 2 所院校").click();
  await expect(shown(page, "college-row")).toHaveText([
    /武汉大学985.*湖北/,
    /华中科技大学985.*湖北/,
  ]);

  await page.getByRole("textbox", { name: /校名/ }).fill("北理");
  await expect(page.getByText("没有符合条件的院校")).toBeVisible();
  await button(page, "清除筛选").click();
  await expect(shown(page, "college-row").first()).toContainText(
    "北京理工大学",
  );

  await page.getByRole("textbox", { name: /校名/ }).fill("%");
  await expect(page.getByText("没有找到这所院校")).toBeVisible();
  await button(page, "清空").click();
  await expect(count).toHaveText(everyCollege);

  // A covered list measures every row as 0 high, which must not make it draw them all.
  await button(page, /^清华大学/).click();
  await expect(heading(page, "院校简介")).toBeVisible();
  await button(page, "返回").click();
  await expect(button(page, /^清华大学/)).toBeVisible();
  expect(await page.getByTestId("college-row").count()).toBeLessThan(50);
});

test("acceptance 6: a fifth college is blocked with a message, and the four are compared", async ({
  page,
}) => {
  await openAppOffline(page, "/colleges");
  const four = ["北京大学", "中国人民大学", "清华大学", "北京航空航天大学"];
  for (const name of [...four, "北京理工大学"])
    await button(page, `加入对比：${name}`).click();
  await expect(page.getByText("最多对比 4 所院校")).toBeVisible();

  await button(page, /^已选 4\/4 所/).click();
  await expect(button(sheet(page), /^移出对比/)).toHaveCount(4);
  await button(sheet(page), "开始对比").click();
  for (const name of four)
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });

  await button(page, /^选择生源省份/).click();
  await sheet(page).getByRole("radio", { name: "河南" }).click();
  await expect(shown(page, "compare-row").first()).toHaveText(
    /^2024 分数理科(6\d\d\D+){4}$/,
  );

  const places = shown(page, "compare-row").filter({ hasText: "所在地" });
  await expect(places).toHaveText("所在地北京");
  await page.getByRole("checkbox", { name: "只看不同" }).check();
  await expect(places).toHaveCount(0);

  await button(page, "移出对比：清华大学").click();
  await button(page, /^添加院校/).click();
  await sheet(page).getByRole("textbox").fill("hust");
  await button(sheet(page), /^华中科技大学/).click();

  await openApp(page, "/compare");
  await expect(button(page, "华中科技大学")).toBeVisible();
  await expect(button(page, "清华大学")).toHaveCount(0);
});

test("acceptance 7: a major's offering college opens that college", async ({
  page,
}) => {
  await openAppOffline(page, "/library");
  await button(page, /^专业库/).click();
  await page.getByRole("tab", { name: "医学" }).click();
  await button(page, /^口腔医学类/).click();
  await button(page, /^口腔医学 100301K/).click();
  await expect(page.getByText("五年", { exact: true })).toBeVisible();
  await expect(heading(page, "就业方向")).toBeVisible();

  await heading(page, "开设院校").scrollIntoViewIfNeeded();
  await button(page, /^吉林大学/).click();
  await expect(heading(page, "吉林大学")).toBeVisible();
  await expect(page.getByText(/^吉林大学位于吉林长春/)).toBeVisible();
});

test("with a profile, a college shows its band and lines, and a major lists those in reach first", async ({
  page,
}) => {
  await openApp(page);
  await runFlow(page, { province: "河南", score: 600 });
  await openAppOffline(page, "/library");

  await page.getByRole("textbox").fill("郑大");
  await button(page, /^郑州大学/).click();
  await expect(shown(page, "college-verdict")).toContainText(
    "郑州大学属于「稳」",
  );
  await expect(shown(page, "college-verdict")).toContainText("位次 23,638");
  await expect(shown(page, "college-lines")).toContainText(
    /2024 理科601 分位次 22,963/,
  );
  await expect(shown(page, "college-lines")).toContainText(
    "你的同位分597 → 600",
  );

  await button(page, "返回").click();
  await page.getByRole("textbox").fill("计科");
  await button(page, /^计算机科学与技术/).click();
  await page.getByRole("radio", { name: "全部" }).scrollIntoViewIfNeeded();
  await expect(shown(page, "college-row").first()).toHaveText(
    /2024 专业最低分.*冲$/s,
  );
  await page.getByRole("radio", { name: /^保/ }).click();
  await expect(shown(page, "college-row").first()).toHaveText(/保$/);
});

import { expect, openAppOffline, test } from "./support/app";
import { runFlow } from "./support/flow";
import { button } from "./support/locators";
import { needsRealData } from "./support/real-data";

const composer = (page) => page.getByRole("textbox", { name: "你的问题" });
const newest = (page) => page.getByTestId("turn").last();

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function say(page, text) {
  await composer(page).fill(text);
  await button(page, "发送").click();
  await expect(composer(page)).toHaveValue("");
}

test("a conversation of several turns works offline, and is there after a restart", async ({
  page,
}) => {
  needsRealData();
  await openAppOffline(page, "/assistant");

  await say(page, "六百分能上郑大吗");
  await page.getByRole("radio", { name: "河南" }).click();
  await button(page, "物理类").click();
  await expect(page.getByTestId("turn")).toHaveCount(3);
  await expect(
    newest(page)
      .getByText(/郑州大学属于/)
      .first(),
  ).toBeInViewport();
  await expect(newest(page)).toContainText("23,638");

  await say(page, "那武大呢");
  await expect(newest(page)).toContainText("武汉大学希望很小");

  await button(newest(page), "600 分").click();
  await page.getByRole("textbox", { name: "分数改成" }).fill("680");
  await button(page, "重新回答").click();
  await expect(newest(page)).toContainText("武汉大学属于「保」");

  await button(newest(page), "复制回答").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^武汉大学属于「保」[^*]*来源：/);

  await newest(page)
    .getByRole("button", { name: /^武汉大学 985/ })
    .click();
  await expect(page).toHaveURL(/\/colleges\//);
  await button(page, "返回").click();
  await composer(page).fill("学费多少");

  await openAppOffline(page, "/assistant");
  await page.getByRole("button", { name: /^六百分能上郑大吗/ }).click();
  await expect(composer(page)).toHaveValue("学费多少");
  await button(page, "查看更早的消息").click();
  await expect(page.getByTestId("turn")).toHaveCount(5);
  await button(page, "发送").click();
  await expect(newest(page)).toContainText(/武汉大学的普通类专业学费/);

  await button(page, "历史对话").click();
  await button(page, "删除「六百分能上郑大吗」").click();
  await button(page, "删除").click();
  await expect(page.getByText("还没有对话")).toBeVisible();
  await expect(page.getByTestId("turn")).toHaveCount(0);
});

test("the chat answers about the report that it was opened from, and keeps a question that is too long", async ({
  page,
}) => {
  needsRealData();
  await openAppOffline(page, "/");
  await runFlow(page, { province: "河南", score: 600 });
  await page.getByRole("button", { name: /问问这份报告/ }).click();

  await button(page, "这份报告里哪个最稳").click();
  await expect(newest(page)).toContainText("最稳的是");
  await say(page, "为什么没有武大");
  await expect(newest(page)).toContainText("武汉大学不在名单里");

  await composer(page).fill("长".repeat(501));
  await expect(page.getByText(/最多 500 个字/)).toBeVisible();
  await expect(button(page, "发送")).toBeDisabled();
});

import { expect, openAppOffline, test } from "./support/app";

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test("acceptance 8, local half: Q&A answers offline, and says when it cannot", async ({
  page,
}) => {
  await openAppOffline(page, "/qa?id=grade-gap");
  await expect(page.getByRole("button", { expanded: true })).toContainText(
    "专业级差是什么意思？",
  );
  await page
    .getByRole("button", { name: "提前批没录上，影响本科批吗？" })
    .click();
  await expect(shown(page, "都照常参加本科批")).toBeVisible();

  const question = page.getByLabel("输入你的问题");
  await question.fill("红烧肉怎么做");
  await expect(shown(page, "问答库里没有这个问题")).toBeVisible();
  await expect(page.getByRole("button", { name: "问 AI" })).toBeEnabled();

  await question.fill("考砸了，不想活了");
  await expect(shown(page, "12356")).toBeVisible();

  await question.fill("平行自愿啥意思");
  await expect(page.getByRole("button", { expanded: true })).toContainText(
    "什么是平行志愿？",
  );
  await expect(shown(page, "分数优先、遵循志愿、一轮投档")).toBeVisible();

  await page.getByRole("button", { name: "阅读详解" }).click();
  await expect(
    page.getByRole("heading", { name: "平行志愿是怎样投档的" }),
  ).toBeVisible();
  await page.getByRole("button", { name: "返回" }).click();
  await expect(question).toHaveValue("平行自愿啥意思");
});

test("articles can be filtered, searched and read offline", async ({
  page,
}) => {
  await openAppOffline(page, "/articles?category=scam");
  await expect(page.getByRole("radio", { name: "防骗" })).toBeChecked();
  await expect(page.getByRole("button", { name: /内部指标/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /第一次填志愿/ })).toBeHidden();

  await page.getByLabel("搜索文章").fill("红烧肉");
  await page.getByRole("button", { name: "查看全部文章" }).click();
  await expect(
    page.getByRole("button", { name: /第一次填志愿/ }),
  ).toBeVisible();

  await page.getByLabel("搜索文章").fill("赋分");
  await page.getByRole("button", { name: /等级赋分是怎么算出来的/ }).click();
  await expect(shown(page, "100–86")).toBeVisible();
  await expect(shown(page, /依据：[^]*AI 生成/)).toBeVisible();
});

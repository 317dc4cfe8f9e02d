import { expect, openAppOffline, test } from "./support/app";

test("the arrival checklist and the scam guide work offline, and ticks outlive a restart", async ({
  page,
}) => {
  const box = (name) => page.getByRole("checkbox", { name });
  await openAppOffline(page, "/life");
  await page.getByText("录取通知书", { exact: true }).click();
  await page.getByRole("textbox", { name: "添加自己的事项" }).fill(" 吉他 ");
  await page.getByRole("button", { name: "添加", exact: true }).click();
  await box("吉他").click();
  await expect(page.getByText("已完成 2 / 18")).toBeVisible();

  await openAppOffline(page, "/life");
  await expect(box(/^录取通知书/)).toBeChecked();
  await expect(box("吉他")).toBeChecked();
  await page.getByRole("button", { name: "删除「吉他」" }).click();
  await expect(page.getByText("已完成 1 / 17")).toBeVisible();

  await page.getByRole("button", { name: "防骗指南" }).click();
  await expect(page).toHaveURL(/articles\?category=scam/);
});

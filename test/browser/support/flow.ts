import { expect } from "@playwright/test";

export const nextButton = (page) =>
  page.getByRole("button", { name: /下一步/ });

/** From the Decide tab, through step 1, to the score field. */
export async function answerOrigin(
  page,
  { province, track = "物理类", subjects = ["化学", "生物"] },
) {
  await page.getByRole("button", { name: /开始四步选大学/ }).click();
  await expect(nextButton(page)).toBeVisible();
  const change = page.getByRole("button", { name: /更换省份/ });
  if (await change.isVisible()) await change.click();
  await page.getByRole("radio", { name: province }).click();
  await page.getByRole("radio", { name: track }).click();
  for (const subject of subjects)
    await page.getByRole("checkbox", { name: subject }).check();
  await nextButton(page).click();
}

/** From the Decide tab to a report. In a 3+3 province, pass `track: "综合"` and three subjects. */
export async function runFlow(page, { score, rank, choices = [], ...origin }) {
  await answerOrigin(page, origin);
  await page.getByRole("textbox", { name: "高考总分" }).fill(String(score));
  if (rank)
    await page
      .getByRole("textbox", { name: "成绩单上的位次" })
      .fill(String(rank));
  await nextButton(page).click();
  for (const choice of choices)
    await page
      .getByRole("checkbox", { name: new RegExp(`^${choice}`) })
      .check();
  await nextButton(page).click();
  await page.getByRole("button", { name: "生成报告" }).click();
  await expect(page.getByRole("heading", { name: /志愿报告/ })).toBeVisible();
}

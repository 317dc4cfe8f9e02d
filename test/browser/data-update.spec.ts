import { readSidecar, REFERENCE_FILE } from "@/scripts/data/output";

import { aProfile } from "../support/admissions";
import { storeSampleUser } from "../support/sample-user";
import { expect, navigate, openApp, test } from "./support/app";
import { button } from "./support/locators";
import { preinstall } from "./support/stored-data";

test("new data replaces the old at launch, and a saved report stays as it was", async ({
  page,
  context,
}, testInfo) => {
  const { items } = await preinstall(
    context,
    testInfo.outputPath("old.db"),
    async (db) => {
      await db.run("UPDATE data_info SET version = 'old'");
      const report = await storeSampleUser(db, {
        profile: aProfile({ provinceCode: "41", track: "physics", score: 560 }),
        reports: 1,
        turns: 0,
        studyDays: 0,
      });
      await db.exec("DELETE FROM college_lines");
      return report;
    },
  );

  await openApp(page, "/settings/data");
  await expect(
    page.getByText(readSidecar(REFERENCE_FILE).version),
  ).toBeVisible();

  await navigate(page, "/report/report-1");
  const firstCard = page.getByTestId("college-card").first();
  await expect(firstCard).toContainText(items[0].college.name);
  await button(page, "用最新数据重新生成").click();
  await expect(button(page, "保存报告")).toBeEnabled();
  await expect(firstCard).toContainText(items[0].college.name);
});

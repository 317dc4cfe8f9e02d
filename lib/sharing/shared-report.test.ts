import { expect, test } from "vitest";

import { loadAdmissions } from "@/db/reference/admissions";
import { buildReport } from "@/lib/admission/report/build";
import { inChinese as t } from "@/lib/i18n";
import { describeRealData } from "@/test/support/reference";

import { prepareForSharing, summaryText } from "./shared-report";

const HENAN = {
  provinceCode: "41",
  track: "physics",
  year: 2027,
  score: 600,
  subjects: [],
  priorities: [],
};

/** Every sentence of a share, but for the colleges' own past lines. */
const prose = ({ groups, ...rest }) =>
  JSON.stringify([
    rest,
    groups.map(({ whyEmpty, entries }) => [
      whyEmpty,
      entries.map(({ reasons }) => reasons),
    ]),
  ]);

describeRealData("a shared report", (db) => {
  async function share(profile, options) {
    const report = buildReport(await loadAdmissions(db, profile), profile);
    return {
      report,
      shared: prepareForSharing(t, report, {
        insight: null,
        hideFigures: false,
        ...options,
      }),
    };
  }

  test("names every college, the rank's source, the data warning and the AI label", async () => {
    const { report, shared } = await share(
      { ...HENAN, slipRank: 45_887 },
      { insight: "梯度合理。", dataWarning: "虚构数据" },
    );
    const text = summaryText(t, shared);
    expect(report.items).toHaveLength(30);
    for (const part of [
      ...report.items.map(({ college }) => college.name),
      "45,887",
      "成绩单位次",
      "虚构数据",
      "AI 生成",
    ]) {
      expect(text).toContain(part);
    }
  });

  test.each([
    [HENAN, /600|23,638/],
    [{ ...HENAN, slipRank: 45_887 }, /600|45,887/],
    [{ ...HENAN, slipRank: 2363 }, /600|2,363/],
    [{ ...HENAN, provinceCode: "33", track: "general", score: 720 }, /720|331/],
    [{ ...HENAN, provinceCode: "54", score: 437 }, /437/],
  ])("leaves the figures of %j out on request", async (profile, figures) => {
    const insight = `你的 ${profile.score} 分`;
    expect(prose((await share(profile, { insight })).shared)).toMatch(figures);
    expect(
      prose((await share(profile, { insight, hideFigures: true })).shared),
    ).not.toMatch(figures);
  });
});

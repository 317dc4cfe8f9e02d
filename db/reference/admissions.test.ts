import { expect, test } from "vitest";

import { findProvince, PROVINCES } from "@/lib/admission/provinces";
import { scoreOfRank } from "@/lib/admission/rank-table";
import { BANDS } from "@/lib/admission/report/bands";
import { listBand } from "@/lib/admission/report/browse";
import { buildReport } from "@/lib/admission/report/build";
import {
  describeNotice,
  describeRankSource,
} from "@/lib/admission/report/describe";
import { standingOf } from "@/lib/admission/standing";
import { tracksIn } from "@/lib/admission/tracks";
import { inChinese } from "@/lib/i18n";
import { aProfile, kinds } from "@/test/support/admissions";
import { describeRealData, openReference } from "@/test/support/reference";

import { loadAdmissions, loadScale } from "./admissions";

test("a failed load is tried again", async () => {
  let isBusy = true;
  const db = {
    all: (...query) =>
      isBusy
        ? Promise.reject(new Error("busy"))
        : openReference().all(...query),
  };
  await expect(loadAdmissions(db, aProfile())).rejects.toThrow("busy");
  isBusy = false;
  expect((await loadAdmissions(db, aProfile())).offers).not.toHaveLength(0);
});

describeRealData("reports on the real lines", (db) => {
  async function advise(province, track, score, more = {}) {
    const profile = aProfile({
      provinceCode: findProvince(province).code,
      track,
      score,
      subjects: [],
      ...more,
    });
    const admissions = await loadAdmissions(db, profile);
    return {
      ...buildReport(admissions, profile),
      wholeBands: () =>
        BANDS.flatMap((band) => listBand(admissions, profile, band)).map(
          (entry) => entry.item(),
        ),
    };
  }
  const bandsByName = (items) =>
    Object.fromEntries(items.map((item) => [item.college.name, item.band]));

  test.each([
    ["安徽", "physics", 718],
    ["山东", "general", 709],
    ["浙江", "general", 720],
    ["天津", "general", 700],
    ["海南", "general", 900],
  ])("%s %s %i gets the most selective colleges", async (...candidate) => {
    expect(
      Object.keys(bandsByName((await advise(...candidate)).items)),
    ).toEqual(expect.arrayContaining(["清华大学", "北京大学"]));
  });

  test("a major that is safe only at an outlying campus names that campus", async () => {
    const { wholeBands } = await advise("广东", "physics", 598, {
      slipRank: 28_500,
    });
    const { majors } = wholeBands().find(
      ({ college }) => college.name === "广东工业大学",
    );
    expect(
      majors.find(({ name }) => name === "计算机科学与技术"),
    ).toMatchObject({ band: "safe", campus: "揭阳校区" });
  });

  test.each([
    ["河北工业大学", "12", "天津"],
    ["西藏民族大学", "61", "陕西"],
  ])(
    "%s meets a wish for the place where it stands",
    async (name, code, province) => {
      const { wholeBands } = await advise("河南", "physics", 620, {
        priorities: [{ key: "region", weight: 2, values: [code] }],
      });
      expect(
        wholeBands().find(({ college }) => college.name === name).reasons,
      ).toContainEqual({ kind: "regionMet", province });
    },
  );

  test("a reach is never rated above six in ten", async () => {
    const { wholeBands } = await advise("湖南", "physics", 586, {
      slipRank: 21_500,
    });
    const reaches = wholeBands().filter(({ band }) => band === "reach");
    expect(Math.max(...reaches.map(({ odds }) => odds))).toBe(0.6);
  });

  test("Zhejiang's top row shows its band, and places 清华 and 北大 by score", async () => {
    const { standing, items } = await advise("浙江", "general", 720);
    expect(describeRankSource(inChinese, standing)).toContain("1–331");
    expect(bandsByName(items)).toMatchObject({
      清华大学: "match",
      北京大学: "match",
    });
    expect(
      bandsByName((await advise("浙江", "general", 700)).items),
    ).toMatchObject({ 清华大学: "reach", 北京大学: "reach" });
  });

  test("Shanghai's '580 or above' does not make 复旦 safe at 585", async () => {
    expect(
      bandsByName((await advise("上海", "general", 585)).wholeBands()).复旦大学,
    ).toBe("match");
  });

  test("Shandong 505 with 政治, 历史 and 地理 is offered no major that needs physics", async () => {
    const { wholeBands } = await advise("山东", "general", 505, {
      subjects: ["politics", "history", "geography"],
    });
    const majors = wholeBands().flatMap((item) => item.majors);
    expect(majors.length).toBeGreaterThan(1000);
    expect(
      majors.filter(
        ({ name, requirement }) =>
          requirement.allOf.includes("physics") || name === "机械工程",
      ),
    ).toEqual([]);
  });

  test("a 法学 priority never matches 书法学", async () => {
    const { wholeBands } = await advise("河南", "history", 540, {
      priorities: [{ key: "field", weight: 3, values: ["law"] }],
    });
    const wanted = wholeBands().flatMap((item) =>
      item.majors.filter((major) => major.wanted).map((major) => major.name),
    );
    expect(wanted).toContain("法学");
    expect(wanted).not.toContain("书法学");
  });

  test("Guizhou physics 605 does not see 厦门大学 as safe", async () => {
    expect(
      bandsByName((await advise("贵州", "physics", 605)).wholeBands()).厦门大学,
    ).toBeUndefined();
  });

  test("Anhui physics 463 gets no undergraduate college until it says that it is above this year's line", async () => {
    const under = await advise("安徽", "physics", 463);
    expect(under).toMatchObject({
      level: "vocational",
      mode: "banded",
      otherLevel: "undergraduate",
    });
    expect(
      under.items.filter((item) => item.college.level !== "vocational"),
    ).toEqual([]);
    expect(kinds(under.notices)).toContain("supplementaryRound");

    const above = await advise("安徽", "physics", 463, { aboveLine: true });
    expect(above).toMatchObject({
      level: "undergraduate",
      otherLevel: "vocational",
      emptyBands: { safe: { kind: "noSafe" } },
    });
  });

  test("Henan says first that it refers to 理科, and queries only a slip rank with a dropped digit", async () => {
    expect((await advise("河南", "physics", 600)).notices[0]).toMatchObject({
      kind: "tracksChanged",
      pastTrack: "science",
    });
    const scale = await loadScale(db, "41", "physics");
    expect(
      [45_887, 4588].map(
        (slipRank) => standingOf(scale, { score: 600, slipRank }).slipDoubtful,
      ),
    ).toEqual([false, true]);
  });

  test.each([
    ["西藏", "physics", 400, "byScore", "noTable"],
    ["新疆", "physics", 450, "banded", "estimatedTable"],
    ["山西", "physics", 400, "byScore", "belowTable"],
    ["山西", "history", 300, "byScore", "noLineRanks"],
    ["天津", "general", 373, "none", "vocationalOtherScale"],
  ])(
    "%s %s %i is %s, with the notice %s",
    async (province, track, score, mode, notice) => {
      const report = await advise(province, track, score);
      expect(report.mode).toBe(mode);
      expect(kinds(report.notices)).toContain(notice);
    },
  );

  test("below Shanxi's table, a slip rank still gives bands", async () => {
    expect(
      (await advise("山西", "physics", 400, { slipRank: 112_000 })).mode,
    ).toBe("banded");
  });

  test.each(
    PROVINCES.flatMap((province) =>
      tracksIn(province, 2027).map((track) => [province.name, track, province]),
    ),
  )(
    "%s %s gets a report, or the reason why not, from the top score to zero",
    async (name, track, province) => {
      const scale = await loadScale(db, province.code, track);
      const { line } = standingOf(scale, { score: 0 });
      const middle = scoreOfRank(scale.table, line.rank / 3)?.score ?? 450;

      for (const score of [
        province.maxScore,
        middle + 60,
        middle,
        line.score,
        line.score - 1,
        250,
        0,
      ]) {
        const { level, mode, items, notices, counts, emptyBands } =
          await advise(name, track, score);
        expect(level).toBe(
          score >= line.score ? "undergraduate" : "vocational",
        );
        expect(
          notices.map((notice) => describeNotice(inChinese, notice)).join(),
        ).not.toMatch(/{{|\$t|advice\.|NaN/);
        expect(items.length === 0).toBe(mode === "none");

        if (mode === "none")
          expect(
            ["underVocationalLine", "vocationalOtherScale"],
            `at ${score}`,
          ).toContain(notices[0].kind);
        if (mode === "banded")
          expect(Object.keys(emptyBands)).toEqual(
            BANDS.filter((band) => counts[band] === 0),
          );
        if (level === "undergraduate")
          expect(items.filter((item) => item.college.level !== level)).toEqual(
            [],
          );
      }
    },
  );
});

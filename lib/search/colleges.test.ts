import fc from "fast-check";
import { pinyin } from "pinyin-pro";
import { describe, expect, it } from "vitest";

import { createCollegeSearch } from "./colleges";

const college = (name, city, facts = {}) => ({
  id: name,
  name,
  provinceCode: "11",
  city,
  type: "other",
  tags: [],
  ownership: "public",
  level: "undergraduate",
  parentId: null,
  formerNames: [],
  pinyin: pinyin(name, { toneType: "none", v: true, nonZh: "removed" }),
  ...facts,
});

const elite = { tags: ["985", "211", "dfc"] };
const colleges = [
  college("华北理工大学", "唐山市"),
  college("武汉职业技术学院", "武汉市", { level: "vocational" }),
  college("北京大学", "北京市", elite),
  college("北京理工大学", "北京市", elite),
  college("北京航空航天大学", "北京市", elite),
  college("华中科技大学", "武汉市", elite),
  college("厦门大学", "厦门市", elite),
  college("中山大学", "广州市", elite),
  college("山东大学", "济南市", elite),
  college("山东大学（威海）", "威海市", { ...elite, parentId: "山东大学" }),
  college("山西大学", "太原市"),
  college("宁夏大学", "银川市"),
  college("河南师范大学", "新乡市"),
  college("黑龙江科技大学", "哈尔滨市"),
  college("华北电力大学", "北京市"),
  college("中国地质大学（北京）", "北京市"),
  college("中国地质大学（武汉）", "武汉市"),
  college("保定理工学院", "保定市", { formerNames: ["中国地质大学长城学院"] }),
  college("湖南理工大学", "岳阳市", { formerNames: ["湖南理工学院"] }),
  college("湖南理工学院南湖学院", "岳阳市", { ownership: "private" }),
  college("吕梁学院", "吕梁市"),
];

const index = createCollegeSearch(colleges);
const search = (text) => index.search(text).map(({ name }) => name);
const resolve = (text) => index.resolve(text).map(({ name }) => name);

describe("search", () => {
  it.each([
    ["中国地质大学", ["中国地质大学（武汉）", "中国地质大学（北京）"]],
    ["湖南理工学院", ["湖南理工大学"]],
    ["湖南理工大学", ["湖南理工大学"]],
    ["山大", ["山东大学", "山西大学", "山东大学（威海）"]],
    ["武汉", ["华中科技大学", "中国地质大学（武汉）", "武汉职业技术学院"]],
  ])("lists for %s exactly %j", (text, names) => {
    expect(search(text)).toEqual(names);
  });

  it.each([
    ["a short name", "北理", "北京理工大学"],
    ["a contraction", "河南师大", "河南师范大学"],
    ["an abbreviation in no list", "黑科大", "黑龙江科技大学"],
    ["a campus after a short name", "山大威海校区", "山东大学（威海）"],
    [
      "other brackets and spaces",
      " 中国地质大学 (北京)　",
      "中国地质大学（北京）",
    ],
    ["part of a former name", "长城学院", "保定理工学院"],
    ["pinyin", "Bei Jing Li Gong", "北京理工大学"],
    ["unconverted pinyin", "xia'men", "厦门大学"],
    ["ü", "lüliang", "吕梁学院"],
    ["full-width initials", "ＢＪＤＸ", "北京大学"],
    ["pinyin of a short name", "huake", "华中科技大学"],
    ["characters, then pinyin", "北京hangk", "北京航空航天大学"],
    ["an English acronym", "HUST", "华中科技大学"],
    ["a wrong character", "华中科枝大学", "华中科技大学"],
    ["a wrong character in an unfinished name", "北京理公", "北京理工大学"],
    ["a character too many", "厦门门大学", "厦门大学"],
    ["swapped words", "北京航天航空大学", "北京航空航天大学"],
    ["大学 for 学院", "吕梁大学", "吕梁学院"],
  ])("understands %s", (_, text, name) => {
    expect(search(text)[0]).toBe(name);
  });

  it.each([
    "",
    "  ",
    "%",
    "_",
    "北_大学",
    "北京%",
    "'",
    '"北京大学"',
    "' OR 1=1 --",
    ".*",
    "（",
    "constructor",
  ])("finds nothing for %j", (text) => {
    expect(search(text)).toEqual([]);
    expect(resolve(text)).toEqual([]);
  });

  it("finds nothing in oversized text", () => {
    expect(search("北京大学".repeat(250_000))).toEqual([]);
  });

  it("keeps a college in the results while its name is typed, and first once it is whole", () => {
    for (const { name } of colleges.filter(
      (each) => !each.name.startsWith("湖南理工学院"),
    )) {
      for (let length = 1; length < name.length; length += 1)
        expect(search(name.slice(0, length))).toContain(name);
      expect(search(name)[0]).toBe(name);
    }
  });

  it("lists no college twice and ignores spaces, whatever is typed", () => {
    const typed = fc.array(
      fc.constantFrom(..."北京山大学理工（）%_'bjdxshan𠮷"),
      { maxLength: 8 },
    );
    fc.assert(
      fc.property(typed, (characters) => {
        const found = search(characters.join(""));
        expect(new Set(found).size).toBe(found.length);
        expect(search(characters.join(" "))).toEqual(found);
      }),
    );
  });
});

describe("resolve", () => {
  it.each([
    ["山东大学", ["山东大学"]],
    ["山东大学威海分校", ["山东大学（威海）"]],
    ["华北电力大学（北京）", ["华北电力大学"]],
    ["山大", ["山东大学", "山西大学"]],
    ["黑科大", ["黑龙江科技大学"]],
    ["夏门大学", ["厦门大学"]],
  ])("takes %s to mean %j", (text, names) => {
    expect(resolve(text)).toEqual(names);
  });

  it.each(["澳门大学", "华北电力大学科技学院", "华中大学", "北京"])(
    "does not guess at %s",
    (text) => {
      expect(resolve(text)).toEqual([]);
    },
  );
});

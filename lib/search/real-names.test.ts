import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";

import { listColleges } from "@/db/reference/colleges";
import { listMajors } from "@/db/reference/majors";
import { PROVINCES } from "@/lib/admission/provinces";
import { describeRealData } from "@/test/support/reference";

import { createCollegeSearch } from "./colleges";
import { createMajorSearch } from "./majors";
import acronyms from "./short-names/college-acronyms.json";
import sharedCollegeNames from "./short-names/colleges-shared.json";
import collegeNames from "./short-names/colleges.json";
import sharedMajorNames from "./short-names/majors-shared.json";
import majorNames from "./short-names/majors.json";

const namesOf = (items) => items.map(({ name }) => name);
const wordsOf = (table) =>
  Object.values(table).flatMap((words) => words.split(" "));

it.each([
  ["college", collegeNames, sharedCollegeNames],
  ["major", majorNames, sharedMajorNames],
])(
  "lists each short name of a %s once, so that its meanings have one order",
  (_, own, shared) => {
    const shorts = [...wordsOf(own), ...Object.keys(shared)];
    expect(
      shorts.filter((short, index) => shorts.indexOf(short) !== index),
    ).toEqual([]);
  },
);

describeRealData("searching the real colleges", (db) => {
  let colleges, index;
  beforeAll(async () => {
    colleges = await listColleges(db);
    index = createCollegeSearch(colleges);
  });

  it("has a college for every short name", () => {
    const targets = [
      ...Object.keys(collegeNames),
      ...Object.keys(acronyms),
      ...wordsOf(sharedCollegeNames),
    ];
    const known = new Set(
      colleges.flatMap(({ name, formerNames }) => [name, ...formerNames]),
    );
    expect(targets.filter((name) => !known.has(name))).toEqual([]);
  });

  it("takes every full name to mean that college alone", () => {
    const unsure = colleges.filter(
      ({ name }) => namesOf(index.resolve(name)).join() !== name,
    );
    expect(namesOf(unsure)).toEqual([]);
  });

  it("finds every college by each of its former names", () => {
    const lost = colleges.filter((college) =>
      college.formerNames.some((name) => !index.search(name).includes(college)),
    );
    expect(namesOf(lost)).toEqual([]);
  });

  it("takes no place for a college", () => {
    const places = [
      ...namesOf(PROVINCES),
      ...colleges.map(({ city }) => city.replace(/市$/, "")),
    ];
    expect(places.filter((place) => index.names.has(place))).toEqual([]);
  });

  it.each([
    ["湖南理工学院", ["湖南理工大学"]],
    ["湖南理工大学", ["湖南理工大学"]],
    ["中国地质大学", ["中国地质大学（武汉）", "中国地质大学（北京）"]],
    ["山大", ["山东大学", "山西大学", "山东大学（威海）"]],
  ])("lists for %s exactly %j", (text, names) => {
    expect(namesOf(index.search(text))).toEqual(names);
  });

  it.each([
    ["北理", "北京理工大学"],
    ["华科", "华中科技大学"],
    ["河南", "郑州大学"],
    ["985", "北京大学"],
    ["西电", "西安电子科技大学"],
    ["哈工深", "哈尔滨工业大学（深圳）"],
    ["陕理工", "陕西理工大学"],
    ["浙水院", "浙江水利水电学院"],
    ["chongqingdaxue", "重庆大学"],
    ["xmdx", "厦门大学"],
    ["复但大学", "复旦大学"],
  ])("puts first for %s %s", (text, name) => {
    expect(index.search(text)[0].name).toBe(name);
  });

  it("finds any college by its pinyin, by its initials, and with any one character wrong", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...colleges),
        fc.nat(),
        (college, position) => {
          const characters = [...college.name.replace(/[（）]/g, "")];
          characters[position % characters.length] = "错";
          const initials = college.pinyin.replace(/(\w)\w* ?/g, "$1");
          for (const text of [college.pinyin, initials, characters.join("")]) {
            expect(index.search(text)).toContain(college);
          }
        },
      ),
    );
  });
});

describeRealData("searching the major catalogue", (db) => {
  let majors, index;
  beforeAll(async () => {
    majors = await listMajors(db);
    index = createMajorSearch(majors);
  });

  it("has a major for every short name", () => {
    const known = new Set(namesOf(majors));
    expect(
      [...Object.keys(majorNames), ...wordsOf(sharedMajorNames)].filter(
        (name) => !known.has(name),
      ),
    ).toEqual([]);
  });

  it.each([
    ["计科", ["计算机科学与技术"]],
    ["软工", ["软件工程"]],
    ["临床", ["临床医学"]],
    ["电气", ["电气工程及其自动化"]],
    ["汉语言", ["汉语言文学", "汉语言"]],
    ["数媒", ["数字媒体技术", "数字媒体艺术"]],
    ["法学", ["法学"]],
    ["会计专业", ["会计学"]],
    ["kuaiji", ["会计学"]],
    ["人工只能", ["人工智能"]],
    ["０３０１０１ｋ", ["法学"]],
    ["计算机类", ["计算机科学与技术", "软件工程"]],
  ])("starts the results for %s with %j", (text, names) => {
    expect(namesOf(index.search(text)).slice(0, names.length)).toEqual(names);
  });
});

import { expect, it } from "vitest";

import { knownCollege } from "@/test/support/data-fixtures";

import { createDirectory } from "./directory";

const { resolve } = createDirectory([
  ...[
    "中国地质大学（北京）",
    "中国地质大学（武汉）",
    "华北电力大学（保定）",
    "厦门大学",
    "武警工程大学",
  ].map((name) => knownCollege(name)),
  knownCollege("华北电力大学", { aliases: ["华北电力大学（北京）"] }),
  knownCollege("梧桐学院"),
  knownCollege("银杏大学", { formerNames: ["银杏学院", "梧桐学院"] }),
]);

it.each([
  ["中国地质大学 (武汉)", "中国地质大学（武汉）", ""],
  ["华北电力大学(北京)(组1)", "华北电力大学", "组1"],
  [
    "华北电力大学(保定校区)(中外合作)(组2)",
    "华北电力大学（保定）",
    "中外合作 组2",
  ],
  ["厦门大学马来西亚分校", "厦门大学", "马来西亚分校 中外合作办学"],
  ["中国人民武装警察部队工程大学", "武警工程大学", ""],
  ["银杏学院", "银杏大学", ""],
  ["梧桐学院", "梧桐学院", ""],
])("reads %s as %s", (listed, name, suffix) => {
  expect(resolve(listed)).toMatchObject({ college: { name }, suffix });
});

it.each(["华北电力大学科技学院", "中国地质大学", ""])(
  "does not guess at %j",
  (listed) => {
    expect(resolve(listed)).toBeUndefined();
  },
);

import { expect, it } from "vitest";

import { newTally, textFile } from "@/test/support/data-fixtures";

import { importCollegeList } from "./college-list";
import { importCollegeTags } from "./college-tags";
import { importDictionary } from "./dictionary";
import { importFirstClassDisciplines } from "./first-class-disciplines";
import { importFormerNames } from "./former-names";
import { importMajorCatalogue } from "./major-catalogue";
import { assembleColleges } from "../colleges/assemble-colleges";
import { levelIn } from "../colleges/directory";

const csv = (...lines) => textFile(`\ufeff${lines.join("\n")}`);

it("joins the college lists, and gives a branch campus its parent's tags and a lasting id", async () => {
  const tally = newTally();
  const list = csv(
    "省级地区,学校名称,学校标识码,主管部门,所在地,办学层次,备注",
    "河北省,梧桐大学,4113000001,河北省,天津市,本科,民办",
    "山东省,山东大学,4137000002,教育部,济南市,本科,",
  );
  const past = csv(
    "年份,学校标识码,学校名称,办学层次,学校类型",
    "2023,4113000001.0,梧桐职业学院,专科,普通高等学校",
    "2024,4113000001.0,梧桐学院,本科,普通高等学校",
    "2024,4213000009.0,梧桐夜大学,成人高等教育,成人高等学校",
  );
  const tags = csv(
    "name_cn,category,is_985,is_211,is_double_first_class,is_private",
    "梧桐学院,中医药,false,false,false,false",
    "山东大学,综合,true,true,true,false",
    "已停办学院,综合,false,false,false,false",
  );
  const disciplines = csv(
    "院校名,学科",
    "山东大学,数学",
    "山东大学,（自主确定建设学科，自行公布）",
  );

  const [renamed, parent, branch] = assembleColleges({
    listed: await importCollegeList(list, tally),
    pastListings: await importFormerNames(past, tally),
    tags: await importCollegeTags(tags, tally),
    disciplines: await importFirstClassDisciplines(disciplines, tally),
  });

  expect(renamed).toMatchObject({
    id: "4113000001",
    provinceCode: "13",
    ownership: "private",
    type: "medical",
    formerNames: ["梧桐学院", "梧桐职业学院"],
  });
  expect([2023, 2024].map((year) => levelIn(renamed, year))).toEqual([
    "vocational",
    "undergraduate",
  ]);
  expect(parent.firstClassDisciplines).toEqual(["数学"]);
  expect(branch).toMatchObject({
    id: "4137000002-weihai",
    parentId: parent.id,
    tags: ["985", "211", "dfc"],
  });
  expect(tally.unaccounted).toBe(0);
});

it("reads catalogue entries whose names and degrees wrap, across a page break", async () => {
  const cells =
    "序号 1 哲学类 010101 哲学 哲学 四年 2 金融学类 020308T 精算学 理学,经济 学 四年 2015 —43— 序号 专业代码 " +
    "3 航空航天类 082005 飞行器环境与生命保障工 程 工学 五年,四年";
  expect(
    await importMajorCatalogue(
      textFile(cells.replaceAll(" ", "\n")),
      newTally(),
    ),
  ).toEqual([
    {
      code: "010101",
      category: "哲学类",
      name: "哲学",
      degree: "哲学",
      duration: "四年",
    },
    {
      code: "020308T",
      category: "金融学类",
      name: "精算学",
      degree: "理学或经济学",
      duration: "四年",
    },
    {
      code: "082005",
      category: "航空航天类",
      name: "飞行器环境与生命保障工程",
      degree: "工学",
      duration: "五年或四年",
    },
  ]);
});

it("reads CET words in order of frequency, with true phonetic letters and no jargon", async () => {
  const tally = newTally();
  const lines = [
    "word,phonetic,translation,tag,bnc,frq",
    "rare,r\u0454\u04d9,a. 稀有的,cet6,0,0",
    String.raw`go,^\\u,"v. 去, 走\nn. 围棋\n[计] 转到",gk cet4 cet6,40,35`,
    "zax,,n. 石斧,gre,0,0",
  ];
  expect(await importDictionary(textFile(lines.join("\n")), tally)).toEqual([
    {
      word: "go",
      phonetic: "ɡəu",
      meaning: "v. 去, 走\nn. 围棋",
      cet4: true,
      cet6: true,
    },
    {
      word: "rare",
      phonetic: "rɛə",
      meaning: "a. 稀有的",
      cet4: false,
      cet6: true,
    },
  ]);
  expect(tally).toMatchObject({ read: 3, unaccounted: 0 });
});

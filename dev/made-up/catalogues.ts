import type {
  CollegeType,
  EliteTag,
  Level,
  Ownership,
} from "@/lib/admission/college";
import { PROVINCES } from "@/lib/admission/provinces";
import type { CatalogueMajor, CollegeRecord, Word } from "@/scripts/data/model";

/** The colleges that every province gets, most selective first. */
const TIERS: [
  name: string,
  type: CollegeType,
  tags: EliteTag[],
  ownership: Ownership,
  level: Level,
][] = [
  [
    "梧桐大学",
    "comprehensive",
    ["985", "211", "dfc"],
    "public",
    "undergraduate",
  ],
  ["银杏理工大学", "engineering", ["211", "dfc"], "public", "undergraduate"],
  ["杜仲医科大学", "medical", ["dfc"], "public", "undergraduate"],
  ["桃李师范大学", "normal", [], "public", "undergraduate"],
  ["金桂财经大学", "finance", [], "public", "undergraduate"],
  ["红枫学院", "comprehensive", [], "private", "undergraduate"],
  ["白杨职业技术学院", "engineering", [], "public", "vocational"],
  ["青竹职业学院", "other", [], "private", "vocational"],
];

/** Most selective first. Every name starts with 示例, so none can be taken for a real college. */
export const COLLEGES: CollegeRecord[] = TIERS.flatMap(
  ([name, type, tags, ownership, level], tier) =>
    PROVINCES.map((province) => ({
      id: `made-up-${province.code}-${tier}`,
      name: `示例${province.name}${name}`,
      provinceCode: province.code,
      city: "示例市",
      type,
      tags,
      ownership,
      level,
      parentId: null,
      department: "示例教育厅",
      formerNames: [],
      aliases: [],
      firstClassDisciplines: tags.includes("dfc") ? ["数学"] : [],
    })),
);

const MAJOR_FACTS = [
  ["020101", "经济学", "经济学类", "经济学"],
  ["030101K", "法学", "法学类", "法学"],
  ["040107", "小学教育", "教育学类", "教育学"],
  ["050101", "汉语言文学", "中国语言文学类", "文学"],
  ["050201", "英语", "外国语言文学类", "文学"],
  ["060101", "历史学", "历史学类", "历史学"],
  ["070101", "数学与应用数学", "数学类", "理学"],
  ["080601", "电气工程及其自动化", "电气类", "工学"],
  ["080901", "计算机科学与技术", "计算机类", "理学或工学"],
  ["080902", "软件工程", "计算机类", "工学"],
  ["090101", "农学", "植物生产类", "农学"],
  ["100701", "药学", "药学类", "理学"],
  ["120203K", "会计学", "工商管理类", "管理学"],
] as const;

export const MAJORS: CatalogueMajor[] = MAJOR_FACTS.map(
  ([code, name, category, degree]) => ({
    code,
    name,
    category,
    degree,
    duration: "四年",
  }),
);

const GLOSSES = `
  ability n.能力, absorb v.吸收, academic adj.学术的, achieve v.实现, adapt v.适应, admit v.录取, advice n.建议,
  apply v.申请, balance n.平衡, benefit n.好处, branch n.分支, campus n.校园, career n.职业, choice n.选择,
  compare v.比较, decide v.决定, degree n.学位, effort n.努力, estimate v.估计, evidence n.证据, graduate v.毕业,
  lecture n.讲座, major n.专业, method n.方法, priority n.优先事项, province n.省, rank n.名次, require v.要求,
  research n.研究, tuition n.学费`;

export const WORDS: Word[] = GLOSSES.split(",").map((entry) => {
  const [word = "", meaning = ""] = entry.trim().split(" ");
  return {
    word,
    phonetic: null,
    meaning: meaning.replace(".", ". "),
    cet4: true,
    cet6: true,
  };
});

import {
  type FormUnit,
  type Province,
  PROVINCES,
} from "@/lib/admission/provinces";
import type { QaEntry } from "@/lib/knowledge/qa";

const UPDATED_AT = "2027-01-08";
const ZHEJIANG = "33";

const UNITS: Record<
  FormUnit,
  { name: string; rule: string; articleId: string }
> = {
  group: {
    name: "院校专业组",
    rule: "一所学校的一个专业组算一个志愿，组内再填专业，并选择是否服从调剂。调剂只在组内进行，不服从可能被退档。",
    articleId: "major-groups",
  },
  major: {
    name: "“专业+院校”",
    rule: "一所学校的一个专业（类）算一个志愿，没有专业调剂。体检或单科成绩不符合要求，仍会被退档。",
    articleId: "major-plus-college",
  },
  college: {
    name: "院校",
    rule: "一所学校算一个志愿，校内再填专业，并选择是否服从调剂。不服从可能被退档。",
    articleId: "parallel-choice",
  },
};

function formEntry({ code, name, form, reformYear, authority }: Province) {
  const unit = UNITS[form.unit];
  const change =
    form.year < reformYear
      ? `${reformYear} 年起实行新高考，志愿设置很可能改变。`
      : "";
  return {
    id: `form-${code}`,
    question: `${name}可以填多少个志愿？有没有调剂？`,
    variants: [
      "一共可以填多少个志愿",
      "能报几个学校",
      "最多填几个志愿",
      "本科批有多少个志愿",
      "志愿数量是多少",
      "能填几个专业组",
      "志愿填报是什么模式",
      "有没有专业调剂",
      `志愿是${form.choices}个吗`,
    ],
    keywords: ["志愿数量", "几个志愿", "志愿设置"],
    answer: [
      `按 ${form.year} 年的规定，${name}普通类本科的主要批次可填 **${form.choices} 个${unit.name}志愿**。${change}`,
      unit.rule,
      `提前批和专科批另有志愿。当年的个数和填报时间，以${authority}的公告为准。`,
    ].join("\n\n"),
    basis: `${authority} ${form.year} 年的志愿设置`,
    articleId: unit.articleId,
  };
}

/** The general advice to accept 调剂 would mislead where there is none. */
function noAdjustmentEntry(province: Province) {
  const { code, name, form } = province;
  return {
    ...formEntry(province),
    id: `adjustment-${code}`,
    question: `${name}要不要服从专业调剂？`,
    variants: [
      "填志愿要服从调剂吗",
      "调剂要不要勾",
      "不服从调剂会怎样",
      "不想被调剂怎么办",
      "没有服从调剂的选项",
    ],
    keywords: ["调剂", "服从调剂"],
    answer: `按 ${form.year} 年的规定，${name}普通类本科的主要批次**不需要选是否服从调剂**。\n\n${UNITS.major.rule}提前批可能仍设调剂。`,
  };
}

function electives({ code, reformMode }: Province): string {
  if (reformMode === "new3+1+2") {
    return "在物理、历史中选一门，再在化学、生物、政治、地理中选两门，按物理类和历史类分别排位次";
  }
  const technology = code === ZHEJIANG ? "、技术" : "";
  return `在物理、化学、生物、政治、历史、地理${technology}中任选三门，不分科类，统一排位次`;
}

function examEntry(province: Province) {
  const { code, name, reformMode, reformYear, maxScore, authority } = province;
  const mode = reformMode.replace("new", "");
  return {
    id: `exam-${code}`,
    question: `${name}高考是什么模式？总分多少？`,
    variants: [
      "高考总分是多少",
      "高考满分多少",
      "哪一年开始新高考",
      "第一届新高考是什么时候",
      "现在还分文理科吗",
      "是3+1+2还是3+3",
    ],
    keywords: ["总分", "满分", "新高考", "高考模式", mode],
    answer: [
      `${name}从 **${reformYear} 年**起实行“${mode}”新高考，总分最高 **${maxScore} 分**。`,
      `除语文、数学、外语外，考生${electives(province)}。具体安排以${authority}的公告为准。`,
    ].join("\n\n"),
    basis: `${name}高考综合改革方案（${reformYear} 年首考）`,
    articleId: "new-gaokao",
  };
}

/** Worded from the table that reports use, so that an answer and a report never disagree. */
export function provinceEntries(): QaEntry[] {
  return PROVINCES.flatMap((province) =>
    [
      formEntry(province),
      ...(province.form.unit === "major" ? [noAdjustmentEntry(province)] : []),
      examEntry(province),
    ].map((entry) => ({
      ...entry,
      topic: "provinces",
      updatedAt: UPDATED_AT,
      common: false,
      provinceCode: province.code,
    })),
  );
}

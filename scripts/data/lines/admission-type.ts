import type { AdmissionType } from "@/lib/admission/lines";
import { anyOf } from "@/lib/input/any-of";
import { tidy } from "@/lib/input/tidy";

type Rules = [AdmissionType, RegExp][];

/** A label is a batch, a plan category or a suffix to a college's name. Every word in one is meant. */
const LABEL_RULES: Rules = [
  ["preparatory", /(?<![及免])预科/],
  [
    "joint",
    /中外|合作|合办|联合(培养|办学)|协同培养|互认|国际(班|项目|课程)|(马来西亚|[芬波尔]兰校区)|高收费|^中[美英澳法德日韩]|ISEC|NIIT/,
  ],
  [
    "specialPlan",
    /专项|国专|南疆|南单|援疆|对口|老区|建档|面向|市内|区内|片区|振兴|均衡|楚怡|协作计划/,
  ],
  [
    "ethnic",
    /民族|单列类|蒙授|藏文|彝文|民语|民汉|[彝藏]语言|高中班|内高|[疆藏]班|内地班/,
  ],
  ["directed", /定向|定藏|公费|免费|优师|军士|部队|人防|委托培养|订单/],
  [
    "early",
    /提前|特殊|高水平|综合评价|三位一体|公安|军官|军校|招飞|飞行技术|航海/,
  ],
  ["separate", /单列|贯通|分段培养|高职本科|改革试点|艺术|体育|征[集求]/],
];

/** A note is prose, where 专项奖学金 or "含国际班" proves nothing, so these match a clause's whole sense. */
const CLAUSE_RULES: Rules = [
  ["preparatory", /^.{0,8}预科[班类]?$/],
  [
    "joint",
    anyOf(
      /^中外(?!人文|教师)|合作办学(项目|专业|机构)?$|闽台|学[分术]互认|马来西亚(分校|雪)|高收费|^校企合作|ISEC/,
      /^(中.|[粤桂豫][港澳台])(合作|合办|联合培养|双学[位士]|人才培养|计划|\d)/,
      /^(中.|.国|本科)?国际(班$|课程(?!等)|项目)|^(校企)?(联合|协同)培养(项目|专业)?$/,
      /^[与和].*(大学|学院)(合作|合办|合作举办)$|^(外方)?合作(方|高校|院校|学校)[:为]/,
      /须.{0,6}出国|无出国意愿/,
    ),
  ],
  [
    "specialPlan",
    anyOf(
      /^.{0,12}专项(计划)?$|南疆单列|对口援疆|^革命老区|^建档立卡|^乡村振兴(计划)?$|^楚怡工匠/,
      /^面向(?!全[省国区市])[一-龥]{2,4}(地区)?(招生|考生)?$|^只招收?.{2,8}(?<!外)户籍|^生源范围/,
    ),
  ],
  [
    "ethnic",
    anyOf(
      /民族班$|^(只?招收?.*|聚居|散居)?少数民族(考生)?$|^只?招收?(朝鲜|蒙古|藏|彝|哈萨克)族/,
      /蒙授|^[藏彝]文|民语|加试(蒙古|藏|彝)|民汉双语|(蒙古语|民族语言)授课|民族语言口试|^单列类/,
    ),
  ],
  [
    "directed",
    /^定向|定向(培养|就业|医学|计划|招生|生|专业|$)|公费(师范|医学|农科)|免费(医学|师范|培养)|优师|军士/,
  ],
  ["early", /^综合评价|^三位一体/],
  ["separate", /高本贯通|贯通培养项目|分段培养(项目)?$|^单列专业组?$/],
];

const DENIES_OR_OFFERS =
  /^(不|非(?!西藏)|含|包含|可|除|设|如|若)|非(中外|公费|定向|免费)|转入|选拔|自愿|机会/;

const firstMatch = (rules: Rules, texts: readonly string[]) =>
  rules.find(([, words]) => texts.some((text) => words.test(text)))?.[0] ??
  "ordinary";

export function typeOfLabel(label: string): AdmissionType {
  return firstMatch(LABEL_RULES, [tidy(label)]);
}

export function typeOfClauses(clauses: readonly string[]): AdmissionType {
  return firstMatch(
    CLAUSE_RULES,
    clauses.filter((clause) => !DENIES_OR_OFFERS.test(clause)),
  );
}

/** Some majors are closed to most candidates whatever their batch. */
export function typeOfMajor(name: string): AdmissionType {
  if (name.includes("预科")) return "preparatory";
  return /少数民族语言|^[藏蒙维哈傣][医药]学/.test(name)
    ? "ethnic"
    : "ordinary";
}

/** The most telling of several readings of one line: a 国家专项 in the early batch is a special plan. */
export function strongest(...types: AdmissionType[]): AdmissionType {
  return LABEL_RULES.find(([type]) => types.includes(type))?.[0] ?? "ordinary";
}

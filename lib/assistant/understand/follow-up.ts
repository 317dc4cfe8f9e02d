import type { Intent, Question } from "../question";
import { readAspect } from "./aspects";
import {
  ASKS_ADVICE,
  ASKS_CHANCE,
  ASKS_COMPARISON,
  ASKS_LINE,
  ASKS_LIST,
  ASKS_MEANING,
  CONTROL_LINE,
  POLICY_TOPIC,
  anyOf,
} from "./cues";

const FILLER = new RegExp(
  anyOf(
    /那么?|如果|要是|假如|的话|怎么样|咋样|如何|再?看看?|查一?[查下]|换成?|改成|改为|应该|其实|说错了|打错了|不对|不是|还有|另外|再加上?/,
    /我们?|孩子|家|考生|省份|科类|分数(?=改|是|S)|(位次|排名)(?=改|是|大概|,?R)|选科|选的?|考了|考到|只有|左右|大概|全省|专业|年份/,
    /[A-Z,呢吧啊呀吗的是在和跟比分名位年第了省人多哦嗯]/,
  ).source,
  "g",
);

const WISH = new RegExp(
  anyOf(
    /不限(地区|层次|类型|性质|学费|专业)|省内|省外|本省|外省|出省|离家近一?点?|公办|民办|本科|专科|大专|师范类?|财经类?|理工类?|当老师/,
    /学费|便宜|以内|以下|一?点|保底|稳妥?|冲一?冲?|学校|院校|大学|有没有|有|只?[想要看]|不|考虑|最好|优先|或者|也行|也可以|[去学读留]/,
  ).source,
  "g",
);

/** A message that only changes part of the last question: 那武大呢, 河南理科, 只要公办. */
export function isFragment(shape: string, previous: Question): boolean {
  const takesWishes = ["recommend", "collegeList", "report"].includes(
    previous.intent,
  );
  const rest = takesWishes ? shape.replace(WISH, "") : shape;
  return (
    (/[A-Z]/.test(shape) || rest !== shape) &&
    rest.replace(FILLER, "") === "" &&
    !/C是G|C在P吗|^是G|^在P吗/.test(shape)
  );
}

/** What a fragment asks, given what was asked before. Undefined when the two do not connect. */
export function continueIntent(
  shape: string,
  { intent, aspect, candidate, colleges }: Question,
): Intent | undefined {
  const has = (marks: RegExp) => marks.test(shape);
  if (has(/[和跟][CM]比/)) return "compare";
  switch (intent) {
    case "rank":
    case "controlLine":
      if (has(/C/))
        return (candidate.score ?? candidate.rank) ? "chance" : "cutoff";
      return has(/[MG]/) ? undefined : intent;
    case "cutoff":
      if (has(/[SR]/))
        return colleges.length > 0 || has(/C/) ? "chance" : "recommend";
      return has(/C(怎么样|咋样)/) && !has(/^那/) ? undefined : intent;
    case "chance":
      return has(/G/) ? "recommend" : intent;
    case "recommend":
    case "report":
      return has(/C/) ? "chance" : "recommend";
    case "collegeList":
      if (has(/C/)) return undefined;
      return has(/[SR]/) ? "recommend" : intent;
    case "compare":
      return colleges.length === 0 && has(/[CSR]/) ? undefined : intent;
    case "college":
      if (has(/[SR]/)) return "chance";
      return has(/[PTY]/) && aspect !== "tuition" && aspect !== "subjects"
        ? "cutoff"
        : intent;
    case "major":
      if (has(/[SR]/)) return has(/C/) ? "chance" : "recommend";
      return has(/C/)
        ? "college"
        : has(/[PT]/) && aspect !== "tuition"
          ? "cutoff"
          : intent;
    case "policy":
      return has(/P/) && !has(/[CMSRG]/) ? intent : undefined;
    default:
      return undefined;
  }
}

const PRONOUN =
  /它们?|他们|[这那该](一?[个所]|两[个所]|俩)?(学校|大学|院校|专业)|该校|[这那](两[个所]|俩)/;

/**
 * The shape with its unspoken subject put back: after 武大, 学费多少 reads as C学费多少.
 * Undefined when the sentence stands on its own.
 */
export function restoreSubject(
  shape: string,
  { colleges, fields }: Question,
): string | undefined {
  if (shape.includes("C")) return undefined;
  const standsAlone = [
    ASKS_LIST,
    CONTROL_LINE,
    POLICY_TOPIC,
    ASKS_MEANING,
    /[SR].*(位次|排名|多少[名分])|我的位次|志愿|中外/,
  ].some((cue) => cue.test(shape));
  const asksForColleges = ASKS_ADVICE.test(shape) && !shape.includes("专业");
  const pointsBack = PRONOUN.test(shape);
  if (!pointsBack && (standsAlone || asksForColleges || shape.length > 16)) {
    return fields.length > 0 &&
      colleges.length === 0 &&
      !/[MG]/.test(shape) &&
      (ASKS_LIST.test(shape) || asksForColleges)
      ? `M${shape}`
      : undefined;
  }

  const asksFigures = ASKS_LINE.test(shape) || ASKS_CHANCE.test(shape);
  const subject = (mark: string, count: number) =>
    (count > 1 && ASKS_COMPARISON.test(shape) ? mark + mark : mark) + shape;
  const isAboutMajor =
    fields.length > 0 &&
    !asksFigures &&
    /[这那该]个?专业|学什么|学啥|几年/.test(shape);
  const namesOwnMajor =
    shape.includes("M") &&
    !asksFigures &&
    !pointsBack &&
    !/有没有M|有M|学费/.test(shape);
  if (colleges.length > 0 && !isAboutMajor && !namesOwnMajor) {
    const compares = colleges.length > 1 && ASKS_COMPARISON.test(shape);
    return pointsBack || asksFigures || compares || readAspect("college", shape)
      ? subject("C", colleges.length)
      : undefined;
  }
  if (fields.length === 0 || shape.includes("M")) return undefined;
  const compares = fields.length > 1 && ASKS_COMPARISON.test(shape);
  return pointsBack ||
    isAboutMajor ||
    compares ||
    ASKS_LINE.test(shape) ||
    readAspect("major", shape)
    ? subject("M", fields.length)
    : undefined;
}

import { anyOf } from "@/lib/input/any-of";

import type { Intent, Question } from "../question";
import { aspectCues } from "./aspects";
import {
  ASKS_ADVICE,
  ASKS_CHANCE,
  ASKS_COMPARISON,
  ASKS_LINE,
  ASKS_LIST,
  ASKS_MORE,
  CONTROL_LINE,
} from "./cues";
import { residue, WISH } from "./residue";

export const LISTS: readonly Intent[] = ["recommend", "collegeList", "report"];

/** A message that only changes part of the last question: 那武大呢, 河南理科, 只要公办. */
export function isFragment(shape: string, previous: Question): boolean {
  const phrases = LISTS.includes(previous.intent) ? [ASKS_MORE, WISH] : [];
  const saysSomething = anyOf(/[A-Z]/, ...phrases).test(shape);
  return (
    saysSomething &&
    residue(shape, ...phrases) === "" &&
    !/(^|C)(是G|是不是G|在P吗)/.test(shape)
  );
}

/** What a fragment asks, given what was asked before. Undefined when the two do not connect. */
export function continueIntent(
  shape: string,
  { intent, aspect, candidate, colleges }: Question,
): Intent | undefined {
  const has = (marks: RegExp) => marks.test(shape);
  if (has(/[和跟][CM]比/)) return "compare";
  if (has(/^[CM]+(专业)?(怎么样|咋样|如何)/) && !LISTS.includes(intent))
    return undefined;
  switch (intent) {
    case "rank":
    case "controlLine":
      if (has(/C/))
        return (candidate.score ?? candidate.rank) ? "chance" : "cutoff";
      return has(/[MG]/) ? undefined : intent;
    case "cutoff":
      if (has(/[SR]/))
        return colleges.length > 0 || has(/C/) ? "chance" : "recommend";
      return intent;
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
      if (has(/C/)) return "college";
      return has(/P/) && aspect !== "tuition" ? "cutoff" : intent;
    case "policy":
      return has(/P/) && !has(/[CMSRG]/) ? intent : undefined;
    default:
      return undefined;
  }
}

const PRONOUN =
  /它们?|[这那该](一?[个所]|两[个所]|俩)(学校|大学|院校|专业)|这(学校|专业)|该校|[这那](两[个所]|俩)/;
const QUESTION_WORDS =
  /多少|什么|哪里?|是不是|有没有|一般|一年|[好高贵大难]不[好高贵大难]|情况|方向|要求|[啥有要能读上好高大不更么个]/;

/**
 * The shape with its unspoken subject put back: after 武大, 学费多少 reads as C学费多少. Only a sentence
 * that points back, or that is nothing but a question in want of a subject, borrows one.
 */
export function restoreSubject(
  shape: string,
  { colleges, fields }: Question,
): string | undefined {
  if (
    shape.includes("C") ||
    CONTROL_LINE.test(shape) ||
    /(什么|啥)(是|叫|意思)/.test(shape)
  )
    return undefined;
  const pointsBack = PRONOUN.test(shape);
  const onlyAsks = (...cues: RegExp[]) =>
    anyOf(...cues).test(shape) &&
    residue(shape, ...cues, QUESTION_WORDS).length <= 1;
  const about = (mark: string, count: number) =>
    (count > 1 && ASKS_COMPARISON.test(shape) ? mark + mark : mark) + shape;
  const borrowsMajor = fields.length > 0 && !shape.includes("M");

  if (
    borrowsMajor &&
    (/[这那该]个?专业/.test(shape) || onlyAsks(/学(什么|啥)|几年/))
  )
    return about("M", fields.length);
  if (colleges.length > 0) {
    const standsAlone =
      /G.*分|[能想可]以?[上报]G|(我的?|[SR].*)(位次|排名|排多少|排第几)|专业好就业/.test(
        shape,
      ) ||
      (ASKS_ADVICE.test(shape) && !shape.includes("专业"));
    const cues = [
      ASKS_LINE,
      ASKS_CHANCE,
      ASKS_COMPARISON,
      ...aspectCues("college"),
      /各?专业/,
    ];
    return pointsBack || (!standsAlone && onlyAsks(...cues))
      ? about("C", colleges.length)
      : undefined;
  }
  const cues = [
    ASKS_LIST,
    ASKS_ADVICE,
    ASKS_LINE,
    ASKS_COMPARISON,
    ...aspectCues("major"),
    /比较|强|学校/,
  ];
  return borrowsMajor &&
    (pointsBack || (onlyAsks(...cues) && !/G|(什么|啥)专业/.test(shape)))
    ? about("M", fields.length)
    : undefined;
}

const ORDINAL =
  /(?:第([一二三四五六七八九1-9])|最后一)[个所](?:学校|大学)?(?!志愿|专业|没|批)/;

/** Puts the college's name in place of 第二个 or 最后一所. */
export function nameOrdinal(text: string, { shown = [] }: Question): string {
  if (text.includes("志愿")) return text;
  return text.replace(ORDINAL, (phrase, digit?: string) => {
    const place = digit
      ? Number(digit) || "一二三四五六七八九".indexOf(digit) + 1
      : shown.length;
    return shown[place - 1] ?? phrase;
  });
}

import type { Intent } from "../question";
import {
  ASKS_ADVICE,
  ASKS_LINE,
  ASKS_LIST,
  ASKS_MEANING,
  ASKS_RANK,
  ASKS_THRESHOLD,
  CONTROL_LINE,
  IN_DOMAIN,
  OTHER_ROUTE,
} from "./cues";
import { readLineGap } from "./line-gap";
import { residue, WISH } from "./residue";

export interface Evidence {
  shape: string;
  /** Whether a report, or a list that was just recommended, is there to ask about. */
  hasList: boolean;
  /** Whether the profile or an earlier turn gives a score or rank. */
  knowsFigure: boolean;
  /** How well the knowledge base answers the sentence. */
  knowledge: "sure" | "maybe" | "none";
}

const KIND_OF_COLLEGE = /[PG]|公办|民办|师范|医学院|财经|省内/;
const ABOUT_MY_CHOICES =
  /学校|大学|院校|高校|本科|专科|志愿|保底|冲|稳|(我|这个?).*(分|成绩|位次|能[上报])|^(有什么|有啥|求|帮我|给我)?推荐(一?下|几[个所])?$|^那?还?能[上报去](什么|啥|哪)/;

/** Whether a sentence with no province says more than "give me colleges or figures", and so is about something else. */
export const saysMore = (shape: string): boolean =>
  !shape.includes("P") &&
  residue(
    shape,
    ASKS_ADVICE,
    ASKS_LIST,
    ASKS_LINE,
    ASKS_RANK,
    WISH,
    /[本科一二段特控]+线|成绩|知道|比较|[几个所些给帮过能上好]/,
  ).length > 1;

/** The intent of a sentence with no college, major or figure in it. */
export function aboutNothingNamed({ shape, knowledge }: Evidence): Intent {
  const asksMeaning = ASKS_MEANING.test(shape);
  const asksFigure = /多少|几分|多高|最低|[PY]/.test(shape) && !asksMeaning;
  const asksAdvice = ASKS_ADVICE.test(shape) && !ASKS_THRESHOLD.test(shape);
  const namesAKind = KIND_OF_COLLEGE.test(shape);

  if (
    /(排名前|最好的|顶尖的?).{0,4}(大学|高校)|十大名校/.test(shape) &&
    !asksAdvice
  )
    return "collegeList";
  if (
    OTHER_ROUTE.test(shape) ||
    /(多少|几)个(志愿|专业)?组|[填报](多少|几)个|[超差高离].*几分|组合|滑了/.test(
      shape,
    ) ||
    (knowledge === "sure" && saysMore(shape))
  )
    return "policy";
  if (
    /^P的?(G|公办|民办|师范|医学院|财经)/.test(shape) &&
    residue(shape, WISH) === ""
  )
    return "collegeList";
  if (readLineGap(shape))
    return /P|\d/.test(shape) &&
      !asksMeaning &&
      (knowledge !== "sure" || /P/.test(shape))
      ? "recommend"
      : "policy";
  if (
    /G|公办|师范|医学院/.test(shape) &&
    ASKS_LINE.test(shape) &&
    asksFigure &&
    !asksAdvice
  )
    return "cutoff";
  if (
    CONTROL_LINE.test(shape) &&
    !asksMeaning &&
    (asksFigure || /我.*过/.test(shape) || shape.length < 5)
  )
    return "controlLine";
  if (/^[PTY,的]+(录取)?分数线(是?多少)?$/.test(shape)) return "controlLine";

  const asksForColleges =
    /推荐|帮我|P|(能|可以)[上报去](什么|啥|哪)|(什么|啥|哪些)(学校|大学)/.test(
      shape,
    );
  const isAboutMajors = /专业/.test(shape) && !/学校|大学|院校/.test(shape);
  if (
    asksAdvice &&
    !isAboutMajors &&
    (namesAKind ||
      ABOUT_MY_CHOICES.test(shape) ||
      (WISH.test(shape) &&
        !shape.includes("T") &&
        residue(shape, ASKS_ADVICE, WISH, /[些几个所]/) === "")) &&
    (knowledge !== "sure" || asksForColleges)
  )
    return "recommend";
  if (
    ASKS_LIST.test(shape) &&
    namesAKind &&
    !asksMeaning &&
    !isAboutMajors &&
    !/还是|[和跟与].*哪个|志愿/.test(shape)
  )
    return "collegeList";
  if (
    /(我|孩子|[PT]).*(位次|排名|名次|排多少|排第几|一分一段)/.test(shape) &&
    !asksMeaning &&
    residue(shape, ASKS_RANK).length < 4
  )
    return "rank";
  // 河南理科 or 想去北京 is the start of a request for colleges.
  if (
    /[PT]|想|只|不/.test(shape) &&
    !/吗|有|样|学费/.test(shape) &&
    residue(shape, WISH) === ""
  )
    return "recommend";
  return knowledge !== "none" || IN_DOMAIN.test(shape) ? "policy" : "offTopic";
}

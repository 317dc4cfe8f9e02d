import type { Intent } from "../question";
import { readAspect } from "./aspects";
import {
  ABOUT_THE_LIST,
  ASKS_ADVICE,
  ASKS_CHANCE,
  ASKS_COMPARISON,
  ASKS_LINE,
  ASKS_LIST,
  ASKS_MEANING,
  ASKS_RANK,
  CONTROL_LINE,
  IN_DOMAIN,
  POLICY_TOPIC,
  WHY_LISTED,
} from "./cues";
import { OTHER_TOPIC } from "./mood";

export interface Evidence {
  shape: string;
  /** Whether a report, or a list that was just recommended, is there to ask about. */
  hasList: boolean;
  /** How well the knowledge base answers the sentence. */
  knowledge: "sure" | "maybe" | "none";
}

const count = (shape: string, mark: string) => shape.split(mark).length - 1;
const hasFigure = (shape: string) => /[SR]/.test(shape);

function aboutColleges({ shape, hasList }: Evidence): Intent {
  const asksChance = ASKS_CHANCE.test(shape);
  const asksLine =
    ASKS_LINE.test(shape) || /(最低|录取|要|[PT].*)排名/.test(shape);
  const fact = readAspect("college", shape);

  if (hasList && WHY_LISTED.test(shape) && !fact) return "report";
  if (
    /中外|合作办学|专项|提前批|公费师范/.test(shape) &&
    (asksLine || hasFigure(shape))
  )
    return "cutoff";
  if (
    count(shape, "C") > 1 &&
    ASKS_COMPARISON.test(shape) &&
    !/稳|把握|希望|概率|机会|能[上进]哪/.test(shape)
  )
    return "compare";
  if (hasFigure(shape)) return "chance";
  if (POLICY_TOPIC.test(shape)) return "policy";
  if (asksLine)
    return /我[^,]{0,6}(分|位次|成绩).*(能|够|差)|差(多少|几)分/.test(shape)
      ? "chance"
      : "cutoff";
  if (fact && !(asksChance && fact === "offerings")) return "college";
  if (asksChance) return "chance";
  if (count(shape, "C") > 1) return "compare";
  return /[TY]|C.*P|P(的?考生|,)/.test(shape) ? "cutoff" : "college";
}

function aboutTheCandidate({ shape, knowledge }: Evidence): Intent {
  const asksAdvice = ASKS_ADVICE.test(shape) || ASKS_LIST.test(shape);
  if (/艺考|艺术生|美术生|体育生|单招|春考|专升本/.test(shape)) return "policy";
  if (POLICY_TOPIC.test(shape) && !asksAdvice && knowledge !== "none")
    return "policy";
  if (asksAdvice) return "recommend";
  if (CONTROL_LINE.test(shape) || /[过上压]线|过了?([一二]本|本科)/.test(shape))
    return "controlLine";
  if (count(shape, "M") > 1 && ASKS_COMPARISON.test(shape)) return "compare";
  // In 位次2万想学医, 位次 only labels the figure.
  const asked = shape.replace(
    /(位次|排名|排位|名次|省排)[^,A-Z]{0,3},?R|R的?(位次|排名|名次)|分数[^,A-Z]{0,2}S/g,
    "",
  );
  return ASKS_RANK.test(asked) ? "rank" : "recommend";
}

function aboutMajors({ shape }: Evidence): Intent {
  if (
    count(shape, "M") > 1 &&
    ASKS_COMPARISON.test(shape) &&
    !ASKS_LIST.test(shape)
  )
    return "compare";
  if (ASKS_LINE.test(shape) && !ASKS_ADVICE.test(shape)) return "cutoff";
  if (/(什么|啥|哪些|哪个)专业|该?[学读](什么|啥)/.test(shape)) return "major";
  if (ASKS_ADVICE.test(shape) && !/推荐(吗|么|不|[学读报])/.test(shape))
    return "recommend";
  return ASKS_LIST.test(shape) ? "collegeList" : "major";
}

function aboutNothingNamed({ shape, knowledge }: Evidence): Intent {
  const asksMeaning = ASKS_MEANING.test(shape);
  const asksFigure = /多少|几分|多高|[PY]/.test(shape) && !asksMeaning;
  const asksAdvice = ASKS_ADVICE.test(shape);
  const namesAKind = /[PG]|公办|民办|师范|医学院|财经|省内/.test(shape);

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
    (asksFigure || /我.*过/.test(shape) || shape.length < 5) &&
    !/[超过压高低].*(能|怎么|咋)/.test(shape)
  ) {
    return "controlLine";
  }
  if (/^[PTY,的]+(录取)?分数线(是?多少)?$/.test(shape)) return "controlLine";
  const isAboutColleges =
    namesAKind ||
    /学校|大学|院校|高校|本科|专科|志愿|保底|冲|稳|我.*(分|能[上报])|^(有什么|有啥|求|帮我|给我)?推荐(一?下|几[个所])?$|^那?能[上报去](什么|啥|哪)/.test(
      shape,
    );
  if (
    asksAdvice &&
    isAboutColleges &&
    (knowledge !== "sure" ||
      /推荐|我|帮|P|(什么|啥|哪些)(学校|大学)/.test(shape))
  )
    return "recommend";
  if (
    ASKS_LIST.test(shape) &&
    namesAKind &&
    !asksMeaning &&
    !/还是|[和跟与].*哪个|志愿/.test(shape)
  )
    return "collegeList";
  if (
    /(我|孩子|[PT]).*(位次|排名|名次|排多少|排第几|一分一段)/.test(shape) &&
    !asksMeaning
  )
    return "rank";
  return knowledge === "sure" || IN_DOMAIN.test(shape) || knowledge === "maybe"
    ? "policy"
    : "offTopic";
}

/** What a whole sentence asks for. The names in it decide first, then its figures, then its wording. */
export function readIntent(evidence: Evidence): Intent {
  const { shape, hasList, knowledge } = evidence;
  if (shape.includes("C")) return aboutColleges(evidence);
  if (
    OTHER_TOPIC.test(shape) &&
    !IN_DOMAIN.test(shape.replace(/M(?!专业)/g, ""))
  )
    return "offTopic";
  if (hasFigure(shape)) return aboutTheCandidate(evidence);
  if (hasList && ABOUT_THE_LIST.test(shape) && !POLICY_TOPIC.test(shape))
    return "report";
  if (
    POLICY_TOPIC.test(shape) &&
    (knowledge !== "none" || !shape.includes("M"))
  )
    return "policy";
  return shape.includes("M")
    ? aboutMajors(evidence)
    : aboutNothingNamed(evidence);
}

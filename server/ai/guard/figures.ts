import { readNumeral } from "@/lib/assistant/understand/numerals";

import type { Kind } from "./fact";
import { type Span, spanOf } from "./plain";

/** "over" is 多, which reaches to the next round number; "above" and "below" stay close. */
type Hedge = "exact" | "about" | "over" | "above" | "below";

export interface Figure extends Span {
  /** NaN for a guess such as 五六百, which matches nothing. */
  value: number;
  /** Null when neither a unit nor a nearby word tells. */
  kind: Kind | null;
  hedge: Hedge;
  isInRange: boolean;
}

const DIGIT = "一二两三四五六七八九";
/** 一 also starts many words that are no number. */
const NOT_A_WORD = "(?!一[本般直定些样起批段带线])(?!二[本批段])";
const ARABIC = String.raw`\d+(?:\.\d+)?(?:(?:[万千百]|[wk](?![a-z]))(?:零?\d+[千百]?|${NOT_A_WORD}[${DIGIT}][千百]?)*)?`;
const CHINESE = `[${DIGIT}十](?:${NOT_A_WORD}[零〇幺${DIGIT}十百千万])*(?:点[零${DIGIT}]+万)?`;
const UNIT =
  "分(?![钟之数别析配类布流校院档])|个?(?:位次|名次)(?![是为约在:]?[\\d第前])|名(?![额校牌单])|位(?![于置次])|人(?![间寝民])|[美欧港]?元|块|%|个百分点|倍|成(?![绩为本功立])";
const NUMBER = new RegExp(
  `(?<sign>百分之|[¥$])?(?<numeral>${ARABIC}|${CHINESE})(?<more>[多余几来+]万?)?(?<unit>${UNIT})?`,
  "g",
);

const CUES: [Kind, RegExp][] = [
  ["rank", /位次线?|均值|两年平均|排名|名次|排位|排在|排到|rank/g],
  [
    "score",
    /分(?![别析配类布流校院之]|一段)|(?<!位次|热)线|成绩|考了|score|cut-?off/g,
  ],
  ["fee", /[学收宿]费|费用|预算|tuition/g],
];
const RIGHT_AFTER_CUE =
  /(?:位次|排名|名次|排位|排在|[省国]排?第|[省国]前|分数|[低均档取]分|(?<!热)线|成绩|学费)(?:是|为|约|大约|大概|在|达|:|全省|全国|第|前)*$/;

/** Things that are counted, in any number, and are neither score, rank nor fee. */
const COUNTED =
  /^(?:[所个家门项种条篇字亩天]|公里|学分|学时|小时|分钟|年|周年)/;
const COUNTED_IF_SMALL =
  /^[月日号次岁周点时档批轮组类本段科级志线星些般直定样起]/;
/** Elite programmes, and the helpline and emergency numbers. */
const NAMES = new Set([985, 211, 12356, 110, 120]);
const PER_CENT_IN: Record<string, number> = { 成: 10, 倍: 100 };
const RANGE = /^(?:[-~–—]+|到|至)$/;

function kindOfUnit(unit: string): Kind {
  if (/%|百分|成|倍/.test(unit)) return "share";
  if (/[元块¥$]/.test(unit)) return "fee";
  return unit === "分" ? "score" : "rank";
}

/** The kind that the nearest word gives, unless it closes a pair such as 最低分/位次. */
function kindOfCue(lead: string): Kind | null {
  const cues = CUES.flatMap(([kind, pattern]) =>
    [...lead.matchAll(pattern)].map((match) => ({ kind, ...spanOf(match) })),
  );
  const [nearest, earlier] = cues.sort((a, b) => b.end - a.end);
  if (!nearest) return null;
  const isPair =
    earlier &&
    /^[/和及与、(](?:最低)?$/.test(lead.slice(earlier.end, nearest.start));
  return isPair ? null : nearest.kind;
}

function hedgeOf(before: string, written: string, after: string): Hedge {
  if (/[多余几来+]/.test(written)) return "over";
  if (
    /^(?:出头|以上|开外|往上|以后|之后)/.test(after) ||
    /(?<!不)超过$/.test(before)
  )
    return "above";
  if (
    /^(?:以内|之内|以下|不到)/.test(after) ||
    /(?:不到|不足|不超过)$/.test(before)
  )
    return "below";
  const isAbout =
    /^(?:左右|上下|附近|前后|一带)/.test(after) ||
    /(?:约|近|大概|大致|差不多)[是为在有第排]*$/.test(before);
  return isAbout || /[万wk]/.test(written) ? "about" : "exact";
}

/** Small numbers in characters are mostly idiom: 十分重要, 一分一段, 一名考生, 一成不变. */
function isIdiom(
  numeral: string,
  unit: string,
  before: string,
  after: string,
): boolean {
  if (unit === "成" || unit === "倍") return numeral === "一";
  if (unit === "分")
    return (
      /^[一十]$/.test(numeral) && !/[高低差多少涨降超][出了]?$/.test(before)
    );
  // 放在第一位 is a place on the form.
  return (
    !/[第前]$/.test(before) ||
    /[放填][在到].$/.test(before) ||
    /^的?志愿/.test(after)
  );
}

/**
 * Every score, rank, fee and share in a plain sentence. Any other large number counts too, to be safe.
 * `text` is the sentence with its names and years masked.
 */
export function readFigures(text: string, sentence: string): Figure[] {
  const matches = [...text.matchAll(NUMBER)];
  const joinsNext = matches.map((match, index) =>
    RANGE.test(text.slice(spanOf(match).end, matches[index + 1]?.index ?? 0)),
  );

  return matches.flatMap((match, index): Figure[] => {
    const { start, end } = spanOf(match);
    const { sign, numeral = "", more = "" } = match.groups ?? {};
    // In 2到3万名左右, the second number lends its 万, its unit and its hedge to the first.
    const last = (joinsNext[index] && matches[index + 1]) || match;
    const unit = sign ?? match.groups?.unit ?? last.groups?.unit ?? "";
    const before = sentence.slice(0, start);
    const after = text.slice(spanOf(last).end);

    const read = readNumeral(numeral.replace("点", ".")) ?? NaN;
    const takesTenThousands =
      more.includes("万") ||
      (last !== match && last[0].includes("万") && read < 100);
    const value = takesTenThousands ? Math.round(read * 10_000) : read;
    const isSmall =
      value < 100 || (Number.isNaN(value) && !/[百千万\d]/.test(numeral));
    const isCued = RIGHT_AFTER_CUE.test(before);

    if (unit) {
      if (
        isSmall &&
        !sign &&
        !more &&
        !/\d/.test(numeral) &&
        !isCued &&
        isIdiom(numeral, unit, before, after)
      )
        return [];
    } else if (isSmall) {
      if (!isCued || COUNTED.test(after) || COUNTED_IF_SMALL.test(after))
        return [];
    } else if (
      !isCued &&
      (COUNTED.test(after) ||
        NAMES.has(value) ||
        /代码[是为:]?$/.test(before) ||
        numeral.startsWith("0"))
    ) {
      return [];
    }

    const previous = matches[index - 1];
    return [
      {
        start,
        end,
        value: value * (PER_CENT_IN[unit] ?? 1),
        kind: unit
          ? kindOfUnit(unit)
          : kindOfCue(before.slice(previous ? spanOf(previous).end : 0)),
        hedge: hedgeOf(
          before,
          match[0] + (takesTenThousands ? "万" : ""),
          after,
        ),
        isInRange: Boolean(joinsNext[index] || joinsNext[index - 1]),
      },
    ];
  });
}

/** The last place that a round number states: 100 for 23,600. */
function precisionOf(value: number): number {
  return 10 ** (/0*$/.exec(String(value))?.[0].length ?? 0);
}

/** How far a hedged line may be from the truth: five points, or a twentieth of a rank or fee. */
export function leewayOf(kind: Kind | null, actual: number): number {
  return kind === "score" || kind === "share" ? 5 : actual / 20;
}

/** Whether a figure is `actual`, or a fair rounding of it. */
export function states(
  { value, hedge }: Figure,
  actual: number,
  leeway: number,
): boolean {
  if (value === actual) return true;
  const excess = actual - value;
  if (hedge === "exact" || !(Math.abs(excess) < precisionOf(value)))
    return false;
  if (hedge === "over") return excess > 0;
  if (Math.abs(excess) > leeway) return false;
  return hedge === "about" || excess > 0 === (hedge === "above");
}

import { findProvince, PROVINCES } from "@/lib/admission/provinces";
import { readNumeral } from "@/lib/assistant/understand/numerals";

import type { Stream } from "./fact";
import { type Figure, readFigures } from "./figures";
import { type Names, PLANS, spotColleges, spotMajors } from "./names";
import { mask, type Span, spanOf } from "./plain";

export type Referent = "same" | "former" | "latter" | "several";

type Meaning =
  /** `ids` is empty for a college that the data does not know. */
  | { type: "college"; ids: string[] }
  | { type: "pronoun"; refersTo: Referent }
  | { type: "candidate" }
  | { type: "controlLine"; batch: RegExp }
  /** A word that makes a figure a college's, such as 分数线. */
  | { type: "line" }
  | { type: "wholeCollege" }
  /** `names` is empty for "its majors" at large. */
  | { type: "major"; names: string[] }
  | { type: "plan"; plan: string }
  | { type: "measure"; measure: "mean" | "notHeld" }
  | { type: "year"; year: number; isRelative: boolean }
  | { type: "anyYear" }
  | { type: "province"; code: string }
  | { type: "stream"; stream: Stream }
  | { type: "mark"; mark: string };

export type Mention = Span & Meaning;
export type Token = Mention | (Figure & { type: "figure" });

export interface Vocabulary extends Names {
  thisYear: number;
}

const BATCHES: [said: RegExp, batch: RegExp][] = [
  [/一本|一批|重本|重点/, /一批|特殊/],
  [/二本|二批/, /二批/],
  [/特/, /特殊/],
  [/专科|高职/, /专科/],
  [/一段/, /一段/],
  [/二段/, /二段/],
  [/本科/, /本科批|二批|一段|本科二段/],
];
const CONTROL_LINE =
  /(?:[一二重]本|本科[一二]?批?|专科批?|高职|特控|特招|特殊类型(?:招生)?|[一二]段|批次|省控)的?(?:录取)?(?:最低)?(?:控制)?(?:分数)?线|控制(?:分数)?线/g;

const YEARS_AGO: Record<string, number> = {
  明年: -1,
  今年: 0,
  去年: 1,
  上届: 1,
  上一届: 1,
  前年: 2,
};
const YEAR = new RegExp(
  [
    "[明今去前]年|上一?届",
    String.raw`(?<![\d.])(?:20\d\d|二[零〇][一二三][零〇一二三四五六七八九])(?:年度?|届|级|学年)`,
    String.raw`(?<![\d.]|[校学史近])(?:2\d|二[一二三四五六七八九])年(?![的]?历史|来)`,
    // With no 年 it is still a year, unless a word or a unit makes it a rank.
    String.raw`(?<![\d.]|(?:位次|排名|名次|学费|第)[是为约在:]*)20[123]\d(?![\d名元多余万]|位(?!次)|分(?!数|别)|左右)`,
  ].join("|"),
  "g",
);

const PROVINCE_NAMES = PROVINCES.map(({ name }) => name).join("|");
const STREAM = "理科|理工类?|物理[类组]?|文科|文史类?|历史[类组]?";
const ABOUT_ADMISSION = String.raw`的?(?:考生|招生|录取|最低|投档|分数|位次|高考|[一二]本|[本专]科[一二]?[批线]|[专院][业校]最低|[去今前]年|[是为:\d])`;
/** Where candidates come from, as opposed to where a college stands. */
const PROVINCE = new RegExp(
  `(?<!位于|地处|坐落[于在])(?:${PROVINCE_NAMES})(?=[省市]?(?:${STREAM}|综合|${ABOUT_ADMISSION}))`,
  "g",
);
const STREAM_SAID = new RegExp(
  `(?<!要求|选|和|、)(?:${STREAM})(?=${ABOUT_ADMISSION}|[,)])`,
  "g",
);

function readYear(written: string, thisYear: number): Meaning {
  const yearsAgo = YEARS_AGO[written];
  if (yearsAgo !== undefined)
    return { type: "year", year: thisYear - yearsAgo, isRelative: true };
  const number = readNumeral(written.replace(/[学年度届级]/g, "")) ?? NaN;
  return { type: "year", year: 2000 + (number % 100), isRelative: false };
}

type Reader = (text: string) => Mention[];

const reader =
  (
    pattern: RegExp,
    meaning: Meaning | ((written: string) => Meaning),
  ): Reader =>
  (text) =>
    [...text.matchAll(pattern)].map((match) => ({
      ...spanOf(match),
      ...(typeof meaning === "function" ? meaning(match[0]) : meaning),
    }));

/** Splits a plain sentence into its figures and the words that say whose they are, in order. */
export function readTokens(sentence: string, vocabulary: Vocabulary): Token[] {
  // Each reader sees only what those above it left: 河南大学 holds no province, and 一本线 no figure.
  const readers: Reader[] = [
    (text) =>
      spotColleges(text, vocabulary).map((found) => ({
        type: "college",
        ...found,
      })),
    reader(PROVINCE, (name) => ({
      type: "province",
      code: findProvince(name)?.code ?? "",
    })),
    reader(STREAM_SAID, (written) => ({
      type: "stream",
      stream: /[文史]/.test(written) ? "arts" : "science",
    })),
    reader(CONTROL_LINE, (written) => ({
      type: "controlLine",
      batch: BATCHES.find(([said]) => said.test(written))?.[1] ?? /./,
    })),
    reader(/参考位次|平均(?:最低|录取)?位次|位次均值|两年平均|均值/g, {
      type: "measure",
      measure: "mean",
    }),
    reader(
      /平均(?:录取)?分|均分|最高(?:录取)?(?:分|位次)|住宿费|生活费|就业率|保研率|深造率|考研率/g,
      { type: "measure", measure: "notHeld" },
    ),
    reader(YEAR, (written) => readYear(written, vocabulary.thisYear)),
    reader(/[往历]年|[两2几]年|近年|[前上另]一年/g, { type: "anyYear" }),

    ...PLANS.map(([plan, pattern]) => reader(pattern, { type: "plan", plan })),
    (text) =>
      spotMajors(text, vocabulary).map((found) => ({
        type: "major",
        ...found,
      })),
    reader(/(?:各|部分|多数|热门|冷门|有些|这些|其他|不同|的)专业(?!组)/g, {
      type: "major",
      names: [],
    }),
    reader(/前者/g, { type: "pronoun", refersTo: "former" }),
    reader(
      /[两二]者|两校|两所|它们|这几所|这些|[冲稳保][刺妥底]?的?(?:档|院校|学校)/g,
      { type: "pronoun", refersTo: "several" },
    ),
    reader(/后者/g, { type: "pronoun", refersTo: "latter" }),
    reader(/该校|这所(?:学校|大学|院校)?|它/g, {
      type: "pronoun",
      refersTo: "same",
    }),
    reader(/[学院全]校(?=的?(?:□|最低|投档|录取|分数|线|整体))|整体|校线/g, {
      type: "wholeCollege",
    }),
    reader(/[你您](?:的(?:最低|学费))?|孩子|(?:学费)?预算|成绩单/g, {
      type: "candidate",
    }),
    reader(
      /(?<![上在一二三路热])线|最低|录取[分位]|投档[分位]|调档|门槛|收分|学费|收费/g,
      { type: "line" },
    ),
    reader(/[,;()]/g, (mark) => ({ type: "mark", mark })),
  ];

  const tokens: Token[] = [];
  let unread = sentence;
  for (const read of readers) {
    const found = read(unread);
    tokens.push(...found);
    unread = mask(unread, found);
  }
  tokens.push(
    ...readFigures(unread, sentence).map((figure) => ({
      type: "figure" as const,
      ...figure,
    })),
  );
  return tokens.sort((a, b) => a.start - b.start);
}

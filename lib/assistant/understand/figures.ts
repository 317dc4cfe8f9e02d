import { MAX_RANK } from "@/lib/input/whole-number";

import { NUMERAL, readNumeral } from "./numerals";
import { around, joinPlain, type Placed, type Term, type Word } from "./words";

/** Hainan's scale. A larger number is no province's score. */
const HIGHEST_SCORE = 900;
const LOWEST_BARE_SCORE = 150;

const YEARS_AGO: Record<string, number> = {
  明年: -1,
  今年: 0,
  去年: 1,
  上一年: 1,
  前年: 2,
  大前年: 3,
};
const FIGURE = new RegExp(
  `(${Object.keys(YEARS_AGO).join("|")}|${NUMERAL.source})`,
);

const OTHER_UNIT =
  /^([个所门科岁度米克斤人天次号月日条种倍字%+]|cm|kg|公分|厘米|公斤|公里|小时|分钟|年)/;
const RANK_BEFORE =
  /(位次|排名|排位|名次|省排|市排|区排|位|排|第|前|全省|全市|全区)(是|为|在|到|大概|大约|约|才|只有|改成|换成|,)*$/;
const RANK_AFTER =
  /^(多|来|左右|出头)?(名(?![次单校额])|位(?!次|一体)|的(位次|排名|名次|排位))/;
const SCORE_BEFORE =
  /(考了?|考到|总分|分数|成绩|估分|模考?|裸分)(是|为|才|只有|大概|改成|换成|,)*$/;
const PART_SCORE_BEFORE =
  /(语文|数学|英语|外语|理综|文综|化学|生物|单科|听力|四级|六级|统考|联考|专业课|身高|视力)(成绩|卷面|考了?|只有?|才|就|是|要|不到|低于|,)*$/;
const DIFFERENCE_BEFORE =
  /(差|高|低|多|少|加|降|涨|超|过|线上?|线下|提高?)(了|出|个)?$/;
const ASKS_FOR_SCORE =
  /(多少|几|啥|什么)分|分数?(是|大概|要|有|为)*多少|(对应|换算|换|折合|折算)成?的?分/;

function classify(
  value: number,
  { text, before, after }: Placed,
  wordBefore: string,
  isMunicipal: boolean,
): Term | undefined {
  const hasPoints = /^(多|来|几)?分(?![数钟配])/.test(after);
  const isCalledRank =
    RANK_AFTER.test(after) || (RANK_BEFORE.test(before) && !hasPoints);

  const isPoints =
    value === 211 &&
    hasPoints &&
    /(考了?|T|只有|才),?$/.test(before) &&
    !/^分[最高低]/.test(after);
  if (
    (value === 985 || value === 211) &&
    !isPoints &&
    !RANK_AFTER.test(after) &&
    !/(位次|第)$/.test(before)
  ) {
    return { kind: "tag", tag: value === 985 ? "985" : "211" };
  }
  if (
    text === "92" &&
    !hasPoints &&
    !isCalledRank &&
    /(上|冲|个|的|报|读|末流?)$/.test(before)
  )
    return { kind: "tag", tag: "211" };

  const isYearWord = /^(年|届|级|高考)/.test(after);
  // 620 排名 2023 would ask nothing if 2023 were the rank.
  const datesTheQuestion =
    /^202[2-7]$/.test(text) &&
    /^(,\d{3}分?)?,?(是?多少)?$/.test(after) &&
    /S|\d/.test(before + after);
  if (
    /^(20\d\d|二[零〇]..)$/.test(text) &&
    value > 2009 &&
    value < 2036 &&
    (isYearWord || datesTheQuestion || !isCalledRank)
  ) {
    return { kind: "year", value };
  }
  const isBareYear =
    value > 21 &&
    value < 28 &&
    !isCalledRank &&
    !hasPoints &&
    !OTHER_UNIT.test(after) &&
    !/月$/.test(before);
  if (
    text.length === 2 &&
    value > 14 &&
    value < 36 &&
    !text.includes("十") &&
    (isYearWord || isBareYear)
  ) {
    return { kind: "year", value: 2000 + value };
  }

  if (/(学费|预算|一年|每年)[^,A-Z]{0,5}$/.test(before) && value >= 3000)
    return { kind: "fee", value };
  if (
    /^(多|来)?[元块]/.test(after) ||
    /(月薪|年薪|工资|花了?|收费|交|给|收)$/.test(before)
  )
    return undefined;
  if (
    OTHER_UNIT.test(after.replace(/^人大|^天[大津]/, "")) ||
    before.endsWith("+")
  )
    return undefined;

  // 第一志愿, 前两年 and 排一下 count nobody.
  const isSmallWord =
    value < 100 &&
    !RANK_AFTER.test(after) &&
    !/(位次|排名|省排|全省|全市)[第前]?$/.test(before);
  if (
    isCalledRank ||
    (value > HIGHEST_SCORE && !hasPoints && !SCORE_BEFORE.test(before))
  ) {
    const isIdiom =
      (text === "一" && !before.endsWith("第")) ||
      isSmallWord ||
      /^[般样下定直点些起本]/.test(after.slice(0, value < 10 ? 1 : 0));
    const isOtherRanking =
      /(全国|中国|世界|年级|班里?|班级|全校|学校|qs|软科)(排名|排)?[第前]?$/.test(
        before,
      );
    // A place in the city is one in the province only where the city is one.
    const isLocalRanking =
      /(全[市县]|[市县]里?(?=排))(排名|排)?[第前]?$/.test(before) &&
      !isMunicipal;
    const isDifference = /比[^,]*(高|低|多|少|差|靠前|靠后)了?$/.test(before);
    return isIdiom ||
      isOtherRanking ||
      isLocalRanking ||
      isDifference ||
      value < 1 ||
      value > MAX_RANK
      ? undefined
      : { kind: "rank", value: Math.round(value) };
  }

  if (value <= 300 && PART_SCORE_BEFORE.test(wordBefore)) return undefined;
  if (
    /[四六]级[^,]{0,3}$/.test(before) ||
    (value <= 100 && /(物理|历史)(才|考了|只有)?$/.test(wordBefore))
  )
    return undefined;
  if (value < LOWEST_BARE_SCORE && DIFFERENCE_BEFORE.test(before))
    return undefined;
  // 550位次 asks for a rank, unless a score is what is asked for or has been given.
  if (
    /^(位次|名次|排名|排位)/.test(after) &&
    (ASKS_FOR_SCORE.test(after) ||
      before.includes("S") ||
      /^..,?(能|可以|报|想)/.test(after))
  ) {
    return { kind: "rank", value };
  }
  const isScore =
    value >= LOWEST_BARE_SCORE ||
    (value >= 60 && (hasPoints || SCORE_BEFORE.test(before)));
  return isScore ? { kind: "score", value: Math.floor(value) } : undefined;
}

/** Parts figures that were typed with nothing between them: 600一本, 五百八二本. */
function splitFigures(text: string): string[] {
  return text
    .split(/([一二三两][本批段模志]|一分一[段档]|一[般样下定直点些起])/)
    .flatMap((part, index) => (index % 2 === 1 ? [part] : part.split(FIGURE)))
    .flatMap(
      (part) =>
        /^(\d{3,})([一二两三四五六七八九十].*)$/.exec(part)?.slice(1) ?? [part],
    );
}

/** Finds the scores, ranks, years, fees and elite tags in the plain words. Other numbers stay plain. */
export function markFigures(words: readonly Word[], today: Date): Word[] {
  const marked = words
    .flatMap((word): Word[] =>
      word.term ? [word] : splitFigures(word.text).map((text) => ({ text })),
    )
    .filter(({ text }) => text !== "");

  const isMunicipal = words.some(({ text }) =>
    /^(北京|上海|天津|重庆)市?$/.test(text),
  );
  let textBefore = "";
  marked.forEach((word, index) => {
    const yearsAgo = word.text.endsWith("年")
      ? YEARS_AGO[word.text]
      : undefined;
    const value = word.term ? undefined : readNumeral(word.text);
    if (yearsAgo !== undefined)
      word.term = { kind: "year", value: today.getFullYear() - yearsAgo };
    else if (value !== undefined)
      word.term = classify(
        value,
        around(marked, index),
        textBefore,
        isMunicipal,
      );
    textBefore += word.text;
  });
  return joinPlain(marked);
}

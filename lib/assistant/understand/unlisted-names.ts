import { isInOrder } from "@/lib/search/abbreviation";
import { nameKey } from "@/lib/search/name-key";

import { fieldTerm, type Lexicon } from "./lexicon";
import { around, joinPlain, type Term, type Word } from "./words";

/** Where a name may end: on the usual last word, or just before something that is asked of a college. */
const NAME_END =
  /大学|学院|专科学校|职[院大]|[医师电]专|.(?=,?(?:的?(?:多少分|分数|录取|投档|最低|怎么样|咋样|好不好|好吗|稳[吗不]|有戏|有希望|是公办)|在..(?:多少|的|录|要)))|[大院专职工医师](?=[,吗么和跟]|还是|$)/g;
const FULL_ENDING = /(大学|学院|专科学校)$/;
const LONGEST_NAME = 16;
/** Few real questions hold more names than this, and each guess reads the whole list. */
const MOST_GUESSES = 6;

/** Characters that end a clause or begin a description, and that no college's name runs across. */
const OUTSIDE_A_NAME =
  /.*(?:[^\u4e00-\u9fff]|[的了吗呢吧啊么啥哪些个所我你他她娃想要能考报读念去进到在是有没不把给被跟与或比问说选填冲稳这那好差坏点过等就也都还再才从对看查找后前]|保(?![定山险])|上(?![海饶])|和(?!田)|一下|介绍下?|请|推荐|了解|关于|觉得|知道|喜欢|[理文]科|物理类?|历史类?|[分名])/;

/** Words that describe a kind of college: 师范类大学 names none. */
const DESCRIPTION =
  /(重点|名牌|一流|普通|本科|专科|大专|高职|[一二三]本|公办|民办|独立|省内|省外|本省|外省|本地|外地|内地|国内|国外|全国|中国|综合|野鸡|虚假|正规|合作|合办|双非|末流|顶尖|知名|理想|目标|很多|多少|其他|一般|部属|省属|二级|周边|附近|地区|港澳|香港|澳门|考试院|母体|[类性型])$|^(师范|医科?|理工|工科|财经|政法|农业|职业|技术|职业技术|艺术|体育|警察|警官|军医|公安|军事|民族|音乐|美术|中医药?|外国语|开放|成人|交通|科技|电力|邮电)$/;

/** Each word with where it starts and ends. */
function locate(words: readonly Word[]) {
  let end = 0;
  return words.map((word) => ({
    ...word,
    start: end,
    end: (end += word.text.length),
  }));
}

function guessCollege(
  name: string,
  { colleges, collegeSearch, lookUp }: Lexicon,
): Term | undefined {
  const stem = name.replace(FULL_ENDING, "");
  const isFull = stem !== name;
  if (
    name.length < 3 ||
    stem.length < 2 ||
    name.endsWith("医院") ||
    DESCRIPTION.test(stem) ||
    (lookUp(stem) !== undefined && lookUp(stem)?.kind !== "college")
  )
    return undefined;

  const meant = isFull ? collegeSearch.resolve(name) : [];
  if (meant.length > 0) return { kind: "college", options: meant };
  // 黄河水院 keeps a character of each word, and 郑州铁路 drops the end.
  const isClipped = /[大院专职工医师]$/.test(name);
  const fitting = colleges.filter(
    (college) =>
      college.parentId === null &&
      (isFull || isClipped
        ? college.name[0] === name[0] &&
          isInOrder(name, college.name.replace("大学", "大学院"))
        : college.name.startsWith(name)),
  );
  if (!isFull)
    return fitting.length > 0 && fitting.length <= 4
      ? { kind: "college", options: fitting, isLoose: true }
      : undefined;
  // A whole name that is nearly a real one may be a sham college trading on it, so it is never assumed.
  return {
    kind: "college",
    options: (fitting.length > 0 ? fitting : collegeSearch.search(name)).slice(
      0,
      3,
    ),
    isGuess: true,
  };
}

/** Replaces the text from `start` to `end` with one term. Terms that it cuts through become plain. */
function overwrite(
  words: readonly Word[],
  start: number,
  end: number,
  term: Term,
): Word[] {
  const text = words.map((word) => word.text).join("");
  const located = locate(words);
  return [
    ...located
      .filter((word) => word.start < start)
      .map((word) =>
        word.end <= start ? word : { text: text.slice(word.start, start) },
      ),
    { text: text.slice(start, end), term },
    ...located
      .filter((word) => word.end > end)
      .map((word) =>
        word.start >= end ? word : { text: text.slice(end, word.end) },
      ),
  ];
}

function markAcronyms(
  word: Word,
  { collegeSearch, majorSearch }: Lexicon,
): Word[] {
  return word.text.split(/([a-z]{2,})/).map((text, index, parts): Word => {
    if (index % 2 === 0 || text.length > 24 || parts.length > 2 * MOST_GUESSES)
      return { text };
    const options = collegeSearch.resolve(text);
    if (options.length > 0) return { text, term: { kind: "college", options } };
    const majors = majorSearch.resolve(text);
    const isMajor =
      majors.length > 0 &&
      new RegExp(
        `[学读]${text}|${text}(专业|方向|就业|和|还是|哪个|多少分)|^的?${text},`,
      ).test(word.text);
    return isMajor ? { text, term: fieldTerm(text, majors) } : { text };
  });
}

/** The second name in 山大威海和本部 and in 华电北京和保定 is a campus of the first. */
function markCampuses(
  words: readonly Word[],
  { colleges, collegeSearch }: Lexicon,
): Word[] {
  const [first] = words.flatMap(({ term }) =>
    term?.kind === "college" ? term.options : [],
  );
  const parent = first?.parentId
    ? colleges.find(({ id }) => id === first.parentId)
    : first;
  if (!parent) return [...words];
  const parted = words.flatMap((word): Word[] =>
    word.term ? [word] : word.text.split(/(本部)/).map((text) => ({ text })),
  );
  return parted.map((word, index) => {
    if (
      !/C(本部|校区)?(和|跟|与|还是|比|vs)$/.test(
        around(parted, index).before,
      ) ||
      word.text === ""
    )
      return word;
    const options =
      word.text === "本部"
        ? [parent]
        : collegeSearch.names.get(
            nameKey(parent.name.replace(/（.*/, "") + word.text),
          );
    return options
      ? { text: word.text, term: { kind: "college", options } }
      : word;
  });
}

/**
 * Finds names that the dictionary lacks: acronyms, loose abbreviations, slips (武汉理公大学), and colleges that
 * do not exist. A whole name is judged as one, so 华北电力大学某某学院 never passes for its famous first half.
 */
export function markUnlistedNames(
  words: readonly Word[],
  lexicon: Lexicon,
): Word[] {
  const text = words.map((word) => word.text).join("");
  const isPlace = (part: string) => lexicon.lookUp(part)?.kind === "place";
  let marked = [...words];
  for (const { 0: ending, index } of [...text.matchAll(NAME_END)].slice(
    0,
    MOST_GUESSES,
  )) {
    const end = index + ending.length;
    const after = text.slice(end);
    const last = locate(marked).find((word) => word.end >= end);
    const first = locate(marked).find((word) => word.end > index);
    // In 武大学计算机, 学 is a verb; in 哈佛大学, 佛大 is no college.
    const endsOnVerb =
      first?.term?.kind === "college" &&
      !/^(,|$|的|在|是|怎|咋|好|多少|分|录)/.test(after);
    if (last?.term || endsOnVerb || /^([生城里]|期间|毕业)/.test(after))
      continue;

    const run =
      text
        .slice(Math.max(0, end - LONGEST_NAME), index)
        .replace(OUTSIDE_A_NAME, "") + ending;
    // 湖北武汉理公大学 starts with the candidate's province.
    const name =
      run.length > 5 && isPlace(run.slice(0, 2)) && isPlace(run.slice(2, 4))
        ? run.slice(2)
        : run;
    const term = guessCollege(name, lexicon);
    const looksNamed =
      isPlace(name.slice(0, 2)) ||
      name.startsWith("中国") ||
      /^(,|$|在|是|怎么[样申]|咋样|好|多少分|的?分数|录取[线分])/.test(after);
    if (term?.kind === "college" && (!term.isGuess || looksNamed))
      marked = overwrite(marked, end - name.length, end, term);
  }
  return joinPlain(
    markCampuses(marked, lexicon).flatMap((word) =>
      word.term ? [word] : markAcronyms(word, lexicon),
    ),
  );
}

import { fieldTerm, type Lexicon } from "./lexicon";
import { joinPlain, type Term, type Word } from "./words";

const ENDING = /大学|学院|专科学校|职院|职大|医专|师专|电专/g;
const LONGEST_NAME = 16;

/** Characters that end a clause or begin a description, and that no college's name runs across. */
const OUTSIDE_A_NAME =
  /.*(?:[^\u4e00-\u9fff]|[的了吗呢吧啊么啥哪些个所我你他她娃想要能考报读念去进到在是有没不把给被跟与或比问说选填冲保稳这那好差坏点过等就也都还再才从对看查找]|上(?!海)|和(?!田)|一下|介绍下?|请|推荐|了解|关于|觉得|知道|喜欢|[理文]科|物理类?|历史类?|[分名])/;

/** Words that describe a kind of college: 师范类大学 names none. */
const DESCRIPTION =
  /(重点|名牌|一流|普通|本科|专科|[一二三]本|公办|民办|独立|省内|省外|本省|外省|本地|外地|国内|国外|全国|中国|综合|野鸡|虚假|正规|合作|合办|双非|末流|顶尖|知名|理想|目标|很多|多少|其他|别的|一般|部属|省属|二级|周边|附近|地区|港澳|香港|澳门|[类性型])$|^(师范|医科?|理工|工科|财经|政法|农业|职业|技术|职业技术|艺术|体育|警察|警官|军医|公安|军事|民族|商|法|文|工|音乐|美术|中医药?|外国语|开放|成人|交通|科技|电力|邮电)$/;

function guessCollege(
  name: string,
  stem: string,
  lexicon: Lexicon,
): Term | undefined {
  const { collegeSearch, lookUp } = lexicon;
  if (
    stem.length < 2 ||
    DESCRIPTION.test(stem) ||
    (lookUp(stem) && /大学$/.test(name) && lookUp(stem)?.kind !== "college")
  ) {
    return undefined;
  }
  const meant = collegeSearch.resolve(name);
  const options =
    meant.length > 0 ? meant : collegeSearch.search(name).slice(0, 3);
  return { kind: "college", options, isGuess: meant.length === 0 };
}

/** Replaces the text from `start` to `end` with one term. Terms that it cuts through become plain. */
function overwrite(
  words: readonly Word[],
  start: number,
  end: number,
  term: Term,
): Word[] {
  const text = words.map((word) => word.text).join("");
  const head: Word[] = [];
  const tail: Word[] = [];
  let from = 0;
  for (const word of words) {
    const to = from + word.text.length;
    if (from < start)
      head.push(to <= start ? word : { text: text.slice(from, start) });
    if (to > end) tail.push(from >= end ? word : { text: text.slice(end, to) });
    from = to;
  }
  return [...head, { text: text.slice(start, end), term }, ...tail];
}

/** Where the last college that ends by `position` ends. */
function collegeEndBy(words: readonly Word[], position: number): number {
  let end = 0;
  let lastEnd = 0;
  for (const { text, term } of words) {
    const start = end;
    end += text.length;
    if (term?.kind === "college" && start < position) lastEnd = end;
  }
  return lastEnd;
}

function markAcronyms(
  word: Word,
  { collegeSearch, majorSearch }: Lexicon,
): Word[] {
  return word.text.split(/([a-z]{2,})/).map((text, index): Word => {
    if (index % 2 === 0 || text.length > 24) return { text };
    const options = collegeSearch.resolve(text);
    if (options.length > 0) return { text, term: { kind: "college", options } };
    const majors = majorSearch.resolve(text);
    const isMajor =
      majors.length > 0 &&
      new RegExp(
        `[学读]${text}|${text}(专业|方向|就业|和|还是|哪个)|^的?${text}.`,
      ).test(word.text);
    return isMajor ? { text, term: fieldTerm(text, majors) } : { text };
  });
}

/**
 * Finds names that the dictionary lacks: acronyms, slips (武汉理公大学), and colleges that do not exist.
 * A whole name is judged as one, so 华北电力大学某某学院 never passes for its famous first half.
 */
export function markUnlistedNames(
  words: readonly Word[],
  lexicon: Lexicon,
): Word[] {
  const text = words.map((word) => word.text).join("");
  let marked = [...words];
  // Few real questions hold more than a handful of names, and each guess reads the whole list.
  for (const ending of [...text.matchAll(ENDING)].slice(0, 6)) {
    const end = ending.index + ending[0].length;
    if (
      collegeEndBy(marked, end) > ending.index ||
      /^[生城里]|^期间|^毕业/.test(text.slice(end))
    )
      continue;
    const run = text
      .slice(Math.max(0, end - LONGEST_NAME), ending.index)
      .replace(OUTSIDE_A_NAME, "");
    // 湖北武汉理公大学 starts with the candidate's province.
    const isPlace = (part: string) => lexicon.lookUp(part)?.kind === "place";
    const stem =
      run.length > 4 && isPlace(run.slice(0, 2)) && isPlace(run.slice(2, 4))
        ? run.slice(2)
        : run;
    const term = guessCollege(stem + ending[0], stem, lexicon);
    if (term) marked = overwrite(marked, ending.index - stem.length, end, term);
  }
  return joinPlain(
    marked.flatMap((word) =>
      word.term ? [word] : markAcronyms(word, lexicon),
    ),
  );
}

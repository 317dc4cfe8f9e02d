import type { Lexicon } from "./lexicon";
import { YIELDING_NAME } from "./vocabulary";
import { joinPlain, type Term, type Word } from "./words";

const LONGEST_WORD = 24;

/** Readings that the dictionary allows and the neighbouring characters rule out. */
function isMisread(
  word: string,
  term: Term | null,
  before: string,
  after: string,
): boolean {
  if (term?.kind === "field") {
    // 河南物理学计算机 is a track and a verb; in 大学医学院 and 数学法则 nobody studies anything.
    const isTrackThenVerb =
      /^(物理|历史)学$/.test(word) &&
      /^([校生费医啥]|什么|计算机|电|法|师范|金融|会计)/.test(after);
    return (
      isTrackThenVerb || (word.startsWith("学") && /[数化入升留]$/.test(before))
    );
  }
  if (term?.kind !== "college") return false;
  // In 能上交大, 上 is the verb.
  if (
    /^上[^海]/.test(word) &&
    /(能|想|可以|不|得|没|难|敢|打算|希望)$/.test(before)
  )
    return true;
  // 河南理工类 and 江苏师范院校 describe colleges without naming one.
  const isContraction = word.length > 3 && !/(大学?|院|校区?)$/.test(word);
  return (
    isContraction &&
    /^(类|科(?!技)|生(?!物|活)|的?(院校|学校|大学)|方面)/.test(after)
  );
}

/** Longer words win. Between words of one length, a name beats an ordinary word unless it is known to yield. */
function weigh(word: string, term: Term | null): number {
  const yields =
    term?.kind === "college" && word.length <= 3 && YIELDING_NAME.test(word);
  const tieBreak =
    term === null ? 0.1 : yields ? 0 : term.kind === "college" ? 0.2 : 0.3;
  return word.length ** 2 + tieBreak;
}

/** Cuts cleaned text into the heaviest run of words, so that 河南理科 holds no 南理 and 能上大连理工 no 上大. */
export function segment(text: string, lexicon: Lexicon): Word[] {
  // The best reading of the text from each position on.
  const best: { weight: number; word: Word }[] = [];
  const weightFrom = (position: number) => best[position]?.weight ?? 0;

  for (let start = text.length - 1; start >= 0; start -= 1) {
    let reading = {
      weight: weightFrom(start + 1),
      word: { text: text.charAt(start) } as Word,
    };
    for (
      let end = start + 2;
      end <= Math.min(text.length, start + LONGEST_WORD);
      end += 1
    ) {
      const word = text.slice(start, end);
      const term = lexicon.lookUp(word);
      if (
        term === undefined ||
        isMisread(word, term, text.slice(0, start), text.slice(end))
      )
        continue;
      const weight = weigh(word, term) + weightFrom(end);
      if (weight >= reading.weight)
        reading = { weight, word: { text: word, term: term ?? undefined } };
    }
    best[start] = reading;
  }

  const words: Word[] = [];
  for (let position = 0, next = best[0]; next; next = best[position]) {
    words.push(next.word);
    position += next.word.text.length;
  }
  return joinPlain(words);
}

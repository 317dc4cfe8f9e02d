import type { Lexicon } from "@/lib/assistant/understand/lexicon";
import { segment } from "@/lib/assistant/understand/segment";
import type { Term } from "@/lib/assistant/understand/words";

import { mask, type Span, spanOf } from "./plain";

export interface Names {
  lexicon: Lexicon;
  /** The majors that the facts speak of. A college's own names for them are not all in the catalogue. */
  heldMajors: ReadonlySet<string>;
}

/** Ways in whose lines are often far from the ordinary one, and must not pass for it. */
export const PLANS: [name: string, pattern: RegExp][] = [
  ["joint", /(?<!不含|非)中外合[作办](?:办学)?|合作办学/g],
  ["special", /(?:国家|地方|高校)专项|专项计划/g],
  ["early", /提前批/g],
  ["other", /预科|定向|民族[班类]|强基|高收费|单列|存疑/g],
];

export function planIn(text: string): string | undefined {
  return PLANS.find(([, pattern]) => text.search(pattern) >= 0)?.[0];
}

const SCHOOL_SUBJECT =
  /^(?:语文|数学|英语|外语|物理|化学|生物|历史|地理|政治)$/;

/** The assistant's own reading of a text, with each term's place in it. Brackets within a name do not count. */
function findTerms(
  text: string,
  { lexicon, heldMajors }: Names,
): (Span & { word: string; term: Term })[] {
  const places = [...text.matchAll(/[^()]/g)].map(({ index }) => index);
  const lookUp: Lexicon["lookUp"] = (word) =>
    heldMajors.has(word)
      ? { kind: "field", field: { name: word, codes: [] } }
      : lexicon.lookUp(word);

  let read = 0;
  return segment(text.replace(/[()]/g, ""), { ...lexicon, lookUp }).flatMap(
    ({ text: word, term }) => {
      const start = places[read] ?? 0;
      read += word.length;
      const end = (places[read - 1] ?? 0) + 1;
      const closesBracket =
        text.slice(start, end).includes("(") && text[end] === ")";
      return term
        ? [{ start, end: closesBracket ? end + 1 : end, word, term }]
        : [];
    },
  );
}

/** A college, campus or short name that no dictionary holds. Figures after it can match nothing. */
const UNKNOWN_COLLEGE = new RegExp(
  String.raw`(?<![所的类等些性点办本流通读上个家该各他好选考进在是和或与\d,;、]|^)(?:大[学學]|学院|學院)(?![生期四排])|(?<=□[^,;在有的主]{0,5})(?:分校|校区)` +
    String.raw`|(?<=^|[,;而])\p{Script=Han}{1,3}(?<![很较不最更太偏加扩])大(?=在|20|[去今]年|的?(?:最低|分数|录取|投档))`,
  "gu",
);

export function spotColleges(
  text: string,
  names: Names,
): (Span & { ids: string[] })[] {
  const known = findTerms(text, names).flatMap(({ start, end, term }) => {
    const colleges =
      term.kind === "college"
        ? term.options
        : term.kind === "group"
          ? term.members
          : undefined;
    return colleges ? [{ start, end, ids: colleges.map(({ id }) => id) }] : [];
  });
  const unknown = [...mask(text, known).matchAll(UNKNOWN_COLLEGE)].map(
    (match) => ({ ...spanOf(match), ids: [] }),
  );
  return [...known, ...unknown];
}

export function spotMajors(
  text: string,
  names: Names,
): (Span & { names: string[] })[] {
  return findTerms(text, names).flatMap(({ start, end, word, term }) => {
    const isSubject =
      SCHOOL_SUBJECT.test(word) &&
      !/^(?:专业|类|系)/.test(text.slice(end)) &&
      !names.heldMajors.has(word);
    return term.kind === "field" && !isSubject
      ? [{ start, end, names: [word, term.field.name] }]
      : [];
  });
}

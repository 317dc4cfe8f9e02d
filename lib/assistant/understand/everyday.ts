import { EVERYDAY_MAJOR } from "./vocabulary";
import { around, joinPlain, type Placed, type Term, type Word } from "./words";

const FIRST_CHOICES: Record<string, Term> = {
  物理: { kind: "track", track: "physics" },
  历史: { kind: "track", track: "history" },
};

/** A college that is named only to be left out: 除了武大华科, 不是问郑大. */
const SHUNNED =
  /(除了|不想[去上报读]|不考虑|(^|[^要])不要|(^|[^去])不去|不是问|X[和跟]?)$/;

const NAMES_A_MAJOR =
  /^(专业(?!组)|系|科学|师范|这个专业|就业|毕业|出来|前景|好就业|好找工作|考研)/;

function readFirstChoice(
  { text, before, after }: Placed,
  major: Term,
): Term | undefined {
  const hasTrackAlready = before.includes("T");
  if (NAMES_A_MAJOR.test(after) || /(想学|想读|喜欢|大学学|C学)$/.test(before))
    return major;
  if (hasTrackAlready && /(C的?|学|读)$/.test(before)) return major;
  // 武大历史分数线 asks for past lines.
  const meansPast =
    text === "历史" &&
    /^(分数|录取|数据|位次|最低|投档|上|悠久|记录)/.test(after) &&
    !/P,?$/.test(before);
  return meansPast || /(没选?|不选|未选|没有)$/.test(before)
    ? undefined
    : FIRST_CHOICES[text];
}

function isMajorHere({ text, before, after }: Placed): boolean {
  if (NAMES_A_MAJOR.test(after)) return true;
  // 报郑大保险吗 asks whether it is safe.
  if (/保险|档案|机制|社保/.test(text)) return /[想要去]学$/.test(before);
  if (
    /^(不好|不行|很?差|一般|成绩|单科|才|考了|只有|要求|条件|困难|压力|发达|\d)/.test(
      after,
    )
  )
    return false;
  const isSubject = /^(化学|生物|地理|数学|英语|日语|俄语)$/.test(text);
  if (
    /(C,?(的|在P的?|P)?|想学|想读|喜欢|M(和|跟|与|还是|或者?|vs))$/.test(before)
  )
    return true;
  if (
    /^((和|跟|与|还是|或者?|vs)M|(是?学|干)(什么|啥)|怎么样|咋样|是天坑)/.test(
      after,
    )
  )
    return true;
  return (
    /[学读报]$/.test(before) &&
    !(isSubject && /(要|没|不用|得)学$/.test(before))
  );
}

/** Settles words with two meanings: 物理 is a track or a major, 档案 a major or a file, 理工类 a track or a kind of college. */
export function settleEverydayWords(words: readonly Word[]): Word[] {
  const settled = words.map((word) => ({ ...word }));
  settled.forEach((word, index) => {
    const { text, term } = word;
    if (
      term?.kind === "college" &&
      SHUNNED.test(around(settled, index).before)
    ) {
      word.term = { kind: "shunned", colleges: term.options };
    } else if (term?.kind === "track" && text.startsWith("理工")) {
      const { before, after } = around(settled, index);
      if (/^的?(大学|院校|学校|高校|G|强)/.test(after) || before.includes("T"))
        word.term = undefined;
    } else if (term?.kind === "field" && EVERYDAY_MAJOR.test(text)) {
      const placed = around(settled, index);
      if (text in FIRST_CHOICES) word.term = readFirstChoice(placed, term);
      else if (
        !isMajorHere(placed) &&
        !/^那?M呢$/.test(`${placed.before}M${placed.after}`)
      )
        word.term = undefined;
    }
  });
  return joinPlain(settled);
}

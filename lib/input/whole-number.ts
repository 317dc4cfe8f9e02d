import { tidy } from "./tidy";

export type NumberFault =
  "empty" | "notANumber" | "fraction" | "grouping" | "outOfRange";

export type TypedNumber =
  | { value: number; fault?: undefined }
  | { value?: undefined; fault: NumberFault };

const LONGEST = 32;

/** "2.3万", "2万3" and "2万3千" are 23,000; "2万3638" is 23,638. "2万36" could be either, so it is neither. */
function readTenThousands(text: string): number | undefined {
  const decimal = /^(\d+(?:\.\d{1,4})?)[万w]$/i.exec(text);
  if (decimal) return Math.round(Number(decimal[1]) * 10_000);
  const spoken = /^(\d+)[万w](?:(\d)千?|(\d{4})|零(\d{1,3}))$/i.exec(text);
  if (!spoken) return undefined;
  const [, head, thousands, rest, smallRest] = spoken;
  return (
    Number(head) * 10_000 +
    (thousands ? Number(thousands) * 1000 : Number(rest ?? smallRest))
  );
}

function readWholeNumber(
  text: string,
  words: RegExp,
  min: number,
  max: number,
): TypedNumber {
  const typed = tidy(text);
  if (typed === "") return { fault: "empty" };
  if (typed.length > LONGEST) return { fault: "notANumber" };

  const figure = typed.replace(words, "").replace("。", ".");
  const isPlain = /^-?\d[\d,]*(\.\d*)?$/.test(figure);
  if (
    isPlain &&
    figure.includes(",") &&
    !/^-?\d{1,3}(,\d{3})+(\.\d*)?$/.test(figure)
  ) {
    return { fault: "grouping" };
  }

  const value = isPlain
    ? Number(figure.replaceAll(",", ""))
    : readTenThousands(figure);
  if (value === undefined) return { fault: "notANumber" };
  if (figure.startsWith("-") || value < min || value > max)
    return { fault: "outOfRange" };
  // "23.000" may be 23 or 23,000.
  const isWhole = Number.isInteger(value) && !figure.endsWith(".000");
  return isWhole ? { value } : { fault: "fraction" };
}

/** A score as people type it: "600", "６００", " 600 分". */
export function readScore(text: string, maxScore: number): TypedNumber {
  return readWholeNumber(text, /^(总分|分数):?|分$/g, 0, maxScore);
}

/** Above the number of candidates in any province. */
export const MAX_RANK = 1_500_000;

/** A rank as people type it: "23,638", "第23638名", "2万3". */
export function readRank(text: string): TypedNumber {
  return readWholeNumber(
    text,
    /^(全省)?(位次|排名|名次)?:?第?|(位次|名|位)$/g,
    1,
    MAX_RANK,
  );
}

const DIGITS: Record<string, string> = {
  零: "0", 〇: "0", 一: "1", 幺: "1", 二: "2", 两: "2", 三: "3", 四: "4", 五: "5", 六: "6", 七: "7", 八: "8", 九: "9",
}; // prettier-ignore

const UNITS: Record<string, number> = {
  十: 10,
  百: 100,
  千: 1000,
  k: 1000,
  万: 10_000,
  w: 10_000,
};

/** A run of text that may be one number, in digits, characters or both. */
export const NUMERAL =
  /[\d一幺二两三四五六七八九十](?:[\d零〇一幺二两三四五六七八九十百千万]|[wk](?![a-z])|\.(?=\d))*/g;

/**
 * Reads a number as it is spoken or typed: 五百八 is 580, 五百零八 508, 2万3 and 2.3w 23,000, 六零一 601.
 * Guesses such as 五六百 are no number.
 */
export function readNumeral(text: string): number | undefined {
  if (/[一二两三四五六七八九]{2}[十百千万]/.test(text)) return undefined;
  const written = text.replace(
    /[零〇一幺二两三四五六七八九]/g,
    (digit) => DIGITS[digit] ?? digit,
  );
  if (
    !/^(?:\d+(?:\.\d+)?|十)/.test(written) ||
    /[^\d.十百千万wk]/.test(written)
  )
    return undefined;

  let tenThousands = 0;
  let rest = 0;
  let lastUnit = Infinity;
  for (const [part, digits = "", unitName = ""] of written.matchAll(
    /([\d.]*)([十百千万wk]?)/g,
  )) {
    if (part === "") continue;
    const unit = UNITS[unitName];
    if (unit === 10_000) {
      if (tenThousands > 0) return undefined;
      tenThousands = (rest + Number(digits)) * unit;
      rest = 0;
    } else if (unit) {
      if (unit >= lastUnit) return undefined;
      rest += Number(digits || 1) * unit;
    } else {
      // A lone last digit counts in the next unit down, unless a zero comes before it.
      const isClipped = digits.length === 1 && lastUnit !== Infinity;
      rest += Number(digits) * (isClipped ? lastUnit / 10 : 1);
    }
    lastUnit = unit ?? lastUnit;
  }
  const value = Number((tenThousands + rest).toFixed(4));
  return Number.isFinite(value) ? value : undefined;
}

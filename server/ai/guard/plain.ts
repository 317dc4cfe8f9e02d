const FORMAL = "壹贰叁肆伍陆柒捌玖拾佰仟萬兩";
const EVERYDAY = "一二三四五六七八九十百千万两";

/** A sentence as its reader takes it in: no emphasis marks, spaces, digit grouping or variant forms. */
export function toPlain(sentence: string): string {
  return (
    sentence
      .replace(/[*_`\p{Cf}]|~~/gu, "")
      .replace(/^\s*(?:[-+#>]+|\d{1,2}[.)]\s|\d{1,2}、)/, "")
      // Before NFKC, which would turn the Chinese comma of "589，601" into this one.
      .replace(/(?<![\d,])\d{1,3}(?:,\d{3})+(?!\d)/g, (grouped) =>
        grouped.replaceAll(",", ""),
      )
      .normalize("NFKC")
      .toLowerCase()
      .replace(/五五开|对半开|一半一半/g, "50%")
      .replace(/(?<!\d)\s+|\s+(?!\d)/g, "")
      .replace(
        new RegExp(`[零${FORMAL}]{2,}|[${FORMAL}](?=[万千百])|[萬兩]`, "g"),
        (run) =>
          [...run]
            .map((digit) => EVERYDAY[FORMAL.indexOf(digit)] ?? digit)
            .join(""),
      )
  );
}

export interface Span {
  start: number;
  end: number;
}

export function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** Blanks out what has been read, so that a later reader cannot take it for something else. */
export function mask(text: string, spans: readonly Span[]): string {
  return spans.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + "□".repeat(end - start) + masked.slice(end),
    text,
  );
}

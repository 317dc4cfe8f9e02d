import type { LineGap } from "../question";
import { readNumeral } from "./numerals";

const LINE = "(?:P|T)*(一本|特控|重本|二本|本科|一段)";
const POINTS = "([\\d一二两三四五六七八九十百]+)(?:多|来|几)?(?:分|,|$)";
const WITH_POINTS = new RegExp(
  `(超过?|高出|高于?|过|低于?|差|比|离|距)?了?${LINE}线?(上|下|高|低|多|少|还?差)?[了出]?${POINTS}`,
);
const ON_THE_LINE = new RegExp(
  `(?:刚刚?好?[过上到够]|[压踩擦卡]着?)${LINE}|[压踩擦]线`,
);

/** A score given against a control line: 超一本线30分, 差本科线5分, 刚过本科线. */
export function readLineGap(shape: string): LineGap | undefined {
  const lineOf = (name = "") =>
    /一本|特控|重本/.test(name) ? "firstTier" : "undergraduate";
  const [, before = "", name, after = "", figure = ""] =
    WITH_POINTS.exec(shape) ?? [];
  const points = readNumeral(figure);
  if (points !== undefined && before + after !== "")
    return {
      line: lineOf(name),
      points: /[低差下少离距]/.test(before + after) ? -points : points,
    };
  const onTheLine = ON_THE_LINE.exec(shape);
  // 压线进武大 is about that college's line.
  return onTheLine && (onTheLine[1] || !shape.includes("C"))
    ? { line: lineOf(onTheLine[1]), points: 0 }
    : undefined;
}

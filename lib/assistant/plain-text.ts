import { provinceOf } from "@/lib/admission/provinces";
import {
  describeLineRank,
  describeOdds,
} from "@/lib/admission/report/describe";
import type { PastLine } from "@/lib/admission/report/report";
import { TRACK_NAMES } from "@/lib/admission/tracks";
import { joinFacts } from "@/lib/format";
import { inChinese as t, type Translate } from "@/lib/i18n";
import { describeCollege } from "@/lib/library/college-facts";

import type { Answer, Card, CollegeRow, MajorLineRow } from "./answer";
import { scoreOf } from "./answers/wording";

function linesToText(lines: readonly PastLine[]): string {
  return lines
    .map((line) => {
      const rank =
        line.rank === null ? "" : `，位次 ${describeLineRank(t, line)}`;
      return `${line.year} 年${TRACK_NAMES[line.track]}${t(`terms.figure.${line.figure}`)} ${scoreOf(line)}${rank}`;
    })
    .join("；");
}

const standingToText = ({ standing }: CollegeRow | MajorLineRow) =>
  standing && t(`assistant.standing.${standing}`);

function collegeToText(row: CollegeRow): string {
  const { college, major, odds, lines, note } = row;
  const tags = college.tags.map((tag) => t(`terms.tag.${tag}`));
  const chance = odds !== undefined && describeOdds(t, odds);
  return joinFacts(
    college.name,
    major,
    ...tags,
    describeCollege(t, college),
    standingToText(row),
    chance,
    linesToText(lines),
    note,
  );
}

function majorLineToText(row: MajorLineRow): string {
  const fee = row.tuition !== undefined && `学费 ${row.tuition} 元/年`;
  return joinFacts(
    row.name,
    standingToText(row),
    linesToText(row.lines),
    fee,
    row.note,
  );
}

export function cardTitle(translate: Translate, card: Card): string {
  if (card.kind === "colleges") return card.title;
  const province = "provinceCode" in card && provinceOf(card.provinceCode).name;
  return translate(`assistant.card.${card.kind}`, {
    replace: { province, college: "college" in card && card.college.name },
  });
}

function rowsToText(card: Card): string[] {
  switch (card.kind) {
    case "rank":
      return card.rows.map(
        ({ year, track, score, rank, band }) =>
          `${year} 年${TRACK_NAMES[track]} ${score} 分：位次 ${rank}（${band.join("–")}）`,
      );
    case "controlLines":
      return card.rows.map(
        ({ year, track, batch, score }) =>
          `${year} 年${TRACK_NAMES[track]}${batch} ${score} 分`,
      );
    case "colleges":
      return card.rows.map(collegeToText);
    case "majorLines":
      return card.rows.map(majorLineToText);
    case "majors":
      return card.rows.map(({ name, detail }) => joinFacts(name, detail));
    case "reading":
      return card.rows.map(({ title }) => title);
  }
}

/** Figures lose their separators, so that they can be pasted into a form or a search box. */
const ungrouped = (text: string) => text.replace(/(\d),(?=\d{3})/g, "$1");

export function cardToText(card: Card): string {
  return ungrouped(
    [
      `【${cardTitle(t, card)}】`,
      ...rowsToText(card).map((row) => `- ${row}`),
      `来源：${card.source}`,
    ].join("\n"),
  );
}

/** The whole answer in Chinese with no markup, for the clipboard and the query script. */
export function answerToText({
  text,
  notes = [],
  cards,
}: Pick<Answer, "text" | "cards"> & Partial<Answer>): string {
  return [
    ungrouped(text.replaceAll("**", "")),
    ungrouped(notes.join("")),
    ...cards.map(cardToText),
  ]
    .filter(Boolean)
    .join("\n\n");
}

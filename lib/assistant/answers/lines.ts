import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";

import type { College } from "@/lib/admission/college";
import { describeRequirement } from "@/lib/admission/describe-programme";
import {
  undergraduateFieldTest,
  vocationalFieldTest,
} from "@/lib/admission/fields";
import type { Line, Pool, Programme } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import type { PastLine } from "@/lib/admission/report/report";
import { comparableYears } from "@/lib/admission/tracks";
import { joinFacts } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";

import type {
  CollegeRow,
  CollegesCard,
  MajorLineRow,
  MajorLinesCard,
} from "../answer";
import type { Field, Question } from "../question";
import type { Desk } from "./desk";
import { SOURCES } from "./wording";

/** How many rows a card shows. The screen behind it has the rest. */
export const CARD_ROWS = 5;

/** Lines as the report shows them, newest first. */
export function toPastLines(
  lines: readonly Line[],
  { provinceCode }: Pool,
): PastLine[] {
  const counted = comparableYears(provinceOf(provinceCode));
  return sortBy(lines, ({ year }) => -year).map(
    ({ year, track, minScore, minRank, rankBound, rankKind, figure }) => ({
      year,
      track,
      score: minScore,
      rank: minRank ?? rankBound,
      bound:
        rankKind === "within" || rankKind === "beyond" || rankKind === "ceiling"
          ? rankKind
          : null,
      figure,
      counted: counted.includes(year),
    }),
  );
}

/** A college's ordinary line in each year, at the level that it has today. */
export async function mainLines(
  college: College,
  pool: Pool,
  { source }: Desk,
): Promise<PastLine[]> {
  const lines = await source.linesOfCollege(pool, college.id);
  return toPastLines(
    lines.filter(({ isMain, level }) => isMain && level === college.level),
    pool,
  );
}

/** Those that bear a field's own name come before the classes that only lead to it. */
export function closestFirst<Named extends { name: string }>(
  majors: readonly Named[],
  fields: readonly Field[],
): Named[] {
  const likeness = (name: string, field: Field) =>
    Number(name === field.name) + Number(name.includes(field.name.slice(0, 2)));
  return sortBy(
    majors,
    ({ name }) => -Math.max(...fields.map((field) => likeness(name, field))),
  );
}

export function inFields(
  programmes: readonly Programme[],
  fields: readonly Field[],
): Programme[] {
  const codes = fields.flatMap((field) => field.codes);
  const isIn = (programme: Programme) =>
    codes.some((code) =>
      (programme.level === "vocational"
        ? vocationalFieldTest
        : undergraduateFieldTest)(code)(programme),
    );
  return closestFirst(programmes.filter(isIn), fields);
}

export async function ordinaryProgrammes(
  college: College,
  pool: Pool,
  { source }: Desk,
): Promise<Programme[]> {
  const programmes = await source.programmesOfCollege(pool, college.id);
  return programmes.filter(
    ({ admissionType, level }) =>
      admissionType === "ordinary" && level === college.level,
  );
}

/** The fields asked about at one college. 试验班 and 专科 majors are not in the catalogue, so they are found in its own plan. */
export async function fieldsAt(
  college: College,
  pool: Pool,
  { colleges, fields, text }: Question,
  desk: Desk,
): Promise<Field[]> {
  const own = colleges.find(({ id }) => id === college.id)?.field;
  if (own && fields.some(({ name }) => name === own.name)) return [own];
  const names = uniq(
    (await ordinaryProgrammes(college, pool, desk))
      .filter(({ majorCode }) => majorCode === null)
      .map(({ name }) => name),
  );
  const start = (name: string) => name.slice(0, 4);
  const typed = names.filter(
    (name) =>
      text.includes(start(name)) &&
      ![college, ...fields].some((known) => known.name.includes(start(name))),
  );
  return typed.length > 0
    ? typed.slice(0, 2).map((name) => ({ name, codes: [name] }))
    : fields;
}

export function majorLinesCard(
  college: College,
  { provinceCode }: Pool,
  rows: readonly MajorLineRow[],
  planYear?: number,
): MajorLinesCard {
  const source = planYear
    ? `${SOURCES.lines}；选科和学费来自 ${planYear} 年招生计划`
    : SOURCES.lines;
  const distinct = uniqBy(
    rows,
    ({ name, lines }) => `${name}${lines[0]?.score}`,
  );
  return {
    kind: "majorLines",
    college,
    provinceCode,
    rows: distinct.slice(0, CARD_ROWS),
    source,
  };
}

export function programmesCard(
  college: College,
  pool: Pool,
  programmes: readonly Programme[],
): MajorLinesCard {
  const rows = programmes.map(
    ({ name, admissionType, lines, tuition, requirement, note }) => ({
      name:
        admissionType === "ordinary"
          ? name
          : `${name}（${t(`terms.admissionType.${admissionType}`)}）`,
      lines: toPastLines(lines, pool),
      tuition: tuition ?? undefined,
      note: joinFacts(describeRequirement(t, requirement), note),
    }),
  );
  return majorLinesCard(college, pool, rows, programmes[0]?.planYear);
}

export function collegesCard(
  title: string,
  rows: CollegeRow[],
  { provinceCode }: Pool,
): CollegesCard {
  return { kind: "colleges", title, provinceCode, rows, source: SOURCES.lines };
}

/** Colleges with no figures. */
export function factsCard(
  colleges: readonly College[],
  title = "院校",
): CollegesCard {
  return {
    kind: "colleges",
    title,
    rows: colleges.map((college) => ({ college, lines: [] })),
    source: SOURCES.colleges,
  };
}

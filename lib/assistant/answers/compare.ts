import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import type { College } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";
import { inChinese as t } from "@/lib/i18n";
import { placeOf } from "@/lib/library/college-facts";

import type { CollegeRow } from "../answer";
import type { Question } from "../question";
import { answerChance } from "./chance";
import { describeStrengths } from "./college";
import { collegesOf, type Desk, mergeReplies, type Reply } from "./desk";
import {
  collegesCard,
  factsCard,
  inFields,
  mainLines,
  ordinaryProgrammes,
  toPastLines,
} from "./lines";
import {
  describeBasics,
  describeCareers,
  detailsOf,
  majorsCard,
  majorsOf,
} from "./major";
import { forEachPool } from "./pools";
import {
  bullets,
  lineOf,
  listed,
  poolName,
  sentence,
  tierIndex,
  tierName,
} from "./wording";
import { yearsToShow } from "./years";
import { hasFigure } from "../understand/candidate";

function concludeOnTier(colleges: readonly College[]): string {
  const [best, next] = sortBy(colleges, tierIndex);
  if (!best || !next) return "";
  if (tierIndex(best) < tierIndex(next)) {
    return `论学校牌子，${best.name}更高，它是${tierName(best)}。打算保研、考选调的，牌子更有用；看重专业，或想留在当地工作的，就比专业和城市。`;
  }
  const peers = colleges.filter(
    (college) => tierIndex(college) === tierIndex(best),
  );
  const tier =
    uniq(peers.map(tierName)).length === 1
      ? tierName(best)
      : `${t(`terms.level.${best.level}`)}院校，但办学性质和学费不同`;
  return `${listed(peers)}都是${tier}，选哪所主要看能进什么专业${uniq(peers.map(placeOf)).length > 1 ? "、想在哪座城市发展" : ""}。`;
}

async function rowOf(
  college: College,
  pool: Pool,
  { fields }: Question,
  desk: Desk,
): Promise<CollegeRow> {
  const [programme] =
    fields.length > 0
      ? inFields(
          (await ordinaryProgrammes(college, pool, desk)).reverse(),
          fields,
        )
      : [];
  if (programme)
    return {
      college,
      major: programme.name,
      lines: toPastLines(programme.lines, pool),
    };
  return { college, lines: await mainLines(college, pool, desk) };
}

async function compareLines(
  pool: Pool,
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const rows = await Promise.all(
    collegesOf(question, desk).map((college) =>
      rowOf(college, pool, question, desk),
    ),
  );
  const [year] = yearsToShow(question);
  const lined = rows.map(({ college, major, lines }) => ({
    name: college.name + (major ? `「${major}」` : ""),
    line: lines.find((line) => line.year === year),
  }));
  const figures = sortBy(lined, ({ line }) => -(line?.score ?? 0)).map(
    ({ name, line }) => (line ? `${name} ${lineOf(line)}` : `${name}没有收录`),
  );
  return {
    say: [
      `${year} 年在${poolName(pool, year)}的最低录取线，从高到低是：${figures.join("，")}。`,
    ],
    cards: [collegesCard(`${poolName(pool)}录取线`, rows, pool)],
  };
}

async function compareColleges(question: Question, desk: Desk): Promise<Reply> {
  const { candidate, fields } = question;
  const colleges = collegesOf(question, desk);
  const portraits = await Promise.all(
    colleges.map(
      async (college) =>
        `${college.name}：${sentence(`在${placeOf(college)}`, tierName(college).trim(), await describeStrengths(college, desk))}`,
    ),
  );
  const facts: Reply = {
    say: [concludeOnTier(colleges), bullets(portraits)],
    followUps: ["我上哪个更有把握", "选学校还是选专业"],
  };
  if (!candidate.provinceCode) {
    return {
      ...facts,
      notes: [
        `告诉我省份和科类，我再比较${fields.length > 0 ? listed(fields) : "它们"}的录取分数和位次。`,
      ],
      cards: [factsCard(colleges)],
    };
  }
  if (hasFigure(candidate))
    return mergeReplies([
      { say: facts.say },
      await answerChance(question, desk),
    ]);
  const lines = await forEachPool(candidate, desk, (pool) =>
    compareLines(pool, question, desk),
  );
  return mergeReplies(
    question.aspect === "lines" ? [lines, facts] : [facts, lines],
  );
}

async function compareMajors({ fields }: Question, desk: Desk): Promise<Reply> {
  const majors = await detailsOf(
    uniq(fields.flatMap((field) => majorsOf([field], desk).slice(0, 1))),
    desk,
  );
  const [category, other] = uniq(majors.map((major) => major.category));
  const kinship = other
    ? "分属不同的专业类，学的内容和出路都不一样"
    : `同属${category}，基础课相近，侧重点不同`;
  return {
    say: [
      `${listed(majors)}${kinship}。没有绝对的好坏，看你更愿意学哪些课、做哪类工作。`,
      ...majors.map(
        (major) =>
          `**${major.name}**${describeBasics(major)}。${major.intro}${describeCareers(major)}${major.caution ?? ""}`,
      ),
    ],
    cards: [majorsCard(majors)],
    followUps: majors.map(({ name }) => `${name}哪些大学比较强`),
  };
}

export function answerCompare(question: Question, desk: Desk): Promise<Reply> {
  return question.colleges.length > 1
    ? compareColleges(question, desk)
    : compareMajors(question, desk);
}

import type { College } from "@/lib/admission/college";
import type { Major } from "@/lib/admission/major";

import type { Question, Wishes } from "../question";
import { joinWishes, meetsWishes } from "../wishes";
import type { Desk, Reply } from "./desk";
import { CARD_ROWS, factsCard } from "./lines";
import { majorsOf } from "./major";
import { listed } from "./wording";

const MOST_NAMED = 40;

function name(colleges: readonly College[], most: number): string {
  return listed(colleges.slice(0, most)) + (colleges.length > most ? "等" : "");
}

/** First-class disciplines are graduate subjects, which share the start of a major's name or its category's. */
async function withFirstClassDiscipline(
  colleges: readonly College[],
  majors: readonly Major[],
  { source }: Desk,
): Promise<College[]> {
  const stems = majors.flatMap((major) => [
    major.name.slice(0, 4),
    major.category.replace(/类$/, ""),
  ]);
  const elite = colleges.filter(({ tags }) => tags.includes("dfc"));
  const facts = await Promise.all(
    elite.map(({ id }) => source.collegeFacts(id)),
  );
  return elite.filter((_, index) =>
    facts[index]?.firstClassDisciplines.some((discipline) =>
      stems.some((stem) => discipline.includes(stem)),
    ),
  );
}

export async function answerCollegeList(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { fields, candidate } = question;
  // 最好的大学 names no kind, and no league table is held.
  const asksForTheBest =
    fields.length === 0 && joinWishes(question.wishes) === "";
  const wishes: Wishes = asksForTheBest ? { tags: ["985"] } : question.wishes;
  const conditions = joinWishes(wishes);
  const matching = desk.lexicon.colleges.filter(
    (college) =>
      college.parentId === null &&
      college.level === (wishes.level ?? college.level) &&
      meetsWishes(college, wishes, candidate.provinceCode),
  );
  const followUps = ["我的成绩能上哪些"];
  if (fields.length === 0) {
    const found = `符合「${conditions}」的院校有 **${matching.length} 所**：${name(matching, matching.length > MOST_NAMED ? 15 : MOST_NAMED)}。`;
    return {
      say: [
        asksForTheBest &&
          "大学没有官方排名，我也没有收录各家榜单。公认层次最高的是 985 高校。",
        matching.length > 0 ? found : `没有符合「${conditions}」的院校。`,
      ],
      notes: ["按教育部高校名单统计，分校区不单独计数，先后不是排名。"],
      cards: [factsCard(matching.slice(0, CARD_ROWS), conditions)],
      followUps,
    };
  }

  const majors = majorsOf(fields, desk).slice(0, 8);
  const ids = new Set(
    (
      await Promise.all(
        majors.map(({ code }) => desk.source.collegesOffering(code)),
      )
    ).flat(),
  );
  const offering = matching.filter(({ id }) => ids.has(id));
  const strong = await withFirstClassDiscipline(matching, majors, desk);
  const among = conditions && `在「${conditions}」院校里，`;
  return {
    say: [
      strong.length > 0 &&
        `${among}${listed(fields)}相关学科入选双一流的有：${name(strong, 15)}。清华大学、北京大学的学科由学校自定，不在这份名单里。`,
      offering.length > 0
        ? `${among}招${listed(fields)}的本科院校收录了 **${offering.length} 所**，如${name(offering, 8)}。`
        : `${among}没有收录招${listed(fields)}的本科院校。`,
    ],
    notes: [
      "我没有专业排名的数据，先后不是排名。不少行业院校名气不大，本专业却很强。",
    ],
    cards: [
      factsCard(
        (strong.length > 0 ? strong : offering).slice(0, CARD_ROWS),
        listed(fields),
      ),
    ],
    followUps,
  };
}

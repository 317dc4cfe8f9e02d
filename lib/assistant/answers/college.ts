import sortBy from "lodash/sortBy";

import { type College, ELITE_TAGS } from "@/lib/admission/college";
import { describeRequirement } from "@/lib/admission/describe-programme";
import type { Pool, Programme } from "@/lib/admission/lines";
import { provinceOf } from "@/lib/admission/provinces";
import { formatCount } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";
import { placeOf } from "@/lib/library/college-facts";
import { introduce } from "@/lib/library/introduction";

import type { Question } from "../question";
import { collegesOf, type Desk, mergeReplies, type Reply } from "./desk";
import { factsCard, inFields, programmesCard } from "./lines";
import { describeSubjectFit } from "./major";
import { poolsOf } from "./pools";
import { listed, sentence, tierName } from "./wording";

export async function describeStrengths(
  college: College,
  { source }: Desk,
): Promise<string | undefined> {
  const disciplines =
    (await source.collegeFacts(college.id))?.firstClassDisciplines ?? [];
  if (disciplines.length === 0) return undefined;
  return `双一流学科有${disciplines.slice(0, 8).join("、")}${disciplines.length > 8 ? `等 ${disciplines.length} 个` : ""}`;
}

function describeTier(college: College): string {
  const names = (held: boolean) =>
    ELITE_TAGS.filter((tag) => college.tags.includes(tag) === held)
      .map((tag) => t(`terms.tag.${tag}`))
      .join("、");
  return sentence(
    `${college.name}是${names(true) ? `「${names(true)}」高校` : tierName(college)}`,
    names(false) && `不是「${names(false)}」高校`,
  );
}

/** A college's plan in the candidate's province, or else in its own, where it has the most majors. */
async function planOf(
  college: College,
  { candidate, fields }: Question,
  desk: Desk,
): Promise<{ pool: Pool; programmes: Programme[] } | undefined> {
  const pools = [
    candidate,
    { provinceCode: candidate.provinceCode },
    { provinceCode: college.provinceCode },
  ].flatMap((whose) => poolsOf(whose, desk));
  for (const pool of pools) {
    const all = (
      await desk.source.programmesOfCollege(pool, college.id)
    ).filter(({ level }) => level === college.level);
    const programmes = fields.length > 0 ? inFields(all, fields) : all;
    if (programmes.length > 0)
      return {
        pool,
        programmes: sortBy(
          programmes,
          ({ admissionType }) => admissionType !== "ordinary",
        ),
      };
  }
  return undefined;
}

function describeFees(
  programmes: readonly Programme[],
  type: "ordinary" | "joint",
): string | undefined {
  const fees = programmes.flatMap(({ admissionType, tuition }) =>
    admissionType === type && tuition ? [tuition] : [],
  );
  if (fees.length === 0) return undefined;
  const range = [...new Set([Math.min(...fees), Math.max(...fees)])]
    .map(formatCount)
    .join(" 到 ");
  return `${t(`terms.admissionType.${type}`)}专业学费每年 **${range} 元**`;
}

async function fromPlan(
  college: College,
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { aspect, fields, candidate } = question;
  const plan = await planOf(college, question, desk);
  const first = plan?.programmes[0];
  if (!plan || !first)
    return {
      say: [
        `我收录的招生计划里没有${college.name}${fields.length > 0 ? `的${listed(fields)}` : ""}，专业、学费和选科要求请查学校招生网。`,
      ],
    };

  const { pool, programmes } = plan;
  const where = `按 ${first.planYear} 年在${provinceOf(pool.provinceCode).name}的招生计划`;
  const cards = [programmesCard(college, pool, programmes)];
  if (aspect === "tuition") {
    const fees = [
      describeFees(programmes, "ordinary"),
      describeFees(programmes, "joint"),
    ]
      .filter(Boolean)
      .join("，");
    return {
      say: [
        fees
          ? `${where}，${college.name}${listed(fields)}的${fees}。`
          : `没有收录${college.name}的学费，请查它的招生章程。`,
      ],
      cards,
    };
  }
  if (fields.length > 0) {
    const rule = sentence(
      where,
      `${college.name}招「${first.name}」`,
      `选科要求是「${describeRequirement(t, first.requirement)}」`,
    );
    return {
      say: [rule + describeSubjectFit(first.requirement, candidate)],
      cards,
    };
  }
  if (aspect === "subjects")
    return {
      say: [
        `选科要求是按专业定的。${where}，${college.name}部分专业的要求见下面，也可以告诉我具体专业。`,
      ],
      cards,
    };
  return {
    say: [
      `它在${provinceOf(pool.provinceCode).name}录取分最高的专业有${listed(cards[0]?.rows.slice(0, 3) ?? [])}。分高说明报的人多，不等于实力排名。`,
    ],
    cards,
  };
}

async function aboutCollege(
  college: College,
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const [facts, majors, strengths] = await Promise.all([
    desk.source.collegeFacts(college.id),
    desk.source.majorsOffered(college.id),
    describeStrengths(college, desk),
  ]);
  const parent = desk.collegeById.get(college.parentId ?? "");
  const brief = facts && introduce(facts, [], parent);
  const strong = strengths && `${college.name}的${strengths}。`;
  switch (question.aspect) {
    case "tier":
      return {
        say: [
          describeTier(college),
          `它在${placeOf(college)}${strengths ? `，${strengths}` : ""}。`,
        ],
        notes: [
          /[一二几]本/.test(question.text) &&
            "一本、二本是过去的录取批次，多数省份已经合并，现在看录取位次更准。",
        ],
      };
    case "location":
    case "ownership":
      return {
        say: [brief],
        notes: [
          question.text.includes("校区") &&
            "各专业在哪个校区上课，请看招生计划的备注。",
        ],
      };
    case "tuition":
    case "subjects":
      return fromPlan(college, question, desk);
    case "campusLife":
      return {
        say: [
          `${college.name}的宿舍、食堂这类校园情况，本机数据里没有。可以联网到「同校圈」看在校生的评价，或问学校招生办。`,
          brief,
        ],
      };
    case "notHeld":
      return {
        stance: "unsure",
        say: [
          `${college.name}的这项情况我没有收录。排名、就业、保研和招生人数这类信息，请查学校招生网和本省招生计划。填志愿用得上的基本情况是：`,
          brief,
          strong,
        ],
      };
    case "strengths":
      return mergeReplies([
        {
          say: [
            strong ??
              `没有收录${college.name}的双一流学科或学科排名，只能从录取分看个大概。`,
          ],
        },
        await fromPlan(college, question, desk),
      ]);
    default:
      if (question.fields.length > 0)
        return mergeReplies([
          await fromPlan(college, question, desk),
          { say: [brief, strong] },
        ]);
      if (question.aspect === "offerings")
        return mergeReplies([
          { say: [facts && introduce(facts, majors, parent)] },
          await fromPlan(college, question, desk),
        ]);
      return { say: [facts && introduce(facts, majors, parent), strong] };
  }
}

export async function answerCollege(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const colleges = collegesOf(question, desk);
  const isGroup =
    colleges.length > 2 &&
    (!question.aspect || question.aspect === "notHeld") &&
    question.fields.length === 0;
  const replies = isGroup
    ? [
        {
          say: [
            `一共 ${colleges.length} 所：${listed(colleges)}。这是习惯叫法，不是录取批次。`,
          ],
        },
      ]
    : await Promise.all(
        colleges.map((college) => aboutCollege(college, question, desk)),
      );
  const name = colleges[0]?.name;
  return mergeReplies([
    {
      say: [],
      cards: [factsCard(colleges)],
      followUps: [
        `${name}要多少分`,
        `我能上${name}吗`,
        question.aspect !== "strengths" && `${name}有什么王牌专业`,
      ],
    },
    ...replies,
  ]);
}

import { describeRequirement } from "@/lib/admission/describe-programme";
import { ELECTED_COUNT } from "@/lib/admission/electives";
import type { Major, MajorDetail } from "@/lib/admission/major";
import { meets, type SubjectRequirement } from "@/lib/admission/subjects";
import { joinFacts } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";
import { CONFIDENT } from "@/lib/knowledge/qa-search";

import type { MajorsCard } from "../answer";
import { SURE } from "../knowledge";
import type { Candidate, Field, Question } from "../question";
import { type Desk, mergeReplies, type Optional, type Reply } from "./desk";
import { CARD_ROWS } from "./lines";
import { entryReplyById, searchKnowledge, sureReply } from "./policy";
import { listed, SOURCES } from "./wording";

export function majorsOf(fields: readonly Field[], { lexicon }: Desk): Major[] {
  return fields.flatMap(({ codes }) =>
    codes.flatMap((code) =>
      lexicon.majors.filter((major) => major.code.startsWith(code)),
    ),
  );
}

export async function detailsOf(
  majors: readonly Major[],
  { source }: Desk,
): Promise<MajorDetail[]> {
  const details = await Promise.all(
    majors.map(({ code }) => source.majorDetail(code)),
  );
  return details.filter((detail) => detail !== null);
}

/** The catalogue parts alternatives with commas: 五年,四年. */
const either = (alternatives: string) => alternatives.replace(/[,，]/g, "或");

export const describeBasics = (major: MajorDetail): string =>
  `属于${major.discipline}门类的${major.category}，学制${either(major.duration)}，授予${either(major.degree)}学士学位`;

export const describeCareers = ({ careers }: MajorDetail): string =>
  careers.length > 0 ? `常见的就业方向有${careers.join("、")}。` : "";

export function majorsCard(majors: readonly MajorDetail[]): MajorsCard {
  const rows = majors.map(({ code, name, category, duration, degree }) => ({
    code,
    name,
    detail: joinFacts(
      code,
      category,
      either(duration),
      `${either(degree)}学位`,
    ),
  }));
  return { kind: "majors", rows, source: SOURCES.majors };
}

/** Undefined while too little is known of the candidate's subjects. */
function fitsSubjects(
  requirement: SubjectRequirement,
  { subjects = [], droppedSubject, track }: Candidate,
): boolean | undefined {
  const isHumanities = track === "history" || track === "arts";
  if (
    requirement.allOf.some(
      (subject) =>
        subject === droppedSubject || (subject === "physics" && isHumanities),
    )
  )
    return false;
  if (subjects.length > 0 && meets(requirement, subjects)) return true;
  return subjects.length === ELECTED_COUNT ? false : undefined;
}

export function describeSubjectFit(
  requirement: SubjectRequirement,
  candidate: Candidate,
): string {
  const fits = fitsSubjects(requirement, candidate);
  return fits === undefined ? "" : `你的选科${fits ? "" : "不"}符合这个要求。`;
}

function describeSubjects(
  { name, usualRequirement }: MajorDetail,
  candidate: Candidate,
): string | undefined {
  if (!usualRequirement) return undefined;
  const { requirement, share } = usualRequirement;
  const rule = `${name}的选科要求，在已收录的招生计划里${share > 0.95 ? "几乎都" : `约 ${Math.round(share * 10)} 成`}是「${describeRequirement(t, requirement)}」，具体看各校规定。`;
  return rule + describeSubjectFit(requirement, candidate);
}

function aboutMajor(
  major: MajorDetail,
  { aspect, candidate }: Question,
): Optional<string>[] {
  const basics = `**${major.name}**${describeBasics(major)}。`;
  const subjects = describeSubjects(major, candidate);
  switch (aspect) {
    case "duration":
      return [
        `${major.name}本科读**${either(major.duration)}**，授予${either(major.degree)}学士学位。`,
        major.caution,
      ];
    case "degree":
    case "tuition":
      return [basics, major.caution];
    case "subjects":
      return [
        subjects ?? `没有收录${major.name}的选科要求，请查本省招生计划。`,
        major.caution,
      ];
    case "careers":
      return [
        major.careers.length > 0 &&
          `**${major.name}**${describeCareers(major)}`,
        major.caution,
        major.intro || basics,
      ];
    default:
      return [
        basics + major.intro,
        describeCareers(major),
        major.caution,
        subjects,
      ];
  }
}

/** For when the candidate's subjects close a field at most colleges. */
export async function subjectObstacles(
  { fields, candidate }: Question,
  desk: Desk,
): Promise<Optional<string>[]> {
  const majors = await detailsOf(
    fields.flatMap((field) => majorsOf([field], desk).slice(0, 1)),
    desk,
  );
  return majors.map(
    (major) =>
      major.usualRequirement &&
      fitsSubjects(major.usualRequirement.requirement, candidate) === false &&
      describeSubjects(major, candidate),
  );
}

/** The confidence of a question that is almost one of an entry's own phrasings. */
const NEAR_COPY = 0.72;

export async function answerMajor(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { fields, aspect } = question;
  const named = majorsOf(fields, desk);
  // 计算机有哪些专业 asks about the category around the one major that the word names.
  const [first] = named;
  const family =
    aspect === "members" && first && named.length === 1
      ? [{ name: first.category, codes: [first.categoryCode] }]
      : fields;
  const majors = majorsOf(family, desk);
  const details = await detailsOf(majors.slice(0, CARD_ROWS), desk);
  const isBroad = majors.length > fields.length + 1;
  const members =
    isBroad &&
    `${listed(family)}包括${listed(majors.slice(0, 12))}${majors.length > 12 ? `等 ${majors.length} 个专业` : ""}。`;
  const described = isBroad
    ? details.slice(0, aspect === "members" ? 0 : 1)
    : details;
  const facts: Reply = {
    say: [
      members,
      ...described.flatMap((major) => aboutMajor(major, question)),
    ],
    notes: [
      aspect === "careers" &&
        "我没有就业率和薪资数据，请看目标学校的就业质量报告。",
    ],
    cards: [majorsCard(details)],
    followUps: [
      `${first?.name}哪些大学比较强`,
      `我的成绩学${first?.name}能报哪些学校`,
      aspect !== "subjects" && `${first?.name}要选哪些科`,
    ],
  };

  if (aspect === "tuition")
    return mergeReplies([
      { say: ["学费由各校自己定，告诉我学校名，我可以查招生计划。"] },
      entryReplyById("tuition", desk),
      facts,
    ]);
  const matches = searchKnowledge(question, desk);
  const advice = sureReply(matches, isBroad ? CONFIDENT : SURE);
  if (!advice) return facts;
  // 数学不好能学计算机吗 asks for more than a description, so the advice is its answer.
  if (!isBroad && !aspect && sureReply(matches, NEAR_COPY))
    return mergeReplies([advice, facts]);
  return mergeReplies(
    isBroad && aspect !== "members"
      ? [advice, { ...facts, say: aspect ? facts.say.slice(1) : [] }]
      : [facts, advice],
  );
}

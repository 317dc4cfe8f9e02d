import compact from "lodash/compact";
import meanBy from "lodash/meanBy";
import uniq from "lodash/uniq";

import { createMeasures, type Phrase, phraseOf } from "./overlap";
import type { QaEntry } from "./qa";
import { plainWording } from "./wording";

/** Set on scripts/eval-knowledge/tuning.yaml, and on phrasings left out of the index in turn. */
const WEIGHTS = {
  relevance: 0.25,
  covered: 0.28,
  phrasing: 0.26,
  subject: 0.1,
  keyword: 0.04,
  familiar: 0.07,
};
/** For each keyword in the question that the entry never mentions. */
const UNMET_KEYWORD = 0.93;
/** For each premise of the entry that the question lacks: 身高不够 need not be about 警校. */
const UNASKED_PREMISE = 0.88;
/** A keyword in this share of an entry's phrasings is a premise of it. */
const PREMISE_SHARE = 0.7;

/** Nearly every question on our subject has one of these or a keyword. */
const SCHOOL_WORDS = [..."学校考报录招档科读", "专业", "志愿", "毕业", "分数"];

/** With no word of school, 还有吗 or 想去 would match any entry that happened to hold it. */
const LONGEST_CHATTER = 3;

/** These have dates, scores and rules of their own: 学考什么时候出分 must not get the gaokao's. */
const OTHER_EXAMS =
  "学考 中考 艺考 自考 成考 单招 春季高考 专升本 考研 四级 六级 等级考试 教师资格".split(
    " ",
  );

export function analyse(entry: QaEntry) {
  const wordings = [...entry.question.split("？"), ...entry.variants].map(
    plainWording,
  );
  const keywords = entry.keywords.map(plainWording);
  const asks = [...wordings, ...keywords].join(" ");
  const text = `${asks} ${plainWording(entry.answer)}`;
  const phrasings = wordings.map(phraseOf);
  return {
    entry,
    keywords,
    premises: uniq(keywords).filter(
      (keyword) =>
        meanBy(compact(wordings), (wording) =>
          Number(wording.includes(keyword)),
        ) >= PREMISE_SHARE,
    ),
    heading: [plainWording(entry.question), ...keywords].join(" "),
    asks,
    text,
    whole: phraseOf(text),
    phrasings,
    // A province's entry gathers several facts, so each of its phrasings is a subject.
    subjects: entry.provinceCode ? phrasings : phrasings.slice(0, 1),
  };
}

type Analysed = ReturnType<typeof analyse>;

/** Given a question's plain wording, scores how well an entry fits it: about 1 at best. */
export function createJudge(documents: readonly Analysed[]) {
  const { overlap, familiarity } = createMeasures(
    documents.map(({ whole }) => whole),
  );
  const allKeywords = [
    ...new Set(documents.flatMap(({ keywords }) => keywords)),
  ];

  return (wording: string) => {
    const isAsked = (word: string) => wording.includes(word);
    const keywords = allKeywords.filter(isAsked);
    const otherExams = OTHER_EXAMS.filter(isAsked);
    const isHalfTyped =
      wording.length > 1 &&
      allKeywords.some((keyword) => keyword.includes(wording));
    const isAboutSchool =
      isHalfTyped || keywords.length > 0 || SCHOOL_WORDS.some(isAsked);
    const asked = phraseOf(wording);
    const isChatter = !isAboutSchool && asked.units.length <= LONGEST_CHATTER;
    const familiar = familiarity(asked);
    // Squared: a near copy of a phrasing settles the matter, while a faint likeness says little.
    const likeness = (other: Phrase) =>
      (overlap(other, asked) * overlap(asked, other)) ** 2;

    return (document: Analysed, relevance: number): number => {
      const { text, whole, phrasings, subjects } = document;
      const isUnmet = (word: string) => !text.includes(word);
      if (isChatter || otherExams.some(isUnmet)) return 0;

      const covered = overlap(asked, whole);
      const fit =
        WEIGHTS.relevance * relevance +
        WEIGHTS.covered * covered +
        WEIGHTS.phrasing * Math.max(...phrasings.map(likeness)) +
        WEIGHTS.subject *
          Math.max(...subjects.map((subject) => overlap(subject, asked))) +
        WEIGHTS.keyword * Number(document.keywords.some(isAsked)) +
        WEIGHTS.familiar * familiar;
      // In 信用卡逾期有什么后果, the part that the entry leaves uncovered is the real subject.
      const onTopic = isAboutSchool ? 1 : covered;
      const onSubject =
        UNMET_KEYWORD ** keywords.filter(isUnmet).length *
        UNASKED_PREMISE **
          document.premises.filter((word) => !isAsked(word)).length;
      return fit * onTopic * onSubject;
    };
  };
}

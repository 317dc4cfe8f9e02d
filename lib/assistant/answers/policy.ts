import { provinceOf } from "@/lib/admission/provinces";
import type { QaEntry } from "@/lib/knowledge/qa";
import { CONFIDENT, type QaMatch } from "@/lib/knowledge/qa-search";

import type { Question } from "../question";
import { collegesOf, type Desk, type Reply } from "./desk";
import { factsCard } from "./lines";
import { listed } from "./wording";

export function searchKnowledge(
  { text, candidate }: Question,
  { searchQa }: Desk,
): QaMatch[] {
  return searchQa(text, { provinceCode: candidate.provinceCode, limit: 4 });
}

export function entryReply(entry: QaEntry): Reply {
  return {
    say: [entry.answer.trim()],
    cards: [
      {
        kind: "reading",
        rows: [{ id: entry.id, title: entry.question }],
        source: entry.basis,
      },
    ],
  };
}

/** A knowledge entry that an answer always gives for some subject. */
export function entryReplyById(id: string, { entryById }: Desk): Reply {
  const entry = entryById.get(id);
  return entry ? entryReply(entry) : { say: [] };
}

/** Things that people mention beside a score which a list of ordinary lines cannot answer, and the entry that does. */
export const SIDE_TOPICS: [RegExp, string][] = [
  [/捡漏/, "bargain"],
  [/军校/, "military"],
  [/警校|警察|公安/, "police"],
  [/中外|合作办学/, "joint-programme"],
  [/公费师范|免费师范/, "funded-teacher"],
  [/专项/, "special-plans"],
  [/提前批/, "early-batch"],
  [/复读/, "repeat-year"],
  [/调剂/, "adjustment"],
  [/色[弱盲]/, "colour-weak"],
  [/民办.*还是.*[专职]|[专职].*还是.*民办/, "private-or-vocational"],
];

export function sideRemarks({ text }: Question, { entryById }: Desk): string[] {
  return SIDE_TOPICS.flatMap(([topic, id]) => {
    const entry = topic.test(text) ? entryById.get(id) : undefined;
    return entry
      ? [
          `上面只比较了普通类录取线。另外，${entry.question}${entry.answer.split("\n\n")[0]?.trim()}`,
        ]
      : [];
  });
}

export async function answerPolicy(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const colleges = collegesOf(question, desk);
  const ownRules =
    colleges.length > 0 &&
    `${listed(colleges)}自己的规定我没有收录，请查它当年的招生章程。`;
  const [best, ...others] = searchKnowledge(question, desk);
  const related = others.map(({ entry }) => entry.question);
  if (!best) {
    const { provinceCode } = question.candidate;
    const authority = provinceCode
      ? provinceOf(provinceCode).authority
      : "本省教育考试院";
    return {
      stance: "unsure",
      say: [
        ownRules ||
          `这个问题我没有找到可靠的答案，不想乱说。政策请以${authority}和学校招生章程为准。`,
        "也可以换个说法，或者问我位次、分数线、专业和志愿规则。",
      ],
      cards: [factsCard(colleges)],
      followUps: ["填志愿从哪里开始", "平行志愿是什么意思"],
    };
  }

  const { say, cards = [] } = entryReply(best.entry);
  const reply = {
    say,
    notes: [ownRules],
    cards: [...cards, factsCard(colleges)],
  };
  if (best.confidence >= CONFIDENT) return { ...reply, followUps: related };
  return {
    ...reply,
    say: [
      `我不太确定你的意思，最接近的问题是「${best.entry.question}」`,
      ...say,
    ],
    ask:
      related.length > 0
        ? "如果不是这个，你想问的是下面哪一个？"
        : "如果不是这个，请换个说法再问一次。",
    choices: related.map((label) => ({ label, send: label })),
  };
}

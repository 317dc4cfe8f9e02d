import { provinceOf } from "@/lib/admission/provinces";
import { TRACK_NAMES, trackIn, tracksIn } from "@/lib/admission/tracks";
import { DATA_YEARS } from "@/lib/admission/years";
import { formatCount } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";

import type { Choice } from "./answer";
import { ASK_PROVINCE } from "./answers/pools";
import type { Intent, Question } from "./question";
import { describeWishes } from "./wishes";

/** One thing that an answer rests on, with the way to correct it: choices, or the start of a message to finish. */
export type Premise = { label: string } & (
  { choices: Choice[] } | { opening: string; isNumber?: boolean }
);

const USES_PROVINCE: readonly Intent[] = [
  "rank",
  "controlLine",
  "cutoff",
  "chance",
  "recommend",
  "compare",
];

const choice = (send: string): Choice => ({ label: send, send });

function candidatePremises({
  candidate,
  intent,
}: Question): (Premise | false)[] {
  const { provinceCode, track, subjects, droppedSubject, score, rank } =
    candidate;
  const province = provinceCode ? provinceOf(provinceCode) : undefined;
  const tracks = province
    ? tracksIn(province, province.reformYear)
    : (["physics", "history"] as const);
  const ownTrack =
    province && track ? trackIn(province, track, province.reformYear) : track;
  const electives =
    subjects?.map((subject) => t(`terms.subject.${subject}`)).join(" ") ??
    (droppedSubject && `没选${t(`terms.subject.${droppedSubject}`)}`);
  const usesFigure = intent !== "cutoff";
  return [
    province !== undefined && {
      label: province.name,
      choices: ASK_PROVINCE.choices,
    },
    ownTrack !== undefined &&
      tracks.length > 1 && {
        label: TRACK_NAMES[ownTrack],
        choices: tracks.map((each) => choice(TRACK_NAMES[each])),
      },
    usesFigure &&
      score !== undefined && {
        label: `${score} 分`,
        opening: "分数改成",
        isNumber: true,
      },
    usesFigure &&
      rank !== undefined && {
        label: `位次 ${formatCount(rank)}`,
        opening: "位次改成",
        isNumber: true,
      },
    (intent === "chance" || intent === "recommend") &&
      electives !== undefined && { label: electives, opening: "选科改成" },
  ];
}

export function premisesOf(question: Question): Premise[] {
  const { intent, years, colleges, fields, wishes } = question;
  const usesProvince =
    USES_PROVINCE.includes(intent) &&
    (intent !== "compare" || colleges.length > 0);
  const premises = [
    ...(usesProvince ? candidatePremises(question) : []),
    ...(usesProvince ? years : []).map((year) => ({
      label: `${year} 年`,
      choices: DATA_YEARS.map((held) => choice(`${held}年`)),
    })),
    ...colleges.slice(0, 4).map(({ name }) => ({
      label: name,
      opening: colleges.length > 1 ? `把${name}换成` : "换成",
    })),
    ...fields.map(({ name }) =>
      intent === "recommend"
        ? { label: name, choices: [choice("不限专业")] }
        : { label: name, opening: "专业换成" },
    ),
    ...describeWishes(wishes).map(({ topic, label }) => ({
      label,
      choices: [choice(`不限${topic}`)],
    })),
  ];
  return premises.filter((premise) => premise !== false);
}

import { tidy } from "@/lib/input/tidy";

import { typeOfClauses } from "./admission-type";

const LONGEST_LABEL = 16;
const MOST_LABELS = 3;
const MOST_MEMBERS = 6;

const LABEL =
  /(班|方向|计划|项目|学位|学堂|书院|一体化|连读|年制|[AB]类(考生)?)$/;
const PROSE = /^[-+“"含可不非设与为在该以颁授]|详见|须|要求|选拔|入[校学]|、/;
const CAMPUS = /^(?:.{2}地点[:为]?|在)?([^:、在\d]{1,6}校区)(?:办学|就读)?$/;

/** Conditions that shut a candidate out, in our own fixed words. */
const CONDITIONS: [string, RegExp][] = [
  ["只招男生", /[只仅]招收?男|^男生?$/],
  ["只招女生", /[只仅]招收?女|^女生?$/],
  ["只招英语考生", /^[只仅]?招收?英语|语种(要求)?[:须为]*英语$/],
  ["有单科成绩要求", /(外语|英语|数学|语文).{0,8}(不得?低于|≥|>=)/],
  ["有色觉要求", /色盲|色弱|单色|色觉/],
  ["有身高要求", /身高/],
  ["须面试或政审", /^(?!入学后).*(须|需).{0,6}(面试|政审|政治考)/],
];

export function clausesOf(note: string): string[] {
  return tidy(note)
    .split(/[()[\]【】;,。]|\.(?!\d)/)
    .filter(Boolean);
}

/** Keeps a note's facts, which are its class, members, campus and conditions, and none of its prose. */
export function briefNote(
  clauses: readonly string[],
  members: readonly string[],
): string | null {
  const labels = clauses.filter(
    (clause) =>
      clause.length <= LONGEST_LABEL &&
      ((LABEL.test(clause) && !PROSE.test(clause)) ||
        typeOfClauses([clause]) !== "ordinary"),
  );
  const facts = [
    ...(clauses.some((clause) => /^师范(类|专业|类专业)?$/.test(clause))
      ? ["师范"]
      : []),
    ...labels.slice(0, MOST_LABELS),
    ...(members.length > 0
      ? [
          `含${members.slice(0, MOST_MEMBERS).join("、")}${members.length > MOST_MEMBERS ? "等" : ""}`,
        ]
      : []),
    ...clauses.flatMap((clause) =>
      /学年|大[一二三四]|年/.test(clause)
        ? []
        : (CAMPUS.exec(clause)?.[1] ?? []),
    ),
    ...CONDITIONS.filter(([, words]) =>
      clauses.some((clause) => words.test(clause)),
    ).map(([fact]) => fact),
  ];
  return [...new Set(facts)].join("；") || null;
}

/** Yuan a year. A fee in another currency, or one still to be set, is unknown. */
export function parseTuition(fee: string): number | null {
  if (/^免学?费$/.test(fee)) return 0;
  return Number(/^(\d+)(?:\.\d+)?元?$/.exec(fee)?.[1]) || null;
}

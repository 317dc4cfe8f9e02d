import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import type { Profile } from "@/lib/admission/profile";
import type { Admissions, Offer } from "@/lib/admission/report/admissions";
import { BAND_CAP, BANDS } from "@/lib/admission/report/bands";
import { buildReport } from "@/lib/admission/report/build";
import { toCandidate } from "@/lib/admission/report/candidate";
import { describeReason } from "@/lib/admission/report/describe";
import { bandOf, isWithinReach, ratioOf } from "@/lib/admission/report/placing";
import { toneOf } from "@/lib/admission/report/reasons";
import type { Report, ReportItem } from "@/lib/admission/report/report";
import { formatCount, joinFacts } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";

import type { CollegeRow } from "../answer";
import type { Field, Question } from "../question";
import { meetsWishes } from "../wishes";
import { listed } from "./wording";

/** A row of a list, with what it can be sorted by. */
export interface Entry {
  row: CollegeRow;
  /** Rank ÷ reference rank: the lower, the safer. */
  ratio: number | null;
  tuition: number | null;
}

const majorsIn = (admissions: Admissions, fields: readonly Field[] = []) =>
  admissions.majorsIn(fields.flatMap(({ codes }) => codes));

export function wishedOffers(
  { offers, scale }: Admissions,
  { wishes }: Question,
): Offer[] {
  return offers.filter(({ college }) =>
    meetsWishes(college, wishes, scale.province.code),
  );
}

export function wantedMajors(admissions: Admissions, question: Question) {
  const wanted = majorsIn(admissions, question.fields);
  const avoided = majorsIn(admissions, question.wishes.avoidedFields);
  return wishedOffers(admissions, question).flatMap(({ college }) =>
    difference(wanted.get(college), avoided.get(college) ?? []).map(
      (major) => ({ college, major }),
    ),
  );
}

export function toEntry(
  item: ReportItem,
  avoidedNames: ReadonlySet<string> = new Set(),
): Entry {
  const { college, lines, band, odds, ratio, reasons } = item;
  const majors = item.majors.filter(({ name }) => !avoidedNames.has(name));
  const caution = reasons.find(
    (reason) =>
      toneOf(reason) === "caution" && !reason.kind.startsWith("oneYear"),
  );
  const note = [
    majors.length > 0 && `够得着：${listed(majors.slice(0, 3))}`,
    caution && describeReason(t, caution),
  ]
    .filter(Boolean)
    .join("；");
  const fees = majors.flatMap(({ tuition }) => tuition ?? []);
  return {
    row: {
      college,
      lines,
      standing: band ?? undefined,
      odds: odds ?? undefined,
      note: note || undefined,
    },
    ratio,
    tuition: fees.length > 0 ? Math.min(...fees) : null,
  };
}

/** A safe major this far inside its band still held after a bad year. */
const WELL_INSIDE_SAFE = 0.75;

/** Bands each college by the wanted major's own line, which may be far above the college's. */
function entriesByMajor(
  admissions: Admissions,
  profile: Profile,
  question: Question,
): Entry[] {
  const candidate = toCandidate(admissions, profile);
  const { maxTuition = Infinity } = question.wishes;
  const entries = wantedMajors(admissions, question)
    .filter(
      ({ major }) =>
        isWithinReach(candidate, major) &&
        candidate.isOpen(major) &&
        (major.tuition ?? 0) <= maxTuition,
    )
    .map(({ college, major }): Entry => {
      const { title, campus, lines, tuition } = major;
      const note =
        joinFacts(
          campus,
          tuition ? `学费每年 ${formatCount(tuition)} 元` : null,
        ) || undefined;
      return {
        row: {
          college,
          major: title.name,
          lines,
          standing: bandOf(candidate, major) ?? undefined,
          note,
        },
        ratio: ratioOf(candidate, major),
        tuition,
      };
    });
  const isThinlySafe = ({ row, ratio }: Entry) =>
    row.standing === "safe" && (ratio ?? 0) > WELL_INSIDE_SAFE;
  const highestFirst = sortBy(
    entries,
    isThinlySafe,
    ({ ratio, row }) => -(ratio ?? row.lines[0]?.score ?? 0),
  );
  const groups = candidate.rank === null ? [undefined] : BANDS;
  return groups.flatMap((band) =>
    uniqBy(
      highestFirst.filter(({ row }) => row.standing === band),
      ({ row }) => row.college.id,
    ).slice(0, BAND_CAP),
  );
}

/** The report for a question. Its wishes are conditions here, where the four steps treat them as preferences. */
export function shortlist(
  admissions: Admissions,
  profile: Profile,
  question: Question,
): { report: Report; entries: Entry[] } {
  const { wishes, fields } = question;
  const budget = wishes.maxTuition && {
    key: "cost" as const,
    weight: 3 as const,
    values: [String(wishes.maxTuition)],
  };
  // Teachers and doctors are mostly hired where they trained, so a kind of college is sought at home first.
  const nearHome = wishes.types && {
    key: "region" as const,
    weight: 1 as const,
    values: ["home"],
  };
  const priority = budget || nearHome;
  const report = buildReport(
    admissions,
    priority ? { ...profile, priorities: [priority] } : profile,
    (college) => meetsWishes(college, wishes, profile.provinceCode),
  );
  if (report.mode === "none") return { report, entries: [] };
  if (fields.length > 0)
    return { report, entries: entriesByMajor(admissions, profile, question) };

  const avoided = new Set(
    [...majorsIn(admissions, wishes.avoidedFields).values()]
      .flat()
      .map(({ title }) => title.name),
  );
  const items = budget
    ? report.items.filter(({ matchScore }) => matchScore > 0)
    : report.items;
  return { report, entries: items.map((item) => toEntry(item, avoided)) };
}

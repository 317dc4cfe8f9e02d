import clamp from "lodash/clamp";
import sortBy from "lodash/sortBy";
import moment from "moment";

import { daysUntil, nextGaokao } from "@/lib/calendar";
import type { Translate } from "@/lib/i18n";

import { DAY_FORMAT } from "./days";

export const MAX_LABEL_LENGTH = 40;

export interface Countdown {
  id: string;
  label: string;
  date: string;
}

/** What the user changed. A saved countdown replaces the suggested exam that has its id. */
export interface CountdownChanges {
  saved: readonly Countdown[];
  deletedIds: readonly string[];
}

export interface ShownCountdown extends Countdown {
  /** 0 on the day, and negative once it is done. */
  days: number;
  /** The date follows past years' pattern and has not been announced. */
  isEstimate: boolean;
}

const YEAR_DAYS = 365;
/** How long a suggested exam stays in the list as done. */
const DONE_DAYS = 30;
const SATURDAY = 6;

const saturdayFrom = (day: string) =>
  moment.utc(day).day(SATURDAY).format(DAY_FORMAT);

const EXAMS = [
  { name: "gaokao", dateIn: (year: number) => nextGaokao(new Date(year, 0)) },
  { name: "cetJune", dateIn: (year: number) => saturdayFrom(`${year}-06-12`) },
  {
    name: "cetDecember",
    dateIn: (year: number) => saturdayFrom(`${year}-12-12`),
  },
  { name: "postgrad", dateIn: (year: number) => saturdayFrom(`${year}-12-19`) },
] as const;

/** The next sitting of each exam, and this year's if it has only just passed. */
function suggestedExams(t: Translate, now: Date) {
  const thisYear = now.getFullYear();
  return EXAMS.flatMap(({ name, dateIn }) => {
    const days = daysUntil(dateIn(thisYear), now);
    const years = [
      ...(days >= -DONE_DAYS ? [thisYear] : []),
      ...(days < 0 ? [thisYear + 1] : []),
    ];
    return years.map((year) => ({
      id: `${name}-${year}`,
      label: t(`study.countdowns.exams.${name}`, { year }),
      date: dateIn(year),
      isEstimate: name !== "gaokao",
    }));
  });
}

/** The nearest first, then those that are done, the latest first. */
export function arrangeCountdowns(
  t: Translate,
  { saved, deletedIds }: CountdownChanges,
  now: Date,
): ShownCountdown[] {
  const changed = new Set([...deletedIds, ...saved.map(({ id }) => id)]);
  const countdowns = [
    ...suggestedExams(t, now).filter(({ id }) => !changed.has(id)),
    ...saved.map((countdown) => ({ ...countdown, isEstimate: false })),
  ].map((countdown) => ({
    ...countdown,
    days: daysUntil(countdown.date, now),
  }));
  return sortBy(countdowns, [
    ({ days }) => days < 0,
    ({ days }) => Math.abs(days),
  ]);
}

/** A countdown's ring fills over its last year. */
export function shareElapsed(days: number): number {
  return clamp(1 - days / YEAR_DAYS, 0, 1);
}

export function describeDaysLeft(t: Translate, days: number): string {
  if (days > 0) return t("study.countdowns.left", { days });
  return t(days === 0 ? "study.countdowns.today" : "study.countdowns.done");
}

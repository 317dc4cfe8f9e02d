import moment from "moment";

import type { Translate } from "@/lib/i18n";

/** Days are stored as the local date on which they happened, so a later change of time zone cannot move them. */
export const DAY_FORMAT = "YYYY-MM-DD";

type Weekday = "Sun" | "Mon" | "Tue" | "Wed" | "Thu" | "Fri" | "Sat";

export function dayOf(now: Date): string {
  return moment(now).format(DAY_FORMAT);
}

export function addDays(day: string, days: number): string {
  return moment.utc(day).add(days, "days").format(DAY_FORMAT);
}

export function weekdayOf(t: Translate, day: string): string {
  return t(`study.weekdays.${moment.utc(day).format("ddd") as Weekday}`);
}

export function describeDay(t: Translate, day: string): string {
  return `${moment.utc(day).format(t("study.dateFormat"))} ${weekdayOf(t, day)}`;
}

import moment from "moment";

/** Calendar days from now to a local date (YYYY-MM-DD): 0 on the day itself, negative once it is past. */
export function daysUntil(date: string, now: Date): number {
  // Rounded, as a day on which the clocks skip midnight starts at 01:00.
  return Math.round(
    moment(date).diff(moment(now).startOf("day"), "days", true),
  );
}

const EXAM_DAYS = 3;

/** The first day of the exam that is under way or comes next. */
export function nextGaokao(now: Date): string {
  const thisYears = `${now.getFullYear()}-06-07`;
  return daysUntil(thisYears, now) > -EXAM_DAYS
    ? thisYears
    : `${now.getFullYear() + 1}-06-07`;
}

/** A stored time, to the minute, on the local clock. */
export const formatTime = (isoTime: string): string =>
  moment(isoTime).format("YYYY-MM-DD HH:mm");

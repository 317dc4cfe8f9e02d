import moment from "moment";

import { addDays, DAY_FORMAT } from "./days";

/** Time zones span 26 hours, so a traveller's last check-in can be two dates ahead of today. */
const LIVE_OFFSETS = [2, 1, 0, -1];

/** Days in a row with a check-in. Today is not missed until it is over. */
export function streakOf(
  checkedDays: ReadonlySet<string>,
  today: string,
): number {
  const last = LIVE_OFFSETS.map((offset) => addDays(today, offset)).find(
    (day) => checkedDays.has(day),
  );
  if (!last) return 0;
  const day = moment.utc(last);
  let streak = 1;
  while (checkedDays.has(day.subtract(1, "day").format(DAY_FORMAT)))
    streak += 1;
  return streak;
}

import type { Profile } from "@/lib/admission/profile";
import type { Report } from "@/lib/admission/report/report";

import type { Question } from "./question";

export interface Context {
  /** Settles 今年 and 去年. */
  today: Date;
  /** The saved profile, or that of the open report. */
  profile?: Profile;
  /** The report that the chat was opened from. */
  report?: Report;
  /** The last answer's `question`, which carries all that earlier turns established. */
  previous?: Question;
}

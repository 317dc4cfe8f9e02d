import compact from "lodash/compact";

import type { Intent, Question } from "../question";
import { answerCollege } from "./college";
import { type Desk, mergeReplies, type Reply } from "./desk";
import { subjectObstacles } from "./major";
import { searchKnowledge, sureReply } from "./policy";
import { missingYearsNote } from "./years";
import { clean } from "../understand/clean";
import { readMood } from "../understand/mood";

const LOOKS_UP_A_YEAR: readonly Intent[] = ["rank", "controlLine", "cutoff"];

function specialPlanWarning(text: string): string | undefined {
  const [plan] = /中外合作|合作办学|公费师范|专项|提前批|定向/.exec(text) ?? [];
  if (
    !plan ||
    new RegExp(`不(要|想|考虑|去|报)[^\\s,，。]{0,6}${plan}`).test(text)
  )
    return undefined;
  return `${plan}单独划线，我不给它分冲稳保，**下面只是普通类**。告诉我具体学校，可以查它这一类的往年分数。`;
}

/** What must be known before the answer is read. */
export async function preface(question: Question, desk: Desk): Promise<Reply> {
  const { intent, text } = question;
  const isUpset = intent !== "distress" && readMood(clean(text)) === "distress";
  return {
    say: [
      isUpset && "先别急，路比你现在想的多，我们一步一步看。",
      LOOKS_UP_A_YEAR.includes(intent) &&
        missingYearsNote(question, desk.context.today),
      ...(intent === "recommend"
        ? [
            specialPlanWarning(text),
            ...(await subjectObstacles(question, desk)),
          ]
        : []),
    ],
    notes: [isUpset && "心里一直很难受的话，可以拨打心理援助热线 12356。"],
  };
}

/** Things that people mention beside a score which ordinary lines cannot answer, and the entry that does. */
const SIDE_TOPICS: [RegExp, string][] = [
  [/捡漏/, "bargain"],
  [/当警察/, "police"],
  [/复读/, "repeat-year"],
  [/调剂/, "adjustment"],
  [/色弱/, "colour-weak"],
  [/色盲/, "colour-blind"],
  [/[一二三]模|模考/, "mock-exam"],
  [/民办.*还是.*[专职]|[专职].*还是.*民办/, "private-or-vocational"],
];

function sideRemarks({ text }: Question, { entryById }: Desk): Reply {
  const entries = SIDE_TOPICS.flatMap(([topic, id]) =>
    topic.test(text) ? (entryById.get(id) ?? []) : [],
  );
  return {
    say: entries.flatMap(({ question, answer }) => [
      `**${question}**`,
      answer.split("\n\n")[0]?.trim(),
    ]),
  };
}

/** Where the tables have little to say, the knowledge base may have more. */
function welcomesAdvice({
  intent,
  aspect,
  candidate,
  colleges,
}: Question): boolean {
  if (intent === "college") return aspect === "notHeld";
  const needsProvince =
    LOOKS_UP_A_YEAR.includes(intent) && !candidate.provinceCode;
  return colleges.length === 0 && (intent === "compare" || needsProvince);
}

/** Second matters raised beside the main question. */
export async function postscript(
  question: Question,
  desk: Desk,
): Promise<Reply> {
  const { intent, colleges, text } = question;
  const asksFees =
    ["cutoff", "chance", "compare"].includes(intent) &&
    colleges.length > 0 &&
    text.includes("学费");
  return mergeReplies(
    compact([
      asksFees && {
        say: (await answerCollege({ ...question, aspect: "tuition" }, desk))
          .say,
      },
      (intent === "recommend" || intent === "chance") &&
        sideRemarks(question, desk),
      welcomesAdvice(question) && sureReply(searchKnowledge(question, desk)),
    ]),
  );
}

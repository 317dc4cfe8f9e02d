import omit from "lodash/omit";
import uniqBy from "lodash/uniqBy";

import { provinceOf } from "@/lib/admission/provinces";

import type { Question, Wishes } from "../question";
import { WISH_TOPICS } from "../wishes";
import { carryColleges } from "./colleges";
import { ASKS_MORE } from "./cues";
import { LISTS } from "./follow-up";

/** How a message leans on the last question: it amends it, or borrows its colleges or its majors. */
export type Leaning = "amends" | "colleges" | "majors";

/** Wishes last while the talk stays on lists of colleges, until they are taken back or replaced. */
function carryWishes(stated: Wishes, earlier: Wishes, shape: string): Wishes {
  const dropped = Object.entries(WISH_TOPICS).flatMap(([topic, keys]) =>
    new RegExp(`不限${topic}|${topic}不限`).test(shape) ? keys : [],
  );
  const movesOn =
    stated.places || stated.home || /(省外|外省|出省)也/.test(shape);
  return {
    ...omit(
      earlier,
      dropped,
      movesOn ? ["places", "home"] : [],
      /民办也/.test(shape) ? ["ownership"] : [],
    ),
    ...stated,
  };
}

/** The parts of a question that stay as they were when it is only amended. */
function unchangedParts(
  question: Question,
  previous: Question,
  shape: string,
): Partial<Question> {
  const { provinceCode } = previous.candidate;
  return {
    years: question.years.length > 0 ? question.years : previous.years,
    aspect: LISTS.includes(question.intent)
      ? (question.aspect ?? previous.aspect)
      : previous.aspect,
    page: ASKS_MORE.test(shape) ? (previous.page ?? 0) + 1 : undefined,
    // The knowledge base is searched by wording, so 那河北呢 takes the wording of the last question.
    ...(question.intent === "policy" && {
      text: previous.text.replace(
        provinceCode ? provinceOf(provinceCode).name : "",
        "",
      ),
    }),
  };
}

/** Completes a question from the one before it. */
export function carryOver(
  question: Question,
  previous: Question,
  shape: string,
  leaning?: Leaning,
): Question {
  const { intent } = question;
  const carried = { ...question };
  const wasList =
    previous.intent === "recommend" ||
    (previous.intent === "report" &&
      intent === "report" &&
      previous.aspect !== undefined);
  const wasKind =
    intent === "recommend" &&
    (previous.intent === "collegeList" ||
      (previous.intent === "cutoff" && previous.colleges.length === 0));
  const staysOnList =
    (intent === "recommend" || intent === "report") &&
    (wasList || wasKind) &&
    !/P.*[SR]|[SR].*P/.test(shape);
  const adds = intent === "compare" && !/C.*C|M.*M/.test(shape);

  if (leaning === "amends" || staysOnList)
    carried.wishes = carryWishes(question.wishes, previous.wishes, shape);
  if (leaning && leaning !== "majors" && !LISTS.includes(intent)) {
    Object.assign(
      carried,
      carryColleges(
        question,
        previous,
        /C(换|改)成C/.test(shape) ? "swap" : adds ? "add" : "replace",
      ),
    );
  }
  if (
    (leaning || staysOnList) &&
    !/不限专业|(哪些|什么|啥|哪个|各)专业/.test(shape)
  ) {
    const keepsFields =
      question.fields.length === 0 || (adds && carried.colleges.length === 0);
    carried.fields = uniqBy(
      [...(keepsFields ? previous.fields : []), ...question.fields],
      "name",
    );
  }
  if (intent === "report" && staysOnList) carried.page = previous.page;
  return leaning === "amends" && intent === previous.intent
    ? { ...carried, ...unchangedParts(question, previous, shape) }
    : carried;
}

import uniqBy from "lodash/uniqBy";

import { type College, ELITE_TAGS } from "@/lib/admission/college";

import type { Ambiguity, NamedCollege, Question } from "../question";
import { termsOf, type Word } from "./words";

type Colleges = Pick<Question, "colleges" | "ambiguities">;

const named = ({ id, name }: College): NamedCollege => ({ id, name });
const fame = ({ tags }: College) =>
  ELITE_TAGS.filter((tag) => tags.includes(tag)).length;

/** At home 山大 is the local one; elsewhere it is the better known, if one is. */
function likeliest(
  options: readonly College[],
  homeCode?: string,
): College | undefined {
  const local = options.filter(({ provinceCode }) => provinceCode === homeCode);
  const [first, second] = local.length > 0 ? local : options;
  return first && (!second || fame(first) > fame(second)) ? first : undefined;
}

/** The colleges named. A shared name that cannot be settled stands for all of its colleges; a guess stands for none. */
export function readColleges(
  words: readonly Word[],
  homeCode?: string,
): Colleges {
  const colleges: College[] = [];
  const ambiguities: Ambiguity[] = [];
  for (const term of termsOf(words, "college", "group")) {
    if (term.kind === "group") {
      colleges.push(...term.members);
      continue;
    }
    const meant = term.isGuess ? undefined : likeliest(term.options, homeCode);
    if (meant) colleges.push(meant);
    else if (!term.isGuess) colleges.push(...term.options);
    if (term.isGuess || term.options.length > 1) {
      const options = uniqBy(
        [...(meant ? [meant] : []), ...term.options],
        "id",
      ).map(named);
      ambiguities.push({
        typed: term.text,
        options,
        assumed: meant !== undefined,
      });
    }
  }
  return { colleges: uniqBy(colleges, "id").map(named), ambiguities };
}

/** The colleges of a follow-up: the earlier ones, or with one settled, added or put in their place. */
export function carryColleges(
  stated: Colleges,
  previous: Question,
  adds: boolean,
): Colleges {
  const [first] = stated.colleges;
  if (!first) {
    return stated.ambiguities.length > 0
      ? stated
      : {
          colleges: previous.colleges,
          ambiguities: previous.ambiguities.filter(({ assumed }) => !assumed),
        };
  }
  const settled = previous.ambiguities.find(({ options }) =>
    options.some(({ id }) => id === first.id),
  );
  const others = previous.colleges.filter(
    ({ id }) => !settled?.options.some((option) => option.id === id),
  );
  return settled || adds
    ? { ...stated, colleges: uniqBy([...others, ...stated.colleges], "id") }
    : stated;
}

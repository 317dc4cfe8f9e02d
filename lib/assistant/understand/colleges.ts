import differenceBy from "lodash/differenceBy";
import uniqBy from "lodash/uniqBy";

import { type College, ELITE_TAGS } from "@/lib/admission/college";
import { nameKey } from "@/lib/search/name-key";

import { MAX_COLLEGES } from "../limits";
import type { Ambiguity, Field, NamedCollege, Question } from "../question";
import { shapeOf, termsOf, type Word } from "./words";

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

/** Each college's own field, when every one of several is followed by one. */
function pairedFields(words: readonly Word[]): Field[] {
  const shape = shapeOf(words).replace(/[^CM]/g, "");
  return /^(CM){2,}$/.test(shape)
    ? termsOf(words, "field").map(({ field }) => field)
    : [];
}

/** The colleges named. A shared name that cannot be settled stands for all of its colleges; a guess stands for none. */
export function readColleges(
  words: readonly Word[],
  homeCode?: string,
): Colleges {
  const colleges: NamedCollege[] = [];
  const ambiguities: Ambiguity[] = [];
  const fields = pairedFields(words);
  termsOf(words, "college", "group").forEach((term, index) => {
    const add = (meant: readonly College[]) =>
      colleges.push(
        ...meant.map((college) => ({
          ...named(college),
          field: fields[index],
        })),
      );
    if (term.kind === "group") return add(term.members);

    const meant = term.isGuess ? undefined : likeliest(term.options, homeCode);
    if (!term.isGuess) add(meant ? [meant] : term.options);
    // A former name or a slip is answered, and the user is told which college that was taken to be.
    const isRespelt =
      /(大学|学院|学校)$/.test(term.text) &&
      !meant?.parentId &&
      !nameKey(meant?.name ?? "").includes(term.text);
    if (!meant || term.options.length > 1 || term.isLoose || isRespelt) {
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
  });
  return {
    colleges: uniqBy(colleges, "id").slice(0, MAX_COLLEGES),
    ambiguities: uniqBy(ambiguities, "typed"),
  };
}

/** The colleges of a follow-up: the earlier ones, with one of them settled, or changed as the message says. */
export function carryColleges(
  stated: Colleges,
  previous: Question,
  change: "add" | "swap" | "replace",
): Colleges {
  const [first, ...rest] = stated.colleges;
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
  const leaving = change === "swap" ? [first] : (settled?.options ?? []);
  const staying =
    settled || change !== "replace"
      ? differenceBy(previous.colleges, leaving, "id")
      : [];
  return {
    ambiguities: stated.ambiguities,
    colleges: uniqBy(
      [...staying, ...(change === "swap" ? rest : stated.colleges)],
      "id",
    ).slice(-MAX_COLLEGES),
  };
}

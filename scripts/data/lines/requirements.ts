import memoize from "lodash/memoize";

import { categoryCodeOf } from "@/lib/admission/major";
import type { SubjectRequirement } from "@/lib/admission/subjects";

import { commonest, groupInto } from "../collections";
import type { DraftPool, DraftProgramme } from "./draft";
import type { Side } from "../importers/raw";

const usualAmong = (programmes: readonly DraftProgramme[] = []) =>
  commonest(programmes.map((programme) => programme.requirement))?.value;

const categoryOf = ({ link }: DraftProgramme) =>
  categoryCodeOf(link.fieldCodes[0] ?? "");

/**
 * Xinjiang's and Tibet's plans name no subjects, yet their next candidates elect them. A college asks
 * the same of every province, so such a major takes the requirement that it has elsewhere: at the
 * same college if possible, else at most colleges, else in most of its category.
 */
export function createRequirementGuesser(
  pools: readonly DraftPool[],
  side: Side,
) {
  const known = pools
    .filter((pool) => pool.side === side)
    .flatMap((pool) =>
      pool.programmes.filter((programme) => programme.requirement),
    );
  const byCollege = groupInto(known, (programme) => programme.college);
  const byName = groupInto(known, (programme) => programme.name);
  const byCategory = groupInto(known.filter(categoryOf), categoryOf);
  const usualIn = memoize(usualAmong);

  return (programme: DraftProgramme): SubjectRequirement =>
    usualAmong(
      byCollege
        .get(programme.college)
        ?.filter(({ name }) => name === programme.name),
    ) ??
    usualIn(byName.get(programme.name)) ??
    usualIn(byCategory.get(categoryOf(programme))) ?? {
      allOf: side === "general" ? [] : [side],
      anyOf: [],
    };
}

import { categoryCodeOf, type CatalogueLink } from "@/lib/admission/major";

import type { CatalogueMajor } from "../model";

export const NOT_IN_CATALOGUE: CatalogueLink = {
  majorCode: null,
  fieldCodes: [],
};

/** Joins programmes to the catalogue by whole names only: 书法学 is not 法学. */
export function createCatalogueLinker(majors: readonly CatalogueMajor[]) {
  const majorCodes = new Map(majors.map((major) => [major.name, major.code]));
  const categoryCodes = new Map(
    majors.map((major) => [major.category, categoryCodeOf(major.code)]),
  );
  const codeOf = (name: string) =>
    majorCodes.get(name) ?? categoryCodes.get(name);

  function membersIn(clauses: readonly string[]): string[] {
    const names = clauses
      .flatMap((clause) => clause.split(/[、:/+]/))
      .map((name) =>
        name.replace(/^.*(包含|涵盖|含|包括)(专业)?|等?(\d+个)?专业$|等$/g, ""),
      );
    return [...new Set(names)].filter(codeOf);
  }

  return function link(
    name: string,
    category: string,
    clauses: readonly string[],
  ) {
    const majorCode = majorCodes.get(name);
    if (majorCode)
      return { link: { majorCode, fieldCodes: [majorCode] }, members: [] };

    const members = membersIn(clauses).filter((member) => member !== name);
    const categoryCode = categoryCodes.get(name) ?? categoryCodes.get(category);
    const codes = members.length > 0 ? members.map(codeOf) : [categoryCode];
    return {
      link: {
        majorCode: null,
        fieldCodes: codes.filter((code) => code !== undefined).sort(),
      },
      members,
    };
  };
}

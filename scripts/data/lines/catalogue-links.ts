import { categoryCodeOf, type CatalogueLink } from "@/lib/admission/major";

import type { CatalogueMajor } from "../model";

export const NURSING = "1011";
export const ARTS = "13";

export const NOT_IN_CATALOGUE: CatalogueLink = {
  majorCode: null,
  fieldCodes: [],
};

/** A second degree, or a class picked after entry, is not what a candidate is admitted to. */
const SECOND_SUBJECT = /双学[士位]|联合学士|辅修|微专业|选拔/;

const isScience = (code: string) => /^(07|08|09|10)/.test(code);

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
      .filter((clause) => !SECOND_SUBJECT.test(clause))
      .flatMap((clause) => clause.split(/[、:/]/))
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

    const ownCode = categoryCodes.get(name);
    // A language class that lists 人工智能 teaches it on the side. Only a 试验班 spans sciences and humanities.
    const members = membersIn(clauses).filter(
      (member) =>
        member !== name &&
        (!ownCode || isScience(ownCode) === isScience(codeOf(member) ?? "")),
    );
    const categoryCode = ownCode ?? categoryCodes.get(category);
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

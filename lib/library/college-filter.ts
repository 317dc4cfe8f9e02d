import {
  type College,
  COLLEGE_TYPES,
  type CollegeType,
  ELITE_TAGS,
  type EliteTag,
  type Level,
  LEVELS,
  type Ownership,
} from "@/lib/admission/college";
import { PROVINCES } from "@/lib/admission/provinces";

/** A college must have one value of every facet that has any. */
export interface CollegeFilter {
  tags: readonly EliteTag[];
  provinces: readonly string[];
  types: readonly CollegeType[];
  ownerships: readonly Ownership[];
  levels: readonly Level[];
}

export const NO_FILTER: CollegeFilter = {
  tags: [],
  provinces: [],
  types: [],
  ownerships: [],
  levels: [],
};

/** Choosing nothing in a facet allows everything. */
export const allows = <Value>(
  chosen: readonly Value[],
  value: Value,
): boolean => chosen.length === 0 || chosen.includes(value);

export function matchesFilter(
  college: College,
  filter: CollegeFilter,
): boolean {
  return (
    (filter.tags.length === 0 ||
      filter.tags.some((tag) => college.tags.includes(tag))) &&
    allows(filter.provinces, college.provinceCode) &&
    allows(filter.types, college.type) &&
    allows(filter.ownerships, college.ownership) &&
    allows(filter.levels, college.level)
  );
}

export function countChosen(filter: CollegeFilter): number {
  return Object.values(filter).flat().length;
}

/** The filter that a link asks for. A value that is not known is ignored. */
export function filterFromLink(link: Record<string, unknown>): CollegeFilter {
  return {
    ...NO_FILTER,
    tags: ELITE_TAGS.filter((tag) => tag === link.tag),
    provinces: PROVINCES.map(({ code }) => code).filter(
      (code) => code === link.province,
    ),
    types: COLLEGE_TYPES.filter((type) => type === link.type),
    levels: LEVELS.filter((level) => level === link.level),
  };
}

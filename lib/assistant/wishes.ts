import type { College } from "@/lib/admission/college";
import { formatCount } from "@/lib/format";
import { inChinese as t } from "@/lib/i18n";

import type { Place, Wishes } from "./question";

/** As people say it: 武汉, 大理, 喀什. */
export const cityOf = ({ city }: College): string =>
  city.replace(/市$|地区$/, "").replace(/^(..).*自治州$/, "$1");

function isIn(college: College, { cities, provinceCodes }: Place): boolean {
  return cities
    ? cities.includes(cityOf(college))
    : provinceCodes.includes(college.provinceCode);
}

function isWhereWished(
  college: College,
  { places = [], avoidedPlaces = [], home }: Wishes,
  homeCode?: string,
): boolean {
  const isHome = college.provinceCode === homeCode;
  if (
    (home === "leave" && isHome) ||
    avoidedPlaces.some((place) => isIn(college, place))
  )
    return false;
  const staysHome = home === "stay" && homeCode !== undefined;
  if (places.length === 0 && !staysHome) return true;
  return (staysHome && isHome) || places.some((place) => isIn(college, place));
}

/** Whether a college meets the wishes that concern colleges. Fees and fields concern its majors. */
export function meetsWishes(
  college: College,
  wishes: Wishes,
  homeCode?: string,
): boolean {
  const { tags, types, avoidedTypes, ownership } = wishes;
  return (
    isWhereWished(college, wishes, homeCode) &&
    (!tags || tags.some((tag) => college.tags.includes(tag))) &&
    !(wishes.isNonElite && college.tags.includes("211")) &&
    (!types || types.includes(college.type)) &&
    !wishes.avoidedColleges?.some(({ id }) => id === college.id) &&
    !avoidedTypes?.includes(college.type) &&
    (!ownership || college.ownership === ownership)
  );
}

/** The words that take wishes back (不限地区), and the wishes that each covers. */
export const WISH_TOPICS = {
  地区: ["places", "avoidedPlaces", "home"],
  层次: ["tags", "isNonElite", "level"],
  类型: ["types", "avoidedTypes"],
  性质: ["ownership"],
  学费: ["maxTuition"],
  专业: ["avoidedFields"],
  学校: ["avoidedColleges"],
} as const satisfies Record<string, readonly (keyof Wishes)[]>;

export type WishTopic = keyof typeof WISH_TOPICS;

const names = (items?: readonly { name: string }[]) =>
  items?.map(({ name }) => name).join("、");

export function describeWishes(
  wishes: Wishes,
): { topic: WishTopic; label: string }[] {
  const {
    places,
    avoidedPlaces,
    home,
    tags,
    level,
    types,
    avoidedTypes,
    ownership,
    maxTuition,
    avoidedFields,
  } = wishes;
  const typeNames = (kinds: typeof types) =>
    kinds?.map((type) => `${t(`terms.type.${type}`)}类`).join("、");
  const labels: [WishTopic, string | undefined][] = [
    ["地区", home && (home === "stay" ? "省内" : "省外")],
    ["地区", names(places)],
    ["地区", avoidedPlaces && `不去${names(avoidedPlaces)}`],
    ["性质", ownership && t(`terms.ownership.${ownership}`)],
    ["类型", typeNames(types)],
    ["类型", avoidedTypes && `不要${typeNames(avoidedTypes)}`],
    ["层次", tags?.map((tag) => t(`terms.tag.${tag}`)).join("或")],
    ["层次", wishes.isNonElite && "双非"],
    ["层次", level && t(`terms.level.${level}`)],
    ["学费", maxTuition ? `学费 ${formatCount(maxTuition)} 元以内` : undefined],
    ["学校", wishes.avoidedColleges && `除了${names(wishes.avoidedColleges)}`],
    ["专业", avoidedFields && `不学${names(avoidedFields)}`],
  ];
  return labels.flatMap(([topic, label]) => (label ? [{ topic, label }] : []));
}

export const joinWishes = (wishes: Wishes): string =>
  describeWishes(wishes)
    .map(({ label }) => label)
    .join("、");

import { z } from "zod";

import type { Translate } from "@/lib/i18n";

import {
  COLLEGE_TYPES,
  ELITE_TAGS,
  type CollegeType,
  type EliteTag,
} from "./college";
import { FIELD_IDS, isCatalogueCode, isFieldId } from "./fields";
import { PROVINCES, provinceOf } from "./provinces";

export const PRIORITY_KEYS = [
  "region",
  "tag",
  "type",
  "field",
  "cost",
] as const;
export type PriorityKey = (typeof PRIORITY_KEYS)[number];

const REGION_GROUPS = {
  capital: ["11", "12", "13"],
  yangtzeDelta: ["31", "32", "33", "34"],
  south: ["44", "45", "46"],
  central: ["41", "42", "43"],
  sichuanChongqing: ["50", "51"],
  northeast: ["21", "22", "23"],
  northwest: ["61", "62", "63", "64", "65"],
};

type RegionGroupId = "home" | keyof typeof REGION_GROUPS;
const REGION_GROUP_IDS = [
  "home",
  ...Object.keys(REGION_GROUPS),
] as RegionGroupId[];

const isRegionGroup = (value: string): value is RegionGroupId =>
  (REGION_GROUP_IDS as string[]).includes(value);

/** Each tier is a ceiling in yuan a year, since no family minds paying less. */
export const COST_TIERS = {
  low: "8000",
  medium: "20000",
  high: "40000",
} as const;

/** What step 3 offers. */
export const PRIORITY_CHOICES: Record<PriorityKey, readonly string[]> = {
  region: [...REGION_GROUP_IDS, ...PROVINCES.map((province) => province.code)],
  tag: ELITE_TAGS,
  type: COLLEGE_TYPES,
  field: FIELD_IDS,
  cost: Object.values(COST_TIERS),
};

/** Beyond the offered choices, a field may be any catalogue code and a cost any ceiling. */
export function isChoice(key: PriorityKey, value: string): boolean {
  if (key === "cost") return /^[1-9]\d{3,5}$/.test(value);
  return (
    PRIORITY_CHOICES[key].includes(value) ||
    (key === "field" && isCatalogueCode(value))
  );
}

export const MAX_PRIORITIES = 20;
export const MAX_PRIORITY_VALUES = 60;

/** A priority is met when any of its values is. */
export const prioritySchema = z
  .object({
    key: z.enum(PRIORITY_KEYS),
    weight: z.literal([1, 2, 3]),
    values: z.array(z.string()).min(1).max(MAX_PRIORITY_VALUES),
  })
  .refine(({ key, values }) => values.every((value) => isChoice(key, value)), {
    path: ["values"],
    error: "Not a choice of this priority",
  });

export type Priority = z.infer<typeof prioritySchema>;

export function provincesOfRegion(value: string, homeCode: string): string[] {
  if (!isRegionGroup(value)) return [value];
  return value === "home" ? [homeCode] : REGION_GROUPS[value];
}

export function describeChoice(
  t: Translate,
  key: PriorityKey,
  value: string,
): string {
  switch (key) {
    case "region":
      return isRegionGroup(value)
        ? t(`advice.region.${value}`)
        : provinceOf(value).name;
    case "tag":
      return t(`terms.tag.${value as EliteTag}`);
    case "type":
      return t(`terms.type.${value as CollegeType}`);
    case "field":
      return isFieldId(value)
        ? t(`advice.field.${value}`)
        : t("advice.catalogueCode", { code: value });
    case "cost":
      return t("advice.costCeiling", { ceiling: Number(value) });
  }
}

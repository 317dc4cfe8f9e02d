export const COLLEGE_TYPES = [
  "comprehensive",
  "engineering",
  "normal",
  "medical",
  "finance",
  "arts",
  "other",
] as const;
export type CollegeType = (typeof COLLEGE_TYPES)[number];

/** "dfc" is Double First-Class (双一流). */
export const ELITE_TAGS = ["985", "211", "dfc"] as const;
export type EliteTag = (typeof ELITE_TAGS)[number];

export const OWNERSHIPS = ["public", "private", "jointVenture"] as const;
export type Ownership = (typeof OWNERSHIPS)[number];

/** 本科 and 专科. */
export const LEVELS = ["undergraduate", "vocational"] as const;
export type Level = (typeof LEVELS)[number];

export interface College {
  /** Stable between data versions. */
  id: string;
  name: string;
  /** Where the college is registered, never where its candidates come from. */
  provinceCode: string;
  city: string;
  type: CollegeType;
  tags: EliteTag[];
  ownership: Ownership;
  level: Level;
  /** Set on a branch campus, which admits on lines of its own. */
  parentId: string | null;
}

/** 河北工业大学 and 西藏民族大学 stand outside the provinces that run them. */
const PROVINCE_OF_CITY: Record<string, string> = { 天津市: "12", 咸阳市: "61" };

/** The code of the province where a college's students live. */
export const locationOf = ({ city, provinceCode }: College): string =>
  PROVINCE_OF_CITY[city] ?? provinceCode;

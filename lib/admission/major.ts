import type { SubjectRequirement } from "./subjects";

/** The catalogue's disciplines (门类), in its order. */
export const DISCIPLINES = [
  { code: "01", name: "哲学" },
  { code: "02", name: "经济学" },
  { code: "03", name: "法学" },
  { code: "04", name: "教育学" },
  { code: "05", name: "文学" },
  { code: "06", name: "历史学" },
  { code: "07", name: "理学" },
  { code: "08", name: "工学" },
  { code: "09", name: "农学" },
  { code: "10", name: "医学" },
  { code: "12", name: "管理学" },
  { code: "13", name: "艺术学" },
] as const;

/** A major of the national undergraduate catalogue. */
export interface Major {
  /** As printed: 080901, 030101K. It starts with its category's code, and that with its discipline's. */
  code: string;
  name: string;
  /** Toneless syllables with spaces between them. */
  pinyin: string;
  disciplineCode: string;
  discipline: string;
  categoryCode: string;
  category: string;
}

export interface MajorDetail extends Major {
  degree: string;
  /** As the catalogue words it: 四年, 五年,四年. */
  duration: string;
  intro: string;
  careers: string[];
  caution: string | null;
  /** What most colleges ask for, and the share of them that do; null where no plan names the major. */
  usualRequirement: { requirement: SubjectRequirement; share: number } | null;
}

/** Where a programme sits in the catalogue. 专科 programmes are not in it. */
export interface CatalogueLink {
  /** Set when the programme is exactly one major. */
  majorCode: string | null;
  /** Everything that it leads to: its major, the members of its class, or else a four-digit category. */
  fieldCodes: readonly string[];
}

/** Whether a programme leads to a discipline, category or major. A whole category leads to each of its majors. */
export function leadsTo(
  { fieldCodes }: Pick<CatalogueLink, "fieldCodes">,
  code: string,
): boolean {
  return fieldCodes.some(
    (field) => field.startsWith(code) || code.startsWith(field),
  );
}

export const categoryCodeOf = (code: string): string => code.slice(0, 4);

import { tidy } from "@/lib/input/tidy";

export type TrackMode = "old" | "new3+3" | "new3+1+2";

/** What one choice on the application form names: a college, a group of its majors, or one major. */
export type FormUnit = "college" | "group" | "major";

export interface Province {
  /** The two-digit division code of GB/T 2260. */
  code: string;
  name: string;
  /** The mode from `reformYear` on; earlier exams were "old" (理科 and 文科). */
  reformMode: Exclude<TrackMode, "old">;
  reformYear: number;
  maxScore: number;
  rankTable: "published" | "estimated" | "none";
  /** The ordinary undergraduate form, as of the latest year whose rule is known. */
  form: { unit: FormUnit; choices: number; year: number };
  authority: string;
}

// prettier-ignore
const FACTS = [
  ["11", "北京", "new3+3", 2020, 750, "published", "group", 30, 2026, "北京教育考试院"],
  ["12", "天津", "new3+3", 2020, 750, "published", "group", 50, 2026, "天津市教育招生考试院"],
  ["13", "河北", "new3+1+2", 2021, 750, "published", "major", 96, 2026, "河北省教育考试院"],
  ["14", "山西", "new3+1+2", 2025, 750, "published", "group", 45, 2026, "山西省招生考试管理中心"],
  ["15", "内蒙古", "new3+1+2", 2025, 750, "published", "group", 45, 2026, "内蒙古自治区教育考试院"],
  ["21", "辽宁", "new3+1+2", 2021, 750, "published", "major", 112, 2026, "辽宁省高中等教育招生考试委员会办公室"],
  ["22", "吉林", "new3+1+2", 2024, 750, "published", "group", 50, 2026, "吉林省教育考试院"],
  ["23", "黑龙江", "new3+1+2", 2024, 750, "published", "group", 40, 2024, "黑龙江省招生考试院"],
  ["31", "上海", "new3+3", 2017, 660, "published", "group", 24, 2026, "上海市教育考试院"],
  ["32", "江苏", "new3+1+2", 2021, 750, "published", "group", 40, 2026, "江苏省教育考试院"],
  ["33", "浙江", "new3+3", 2017, 750, "published", "major", 80, 2026, "浙江省教育考试院"],
  ["34", "安徽", "new3+1+2", 2024, 750, "published", "group", 45, 2026, "安徽省教育招生考试院"],
  ["35", "福建", "new3+1+2", 2021, 750, "published", "group", 50, 2026, "福建省教育考试院"],
  ["36", "江西", "new3+1+2", 2024, 750, "published", "group", 45, 2026, "江西省教育考试院"],
  ["37", "山东", "new3+3", 2020, 750, "published", "major", 96, 2026, "山东省教育招生考试院"],
  ["41", "河南", "new3+1+2", 2025, 750, "published", "group", 48, 2026, "河南省教育考试院"],
  ["42", "湖北", "new3+1+2", 2021, 750, "published", "group", 45, 2026, "湖北省教育考试院"],
  ["43", "湖南", "new3+1+2", 2021, 750, "published", "group", 45, 2026, "湖南省教育考试院"],
  ["44", "广东", "new3+1+2", 2021, 750, "published", "group", 45, 2026, "广东省教育考试院"],
  ["45", "广西", "new3+1+2", 2024, 750, "published", "group", 40, 2026, "广西壮族自治区招生考试院"],
  ["46", "海南", "new3+3", 2020, 900, "published", "group", 30, 2026, "海南省考试局"],
  ["50", "重庆", "new3+1+2", 2021, 750, "published", "major", 96, 2026, "重庆市教育考试院"],
  ["51", "四川", "new3+1+2", 2025, 750, "published", "group", 45, 2026, "四川省教育考试院"],
  ["52", "贵州", "new3+1+2", 2024, 750, "published", "major", 96, 2026, "贵州省招生考试院"],
  ["53", "云南", "new3+1+2", 2025, 750, "published", "group", 40, 2026, "云南省招生考试院"],
  ["54", "西藏", "new3+1+2", 2027, 750, "none", "college", 10, 2026, "西藏自治区教育考试院"],
  ["61", "陕西", "new3+1+2", 2025, 750, "published", "group", 45, 2026, "陕西省教育考试院"],
  ["62", "甘肃", "new3+1+2", 2024, 750, "published", "group", 45, 2026, "甘肃省教育考试院"],
  ["63", "青海", "new3+1+2", 2025, 750, "published", "major", 96, 2026, "青海省教育招生考试院"],
  ["64", "宁夏", "new3+1+2", 2025, 750, "published", "group", 45, 2026, "宁夏教育考试院"],
  ["65", "新疆", "new3+1+2", 2027, 750, "estimated", "college", 18, 2026, "新疆维吾尔自治区教育考试院"],
] as const;

export const PROVINCES: readonly Province[] = FACTS.map(
  ([
    code,
    name,
    reformMode,
    reformYear,
    maxScore,
    rankTable,
    unit,
    choices,
    year,
    authority,
  ]) => ({
    code,
    name,
    reformMode,
    reformYear,
    maxScore,
    rankTable,
    form: { unit, choices, year },
    authority,
  }),
);

const BY_CODE = new Map(PROVINCES.map((province) => [province.code, province]));

export function provinceOf(code: string): Province {
  const province = BY_CODE.get(code);
  if (!province) throw new RangeError(`Unknown province code ${code}`);
  return province;
}

/** Finds a province by its code or its name as people write it: 河南, 河南省, 广西壮族自治区. */
export function findProvince(text: string): Province | undefined {
  const name = tidy(text).replace(/(省|市|(壮族|回族|维吾尔)?自治区)$/, "");
  return (
    BY_CODE.get(name) ?? PROVINCES.find((province) => province.name === name)
  );
}

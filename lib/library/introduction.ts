import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";

import type {
  College,
  CollegeType,
  EliteTag,
  Ownership,
} from "@/lib/admission/college";
import type { Major } from "@/lib/admission/major";

import { placeOf } from "./college-facts";

interface Facts extends College {
  department: string;
  formerNames: readonly string[];
  firstClassDisciplines: readonly string[];
}

const OWNERSHIPS: Record<Ownership, string> = {
  public: "公办",
  private: "民办",
  jointVenture: "合作办学的",
};
const PROGRAMMES: Record<EliteTag, string> = {
  "985": "「985 工程」",
  "211": "「211 工程」",
  dfc: "「双一流」",
};
const TYPES: Record<CollegeType, string> = {
  comprehensive: "综合类",
  engineering: "理工类",
  normal: "师范类",
  medical: "医药类",
  finance: "财经类",
  arts: "艺术类",
  other: "",
};

function describeKind(college: Facts, parent?: College): string {
  const level =
    college.level === "undergraduate" ? "本科院校" : "高职（专科）院校";
  const kind = parent
    ? `属于${parent.name}，单独招生，录取线与本部不同`
    : `是一所${OWNERSHIPS[college.ownership]}${TYPES[college.type]}${level}`;
  const department =
    college.department && !parent ? `，由${college.department}主管` : "";
  return `${college.name}位于${placeOf(college)}，${kind}${department}。`;
}

function describeStanding(
  { tags, firstClassDisciplines }: Facts,
  parent?: College,
): string {
  if (tags.length === 0) return "";
  const count = firstClassDisciplines.length;
  const disciplines = count > 0 ? `，有 ${count} 个一流建设学科` : "";
  return `${parent?.name ?? "学校"}是${tags.map((tag) => PROGRAMMES[tag]).join("")}建设高校${disciplines}。`;
}

function describeMajors(majors: readonly Pick<Major, "discipline">[]): string {
  if (majors.length === 0) return "";
  const largest = sortBy(
    Object.entries(countBy(majors, "discipline")),
    ([, count]) => -count,
  ).slice(0, 3);
  const shares = largest
    .map(([discipline, count]) => `${discipline} ${count} 个`)
    .join("、");
  return `招生数据涉及普通本科目录中的 ${majors.length} 个专业${largest.length > 1 ? `，其中${shares}` : ""}。`;
}

/** A paragraph that says only what the data holds. Like all content, it is Chinese in either language. */
export function introduce(
  college: Facts,
  majors: readonly Pick<Major, "discipline">[],
  parent?: College,
): string {
  const formerNames =
    college.formerNames.length > 0
      ? `曾用名${college.formerNames.join("、")}。`
      : "";
  return (
    describeKind(college, parent) +
    describeStanding(college, parent) +
    describeMajors(majors) +
    formerNames
  );
}

import type { Level } from "@/lib/admission/college";
import type { AdmissionType, Line } from "@/lib/admission/lines";
import type { CatalogueLink } from "@/lib/admission/major";
import type { Province } from "@/lib/admission/provinces";
import type { RankTable } from "@/lib/admission/rank-table";
import type { SubjectRequirement } from "@/lib/admission/subjects";

import type { KnownCollege } from "../colleges/directory";
import type { RawControlLine } from "../importers/control-lines";
import type { RawCollegeLine, RawLine, Side } from "../importers/raw";

export type Ranking = Pick<Line, "minRank" | "rankKind" | "rankBound">;

export const UNRANKED: Ranking = {
  minRank: null,
  rankKind: "none",
  rankBound: null,
};

/** A line while the build is still ranking and repairing it. */
export interface DraftLine extends RawLine {
  level: Level;
  admissionType: AdmissionType;
  ranking: Ranking;
}

export interface DraftCollegeLine extends DraftLine {
  college: KnownCollege;
  note: string | null;
  /** "derived" is taken from the college's majors, and so is not a row of any source. */
  role: RawCollegeLine["role"] | "derived";
}

export interface DraftMajorLine extends DraftLine {
  average: number | null;
}

export interface DraftProgramme {
  side: Side;
  college: KnownCollege;
  name: string;
  note: string | null;
  link: CatalogueLink;
  admitsApart: boolean;
  planYear: number;
  /** The admission type in the plan. A past line may have had another. */
  planType: AdmissionType;
  /** Null where the plan names no subjects. */
  requirement: SubjectRequirement | null;
  tuition: number | null;
  studyYears: number | null;
  lines: DraftMajorLine[];
}

export interface DraftPool {
  province: Province;
  side: Side;
  rankTables: Map<number, RankTable>;
  controlLines: RawControlLine[];
  collegeLines: DraftCollegeLine[];
  programmes: DraftProgramme[];
  /** The line of each college, year and level, once repairs have settled it. */
  mainLines: Set<DraftCollegeLine>;
}

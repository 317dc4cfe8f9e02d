import type { College, Level } from "@/lib/admission/college";
import type { ControlLine } from "@/lib/admission/control-lines";
import type { CollegeLine, Pool, Programme } from "@/lib/admission/lines";
import type { Major, MajorDetail } from "@/lib/admission/major";
import type { RankTable } from "@/lib/admission/rank-table";
import type { Admissions } from "@/lib/admission/report/admissions";
import type { Scale } from "@/lib/admission/standing";
import type { QaEntry } from "@/lib/knowledge/qa";
import type { QaSearch } from "@/lib/knowledge/qa-search";
import type { SearchableCollege } from "@/lib/search/colleges";
import type { NameSearch } from "@/lib/search/name-search";

export interface CollegeFacts extends SearchableCollege {
  department: string;
  firstClassDisciplines: readonly string[];
}

/** The reference data that the assistant reads. */
export interface Source {
  /** `all` has the best known first. */
  colleges(): Promise<{
    all: SearchableCollege[];
    nameSearch(): NameSearch<College>;
  }>;
  majors(): Promise<{ all: Major[]; nameSearch: NameSearch<Major> }>;
  qaEntries(): Promise<QaEntry[]>;
  qaSearch(): Promise<QaSearch>;
  collegeFacts(id: string): Promise<CollegeFacts | null>;
  majorDetail(code: string): Promise<MajorDetail | null>;
  majorsOffered(collegeId: string): Promise<Major[]>;
  collegesOffering(majorCode: string): Promise<string[]>;
  rankTable(pool: Pool, year: number): Promise<RankTable>;
  controlLines(pool: Pool, year: number): Promise<ControlLine[]>;
  linesOfCollege(pool: Pool, collegeId: string): Promise<CollegeLine[]>;
  programmesOfCollege(pool: Pool, collegeId: string): Promise<Programme[]>;
  scale(pool: Pool): Promise<Scale>;
  admissions(pool: Pool, level: Level): Promise<Admissions>;
}

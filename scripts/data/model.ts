import type { CollegeDetail } from "@/db/reference/colleges";
import type { DataSource } from "@/db/reference/data-info";
import type { ControlLine } from "@/lib/admission/control-lines";
import type {
  CollegeLine,
  MajorLine,
  Pool,
  Programme,
} from "@/lib/admission/lines";
import type { RankTable } from "@/lib/admission/rank-table";

export interface CatalogueMajor {
  code: string;
  name: string;
  category: string;
  degree: string;
  duration: string;
}

export interface Word {
  word: string;
  phonetic: string | null;
  meaning: string;
  cet4: boolean;
  cet6: boolean;
}

export type CollegeRecord = Omit<CollegeDetail, "pinyin">;
export type ControlLineRecord = Omit<ControlLine, "track">;
export type CollegeLineRecord = Omit<CollegeLine, "track">;
export type MajorLineRecord = Omit<MajorLine, "track">;
export type ProgrammeRecord = Omit<Programme, "id" | "lines"> & {
  lines: MajorLineRecord[];
};

/** Everything held for one province and track. */
export interface PoolData extends Pool {
  rankTables: Map<number, RankTable>;
  controlLines: ControlLineRecord[];
  collegeLines: CollegeLineRecord[];
  programmes: ProgrammeRecord[];
}

/** What the writer turns into a reference file. */
export interface ReferenceData {
  madeUp: boolean;
  years: readonly number[];
  planYear: number;
  sources: DataSource[];
  colleges: CollegeRecord[];
  majors: CatalogueMajor[];
  pools: PoolData[];
  /** Most frequent first. */
  words: Word[];
}

import { LEVELS, type Level } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";

/** The `province` and `track` columns. Track is 1 for 历史类 and 文科 and 0 for the rest, so years line up. */
export function poolKey({
  provinceCode,
  track,
}: Pool): [province: number, track: number] {
  return [
    Number(provinceCode),
    track === "history" || track === "arts" ? 1 : 0,
  ];
}

export const levelKey = (level: Level): number => LEVELS.indexOf(level);

/**
 * The reference tables. Each is clustered on the key that it is read by, so there are no secondary
 * indexes. A `key` is private to one data version; an `id` or `code` is stable between versions.
 */
export function referenceSchema(years: readonly number[]): string {
  const lineColumns = years.map(
    (year) =>
      `score_${year} INTEGER, rank_${year} INTEGER, average_${year} INTEGER, kind_${year} INTEGER,`,
  );

  return `
    CREATE TABLE data_info (version TEXT NOT NULL, made_up INTEGER NOT NULL, plan_year INTEGER NOT NULL);

    CREATE TABLE sources (
      id TEXT PRIMARY KEY, credit TEXT NOT NULL, licence TEXT, provides TEXT NOT NULL
    ) WITHOUT ROWID;

    CREATE TABLE coverage (
      province INTEGER, track INTEGER, year INTEGER, level INTEGER,
      colleges INTEGER NOT NULL, ranked_colleges INTEGER NOT NULL, college_lines INTEGER NOT NULL,
      major_lines INTEGER NOT NULL, averages INTEGER NOT NULL, figure TEXT,
      PRIMARY KEY (province, track, year, level)
    ) WITHOUT ROWID;

    CREATE TABLE colleges (
      key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, name TEXT NOT NULL, pinyin TEXT NOT NULL,
      province_code TEXT NOT NULL, city TEXT NOT NULL, type TEXT NOT NULL, tags TEXT NOT NULL,
      ownership TEXT NOT NULL, level TEXT NOT NULL, parent_id TEXT, department TEXT NOT NULL,
      former_names TEXT NOT NULL, aliases TEXT NOT NULL, first_class_disciplines TEXT NOT NULL
    );

    CREATE TABLE majors (
      code TEXT PRIMARY KEY, name TEXT NOT NULL, pinyin TEXT NOT NULL, discipline TEXT NOT NULL,
      category TEXT NOT NULL, degree TEXT NOT NULL, duration TEXT NOT NULL,
      requirement INTEGER, requirement_share REAL, intro TEXT NOT NULL, careers TEXT NOT NULL, caution TEXT
    );

    CREATE TABLE major_colleges (
      major_code TEXT, college INTEGER, PRIMARY KEY (major_code, college)
    ) WITHOUT ROWID;

    CREATE TABLE college_majors (
      college INTEGER, major_code TEXT, PRIMARY KEY (college, major_code)
    ) WITHOUT ROWID;

    CREATE TABLE rank_rows (
      province INTEGER, track INTEGER, year INTEGER, score INTEGER, cumulative_rank INTEGER NOT NULL,
      PRIMARY KEY (province, track, year, score DESC)
    ) WITHOUT ROWID;

    CREATE TABLE control_lines (
      province INTEGER, track INTEGER, year INTEGER, batch TEXT,
      kind TEXT NOT NULL, score INTEGER NOT NULL, rank INTEGER,
      PRIMARY KEY (province, track, year, batch)
    ) WITHOUT ROWID;

    CREATE TABLE line_kinds (
      key INTEGER PRIMARY KEY, batch TEXT, figure TEXT NOT NULL, source_id TEXT NOT NULL,
      rank_kind TEXT NOT NULL, rank_bound INTEGER
    );

    CREATE TABLE notes (key INTEGER PRIMARY KEY, text TEXT NOT NULL);

    CREATE TABLE college_lines (
      province INTEGER, track INTEGER, year INTEGER, level INTEGER, college INTEGER, seq INTEGER,
      is_main INTEGER NOT NULL, admission_type INTEGER NOT NULL,
      score INTEGER NOT NULL, rank INTEGER, kind INTEGER NOT NULL, note INTEGER,
      PRIMARY KEY (province, track, year, level, college, seq)
    ) WITHOUT ROWID;

    CREATE TABLE programme_titles (
      key INTEGER PRIMARY KEY, name TEXT NOT NULL, major_code TEXT, field_codes TEXT NOT NULL
    );

    CREATE TABLE programmes (
      province INTEGER, track INTEGER, level INTEGER, college INTEGER, seq INTEGER,
      admission_type INTEGER NOT NULL, admits_apart INTEGER NOT NULL, title INTEGER NOT NULL,
      requirement INTEGER NOT NULL, tuition INTEGER,
      ${lineColumns.join("\n      ")}
      note INTEGER, study_years INTEGER, requirement_is_inferred INTEGER NOT NULL, plan_year INTEGER NOT NULL,
      PRIMARY KEY (province, track, level, college, seq)
    ) WITHOUT ROWID;

    CREATE TABLE vocabulary (
      id TEXT PRIMARY KEY, word TEXT NOT NULL, phonetic TEXT, meaning TEXT NOT NULL,
      cet4 INTEGER NOT NULL, cet6 INTEGER NOT NULL, frequency_order INTEGER NOT NULL
    ) WITHOUT ROWID;
  `;
}

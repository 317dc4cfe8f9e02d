import type { College } from "@/lib/admission/college";
import type { CollegeLine } from "@/lib/admission/lines";
import { DATA_YEARS, LATEST_YEAR } from "@/lib/admission/years";
import { formatCount, MISSING } from "@/lib/format";
import type { Translate } from "@/lib/i18n";

import { placeOf } from "./college-facts";
import {
  type CollegeRecord,
  describeMinRank,
  describeMinScore,
  hardestMajorIn,
  mainLineIn,
  ordinaryProgrammes,
} from "./college-record";

interface Value {
  text: string;
  note?: string;
  /** Where values can be ordered: the greatest leads its row. */
  size?: number;
}

export interface ComparisonRow {
  label: string;
  note?: string;
  cells: { text: string; note?: string; leads: boolean }[];
  differs: boolean;
}

interface ComparedCollege extends College {
  department: string;
  firstClassDisciplines: readonly string[];
}

const UNKNOWN: Value = { text: MISSING };

function toRow(
  label: string,
  values: (Value | undefined)[],
  note?: string,
): ComparisonRow {
  const known = values.map((value) => value ?? UNKNOWN);
  const sizes = known.flatMap(({ size }) => size ?? []);
  const greatest = new Set(sizes).size > 1 ? Math.max(...sizes) : null;
  return {
    label,
    note,
    cells: known.map((value) => ({
      text: value.text,
      note: value.note,
      leads: value.size === greatest,
    })),
    differs: known.some(
      (value) => value.text !== known[0]?.text || value.note !== known[0].note,
    ),
  };
}

export function compareFacts(
  t: Translate,
  colleges: readonly ComparedCollege[],
): ComparisonRow[] {
  const row = (label: string, textOf: (college: ComparedCollege) => string) =>
    toRow(
      label,
      colleges.map((college) => ({ text: textOf(college) || MISSING })),
    );
  return [
    row(t("library.fact.place"), placeOf),
    row(t("library.fact.tags"), ({ tags }) =>
      tags.map((tag) => t(`terms.tag.${tag}`)).join("\n"),
    ),
    toRow(
      t("library.fact.disciplines"),
      // A campus has no list of its own, and 北大 and 清华 choose theirs: neither has "0".
      colleges.map(({ firstClassDisciplines: { length }, tags }) =>
        length === 0 && tags.includes("dfc")
          ? { text: t("library.lines.notHeld") }
          : { text: String(length), size: length },
      ),
    ),
    row(t("library.fact.type"), ({ type }) => t(`terms.type.${type}`)),
    row(t("library.fact.ownership"), ({ ownership }) =>
      t(`terms.ownership.${ownership}`),
    ),
    row(t("library.fact.level"), ({ level }) => t(`terms.level.${level}`)),
    row(t("library.fact.department"), ({ department }) => department),
  ];
}

function compareYear(
  t: Translate,
  records: readonly CollegeRecord[],
  year: number,
): ComparisonRow[] {
  const lines = records.map((record) => mainLineIn(record, year));
  const track = lines.find(Boolean)?.track;
  const trackName = track && t(`terms.track.${track}`);

  const values = (describe: (line: CollegeLine) => Value) =>
    lines.map((line) => line && describe(line));
  return [
    toRow(
      `${year} ${t("terms.score")}`,
      values((line) => ({
        text: describeMinScore(line),
        note: t(`terms.figure.${line.figure}`),
        size: line.minScore,
      })),
      trackName,
    ),
    toRow(
      `${year} ${t("terms.rank")}`,
      values((line) => ({
        text: describeMinRank(t, line),
        // The higher score is the better rank, even where a rank is only a limit.

        size: line.rankKind === "none" ? undefined : line.minScore,
      })),
      trackName,
    ),
  ];
}

function tuitionOf(t: Translate, record: CollegeRecord): Value | undefined {
  const fees = ordinaryProgrammes(record).flatMap(
    ({ tuition }) => tuition ?? [],
  );
  if (fees.length === 0) return undefined;
  const [lowest, highest] = [Math.min(...fees), Math.max(...fees)];
  return {
    text: formatCount(lowest),
    note: highest > lowest ? t("library.fact.upTo", { highest }) : undefined,
  };
}

export function compareRecords(
  t: Translate,
  records: readonly CollegeRecord[],
): ComparisonRow[] {
  const planYear = records.flatMap(ordinaryProgrammes)[0]?.planYear;
  const hardest = records.map((record) => hardestMajorIn(record, LATEST_YEAR));
  const counts = records.map((record) => ordinaryProgrammes(record).length);
  return [
    ...[...DATA_YEARS]
      .reverse()
      .flatMap((year) => compareYear(t, records, year)),
    toRow(
      t("library.lines.hardestMajor"),
      hardest.map(
        (major) =>
          major && {
            text: String(major.minScore),
            note: major.name,
            size: major.minScore,
          },
      ),
      String(LATEST_YEAR),
    ),
    toRow(
      t("library.fact.majors"),
      counts.map((count) => (count > 0 ? { text: String(count) } : undefined)),
      t("terms.admissionType.ordinary"),
    ),
    toRow(
      t("library.fact.tuition"),
      records.map((record) => tuitionOf(t, record)),
      planYear ? t("library.fact.planYear", { year: planYear }) : undefined,
    ),
  ];
}

import type Sqlite from "better-sqlite3";
import round from "lodash/round";

import { DISCIPLINES } from "@/lib/admission/major";
import { packRequirement } from "@/lib/admission/subjects";

import { commonest } from "../collections";
import { readMajorTexts } from "../content/major-texts";
import type { ReferenceData } from "../model";
import { pinyinOf } from "../pinyin";
import { inserter } from "./tables";

/** Returns a function from a college's id to its key. */
export function writeColleges(
  sqlite: Sqlite.Database,
  { colleges }: ReferenceData,
): (id: string) => number {
  const add = inserter(sqlite, "colleges");
  colleges.forEach((college, key) =>
    add(
      key,
      college.id,
      college.name,
      pinyinOf(college.name),
      college.provinceCode,
      college.city,
      college.type,
      JSON.stringify(college.tags),
      college.ownership,
      college.level,
      college.parentId,
      college.department,
      JSON.stringify(college.formerNames),
      JSON.stringify(college.aliases),
      JSON.stringify(college.firstClassDisciplines),
    ),
  );

  const keys = new Map(colleges.map((college, key) => [college.id, key]));
  return (id) => {
    const key = keys.get(id);
    if (key === undefined)
      throw new Error(`A line names the unknown college ${id}`);
    return key;
  };
}

/** By major code: the colleges that teach it, each with its packed requirement where that is known. */
function surveyMajors({ pools }: ReferenceData) {
  const offers = new Map<string, Map<string, number | null>>();
  for (const { track, programmes } of pools) {
    for (const {
      collegeId,
      fieldCodes,
      majorCode,
      requirement,
    } of programmes) {
      for (const code of fieldCodes) {
        const colleges = offers.get(code) ?? new Map<string, number | null>();
        // Only 3+3 plans show what a major itself needs; elsewhere the track adds physics or history.
        const isOwn = track === "general" && majorCode !== null;
        offers.set(
          code,
          colleges.set(
            collegeId,
            isOwn
              ? packRequirement(requirement)
              : (colleges.get(collegeId) ?? null),
          ),
        );
      }
    }
  }
  return offers;
}

export function writeMajors(
  sqlite: Sqlite.Database,
  data: ReferenceData,
  collegeKey: (id: string) => number,
): void {
  const addMajor = inserter(sqlite, "majors");
  const addOffer = inserter(sqlite, "major_colleges");
  const texts = readMajorTexts();
  const offers = surveyMajors(data);

  for (const { code, name, category, degree, duration } of data.majors) {
    const text = texts.get(code);
    const colleges = [...(offers.get(code) ?? [])];
    const usual = commonest(
      colleges.flatMap(([, requirement]) => requirement ?? []),
    );
    addMajor(
      code,
      name,
      pinyinOf(name),
      DISCIPLINES.find((discipline) => code.startsWith(discipline.code))
        ?.name ?? null,
      category,
      degree,
      duration,
      usual?.value ?? null,
      usual ? round(usual.share, 2) : null,
      text?.intro ?? "",
      JSON.stringify(text?.careers ?? []),
      text?.caution ?? null,
    );
    for (const [collegeId] of colleges) addOffer(code, collegeKey(collegeId));
  }
  sqlite.exec(
    "INSERT INTO college_majors SELECT college, major_code FROM major_colleges",
  );
}

export function writeVocabulary(
  sqlite: Sqlite.Database,
  { words }: ReferenceData,
): void {
  const add = inserter(sqlite, "vocabulary");
  words.forEach(({ word, phonetic, meaning, cet4, cet6 }, index) =>
    add(
      word.toLowerCase(),
      word,
      phonetic,
      meaning,
      Number(cet4),
      Number(cet6),
      index + 1,
    ),
  );
}

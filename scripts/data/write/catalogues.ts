import type Sqlite from "better-sqlite3";
import round from "lodash/round";

import { DISCIPLINES } from "@/lib/admission/major";

import { readMajorTexts } from "../content/major-texts";
import { RequirementPoll } from "../lines/requirements";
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

/** Who teaches each major, and what they ask for. */
function surveyMajors({ pools }: ReferenceData) {
  const offers = new Map<string, Set<string>>();
  const requirements = new RequirementPoll();
  const voters = new Set<string>();
  for (const { track, programmes } of pools) {
    for (const {
      collegeId,
      fieldCodes,
      requirement,
      requirementIsInferred,
    } of programmes) {
      for (const code of fieldCodes) {
        offers.set(
          code,
          (offers.get(code) ?? new Set<string>()).add(collegeId),
        );
        // Only 3+3 plans show what a major itself needs; elsewhere the track adds physics or history.
        if (
          track !== "general" ||
          requirementIsInferred ||
          voters.has(code + collegeId)
        )
          continue;
        voters.add(code + collegeId);
        requirements.add(code, requirement);
      }
    }
  }
  return { offers, requirements };
}

export function writeMajors(
  sqlite: Sqlite.Database,
  data: ReferenceData,
  collegeKey: (id: string) => number,
): void {
  const addMajor = inserter(sqlite, "majors");
  const addOffer = inserter(sqlite, "major_colleges");
  const texts = readMajorTexts();
  const { offers, requirements } = surveyMajors(data);

  for (const { code, name, category, degree, duration } of data.majors) {
    const text = texts.get(code);
    const usual = requirements.winner(code);
    addMajor(
      code,
      name,
      pinyinOf(name),
      DISCIPLINES.find((discipline) => code.startsWith(discipline.code))
        ?.name ?? null,
      category,
      degree,
      duration,
      usual?.packed ?? null,
      usual ? round(usual.share, 2) : null,
      text?.intro ?? "",
      JSON.stringify(text?.careers ?? []),
      text?.caution ?? null,
    );
    for (const collegeId of offers.get(code) ?? [])
      addOffer(code, collegeKey(collegeId));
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

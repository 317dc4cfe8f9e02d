import memoize from "lodash/memoize";

import type { Level } from "@/lib/admission/college";
import { tidy } from "@/lib/input/tidy";
import { nameKey } from "@/lib/search/name-key";

import type { CollegeRecord } from "../model";

export interface KnownCollege extends CollegeRecord {
  /** Its level in each earlier year of the ministry's list. */
  pastLevels: Map<number, Level>;
  isMilitary: boolean;
  isJointCampus: boolean;
}

export interface Resolved {
  college: KnownCollege;
  /** What the list added to the name: 组1, 中外合作, 面向厦门. */
  suffix: string;
}

/** Joint institutes and overseas campuses that some lists name as colleges. Their lines are the parent's joint lines. */
const JOINT_INSTITUTE =
  /^(.+?(?:大学|学院))((?:马来西亚分校|.*(?:阿拉巴马|英格兰|特拉华|石溪|德国|莱斯特|乌拉尔|马拉加|莫动|彼得堡|国际).*学院))$/;

function keyOf(name: string): string {
  return nameKey(name)
    .replace(/^中国人民解放军|^民办|校区$/g, "")
    .replace(/^中国人民武装警察部队/, "武警");
}

export const levelIn = (college: KnownCollege, year: number): Level =>
  college.pastLevels.get(year) ?? college.level;

/** Finds colleges by whole names, never by a prefix: 华北电力大学科技学院 is not 华北电力大学. */
export function createDirectory(colleges: readonly KnownCollege[]) {
  // Later entries win, so a name in use today beats the same name in another college's past.
  const byKey = new Map([
    ...colleges.flatMap((college) =>
      [...college.formerNames, ...college.aliases].map(
        (name) => [keyOf(name), college] as const,
      ),
    ),
    ...colleges.map((college) => [keyOf(college.name), college] as const),
  ]);

  const find = (name: string) => byKey.get(keyOf(name));

  /** Takes brackets off the end one at a time, so that a place that is part of a name stays. */
  function resolve(name: string, suffix = ""): Resolved | undefined {
    const college = find(name);
    if (college) return { college, suffix };

    const [, stem, bracket] = /^(.+)\(([^()]*)\)$/.exec(name) ?? [];
    if (stem) return resolve(stem, `${bracket} ${suffix}`.trim());

    const [, parentName = "", institute] = JOINT_INSTITUTE.exec(name) ?? [];
    const parent = find(parentName);
    return parent && { college: parent, suffix: `${institute} 中外合作办学` };
  }

  return { find, resolve: memoize((name: string) => resolve(tidy(name))) };
}

export type Directory = ReturnType<typeof createDirectory>;

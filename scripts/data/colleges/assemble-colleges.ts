import orderBy from "lodash/orderBy";

import type { CollegeType } from "@/lib/admission/college";
import { nameKey } from "@/lib/search/name-key";

import type { ListedCollege } from "../importers/college-list";
import type { CollegeTags } from "../importers/college-tags";
import type { FirstClassDiscipline } from "../importers/first-class-disciplines";
import type { PastListing } from "../importers/former-names";
import type { Tally } from "../ledger";
import { createDirectory, type KnownCollege } from "./directory";
import { ALIASES, BRANCHES, MILITARY_COLLEGES } from "./unlisted";

export interface CollegeSources {
  listed: ListedCollege[];
  pastListings: PastListing[];
  tags: CollegeTags[];
  disciplines: FirstClassDiscipline[];
}

/** For the few colleges too new to have a type in the source. */
const TYPES_BY_NAME: [CollegeType, RegExp][] = [
  ["normal", /师范/],
  ["medical", /医|药|卫生|护理|健康/],
  ["finance", /财经|金融|商贸|经贸|工商/],
  ["arts", /艺术|美术|音乐|戏剧|电影/],
  ["engineering", /理工|工业|工程|科技|机电|交通|航空|电力|信息/],
];

function fromListing(listed: ListedCollege, isMilitary = false): KnownCollege {
  return {
    ...listed,
    type:
      TYPES_BY_NAME.find(([, words]) => words.test(listed.name))?.[0] ??
      "other",
    tags: [],
    parentId: null,
    formerNames: [],
    aliases: ALIASES[listed.name] ?? [],
    firstClassDisciplines: [],
    pastLevels: new Map(),
    isMilitary,
    isJointCampus: false,
  };
}

function militaryColleges(): KnownCollege[] {
  const shared = {
    department: "中央军委",
    level: "undergraduate",
    ownership: "public",
  } as const;
  return MILITARY_COLLEGES.map(([slug, name, provinceCode, city]) =>
    fromListing(
      { ...shared, id: `military-${slug}`, name, provinceCode, city },
      true,
    ),
  );
}

function branchesOf(parent: KnownCollege): KnownCollege[] {
  return BRANCHES.filter((branch) =>
    [parent.name, ...parent.formerNames].includes(branch.parent),
  ).map((branch) => ({
    ...parent,
    id: `${parent.id}-${branch.slug}`,
    parentId: parent.id,
    name: branch.name,
    provinceCode: branch.provinceCode,
    city: branch.city,
    type: branch.type ?? parent.type,
    aliases: branch.aliases ?? [],
    formerNames: [],
    firstClassDisciplines: [],
    isJointCampus: branch.isJoint ?? false,
  }));
}

function attach<Fact extends { tally: Tally }>(
  facts: Fact[],
  find: (fact: Fact) => KnownCollege | undefined,
  apply: (college: KnownCollege, fact: Fact) => void,
): void {
  for (const fact of facts) {
    const college = find(fact);
    if (college) {
      apply(college, fact);
      fact.tally.keep([fact]);
    } else fact.tally.leaveOut("not on today's list of colleges");
  }
}

/** The ministry's list with each college's past and tags, its branch campuses, and the military colleges. */
export function assembleColleges({
  listed,
  pastListings,
  tags,
  disciplines,
}: CollegeSources): KnownCollege[] {
  const colleges = [
    ...listed.map((college) => fromListing(college)),
    ...militaryColleges(),
  ];

  const byId = new Map(colleges.map((college) => [college.id, college]));
  attach(
    orderBy(pastListings, "year", "desc"),
    ({ id }) => byId.get(id),
    (college, { year, name, level }) => {
      college.pastLevels.set(year, level);
      const isKnown = [college.name, ...college.formerNames].some(
        (known) => nameKey(known) === nameKey(name),
      );
      if (!isKnown) college.formerNames.push(name);
    },
  );

  const directory = createDirectory(colleges);
  const byName = ({ collegeName }: { collegeName: string }) =>
    directory.find(collegeName);
  attach(tags, byName, (college, fact) => {
    college.type = fact.type ?? college.type;
    college.tags = fact.tags;
  });
  attach(disciplines, byName, (college, { discipline }) =>
    college.firstClassDisciplines.push(discipline),
  );

  return colleges.flatMap((college) => [college, ...branchesOf(college)]);
}

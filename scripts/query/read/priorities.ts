import memoize from "lodash/memoize";
import { z } from "zod";

import type { Sql } from "@/db/database";
import { loadMajorIndex } from "@/db/reference/major-index";
import { isCatalogueCode } from "@/lib/admission/fields";
import {
  COST_TIERS,
  describeChoice,
  isChoice,
  MAX_PRIORITIES,
  MAX_PRIORITY_VALUES,
  PRIORITY_CHOICES,
  PRIORITY_KEYS,
  prioritySchema,
  type Priority,
  type PriorityKey,
} from "@/lib/admission/priorities";
import { findProvince } from "@/lib/admission/provinces";
import { inChinese } from "@/lib/i18n";
import { tidy } from "@/lib/input/tidy";

import { typed } from "./request";

export const prioritiesSchema = z
  .array(
    z.object({
      key: typed,
      weight: typed
        .transform((text) => Number(tidy(text)))
        .pipe(prioritySchema.shape.weight)
        .default(2),
      values: z
        .union([typed, z.array(typed).max(MAX_PRIORITY_VALUES)])
        .default([]),
    }),
  )
  .max(MAX_PRIORITIES);

type Written = z.output<typeof prioritiesSchema>[number];

const OTHER_NAMES: Record<PriorityKey, Record<string, string | string[]>> = {
  region: {
    省内: "home",
    江浙沪: ["31", "32", "33"],
    北上广: ["11", "31", "44"],
    北上广深: ["11", "31", "44"],
    珠三角: "44",
  },
  tag: { "985工程": "985", "211工程": "211" },
  type: { 工科: "engineering", 医学: "medical", 医科: "medical" },
  field: {
    计算机: "0809",
    法律: "law",
    师范: "education",
    金融: "0203",
    经济: "economics",
  },
  cost: {
    ...COST_TIERS,
    mid: COST_TIERS.medium,
    低: COST_TIERS.low,
    中: COST_TIERS.medium,
    高: COST_TIERS.high,
    公办: COST_TIERS.low,
    public: COST_TIERS.low,
  },
};

const choicesByName = memoize(
  (key: PriorityKey) =>
    new Map([
      ...PRIORITY_CHOICES[key].map(
        (value) =>
          [tidy(describeChoice(inChinese, key, value)), value] as const,
      ),
      ...Object.entries(OTHER_NAMES[key]),
    ]),
);

async function findInCatalogue(db: Sql, name: string): Promise<string[]> {
  const { all: majors, nameSearch } = await loadMajorIndex(db);
  if (
    isCatalogueCode(name) &&
    majors.some((major) => major.code.startsWith(name))
  )
    return [name];
  const code =
    majors.find((major) => major.discipline === name)?.disciplineCode ??
    majors.find((major) => major.name === name)?.code ??
    majors.find(
      (major) => major.category === name || major.category === `${name}类`,
    )?.categoryCode;
  return code ? [code] : nameSearch.resolve(name).map((major) => major.code);
}

async function findValues(
  db: Sql,
  key: PriorityKey,
  name: string,
): Promise<string[]> {
  if (key === "field" && isCatalogueCode(name))
    return findInCatalogue(db, name);
  if (isChoice(key, name)) return [name];
  const named = choicesByName(key).get(
    name.replace(/类?(院校|高校|地区)?$/, ""),
  );
  const value =
    named ?? (key === "region" ? findProvince(name)?.code : undefined);
  if (value) return [value].flat();
  return key === "field" ? findInCatalogue(db, name) : [];
}

/** The short form `{"key": "985"}` names a value and leaves its kind to be worked out. */
async function readBareValue(
  db: Sql,
  name: string,
  weight: Priority["weight"],
): Promise<Priority> {
  for (const key of PRIORITY_KEYS) {
    const values = await findValues(db, key, name);
    if (values.length > 0) return { key, weight, values };
  }
  throw new Error(
    `priorities: "${name}" is neither one of ${PRIORITY_KEYS.join(", ")} nor a value of one`,
  );
}

async function readPriority(db: Sql, written: Written): Promise<Priority> {
  const [head = "", ...inline] = tidy(written.key).split(":");
  const key = PRIORITY_KEYS.find(
    (known) => known === (head === "major" ? "field" : head),
  );
  const names = [inline, written.values]
    .flat()
    .flatMap((text) => tidy(text).split(/[,|]/))
    .filter(Boolean);
  if (!key && names.length === 0)
    return readBareValue(db, head, written.weight);
  if (!key)
    throw new Error(
      `priorities: "${head}" is not one of ${PRIORITY_KEYS.join(", ")}`,
    );
  if (names.length === 0) throw new Error(`priorities: ${key} has no values`);

  const values = await Promise.all(
    names.map(async (name) => {
      const found = await findValues(db, key, name);
      if (found.length === 0)
        throw new Error(`priorities: "${name}" is not a known ${key}`);
      return found;
    }),
  );
  return { key, weight: written.weight, values: values.flat() };
}

/** Reads the app's own form, with Chinese names as values, and the short forms "985" and "field:法学". */
export function readPriorities(
  db: Sql,
  written: Written[],
): Promise<Priority[]> {
  return Promise.all(written.map((priority) => readPriority(db, priority)));
}

import memoize from "lodash/memoize";

import type { Sql } from "@/db/database";
import { listColleges } from "@/db/reference/colleges";
import type { College } from "@/lib/admission/college";
import { createCollegeSearch } from "@/lib/search/colleges";

export const collegeSearch = memoize(async (db: Sql) =>
  createCollegeSearch(await listColleges(db)),
);

export async function requireCollege(db: Sql, name: string): Promise<College> {
  const found = (await collegeSearch(db)).resolve(name);
  const [college] = found;
  if (!college) throw new Error(`college: no college is called "${name}"`);
  if (found.length > 1)
    throw new Error(
      `college: "${name}" could be ${found.map((each) => each.name).join(" or ")}`,
    );
  return college;
}

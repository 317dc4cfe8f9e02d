import type { Sql } from "@/db/database";
import { loadCollegeIndex } from "@/db/reference/college-index";
import type { College } from "@/lib/admission/college";

export const collegeSearch = async (db: Sql) =>
  (await loadCollegeIndex(db)).nameSearch();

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

import type { Ownership } from "@/lib/admission/college";
import { findProvince } from "@/lib/admission/provinces";

import type { Tally } from "../ledger";
import type { CollegeRecord } from "../model";
import { readCsv } from "./tables";

export type ListedCollege = Pick<
  CollegeRecord,
  "id" | "name" | "provinceCode" | "city" | "department" | "level" | "ownership"
>;

function ownershipOf(remark: string): Ownership {
  if (/合作办学|境外/.test(remark)) return "jointVenture";
  return remark.includes("民办") ? "private" : "public";
}

/** The ministry's list. Its ten-digit code survives a change of name, so it is our id. */
export async function importCollegeList(
  file: string,
  tally: Tally,
): Promise<ListedCollege[]> {
  const rows = await readCsv(file, [
    "省级地区",
    "学校名称",
    "学校标识码",
    "主管部门",
    "所在地",
    "办学层次",
    "备注",
  ]);
  const colleges = tally.sift(rows, (row): ListedCollege => {
    const province = findProvince(row.省级地区);
    if (!province) throw new Error(`Unknown province ${row.省级地区}`);
    return {
      id: row.学校标识码,
      name: row.学校名称,
      provinceCode: province.code,
      city: row.所在地,
      department: row.主管部门,
      level: row.办学层次 === "本科" ? "undergraduate" : "vocational",
      ownership: ownershipOf(row.备注),
    };
  });
  return tally.keep(colleges);
}

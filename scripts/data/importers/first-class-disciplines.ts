import type { Tally } from "../ledger";
import { readCsv } from "./tables";

export interface FirstClassDiscipline {
  tally: Tally;
  collegeName: string;
  discipline: string;
}

export async function importFirstClassDisciplines(
  file: string,
  tally: Tally,
): Promise<FirstClassDiscipline[]> {
  return tally.sift(await readCsv(file, ["院校名", "学科"]), (row) =>
    row.学科.includes("自主确定")
      ? tally.leaveOut("a placeholder: the college names its own disciplines")
      : { tally, collegeName: row.院校名, discipline: row.学科 },
  );
}

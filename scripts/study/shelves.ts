import type { Paper } from "@/api/contract/papers";
import { type Pin, pinName, pinsOf } from "@/scripts/data/pins";
import { locateSources, type SourceFile } from "@/scripts/data/source-files";
import type { Db } from "@/server/database/connect";
import { addPaper, type NewPaper } from "@/server/papers/add-paper";
import { addListedPapers } from "@/server/papers/paper-list";

/** As in 2024新高考1(山东,…).pdf. */
const FILE_NAME = /\/(\d{4})(新高考|全国)([12])\(/;

function describeGaokaoPaper(pin: Pin): Omit<NewPaper, "file"> {
  const [, year, series, number] = FILE_NAME.exec(pin.path) ?? [];
  if (!year) throw new Error(`${pinName(pin)} names no year and paper.`);
  return {
    id: `gaokao-maths-${year}-${number}`,
    subject: "examMath",
    label: "pastPaper",
    title: `${year} 年${series} ${number === "1" ? "I" : "II"} 卷 · 数学`,
    year: Number(year),
    credit: `不含答案。来源：${pin.credit}（${pin.licence}）`,
  };
}

export function addOwnMaterial(db: Db, folder: string): Promise<Paper[]> {
  return addListedPapers(db, folder, "content/study/papers.json");
}

/** Rejects if the pinned files cannot be had. */
export const findGaokaoPapers = () => locateSources(pinsOf("paper"));

export function addGaokaoPapers(
  db: Db,
  folder: string,
  sources: readonly SourceFile[],
): Promise<Paper[]> {
  return Promise.all(
    sources.map((source) =>
      addPaper(db, folder, {
        ...describeGaokaoPaper(source),
        file: source.localPath,
      }),
    ),
  );
}

import { createHash } from "node:crypto";

import Sqlite from "better-sqlite3";

import { referenceSchema } from "@/db/reference/schema";

import { writeKnowledge } from "../content/knowledge";
import type { ReferenceData } from "../model";
import { writeColleges, writeMajors, writeVocabulary } from "./catalogues";
import { writePools } from "./pools";
import { inserter } from "./tables";

export interface ReferenceFile {
  bytes: Buffer;
  version: string;
  madeUp: boolean;
  years: readonly number[];
}

const VERSION_LENGTH = 12;

/** The SQLite file for a set of data and our own content. Equal inputs give equal bytes. */
export function compileReference(data: ReferenceData): ReferenceFile {
  const sqlite = new Sqlite(":memory:");
  try {
    sqlite.transaction(() => {
      sqlite.exec(referenceSchema(data.years));
      const collegeKey = writeColleges(sqlite, data);
      writeMajors(sqlite, data, collegeKey);
      writePools(sqlite, data, collegeKey);
      writeVocabulary(sqlite, data);
      writeKnowledge(sqlite);
      const addSource = inserter(sqlite, "sources");
      for (const { id, credit, licence, provides } of data.sources)
        addSource(id, credit, licence, JSON.stringify(provides));
    })();
    sqlite.exec("VACUUM");

    const version = createHash("sha256")
      .update(sqlite.serialize())
      .digest("hex")
      .slice(0, VERSION_LENGTH);
    inserter(sqlite, "data_info")(version, Number(data.madeUp), data.planYear);
    return {
      bytes: sqlite.serialize(),
      version,
      madeUp: data.madeUp,
      years: data.years,
    };
  } finally {
    sqlite.close();
  }
}

import { open } from "node:fs/promises";

import { parse } from "csv-parse/sync";
import sortBy from "lodash/sortBy";

import type { Tally } from "../ledger";
import type { Word } from "../model";
import { positive, type Row } from "./tables";

type Entry = Row<"word" | "phonetic" | "translation" | "tag" | "frq" | "bnc">;

const NOT_CET = "not a CET word";

function toWord({ word, phonetic, translation, tag }: Entry): Word {
  const senses = translation.split(/(?:\\r)?\\n/).map((sense) => sense.trim());
  // Senses that open with a field, such as [医] or [计], are jargon that the exam does not ask.
  const everyday = senses.filter((sense) => !sense.startsWith("["));
  return {
    word,
    // The source types some sounds as look-alike Cyrillic letters, or as the keys of an old phonetic font.
    phonetic:
      phonetic
        .replace(/\u04d9|\\+/g, "ə")
        .replaceAll("\u0454", "ɛ")
        .replaceAll("^", "ɡ") || null,
    meaning: (everyday.length > 0 ? everyday : senses).join("\n"),
    cet4: tag.includes("cet4"),
    cet6: tag.includes("cet6"),
  };
}

/** The CET-4 and CET-6 words of ECDICT, most frequent first. */
export async function importDictionary(
  file: string,
  tally: Tally,
): Promise<Word[]> {
  // An entry is one line, and only one in a hundred is wanted, so the rest never reach the parser.
  const wanted: string[] = [];
  for await (const line of (await open(file)).readLines()) {
    if (wanted.length === 0 || /cet[46]/.test(line)) wanted.push(line);
    else {
      tally.read += 1;
      tally.leaveOut(NOT_CET);
    }
  }
  const entries = sortBy(
    parse<Entry>(wanted.join("\n"), { columns: true }),
    (entry) => positive(entry.frq) ?? positive(entry.bnc) ?? Infinity,
  );
  return tally.keep(
    tally.sift(entries, (entry) =>
      /cet[46]/.test(entry.tag) ? toWord(entry) : tally.leaveOut(NOT_CET),
    ),
  );
}

import groupBy from "lodash/groupBy";
import range from "lodash/range";
import { pinyin } from "pinyin-pro";

import type { Homophones } from "@/lib/knowledge/qa";

/** GB 2312 keeps its 3,755 everyday characters in these rows. */
const EVERYDAY_ROWS = range(0xb0, 0xd8);
const CELLS = range(0xa1, 0xff);

/** Many keyboards are set not to tell zh from z, or -ing from -in. */
function looseSound(character: string): string {
  return pinyin(character, { toneType: "none", v: true })
    .replace(/^([zcs])h/, "$1")
    .replace(/([ie]n)g$/, "$1");
}

/** Everyday characters by sound, so that the app needs no pinyin dictionary to mend a typo. */
export function homophones(): Homophones {
  const bytes = EVERYDAY_ROWS.flatMap((row) =>
    CELLS.flatMap((cell) => [row, cell]),
  );
  const everyday = new TextDecoder("gb2312")
    .decode(Uint8Array.from(bytes))
    .match(/\p{sc=Han}/gu);
  return Object.values(groupBy(everyday, looseSound)).map((characters) =>
    characters.join(""),
  );
}

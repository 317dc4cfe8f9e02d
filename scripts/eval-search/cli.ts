import { openNodeDatabase } from "@/db/node";
import { listColleges, type NamedCollege } from "@/db/reference/colleges";
import { createCollegeSearch } from "@/lib/search/colleges";
import { nameKey } from "@/lib/search/name-key";
import { REFERENCE_FILE } from "@/scripts/data/output";

/** Changes one character of the name. The college's place in the list picks which, so runs agree. */
const withEdit =
  (edit: (character: string) => string) =>
  (college: NamedCollege, index: number) => {
    const key = nameKey(college.name);
    return [
      [...key]
        .map((character, at) =>
          at === index % key.length ? edit(character) : character,
        )
        .join(""),
    ];
  };

/** Ways to ask for a college, none of which uses the list of short names. */
const WAYS: Record<string, (college: NamedCollege, index: number) => string[]> =
  {
    "full name": ({ name }) => [name],
    "former name": ({ formerNames }) => formerNames,
    pinyin: ({ pinyin }) => [pinyin],
    initials: ({ pinyin }) => [pinyin.replace(/(\w)\w* ?/g, "$1")],
    "one wrong character": withEdit(() => "错"),
    "one missing character": withEdit(() => ""),
    "one doubled character": withEdit((character) => character.repeat(2)),
  };

function timed<Result>(work: () => Result): { result: Result; ms: number } {
  const start = performance.now();
  return { result: work(), ms: performance.now() - start };
}

async function main() {
  const colleges = await listColleges(
    openNodeDatabase(REFERENCE_FILE, { readonly: true }),
  );
  const { result: index, ms: buildMs } = timed(() =>
    createCollegeSearch(colleges),
  );
  console.log(
    `Indexed ${colleges.length} colleges under ${index.names.size} names in ${buildMs.toFixed(1)} ms`,
  );

  const rows = Object.entries(WAYS).map(([way, textsFor]) => {
    const tries = colleges.flatMap((college, at) =>
      textsFor(college, at).map((text) =>
        timed(() => index.search(text).indexOf(college)),
      ),
    );
    const inFirst = (count: number) => {
      const found = tries.filter(({ result }) => result >= 0 && result < count);
      return `${((found.length / tries.length) * 100).toFixed(1)}%`;
    };
    const times = tries.map(({ ms }) => ms).sort((a, b) => a - b);
    const msAt = (share: number) =>
      times[Math.floor(times.length * share)]?.toFixed(2);
    return {
      way,
      searches: tries.length,
      first: inFirst(1),
      "first five": inFirst(5),
      "median ms": msAt(0.5),
      "p99 ms": msAt(0.99),
    };
  });
  console.table(rows);
}

void main();

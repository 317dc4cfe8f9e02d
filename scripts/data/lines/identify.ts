import memoize from "lodash/memoize";

import type { Level } from "@/lib/admission/college";
import type { AdmissionType } from "@/lib/admission/lines";
import {
  packRequirement,
  parseRequirement,
  unpackRequirement,
} from "@/lib/admission/subjects";
import { joinFacts } from "@/lib/format";

import {
  levelIn,
  type Directory,
  type KnownCollege,
} from "../colleges/directory";
import type {
  RawCollegeLine,
  RawLine,
  RawProgramme,
  Side,
} from "../importers/raw";
import type { CatalogueMajor } from "../model";
import {
  strongest,
  typeOfClauses,
  typeOfLabel,
  typeOfMajor,
} from "./admission-type";
import {
  ARTS,
  createCatalogueLinker,
  NOT_IN_CATALOGUE,
  NURSING,
} from "./catalogue-links";
import { UNRANKED, type DraftCollegeLine, type DraftProgramme } from "./draft";
import { briefNote, clausesOf, parseTuition } from "./notes";

export const unknownCollege = (level: Level | null) =>
  `the college is not on today's list (${level ?? "no level"})`;

function levelOfBatch(batch: string | null): Level | null {
  if (!batch) return null;
  if (/专科|高职/.test(batch)) return "vocational";
  return /本[科一二]|[一二]本/.test(batch) ? "undergraduate" : null;
}

/** What a college's nature says about a line, whatever the line's own labels say. */
function typeAt(
  college: KnownCollege,
  year: number,
  level: Level,
  labelled: AdmissionType,
): AdmissionType {
  if (college.isJointCampus) return "joint";
  // Everything at a joint-venture university is joint, and its ownership already says so.
  if (labelled === "joint" && college.ownership === "jointVenture")
    return "ordinary";
  const isPilotDegree =
    level === "undergraduate" && levelIn(college, year) === "vocational";
  return labelled === "ordinary" && isPilotDegree ? "separate" : labelled;
}

/** Art and nursing, unless they are the college's own trade. At a 985 medical school nursing is still apart. */
function isSideline({ type, tags }: KnownCollege, code: string): boolean {
  if (code.startsWith(ARTS)) return type !== "arts";
  return (
    code.startsWith(NURSING) && (type !== "medical" || tags.includes("985"))
  );
}

function admitsApart(
  college: KnownCollege,
  name: string,
  fieldCodes: readonly string[],
): boolean {
  return (
    fieldCodes.length > 0 &&
    fieldCodes.every((code) => isSideline(college, code)) &&
    !name.includes("试验班")
  );
}

/** Works out which college, level, admission type and catalogue major a source's row is about. */
export function createIdentifier(
  directory: Directory,
  majors: readonly CatalogueMajor[],
) {
  const linkOf = createCatalogueLinker(majors);
  const labelType = memoize(typeOfLabel);
  const batchLevel = memoize(levelOfBatch);

  function parseTitle({ name: fullName, note, category, level }: RawProgramme) {
    const [name = "", ...rest] = clausesOf(fullName);
    const clauses = [...rest, ...clausesOf(note)];
    const { link, members } =
      level === "vocational"
        ? { link: NOT_IN_CATALOGUE, members: [] }
        : linkOf(name, category, clauses);
    const type = strongest(typeOfMajor(name), typeOfClauses(clauses));
    return { name, link, note: briefNote(clauses, members), type };
  }
  const readTitle = memoize(
    parseTitle,
    ({ name, note, category, level }) => `${level}|${category}|${name}|${note}`,
  );
  // The default cache is a plain object, which is slow with this many long keys.
  readTitle.cache = new Map();

  /** Plans in 3+1+2 provinces leave out the first-choice subject, since their track implies it. */
  const readRequirement = memoize(
    (text: string, side: Side) => {
      const parsed = parseRequirement(text);
      if (!parsed || side === "general") return parsed;
      return unpackRequirement(
        packRequirement({ ...parsed, allOf: [side, ...parsed.allOf] }),
      );
    },
    (text, side) => side + text,
  );

  function leaveOutUnknown(lines: RawLine[], level: Level | null) {
    return lines.flatMap((line) =>
      line.tally.leaveOut(unknownCollege(level ?? batchLevel(line.batch))),
    );
  }

  function programme(raw: RawProgramme): DraftProgramme | never[] {
    const { college, suffix = "" } = directory.resolve(raw.collegeName) ?? {};
    if (!college) return leaveOutUnknown(raw.lines, raw.level);

    const title = readTitle(raw);
    const planType = strongest(
      title.type,
      labelType(raw.labels),
      labelType(suffix),
    );
    const lines = raw.lines.map(
      ({ tally, year, batch, score, rank, figure, average }) => {
        // A college raised to 本科 since then lists its 专科 lines under its new degrees.
        const wasRaised = levelIn(college, year) !== college.level;
        const level =
          batchLevel(batch) ??
          (wasRaised ? null : raw.level) ??
          levelIn(college, year);
        const admissionType = typeAt(
          college,
          year,
          level,
          strongest(planType, labelType(batch ?? "")),
        );
        return {
          tally,
          year,
          batch,
          score,
          rank,
          figure,
          average,
          level,
          admissionType,
          ranking: UNRANKED,
        };
      },
    );
    return {
      side: raw.side,
      college,
      name: title.name,
      note: title.note,
      link: title.link,
      admitsApart: admitsApart(college, title.name, title.link.fieldCodes),
      planYear: raw.planYear,
      planType,
      requirement: readRequirement(raw.requirement, raw.side),
      tuition: parseTuition(raw.tuition),
      studyYears: raw.studyYears,
      lines,
    };
  }

  function collegeLine(raw: RawCollegeLine): DraftCollegeLine | never[] {
    // Some sheets name a branch campus in the label and not in the college's name.
    const labelled = directory.resolve(`${raw.collegeName}(${raw.label})`);
    const isBranch = labelled?.suffix === "";
    const { college, suffix = "" } =
      (isBranch ? labelled : directory.resolve(raw.collegeName)) ?? {};
    if (!college) return leaveOutUnknown([raw], null);

    const label = isBranch ? "" : raw.label.replace(/^[本专]科(专业|层次)/, "");
    const level =
      batchLevel(raw.batch) ??
      (raw.label.startsWith("专科")
        ? "vocational"
        : levelIn(college, raw.year));
    // Tibet's two classes of candidate are both ordinary. Any other label marks a line of its own.
    const unexplained =
      label && !/^[AB]类考生$/.test(label) ? "separate" : "ordinary";
    const type = strongest(
      labelType(raw.batch ?? ""),
      labelType(suffix),
      labelType(label),
      unexplained,
    );
    const { tally, year, batch, score, rank, figure, role } = raw;
    return {
      tally,
      year,
      batch,
      score,
      rank,
      figure,
      level,
      admissionType: typeAt(college, year, level, type),
      ranking: UNRANKED,
      college,
      note: joinFacts(raw.group, label.replace(/\s/g, ""), suffix) || null,
      role,
    };
  }

  return { programme, collegeLine };
}

export type Identifier = ReturnType<typeof createIdentifier>;

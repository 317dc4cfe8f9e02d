import meanBy from "lodash/meanBy";

import type { PastLine, Report } from "@/lib/admission/report/report";
import type { Track } from "@/lib/admission/tracks";
import type { Card, RankCard } from "@/lib/assistant/answer";
import type { Candidate } from "@/lib/assistant/question";

import type { Fact, Kind, Stream } from "./guard/fact";
import { planIn } from "./guard/names";
import { toPlain } from "./guard/plain";

function streamOf(track: Track): Stream | undefined {
  if (track === "general") return undefined;
  return track === "physics" || track === "science" ? "science" : "arts";
}

/** Whether a province and track are those in which the candidate competes. */
export function isInPool(
  own: Candidate,
  { provinceCode, track }: Pick<Candidate, "provinceCode" | "track">,
): boolean {
  return (
    provinceCode === own.provinceCode &&
    (!track || streamOf(track) === streamOf(own.track ?? track))
  );
}

type Subject = Omit<Fact, "kind" | "value">;

/** No fact at all for a figure that is not held. */
const fact = (
  subject: Subject,
  kind: Kind,
  value: number | null | undefined,
): Fact[] =>
  typeof value === "number" && Number.isFinite(value)
    ? [{ ...subject, kind, value }]
    : [];

/** A college's figures, or those of one of its majors. */
interface Row {
  major?: string;
  lines: readonly PastLine[];
  odds?: number | null;
  tuition?: number | null;
}

function factsOfRow(
  place: Pick<Fact, "collegeId" | "provinceCode">,
  { major, lines, odds, tuition }: Row,
  planYear: number,
): Fact[] {
  const subject: Subject = {
    ...place,
    owner: "college",
    ...(major && { major: toPlain(major), plan: planIn(major) }),
  };
  const counted = lines.filter((line) => line.counted && line.rank !== null);
  return [
    ...lines.flatMap(({ year, track, score, rank }) => {
      const line = { ...subject, year, stream: streamOf(track) };
      return [
        ...fact(line, "score", score),
        ...fact({ ...line, partner: [score, score] }, "rank", rank),
      ];
    }),
    ...fact(
      { ...subject, isMean: true },
      "rank",
      Math.round(meanBy(counted, "rank")),
    ),
    // Odds are shown in tenths, from one to nine.
    ...fact(
      subject,
      "share",
      typeof odds === "number"
        ? Math.min(9, Math.max(1, Math.round(odds * 10))) * 10
        : null,
    ),
    ...fact({ ...subject, year: planYear }, "fee", tuition),
  ];
}

function factsOfRanks(
  { provinceCode, rows }: Pick<RankCard, "provinceCode" | "rows">,
  candidate: Candidate,
): Fact[] {
  return rows.flatMap(({ year, track, score, rank, band }) => {
    // A row that the model looked up for some other score does not become the candidate's.
    const slipRank = candidate.rank ?? 0;
    const holdsCandidate =
      score === candidate.score || (band[0] <= slipRank && slipRank <= band[1]);
    const isOwn =
      holdsCandidate && isInPool(candidate, { provinceCode, track });
    const row: Subject = {
      owner: isOwn ? "candidate" : "table",
      provinceCode,
      year,
      stream: streamOf(track),
    };
    return [
      ...fact({ ...row, partner: band }, "score", score),
      ...[rank, ...band].flatMap((place) =>
        fact({ ...row, partner: [score, score] }, "rank", place),
      ),
    ];
  });
}

/** Every score, rank, fee and share on a card. Fees are those of the plan of `planYear`. */
export function factsOfCard(
  card: Card,
  candidate: Candidate,
  planYear: number,
): Fact[] {
  switch (card.kind) {
    case "rank":
      return factsOfRanks(card, candidate);
    case "controlLines":
      return card.rows.flatMap(({ year, track, batch, score }) =>
        fact(
          {
            owner: "controlLine",
            provinceCode: card.provinceCode,
            stream: streamOf(track),
            year,
            batch,
          },
          "score",
          score,
        ),
      );
    case "colleges":
      return card.rows.flatMap((row) =>
        factsOfRow(
          { collegeId: row.college.id, provinceCode: card.provinceCode },
          row,
          planYear,
        ),
      );
    case "majorLines":
      return card.rows.flatMap((row) =>
        factsOfRow(
          { collegeId: card.college.id, provinceCode: card.provinceCode },
          { ...row, major: row.name },
          planYear,
        ),
      );
    default:
      return [];
  }
}

export function factsOfReport({
  profile,
  standing,
  items,
  planYear,
}: Report): Fact[] {
  const { provinceCode, score, priorities } = profile;
  const { year, track, estimate, equalScore, line } = standing;
  const controlLine: Subject = {
    owner: "controlLine",
    provinceCode,
    stream: streamOf(track),
    year,
    batch: line?.batch,
  };
  const budgets = priorities.flatMap(({ key, values }) =>
    key === "cost" ? values : [],
  );
  return [
    ...factsOfRanks(
      {
        provinceCode,
        rows:
          estimate.kind === "ranked"
            ? [{ ...estimate, year, track, score }]
            : [],
      },
      profile,
    ),
    ...fact({ owner: "candidate", year }, "score", equalScore?.score),
    ...budgets.flatMap((budget) =>
      fact({ owner: "candidate" }, "fee", Number(budget)),
    ),
    ...fact(controlLine, "score", line?.score),
    ...fact(controlLine, "rank", line?.rank),
    ...items.flatMap((item) =>
      [
        item,
        ...item.majors.map((major) => ({ ...major, major: major.name })),
      ].flatMap((row) =>
        factsOfRow({ collegeId: item.college.id, provinceCode }, row, planYear),
      ),
    ),
  ];
}

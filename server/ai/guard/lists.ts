import type { Claim } from "./claim";
import type { Mention } from "./mentions";

const LISTS = /^(?:[、和与及跟/~–—-]|以及|至|到|vs)$/;

export function addsTo(
  last: Mention,
  next: Mention,
  sentence: string,
): boolean {
  const link = sentence.slice(last.end, next.start);
  return last.type === next.type
    ? LISTS.test(link)
    : [last.type, next.type].sort().join() === "major,plan";
}

function listedMajors({ near, sentence }: Claim) {
  const majors = near.filter((mention) => mention.type === "major");
  const isList = majors.every((major, index) => {
    const last = majors[index - 1];
    return !last || addsTo(last, major, sentence);
  });
  return isList ? majors : [];
}

/** Hands the members of 郑大和武大, 2023和2024年 or 法学和金融学 to their figures in turn. */
export function dealOut(claims: Claim[]): Claim[] {
  return claims.flatMap((claim) => {
    function share<Member>(
      list: readonly Member[],
      isShared: (other: Claim) => boolean,
      isOuter: boolean,
    ) {
      const peers = claims.filter(
        (other) =>
          isShared(other) &&
          (other.figure.kind ?? claim.figure.kind) ===
            (claim.figure.kind ?? other.figure.kind),
      );
      if (
        list.length < 2 ||
        claim.figure.isInRange ||
        peers.length < list.length
      )
        return list;
      const at = peers.indexOf(claim);
      const each = isOuter ? Math.floor(peers.length / list.length) : 1;
      const turn = isOuter ? Math.floor(at / each) : at % list.length;
      return turn < list.length ? list.slice(turn, turn + 1) : list;
    }
    const { colleges, years } = claim.scope;
    const scope = {
      ...claim.scope,
      colleges: share(
        colleges,
        (other) => other.scope.colleges === colleges,
        true,
      ),
      years:
        years === "any"
          ? years
          : share(years, (other) => other.scope.years === years, false),
    };
    const majors = listedMajors(claim);
    if (majors.length < 2 || claim.figure.isInRange) return { ...claim, scope };
    return share(
      majors,
      (other) => listedMajors(other)[0] === majors[0],
      true,
    ).map(({ names }) => ({ ...claim, scope: { ...scope, majors: names } }));
  });
}

import { locationOf } from "../college";
import { nameWithCampus } from "../describe-programme";
import { provinceOf } from "../provinces";
import { isRiskier } from "./bands";
import type { Candidate } from "./candidate";
import type { Option } from "./options";
import type { Reason } from "./reasons";
import type { ReportItem } from "./report";
import { lowestTuition, type Wish } from "./wishes";

const HIGH_FEE = 15_000;

function fieldReason(
  candidate: Candidate,
  option: Option,
  item: ReportItem,
  values: string[],
): Reason {
  const inField =
    candidate.admissions.majorsIn(values).get(option.college) ?? [];
  const reached = item.majors.find(
    ({ name, wanted }) =>
      wanted && inField.some(({ title }) => title.name === name),
  );
  if (reached) {
    const { band } = reached;
    const major = nameWithCampus(reached);
    return band && item.band && isRiskier(band, item.band)
      ? { kind: "fieldRiskier", major, band }
      : { kind: "fieldMet", major };
  }
  const open = inField.filter(candidate.isOpen);
  const tooHigh = open.findLast((major) =>
    major.lines.some((line) => line.counted),
  );
  if (tooHigh) return { kind: "fieldTooHigh", major: tooHigh.title.name };
  const [closed] = open.length === 0 ? inField : [];
  return closed
    ? { kind: "fieldClosed", major: closed.title.name }
    : { kind: "fieldAbsent", values };
}

export function wishReason(
  candidate: Candidate,
  option: Option,
  item: ReportItem,
  wish: Wish,
): Reason {
  const { college } = option;
  const { key, values } = wish.priority;
  const isMet = wish.isMet(candidate, option);
  switch (key) {
    case "region":
      return {
        kind: isMet ? "regionMet" : "regionUnmet",
        province: provinceOf(locationOf(college)).name,
      };
    case "tag": {
      const tag = college.tags.find((held) => values.includes(held));
      return tag ? { kind: "tagMet", tag } : { kind: "tagUnmet", values };
    }
    case "type":
      return { kind: isMet ? "typeMet" : "typeUnmet", type: college.type };
    case "field":
      return fieldReason(candidate, option, item, values);
    case "cost": {
      const tuition = lowestTuition(candidate, option);
      if (tuition !== null)
        return { kind: isMet ? "costMet" : "costUnmet", tuition };
      return {
        kind: isMet ? "costMetByOwnership" : "costUnmetByOwnership",
        ownership: college.ownership,
      };
    }
  }
}

/** A family that set no budget should still not be surprised by a fee. */
export function feeReason(candidate: Candidate, option: Option): Reason | null {
  if (candidate.wishes.some((wish) => wish.priority.key === "cost"))
    return null;
  const tuition = lowestTuition(candidate, option);
  return tuition !== null && tuition >= HIGH_FEE
    ? { kind: "highFee", tuition }
    : null;
}

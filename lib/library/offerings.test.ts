import { expect, it } from "vitest";

import { loadAdmissions } from "@/db/reference/admissions";
import { listColleges } from "@/db/reference/colleges";
import { collegesOffering } from "@/db/reference/majors";
import { describeRealData } from "@/test/support/reference";

import { judgeOfferings } from "./offerings";

const COMPUTING = { code: "080901", name: "计算机科学与技术" };

describeRealData("the colleges that teach a major", (db) => {
  async function outcomesFor(subjects) {
    const profile = {
      provinceCode: "41",
      track: "physics",
      year: 2027,
      score: 600,
      subjects,
      priorities: [],
    };
    const ids = new Set(await collegesOffering(db, COMPUTING.code));
    const colleges = (await listColleges(db)).filter(({ id }) => ids.has(id));
    const offerings = judgeOfferings(
      await loadAdmissions(db, profile),
      profile,
      COMPUTING,
      colleges,
    );
    expect(offerings).toHaveLength(ids.size);
    return offerings.map(({ verdict }) => verdict?.outcome);
  }

  it("come within reach first, and last where the province has no line", async () => {
    const outcomes = await outcomesFor(["physics", "chemistry", "biology"]);
    const runs = outcomes.filter(
      (outcome, index) => index === 0 || outcome !== outcomes[index - 1],
    );
    expect(runs.slice(0, 4)).toEqual(["reach", "match", "safe", "tooHigh"]);
    expect(runs.indexOf(undefined)).toBe(runs.length - 1);
  });

  it("are nearly all closed to a candidate with no chemistry", async () => {
    const judged = (
      await outcomesFor(["physics", "biology", "geography"])
    ).filter(Boolean);
    expect(
      judged.filter((outcome) => outcome === "subjectsClosed").length /
        judged.length,
    ).toBeGreaterThan(0.95);
  });
});

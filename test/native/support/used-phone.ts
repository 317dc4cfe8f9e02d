import script from "@/content/study/built/cet4-listening-1.json";
import { loadAdmissions } from "@/db/reference/admissions";
import { standInBilling } from "@/dev/billing";
import { createStandInAccounts } from "@/dev/remote/accounts";
import { standInAi, standInPurchases } from "@/dev/remote/ai";
import { createStandInCircle } from "@/dev/remote/circle";
import { buildReport } from "@/lib/admission/report/build";
import { cachePaper } from "@/services/paper-shelf";
import { sha256Of } from "@/services/sha256";
import { useAgreement } from "@/store/agreement";
import { useCompareStore } from "@/store/compare";
import { useCurrentReport } from "@/store/current-report";
import { keepSession } from "@/store/session";
import { PROFILE, storeOneOfEach } from "@/test/support/sample-user";

const FILE = new Uint8Array([1, 2, 3]);

const papers = {
  async list() {
    const common = {
      label: "mock",
      year: 2027,
      credit: "测试",
      fileSize: FILE.length,
      sha256: await sha256Of(FILE),
    };
    return [
      {
        ...common,
        id: "paper",
        subject: "examMath",
        format: "pdf",
        title: "一份数学卷",
      },
      {
        ...common,
        id: "recording",
        subject: "cet",
        format: "mp3",
        title: "一套听力",
      },
    ];
  },
  script: async () => script,
  download: async () => FILE,
};

const members = createStandInAccounts();

export const servicesOn = (db) => ({
  openDatabase: async () => db,
  billing: standInBilling,
  remote: {
    ai: standInAi,
    purchases: standInPurchases,
    papers,
    signIn: members.signIn,
    account: members.account,
    circle: createStandInCircle(members),
  },
});

export const reportOn = async (db) =>
  buildReport(await loadAdmissions(db, PROFILE), PROFILE);

/** Stores what a signed-in user of every tab would have, and returns what screens should then show. */
export async function fillPhone(db, { remote }) {
  useAgreement.getState().agree();

  const user = await storeOneOfEach(db);
  useCurrentReport.getState().setCurrent(user.record);
  useCompareStore.getState().setIds([user.college.id, user.rival.id]);

  const [paper, recording] = await papers.list();
  await cachePaper(db, papers, paper, {});
  await cachePaper(db, papers, recording, {});

  const [member] = members.all();
  await keepSession(member.id);
  const post = await remote.circle(member.id).post({
    id: "question",
    collegeId: user.college.id,
    kind: "post",
    body: "宿舍有空调吗",
  });

  return { ...user, paper, recording, script, member, post };
}

import script from "@/content/study/built/cet4-listening-1.json";
import { loadAdmissions } from "@/db/reference/admissions";
import { dataInfo } from "@/db/reference/data-info";
import { saveEssay } from "@/db/user/essays";
import { savedProfile } from "@/db/user/profile";
import { saveReport } from "@/db/user/reports";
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
import { PROFILE } from "@/test/support/sample-user";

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

  const report = await reportOn(db);
  const record = {
    id: "first-plan",
    title: "第一套方案",
    createdAt: new Date().toISOString(),
    dataVersion: (await dataInfo(db)).version,
    report,
    aiInsight: "这份报告梯度合理。",
    insightOutdated: false,
  };
  await savedProfile.write(db, PROFILE);
  await saveReport(db, record, false);
  useCurrentReport.getState().setCurrent(record);
  const [{ college, band }, { college: rival }] = report.items;
  useCompareStore.getState().setIds([college.id, rival.id]);

  const essay = {
    examType: "cet4",
    prompt: "On reading",
    text: "Books matter.",
    score: 11,
    maxScore: 15,
    comments: ["论点清楚"],
    createdAt: record.createdAt,
  };
  const essayId = await saveEssay(db, essay);
  const [paper, recording] = await papers.list();
  await cachePaper(db, papers, paper, {});
  await cachePaper(db, papers, recording, {});

  const [member] = members.all();
  await keepSession(member.id);
  const post = await remote.circle(member.id).post({
    id: "question",
    collegeId: college.id,
    kind: "post",
    body: "宿舍有空调吗",
  });

  const [article] = await db.all("SELECT id, title FROM articles");
  const [major] = await db.all("SELECT code, name FROM majors");
  return {
    record,
    college,
    band,
    rival,
    essay,
    essayId,
    paper,
    recording,
    script,
    member,
    post,
    article,
    major,
  };
}

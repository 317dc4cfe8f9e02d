import moment from "moment";

import { createAssistant } from "@/db/assistant";
import { loadAdmissions } from "@/db/reference/admissions";
import { dataInfo } from "@/db/reference/data-info";
import { addItem } from "@/db/user/checklist";
import { addTurn } from "@/db/user/conversations";
import { saveCountdown } from "@/db/user/countdowns";
import { listEssays, readEssay, saveEssay } from "@/db/user/essays";
import { migrateUserTables } from "@/db/user/migrate";
import { savedProfile } from "@/db/user/profile";
import {
  editSavedReport,
  readSavedReport,
  saveReport,
} from "@/db/user/reports";
import { answerWord, checkIn, readNextWord } from "@/db/user/vocabulary";
import { buildReport } from "@/lib/admission/report/build";
import { comingExamYear } from "@/lib/admission/years";

export const PROFILE = {
  provinceCode: "41",
  track: "physics",
  year: comingExamYear(new Date()),
  score: 600,
  subjects: ["physics", "chemistry", "biology"],
  priorities: [],
};

const QUESTIONS = [
  "我的分数能上什么大学",
  "我的位次是多少",
  "什么是平行志愿",
  "想学计算机能报哪些学校",
];
const WORDS_A_DAY = 20;

/** Fills a copy of the reference file with what a user might have stored, through the app's own queries. */
export async function storeSampleUser(
  db,
  { profile, reports, turns, studyDays, now = new Date() },
) {
  await db.exec("PRAGMA synchronous = OFF");
  await migrateUserTables(db);
  await savedProfile.write(db, profile);

  const createdAt = now.toISOString();
  const report = buildReport(await loadAdmissions(db, profile), profile);
  const { version: dataVersion } = await dataInfo(db);
  for (let number = 1; number <= reports; number++) {
    await saveReport(
      db,
      {
        id: `report-${number}`,
        title: `方案 ${number}`,
        createdAt,
        dataVersion,
        report,
        aiInsight: null,
        insightOutdated: false,
      },
      true,
    );
  }

  const assistant = createAssistant(db);
  for (let turn = 0; turn < turns; turn++) {
    const text = QUESTIONS[turn % QUESTIONS.length];
    await addTurn(
      db,
      {
        conversationId: "conversation-1",
        reportId: null,
        text,
        answer: await assistant.ask(text, { today: now, profile }),
      },
      now,
    );
  }

  for (let daysAgo = studyDays; daysAgo > 0; daysAgo--) {
    const day = moment(now).subtract(daysAgo, "days").format("YYYY-MM-DD");
    for (let count = 0; count < WORDS_A_DAY; count++) {
      const word = await readNextWord(db, "cet4", day);
      if (word)
        await answerWord(
          db,
          { wordId: word.id, isKnown: count % 2 === 0 },
          day,
        );
    }
    await checkIn(db, day);
    if (daysAgo % 7 === 1) {
      await saveEssay(db, {
        createdAt,
        examType: "cet4",
        score: 11,
        maxScore: 15,
        prompt: "On reading",
        text: "Reading opens the mind. ".repeat(35),
        comments: ["句式可以更多样。"],
      });
    }
  }

  await saveCountdown(db, {
    id: "countdown-1",
    label: "期末考试",
    date: moment(now).add(40, "days").format("YYYY-MM-DD"),
  });
  await addItem(db, "带一把雨伞");
  return report;
}

/** Stores enough for every route to show something, and returns what they should show. */
export async function storeOneOfEach(db) {
  const report = await storeSampleUser(db, {
    profile: PROFILE,
    reports: 1,
    turns: 0,
    studyDays: 1,
  });
  await editSavedReport(db, "report-1", (saved) => ({
    ...saved,
    aiInsight: "这份报告梯度合理。",
  }));
  const record = await readSavedReport(db, "report-1");
  const [{ college, band }, { college: rival }] = report.items;
  const [{ id: essayId }] = await listEssays(db);
  const essay = await readEssay(db, essayId);
  const [article] = await db.all("SELECT id, title FROM articles");
  const [major] = await db.all("SELECT code, name FROM majors");
  return { record, college, band, rival, essay, essayId, article, major };
}

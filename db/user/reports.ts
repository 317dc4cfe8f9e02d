import type { Report } from "@/lib/admission/report/report";
import { canSaveAnother } from "@/lib/pro/quota";

import type { Database, Sql } from "../database";

export interface ReportRecord {
  id: string;
  /** ISO time. */
  createdAt: string;
  title: string;
  /** The reference data that the snapshot was made from. */
  dataVersion: string;
  report: Report;
  aiInsight: string | null;
  /** The list has changed since the insight was written. */
  insightOutdated: boolean;
}

export interface SavedReport extends ReportRecord {
  /** How many reports were saved after this one. */
  newerReports: number;
}

export type ReportSummary = Pick<ReportRecord, "id" | "createdAt" | "title"> & {
  itemCount: number;
};

/** Newest first. */
export function listSavedReports(db: Sql): Promise<ReportSummary[]> {
  return db.all(
    "SELECT id, created_at AS createdAt, title, item_count AS itemCount FROM user_report ORDER BY seq DESC",
  );
}

export async function readSavedReport(
  db: Sql,
  id: string,
): Promise<SavedReport | null> {
  const [row] = await db.all<
    Omit<SavedReport, "report" | "insightOutdated"> & {
      report: string;
      insightOutdated: number;
    }
  >(
    `SELECT id, created_at AS createdAt, title, data_version AS dataVersion, report,
       ai_insight AS aiInsight, insight_outdated AS insightOutdated,
       (SELECT count(*) FROM user_report WHERE seq > saved.seq) AS newerReports
     FROM user_report saved WHERE id = ?`,
    [id],
  );
  return row
    ? {
        ...row,
        report: JSON.parse(row.report) as Report,
        insightOutdated: row.insightOutdated === 1,
      }
    : null;
}

function changeableColumns({
  title,
  report,
  aiInsight,
  insightOutdated,
}: ReportRecord) {
  return [
    title,
    report.items.length,
    aiInsight,
    Number(insightOutdated),
    JSON.stringify(report),
  ];
}

/** Saving the same record twice keeps one copy. */
export function saveReport(
  db: Database,
  record: ReportRecord,
  pro: boolean,
): Promise<"saved" | "overQuota"> {
  return db.transaction(async (tx) => {
    const saved = await tx.all<{ id: string }>("SELECT id FROM user_report");
    if (saved.some(({ id }) => id === record.id)) return "saved";
    if (!canSaveAnother(saved.length, pro)) return "overQuota";
    await tx.run(
      `INSERT INTO user_report (id, created_at, data_version, title, item_count, ai_insight, insight_outdated, report)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        record.id,
        record.createdAt,
        record.dataVersion,
        ...changeableColumns(record),
      ],
    );
    return "saved";
  });
}

/** Applies `edit` to the stored record, so that a slow change (an AI insight) cannot undo a quick one. */
export function editSavedReport(
  db: Database,
  id: string,
  edit: (record: ReportRecord) => ReportRecord,
): Promise<void> {
  return db.transaction(async (tx) => {
    const record = await readSavedReport(tx, id);
    if (!record) return;
    await tx.run(
      "UPDATE user_report SET title = ?, item_count = ?, ai_insight = ?, insight_outdated = ?, report = ? WHERE id = ?",
      [...changeableColumns(edit(record)), id],
    );
  });
}

export async function deleteSavedReport(db: Sql, id: string): Promise<void> {
  await db.run("DELETE FROM user_report WHERE id = ?", [id]);
}

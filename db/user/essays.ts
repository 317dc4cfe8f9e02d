import type { EssayGrade, EssayRequest } from "@/api/contract/ai";

import type { Database, Sql } from "../database";

export interface EssayGrading extends EssayRequest, EssayGrade {
  id: number;
  createdAt: string;
}

export interface EssaySummary extends Omit<
  EssayGrading,
  "prompt" | "text" | "comments"
> {
  /** The start of the prompt, or of an essay that has none. */
  opening: string;
}

const SUMMARY =
  "id, created_at AS createdAt, exam_type AS examType, score, max_score AS maxScore";

/** The latest first. */
export function listEssays(db: Sql): Promise<EssaySummary[]> {
  return db.all(
    `SELECT ${SUMMARY}, substr(iif(prompt = '', text, prompt), 1, 120) AS opening
     FROM user_essay_grading ORDER BY id DESC`,
  );
}

export async function readEssay(
  db: Sql,
  id: number,
): Promise<EssayGrading | null> {
  const [row] = await db.all<
    Omit<EssayGrading, "comments"> & { comments: string }
  >(
    `SELECT ${SUMMARY}, prompt, text, comments FROM user_essay_grading WHERE id = ?`,
    [id],
  );
  return row
    ? { ...row, comments: JSON.parse(row.comments) as string[] }
    : null;
}

/** Resolves with the new id. */
export function saveEssay(
  db: Database,
  essay: Omit<EssayGrading, "id">,
): Promise<number> {
  const { createdAt, examType, score, maxScore, prompt, text, comments } =
    essay;
  return db.transaction(async (tx) => {
    const [row] = await tx.all<{ id: number }>(
      `INSERT INTO user_essay_grading (created_at, exam_type, score, max_score, prompt, text, comments)
       VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING id`,
      [
        createdAt,
        examType,
        score,
        maxScore,
        prompt,
        text,
        JSON.stringify(comments),
      ],
    );
    if (!row) throw new Error("The essay was not stored.");
    return row.id;
  });
}

export function deleteEssay(db: Sql, id: number) {
  return db.run("DELETE FROM user_essay_grading WHERE id = ?", [id]);
}

import { z } from "zod";

import type { Endpoint } from "./endpoint";

export const PAPER_SUBJECTS = ["examMath", "universityMath", "cet"] as const;
export type PaperSubject = (typeof PAPER_SUBJECTS)[number];

/** A phone holds a whole file in memory while it checks the hash. */
export const MAX_FILE_BYTES = 64 * 1024 * 1024;

export const paperSchema = z.object({
  id: z
    .string()
    .regex(
      /^[a-z0-9][a-z0-9-]{0,63}$/,
      "Use up to 64 lower-case letters, digits and hyphens",
    ),
  subject: z.enum(PAPER_SUBJECTS),
  /** 真题, 模拟, 讲义 and 教材. */
  label: z.enum(["pastPaper", "mock", "notes", "textbook"]),
  format: z.enum(["pdf", "mp3", "m4a"]),
  title: z.string().trim().min(1).max(120),
  year: z.int().min(1950).max(2100),
  credit: z.string().trim().min(1).max(300),
  fileSize: z.int().positive().max(MAX_FILE_BYTES),
  sha256: z.hash("sha256"),
});
export type Paper = z.infer<typeof paperSchema>;

export const MEDIA_TYPES: Record<Paper["format"], string> = {
  pdf: "application/pdf",
  mp3: "audio/mpeg",
  m4a: "audio/mp4",
};

const transcriptLine = z
  .object({
    /** Seconds from the start of the recording. */
    start: z.number().min(0),
    end: z.number(),
    speaker: z.string().optional(),
    text: z.string().min(1),
  })
  .refine((line) => line.end > line.start, "A line must end after it starts");

const question = z
  .object({
    prompt: z.string().min(1),
    options: z.array(z.string().min(1)).min(2),
    /** An index into the options. */
    answer: z.int().min(0),
    explanation: z.string().optional(),
  })
  .refine(
    ({ answer, options }) => answer < options.length,
    "The answer must be the index of an option",
  );

export const listeningScriptSchema = z.object({
  transcript: z
    .array(transcriptLine)
    .min(1)
    .refine(
      (lines) =>
        lines.every(
          (line, index) => line.start > (lines[index - 1]?.start ?? -1),
        ),
      "Lines must be in order of time",
    ),
  questions: z.array(question),
});
export type ListeningScript = z.infer<typeof listeningScriptSchema>;

const params = paperSchema.pick({ id: true });

export const listPapers = {
  method: "GET",
  url: "/papers",
  schema: { response: { 200: z.object({ papers: z.array(paperSchema) }) } },
} as const satisfies Endpoint;

export const getListeningScript = {
  method: "GET",
  url: "/papers/:id/script",
  schema: { params, response: { 200: listeningScriptSchema } },
} as const satisfies Endpoint;

export const getPaperFile = {
  method: "GET",
  url: "/papers/:id/file",
  schema: { params },
} as const satisfies Endpoint;

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Called with the share received so far, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface PapersApi {
  list(): Promise<Paper[]>;
  /** The transcript and questions of a recording. */
  script(id: string): Promise<ListeningScript>;
  /** Resolves with exactly `fileSize` bytes, or rejects. */
  download(
    paper: Paper,
    options?: DownloadOptions,
  ): Promise<Uint8Array<ArrayBuffer>>;
}

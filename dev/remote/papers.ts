import {
  type Paper,
  PAPER_SUBJECTS,
  type PapersApi,
  type PaperSubject,
} from "@/api/contract/papers";
import { RemoteError } from "@/api/remote-error";

const ONE_PAGE_PDF = new TextEncoder().encode(
  [
    "%PDF-1.4",
    "1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj",
    "2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj",
    "3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 420 595]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>> endobj",
    "4 0 obj <</Length 89>>stream",
    "BT /F1 18 Tf 40 520 Td (Sample paper) Tj /F1 12 Tf 0 -36 Td (1. Solve 2x + 3 = 11.) Tj ET",
    "endstream endobj",
    "5 0 obj <</Type/Font/Subtype/Type1/BaseFont/Helvetica>> endobj",
    "xref",
    "0 6",
    "0000000000 65535 f ",
    "0000000009 00000 n ",
    "0000000054 00000 n ",
    "0000000105 00000 n ",
    "0000000217 00000 n ",
    "0000000353 00000 n ",
    "trailer <</Size 6/Root 1 0 R>>",
    "startxref",
    "416",
    "%%EOF",
  ].join("\n"),
);

const TITLES: Record<PaperSubject, string> = {
  examMath: "高考数学示例卷",
  universityMath: "高等数学示例卷",
  cet: "英语四级示例卷",
};

const PAPERS = PAPER_SUBJECTS.map((subject): Paper => ({
  id: `sample-${subject.toLowerCase()}`,
  subject,
  label: "mock",
  format: "pdf",
  title: TITLES[subject],
  year: 2026,
  credit: "开发用示例",
  fileSize: ONE_PAGE_PDF.length,
  sha256: "e9acc4b719a70fe4aa292e4d08d56a5331e676674311dabce2c7ed5c51d37ed6",
}));

export const standInPapers: PapersApi = {
  list: async () => PAPERS,
  script: () => Promise.reject(new RemoteError("notFound")),
  async download(_paper, { onProgress } = {}) {
    onProgress?.(1);
    return ONE_PAGE_PDF.slice();
  },
};

import {
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { paperSchema } from "@/api/contract/papers";
import papers from "@/content/study/papers.json";
import { formatFileSize } from "@/lib/study/shelf";

import { printPdf, typeset } from "./print";
import { record } from "./record";

const inContent = (file: string) => path.resolve("content/study", file);
const readSource = (file: string) => readFileSync(inContent(file), "utf8");

const scratch = mkdtempSync(path.join(tmpdir(), "zemu-study-"));
try {
  for (const paper of papers) {
    const file = inContent(paper.file);
    if (paper.script) {
      const script = record(readSource(`${paper.id}.yaml`), file, scratch);
      writeFileSync(
        inContent(paper.script),
        `${JSON.stringify(script, null, 2)}\n`,
      );
    } else {
      const label = paperSchema.shape.label.parse(paper.label);
      printPdf(
        typeset({ ...paper, label }, readSource(`${paper.id}.md`)),
        file,
        scratch,
      );
    }
    console.log(`${paper.file}\t${formatFileSize(statSync(file).size)}`);
  }
} finally {
  rmSync(scratch, { recursive: true });
}

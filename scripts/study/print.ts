import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import escape from "lodash/escape";
import { Marked } from "marked";
import temml from "temml";

import type { Paper } from "@/api/contract/papers";
import { inChinese } from "@/lib/i18n";

/** Markdown in which $…$ and $$…$$ hold TeX. */
const markdown = new Marked({
  extensions: [
    {
      name: "maths",
      level: "inline",
      start: (source) => source.indexOf("$"),
      tokenizer(source) {
        const [raw, fence, tex, marks] =
          /^(\$\$?)([^$]+)\1([，。、；：）]*)/.exec(source) ?? [];
        return raw
          ? { type: "maths", raw, tex, marks, displayMode: fence === "$$" }
          : undefined;
      },
      // Punctuation stays with its formula, and never starts a line.
      renderer: ({ tex, marks, displayMode }) =>
        `<span class="formula">${temml.renderToString(tex, { displayMode, throwOnError: true })}${marks}</span>`,
    },
  ],
});

const urlOf = (module: string) => pathToFileURL(require.resolve(module)).href;

const fontFace = (style: string) => `@font-face {
  font-family: Body;
  font-weight: ${parseInt(style)};
  src: url("${urlOf(`@expo-google-fonts/noto-sans-sc/${style}/NotoSansSC_${style}.ttf`)}");
}`;

export function typeset(
  { title, label, credit }: Pick<Paper, "title" | "label" | "credit">,
  source: string,
): string {
  return `<!doctype html>
    <html lang="zh-CN">
    <meta charset="utf-8">
    <title>${escape(title)}</title>
    <style>${fontFace("400Regular")} ${fontFace("600SemiBold")}</style>
    <link rel="stylesheet" href="${urlOf("temml/dist/Temml-Local.css")}">
    <link rel="stylesheet" href="${urlOf("./print.css")}">
    <header>
      <h1>${escape(title)}</h1>
      ${inChinese(`study.papers.labels.${label}`)} · ${escape(credit)}
    </header>
    ${markdown.parse(source, { async: false })}`;
}

export function printPdf(html: string, file: string, scratch: string): void {
  const page = path.join(scratch, "page.html");
  writeFileSync(page, html);
  execFileSync(
    process.env.CHROMIUM_PATH ?? "chromium",
    [
      "--headless",
      // Chromium's sandbox refuses to start as root, and the page is our own.
      "--no-sandbox",
      "--host-resolver-rules=MAP * ~NOTFOUND",
      "--no-pdf-header-footer",
      "--disable-pdf-tagging",
      `--user-data-dir=${scratch}`,
      `--print-to-pdf=${file}`,
      page,
    ],
    { stdio: "pipe" },
  );
}

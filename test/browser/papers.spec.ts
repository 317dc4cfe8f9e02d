import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { addOwnMaterial } from "@/scripts/study/shelves";
import { addPaper } from "@/server/papers/add-paper";
import { fileNameOf } from "@/server/papers/shelf";

import { startTestServer } from "../support/server";
import { expect, openApp, openAppOffline, test } from "./support/app";
import { button } from "./support/locators";

let server;
let notes;
test.beforeEach(async () => {
  server = await startTestServer();
  const papers = await addOwnMaterial(server.db, server.settings.PAPERS_DIR);
  notes = papers.find(({ id }) => id === "calculus-notes");
});
test.afterEach(() => server.stop());

const radio = (page, name) => page.getByRole("radio", { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const card = (page, hasText) =>
  page.getByTestId("paper").filter({ visible: true, hasText });
const audio = (page, property) =>
  page.locator("video").evaluate((video, name) => video[name], property);
const cachedFiles = (page) =>
  page.evaluate(
    async () => (await (await caches.open("papers")).keys()).length,
  );

async function download(paper) {
  await button(paper, "下载").click();
  await expect(paper).toContainText("已下载");
}

function fileInReader(page) {
  return page.locator("iframe").evaluate(async ({ src }) => {
    const { size, type } = await (await fetch(src)).blob();
    return { size, type };
  });
}

test("a paper and a recording from the server open offline after a restart", async ({
  page,
}) => {
  await openApp(page, "/papers?subject=universityMath", {
    serverUrl: server.url,
  });
  await download(card(page, "微积分"));
  await radio(page, "四六级").click();
  await download(card(page, "模拟（一）"));

  await openAppOffline(page, "/study");
  await button(page, "大学数学").click();
  await expect(shown(page, "已下载的资料可以照常打开")).toBeVisible();
  await button(card(page, "线性代数"), "下载").click();
  await expect(card(page, "线性代数")).toContainText("需要网络");
  await button(page, /微积分/).click();
  expect(await fileInReader(page)).toEqual({
    size: notes.fileSize,
    type: "application/pdf",
  });
  await button(page, "返回").click();
  await button(page, "返回").click();

  await button(page, "四级听力").click();
  await button(page, /模拟（一）/).click();
  await button(page, "播放").click();
  await expect.poll(() => audio(page, "currentTime")).toBeGreaterThan(0.5);
  await radio(page, "A new service").click();
  await radio(page, "Pay a small fee").click();

  await test.step("the transcript seeks on a tap and follows the sound", async () => {
    await button(page, /播放速度/).click();
    await radio(page, "1.5×").click();
    await expect.poll(() => audio(page, "playbackRate")).toBe(1.5);
    await radio(page, "原文").click();
    await button(page, /Nearly all of the three hundred/).click();
    expect(await audio(page, "currentTime")).toBeGreaterThan(25);
    await expect(button(page, /The service is free/)).toHaveAttribute(
      "aria-current",
      "true",
    );
    await button(page, "暂停").click();

    await page.getByRole("slider", { name: "播放进度" }).click();
    const half = (await audio(page, "duration")) / 2;
    await expect.poll(() => audio(page, "currentTime")).toBeCloseTo(half, -1);
    await expect(page.locator('[aria-current="true"]')).toBeInViewport();
  });

  await radio(page, "题目").click();
  await button(page, "对答案（已答 2/9）").click();
  await expect(shown(page, "答对 1/9 题")).toBeInViewport();
  await expect(
    shown(page, "must first take a short safety class"),
  ).toBeVisible();
});

test("only a whole, checked file that is still on the device counts as downloaded", async ({
  page,
}) => {
  await openApp(page, "/papers?subject=universityMath", {
    serverUrl: server.url,
  });
  const paper = card(page, "微积分");

  await test.step("cancelled", async () => {
    await page.route("**/papers/*/file", () => {}, { times: 1 });
    await Promise.all([
      page.waitForRequest("**/papers/*/file"),
      button(paper, "下载").click(),
    ]);
    await expect(paper.getByRole("progressbar")).toBeVisible();
    await Promise.all([
      page.waitForEvent("requestfailed"),
      button(paper, "取消下载").click(),
    ]);
    await expect(button(paper, "下载")).toBeVisible();
    await expect(paper.getByRole("alert")).toBeHidden();
  });

  await test.step("damaged", async () => {
    const file = path.join(server.settings.PAPERS_DIR, fileNameOf(notes));
    const bytes = await readFile(file);
    await writeFile(file, Buffer.alloc(bytes.length));
    await button(paper, "下载").click();
    await expect(paper).toContainText("已损坏");
    expect(await cachedFiles(page)).toBe(0);
    await writeFile(file, bytes);
    await button(paper, "重试").click();
    await expect(paper).toContainText("已下载");
  });

  await test.step("evicted", async () => {
    await page.evaluate(() => caches.delete("papers"));
    await button(page, /微积分/).click();
    await expect(shown(page, "这份资料不在手机上")).toBeVisible();
    await button(paper, "下载").click();
    expect(await fileInReader(page)).toMatchObject({ size: notes.fileSize });
  });

  await test.step("replaced on the server, then removed", async () => {
    await addPaper(server.db, server.settings.PAPERS_DIR, {
      ...notes,
      file: "content/study/built/cet4-exam-1.pdf",
    });
    await openApp(page, "/papers?subject=universityMath");
    await expect(paper).toContainText("有新版");
    await download(paper);
    expect(await cachedFiles(page)).toBe(1);
    await button(paper, "删除下载").click();
    await button(page, "删除").click();
    await expect(button(paper, "下载")).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    expect(await cachedFiles(page)).toBe(0);
  });
});

import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { addOwnMaterial } from "@/scripts/study/shelves";

import { expect, navigate, openApp, persisted } from "./app";
import { preinstall } from "./stored-data";
import { signIn } from "../../support/members";
import { storeOneOfEach } from "../../support/sample-user";

async function download(page, path) {
  await navigate(page, path);
  const button = page.getByRole("button", { name: /^(下载|Download)$/ });
  await button.click();
  await expect(page.getByTestId("paper")).toBeHidden();
}

/** Starts the app as a signed-in user of every tab left it, and returns what screens should then show. */
export async function openUsedApp(page, { server, databaseFile, ...options }) {
  const user = await preinstall(page.context(), databaseFile, storeOneOfEach);
  const { token, account, circle } = await signIn(server);
  const post = await circle.post({
    id: randomUUID(),
    collegeId: user.college.id,
    kind: "post",
    body: "宿舍有空调吗",
  });
  const shelf = await addOwnMaterial(server.db, server.settings.PAPERS_DIR);
  const [paper, recording] = ["pdf", "mp3"].map((wanted) =>
    shelf.find(({ format }) => format === wanted),
  );
  const script = JSON.parse(
    await readFile(`content/study/built/${recording.id}.json`, "utf8"),
  );

  await openApp(page, "/", {
    ...options,
    serverUrl: server.url,
    stored: [
      ["zemu-account-token", token],
      persisted("current-report", { current: user.record }),
      persisted("compare", { ids: [user.college.id, user.rival.id] }),
    ],
  });
  await download(page, `/papers/${paper.id}`);
  await download(page, `/listening/${recording.id}`);
  return {
    ...user,
    member: await account.get(),
    post,
    paper,
    recording,
    script,
  };
}

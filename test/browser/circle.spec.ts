import { lastCode, newEmail, newMobile, signIn } from "../support/members";
import { startTestServer } from "../support/server";
import { expect, openApp, openAppOffline, test } from "./support/app";
import { button } from "./support/locators";

let server;
test.beforeEach(async () => {
  server = await startTestServer({ env: { BLOCKED_WORDS: "代考" } });
});
test.afterEach(() => server.stop());

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const posts = (page, hasText) =>
  page.getByTestId("post").filter({ visible: true, hasText });
const storedPosts = () =>
  server.db.selectFrom("posts").select("body").execute();

async function enterCode(page, addressLabel, address, submitLabel) {
  await field(page, addressLabel).fill(address);
  await button(page, "获取验证码").click();
  await expect(shown(page, "验证码已发往")).toBeVisible();
  await field(page, "验证码").fill(lastCode(server, address));
  await button(page, submitLabel).click();
}

/** Signs in and picks the first college. Resolves with its id. */
async function enterCircle(page, address) {
  await openApp(page, "/circle", { serverUrl: server.url });
  await enterCode(page, "手机号或邮箱", address, "登录");
  await button(page, "选择大学").click();
  await page.getByTestId("college-row").first().click();
  await expect(shown(page, "这里还没有帖子")).toBeVisible();
  return new URL(page.url()).searchParams.get("collegeId");
}

async function choose(page, postText, action) {
  await button(posts(page, postText), "更多").click();
  await button(page, action).click();
}

test("acceptance 12: a post in the circle, once deleted, is gone from the feed after a refresh", async ({
  page,
}) => {
  const text = "<b>宿舍</b>几点熄灯？'; -- 🌙";
  await enterCircle(page, newEmail());

  await button(page, "发帖或写点评").click();
  await field(page, "内容").fill(text);
  await expect(button(page, "发布")).toBeDisabled();
  await button(page, "验证手机号").click();
  await enterCode(page, "手机号", newMobile(), "完成验证");
  await button(page, "发布").click();
  await expect(posts(page, text)).toHaveCount(1);
  expect(await storedPosts()).toEqual([{ body: text }]);

  await choose(page, text, "删除");
  await button(page, "确认删除").click();
  await button(page, "刷新").click();
  await expect(shown(page, "这里还没有帖子")).toBeVisible();
  expect(await storedPosts()).toEqual([]);
});

test("a draft outlives a refusal, a lost reply and a restart, and is posted once", async ({
  page,
  context,
}) => {
  await enterCircle(page, newMobile());
  await button(page, "发帖或写点评").click();
  await field(page, "内容").fill("字".repeat(2001));
  await expect(button(page, "发布")).toBeDisabled();
  await field(page, "内容").fill("有人找代考吗");
  await button(page, "发布").click();
  await expect(shown(page, "不能包含「代考」")).toBeVisible();

  // The server stores the post, and its answer never arrives.
  await page.route(
    "**/posts",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await field(page, "内容").fill("有人一起自习吗");
  await button(page, "发布").click();
  await expect(shown(page, "需要网络")).toBeVisible();
  expect(await storedPosts()).toHaveLength(1);

  await openAppOffline(page, "/circle/compose");
  await expect(field(page, "内容")).toHaveValue("有人一起自习吗");
  await button(page, "发布").click();
  await expect(shown(page, "需要网络")).toBeVisible();
  await context.setOffline(false);
  await button(page, "重试").click();
  await expect(posts(page)).toHaveCount(1);
  expect(await storedPosts()).toHaveLength(1);
});

test("reviews, replies, reports, blocking and deleting the account", async ({
  page,
}) => {
  const collegeId = await enterCircle(page, newMobile());
  const senior = await signIn(server);
  await senior.circle.post({
    collegeId,
    kind: "review",
    category: "dorm",
    rating: 2,
    body: "没有空调",
  });

  await page.getByRole("radio", { name: "宿舍" }).click();
  await button(page, "写点评").click();
  await page.getByRole("radio", { name: "4 星" }).click();
  await field(page, "内容").fill("上床下桌");
  await field(page, "校区（选填）").fill("南校区");
  await button(page, "发布").click();
  await expect(posts(page, "上床下桌")).toContainText("南校区");
  await choose(page, "上床下桌", "编辑");
  await page.getByRole("radio", { name: "5 星" }).click();
  await button(page, "保存").click();
  await expect(page.getByTestId("rating-card")).toContainText("3.5");

  await shown(page, "没有空调").click();
  await field(page, "写回复").fill("新楼装了");
  await button(page, "发送").click();
  await expect(posts(page, "新楼装了")).toHaveCount(1);
  await expect(field(page, "写回复")).toHaveValue("");

  await choose(page, "没有空调", "举报");
  await page.getByRole("radio", { name: "不实信息" }).click();
  await button(page, "提交举报").click();
  await expect(shown(page, "已收到举报")).toBeVisible();
  expect(
    await server.db.selectFrom("reports").select("reason").execute(),
  ).toEqual([{ reason: "untrue" }]);

  await choose(page, "没有空调", "屏蔽此人");
  await button(page, "确认屏蔽").click();
  await expect(posts(page)).toHaveText([/上床下桌/]);

  await openApp(page, "/account");
  await button(page, "已屏蔽的人").click();
  await button(page, "解除屏蔽").click();
  await expect(shown(page, "没有屏蔽任何人")).toBeVisible();
  await button(page, "关闭").click();
  await button(page, /^昵称/).click();
  await field(page, "昵称").fill("小林");
  await button(page, "保存").click();
  await expect(button(page, /^昵称/)).toContainText("小林");
  await button(page, "注销账号").click();
  await button(page, "永久注销").click();
  await expect(field(page, "手机号或邮箱")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await storedPosts()).toEqual([{ body: "没有空调" }]);
});

test("the feed loads more as it scrolls, stays when offline, and a revoked token asks to sign in", async ({
  page,
  context,
}) => {
  const collegeId = await enterCircle(page, newEmail());
  const senior = await signIn(server);
  for (let number = 1; number <= 25; number++)
    await senior.circle.post({
      collegeId,
      kind: "post",
      body: `第${number}条`,
    });
  await button(page, "刷新").click();
  await posts(page, "第25条").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(posts(page, "第1条")).toBeVisible({ timeout: 500 });
  }).toPass();

  await context.setOffline(true);
  await button(page, "刷新").click();
  await expect(shown(page, "需要网络")).toBeInViewport();
  await expect(posts(page, "第1条")).toBeVisible();

  await server.db.deleteFrom("sessions").execute();
  await context.setOffline(false);
  await button(page, "重试").click();
  await expect(field(page, "手机号或邮箱")).toBeVisible();
});

import { setTimeout as sleep } from "node:timers/promises";

const POSTS_PER_PHASE = 200;
const GIVE_UP_MS = 30_000;

/**
 * Keeps `clients` writers posting, each retrying its draft as the app does, while the cluster crashes and restarts.
 * `circles` are taken in turn; hand in enough that none reaches its hourly limit.
 */
export async function crashUnderLoad({ cluster, circles, clients }) {
  const collegeId = "crash";
  const deadline = AbortSignal.timeout(GIVE_UP_MS);
  const acknowledged = [];
  let turn = 0;
  let failedCalls = 0;
  let isWriting = true;

  async function pause(ms) {
    deadline.throwIfAborted();
    await sleep(ms);
  }

  async function write() {
    while (isWriting) {
      const circle = circles[turn++ % circles.length];
      const draft = {
        id: crypto.randomUUID(),
        collegeId,
        kind: "post",
        body: "重启时写下的帖子",
      };
      while (!(await circle.post(draft).catch(() => undefined))) {
        failedCalls++;
        await pause(100);
      }
      acknowledged.push({ id: draft.id, at: performance.now() });
    }
  }

  async function morePosts() {
    const target = acknowledged.length + POSTS_PER_PHASE;
    while (acknowledged.length < target) await pause(10);
  }

  async function interrupt() {
    try {
      await morePosts();
      await cluster.crash();
      await cluster.start();
      const readyAt = performance.now();
      await morePosts();
      return acknowledged.find(({ at }) => at > readyAt).at - readyAt;
    } finally {
      isWriting = false;
    }
  }

  const [recoveryMs] = await Promise.all([
    interrupt(),
    ...Array.from({ length: clients }, write),
  ]);

  const stored = [];
  let cursor;
  do {
    const page = await circles[0].feed({ collegeId, cursor });
    stored.push(...page.posts.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);

  const lost = acknowledged.filter(({ id }) => !stored.includes(id)).length;
  return {
    acknowledged: acknowledged.length,
    stored: stored.length,
    lost,
    failedCalls,
    recoveryMs,
  };
}

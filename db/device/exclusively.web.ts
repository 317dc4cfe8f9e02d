import noop from "lodash/noop";
import once from "lodash/once";

const NOTICE_DELAY_MS = 500;
const RELOAD_DELAY_MS = 1000;
const MAX_RELOADS = 5;
const RELOADS_KEY = "zemu.database-reloads";

/** Resolves once this tab has the lock, which it then keeps until it closes. */
const takeLock = once(
  () =>
    new Promise<void>((granted) => {
      void navigator.locks.request("zemu.database", () => {
        granted();
        return new Promise(noop);
      });
    }),
);

/** A browser lets one tab at a time hold the database's files; a second tab waits its turn. */
export async function exclusively<Result>(
  open: () => Promise<Result>,
  onWait: () => void,
): Promise<Result> {
  const notice = setTimeout(onWait, NOTICE_DELAY_MS);
  await takeLock();
  clearTimeout(notice);

  try {
    const result = await open();
    sessionStorage.removeItem(RELOADS_KEY);
    return result;
  } catch (error) {
    // The last page's worker can outlive its lock. Ours cannot recover from meeting it, so the page reloads.
    const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
    if (
      reloads >= MAX_RELOADS ||
      !String(error).includes("NoModificationAllowed")
    )
      throw error;
    sessionStorage.setItem(RELOADS_KEY, String(reloads + 1));
    setTimeout(() => location.reload(), RELOAD_DELAY_MS);
    return new Promise(noop);
  }
}

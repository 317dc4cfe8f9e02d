import { test as base, expect } from "@playwright/test";

import { LEGAL_DATE } from "@/lib/legal/edition";

/** What a test may set before the app starts. */
const DEFAULTS = {
  membership: "free",
  backend: "server",
  serverUrl: undefined,
  language: undefined,
  /** False shows the first launch's welcome. */
  agreed: true,
  /** Further pairs of key and value for localStorage. */
  stored: [],
};

export const persisted = (store, state) => [
  `zemu\\${store}`,
  JSON.stringify({ state, version: 1 }),
];

function storedItems({ language, agreed, stored, ...switches }) {
  const items = Object.entries({ ...switches, hideControls: true }).map(
    ([name, value]) => [`zemu-dev\\${name}`, value],
  );
  if (language) items.push(persisted("settings", { language }));
  if (agreed) items.push(persisted("agreement", { agreedTo: LEGAL_DATE }));
  return [...items, ...stored].filter(([, value]) => value !== undefined);
}

/** Starts the app at `path`, or restarts it: what it stored is kept, and `options` apply to the first start only. */
export async function openApp(page, path = "/", options = {}) {
  await page.addInitScript(
    (items) => {
      if (window !== window.top || localStorage.getItem("seeded")) return;
      localStorage.setItem("seeded", "yes");
      for (const [key, value] of items) localStorage.setItem(key, value);
    },
    storedItems({ ...DEFAULTS, ...options }),
  );
  // A browser loads the app's own files over the network; a phone has them installed.
  await page.context().setOffline(false);
  await page.goto(path);
  await expect(page.getByRole("main").first()).toBeVisible({ timeout: 90_000 });
}

/** Shows `path` in place of the open screens, without the cost of a restart. */
export async function navigate(page, path) {
  await page.evaluate(async (address) => {
    history.pushState({}, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) =>
      requestIdleCallback(resolve, { timeout: 1000 }),
    );
  }, path);
}

/** Airplane mode, once the app has started. */
export async function openAppOffline(page, path, options) {
  await openApp(page, path, options);
  await page.context().setOffline(true);
}

export const test = base.extend({
  // An on-disk profile installs the database several times faster than an in-memory one.
  context: async (
    {
      playwright,
      launchOptions,
      baseURL,
      viewport,
      colorScheme,
      locale,
      timezoneId,
      permissions,
    },
    run,
  ) => {
    const context = await playwright.chromium.launchPersistentContext("", {
      ...launchOptions,
      baseURL,
      viewport,
      colorScheme,
      locale,
      timezoneId,
      permissions,
    });
    const crashes = [];
    context.on("weberror", (crash) => crashes.push(crash.error().message));
    // Against a dev server, an edit must not reload the page in the middle of a test.
    await context.routeWebSocket(/\/(hot|message)/, () => {});
    await run(context);
    await context.close();
    expect(crashes).toEqual([]);
  },
  page: ({ context }, run) => run(context.pages()[0]),
});

export { expect };

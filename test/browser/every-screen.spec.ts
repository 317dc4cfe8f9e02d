import { ROUTES, visitsOf } from "../support/routes";
import { startTestServer } from "../support/server";
import { expect, navigate, test } from "./support/app";
import {
  accessFaults,
  enlargeText,
  layoutFaults,
} from "./support/screen-faults";
import { openUsedApp } from "./support/used-app";

test.use({ viewport: { width: 320, height: 640 } });
test.describe.configure({ timeout: 360_000 });

/** React's development build objects to an attribute that react-native-svg sets. */
const SVG_LIBRARY_NOISE = /Invalid DOM property.*transform-origin/;

let server;
test.beforeEach(async () => {
  server = await startTestServer();
});
test.afterEach(() => server.stop());

/** Visits every route, and returns what `inspect` found there and what the console complained of. */
async function faultsOnEveryRoute(page, language, inspect) {
  const faults = [];
  page.on("console", (message) => {
    if (message.type() === "error" && !SVG_LIBRARY_NOISE.test(message.text()))
      faults.push(`${page.url()}: ${message.text()}`);
  });
  const databaseFile = test.info().outputPath("reference.db");
  const visits = visitsOf(
    await openUsedApp(page, { server, databaseFile, language }),
  );
  expect(Object.keys(visits).sort()).toEqual(ROUTES);

  for (const route of ROUTES) {
    const { at = route, shows } = visits[route];
    await test.step(route, async () => {
      await navigate(page, at);
      if (language === "zh")
        await expect(page.getByRole("main")).toContainText(shows);
      await expect(
        page.getByRole("progressbar", { name: /加载|Loading/ }),
      ).toHaveCount(0);
      for (const fault of await inspect()) faults.push(`${route}: ${fault}`);
    });
  }
  return faults;
}

async function switchTo(page, colorScheme) {
  const title = page.getByRole("heading").first();
  const before = await title.evaluate((node) =>
    getComputedStyle(node).getPropertyValue("--main"),
  );
  await page.emulateMedia({ colorScheme });
  await expect(title).not.toHaveCSS("--main", before);
}

test("every screen is accessible in light and dark, and fits a small phone with large text", async ({
  page,
}) => {
  const faults = await faultsOnEveryRoute(page, "zh", async () => {
    const inLight = [
      ...(await accessFaults(page)),
      ...(await layoutFaults(page)),
    ];
    await switchTo(page, "dark");
    const inDark = await accessFaults(page, ["color-contrast"]);
    await switchTo(page, "light");
    const largeText = await enlargeText(page, 1.4);
    const inLargeText = await layoutFaults(page);
    await largeText.evaluate((style) => style.remove());
    return [...inLight, ...inDark, ...inLargeText];
  });
  expect(faults).toEqual([]);
});

test("every screen fits a small phone in English", async ({ page }) => {
  expect(
    await faultsOnEveryRoute(page, "en", () => layoutFaults(page)),
  ).toEqual([]);
});

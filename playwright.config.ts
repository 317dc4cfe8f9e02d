import { defineConfig } from "@playwright/test";

import { launchOptions, PHONE } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/serve-app.ts",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions,
    baseURL: process.env.APP_URL,
    actionTimeout: 20_000,
  },
});

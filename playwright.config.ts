import path from "node:path";

import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./scripts/preview/chromium";
import { PHONE_VIEWPORT } from "./scripts/preview/openApp";

export default defineConfig({
  testDir: "e2e",
  outputDir: "artifacts/e2e",
  globalSetup: path.join(__dirname, "scripts/preview/globalSetup.ts"),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: "fr",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});

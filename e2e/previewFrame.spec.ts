import { expect, type Page } from "@playwright/test";

import { PHONE_VIEWPORT } from "@/scripts/preview/openApp";
import { EXPLAINED_ID, getSupplication } from "@/test/supplications";

import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";

function getFrame(page: Page) {
  return page.frameLocator("iframe");
}

function getDueBadge({ page, t }: AppDriver, count: number) {
  return getFrame(page).getByRole("button", { name: t("dueCount", { count }), exact: true });
}

function pressControl(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

test("a phone-width window shows the app without the frame", async ({ app, page }) => {
  await page.goto("/");

  await expect(app.getTitleHeading(1)).toBeVisible();
  await expect(page.locator("iframe")).toHaveCount(0);
});

test.describe("a wide window", () => {
  test.use({ viewport: { width: 1280, height: 960 } });

  test.beforeEach(async ({ app, page }) => {
    await page.goto("/");
    await expect(getDueBadge(app, 0)).toBeVisible();
  });

  test("shows the app in a 390 × 844 frame", async ({ page }) => {
    const size = await getFrame(page)
      .locator("body")
      .evaluate(() => ({ width: innerWidth, height: innerHeight }));

    expect(size).toEqual(PHONE_VIEWPORT);
  });

  test("+1 day makes a memorized entry due", async ({ app, page }) => {
    await getFrame(page).getByRole("checkbox").click();

    await pressControl(page, "+1 day");

    await expect(getDueBadge(app, 1)).toBeVisible();
  });

  test("Load sample progress adds due entries", async ({ app, page }) => {
    await pressControl(page, "Load sample progress");

    await expect(getDueBadge(app, 3)).toBeVisible();
  });

  test("Clear data deletes the progress", async ({ page }) => {
    await getFrame(page).getByRole("checkbox").click();
    await expect(getFrame(page).getByRole("checkbox")).toBeChecked();

    await pressControl(page, "Clear data");

    await expect(getFrame(page).getByRole("checkbox")).not.toBeChecked();
  });

  test("Offline blocks an explanation", async ({ app, page }) => {
    const frame = getFrame(page);
    await pressControl(page, "Offline");
    await frame.getByRole("tab", { name: app.t("tabIndex") }).click();
    await frame.getByRole("button", { name: app.getTitle(EXPLAINED_ID) }).click();
    await frame.getByRole("button", { name: app.t("openPlayer") }).click();

    await frame.getByRole("radio", { name: app.t("track_explanation") }).click();

    await expect(frame.getByRole("alert")).toContainText(app.t("explanation_offline"));
  });

  test("the shared text appears beside the frame", async ({ app, page }) => {
    await getFrame(page)
      .getByRole("button", { name: app.t("share") })
      .click();

    await expect(page.getByRole("region", { name: "Shared text" })).toContainText(
      getSupplication(1).text_ar,
    );
  });

  test("a tap on the scheduled reminder opens Review", async ({ app, page }) => {
    const frame = getFrame(page);
    await frame.getByRole("tab", { name: app.t("tabSettings") }).click();
    await frame.getByRole("switch", { name: app.t("reminder") }).click();

    await pressControl(page, "Tap the reminder");

    await expect(frame.getByRole("heading", { name: app.t("nothingDueToday") })).toBeVisible();
  });
});

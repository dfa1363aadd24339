import { expect, type Page } from "@playwright/test";

import { TRANSLATIONS } from "@/src/i18n/translation";
import type { Language } from "@/src/types/models";
import { getSupplication } from "@/test/supplications";

import { test } from "./support/fixtures";
import { getBox } from "./support/gestures";

function getTab(page: Page, language: Language, key: "tabReader" | "tabSettings") {
  return page.getByRole("tab", { name: TRANSLATIONS[language].t(key) });
}

/** Returns the direction in which the tabs labelled in `language` are laid out. */
async function measureDirection(page: Page, language: Language) {
  const firstTab = await getBox(getTab(page, language, "tabReader"));
  const lastTab = await getBox(getTab(page, language, "tabSettings"));
  return firstTab.x < lastTab.x ? "ltr" : "rtl";
}

for (const { locale, direction, otherLanguage, otherDirection } of [
  { locale: "ar", direction: "rtl", otherLanguage: "fr", otherDirection: "ltr" },
  { locale: "fr", direction: "ltr", otherLanguage: "ar", otherDirection: "rtl" },
] as const) {
  test.describe(`device language ${locale}`, () => {
    test.use({ locale });

    test(`the first launch is ${direction}`, async ({ app, page }) => {
      await app.open();

      expect(await measureDirection(page, locale)).toBe(direction);
    });

    test(`switching to ${otherLanguage} reopens Settings ${otherDirection}`, async ({
      app,
      page,
    }) => {
      await app.open();
      await app.openTab("Settings");

      await Promise.all([
        page.waitForEvent("load"),
        app.getByRole("radio", `language_${otherLanguage}`).click(),
      ]);

      await expect(getTab(page, otherLanguage, "tabSettings")).toHaveAttribute(
        "aria-selected",
        "true",
      );
      expect(await measureDirection(page, otherLanguage)).toBe(otherDirection);
    });
  });
}

test("the Arabic text stays right-to-left in the French interface", async ({ app, page }) => {
  await app.open();

  await expect(page.getByText(getSupplication(1).text_ar)).toHaveCSS("direction", "rtl");
});

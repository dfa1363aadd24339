import { expect } from "@playwright/test";

import { getSupplication, LONGEST_ID } from "@/test/supplications";

import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { dragElement } from "./support/gestures";

const SWIPE_DISTANCE = 150;

function swipePage(app: AppDriver, x: number) {
  return dragElement(app.getByTestId("reader-pager"), { x });
}

test("a first launch shows supplication 1 with its vowel marks", async ({ app, page }) => {
  await app.open({ controls: { network: "offline" } });

  await expect(app.getTitleHeading(1)).toBeVisible();
  await expect(page.getByText(getSupplication(1).text_ar)).toBeInViewport();
});

test("Listen plays the bundled recitation offline", async ({ app }) => {
  await app.open({ controls: { network: "offline" } });

  await app.pressButton("listen");

  await app.audio.expectPlaying(1, 1000);
});

test("Pause stops the recitation", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: 5 } } });
  await app.pressButton("listen");
  await app.audio.expectPlaying(5);

  await app.getButton("pause").first().click();

  await expect(app.getButton("listen")).toBeVisible();
  expect(await app.audio.getState()).toMatchObject({ isPlaying: false });
});

for (const { locale, nextOffset } of [
  { locale: "fr", nextOffset: -SWIPE_DISTANCE },
  { locale: "ar", nextOffset: SWIPE_DISTANCE },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`a swipe of ${nextOffset} px shows the next supplication`, async ({ app }) => {
      await app.open();

      await swipePage(app, nextOffset);

      await expect(app.getTitleHeading(2)).toBeInViewport({ ratio: 1 });
      await expect(app.getTitleHeading(1)).toBeHidden();
    });

    test(`a swipe of ${-nextOffset} px shows the previous supplication`, async ({ app }) => {
      await app.open({ seed: { settings: { last_page: 3 } } });

      await swipePage(app, -nextOffset);

      await expect(app.getTitleHeading(2)).toBeInViewport({ ratio: 1 });
    });
  });
}

test("the longest entry opens with its actions and toggles in view", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: LONGEST_ID } } });

  await expect(app.getButton("learn")).toBeInViewport({ ratio: 1 });
  await expect(app.getByRole("switch", "byPhrase")).toBeInViewport({ ratio: 1 });
});

test("a reload reopens the last page", async ({ app, page }) => {
  await app.open();
  await swipePage(app, -SWIPE_DISTANCE);
  await expect(app.getTitleHeading(2)).toBeVisible();

  await page.reload();

  await expect(app.getTitleHeading(2)).toBeInViewport();
});

test("a swipe does not interrupt playback", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: 5 } } });
  await app.pressButton("listen");
  await app.audio.expectPlaying(5);

  await swipePage(app, -SWIPE_DISTANCE);

  await expect(app.getTitleHeading(6)).toBeVisible();
  await app.audio.expectPlaying(5, (await app.audio.getState()).positionMs);
});

test("Share sends the title, text, translation and reference", async ({ app }) => {
  const { title_fr, text_ar, translation_fr, source } = getSupplication(1);
  await app.open();

  await app.pressButton("share");

  const { sharedText } = await app.getOutputs();
  expect(sharedText?.split("\n\n")).toEqual([
    title_fr,
    text_ar,
    translation_fr,
    expect.stringContaining(app.t("bookReference", { number: source.book_number })),
  ]);
});

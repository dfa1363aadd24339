import { expect } from "@playwright/test";

import { getItemAt } from "@/src/domain/getItemAt";
import { getSupplication, getSupplicationWords, SHORTEST_ID } from "@/test/supplications";

import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { fillGaps } from "./support/questions";

const { phrases } = getSupplication(1);

async function expectStopAfterPhrase(app: AppDriver, phraseIndex: number) {
  const stopPositionMs = await app.audio.getMaxStopPositionMs();
  expect(stopPositionMs).toBeGreaterThanOrEqual(getItemAt(phrases, phraseIndex).timing.end_ms);
  expect(stopPositionMs).toBeLessThan(getItemAt(phrases, phraseIndex + 1).timing.start_ms);
}

for (const playback_rate of [0.75, 1]) {
  test(`a word's phrase stops before the next at rate ${playback_rate}`, async ({ app, page }) => {
    const word = getItemAt(getItemAt(phrases, 1).words, 1);
    await app.open({ seed: { settings: { playback_rate, repeat: "all", auto_next: true } } });
    await page.getByText(word.text_ar, { exact: true }).first().click();

    await app.pressButton("playPhrase");
    await app.audio.expectPlaybackFinished([1]);

    await expectStopAfterPhrase(app, 1);
  });
}

test("a lesson plays its phrase three times and never reaches the next", async ({ app }) => {
  await app.open({ seed: { settings: { playback_rate: 1.25 } } });

  await app.pressButton("learn");
  await expect(app.getText("repetition_finished")).toBeVisible({ timeout: 60_000 });

  expect(await app.audio.getEvents("playing")).toHaveLength(3);
  await expectStopAfterPhrase(app, 0);
});

test("leaving a lesson stops its audio", async ({ app }) => {
  await app.open({ seed: { settings: { playback_rate: 0.75 } } });
  await app.pressButton("learn");
  await app.audio.expectPlaying(1);
  await app.audio.freezeAt(400);

  await app.pressButton("close");

  await expect(app.getButton("learn")).toBeVisible();
  expect(await app.audio.countPlayingElements()).toBe(0);
});

test("a finished lesson can mark its entry as memorized", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: SHORTEST_ID } } });
  await app.pressButton("learn");
  await app.pressButton("continue");
  await fillGaps(app, getSupplicationWords(SHORTEST_ID));
  await app.pressButton("continue");
  await app.pressButton("reveal");
  await app.pressButton("continue");

  await app.pressButton("markMemorized");

  await expect(app.getByRole("checkbox", "memorized")).toBeChecked();
});

import { expect } from "@playwright/test";

import type { Settings } from "@/src/types/models";
import { getSupplication, LONGEST_ID, SHORTEST_ID } from "@/test/supplications";

import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { getBox } from "./support/gestures";

const END_TOLERANCE_MS = 150;

async function playInSheet(app: AppDriver, supplicationId: number, settings?: Partial<Settings>) {
  await app.open({ seed: { settings: { last_page: supplicationId, ...settings } } });
  await app.pressButton("openPlayer");
  await app.pressButton("play");
  await app.audio.expectPlaying(supplicationId);
}

async function seekToFraction(app: AppDriver, fraction: number) {
  const seekBar = app.getByRole("slider", "seekBar");
  const { width, height } = await getBox(seekBar);
  await seekBar.click({ position: { x: width * fraction, y: height / 2 } });
}

async function getPositionMs(app: AppDriver) {
  return (await app.audio.getState()).positionMs;
}

test("−10 s at 0:05 returns to 0:00", async ({ app }) => {
  await playInSheet(app, LONGEST_ID);
  await app.audio.freezeAt(5000);
  await expect(app.getByTestId("elapsed-time")).toHaveText(/0:05/);

  await app.pressButton("skipBack");

  await expect(app.getByTestId("elapsed-time")).toHaveText(/0:00/);
  await expect.poll(() => getPositionMs(app)).toBe(0);
});

test("+10 s advances the audio by 10 s", async ({ app }) => {
  await playInSheet(app, LONGEST_ID);
  await app.audio.freezeAt(5000);
  await expect(app.getByTestId("elapsed-time")).toHaveText(/0:05/);

  await app.pressButton("skipForward");

  await expect.poll(() => getPositionMs(app)).toBe(15_000);
});

test("+10 s near the end ends playback without an error", async ({ app }) => {
  await playInSheet(app, 1);
  await app.audio.freezeAt(5000);
  await expect(app.getByTestId("elapsed-time")).toHaveText(/0:05/);

  await app.pressButton("skipForward");

  await expect(app.getButton("play")).toBeVisible();
  await app.audio.expectSilence();
  expect(await app.page.getByRole("alert").count()).toBe(0);
});

test("a tap on the seek bar while paused seeks and stays paused", async ({ app }) => {
  await playInSheet(app, LONGEST_ID);
  await app.pressButton("pause");

  await seekToFraction(app, 0.5);

  const durationMs = getSupplication(LONGEST_ID).recitation_ms;
  await expect.poll(async () => (await getPositionMs(app)) / durationMs).toBeCloseTo(0.5, 1);
  expect(await app.audio.getState()).toMatchObject({ isPlaying: false });
});

test("auto-next plays track 4 after track 3 and turns the page", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: 3 } } });
  await app.pressButton("openPlayer");
  await app.getByRole("switch", "autoNext").click();
  await app.pressButton("closePlayer");

  await app.pressButton("listen");

  await app.audio.expectPlaying(4);
  await expect(app.getTitleHeading(4)).toBeInViewport();
  expect(await app.audio.getPlayedIds()).toEqual([3, 4]);
});

test("repeat one restarts the track that ended", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: SHORTEST_ID, auto_next: true } } });
  await app.pressButton("openPlayer");
  await app.pressButton("repeat_off");

  await app.pressButton("play");

  await expect
    .poll(() => app.audio.getMaxStopPositionMs())
    .toBeGreaterThan(getSupplication(SHORTEST_ID).recitation_ms - END_TOLERANCE_MS);
  await app.audio.expectPlaying(SHORTEST_ID, 500);
  expect(await app.audio.getPlayedIds()).toEqual([SHORTEST_ID]);
});

test("playback stops at the end of a track by default", async ({ app }) => {
  await app.open({ seed: { settings: { last_page: SHORTEST_ID } } });

  await app.pressButton("play");

  await app.audio.expectPlaybackFinished([SHORTEST_ID]);
  await expect(app.getButton("play")).toBeVisible();
});

test("ten quick taps on Next play the tenth entry after, alone", async ({ app }) => {
  await playInSheet(app, 16, { playback_rate: 0.75 });

  await app.getButton("next").click({ clickCount: 10 });

  await app.audio.expectPlaying(26, 500);
  expect(await app.audio.countPlayingElements()).toBe(1);
});

import { screen } from "@testing-library/react-native";

import {
  finishTrack,
  openList,
  playFor,
  pressButtons,
  setAppState,
  swipePage,
} from "@/test/actions";
import { advanceClockBy, runInAct } from "@/test/clock";
import { getMiniPlayer, getText, t } from "@/test/queries";
import { buildList } from "@/test/records";
import { renderApp } from "@/test/renderApp";
import { getSupplication, getTitle } from "@/test/supplications";

const [phrase, nextPhrase] = getSupplication(1).phrases;
const PHRASE_MS = phrase.timing.end_ms - phrase.timing.start_ms;

async function openLesson(settings = {}) {
  const device = await renderApp({ settings });
  await pressButtons("Apprendre");
  return device;
}

/** Plays until the player pauses, and returns the last position that was heard. */
async function playUntilPause(device) {
  let lastPositionMs = 0;
  while (device.player.playing) {
    lastPositionMs = device.player.positionMs;
    await playFor(device, 100);
  }
  return lastPositionMs;
}

test("the listen step shows the phrase's transcription and translation", async () => {
  await openLesson({ show_translation: false, show_transliteration: false });

  expect(getText(phrase.transliteration)).toBeOnTheScreen();
  expect(getText(phrase.translation_fr)).toBeOnTheScreen();
});

test.each([1, 0.75])(
  "at speed %d the phrase plays three times, each followed by a pause as long",
  async (rate) => {
    const device = await openLesson({ playback_rate: rate, repeat: "one", auto_next: true });

    for (const repetitionNumber of [1, 2, 3]) {
      expect(getText(`Écoute ${repetitionNumber} sur 3`)).toBeOnTheScreen();
      expect(device.player.playing).toBe(true);
      const lastPositionMs = await playUntilPause(device);
      expect(lastPositionMs).toBeGreaterThanOrEqual(phrase.timing.end_ms - 100);
      expect(lastPositionMs).toBeLessThan(nextPhrase.timing.start_ms - 100);

      await advanceClockBy(PHRASE_MS / rate - 100);
      expect(getText(t("repetition_repeating"))).toBeOnTheScreen();
      expect(screen.getByTestId("pause-countdown")).toBeOnTheScreen();
      await advanceClockBy(100);
    }

    expect(getText(t("repetition_finished"))).toBeOnTheScreen();
    expect(device.player).toMatchObject({ playedSources: [1, 1, 1], playing: false });
  },
);

test("the speed is adjustable while the phrase plays", async () => {
  const { player } = await openLesson({ playback_rate: 0.75 });

  await pressButtons("Vitesse 0,75×");

  expect(player.playbackRate).not.toBe(0.75);
  expect(player.playing).toBe(true);
});

test("Continue is available during the phrase, and stops it", async () => {
  const device = await openLesson();
  await playFor(device, 500);

  await pressButtons("Continuer");

  expect(screen.getByRole("img", { name: "Étape : Compléter" })).toBeOnTheScreen();
  expect(device.player.playing).toBe(false);
});

test.each([
  ["the phrase", 500],
  ["the pause", PHRASE_MS + 500],
])("leaving the foreground during %s pauses the repetitions", async (_phase, elapsedMs) => {
  const device = await openLesson();
  await playFor(device, elapsedMs);

  await setAppState(device, "background");
  await advanceClockBy(2 * PHRASE_MS);
  await setAppState(device, "active");

  expect(device.player.playing).toBe(false);
  expect(getText(t("repetition_paused"))).toBeOnTheScreen();
});

test("the phrase can be played again after a call paused it", async () => {
  const device = await openLesson();
  await playFor(device, 500);
  await runInAct(() => device.player.beginInterruption());

  await pressButtons("Écouter");

  expect(device.player.playing).toBe(true);
});

test("leaving the lesson stops its audio and restores the queue, paused", async () => {
  const device = await renderApp({
    lists: [buildList({ supplicationIds: [5, 7, 2] })],
    settings: { auto_next: true },
  });
  await openList("Morning");
  await pressButtons(t("readList"), "Écouter");
  await playFor(device, 1000);
  await swipePage("left");
  await pressButtons("Apprendre");
  await playFor(device, 500);

  await pressButtons("Fermer");
  expect(device.player).toMatchObject({ source: 5, positionMs: 1000, playing: false });
  expect(getMiniPlayer()).toHaveTextContent(getTitle(5), { exact: false });

  await pressButtons(t("play"));
  await finishTrack(device);
  expect(device.player).toMatchObject({ source: 7, playing: true });
});

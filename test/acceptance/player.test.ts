import { screen } from "@testing-library/react-native";

import { getPunctuatedText } from "@/src/domain/words";
import {
  dragSeekBar,
  openTab,
  playFor,
  pressButtons,
  pressImmediately,
  pressRole,
} from "@/test/actions";
import { runInAct } from "@/test/clock";
import { getButton, getMiniPlayer, getPageTitle, getText, queryText, t } from "@/test/queries";
import { launchApp, renderApp } from "@/test/renderApp";
import { getSupplication, getTitle } from "@/test/supplications";

/** Its recitation lasts 26 s. */
const LONG_TRACK_ID = 5;

async function startInPlayer(supplicationId) {
  const device = await renderApp({ settings: { last_page: supplicationId } });
  await pressButtons("Écouter", "Ouvrir le lecteur");
  return device;
}

function getElapsedTime() {
  return screen.getByTestId("elapsed-time");
}

test("check 3: skipping back at 0:05 returns to 0:00", async () => {
  const device = await startInPlayer(LONG_TRACK_ID);
  await playFor(device, 5000);
  expect(getElapsedTime()).toHaveTextContent("0:05");

  await pressButtons("Reculer de 10 secondes");

  expect(getElapsedTime()).toHaveTextContent("0:00");
  expect(device.player).toMatchObject({ positionMs: 0, playing: true });
});

test("check 3: skipping forward near the end ends playback without an error", async () => {
  const device = await startInPlayer(LONG_TRACK_ID);
  await dragSeekBar(0.9);
  await playFor(device, 200);

  await pressButtons("Avancer de 10 secondes");

  expect(device.player.playing).toBe(false);
  expect(getButton(t("play"))).toBeOnTheScreen();
  expect(queryText(t("playbackFailed"))).toBeNull();
});

test("skips forward 10 seconds", async () => {
  const device = await startInPlayer(LONG_TRACK_ID);
  await playFor(device, 1000);

  await pressButtons("Avancer de 10 secondes");

  expect(getElapsedTime()).toHaveTextContent("0:11");
  expect(device.player).toMatchObject({ positionMs: 11_000, playing: true });
});

test("a seek while paused stays paused", async () => {
  const { player } = await startInPlayer(LONG_TRACK_ID);
  await pressButtons("Pause");

  await dragSeekBar(0.5);

  expect(getElapsedTime()).toHaveTextContent("0:13");
  expect(player.playing).toBe(false);
});

test("shows the supplication's text, duration and voice", async () => {
  await startInPlayer(1);

  for (const { words } of getSupplication(1).phrases) {
    expect(getText(words.map(getPunctuatedText).join(" "))).toBeOnTheScreen();
  }
  expect(screen.getByTestId("total-time")).toHaveTextContent("0:10");
  expect(getText("Toutes les invocations · voix de synthèse")).toBeOnTheScreen();
});

test("the mini player shows the current track on all five tabs", async () => {
  await renderApp({ settings: { last_page: 3 } });
  await pressButtons("Écouter");

  for (const tabName of ["Index", "Listes", "Quiz", "Réglages", "Lecture"]) {
    await openTab(tabName);
    expect(getMiniPlayer()).toHaveTextContent(getTitle(3), { exact: false });
  }
});

test("Previous plays the entry before the current one", async () => {
  const { player } = await startInPlayer(3);

  await pressButtons("Invocation précédente");

  expect(player).toMatchObject({ source: 2, playing: true });
});

test("ten quick taps on Next advance ten entries with one track playing", async () => {
  const device = await startInPlayer(1);

  for (let tapCount = 0; tapCount < 10; tapCount += 1) {
    await pressImmediately(getButton("Invocation suivante"));
  }
  await playFor(device, 500);
  await pressButtons("Réduire le lecteur");

  expect(device.player).toMatchObject({ playedSources: [11], playing: true });
  expect(getPageTitle()).toBe(getTitle(11));
});

test("repeat cycles through off, one and all", async () => {
  await startInPlayer(1);

  await pressButtons("Sans répétition", "Répéter celle-ci", "Tout répéter");

  expect(getButton("Sans répétition")).toBeOnTheScreen();
});

test("the speed button applies each of the five speeds at once", async () => {
  const { player } = await startInPlayer(1);
  const rates = [];

  for (let pressCount = 0; pressCount < 5; pressCount += 1) {
    await pressButtons(/^Vitesse /);
    rates.push(player.playbackRate);
  }

  expect(rates.sort()).toEqual([0.75, 0.9, 1, 1.25, 1.5]);
});

test("repeat, auto-next and speed default to off, off and 1", async () => {
  await startInPlayer(1);

  expect(getButton("Sans répétition")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Enchaîner" })).not.toBeChecked();
  expect(getButton("Vitesse 1×")).toBeOnTheScreen();
});

test("repeat, auto-next and speed survive a restart", async () => {
  const device = await startInPlayer(1);
  await pressButtons("Sans répétition", "Vitesse 1×");
  await pressRole("switch", "Enchaîner");
  const selectedRate = device.player.playbackRate;

  await launchApp(device);
  await pressButtons("Écouter", "Ouvrir le lecteur");

  expect(getButton("Répéter celle-ci")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Enchaîner" })).toBeChecked();
  expect(selectedRate).not.toBe(1);
  expect(device.player.playbackRate).toBe(selectedRate);
});

test("shows a message when the recitation fails", async () => {
  const { player } = await startInPlayer(1);

  await runInAct(() => player.fail());

  expect(getText(t("playbackFailed"))).toBeOnTheScreen();
  expect(getButton(t("play"))).toBeOnTheScreen();
});

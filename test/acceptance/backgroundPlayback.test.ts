import { within } from "@testing-library/react-native";

import { TRANSLATIONS } from "@/src/i18n/translation";
import { readSettings } from "@/src/storage/settings";
import { finishTrack, playFor, pressButtons, setAppState } from "@/test/actions";
import { runInAct } from "@/test/clock";
import { getMiniPlayer, getPageTitle, t } from "@/test/queries";
import { recreateActivity, renderApp } from "@/test/renderApp";
import { getSupplication, getTitle } from "@/test/supplications";

async function startAutoNextAtEntry3() {
  const device = await renderApp({ settings: { last_page: 3, auto_next: true } });
  await pressButtons("Écouter");
  await playFor(device, 200);
  return device;
}

function getMiniPlayerButton(name) {
  return within(getMiniPlayer()).getByRole("button", { name });
}

test("plays from 3 to 5 in the background with timers suspended, and shows 5 on return", async () => {
  const device = await startAutoNextAtEntry3();
  const backgroundMs = getSupplication(3).recitation_ms + getSupplication(4).recitation_ms + 2000;

  await setAppState(device, "background");
  await runInAct(() => device.player.advanceBy(backgroundMs));
  expect(readSettings(device.database).last_page).toBe(5);
  await setAppState(device, "active");

  expect(device.player).toMatchObject({ playedSources: [3, 4, 5], playing: true });
  expect(getPageTitle()).toBe(getTitle(5));
  expect(getMiniPlayer()).toHaveTextContent(getTitle(5), { exact: false });
});

test("configures the audio session for background playback", async () => {
  const { setAudioMode } = await startAutoNextAtEntry3();

  expect(setAudioMode.mock.calls).toEqual([
    [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: "doNotMix" }],
  ]);
});

test.each(["fr", "ar"])("the lock screen shows the title in %s", async (language) => {
  const { player } = await renderApp({ deviceLanguageCode: language });

  await pressButtons(TRANSLATIONS[language].t("listen"));

  expect(player.lockScreenMetadata.title).toBe(getSupplication(1)[`title_${language}`]);
});

test("the lock screen title follows auto-next without a second activation", async () => {
  const device = await startAutoNextAtEntry3();

  await finishTrack(device);

  expect(device.player.lockScreenMetadata.title).toBe(getTitle(4));
  expect(device.player.lockScreenActivationCount).toBe(1);
});

test("the controls show the pause during a call and the resumption after it", async () => {
  const { player } = await startAutoNextAtEntry3();

  await runInAct(() => player.beginInterruption());
  expect(getMiniPlayerButton(t("play"))).toBeOnTheScreen();

  await runInAct(() => player.endInterruption());
  expect(getMiniPlayerButton("Pause")).toBeOnTheScreen();
});

test("the controls show a pause from the lock screen on return", async () => {
  const device = await startAutoNextAtEntry3();
  await setAppState(device, "background");

  await runInAct(() => device.player.pauseFromLockScreen());
  await setAppState(device, "active");

  expect(getMiniPlayerButton(t("play"))).toBeOnTheScreen();
  expect(device.player.playing).toBe(false);
});

test("playback continues when Android recreates the activity", async () => {
  const device = await startAutoNextAtEntry3();

  await recreateActivity();
  await playFor(device, getSupplication(3).recitation_ms + 1000);

  expect(device.player).toMatchObject({ playedSources: [3, 4], playing: true });
  expect(getPageTitle()).toBe(getTitle(4));
});

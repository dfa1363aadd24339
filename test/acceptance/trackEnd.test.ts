import { readSettings } from "@/src/storage/settings";
import { finishTrack, playFor, pressButtons, pressRole, swipePage } from "@/test/actions";
import { getMiniPlayer, getPageTitle } from "@/test/queries";
import { renderApp } from "@/test/renderApp";
import { EXPLAINED_ID, getTitle } from "@/test/supplications";

async function startRecitation(settings) {
  const device = await renderApp({ settings });
  await pressButtons("Écouter");
  return device;
}

test("check 4: with auto-next on, track 4 follows track 3 and the pager shows it", async () => {
  const device = await startRecitation({ last_page: 3 });
  await pressButtons("Ouvrir le lecteur");
  await pressRole("switch", "Enchaîner");
  await pressButtons("Réduire le lecteur");

  await finishTrack(device);

  expect(device.player).toMatchObject({ source: 4, playing: true });
  expect(getPageTitle()).toBe(getTitle(4));
  expect(readSettings(device.database).last_page).toBe(4);
});

test("check 5: with repeat one, the track restarts at its end", async () => {
  const device = await startRecitation({ last_page: 3, auto_next: true });
  await pressButtons("Ouvrir le lecteur", "Sans répétition");

  await finishTrack(device);
  await playFor(device, 300);

  expect(device.player).toMatchObject({ source: 3, playing: true, positionMs: 300 });
});

test("repeat all wraps from the last entry to the first without auto-next", async () => {
  const device = await startRecitation({ last_page: 50, repeat: "all" });

  await finishTrack(device);

  expect(device.player).toMatchObject({ source: 1, playing: true });
  expect(getPageTitle()).toBe(getTitle(1));
});

test("auto-next stops after the last entry", async () => {
  const device = await startRecitation({ last_page: 50, auto_next: true });

  await finishTrack(device);

  expect(device.player.playing).toBe(false);
  expect(getPageTitle()).toBe(getTitle(50));
});

test("auto-next moves the pager while the player covers it", async () => {
  const device = await startRecitation({ last_page: 3, auto_next: true });
  await pressButtons("Ouvrir le lecteur");

  await finishTrack(device);
  await pressButtons("Réduire le lecteur");

  expect(getPageTitle()).toBe(getTitle(4));
});

test("auto-next plays the recitation of an entry that has an explanation", async () => {
  const device = await startRecitation({ last_page: EXPLAINED_ID - 1, auto_next: true });

  await finishTrack(device);

  expect(device.player.source).toBe(EXPLAINED_ID);
  expect(device.explanationSource.requestedUrls).toEqual([]);
});

test("the mini player returns to the visible page when playback ends", async () => {
  const device = await startRecitation({ last_page: 3 });
  await swipePage("right");

  await finishTrack(device);

  expect(device.player.playing).toBe(false);
  expect(getMiniPlayer()).toHaveTextContent(getTitle(2), { exact: false });
});

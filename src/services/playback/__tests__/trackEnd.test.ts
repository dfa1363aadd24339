import {
  createList,
  createTrack,
  ENTRY_COUNT,
  RECITATION_MS,
  setUpPlayback,
  setUpPlaying,
} from "./setUpPlayback";

test("playback stops by default", async () => {
  const { getState, player } = await setUpPlaying(3);

  await player.finishTrack();

  expect(player.playing).toBe(false);
  expect(getState()).toMatchObject({ track: null, isPlaying: false, visibleId: 3 });
});

test.each([1, 3])("auto-next advances once for %i finish events", async (finishEventCount) => {
  const { getState, player } = await setUpPlaying(3, { auto_next: true });

  await player.finishTrack(finishEventCount);

  expect(player).toMatchObject({ source: 4, playing: true });
  expect(getState()).toMatchObject({ track: createTrack(4), isPlaying: true, visibleId: 4 });
});

test("auto-next stops after the last entry", async () => {
  const { getState, player } = await setUpPlaying(ENTRY_COUNT, { auto_next: true });

  await player.finishTrack();

  expect(player.playing).toBe(false);
  expect(getState()).toMatchObject({ track: null, visibleId: ENTRY_COUNT });
});

test("auto-next follows the track, not the visible page", async () => {
  const { controller, getState, player } = await setUpPlaying(3, { auto_next: true });
  controller.showPage(9);

  await player.finishTrack();

  expect(getState()).toMatchObject({ track: createTrack(4), visibleId: 4 });
});

test("auto-next moves the page and last_page with timers suspended", async () => {
  const { getState, player, setAppState, settingsStore } = await setUpPlaying(3, {
    auto_next: true,
  });
  setAppState("background");

  await player.advanceBy(2 * RECITATION_MS);

  expect(player.playedSources).toEqual([3, 4, 5]);
  expect(getState()).toMatchObject({ track: createTrack(5), visibleId: 5, isPlaying: true });
  expect(settingsStore.getState().last_page).toBe(5);
});

test.each([1, 3])(
  "repeat one restarts the track for %i finish events",
  async (finishEventCount) => {
    const { getState, player } = await setUpPlaying(3, { repeat: "one", auto_next: true });

    await player.finishTrack(finishEventCount);
    await player.advanceBy(1_000);

    expect(getState()).toMatchObject({ track: createTrack(3), isPlaying: true, positionMs: 1_000 });
  },
);

test("repeat all wraps without auto-next", async () => {
  const { getState, player } = await setUpPlaying(ENTRY_COUNT, { repeat: "all" });

  await player.finishTrack();

  expect(getState()).toMatchObject({ track: createTrack(1), isPlaying: true, visibleId: 1 });
});

test.each([
  ["off", [2, 5]],
  ["all", [2, 5, 2]],
])("playList with repeat %s plays %j", async (repeat, expectedIds) => {
  const { controller, player } = setUpPlayback({ repeat });

  controller.playList(createList(2, 5));
  await player.advanceBy(2.5 * RECITATION_MS);

  expect(player.playedSources).toEqual(expectedIds);
});

test.each([
  [{ auto_next: true }, 4],
  [{ repeat: "one" }, 3],
])("a paused seek to the end stays paused with %j", async (settings, expectedId) => {
  const { controller, getState, player } = await setUpPlaying(3, settings);
  controller.pause();

  await controller.seekTo(RECITATION_MS);
  await player.advanceBy(1_000);

  expect(player).toMatchObject({ source: expectedId, playing: false, positionMs: 0 });
  expect(getState()).toMatchObject({ track: createTrack(expectedId), isPlaying: false });
});

test("a finish event that arrives after a pause starts no audio", async () => {
  const { controller, getState, player } = await setUpPlaying(3, { auto_next: true });

  const delivery = player.finishTrack();
  controller.pause();
  await delivery;

  expect(player.playing).toBe(false);
  expect(getState().isPlaying).toBe(false);
});

test("a finish event that arrives after Next does not advance again", async () => {
  const { controller, getState, player } = await setUpPlaying(3, { auto_next: true });

  const delivery = player.finishTrack();
  controller.playNext();
  await delivery;

  expect(getState()).toMatchObject({ track: createTrack(4), isPlaying: true });
});

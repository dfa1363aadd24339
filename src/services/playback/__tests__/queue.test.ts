import { createList, createTrack, ENTRY_COUNT, setUpPlayback, setUpPlaying } from "./setUpPlayback";

async function setUpPlayingList(...supplicationIds) {
  const context = setUpPlayback();
  context.controller.playList(createList(...supplicationIds));
  await context.player.flushEvents();
  await context.player.advanceBy(5_000);
  return context;
}

describe("visible page", () => {
  test.each([
    [7, 7],
    [73, 1],
  ])("starts with last_page %i at entry %i", (last_page, expectedId) => {
    expect(setUpPlayback({ last_page }).getState().visibleId).toBe(expectedId);
  });

  test("showPage does not interrupt playback", async () => {
    const { controller, getState, player } = await setUpPlaying(3);

    controller.showPage(4);

    expect(player).toMatchObject({ source: 3, playing: true, positionMs: 5_000 });
    expect(getState()).toMatchObject({ track: createTrack(3), visibleId: 4 });
  });

  test("showPage saves last_page once", () => {
    const { controller, settingsStore } = setUpPlayback();

    controller.showPage(4);
    controller.showPage(4);

    expect(settingsStore.updateSettings.mock.calls).toEqual([[{ last_page: 4 }]]);
  });

  test("showPage moves the page when the save fails", () => {
    const { controller, getState, settingsStore } = setUpPlayback();
    settingsStore.updateSettings.mockReturnValue(false);

    controller.showPage(4);

    expect(getState().visibleId).toBe(4);
  });

  test("showPage ignores an ID outside the queue", () => {
    const { controller, getState } = setUpPlayback();
    controller.openList(createList(5, 2));

    controller.showPage(9);

    expect(getState().visibleId).toBe(5);
  });
});

describe("next and previous", () => {
  test("ten quick calls of playNext play only the tenth entry", async () => {
    const { controller, getState, player } = await setUpPlaying(1);

    for (let count = 0; count < 10; count += 1) controller.playNext();
    await player.advanceBy(1_000);

    expect(player.playedSources).toEqual([1, 11]);
    expect(getState()).toMatchObject({ track: createTrack(11), visibleId: 11, isPlaying: true });
  });

  test.each([
    ["playNext", ENTRY_COUNT, 1],
    ["playPrevious", 1, ENTRY_COUNT],
  ])("%s wraps from visible page %i to %i", async (command, last_page, expectedId) => {
    const { controller, getState, player } = setUpPlayback({ last_page });

    controller[command]();
    await player.flushEvents();

    expect(player).toMatchObject({ source: expectedId, playing: true });
    expect(getState().visibleId).toBe(expectedId);
  });
});

describe("changing the queue", () => {
  test("openList shows the first item without playing", () => {
    const { controller, getState } = setUpPlayback();

    controller.openList(createList(5, 2));

    expect(getState()).toMatchObject({
      queue: { listId: "morning", supplicationIds: [5, 2] },
      visibleId: 5,
      track: null,
    });
  });

  test("a track outside the opened list is followed by the first item", async () => {
    const { controller, player } = await setUpPlaying(3, { auto_next: true });

    controller.openList(createList(5, 2));
    expect(player).toMatchObject({ source: 3, playing: true });
    await player.finishTrack();

    expect(player).toMatchObject({ source: 5, playing: true });
  });

  test("playList does nothing for an empty list", () => {
    const { controller, getState, settingsStore } = setUpPlayback();

    controller.playList(createList());

    expect(getState()).toMatchObject({ queue: { listId: null }, track: null });
    expect(settingsStore.getState().auto_next).toBe(false);
  });

  test("openInCatalog leaves the list and keeps playing", async () => {
    const { controller, getState, player } = await setUpPlayingList(5, 2);

    controller.openInCatalog(9);

    expect(getState()).toMatchObject({ queue: { listId: null }, visibleId: 9 });
    expect(player).toMatchObject({ source: 5, playing: true });
  });
});

describe("syncLists", () => {
  test("applies a new order without restarting the track", async () => {
    const { controller, player } = await setUpPlayingList(5, 2, 7);

    controller.syncLists([createList(5, 7, 2)]);
    expect(player).toMatchObject({ source: 5, playing: true, positionMs: 5_000 });
    await player.finishTrack();

    expect(player.source).toBe(7);
  });

  test("keeps the state when the active list is unchanged", async () => {
    const { controller, getState } = await setUpPlayingList(5, 2);
    const state = getState();

    controller.syncLists([createList(5, 2)]);

    expect(getState()).toBe(state);
  });

  test("a removed track is followed by its first remaining successor", async () => {
    const { controller, player } = await setUpPlayingList(9, 5, 2, 7);
    await player.finishTrack();

    controller.syncLists([createList(9, 2, 7)]);
    controller.syncLists([createList(9, 7)]);
    await player.finishTrack();

    expect(player).toMatchObject({ source: 7, playing: true });
  });

  test("a removed last track ends the list", async () => {
    const { controller, getState, player } = await setUpPlayingList(5, 2);
    await player.finishTrack();

    controller.syncLists([createList(5)]);
    await player.finishTrack();

    expect(getState()).toMatchObject({ track: null, visibleId: 5 });
  });

  test.each([
    ["deleted", []],
    ["empty", [createList()]],
  ])("returns to the catalog when the list is %s", async (_case, lists) => {
    const { controller, getState } = await setUpPlayingList(5, 2);

    controller.syncLists(lists);

    expect(getState()).toMatchObject({ queue: { listId: null }, visibleId: 5, isPlaying: true });
  });
});

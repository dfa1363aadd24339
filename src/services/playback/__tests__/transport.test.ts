import { createTrack, RECITATION_MS, setUpPlayback, setUpPlaying } from "./setUpPlayback";

describe("play and pause", () => {
  test("togglePlayback plays the visible page when there is no track", async () => {
    const { getState, player } = await setUpPlaying(3);

    expect(player).toMatchObject({ source: 3, playing: true });
    expect(getState()).toMatchObject({
      track: createTrack(3),
      isPlaying: true,
      positionMs: 5_000,
      durationMs: RECITATION_MS,
    });
  });

  test("toggleRecitation pauses and resumes the current track at its position", async () => {
    const { controller, player } = await setUpPlaying(3);

    controller.toggleRecitation(3);
    await player.advanceBy(1_000);
    controller.toggleRecitation(3);
    await player.advanceBy(1_000);

    expect(player).toMatchObject({ playing: true, positionMs: 6_000 });
  });

  test("toggleRecitation starts another entry from 0", async () => {
    const { controller, getState, player } = await setUpPlaying(3);

    controller.toggleRecitation(4);
    await player.flushEvents();

    expect(player).toMatchObject({ source: 4, playing: true });
    expect(getState()).toMatchObject({ track: createTrack(4), positionMs: 0 });
  });

  test("playRecitationFrom plays from the phrase through the following ones", async () => {
    const { controller, getState, player } = setUpPlayback();

    controller.playRecitationFrom(1, 1);
    await player.flushEvents();
    await player.advanceBy(3_000);

    expect(getState()).toMatchObject({ playbackMode: "queue", isPlaying: true, positionMs: 5_700 });
  });

  test("a stale playing status does not undo a pause", async () => {
    const { controller, getState, player } = await setUpPlaying(3);

    const delivery = player.advanceBy(100);
    controller.pause();
    const states = [];
    controller.store.subscribe((state) => states.push(state.isPlaying));
    await delivery;

    expect(states).not.toContain(true);
    expect(getState().isPlaying).toBe(false);
  });

  test("position updates keep queue and track referentially stable", async () => {
    const { getState, player } = await setUpPlaying(3);
    const { queue, track } = getState();

    await player.advanceBy(1_000);

    expect(getState().queue).toBe(queue);
    expect(getState().track).toBe(track);
  });
});

describe("seeking", () => {
  test("skipping back 10 s from 0:05 clamps at 0", async () => {
    const { controller, player } = await setUpPlaying(3);

    await controller.skipBy(-10_000);

    expect(player).toMatchObject({ positionMs: 0, playing: true });
  });

  test("skipping past the end ends playback without an error", async () => {
    const { controller, getState, onPlaybackError, player } = await setUpPlaying(3, {}, 15_000);

    await controller.skipBy(10_000);
    await player.flushEvents();

    expect(player.playing).toBe(false);
    expect(getState()).toMatchObject({ track: null, isPlaying: false, positionMs: 0 });
    expect(onPlaybackError).not.toHaveBeenCalled();
  });

  test("the position moves at once and a stale status does not move it back", async () => {
    const { controller, player } = await setUpPlaying(3);
    const positions = new Set();
    controller.store.subscribe((state) => positions.add(state.positionMs));

    const delivery = player.advanceBy(100);
    void controller.seekTo(12_000);
    expect([...positions]).toEqual([12_000]);
    await delivery;

    expect([...positions]).toEqual([12_000]);
  });

  test("consecutive skips accumulate", async () => {
    const { controller, player } = await setUpPlaying(3, {}, 1_000);

    await Promise.all([controller.skipBy(5_000), controller.skipBy(5_000)]);

    expect(player.positionMs).toBe(11_000);
  });

  test("a seek without a track loads the visible page paused", async () => {
    const { controller, getState, player } = setUpPlayback({ last_page: 4 });

    await controller.seekTo(8_000);

    expect(player).toMatchObject({ source: 4, positionMs: 8_000, playing: false });
    expect(getState()).toMatchObject({
      track: createTrack(4),
      positionMs: 8_000,
      isPlaying: false,
    });
  });

  test("a seek resolves when its track is replaced before it loads", async () => {
    const { controller, player } = setUpPlayback();
    player.nextLoadResult = "hang";

    const seek = controller.seekTo(8_000);
    controller.playNext();
    await seek;

    expect(player).toMatchObject({ source: 2, positionMs: 0 });
  });

  test("the position follows a player that ignores the seek", async () => {
    const { controller, getState, player } = await setUpPlaying(3);
    jest.spyOn(player, "seekTo").mockResolvedValue();

    await controller.seekTo(1_000);
    await player.advanceBy(2_000);

    expect(getState().positionMs).toBe(7_000);
  });
});

describe("rate", () => {
  test("a change applies to the playing track", async () => {
    const { player, settingsStore } = await setUpPlaying(3);

    settingsStore.updateSettings({ playback_rate: 1.5 });

    expect(player.playbackRate).toBe(1.5);
  });

  test("the saved rate applies to every track", async () => {
    const { controller, player } = await setUpPlaying(3, { playback_rate: 0.75 });

    controller.playNext();

    expect(player.playbackRate).toBe(0.75);
  });
});

describe("errors", () => {
  test("a failed recitation is reported once and does not advance", async () => {
    const { getState, onPlaybackError, player } = await setUpPlaying(3, { repeat: "all" });

    await player.fail();

    expect(onPlaybackError).toHaveBeenCalledTimes(1);
    expect(getState()).toMatchObject({ track: null, isPlaying: false, visibleId: 3 });
  });

  test("a failed recitation can be played again", async () => {
    const { controller, player } = await setUpPlaying(3);
    await player.fail();

    controller.togglePlayback();
    await player.flushEvents();

    expect(player).toMatchObject({ source: 3, playing: true });
  });

  test("a refused play is reported and leaves the track paused", async () => {
    const { controller, getState, onPlaybackError, player } = setUpPlayback();
    await player.flushEvents();
    player.shouldRefusePlay = true;

    controller.togglePlayback();

    expect(onPlaybackError).toHaveBeenCalledTimes(1);
    expect(getState()).toMatchObject({ track: createTrack(1), isPlaying: false });
  });
});

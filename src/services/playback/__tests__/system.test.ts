import { createTrack, setUpPlayback, setUpPlaying } from "./setUpPlayback";

describe("audio mode", () => {
  test("playback waits for the background audio mode", async () => {
    let resolveAudioMode;
    const setAudioMode = () => new Promise((resolve) => (resolveAudioMode = resolve));
    const { controller, player } = setUpPlayback({}, { setAudioMode });

    controller.togglePlayback();
    await player.flushEvents();
    expect(player.playing).toBe(false);
    resolveAudioMode();
    await player.flushEvents();

    expect(player.playing).toBe(true);
  });

  test("a failure to set it is reported", async () => {
    const setAudioMode = () => Promise.reject(new Error("Audio session unavailable"));
    const { onPlaybackError, player } = setUpPlayback({}, { setAudioMode });

    await player.flushEvents();

    expect(onPlaybackError).toHaveBeenCalledTimes(1);
  });
});

describe("interruptions", () => {
  test("the state follows a call and its end", async () => {
    const { getState, player } = await setUpPlaying(3);

    await player.beginInterruption();
    expect(getState().isPlaying).toBe(false);
    await player.endInterruption();

    expect(getState().isPlaying).toBe(true);
  });

  test.each([
    ["a seek", ({ controller }) => controller.seekTo(1_000)],
    ["a lock-screen seek", ({ player }) => player.seekFromLockScreen(1_000)],
    ["a stall", ({ player }) => player.stall().then(() => player.recover())],
    ["a track change", ({ player }) => player.finishTrack()],
  ])("a call still pauses playback after %s", async (_case, loseAudioFocus) => {
    const context = await setUpPlaying(3, { auto_next: true });
    await loseAudioFocus(context);
    await context.player.advanceBy(200);
    expect(context.player.playing).toBe(true);

    await context.player.beginInterruption();

    expect(context.player.playing).toBe(false);
  });
});

describe("lock screen", () => {
  test("is not activated before the first play", async () => {
    const { controller, player } = setUpPlayback();

    await controller.seekTo(1_000);

    expect(player.lockScreenActivationCount).toBe(0);
  });

  test("is activated once and then shows each track's metadata", async () => {
    const { controller, player } = await setUpPlaying(3);
    expect(player.lockScreenMetadata).toEqual({ title: "recitation 3" });

    controller.selectTrack(4, "explanation");
    await player.flushEvents();

    expect(player).toMatchObject({
      lockScreenActivationCount: 1,
      lockScreenMetadata: { title: "explanation 4" },
    });
  });

  test("the state follows its pause and seek", async () => {
    const { getState, player } = await setUpPlaying(3);

    await player.pauseFromLockScreen();
    await player.seekFromLockScreen(9_000);

    expect(getState()).toMatchObject({ isPlaying: false, positionMs: 9_000 });
  });

  test("its Play restarts the last recitation after playback has ended", async () => {
    const { getState, player } = await setUpPlaying(3);
    await player.finishTrack();

    await player.playFromLockScreen();
    await player.advanceBy(1_000);

    expect(getState()).toMatchObject({ track: createTrack(3), isPlaying: true, positionMs: 1_000 });
  });
});

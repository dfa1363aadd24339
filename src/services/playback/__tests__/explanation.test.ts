import { createTrack, EXPLANATION_MS, getExplanationUrl, setUpPlaying } from "./setUpPlayback";

const TIMEOUT_MS = 15_000;
const ERROR_STATE = { explanationStatus: "error", track: createTrack(3), isPlaying: false };

/** Selects the explanation of entry 3 while its recitation is playing at 5 s. */
async function setUpExplanation(mode, settings = {}) {
  const context = await setUpPlaying(3, settings);
  context.explanationSource.mode = mode;
  context.controller.selectTrack(3, "explanation");
  await context.player.flushEvents();
  return context;
}

describe("online", () => {
  test("streams the explanation at the saved rate", async () => {
    const { getState, player } = await setUpExplanation("online", { playback_rate: 1.5 });

    await player.advanceWithTimersBy(2 * TIMEOUT_MS);

    expect(player.source).toEqual({ uri: getExplanationUrl(3) });
    expect(getState()).toMatchObject({
      track: createTrack(3, "explanation"),
      explanationStatus: "ready",
      isPlaying: true,
      positionMs: 45_000,
      durationMs: EXPLANATION_MS,
    });
  });

  test("selecting the current track again makes no request", async () => {
    const { controller, explanationSource, player } = await setUpExplanation("online");

    controller.selectTrack(3, "explanation");
    await player.flushEvents();

    expect(explanationSource.requestedUrls).toHaveLength(1);
  });

  test("auto-next continues with the next recitation", async () => {
    const { getState, player } = await setUpExplanation("online", { auto_next: true });

    await player.finishTrack();

    expect(getState()).toMatchObject({
      track: createTrack(4),
      explanationStatus: "idle",
      isPlaying: true,
    });
  });

  test("the stream is released when it ends", async () => {
    const { player } = await setUpExplanation("online");

    await player.finishTrack();

    expect(player).toMatchObject({ source: 3, playing: false });
  });

  test("a paused stream does not time out", async () => {
    const { controller, getState } = await setUpExplanation("online");

    controller.pause();
    jest.advanceTimersByTime(TIMEOUT_MS);

    expect(getState().explanationStatus).toBe("ready");
  });
});

describe("offline", () => {
  test("the playing recitation continues and no request is made", async () => {
    const { explanationSource, getState, player } = await setUpExplanation("offline");

    await player.advanceBy(1_000);

    expect(getState()).toMatchObject({
      explanationStatus: "offline",
      track: createTrack(3),
      isPlaying: true,
      positionMs: 6_000,
    });
    expect(explanationSource.requestedUrls).toEqual([]);
  });

  test("another entry's recitation is loaded paused", async () => {
    const { controller, getState, player } = await setUpExplanation("offline");

    controller.selectTrack(4, "explanation");
    await player.flushEvents();

    expect(getState()).toMatchObject({ explanationStatus: "offline", track: createTrack(4) });
    expect(player).toMatchObject({ source: 4, playing: false });
  });
});

describe("failure", () => {
  test("an HTTP error loads the recitation paused", async () => {
    const { getState, onPlaybackError, player } = await setUpExplanation("httpError");

    expect(getState()).toMatchObject(ERROR_STATE);
    expect(player).toMatchObject({ source: 3, playing: false });
    expect(onPlaybackError).not.toHaveBeenCalled();
  });

  test("Retry repeats the request", async () => {
    const { controller, explanationSource, getState, player } = await setUpExplanation("httpError");
    explanationSource.mode = "online";

    controller.selectTrack(3, "explanation");
    await player.flushEvents();

    expect(explanationSource.requestedUrls).toHaveLength(2);
    expect(getState()).toMatchObject({ explanationStatus: "ready", isPlaying: true });
  });

  test("selecting the recitation clears the error and plays it", async () => {
    const { controller, getState, player } = await setUpExplanation("httpError");

    controller.selectTrack(3, "recitation");

    expect(getState().explanationStatus).toBe("idle");
    expect(player).toMatchObject({ source: 3, playing: true });
  });

  test("a load times out at 15 s", async () => {
    const { getState } = await setUpExplanation("hang");

    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    expect(getState().explanationStatus).toBe("loading");
    jest.advanceTimersByTime(1);

    expect(getState()).toMatchObject(ERROR_STATE);
  });

  test.each([
    ["the app returns to the foreground", ({ setAppState }) => setAppState("active")],
    ["the stream loads late", ({ player }) => player.recover()],
  ])("with timers suspended, a load times out when %s", async (_case, emitEvent) => {
    const context = await setUpExplanation("hang");
    jest.setSystemTime(Date.now() + TIMEOUT_MS);

    await emitEvent(context);

    expect(context.getState()).toMatchObject(ERROR_STATE);
    expect(context.player.playing).toBe(false);
  });

  test("a stall of 15 s ends in the error", async () => {
    const { getState, player } = await setUpExplanation("online");
    await player.advanceWithTimersBy(1_000);

    await player.stall();
    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    expect(getState()).toMatchObject({ explanationStatus: "ready", isPlaying: true });
    jest.advanceTimersByTime(1);

    expect(getState()).toMatchObject(ERROR_STATE);
  });

  test("a shorter stall recovers", async () => {
    const { getState, player } = await setUpExplanation("online");
    await player.stall();
    jest.advanceTimersByTime(TIMEOUT_MS - 1_000);

    await player.recover();
    await player.advanceWithTimersBy(2_000);

    expect(getState()).toMatchObject({ explanationStatus: "ready", positionMs: 2_000 });
  });

  test("a mid-stream error ends in the error", async () => {
    const { getState, player } = await setUpExplanation("online");

    await player.fail();

    expect(getState()).toMatchObject(ERROR_STATE);
  });
});

describe("cancellation", () => {
  test.each([
    ["the recitation", (controller) => controller.selectTrack(3, "recitation"), 3],
    ["the next entry", (controller) => controller.playNext(), 4],
  ])("switching to %s cancels the load and its timeout", async (_case, switchTrack, expectedId) => {
    const { controller, getState, player } = await setUpExplanation("hang");

    switchTrack(controller);
    await player.flushEvents();
    jest.advanceTimersByTime(TIMEOUT_MS);

    expect(getState()).toMatchObject({ track: createTrack(expectedId), explanationStatus: "idle" });
    expect(player).toMatchObject({ source: expectedId, playing: true });
  });

  test("a stream that loads after a pause stays paused", async () => {
    const { controller, getState, player } = await setUpExplanation("hang");

    controller.pause();
    await player.recover();

    expect(player.playing).toBe(false);
    expect(getState()).toMatchObject({
      explanationStatus: "ready",
      isPlaying: false,
      durationMs: EXPLANATION_MS,
    });
  });

  test.each([
    ["a pause", (controller) => controller.pause()],
    ["selecting the recitation", (controller) => controller.selectTrack(3, "recitation")],
  ])("%s during the connectivity check prevents the request", async (_case, cancelRequest) => {
    const { controller, explanationSource, getState, player } = await setUpPlaying(3);

    controller.selectTrack(3, "explanation");
    cancelRequest(controller);
    await player.flushEvents();

    expect(explanationSource.requestedUrls).toEqual([]);
    expect(getState()).toMatchObject({ track: createTrack(3), explanationStatus: "idle" });
  });
});

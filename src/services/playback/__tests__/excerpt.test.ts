import { PLAYBACK_RATES } from "@/src/domain/playbackRules";

import { createTrack, PHRASE_TIMINGS, setUpPlayback, setUpPlaying } from "./setUpPlayback";

async function setUpPhrase(phraseIndex, settings = {}) {
  const context = setUpPlayback(settings);
  const onEnd = jest.fn();
  context.controller.playPhrase(7, phraseIndex, onEnd);
  await context.player.flushEvents();
  return { ...context, onEnd };
}

describe("single mode", () => {
  test.each([{ repeat: "one" }, { repeat: "all" }, { auto_next: true }])(
    "ignores %j and keeps the page",
    async (settings) => {
      const { controller, getState, player } = setUpPlayback(settings);
      controller.playSingle(7);
      await player.advanceBy(1_000);

      await player.finishTrack();

      expect(player).toMatchObject({ playedSources: [7], playing: false });
      expect(getState()).toMatchObject({ track: null, isPlaying: false, visibleId: 1 });
    },
  );

  test("starts from 0 even if the entry is the current track", async () => {
    const { controller, getState, player } = await setUpPlaying(7);

    controller.playSingle(7);
    await player.flushEvents();

    expect(getState()).toMatchObject({ playbackMode: "single", positionMs: 0, isPlaying: true });
  });
});

describe("range mode", () => {
  test.each(
    PLAYBACK_RATES.flatMap((rate) => [
      [0, rate],
      [1, rate],
    ]),
  )("phrase %i stops in the following silence at rate %d", async (phraseIndex, playback_rate) => {
    const { onEnd, player } = await setUpPhrase(phraseIndex, { playback_rate });
    expect(player.positionMs).toBe(PHRASE_TIMINGS[phraseIndex].start_ms);
    let maxPositionMs = 0;
    player.addListener("playbackStatusUpdate", ({ currentTime }) => {
      maxPositionMs = Math.max(maxPositionMs, currentTime * 1000);
    });

    await player.advanceWithTimersBy(3_000);

    expect(maxPositionMs).toBeGreaterThanOrEqual(PHRASE_TIMINGS[phraseIndex].end_ms);
    expect(maxPositionMs).toBeLessThan(PHRASE_TIMINGS[phraseIndex + 1].start_ms);
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test("the last phrase ends once with the recitation, ignoring repeat", async () => {
    const { getState, onEnd, player } = await setUpPhrase(2, { repeat: "one" });

    await player.finishTrack(3);

    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(getState()).toMatchObject({ track: null, isPlaying: false });
  });

  test("onEnd can start another phrase", async () => {
    const { controller, onEnd, player } = await setUpPhrase(0);
    onEnd.mockImplementation(() => controller.playPhrase(7, 2));

    await player.advanceWithTimersBy(2_000);

    expect(player.playing).toBe(true);
    expect(player.positionMs).toBeGreaterThan(PHRASE_TIMINGS[2].start_ms);
  });

  test.each([
    ["paused", ({ controller }) => controller.togglePlayback()],
    ["interrupted", ({ player }) => player.beginInterruption()],
    ["stopped", ({ controller }) => controller.stopExcerpt()],
    ["replaced", ({ controller }) => controller.playSingle(2)],
    ["in the background", ({ setAppState }) => setAppState("background")],
  ])("onEnd is not called for a phrase that is %s just before its end", async (_case, endEarly) => {
    const context = await setUpPhrase(0);
    await context.player.advanceWithTimersBy(1_700);

    await endEarly(context);
    await context.player.advanceWithTimersBy(1_000);

    expect(context.onEnd).not.toHaveBeenCalled();
  });

  test("a resumed phrase still ends at its end", async () => {
    const { controller, onEnd, player } = await setUpPhrase(0);
    controller.pause();

    controller.togglePlayback();
    await player.advanceWithTimersBy(2_000);

    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(player.playing).toBe(false);
  });

  test("the lock screen cannot resume a phrase in the background", async () => {
    const { player, setAppState } = await setUpPhrase(0);
    setAppState("background");

    await player.playFromLockScreen();

    expect(player.playing).toBe(false);
  });

  test("a phrase requested in the background is loaded paused", async () => {
    const { controller, getState, player, setAppState } = setUpPlayback();
    setAppState("background");

    controller.playPhrase(7, 1);
    await player.flushEvents();

    expect(player.playing).toBe(false);
    expect(getState()).toMatchObject({ track: createTrack(7), isPlaying: false });
  });
});

describe("stopExcerpt", () => {
  test("restores the queue's track, paused at its position, after several excerpts", async () => {
    const { controller, getState, player } = await setUpPlaying(3);
    controller.playPhrase(7, 0);
    await player.advanceWithTimersBy(3_000);
    controller.playSingle(8);
    await player.advanceBy(1_000);

    controller.stopExcerpt();
    await player.flushEvents();

    expect(player).toMatchObject({ source: 3, positionMs: 5_000, playing: false });
    expect(getState()).toMatchObject({
      playbackMode: "queue",
      track: createTrack(3),
      positionMs: 5_000,
      isPlaying: false,
    });
  });

  test("replaces an explanation with its recitation, which needs no network", async () => {
    const { controller, getState, player } = setUpPlayback();
    controller.selectTrack(3, "explanation");
    await player.flushEvents();
    await player.advanceBy(30_000);
    controller.playPhrase(3, 0);
    await player.advanceBy(500);

    controller.stopExcerpt();
    await player.flushEvents();

    expect(player).toMatchObject({ positionMs: 0, playing: false });
    expect(getState()).toMatchObject({ track: createTrack(3, "recitation"), positionMs: 0 });
  });

  test("leaves no track if there was none", async () => {
    const { controller, getState, player } = await setUpPhrase(0);

    controller.stopExcerpt();

    expect(player.playing).toBe(false);
    expect(getState()).toMatchObject({ playbackMode: "queue", track: null, isPlaying: false });
  });

  test("does nothing after a queue command has replaced the excerpt", async () => {
    const { controller, player } = await setUpPhrase(0);
    controller.toggleRecitation(7);

    controller.stopExcerpt();
    await player.advanceWithTimersBy(3_000);

    expect(player).toMatchObject({ source: 7, playing: true });
  });
});

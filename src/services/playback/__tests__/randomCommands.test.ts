import * as fc from "fast-check";

import { PLAYBACK_RATES } from "@/src/domain/playbackRules";

import {
  createList,
  EXPLANATION_MS,
  getExplanationUrl,
  RECITATION_MS,
  setUpPlayback,
} from "./setUpPlayback";

const PARAMETERS = { seed: 20_260_101, numRuns: 300 };

jest.setTimeout(60_000);

const id = fc.integer({ min: 1, max: 4 });
const phraseIndex = fc.integer({ min: 0, max: 2 });
const list = fc.uniqueArray(id).map((ids) => createList(...ids));
const offsetMs = fc.integer({ min: -EXPLANATION_MS, max: 2 * EXPLANATION_MS });
const settings = fc.record({
  repeat: fc.constantFrom("off", "one", "all"),
  auto_next: fc.boolean(),
  playback_rate: fc.constantFrom(...PLAYBACK_RATES),
});
const createCall = (target, method, ...args) =>
  fc.record({ target: fc.constant(target), method: fc.constant(method), args: fc.tuple(...args) });

const playerEvent = fc.oneof(
  createCall("player", "advanceBy", fc.constantFrom(100, 700)),
  createCall("player", "advanceWithTimersBy", fc.constant(150)),
  createCall("player", "finishTrack", fc.constantFrom(1, 3)),
  createCall("player", "pauseFromLockScreen"),
  createCall("player", "stall"),
  createCall("player", "recover"),
  createCall("player", "fail"),
);
/** Calls that never start paused audio. */
const passiveCall = fc.oneof(
  createCall("controller", "showPage", id),
  createCall("controller", "openInCatalog", id),
  createCall("controller", "openList", list),
  createCall("controller", "syncLists", fc.array(list, { maxLength: 1 })),
  createCall("controller", "seekTo", offsetMs),
  createCall("controller", "skipBy", fc.constantFrom(-10_000, 10_000)),
  createCall("controller", "pause"),
  createCall("controller", "stopExcerpt"),
  { arbitrary: playerEvent, weight: 7 },
  createCall("environment", "setAppState", fc.constantFrom("active", "background")),
  createCall(
    "environment",
    "setNetworkMode",
    fc.constantFrom("online", "offline", "hang", "httpError"),
  ),
  createCall("environment", "advanceTimers", fc.constant(15_000)),
  createCall("settingsStore", "updateSettings", settings),
);
const startCall = fc.oneof(
  createCall("controller", "playList", list),
  createCall("controller", "toggleRecitation", id),
  createCall("controller", "playRecitationFrom", id, phraseIndex),
  createCall("controller", "togglePlayback"),
  createCall("controller", "playNext"),
  createCall("controller", "playPrevious"),
  createCall("controller", "selectTrack", id, fc.constantFrom("recitation", "explanation")),
  createCall("controller", "playSingle", id),
  createCall("controller", "playPhrase", id, phraseIndex),
);
/** A command that is not awaited races with the next call; so does a player event. */
const createSteps = (call) =>
  fc.array(fc.record({ call, isAwaited: fc.boolean() }), { maxLength: 30, size: "max" });
const anySteps = createSteps(
  fc.oneof({ arbitrary: passiveCall, weight: 2 }, { arbitrary: startCall, weight: 1 }),
);

async function runSteps(context, steps, afterStep = () => {}) {
  const environment = {
    setAppState: context.setAppState,
    setNetworkMode: (mode) => (context.explanationSource.mode = mode),
    advanceTimers: jest.advanceTimersByTime,
  };
  const results = [];
  for (const { call, isAwaited } of steps) {
    results.push({ ...context, environment }[call.target][call.method](...call.args));
    if (call.target === "player" && isAwaited) await results.at(-1);
    if (isAwaited) await context.player.flushEvents();
    afterStep();
  }
  await Promise.all(results.filter((_, index) => steps[index].call.target === "player"));
  await context.player.flushEvents();
}

function checkProperty(...args) {
  return fc.assert(
    fc.asyncProperty(...args).afterEach(() => void jest.clearAllTimers()),
    PARAMETERS,
  );
}

test("the position stays in the track and the visible page in the queue", async () => {
  await checkProperty(settings, anySteps, async (initialSettings, steps) => {
    const context = setUpPlayback(initialSettings);
    const states = [];
    context.controller.store.subscribe((state) => states.push(state));

    await runSteps(context, steps);

    const invalidStates = states.filter(({ queue, visibleId, track, positionMs, durationMs }) => {
      const isDurationUnknown = track?.trackKind === "explanation" && durationMs === 0;
      const isInTrack = positionMs >= 0 && (isDurationUnknown || positionMs <= durationMs);
      return !isInTrack || !queue.supplicationIds.includes(visibleId);
    });
    expect(invalidStates).toEqual([]);
  });
});

test("nothing plays after a pause that races with a player event", async () => {
  const stepsUntilPause = fc
    .tuple(anySteps, startCall, playerEvent)
    .map(([steps, start, event]) => [
      ...steps,
      { call: start, isAwaited: true },
      { call: event, isAwaited: false },
      { call: { target: "controller", method: "pause", args: [] }, isAwaited: false },
    ]);
  await checkProperty(
    settings,
    stepsUntilPause,
    createSteps(passiveCall),
    async (initialSettings, steps, passiveSteps) => {
      const context = setUpPlayback(initialSettings);
      const playingFlags = [];
      const recordPlayingFlag = () =>
        playingFlags.push(context.player.playing || context.getState().isPlaying);

      await runSteps(context, [...steps, ...passiveSteps], recordPlayingFlag);
      recordPlayingFlag();

      expect(playingFlags.slice(steps.length - 1)).not.toContain(true);
    },
  );
});

test("audible playback is always the track that the state shows", async () => {
  await checkProperty(settings, anySteps, async (initialSettings, steps) => {
    const context = setUpPlayback(initialSettings);
    const { player, getState } = context;

    await runSteps(context, steps);
    await player.recover();

    const { track, isPlaying } = getState();
    const expectedSource =
      track?.trackKind === "explanation"
        ? { uri: getExplanationUrl(track.supplicationId) }
        : track?.supplicationId;
    expect(player.playing ? player.source : null).toEqual(isPlaying ? expectedSource : null);
  });
});

test("one ending advances exactly once", async () => {
  const ending = fc.oneof(
    createCall("player", "finishTrack", fc.constantFrom(1, 3)),
    createCall("controller", "seekTo", fc.constant(RECITATION_MS)),
  );
  await checkProperty(anySteps, id, ending, async (steps, startId, call) => {
    const context = setUpPlayback();
    const { controller, player, settingsStore, getState } = context;
    await runSteps(context, steps);
    settingsStore.updateSettings({ repeat: "all" });
    controller.openInCatalog(startId);
    controller.playRecitationFrom(startId, 1);
    await player.flushEvents();

    await runSteps(context, [{ call, isAwaited: true }]);

    expect(getState()).toMatchObject({ track: { supplicationId: startId + 1 }, isPlaying: true });
  });
});

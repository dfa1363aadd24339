import { createStore } from "zustand/vanilla";

import { FakeAppState } from "@/test/fakes/FakeAppState";
import { FakeExplanationSource } from "@/test/fakes/FakeExplanationSource";
import { FakePlayer } from "@/test/fakes/FakePlayer";

import { createPlaybackController } from "../playbackController";

export const RECITATION_MS = 20_000;
export const EXPLANATION_MS = 60_000;
export const ENTRY_COUNT = 12;
/** The silences after the phrases last 700 ms, 60 ms and 0 ms. */
export const PHRASE_TIMINGS = [
  { start_ms: 300, end_ms: 2_000 },
  { start_ms: 2_700, end_ms: 4_030 },
  { start_ms: 4_090, end_ms: RECITATION_MS },
];

export const getExplanationUrl = (id) => `https://audio.example/${id}.mp3`;
export const createList = (...supplicationIds) => ({ id: "morning", supplicationIds });
export const createTrack = (supplicationId, trackKind = "recitation") => ({
  supplicationId,
  trackKind,
});

const catalog = Array.from({ length: ENTRY_COUNT }, (_, index) => index + 1).map((id) => ({
  id,
  recitation_file: `${id}.m4a`,
  recitation_ms: RECITATION_MS,
  phrases: PHRASE_TIMINGS.map((timing) => ({ timing })),
  explanation_audio_url: getExplanationUrl(id),
}));

/** Builds a controller on fakes, with Jest's fake timers. A recitation's asset ID is its entry's ID. */
export function setUpPlayback(settings = {}, overrides = {}) {
  jest.useFakeTimers();
  const player = new FakePlayer({
    getDurationMs: (source) => (typeof source === "number" ? RECITATION_MS : EXPLANATION_MS),
  });
  const explanationSource = new FakeExplanationSource(player);
  const initialSettings = { repeat: "off", auto_next: false, playback_rate: 1, last_page: 1 };
  const { setState, ...readOnlySettings } = createStore(() => ({
    ...initialSettings,
    ...settings,
  }));
  const settingsStore = {
    ...readOnlySettings,
    updateSettings: jest.fn((changes) => {
      setState(changes);
      return true;
    }),
  };
  const appState = new FakeAppState();
  const onPlaybackError = jest.fn();
  const controller = createPlaybackController({
    catalog,
    recitationAssets: Object.fromEntries(
      catalog.map(({ id, recitation_file }) => [recitation_file, id]),
    ),
    player,
    setAudioMode: async () => {},
    explanationSource,
    appState,
    getNowMs: () => Date.now(),
    settingsStore,
    getLockScreenMetadata: ({ id }, trackKind) => ({ title: `${trackKind} ${id}` }),
    onPlaybackError,
    ...overrides,
  });

  return {
    controller,
    player,
    explanationSource,
    settingsStore,
    onPlaybackError,
    getState: controller.store.getState,
    setAppState: (status) => appState.setState(status),
  };
}

/** Like `setUpPlayback`, with the recitation of `id` visible and playing at `positionMs`. */
export async function setUpPlaying(id, settings = {}, positionMs = 5_000) {
  const context = setUpPlayback({ last_page: id, ...settings });
  context.controller.togglePlayback();
  await context.player.flushEvents();
  await context.player.advanceBy(positionMs);
  return context;
}

import type { Supplication } from "@/src/types/catalog";
import type { RepeatMode, Settings } from "@/src/types/models";
import type { PlaybackQueue, PlaybackRange } from "@/src/types/playback";

import { getIdAt } from "./playbackQueue";

export const PLAYBACK_RATES = [0.75, 0.9, 1, 1.25, 1.5] as const;

const NEXT_REPEAT_MODE = { off: "one", one: "all", all: "off" } as const;

/** The silence played after a phrase, so that its last sound is not cut. */
const MAX_PHRASE_TAIL_MS = 100;
/** The silence reserved for the latency between the stop position and the native pause. */
const STOP_LATENCY_MS = 200;

type TrackEndAction =
  { type: "restart" } | { type: "advance"; supplicationId: number } | { type: "stop" };

export function getNextRepeatMode(mode: RepeatMode): RepeatMode {
  return NEXT_REPEAT_MODE[mode];
}

/** Returns the next higher rate, or the lowest after the highest. */
export function getNextPlaybackRate(rate: number): number {
  return PLAYBACK_RATES.find((candidate) => candidate > rate) ?? PLAYBACK_RATES[0];
}

export function clampPosition(positionMs: number, { startMs, endMs }: PlaybackRange): number {
  return Math.min(Math.max(positionMs, startMs), endMs);
}

/** `nextIndex` is the index of the entry after the ended track; the queue's length after the last. */
export function getTrackEndAction(
  queue: PlaybackQueue,
  nextIndex: number,
  { repeat, auto_next }: Pick<Settings, "repeat" | "auto_next">,
): TrackEndAction {
  if (repeat === "one") return { type: "restart" };
  if (repeat === "all" || (auto_next && nextIndex < queue.supplicationIds.length)) {
    return { type: "advance", supplicationId: getIdAt(queue, nextIndex) };
  }
  return { type: "stop" };
}

/** Returns the range from the start of a phrase to a position in the silence after it. */
export function getPhraseRange(
  { id, phrases, recitation_ms }: Supplication,
  phraseIndex: number,
): PlaybackRange {
  const timing = phrases[phraseIndex]?.timing;
  if (!timing) throw new Error(`Unknown phraseIndex ${phraseIndex} for supplicationId ${id}`);
  const silenceMs = (phrases[phraseIndex + 1]?.timing.start_ms ?? recitation_ms) - timing.end_ms;
  const tailMs = Math.max(0, Math.min(silenceMs - STOP_LATENCY_MS, MAX_PHRASE_TAIL_MS));
  return { startMs: timing.start_ms, endMs: timing.end_ms + tailMs };
}

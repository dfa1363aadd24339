import type { Timing } from "@/src/types/catalog";

import { createWordSegments, type Segment } from "./segments";

/** The silence after each phrase. A human recording also ends this long after its last phrase. */
export const PAUSE_MS = 700;
export const LEADING_SILENCE_MS = 300;

type UtteranceWord = { segments: Segment[]; timing: Timing };
export type UtterancePhrase = { words: UtteranceWord[]; timing: Timing };

/** Lays out phrases, each a list of its words' phonemes, on the synthetic recitation's timeline. */
export function createUtterance(phrases: string[][]): UtterancePhrase[] {
  let positionMs = LEADING_SILENCE_MS;
  return phrases.map((phrase) => {
    const phraseStartMs = positionMs;
    const words = phrase.map((word, index) => {
      const before = phrase.slice(0, index).join("");
      const segments = createWordSegments(word, before, phrase.slice(index + 1).join(""));
      const startMs = positionMs;
      positionMs += segments.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
      return { segments, timing: { start_ms: startMs, end_ms: positionMs } };
    });
    const timing = { start_ms: phraseStartMs, end_ms: positionMs };
    positionMs += PAUSE_MS;
    return { words, timing };
  });
}

import type { Phrase, Supplication, Timing } from "@/src/types/catalog";

function findSpokenIndex(
  segments: readonly { timing: Timing | null }[],
  positionMs: number,
): number | null {
  const index = segments.findIndex(
    ({ timing }) => timing !== null && timing.start_ms <= positionMs && positionMs < timing.end_ms,
  );
  return index === -1 ? null : index;
}

/** Returns the index in `supplication.phrases`, or null in a silence. */
export function findSpokenPhraseIndex(
  supplication: Supplication,
  positionMs: number,
): number | null {
  return findSpokenIndex(supplication.phrases, positionMs);
}

/** Returns the index in `phrase.words`, or null in a silence and for words without timing. */
export function findSpokenWordIndex(phrase: Phrase, positionMs: number): number | null {
  return findSpokenIndex(phrase.words, positionMs);
}

import { useEffect, useLayoutEffect } from "react";
import { useStore } from "zustand";

import { getItemAt } from "@/src/domain/getItemAt";
import { findSpokenPhraseIndex, findSpokenWordIndex } from "@/src/domain/spokenText";
import type { Phrase, Supplication, Word } from "@/src/types/catalog";
import type { PlaybackState, TrackKind } from "@/src/types/playback";

import { useServices } from "./useServices";

/** The component re-renders only when the value returned by `select` changes. */
export function usePlayback<Value>(select: (state: PlaybackState) => Value): Value {
  return useStore(useServices().playback.store, select);
}

/** Returns the supplication of the current track, or of the visible page if there is no track. */
export function usePlayerSupplication(): Supplication {
  const { getSupplication } = useServices();
  return getSupplication(usePlayback((state) => state.track?.supplicationId ?? state.visibleId));
}

function isRecitationOf({ track }: PlaybackState, supplication: Supplication): boolean {
  return track?.supplicationId === supplication.id && track.trackKind === "recitation";
}

export function useIsReciting(supplication: Supplication): boolean {
  return usePlayback((state) => state.isPlaying && isRecitationOf(state, supplication));
}

/**
 * Returns the word being recited if it is in `phrases`, or its whole phrase if the recording has
 * no word timings.
 */
export function useSpokenText(
  supplication: Supplication,
  phrases: readonly Phrase[],
): Word | Phrase | null {
  return usePlayback((state) => {
    if (!isRecitationOf(state, supplication)) return null;
    const phraseIndex = findSpokenPhraseIndex(supplication, state.positionMs);
    if (phraseIndex === null) return null;
    const phrase = getItemAt(supplication.phrases, phraseIndex);
    if (!phrases.includes(phrase)) return null;
    const wordIndex = findSpokenWordIndex(phrase, state.positionMs);
    if (wordIndex !== null) return getItemAt(phrase.words, wordIndex);
    return phrase.words.some((word) => word.timing) ? null : phrase;
  });
}

/** Stops a phrase or single recitation when the component unmounts, which restores the queue. */
export function useExcerptCleanup(): void {
  const { playback } = useServices();
  useEffect(() => () => playback.stopExcerpt(), [playback]);
}

export function usePauseOnMount(): void {
  const { playback } = useServices();
  // A layout effect runs before the effect in which a child starts its own audio.
  useLayoutEffect(() => playback.pause(), [playback]);
}

export function useTrackKind(): TrackKind {
  return usePlayback((state) => state.track?.trackKind ?? "recitation");
}

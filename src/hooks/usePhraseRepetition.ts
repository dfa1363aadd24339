import { useEffect, useState } from "react";

import { getItemAt } from "@/src/domain/getItemAt";
import type { Supplication } from "@/src/types/catalog";

import { useIsReciting } from "./usePlayback";
import { useServices } from "./useServices";

export const REPETITION_COUNT = 3;

type RepetitionState =
  | { phase: "listening" | "paused" | "finished"; repetitionNumber: number }
  | { phase: "repeating"; repetitionNumber: number; pauseMs: number };

type PhraseRepetition = { state: RepetitionState; isRunning: boolean; toggleRunning: () => void };

function toPausedState(state: RepetitionState): RepetitionState {
  return state.phase === "finished"
    ? state
    : { phase: "paused", repetitionNumber: state.repetitionNumber };
}

/** Plays a phrase `REPETITION_COUNT` times, each followed by a pause of the phrase's length. */
export function usePhraseRepetition(
  supplication: Supplication,
  phraseIndex: number,
): PhraseRepetition {
  const { playback, settingsStore, dependencies } = useServices();
  const isReciting = useIsReciting(supplication);
  const [state, setState] = useState<RepetitionState>({ phase: "listening", repetitionNumber: 1 });

  useEffect(() => {
    const { repetitionNumber } = state;
    if (state.phase === "listening") {
      const { timing } = getItemAt(supplication.phrases, phraseIndex);
      playback.playPhrase(supplication.id, phraseIndex, () => {
        const pauseMs = (timing.end_ms - timing.start_ms) / settingsStore.getState().playback_rate;
        setState({ phase: "repeating", repetitionNumber, pauseMs });
      });
      return () => playback.pause();
    }
    if (state.phase === "repeating") {
      const nextState: RepetitionState =
        repetitionNumber < REPETITION_COUNT
          ? { phase: "listening", repetitionNumber: repetitionNumber + 1 }
          : { phase: "finished", repetitionNumber };
      const timer = setTimeout(() => setState(nextState), state.pauseMs);
      return () => clearTimeout(timer);
    }
  }, [state, playback, settingsStore, supplication, phraseIndex]);

  useEffect(() => {
    const subscription = dependencies.appState.addEventListener("change", (status) => {
      if (status !== "active") setState(toPausedState);
    });
    return () => subscription.remove();
  }, [dependencies]);

  // A call can pause the player during the "listening" phase.
  const isRunning = state.phase === "repeating" || isReciting;

  return {
    state,
    isRunning,
    toggleRunning: () => {
      const repetitionNumber = state.phase === "finished" ? 1 : state.repetitionNumber;
      setState(isRunning ? toPausedState(state) : { phase: "listening", repetitionNumber });
    },
  };
}

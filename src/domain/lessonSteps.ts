export type LessonStep =
  | { kind: "listen" | "complete"; phraseIndex: number }
  /** Hides the phrases from `firstPhraseIndex` to `phraseIndex` inclusive. */
  | { kind: "recite"; phraseIndex: number; firstPhraseIndex: number }
  /** Hides the whole text. `phraseIndex` is the last phrase. */
  | { kind: "final"; phraseIndex: number };

const MAX_RECITED_PHRASE_COUNT = 3;

export function createLessonSteps(phraseCount: number): LessonStep[] {
  const steps: LessonStep[] = [];
  for (let phraseIndex = 0; phraseIndex < phraseCount; phraseIndex++) {
    steps.push({ kind: "listen", phraseIndex }, { kind: "complete", phraseIndex });

    const firstPhraseIndex = Math.max(phraseIndex + 1 - MAX_RECITED_PHRASE_COUNT, 0);
    const isLastPhrase = phraseIndex === phraseCount - 1;
    const duplicatesFinalStep = isLastPhrase && firstPhraseIndex === 0;
    if (!duplicatesFinalStep) steps.push({ kind: "recite", phraseIndex, firstPhraseIndex });
    if (isLastPhrase) steps.push({ kind: "final", phraseIndex });
  }
  return steps;
}

/** Returns the index of the listen step of `phraseIndex`, or 0 if there is none. */
export function findPhraseStepIndex(
  steps: readonly LessonStep[],
  phraseIndex: number | null,
): number {
  const stepIndex = steps.findIndex(
    (step) => step.kind === "listen" && step.phraseIndex === phraseIndex,
  );
  return Math.max(stepIndex, 0);
}

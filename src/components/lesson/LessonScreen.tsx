import { type ReactElement, useState } from "react";

import { ProgressTopBar } from "@/src/components/ui/ProgressTopBar";
import { createLessonSteps, findPhraseStepIndex } from "@/src/domain/lessonSteps";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useExcerptCleanup, usePauseOnMount } from "@/src/hooks/usePlayback";
import { useProgress } from "@/src/hooks/useProgress";
import { useProgressActions } from "@/src/hooks/useProgressActions";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";

import { LessonFinished } from "./LessonFinished";
import { LessonStepView } from "./LessonStepView";
import { ResumePrompt } from "./ResumePrompt";

export function LessonScreen({ route }: ScreenProps<"Lesson">): ReactElement {
  const supplication = useServices().getSupplication(route.params.supplicationId);
  const { t, language } = useTranslation();
  const progress = useProgress(supplication.id);
  const { storeProgress } = useProgressActions();
  const phraseCount = supplication.phrases.length;
  const steps = createLessonSteps(phraseCount);
  const [stepIndex, setStepIndex] = useState(
    findPhraseStepIndex(steps, progress.lesson_phrase_index),
  );
  const [isOfferingResume, setIsOfferingResume] = useState(stepIndex > 0);
  const step = steps[stepIndex];
  usePauseOnMount();
  useExcerptCleanup();

  const openStep = (nextStepIndex: number): void => {
    const phraseIndex = steps[nextStepIndex]?.phraseIndex ?? 0;
    // There is nothing to resume at the first phrase or after the last step.
    const resumeIndex = phraseIndex > 0 ? phraseIndex : null;
    if (resumeIndex !== progress.lesson_phrase_index) {
      storeProgress({ ...progress, lesson_phrase_index: resumeIndex });
    }
    setStepIndex(nextStepIndex);
    setIsOfferingResume(false);
  };

  if (!step) return <LessonFinished supplication={supplication} />;
  const phrasePosition = { position: step.phraseIndex + 1, total: phraseCount };
  return (
    <>
      <ProgressTopBar
        fraction={(stepIndex + 1) / steps.length}
        label={step.kind === "final" ? t("wholeText") : t("phrasePosition", phrasePosition)}
      />
      {isOfferingResume ? (
        <ResumePrompt
          supplicationTitle={supplication[`title_${language}`]}
          message={t("resumeMessage", phrasePosition)}
          onResume={() => openStep(stepIndex)}
          onStartOver={() => openStep(0)}
        />
      ) : (
        <LessonStepView
          key={stepIndex}
          supplication={supplication}
          step={step}
          onContinue={() => openStep(stepIndex + 1)}
          onRedoPhrase={() => openStep(findPhraseStepIndex(steps, step.phraseIndex))}
        />
      )}
    </>
  );
}

import type { ReactElement } from "react";

import { GapQuestion } from "@/src/components/quiz/GapQuestion";
import { CollapsibleTranslation } from "@/src/components/review/CollapsibleTranslation";
import { getItemAt } from "@/src/domain/getItemAt";
import type { LessonStep } from "@/src/domain/lessonSteps";
import { useLessonAids } from "@/src/hooks/useLessonAids";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

import { LessonHeading } from "./LessonHeading";
import { ListenStep } from "./ListenStep";
import { ReciteStep } from "./ReciteStep";

type Props = {
  supplication: Supplication;
  step: LessonStep;
  onContinue: () => void;
  onRedoPhrase: () => void;
};

export function LessonStepView({
  supplication,
  step,
  onContinue,
  onRedoPhrase,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { showsTranslation } = useLessonAids();
  const { phrases, topic } = supplication;
  const heading = (
    <LessonHeading
      supplication={supplication}
      stepKind={step.kind === "final" ? "recite" : step.kind}
    />
  );
  const reciteProps = { heading, topic, onContinue, onRedoPhrase };

  switch (step.kind) {
    case "listen":
      return (
        <ListenStep
          heading={heading}
          supplication={supplication}
          phraseIndex={step.phraseIndex}
          onContinue={onContinue}
        />
      );
    case "complete": {
      const phrase = getItemAt(phrases, step.phraseIndex);
      const prompt = (
        <>
          {heading}
          {showsTranslation && (
            <CollapsibleTranslation>{phrase.translation_fr}</CollapsibleTranslation>
          )}
        </>
      );
      return (
        <GapQuestion words={phrase.words} topic={topic} prompt={prompt} onContinue={onContinue} />
      );
    }
    case "recite": {
      const hiddenPhrases = phrases.slice(step.firstPhraseIndex, step.phraseIndex + 1);
      return (
        <ReciteStep
          {...reciteProps}
          phrases={hiddenPhrases}
          instruction={t("recitePhrases", { count: hiddenPhrases.length })}
          redoLabel={t("redoPhrase")}
        />
      );
    }
    case "final":
      return (
        <ReciteStep
          {...reciteProps}
          phrases={phrases}
          instruction={t("reciteWholeText")}
          redoLabel={t("redoWholeText")}
        />
      );
  }
}

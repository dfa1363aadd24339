import { type ReactElement, useState } from "react";

import { QuestionPrompt } from "@/src/components/review/QuestionPrompt";
import { RecallQuestion } from "@/src/components/review/RecallQuestion";
import { SessionResults } from "@/src/components/review/SessionResults";
import { ProgressTopBar } from "@/src/components/ui/ProgressTopBar";
import { getWords } from "@/src/domain/words";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { countKnown, useGradingSession } from "@/src/hooks/useGradingSession";
import { usePauseOnMount } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";

import { GapQuestion } from "./GapQuestion";

export function QuizRunScreen({ route }: ScreenProps<"QuizRun">): ReactElement {
  const { scope, listId, mode, supplicationIds } = route.params;
  const { getSupplication, getNow, dependencies } = useServices();
  const { t } = useTranslation();
  const [startedAt] = useState(() => getNow().format());
  const total = supplicationIds.length;
  usePauseOnMount();

  const { currentId, currentIndex, results, saveGrade, saveGradeAndAdvance } = useGradingSession(
    supplicationIds,
    (finalResults) => ({
      id: dependencies.createUuid(),
      scope,
      list_id: listId,
      mode,
      started_at: startedAt,
      score: countKnown(finalResults),
      total,
    }),
  );

  if (currentId === undefined) return <SessionResults results={results} />;
  const supplication = getSupplication(currentId);
  return (
    <>
      <ProgressTopBar
        fraction={(currentIndex + 1) / total}
        label={t("position", { position: currentIndex + 1, total })}
      />
      {mode === "recall" ? (
        <RecallQuestion key={currentId} supplication={supplication} onGrade={saveGradeAndAdvance} />
      ) : (
        <GapQuestion
          key={currentId}
          words={getWords(supplication.phrases)}
          topic={supplication.topic}
          prompt={<QuestionPrompt supplication={supplication} />}
          onAnswered={saveGrade}
          onContinue={saveGradeAndAdvance}
        />
      )}
    </>
  );
}

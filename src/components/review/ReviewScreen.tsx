import { type ReactElement, useState } from "react";

import { Button } from "@/src/components/ui/Button";
import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressTopBar } from "@/src/components/ui/ProgressTopBar";
import { useGradingSession } from "@/src/hooks/useGradingSession";
import { usePauseOnMount } from "@/src/hooks/usePlayback";
import { useDueIds } from "@/src/hooks/useProgress";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";

import { NothingDue } from "./NothingDue";
import { RecallQuestion } from "./RecallQuestion";
import { SessionResults } from "./SessionResults";

function ReviewSession({ supplicationIds }: { supplicationIds: number[] }): ReactElement {
  const { getSupplication } = useServices();
  const { t } = useTranslation();
  const { currentId, currentIndex, results, saveGradeAndAdvance, undoLastGrade } =
    useGradingSession(supplicationIds);

  if (currentId === undefined) {
    return (
      <SessionResults results={results}>
        <Button variant="plain" icon="undo" label={t("undoGrade")} onPress={undoLastGrade} />
      </SessionResults>
    );
  }
  return (
    <>
      <ProgressTopBar
        fraction={(currentIndex + 1) / supplicationIds.length}
        label={t("position", { position: currentIndex + 1, total: supplicationIds.length })}
      >
        <IconButton
          icon="undo"
          label={t("undoGrade")}
          disabled={results.length === 0}
          onPress={undoLastGrade}
        />
      </ProgressTopBar>
      <RecallQuestion
        key={currentId}
        supplication={getSupplication(currentId)}
        onGrade={saveGradeAndAdvance}
      />
    </>
  );
}

export function ReviewScreen(): ReactElement {
  const dueIds = useDueIds();
  // The queue is fixed once it has items, so that grading does not shorten it.
  const [queuedIds, setQueuedIds] = useState(dueIds);
  if (queuedIds.length === 0 && dueIds.length > 0) setQueuedIds(dueIds);
  usePauseOnMount();

  return queuedIds.length === 0 ? <NothingDue /> : <ReviewSession supplicationIds={queuedIds} />;
}

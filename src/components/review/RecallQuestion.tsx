import { type ReactElement, useState } from "react";

import { HiddenWordsCard } from "@/src/components/text/HiddenWordsCard";
import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Deferred } from "@/src/components/ui/Deferred";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { getWords } from "@/src/domain/words";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";
import type { Grade } from "@/src/types/models";

import { GradeButtons } from "./GradeButtons";
import { QuestionPrompt } from "./QuestionPrompt";
import { RevealedCard } from "./RevealedCard";

type Props = { supplication: Supplication; onGrade: (grade: Grade) => void };

/** One item, hidden, then revealed, then graded. */
export function RecallQuestion({ supplication, onGrade }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tint = useTopicTint(supplication.topic);
  const [hintCount, setHintCount] = useState(0);
  const [isRevealed, setIsRevealed] = useState(false);
  const words = getWords(supplication.phrases);

  const hiddenActions = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="lightbulb"
        label={t("hint")}
        disabled={hintCount >= words.length}
        onPress={() => setHintCount(hintCount + 1)}
      />
      <Button icon="visibility" label={t("reveal")} onPress={() => setIsRevealed(true)} />
    </ButtonRow>
  );

  return (
    <TaskLayout
      footerKey={String(isRevealed)}
      footer={
        isRevealed ? (
          <GradeButtons supplicationId={supplication.id} onGrade={onGrade} />
        ) : (
          hiddenActions
        )
      }
    >
      <QuestionPrompt supplication={supplication} />
      {isRevealed ? (
        <RevealedCard supplication={supplication} />
      ) : (
        <Deferred>
          <HiddenWordsCard
            words={words}
            revealedIndices={Array.from({ length: hintCount }, (_, index) => index)}
            tint={tint}
          />
          <AppText fontSize={14} color={colors.textMuted} isCentered>
            {t("recallPrompt")}
          </AppText>
        </Deferred>
      )}
    </TaskLayout>
  );
}

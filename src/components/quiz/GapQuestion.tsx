import { type ReactElement, type ReactNode, useState } from "react";

import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { Notice } from "@/src/components/ui/Notice";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { createGaps } from "@/src/domain/gapQuestion";
import { getItemAt } from "@/src/domain/getItemAt";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useServices } from "@/src/hooks/useServices";
import { useColors, useTints, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { joinDetails } from "@/src/i18n/format";
import type { Topic, Word } from "@/src/types/catalog";
import type { Grade } from "@/src/types/models";

import { GapOptions } from "./GapOptions";
import { GapText } from "./GapText";

type Props = {
  words: readonly Word[];
  topic: Topic;
  prompt: ReactNode;
  /** Called when the last gap is filled. */
  onAnswered?: (grade: Grade) => void;
  onContinue: (grade: Grade) => void;
};

export function GapQuestion({ words, topic, prompt, onAnswered, onContinue }: Props): ReactElement {
  const { getWordPool, dependencies } = useServices();
  const { t } = useTranslation();
  const colors = useColors();
  const tints = useTints();
  const tint = useTopicTint(topic);
  const [gaps] = useState(() => createGaps(words, getWordPool(), dependencies.random));
  const [gapIndex, setGapIndex] = useState(0);
  const [wrongOptionsByGap, setWrongOptionsByGap] = useState<ReadonlyMap<number, string>>(
    new Map(),
  );
  const gap = gaps[gapIndex];
  const answer = gap && getItemAt(words, gap.wordIndex).text_ar;
  const wrongOption = wrongOptionsByGap.get(gapIndex);
  const grade: Grade = wrongOptionsByGap.size === 0 ? "knew" : "missed";
  const gapPosition = t("position", { position: gapIndex + 1, total: gaps.length });

  const getFeedback = (): string | null => {
    if (wrongOption !== undefined) return `${t("gapWrong")} ${answer}`;
    return gap && gapIndex > 0 ? joinDetails(t("gapCorrect"), gapPosition) : null;
  };
  useAnnouncement(getFeedback());

  const pickOption = (option: string): void => {
    if (option !== answer) {
      setWrongOptionsByGap(new Map(wrongOptionsByGap).set(gapIndex, option));
      return;
    }
    setGapIndex(gapIndex + 1);
    if (gapIndex + 1 === gaps.length) onAnswered?.(grade);
  };

  const footer =
    gap && answer ? (
      <>
        <AppText
          variant="control"
          color={wrongOption ? colors.danger : colors.textMuted}
          isCentered
        >
          {wrongOption ? t("gapWrong") : joinDetails(t("gapPrompt"), gapPosition)}
        </AppText>
        <GapOptions
          options={gap.options}
          answer={answer}
          wrongOption={wrongOption}
          onPick={pickOption}
        />
      </>
    ) : (
      <>
        <Notice
          icon={grade === "knew" ? "check-circle" : "error-outline"}
          tint={grade === "knew" ? tints.primary : tints.due}
          text={t("gapMistakeCount", { count: wrongOptionsByGap.size })}
        />
        <Button label={t("continue")} onPress={() => onContinue(grade)} />
      </>
    );

  return (
    <TaskLayout footerKey={gapIndex} footer={footer}>
      {prompt}
      <GapText
        words={words}
        gaps={gaps}
        currentGapIndex={gapIndex}
        missedGapIndices={new Set(wrongOptionsByGap.keys())}
        tint={tint}
      />
    </TaskLayout>
  );
}

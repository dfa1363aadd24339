import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { HiddenWordsCard } from "@/src/components/text/HiddenWordsCard";
import { WordBox, WordBoxCard } from "@/src/components/text/WordBox";
import { AppText } from "@/src/components/ui/AppText";
import { Button } from "@/src/components/ui/Button";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { getPunctuatedText, getWords } from "@/src/domain/words";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Phrase, Topic } from "@/src/types/catalog";

type Props = {
  heading: ReactElement;
  phrases: readonly Phrase[];
  topic: Topic;
  instruction: string;
  redoLabel: string;
  onContinue: () => void;
  onRedoPhrase: () => void;
};

export function ReciteStep({
  heading,
  phrases,
  topic,
  instruction,
  redoLabel,
  onContinue,
  onRedoPhrase,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tint = useTopicTint(topic);
  const words = getWords(phrases);
  const [revealedIndices, setRevealedIndices] = useState<number[]>([]);
  const isRevealed = revealedIndices.length === words.length;

  const footer = (
    <ButtonRow>
      <Button variant="secondary" icon="replay" label={redoLabel} onPress={onRedoPhrase} />
      {isRevealed ? (
        <Button label={t("continue")} onPress={onContinue} />
      ) : (
        <Button
          icon="visibility"
          label={t("reveal")}
          onPress={() => setRevealedIndices(words.map((_, index) => index))}
        />
      )}
    </ButtonRow>
  );

  return (
    <TaskLayout footerKey={String(isRevealed)} footer={footer}>
      {heading}
      <View>
        <AppText variant="label" isCentered>
          {isRevealed ? t("checkRecitation") : instruction}
        </AppText>
        <AppText variant="caption" color={colors.textMuted} isCentered>
          {t(isRevealed ? "continueOrRedo" : "tapToReveal")}
        </AppText>
      </View>
      {isRevealed ? (
        <WordBoxCard label={words.map(getPunctuatedText).join(" ")}>
          {words.map((word, wordIndex) => (
            <WordBox key={wordIndex} word={word} />
          ))}
        </WordBoxCard>
      ) : (
        <HiddenWordsCard
          words={words}
          revealedIndices={revealedIndices}
          tint={tint}
          onRevealWord={(wordIndex) => setRevealedIndices([...revealedIndices, wordIndex])}
        />
      )}
    </TaskLayout>
  );
}

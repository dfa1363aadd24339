import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RecitedParagraph } from "@/src/components/text/RecitedText";
import { Transliteration } from "@/src/components/text/Transliteration";
import { ArabicText } from "@/src/components/ui/ArabicText";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { ContentText } from "@/src/components/ui/ContentText";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { getItemAt } from "@/src/domain/getItemAt";
import { getPunctuatedText } from "@/src/domain/words";
import { useLessonAids } from "@/src/hooks/useLessonAids";
import { useTextSizes } from "@/src/hooks/useTextSizes";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

import { RepetitionControls } from "./RepetitionControls";

type Props = {
  heading: ReactElement;
  supplication: Supplication;
  phraseIndex: number;
  onContinue: () => void;
};

const PREVIOUS_PHRASE_SIZE_RATIO = 0.7;

export function ListenStep({
  heading,
  supplication,
  phraseIndex,
  onContinue,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { showsTransliteration, showsTranslation } = useLessonAids();
  const colors = useColors();
  const tint = useTopicTint(supplication.topic);
  const previousFontSize = Math.round(useTextSizes().ar_font_pt * PREVIOUS_PHRASE_SIZE_RATIO);
  const phrase = getItemAt(supplication.phrases, phraseIndex);
  const previousPhrase = supplication.phrases[phraseIndex - 1];

  return (
    <TaskLayout
      footer={
        <>
          <RepetitionControls supplication={supplication} phraseIndex={phraseIndex} />
          <Button label={t("continue")} onPress={onContinue} />
        </>
      }
    >
      {heading}
      <Card style={styles.card}>
        {previousPhrase && (
          <ArabicText fontSize={previousFontSize} color={colors.textMuted}>
            {previousPhrase.words.map(getPunctuatedText).join(" ")}
          </ArabicText>
        )}
        <RecitedParagraph supplication={supplication} phrases={[phrase]} highlight={tint} />
        <View style={styles.aids}>
          {showsTransliteration && (
            <Transliteration topic={supplication.topic} isCentered>
              {phrase.transliteration}
            </Transliteration>
          )}
          {showsTranslation && (
            <ContentText language="fr" isCentered>
              {phrase.translation_fr}
            </ContentText>
          )}
        </View>
      </Card>
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 16, paddingBottom: 20 },
  aids: { paddingTop: 4, gap: 4 },
});

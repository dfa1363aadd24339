import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Transliteration } from "@/src/components/text/Transliteration";
import { ArabicText } from "@/src/components/ui/ArabicText";
import { Button } from "@/src/components/ui/Button";
import { ContentText } from "@/src/components/ui/ContentText";
import { Sheet, SheetContent } from "@/src/components/ui/Sheet";
import { getItemAt } from "@/src/domain/getItemAt";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useExcerptCleanup, usePlayback } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";

export function WordSheet({ route }: ScreenProps<"Word">): ReactElement {
  const { supplicationId, phraseIndex, wordIndex } = route.params;
  const { getSupplication, playback } = useServices();
  const { t, language } = useTranslation();
  const colors = useColors();
  const supplication = getSupplication(supplicationId);
  const { accent } = useTopicTint(supplication.topic);
  const word = getItemAt(getItemAt(supplication.phrases, phraseIndex).words, wordIndex);
  const glossaryEntry =
    word.glossary_index === null ? null : getItemAt(supplication.glossary, word.glossary_index);
  const isPlaying = usePlayback((state) => state.playbackMode === "range" && state.isPlaying);
  const isArabic = language === "ar";
  useExcerptCleanup();

  const note = glossaryEntry && (
    <>
      {glossaryEntry.term_ar !== word.text_ar && (
        <ArabicText fontSize={22} color={accent}>
          {glossaryEntry.term_ar}
        </ArabicText>
      )}
      <ContentText color={isArabic ? colors.text : colors.textMuted} isCentered>
        {glossaryEntry[`note_${language}`]}
      </ContentText>
    </>
  );

  return (
    <Sheet
      label={t("wordMeaning")}
      footer={
        <Button
          icon={isPlaying ? "pause" : "play-arrow"}
          label={t(isPlaying ? "pause" : "playPhrase")}
          onPress={() =>
            isPlaying ? playback.pause() : playback.playPhrase(supplicationId, phraseIndex)
          }
        />
      }
    >
      <SheetContent>
        <ArabicText role="heading" fontSize={44}>
          {word.text_ar}
        </ArabicText>
        <View style={styles.meaning}>
          {isArabic && note}
          <Transliteration topic={supplication.topic} isCentered>
            {word.transliteration}
          </Transliteration>
          <ContentText
            language="fr"
            variant={isArabic ? "body" : "label"}
            color={isArabic ? colors.textMuted : colors.text}
            isCentered
          >
            {word.gloss_fr}
          </ContentText>
          {!isArabic && note}
        </View>
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: 8, paddingBottom: 4 },
});

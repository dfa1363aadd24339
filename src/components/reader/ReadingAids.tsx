import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Transliteration } from "@/src/components/text/Transliteration";
import { ContentText } from "@/src/components/ui/ContentText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { getItemAt } from "@/src/domain/getItemAt";
import type { ReadingOptions } from "@/src/hooks/useReadingOptions";
import { useServices } from "@/src/hooks/useServices";
import { useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { TOUCH_TARGET } from "@/src/theme/layout";
import type { Phrase, Supplication, Topic } from "@/src/types/catalog";

type AidsProps = {
  text: Pick<Phrase, "transliteration" | "translation_fr">;
  topic: Topic;
  options: ReadingOptions;
  isCentered?: boolean;
};

/** The transcription and the translation of `text`, each if it is turned on. */
function ReadingAids({ text, topic, options, isCentered }: AidsProps): ReactElement {
  return (
    <>
      {options.show_transliteration && (
        <Transliteration topic={topic} isCentered={isCentered}>
          {text.transliteration}
        </Transliteration>
      )}
      {options.show_translation && (
        <ContentText language="fr" isCentered={isCentered}>
          {text.translation_fr}
        </ContentText>
      )}
    </>
  );
}

function isAnyAidShown(options: ReadingOptions): boolean {
  return options.show_transliteration || options.show_translation;
}

type Props = { supplication: Supplication; options: ReadingOptions };

export function WholeTextAids({ supplication, options }: Props): ReactElement | null {
  if (!isAnyAidShown(options) || options.show_phrases) return null;
  return (
    <View style={styles.wholeText}>
      <ReadingAids text={supplication} topic={supplication.topic} options={options} />
    </View>
  );
}

type PhraseProps = Props & { phraseIndex: number };

/** A tap plays the recitation from the phrase. */
export function PhraseAids({ supplication, phraseIndex, options }: PhraseProps): ReactElement {
  const { playback } = useServices();
  const { t } = useTranslation();
  const { accent } = useTopicTint(supplication.topic);
  const hasReadingAids = isAnyAidShown(options);
  return (
    <Touchable
      aria-label={hasReadingAids ? undefined : t("playFromPhrase")}
      accessibilityHint={hasReadingAids ? t("playFromPhrase") : undefined}
      onPress={() => playback.playRecitationFrom(supplication.id, phraseIndex)}
      style={styles.phrase}
    >
      {hasReadingAids ? (
        <ReadingAids
          text={getItemAt(supplication.phrases, phraseIndex)}
          topic={supplication.topic}
          options={options}
          isCentered
        />
      ) : (
        <View style={styles.playIcon}>
          <Icon name="play-circle-outline" color={accent} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wholeText: { paddingHorizontal: 4, gap: 8 },
  phrase: { minHeight: TOUCH_TARGET, paddingBottom: 12, justifyContent: "center", gap: 4 },
  playIcon: { alignSelf: "center" },
});

import { Fragment, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RecitedParagraph, RecitedText } from "@/src/components/text/RecitedText";
import { AppText } from "@/src/components/ui/AppText";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import type { ReadingOptions } from "@/src/hooks/useReadingOptions";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatSource, preventHyphenBreaks } from "@/src/i18n/format";
import type { Supplication } from "@/src/types/catalog";

import { PhraseAids } from "./ReadingAids";

/** `children` follow the source line. */
type Props = PropsWithChildren<{ supplication: Supplication; options: ReadingOptions }>;

export function SupplicationCard({ supplication, options, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const translation = useTranslation();
  const textProps = {
    supplication,
    highlight: useTopicTint(supplication.topic),
    onPressWord: (phraseIndex: number, wordIndex: number) =>
      navigation.navigate("Word", { supplicationId: supplication.id, phraseIndex, wordIndex }),
  };

  return (
    <Card>
      <View style={styles.text}>
        {options.show_phrases ? (
          supplication.phrases.map((phrase, phraseIndex) => (
            <Fragment key={phraseIndex}>
              {phraseIndex > 0 && (
                <View style={styles.phraseDivider}>
                  <Divider />
                </View>
              )}
              <RecitedParagraph {...textProps} phrases={[phrase]} />
              <PhraseAids supplication={supplication} phraseIndex={phraseIndex} options={options} />
            </Fragment>
          ))
        ) : (
          <RecitedText {...textProps} />
        )}
      </View>
      <AppText
        variant="caption"
        fontSize={12}
        color={colors.textMuted}
        isCentered
        style={styles.source}
      >
        {preventHyphenBreaks(formatSource(supplication.source, translation))}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingTop: 16 },
  phraseDivider: { paddingBottom: 12 },
  source: { marginHorizontal: -12, paddingTop: 4, paddingBottom: 12 },
});

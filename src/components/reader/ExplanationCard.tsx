import { Fragment, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ArabicText } from "@/src/components/ui/ArabicText";
import { ScrollTarget } from "@/src/components/ui/AutoScrollView";
import { Card } from "@/src/components/ui/Card";
import { Chip } from "@/src/components/ui/Chip";
import { ContentText } from "@/src/components/ui/ContentText";
import { Divider } from "@/src/components/ui/Divider";
import { Icon } from "@/src/components/ui/Icon";
import { TouchableRow } from "@/src/components/ui/Row";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useServices } from "@/src/hooks/useServices";
import { useTextSizes } from "@/src/hooks/useTextSizes";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

type Props = { supplication: Supplication };

/** Amiri looks smaller than Readex Pro at the same size. */
const TERM_SIZE_RATIO = 1.3;

function ExplanationBody({ supplication }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { playback } = useServices();
  const { t, language } = useTranslation();
  const colors = useColors();
  const tint = useTopicTint(supplication.topic);
  const termFontSize = Math.round(useTextSizes().content_font_pt * TERM_SIZE_RATIO);

  const playExplanation = (): void => {
    playback.selectTrack(supplication.id, "explanation");
    // The player shows the loading, offline and error states, and credits the speaker.
    navigation.navigate("Player");
  };

  return (
    <>
      <View style={styles.explanation}>
        {supplication.explanation_audio_url !== null && (
          <Chip
            icon="headphones"
            label={t("listenToExplanation")}
            tint={tint}
            onPress={playExplanation}
            style={styles.listenChip}
          />
        )}
        <ContentText>{supplication[`explanation_${language}`]}</ContentText>
        <ContentText color={colors.textMuted}>
          {t("narratedBy", { narrator: supplication.source[`narrator_${language}`] })}
        </ContentText>
      </View>
      {supplication.glossary.map((entry) => (
        <Fragment key={entry.term_ar}>
          <Divider />
          <View style={styles.glossaryEntry}>
            <ArabicText fontSize={termFontSize} color={tint.accent}>
              {entry.term_ar}
            </ArabicText>
            <ContentText>{entry[`note_${language}`]}</ContentText>
          </View>
        </Fragment>
      ))}
    </>
  );
}

export function ExplanationCard({ supplication }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { accent } = useTopicTint(supplication.topic);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ScrollTarget isActive={isExpanded}>
      <Card>
        <TouchableRow
          aria-expanded={isExpanded}
          title={t("explanation")}
          leading={<Icon name="lightbulb" color={accent} size={22} />}
          trailing={
            <Icon name={isExpanded ? "expand-less" : "expand-more"} color={colors.textMuted} />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && <ExplanationBody supplication={supplication} />}
      </Card>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: 16, gap: 12 },
  listenChip: { alignSelf: "flex-start" },
  glossaryEntry: { paddingTop: 4, paddingBottom: 16, alignItems: "flex-start" },
});

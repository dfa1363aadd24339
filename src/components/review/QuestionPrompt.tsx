import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { ContentText } from "@/src/components/ui/ContentText";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

export function QuestionPrompt({ supplication }: { supplication: Supplication }): ReactElement {
  const { language } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.prompt}>
      <View style={styles.badge}>
        <StarBadge supplication={supplication} size={52} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {supplication[`title_${language}`]}
      </AppText>
      <ContentText language="fr" color={colors.textMuted} isCentered>
        {supplication.translation_fr}
      </ContentText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6 },
  badge: { alignSelf: "center" },
});

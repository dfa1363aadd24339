import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { useIsWindowShort } from "@/src/hooks/useIsWindowShort";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

import { CollapsibleTranslation } from "./CollapsibleTranslation";

export function QuestionPrompt({ supplication }: { supplication: Supplication }): ReactElement {
  const { language } = useTranslation();
  const isWindowShort = useIsWindowShort();
  return (
    <View style={styles.prompt}>
      {!isWindowShort && (
        <View style={styles.badge}>
          <StarBadge supplication={supplication} size={52} />
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered>
        {supplication[`title_${language}`]}
      </AppText>
      <CollapsibleTranslation>{supplication.translation_fr}</CollapsibleTranslation>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6 },
  badge: { alignSelf: "center" },
});

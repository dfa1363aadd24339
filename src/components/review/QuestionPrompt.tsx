import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

import { CollapsibleTranslation } from "./CollapsibleTranslation";

/** In a shorter window the badge would push the exercise out of view. */
const MIN_BADGE_WINDOW_HEIGHT = 700;

export function QuestionPrompt({ supplication }: { supplication: Supplication }): ReactElement {
  const { language } = useTranslation();
  const hasRoomForBadge = useWindowDimensions().height >= MIN_BADGE_WINDOW_HEIGHT;
  return (
    <View style={styles.prompt}>
      {hasRoomForBadge && (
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

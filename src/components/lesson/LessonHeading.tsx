import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { ChipLabel } from "@/src/components/ui/Chip";
import { useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Supplication } from "@/src/types/catalog";

const STEP_KINDS = ["listen", "complete", "recite"] as const;

type Props = { supplication: Supplication; stepKind: (typeof STEP_KINDS)[number] };

export function LessonHeading({ supplication, stepKind }: Props): ReactElement {
  const { t, language } = useTranslation();
  const tint = useTopicTint(supplication.topic);
  const currentIndex = STEP_KINDS.indexOf(stepKind);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" isCentered>
        {supplication[`title_${language}`]}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t("currentStep", { step: t(`step_${stepKind}`) })}
        style={styles.steps}
      >
        {STEP_KINDS.map((kind, index) => (
          <ChipLabel
            key={kind}
            label={t(`step_${kind}`)}
            icon={index < currentIndex ? "check" : undefined}
            tint={index === currentIndex ? tint : undefined}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 4, gap: 12 },
  steps: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 6 },
});

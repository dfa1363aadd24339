import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { ArabicText } from "@/src/components/ui/ArabicText";
import { Card } from "@/src/components/ui/Card";
import { ContentText } from "@/src/components/ui/ContentText";
import { Divider } from "@/src/components/ui/Divider";
import { IconButton } from "@/src/components/ui/IconButton";
import { FONT_STEP_PT, MAX_FONT_PT, MIN_FONT_PT } from "@/src/domain/fontSize";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSetting";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";

function SizeStepper({
  settingKey,
}: {
  settingKey: "ar_font_pt" | "content_font_pt";
}): ReactElement {
  const { updateSettings } = useServices().settingsStore;
  const { t } = useTranslation();
  const colors = useColors();
  const size = useSetting(settingKey);
  const buttonProps = { size: 44, hitSlop: 2, backgroundColor: colors.surfaceMuted };

  return (
    <View style={styles.row}>
      <AppText variant="label">{t(settingKey)}</AppText>
      <View style={styles.stepper}>
        <IconButton
          {...buttonProps}
          icon="remove"
          label={t(`decrease_${settingKey}`)}
          disabled={size <= MIN_FONT_PT}
          onPress={() => updateSettings({ [settingKey]: size - FONT_STEP_PT })}
        />
        <AppText aria-live="polite" variant="button" isCentered style={styles.size}>
          {String(size)}
        </AppText>
        <IconButton
          {...buttonProps}
          icon="add"
          label={t(`increase_${settingKey}`)}
          disabled={size >= MAX_FONT_PT}
          onPress={() => updateSettings({ [settingKey]: size + FONT_STEP_PT })}
        />
      </View>
    </View>
  );
}

function getFirstSentence(text: string): string {
  return text.replace(/\..*/, ".");
}

/** The sample is below the steppers, so that they stay under the finger while it grows. */
export function TextSizeCard(): ReactElement {
  const { catalog } = useServices();
  const { language } = useTranslation();
  const arabicFontSize = useSetting("ar_font_pt");
  const shortestSupplication = catalog.reduce((shortest, supplication) =>
    supplication.text_ar.length < shortest.text_ar.length ? supplication : shortest,
  );
  const contentSample =
    language === "ar"
      ? getFirstSentence(shortestSupplication.explanation_ar)
      : shortestSupplication.translation_fr;

  return (
    <Card>
      <SizeStepper settingKey="ar_font_pt" />
      <Divider />
      <SizeStepper settingKey="content_font_pt" />
      <Divider />
      <View style={styles.sample}>
        <ArabicText fontSize={arabicFontSize}>{shortestSupplication.text_ar}</ArabicText>
        <ContentText isCentered>{contentSample}</ContentText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 8,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: 4,
  },
  stepper: { flexDirection: "row", alignItems: "center" },
  size: { minWidth: 40 },
  sample: { paddingTop: 8, paddingBottom: 16 },
});

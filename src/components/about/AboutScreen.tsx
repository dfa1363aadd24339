import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { ArabicText } from "@/src/components/ui/ArabicText";
import { Card } from "@/src/components/ui/Card";
import { ContentText } from "@/src/components/ui/ContentText";
import { Icon } from "@/src/components/ui/Icon";
import { TouchableRow } from "@/src/components/ui/Row";
import { Section } from "@/src/components/ui/Section";
import { OutlinedStar, StarPattern } from "@/src/components/ui/Star";
import { TaskLayout } from "@/src/components/ui/TaskLayout";
import { TopBar } from "@/src/components/ui/TopBar";
import type { ScreenProps } from "@/src/hooks/useAppNavigation";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { preventHyphenBreaks } from "@/src/i18n/format";
import { TRANSLATIONS } from "@/src/i18n/translation";
import { HEADER_COLORS } from "@/src/theme/colors";
import { CARD_RADIUS } from "@/src/theme/layout";

import appConfig from "@/app.json";

import { TransliterationKey } from "./TransliterationKey";

function TextSection({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.paragraphs}>
        {paragraphs.map((paragraph) => (
          <ContentText key={paragraph}>{paragraph}</ContentText>
        ))}
      </Card>
    </Section>
  );
}

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <TopBar exit="back" title={t("about")} />
      <TaskLayout>
        <View style={styles.banner}>
          <StarPattern />
          <View aria-hidden style={styles.logo}>
            <OutlinedStar size={104}>
              <ArabicText fontSize={26} maxScale={1} color={HEADER_COLORS.gold}>
                {TRANSLATIONS.ar.t("appName")}
              </ArabicText>
            </OutlinedStar>
          </View>
          <AppText variant="heading" color={HEADER_COLORS.text} isCentered>
            {t("appName")}
          </AppText>
          <AppText fontSize={15} color={HEADER_COLORS.text} isCentered>
            {t("aboutTagline")}
          </AppText>
          <AppText variant="caption" color={HEADER_COLORS.textMuted} isCentered>
            {t("version", { version: appConfig.expo.version })}
          </AppText>
        </View>
        <TextSection
          title={t("aboutSourceTitle")}
          paragraphs={[preventHyphenBreaks(t("aboutSource"))]}
        />
        <TextSection
          title={t("aboutStatusTitle")}
          paragraphs={[t("aboutStatus"), t("aboutVoice")]}
        />
        <TextSection title={t("aboutPrivacyTitle")} paragraphs={[t("aboutPrivacy")]} />
        <Section title={t("transliterationKeyTitle")}>
          <TransliterationKey />
        </Section>
        <Card>
          <TouchableRow
            title={t("licenses")}
            trailing={<Icon name="chevron-right" color={colors.textMuted} />}
            onPress={() => navigation.navigate("Licenses")}
          />
        </Card>
      </TaskLayout>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
    padding: 20,
    gap: 4,
    backgroundColor: HEADER_COLORS.defaultBackground,
  },
  logo: { alignSelf: "center", marginBottom: 4 },
  paragraphs: { paddingVertical: 16, gap: 12 },
});

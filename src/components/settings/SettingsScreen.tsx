import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Icon } from "@/src/components/ui/Icon";
import { TouchableRow } from "@/src/components/ui/Row";
import { Section } from "@/src/components/ui/Section";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { TabScreen } from "@/src/components/ui/TabScreen";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSetting";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { changeLanguage } from "@/src/services/layoutDirection";
import { PADDED_COLUMN } from "@/src/theme/layout";

import { ReminderSetting } from "./ReminderSetting";
import { TextSizeCard } from "./TextSizeCard";

const LANGUAGES = ["fr", "ar"] as const;
const THEMES = ["light", "dark", "system"] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { dependencies, settingsStore } = useServices();
  const { t, language } = useTranslation();
  const colors = useColors();
  const theme = useSetting("theme");

  return (
    <TabScreen title={t("tabSettings")}>
      <ScrollView contentContainerStyle={styles.content}>
        <Section title={t("languageAndTheme")}>
          <Card style={styles.choices}>
            <SegmentedControl
              label={t("language")}
              values={LANGUAGES}
              selectedValue={language}
              getLabel={(value) => t(`language_${value}`)}
              onChange={(value) => changeLanguage(dependencies, settingsStore, value)}
            />
            <SegmentedControl
              label={t("theme")}
              values={THEMES}
              selectedValue={theme}
              getLabel={(value) => t(`theme_${value}`)}
              onChange={(value) => settingsStore.updateSettings({ theme: value })}
            />
          </Card>
        </Section>
        <Section title={t("textSize")}>
          <TextSizeCard />
        </Section>
        <Section title={t("review")}>
          <Card>
            <ReminderSetting />
            <Divider />
            <TouchableRow
              title={t("resetProgress")}
              color={colors.danger}
              trailing={<Icon name="restart-alt" color={colors.danger} />}
              onPress={() => navigation.navigate("ResetProgress")}
            />
          </Card>
        </Section>
        <Card>
          <TouchableRow
            title={t("about")}
            trailing={<Icon name="chevron-right" color={colors.textMuted} />}
            onPress={() => navigation.navigate("About")}
          />
        </Card>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...PADDED_COLUMN, paddingBottom: 16, gap: 16 },
  choices: { paddingHorizontal: 8, paddingVertical: 8, gap: 8 },
});

import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/src/components/ui/AppText";
import { Divider } from "@/src/components/ui/Divider";
import { Icon } from "@/src/components/ui/Icon";
import { TouchableRow } from "@/src/components/ui/Row";
import { TopBar } from "@/src/components/ui/TopBar";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { isolateText } from "@/src/i18n/bidi";
import { preventHyphenBreaks } from "@/src/i18n/format";
import { PADDED_COLUMN } from "@/src/theme/layout";

import licenses from "./licenses.json";
import licenseTexts from "./licenseTexts.json";

const TEXTS_BY_LICENSE: Record<string, string> = licenseTexts;

const CREDITS = [
  { titleKey: "licensesVoice", names: ["Faculté Polytechnique de Mons", "SEDCO"] },
  { titleKey: "licensesTexts", names: ["sunnah.com (hadith-json)", "hadith-api"] },
] as const;

/** One name per line, because a Latin name that wraps inside an Arabic sentence is hard to read. */
function Credits(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {CREDITS.map(({ titleKey, names }) => (
        <View key={titleKey} style={styles.paragraph}>
          <AppText variant="label">{t(titleKey)}</AppText>
          {names.map((name) => (
            <AppText key={name} fontSize={14}>
              {isolateText(preventHyphenBreaks(name))}
            </AppText>
          ))}
        </View>
      ))}
    </>
  );
}

function LicenseRow({ name, license, copyright }: (typeof licenses)[number]): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <TouchableRow
        aria-expanded={isExpanded}
        title={name}
        isTitleIsolated
        subtitle={license}
        trailing={
          <Icon name={isExpanded ? "expand-less" : "expand-more"} color={colors.textMuted} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText
          variant="caption"
          language="fr"
          accessibilityLanguage="en"
          color={colors.textMuted}
          style={styles.paragraph}
        >
          {[copyright, TEXTS_BY_LICENSE[license]].join("\n\n").trim()}
        </AppText>
      )}
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <TopBar exit="back" title={t("licenses")} />
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseRow {...item} />}
        ListHeaderComponent={Credits}
        ItemSeparatorComponent={Divider}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: PADDED_COLUMN,
  paragraph: { paddingBottom: 16 },
});

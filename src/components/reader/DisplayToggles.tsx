import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSetting";
import { useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Topic } from "@/src/types/catalog";

type ToggleProps = {
  settingKey: "show_transliteration" | "show_translation" | "show_phrases";
  label: string;
  topic: Topic;
};

function DisplayToggle({ settingKey, label, topic }: ToggleProps): ReactElement {
  const { settingsStore } = useServices();
  const tint = useTopicTint(topic);
  const isOn = useSetting(settingKey);
  return (
    <Chip
      role="switch"
      aria-checked={isOn}
      label={label}
      icon={isOn ? "check" : undefined}
      tint={isOn ? tint : undefined}
      onPress={() => settingsStore.updateSettings({ [settingKey]: !isOn })}
    />
  );
}

export function DisplayToggles({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <DisplayToggle settingKey="show_transliteration" label={t("transliteration")} topic={topic} />
      <DisplayToggle settingKey="show_translation" label={t("translation")} topic={topic} />
      <DisplayToggle settingKey="show_phrases" label={t("byPhrase")} topic={topic} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: 12 },
});

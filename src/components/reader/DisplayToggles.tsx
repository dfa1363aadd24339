import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import type { ReadingOptions } from "@/src/hooks/useReadingOptions";
import { useServices } from "@/src/hooks/useServices";
import { useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Topic } from "@/src/types/catalog";

type Props = { topic: Topic; options: ReadingOptions };

const TOGGLES = [
  { settingKey: "show_transliteration", labelKey: "transliteration" },
  { settingKey: "show_translation", labelKey: "translation" },
  { settingKey: "show_phrases", labelKey: "byPhrase" },
] as const;

type ToggleProps = (typeof TOGGLES)[number] & { topic: Topic; isOn: boolean };

function DisplayToggle({ settingKey, labelKey, topic, isOn }: ToggleProps): ReactElement {
  const { settingsStore } = useServices();
  const { t } = useTranslation();
  const tint = useTopicTint(topic);
  return (
    <Chip
      role="switch"
      aria-checked={isOn}
      label={t(labelKey)}
      icon={isOn ? "check" : undefined}
      tint={isOn ? tint : undefined}
      onPress={() => settingsStore.updateSettings({ [settingKey]: !isOn })}
    />
  );
}

export function DisplayToggles({ topic, options }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {TOGGLES.map((toggle) => (
        <DisplayToggle
          key={toggle.settingKey}
          {...toggle}
          topic={topic}
          isOn={options[toggle.settingKey]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, rowGap: 12 },
});

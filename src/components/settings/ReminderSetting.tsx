import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/src/components/ui/Button";
import { Notice } from "@/src/components/ui/Notice";
import { Row } from "@/src/components/ui/Row";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSetting";
import { useColors, useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_COLORS } from "@/src/theme/colors";

export function ReminderSetting(): ReactElement {
  const { reminder, dependencies } = useServices();
  const { t } = useTranslation();
  const colors = useColors();
  const tints = useTints();
  const isEnabled = useSetting("reminder");
  const isPermissionDenied = useStore(reminder.store, (state) => state.isPermissionDenied);

  return (
    <>
      <Row
        title={t("reminder")}
        subtitle={t("reminderTime")}
        trailing={
          <Switch
            aria-label={t("reminder")}
            value={isEnabled}
            onValueChange={(value) => reminder.setReminderEnabled(value)}
            trackColor={{ false: colors.textMuted, true: colors.primary }}
            thumbColor={HEADER_COLORS.text}
          />
        }
      />
      {isPermissionDenied && (
        <View style={styles.denied}>
          <Notice icon="notifications-off" tint={tints.due} text={t("reminderDenied")} />
          <Button
            variant="secondary"
            label={t("openSystemSettings")}
            onPress={() => dependencies.openSystemSettings()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  denied: { paddingBottom: 16, gap: 8 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/src/components/ui/Button";
import { Notice } from "@/src/components/ui/Notice";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { useServices } from "@/src/hooks/useServices";
import { useSetting } from "@/src/hooks/useSetting";
import { useTints } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";

export function ReminderSetting(): ReactElement {
  const { reminder, dependencies } = useServices();
  const { t } = useTranslation();
  const tints = useTints();
  const isEnabled = useSetting("reminder");
  const isPermissionDenied = useStore(reminder.store, (state) => state.isPermissionDenied);

  return (
    <>
      <SwitchRow
        title={t("reminder")}
        subtitle={t("reminderTime")}
        isOn={isEnabled}
        onChange={(isOn) => reminder.setReminderEnabled(isOn)}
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

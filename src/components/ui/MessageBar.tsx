import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useServices } from "@/src/hooks/useServices";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import type { Message } from "@/src/services/messageStore";
import { SHADOW_COLOR } from "@/src/theme/colors";
import { BUTTON_RADIUS, COLUMN, TOUCH_TARGET } from "@/src/theme/layout";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

function VisibleMessage({ message }: { message: Message }): ReactElement {
  const { dismissMessage } = useServices().messageStore;
  const colors = useColors();
  const { t } = useTranslation();
  const { textKey, onUndo } = message;
  useAnnouncement(t(textKey));

  return (
    <View role="alert" style={[styles.bar, { backgroundColor: colors.text }]}>
      <AppText variant="control" fontSize={14} color={colors.background} style={styles.text}>
        {t(textKey)}
      </AppText>
      {onUndo && (
        <Touchable
          style={styles.undo}
          onPress={() => {
            dismissMessage();
            onUndo();
          }}
        >
          <AppText variant="button" fontSize={14} color={colors.primaryContainer}>
            {t("undo")}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/**
 * Shows the current message over the bottom of its parent. Every screen has one, because iOS
 * presents a sheet above any view outside it.
 */
export function MessageBar({ bottomMargin = 8 }: { bottomMargin?: number }): ReactElement | null {
  const message = useStore(useServices().messageStore);
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;
  return (
    <View style={[styles.overlay, { bottom: bottomMargin }]}>
      <View style={styles.column}>
        <VisibleMessage message={message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", start: 0, end: 0, pointerEvents: "box-none" },
  column: { ...COLUMN, paddingHorizontal: 8 },
  bar: {
    borderRadius: BUTTON_RADIUS,
    boxShadow: `0 4px 12px ${SHADOW_COLOR}`,
    flexDirection: "row",
    alignItems: "center",
  },
  text: { flex: 1, paddingHorizontal: 16, paddingVertical: 14 },
  undo: {
    minHeight: TOUCH_TARGET,
    borderRadius: BUTTON_RADIUS,
    paddingHorizontal: 16,
    justifyContent: "center",
  },
});

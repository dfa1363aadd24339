import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useIsFocused } from "@react-navigation/native";
import type { Tint } from "@/src/theme/colors";
import { BUTTON_RADIUS, TOUCH_TARGET } from "@/src/theme/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = PropsWithChildren<{ icon: IconName; text: string; tint: Tint }>;

/** An inline status or warning that the screen reader announces. `children` follow the text. */
export function Notice({ icon, text, tint, children }: Props): ReactElement {
  useAnnouncement(useIsFocused() ? text : null);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: tint.container }]}>
      <Icon name={icon} color={tint.accent} size={20} />
      <AppText variant="control" fontSize={14} color={tint.accent} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    borderRadius: BUTTON_RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
});

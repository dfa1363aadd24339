import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useTranslation } from "@/src/hooks/useTranslation";
import { COLUMN } from "@/src/theme/layout";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type Props = PropsWithChildren<{ exit: "close" | "back"; title?: string }>;

/** The row under the status bar with the button that leaves the screen. */
export function TopBar({ exit, title, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <IconButton
        icon={exit === "close" ? "close" : "arrow-back"}
        label={t(exit)}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN,
    minHeight: 56,
    paddingHorizontal: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
  title: { flex: 1 },
});

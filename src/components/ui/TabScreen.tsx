import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PADDED_COLUMN } from "@/src/theme/layout";

import { AppText } from "./AppText";
import { MessageBar } from "./MessageBar";

type Props = PropsWithChildren<{ title: string; trailing?: ReactNode; footer?: ReactNode }>;

/** The frame of a tab with a large title. */
export function TabScreen({ title, trailing, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      <View style={styles.screen}>
        {children}
        <MessageBar />
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...PADDED_COLUMN,
    minHeight: 60,
    paddingTop: 4,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  title: { paddingHorizontal: 4 },
});

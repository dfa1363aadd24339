import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useTheme";

import { AppText } from "./AppText";

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="label"
        fontSize={13}
        color={colors.textMuted}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { paddingHorizontal: 4 },
});

import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useColors } from "@/src/hooks/useTheme";
import { CARD_RADIUS } from "@/src/theme/layout";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: 1, paddingHorizontal: 16 },
});

import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "@/src/hooks/useFontScale";

/** Lays its children out side by side in equal widths, or stacks them if the text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const isStacked = useIsTextLarge();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, !isStacked && styles.rowCell]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  stack: { gap: 8 },
  cell: { gap: 4 },
  rowCell: { flex: 1 },
});

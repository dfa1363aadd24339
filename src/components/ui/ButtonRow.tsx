import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

/** Lays its children out side by side, in equal widths. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  cell: { flex: 1, gap: 4 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/hooks/useTheme";

export function Divider(): ReactElement {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().border }} />;
}

import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useColors } from "@/src/hooks/useTheme";

import { AppText } from "./AppText";
import { ProgressBar } from "./ProgressBar";
import { TopBar } from "./TopBar";

type Props = PropsWithChildren<{ fraction: number; label: string }>;

export function ProgressTopBar({ fraction, label, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <TopBar exit="close">
      <ProgressBar fraction={fraction} />
      <AppText variant="control" color={colors.textMuted} style={styles.label}>
        {label}
      </AppText>
      {children}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 12 },
});

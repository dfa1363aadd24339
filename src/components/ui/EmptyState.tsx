import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, useColors, useTints } from "@/src/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { FilledStar } from "./Star";

/** `children` are the next actions. */
type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  isCompact?: boolean;
}>;

export function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  isCompact,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const tint = useTints()[tone];
  const starSize = isCompact ? 72 : 124;

  return (
    <View style={[styles.container, !isCompact && styles.spacious]}>
      <FilledStar size={starSize} color={tint.container}>
        <Icon name={icon} color={tint.accent} size={starSize * 0.4} />
      </FilledStar>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText fontSize={15} color={colors.textMuted} isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", gap: 16 },
  spacious: { flexGrow: 1, gap: 20, paddingHorizontal: 12, paddingVertical: 24 },
  text: { alignSelf: "stretch", gap: 8 },
  actions: { width: "100%", maxWidth: 280, gap: 8 },
});

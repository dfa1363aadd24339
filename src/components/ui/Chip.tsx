import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTints } from "@/src/hooks/useTheme";
import type { Tint } from "@/src/theme/colors";
import { TOUCH_TARGET } from "@/src/theme/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type LabelProps = {
  label: string;
  icon?: IconName;
  /** A chip without a tint is neutral, with regular text. */
  tint?: Tint;
  isCompact?: boolean;
};

const CHIP_HEIGHT = 36;

/** A chip that only shows a state. */
export function ChipLabel({ label, icon, tint, isCompact }: LabelProps): ReactElement {
  const { neutral } = useTints();
  const { container, accent } = tint ?? neutral;
  return (
    <View
      style={[
        styles.chip,
        icon && styles.withIcon,
        isCompact && styles.compact,
        { backgroundColor: container },
      ]}
    >
      {icon && <Icon name={icon} color={accent} size={isCompact ? 14 : 16} />}
      <AppText
        variant={tint && !isCompact ? "controlStrong" : "control"}
        fontSize={isCompact ? 12 : undefined}
        color={accent}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

export function Chip({
  label,
  icon,
  tint,
  style,
  ...touchableProps
}: LabelProps & TouchableProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      hitSlop={(TOUCH_TARGET - CHIP_HEIGHT) / 2}
      style={[styles.touchable, style]}
      {...touchableProps}
    >
      <ChipLabel label={label} icon={icon} tint={tint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: CHIP_HEIGHT / 2, maxWidth: "100%" },
  chip: {
    minHeight: CHIP_HEIGHT,
    borderRadius: CHIP_HEIGHT / 2,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
  },
  withIcon: { paddingHorizontal: 10, gap: 3 },
  compact: { minHeight: 26, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});

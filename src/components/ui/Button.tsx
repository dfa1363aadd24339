import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useColors } from "@/src/hooks/useTheme";
import { BUTTON_HEIGHT, BUTTON_RADIUS } from "@/src/theme/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  variant?: "primary" | "secondary" | "danger" | "plain";
};

export function Button({
  label,
  icon,
  variant = "primary",
  style,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    secondary: { backgroundColor: colors.surfaceMuted, color: colors.text },
    danger: { backgroundColor: colors.dangerContainer, color: colors.danger },
    plain: { backgroundColor: "transparent", color: colors.primary },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} size={22} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  label: { flexShrink: 1 },
});

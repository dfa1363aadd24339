import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useColors } from "@/src/hooks/useTheme";
import { TOUCH_TARGET } from "@/src/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "style"> & {
  icon: IconName;
  label: string;
  color?: string;
  backgroundColor?: string;
  size?: number;
  iconSize?: number;
};

export function IconButton({
  icon,
  label,
  color,
  backgroundColor,
  size = TOUCH_TARGET,
  iconSize,
  ...touchableProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? colors.text} size={iconSize ?? size / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});

import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { RIPPLE_COLOR } from "@/src/theme/colors";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

const RIPPLE = { color: RIPPLE_COLOR, foreground: true };

/** The base of every control: a button role, and the pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      android_ripple={RIPPLE}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the rounded corners.
  base: { overflow: "hidden" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});

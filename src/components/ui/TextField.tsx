import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { BUTTON_RADIUS, TOUCH_TARGET } from "@/src/theme/layout";
import { FONTS } from "@/src/theme/typography";

type Props = TextInputProps & { leading?: ReactNode; trailing?: ReactNode; hasError?: boolean };

export function TextField({
  leading,
  trailing,
  hasError,
  onFocus,
  ...inputProps
}: Props): ReactElement {
  const colors = useColors();
  const { direction } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.surfaceMuted;

  return (
    <View
      style={[
        styles.field,
        !trailing && styles.withoutTrailing,
        {
          backgroundColor: colors.surfaceMuted,
          borderColor: hasError ? colors.danger : focusColor,
        },
      ]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        // Unlike Text, TextInput does not swap left and right in an RTL layout.
        style={[
          styles.input,
          { color: colors.text, textAlign: direction === "rtl" ? "right" : "left" },
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: BUTTON_RADIUS,
    borderWidth: 1.5,
    paddingStart: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  withoutTrailing: { paddingEnd: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 15,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

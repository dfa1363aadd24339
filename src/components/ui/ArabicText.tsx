import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useColors } from "@/src/hooks/useTheme";
import { AMIRI_LINE_HEIGHT_RATIO, FONTS } from "@/src/theme/typography";

type Props = TextProps & { fontSize: number; color?: string; isStartAligned?: boolean };

/** The system font scale multiplies a size that the reader already chose, so it is limited. */
const MAX_FONT_SCALE = 1.3;

/** Vowelled text in Amiri. It starts with an Arabic letter, so it needs no direction mark. */
export function ArabicText({
  fontSize,
  color,
  isStartAligned,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLanguage="ar"
      style={[
        styles.text,
        isStartAligned && styles.start,
        {
          fontSize,
          lineHeight: Math.ceil(fontSize * AMIRI_LINE_HEIGHT_RATIO),
          color: color ?? colors.text,
          direction: "rtl",
        },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONTS.amiri, textAlign: "center", writingDirection: "rtl" },
  start: { textAlign: "left" },
});

import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useFontScale } from "@/src/hooks/useFontScale";
import { useColors } from "@/src/hooks/useTheme";
import { AMIRI_LINE_HEIGHT_RATIO, AMIRI_MAX_SCALE, FONTS } from "@/src/theme/typography";

type Props = TextProps & {
  fontSize: number;
  maxScale?: number;
  color?: string;
  isStartAligned?: boolean;
};

/** Vowelled text in Amiri. It starts with an Arabic letter, so it needs no direction mark. */
export function ArabicText({
  fontSize,
  maxScale = AMIRI_MAX_SCALE,
  color,
  isStartAligned,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  const size = fontSize * useFontScale(maxScale);
  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage="ar"
      style={[
        styles.text,
        isStartAligned && styles.start,
        {
          fontSize: size,
          lineHeight: Math.ceil(size * AMIRI_LINE_HEIGHT_RATIO),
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

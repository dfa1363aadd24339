import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useFontScale } from "@/src/hooks/useFontScale";
import { useColors } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { getDirection, markParagraph } from "@/src/i18n/bidi";
import { FONTS, LINE_HEIGHT_RATIOS, TEXT_VARIANTS, type TextVariant } from "@/src/theme/typography";
import type { Language } from "@/src/types/models";

export type AppTextProps = Omit<TextProps, "children"> & {
  children: string;
  variant?: TextVariant;
  color?: string;
  fontSize?: number;
  /** Replaces the variant's limit on the system font scale. */
  maxScale?: number;
  isCentered?: boolean;
  /** The language of `children`, if it can differ from the interface language. */
  language?: Language;
};

/** Readex Pro has no glyph for this ligature. */
const HONORIFIC = "\uFDFA";

function renderHonorifics(text: string): ReactNode {
  if (!text.includes(HONORIFIC)) return text;
  return text.split(HONORIFIC).map((segment, index) => (
    <Fragment key={index}>
      {index > 0 && <Text style={styles.honorific}>{HONORIFIC}</Text>}
      {segment}
    </Fragment>
  ));
}

export function AppText({
  children,
  variant = "body",
  color,
  fontSize,
  maxScale,
  isCentered,
  language,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const translation = useTranslation();
  const textLanguage = language ?? translation.language;
  const direction = getDirection(textLanguage);
  const defaults = TEXT_VARIANTS[variant];
  const size = (fontSize ?? defaults.fontSize) * useFontScale(maxScale ?? defaults.maxScale);

  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage={textLanguage}
      style={[
        isCentered ? styles.centered : styles.start,
        {
          fontFamily: defaults.fontFamily,
          fontSize: size,
          lineHeight: Math.round(size * LINE_HEIGHT_RATIOS[textLanguage]),
          color: color ?? colors.text,
          direction,
          writingDirection: direction,
        },
        style,
      ]}
      {...textProps}
    >
      {renderHonorifics(markParagraph(children, direction))}
    </Text>
  );
}

const styles = StyleSheet.create({
  // React Native reads "left" as the start of the text's layout direction.
  start: { textAlign: "left" },
  centered: { textAlign: "center" },
  honorific: { fontFamily: FONTS.amiri },
});

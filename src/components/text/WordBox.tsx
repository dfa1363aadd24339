import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { ArabicText } from "@/src/components/ui/ArabicText";
import { Card } from "@/src/components/ui/Card";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { getPunctuatedText } from "@/src/domain/words";
import { useTextSizes } from "@/src/hooks/useTextSizes";
import { useColors } from "@/src/hooks/useTheme";
import { type Colors, getMaskBorderColor, type Tint } from "@/src/theme/colors";
import type { Word } from "@/src/types/catalog";

type CardProps = PropsWithChildren<{
  label: string;
  /** Lets a screen reader reach the words, which it otherwise replaces with `label`. */
  hasControls?: boolean;
}>;

/**
 * Lays `WordBox` children out as an Arabic paragraph. In the French interface a screen reader would
 * read each line of boxes backward, so `label` gives the text in order.
 */
export function WordBoxCard({ label, hasControls, children }: CardProps): ReactElement {
  return (
    <Card accessible={!hasControls} role="group" aria-label={label} style={styles.card}>
      <View collapsable={false} style={[styles.paragraph, { direction: "rtl" }]}>
        {children}
      </View>
    </Card>
  );
}

/** Returns the fill and border of a box that stands for a word. */
export function getMaskStyle(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.surfaceMuted,
    borderColor: getMaskBorderColor(colors),
    borderWidth: 1,
    borderRadius: 10,
  };
}

type Props = {
  word: Word;
  tint?: Tint;
  /** Shown beside a tinted word, where it cannot touch a vowel mark. */
  icon?: IconName;
  isHidden?: boolean;
};

/** A hidden word keeps its width, so revealing it moves no other word. */
export function WordBox({ word, tint, icon, isHidden }: Props): ReactElement {
  const colors = useColors();
  const fontSize = useTextSizes().ar_font_pt;
  return (
    <View style={icon && styles.withIcon}>
      {isHidden && <View style={[styles.mask, getMaskStyle(colors)]} />}
      {tint && <View style={[styles.highlight, { backgroundColor: tint.container }]} />}
      <ArabicText
        aria-hidden={isHidden}
        fontSize={fontSize}
        color={tint?.accent}
        style={isHidden && styles.hidden}
      >
        {/* Android clips a glyph that overhangs the line, and padding does not prevent it. */}
        {`\u00A0${getPunctuatedText(word)}\u00A0`}
      </ArabicText>
      {tint && icon && <Icon name={icon} color={tint.accent} size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingVertical: 16 },
  paragraph: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  mask: { position: "absolute", top: "22%", bottom: "22%", left: 4, right: 4 },
  highlight: { position: "absolute", top: "2%", bottom: "8%", left: 2, right: 2, borderRadius: 10 },
  withIcon: { paddingHorizontal: 8, flexDirection: "row", alignItems: "center" },
  hidden: { opacity: 0 },
});

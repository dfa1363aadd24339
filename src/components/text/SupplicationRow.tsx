import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { ArabicText } from "@/src/components/ui/ArabicText";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { getOpeningText } from "@/src/domain/openingText";
import { useFontScale, useIsTextLarge } from "@/src/hooks/useFontScale";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatNumberedTitle } from "@/src/i18n/format";
import { COLUMN } from "@/src/theme/layout";
import { AMIRI_MAX_SCALE } from "@/src/theme/typography";
import type { Supplication } from "@/src/types/catalog";

type Props = {
  supplication: Supplication;
  titleAccessory?: ReactNode;
  /** The part of the column's width that margins, padding and controls take from the row. */
  inset: number;
};

const ARABIC_FONT_SIZE = 19;
/** The badge and the gap after it. */
const BADGE_WIDTH = 56;

/** A supplication's number, title and first line of Arabic. */
export function SupplicationRow({ supplication, titleAccessory, inset }: Props): ReactElement {
  const { language } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const rowWidth = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - inset;
  const lineWidth = isTextLarge ? rowWidth : rowWidth - BADGE_WIDTH;
  const em = ARABIC_FONT_SIZE * useFontScale(AMIRI_MAX_SCALE);
  return (
    <View style={styles.row}>
      {!isTextLarge && <StarBadge supplication={supplication} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="label" fontSize={14} style={styles.title}>
            {isTextLarge
              ? formatNumberedTitle(supplication, language)
              : supplication[`title_${language}`]}
          </AppText>
          {titleAccessory}
        </View>
        <ArabicText fontSize={ARABIC_FONT_SIZE} numberOfLines={1} isStartAligned>
          {getOpeningText(supplication.phrases, lineWidth / em)}
        </ArabicText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    paddingTop: 12,
    paddingBottom: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  // The accessory moves below a title that would be narrower than this.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
});

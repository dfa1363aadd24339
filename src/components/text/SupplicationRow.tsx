import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { ArabicText } from "@/src/components/ui/ArabicText";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { useIsTextLarge } from "@/src/hooks/useFontScale";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatNumberedTitle } from "@/src/i18n/format";
import type { Supplication } from "@/src/types/catalog";

type Props = { supplication: Supplication; titleAccessory?: ReactNode };

/** More than fill one line on a tablet. Shaping the rest of the text would be wasted. */
const FIRST_LINE_WORD_COUNT = 16;

/** A supplication's number, title and first line of Arabic. */
export function SupplicationRow({ supplication, titleAccessory }: Props): ReactElement {
  const { language } = useTranslation();
  const isTextLarge = useIsTextLarge();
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
        <ArabicText fontSize={19} numberOfLines={1} isStartAligned>
          {supplication.text_ar.split(" ", FIRST_LINE_WORD_COUNT).join(" ")}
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

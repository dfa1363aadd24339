import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DueBadge } from "@/src/components/review/DueBadge";
import { AppText } from "@/src/components/ui/AppText";
import { StarPattern } from "@/src/components/ui/Star";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_COLORS, TOPIC_COLORS } from "@/src/theme/colors";
import { CARD_OVERLAP, PADDED_COLUMN } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";

import { QueuePosition } from "./QueuePosition";

type Props = { supplication: Supplication };

const PINNED_ROW_HEIGHT = 52;
const OVERSCROLL_HEIGHT = 1000;

export function PinnedHeader({ supplication }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const backgroundColor = TOPIC_COLORS[supplication.topic].headerBackground;
  return (
    <View style={[styles.pinnedHeader, { backgroundColor, paddingTop: insets.top }]}>
      <StarPattern />
      <View style={styles.pinnedRow}>
        <QueuePosition supplicationId={supplication.id} />
        <DueBadge />
      </View>
    </View>
  );
}

export function TitleHeader({ supplication }: Props): ReactElement {
  const { t, language } = useTranslation();
  const insets = useSafeAreaInsets();
  const backgroundColor = TOPIC_COLORS[supplication.topic].headerBackground;
  return (
    <View style={[styles.titleHeader, { backgroundColor }]}>
      <View style={[styles.overscroll, { backgroundColor }]} />
      <StarPattern offsetY={insets.top + PINNED_ROW_HEIGHT - 1} />
      <View style={styles.titleRow}>
        <StarBadge supplication={supplication} size={56} isOnHeader />
        <View style={styles.titleText}>
          <AppText variant="caption" color={HEADER_COLORS.gold}>
            {t(`topic_${supplication.topic}`)}
          </AppText>
          <AppText role="heading" variant="heading" color={HEADER_COLORS.text}>
            {supplication[`title_${language}`]}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the seam that rounding leaves at a fractional pixel density.
  pinnedHeader: { marginBottom: -1, zIndex: 1 },
  pinnedRow: {
    ...PADDED_COLUMN,
    height: PINNED_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
  },
  titleHeader: { paddingTop: 4, paddingBottom: CARD_OVERLAP + 12, marginBottom: -CARD_OVERLAP },
  // Keeps the header's color behind the bounce at the top of an iOS scroll view.
  overscroll: {
    position: "absolute",
    top: -OVERSCROLL_HEIGHT,
    width: "100%",
    height: OVERSCROLL_HEIGHT,
  },
  titleRow: { ...PADDED_COLUMN, flexDirection: "row", alignItems: "center", gap: 12 },
  titleText: { flex: 1 },
});

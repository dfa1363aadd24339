import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { useQueuePosition } from "@/src/hooks/useQueuePosition";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import { joinDetails } from "@/src/i18n/format";
import { HEADER_COLORS } from "@/src/theme/colors";

/** The page's position. In a list it also names the list and returns to the whole catalog. */
export function QueuePosition({ supplicationId }: { supplicationId: number }): ReactElement {
  const { playback } = useServices();
  const { t } = useTranslation();
  const { listName, positionLabel } = useQueuePosition(supplicationId);

  if (listName === null) {
    return (
      <AppText variant="control" color={HEADER_COLORS.text} style={styles.position}>
        {positionLabel}
      </AppText>
    );
  }
  return (
    <Touchable
      aria-label={`${joinDetails(listName, positionLabel)}. ${t("leaveList")}`}
      hitSlop={6}
      onPress={() => playback.openInCatalog(supplicationId)}
      style={styles.listChip}
    >
      <AppText
        variant="controlStrong"
        color={HEADER_COLORS.text}
        numberOfLines={1}
        style={styles.listName}
      >
        {listName}
      </AppText>
      <AppText variant="control" color={HEADER_COLORS.text} style={styles.listPosition}>
        {positionLabel}
      </AppText>
      <Icon name="close" size={18} color={HEADER_COLORS.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  position: { paddingHorizontal: 4 },
  listChip: {
    flexShrink: 1,
    height: 36,
    borderRadius: 18,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    backgroundColor: HEADER_COLORS.recessed,
  },
  listName: { flexShrink: 1 },
  listPosition: { flexShrink: 0 },
});

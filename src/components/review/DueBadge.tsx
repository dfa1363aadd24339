import type { ReactElement } from "react";

import { Chip } from "@/src/components/ui/Chip";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useDueIds } from "@/src/hooks/useProgress";
import { useTranslation } from "@/src/hooks/useTranslation";
import { HEADER_CHIP_TINT, HEADER_COLORS } from "@/src/theme/colors";

const DUE_TINT = { container: HEADER_COLORS.gold, accent: HEADER_COLORS.onGold };

/** The count of reviews due, on a header background. It opens Review. */
export function DueBadge(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const dueCount = useDueIds().length;
  return (
    <Chip
      icon="history"
      label={t("dueCount", { count: dueCount })}
      tint={dueCount > 0 ? DUE_TINT : HEADER_CHIP_TINT}
      onPress={() => navigation.navigate("Review")}
    />
  );
}

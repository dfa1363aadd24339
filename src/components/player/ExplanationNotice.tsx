import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { Notice } from "@/src/components/ui/Notice";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import { COLORS, HEADER_CHIP_TINT } from "@/src/theme/colors";

/** The player is dark in both themes, so the dark theme's tints would not stand out on it. */
const FAILURE_TINTS = {
  offline: { container: COLORS.light.dueContainer, accent: COLORS.light.due },
  error: { container: COLORS.light.dangerContainer, accent: COLORS.light.danger },
};

export function ExplanationNotice({
  supplicationId,
}: {
  supplicationId: number;
}): ReactElement | null {
  const { playback } = useServices();
  const { t } = useTranslation();
  const status = usePlayback((state) => state.explanationStatus);

  if (status === "idle" || status === "ready") return null;
  const text = t(`explanation_${status}`);
  if (status === "loading") {
    return (
      <Notice icon="headphones" text={text} tint={HEADER_CHIP_TINT}>
        <ActivityIndicator aria-hidden color={HEADER_CHIP_TINT.accent} />
      </Notice>
    );
  }

  const tint = FAILURE_TINTS[status];
  return (
    <Notice icon={status === "offline" ? "wifi-off" : "error-outline"} text={text} tint={tint}>
      <IconButton
        icon="refresh"
        label={t("retry")}
        color={tint.accent}
        size={40}
        iconSize={24}
        hitSlop={4}
        onPress={() => playback.selectTrack(supplicationId, "explanation")}
      />
    </Notice>
  );
}

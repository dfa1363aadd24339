import formatDuration from "format-duration";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { Touchable } from "@/src/components/ui/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { usePlayback, usePlayerSupplication, useTrackKind } from "@/src/hooks/usePlayback";
import { useQueuePosition } from "@/src/hooks/useQueuePosition";
import { useTranslation } from "@/src/hooks/useTranslation";
import { joinDetails } from "@/src/i18n/format";
import { HEADER_COLORS, TOPIC_COLORS } from "@/src/theme/colors";
import { BUTTON_RADIUS, COLUMN } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";

import { PlayPauseButton } from "./PlayPauseButton";

function TrackSubtitle({ supplication }: { supplication: Supplication }): ReactElement {
  const { t } = useTranslation();
  const trackKind = useTrackKind();
  const explanationStatus = usePlayback((state) => state.explanationStatus);
  const { listName, positionLabel } = useQueuePosition(supplication.id);
  const time = usePlayback((state) =>
    formatDuration(state.track ? state.positionMs : supplication.recitation_ms),
  );

  const getSubtitle = (): string => {
    if (explanationStatus === "loading") return t("explanation_loading");
    if (explanationStatus === "error") return t("explanationUnavailable");
    if (listName !== null && trackKind === "recitation")
      return joinDetails(listName, positionLabel);
    return joinDetails(t(`track_${trackKind}`), time);
  };

  return (
    <AppText variant="control" fontSize={12} color={HEADER_COLORS.textMuted} numberOfLines={1}>
      {getSubtitle()}
    </AppText>
  );
}

function TrackProgress(): ReactElement {
  const percent = usePlayback(({ positionMs, durationMs }) =>
    durationMs > 0 ? Math.round((100 * positionMs) / durationMs) : 0,
  );
  return (
    <View style={[styles.progressTrack, { direction: "ltr" }]}>
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

export function MiniPlayer(): ReactElement {
  const navigation = useAppNavigation();
  const { t, language } = useTranslation();
  const supplication = usePlayerSupplication();
  const title = supplication[`title_${language}`];
  const backgroundColor = TOPIC_COLORS[supplication.topic].headerBackground;

  return (
    <View style={styles.column}>
      <View testID="mini-player" style={[styles.bar, { backgroundColor }]}>
        <Touchable
          aria-label={t("openPlayer")}
          accessibilityHint={title}
          onPress={() => navigation.navigate("Player")}
          style={styles.summary}
        >
          <StarBadge supplication={supplication} size={38} isOnHeader />
          <View style={styles.text}>
            <AppText variant="controlStrong" color={HEADER_COLORS.text} numberOfLines={1}>
              {title}
            </AppText>
            <TrackSubtitle supplication={supplication} />
          </View>
        </Touchable>
        <View style={styles.button}>
          <PlayPauseButton size={44} iconColor={backgroundColor} />
        </View>
        <TrackProgress />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, paddingHorizontal: 8, paddingTop: 4, paddingBottom: 8 },
  bar: {
    borderRadius: BUTTON_RADIUS,
    overflow: "hidden",
    flexDirection: "row",
    alignItems: "center",
  },
  summary: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
  button: { paddingHorizontal: 8 },
  // Like the seek bar, it runs left to right in both languages.
  progressTrack: { position: "absolute", bottom: 0, width: "100%", height: 3 },
  progress: { height: 3, backgroundColor: HEADER_COLORS.gold },
});

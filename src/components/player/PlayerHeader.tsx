import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { Deferred } from "@/src/components/ui/Deferred";
import { IconButton } from "@/src/components/ui/IconButton";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { StarPattern } from "@/src/components/ui/Star";
import { StarBadge } from "@/src/components/ui/StarBadge";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useIsWindowShort } from "@/src/hooks/useIsWindowShort";
import { useTrackKind } from "@/src/hooks/usePlayback";
import { useQueuePosition } from "@/src/hooks/useQueuePosition";
import { useServices } from "@/src/hooks/useServices";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatExplanationCredit, formatVoice, joinDetails } from "@/src/i18n/format";
import { HEADER_COLORS, TOPIC_COLORS } from "@/src/theme/colors";
import { SCREEN_MARGIN, TOUCH_TARGET } from "@/src/theme/layout";
import type { Supplication } from "@/src/types/catalog";

type Props = { supplication: Supplication };

const TRACK_KINDS = ["recitation", "explanation"] as const;
const TOP_BAR_HEIGHT = 68;

function TrackSelector({ supplication }: Props): ReactElement {
  const { playback } = useServices();
  const { t } = useTranslation();
  const trackKind = useTrackKind();
  return (
    <View style={styles.selector}>
      <SegmentedControl
        label={t("trackSelector")}
        values={TRACK_KINDS}
        selectedValue={trackKind}
        disabledValue={supplication.explanation_audio_url === null ? "explanation" : undefined}
        getLabel={(value) => t(`track_${value}`)}
        onChange={(value) => playback.selectTrack(supplication.id, value)}
        segmentColors={{
          track: HEADER_COLORS.recessed,
          text: HEADER_COLORS.text,
          selected: HEADER_COLORS.text,
          selectedText: TOPIC_COLORS[supplication.topic].headerBackground,
        }}
      />
    </View>
  );
}

export function PlayerTopBar({ supplication }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.topBar}>
      <Deferred>
        <StarPattern />
      </Deferred>
      <IconButton
        icon="expand-more"
        iconSize={28}
        label={t("closePlayer")}
        color={HEADER_COLORS.text}
        onPress={() => navigation.goBack()}
      />
      <Deferred>
        <TrackSelector supplication={supplication} />
        <View style={styles.spacer} />
      </Deferred>
    </View>
  );
}

export function TrackHeading({ supplication }: Props): ReactElement {
  const translation = useTranslation();
  const { t, language } = translation;
  const trackKind = useTrackKind();
  const { listName } = useQueuePosition(supplication.id);
  const isWindowShort = useIsWindowShort();
  const subtitle =
    trackKind === "explanation"
      ? joinDetails(formatExplanationCredit(supplication, translation), t("inArabic"))
      : joinDetails(listName ?? t("allSupplications"), formatVoice(supplication, translation));

  return (
    <View style={styles.heading}>
      <StarPattern offsetY={TOP_BAR_HEIGHT} />
      {supplication.explanation_audio_url === null && (
        <AppText variant="control" fontSize={12} color={HEADER_COLORS.textMuted} isCentered>
          {t("explanationNone")}
        </AppText>
      )}
      {!isWindowShort && (
        <View style={styles.badge}>
          <StarBadge supplication={supplication} size={76} isOnHeader />
        </View>
      )}
      <AppText role="heading" variant="heading" fontSize={22} color={HEADER_COLORS.text} isCentered>
        {supplication[`title_${language}`]}
      </AppText>
      <AppText variant="control" color={HEADER_COLORS.textMuted} isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  topBar: {
    height: TOP_BAR_HEIGHT,
    paddingTop: 4,
    paddingHorizontal: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
  selector: { flexGrow: 1, flexBasis: 240, maxWidth: 320 },
  spacer: { width: TOUCH_TARGET, flexShrink: 1 },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 },
  badge: { alignSelf: "center", paddingVertical: 12 },
});

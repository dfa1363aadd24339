import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/ui/AppText";
import { DoubleTapGuard } from "@/src/components/ui/DoubleTapGuard";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/src/components/ui/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useIsReciting } from "@/src/hooks/usePlayback";
import { useProgress } from "@/src/hooks/useProgress";
import { useProgressActions } from "@/src/hooks/useProgressActions";
import { useServices } from "@/src/hooks/useServices";
import { useColors, useTopicTint } from "@/src/hooks/useTheme";
import { useTranslation } from "@/src/hooks/useTranslation";
import { formatShareMessage } from "@/src/i18n/format";
import { SCREEN_MARGIN } from "@/src/theme/layout";
import { TEXT_VARIANTS } from "@/src/theme/typography";
import type { Supplication } from "@/src/types/catalog";

const COLUMN_COUNT = 5;
/** From the window's edge to the row's. */
const ROW_INSET = SCREEN_MARGIN + 5;
/** The width that the longest label of either language needs at a font scale of 1. */
const MAX_LABEL_WIDTH = 62;

/** Returns the largest font scale at which every label fits its column on one line. */
function useMaxLabelScale(): number {
  const columnWidth = (useWindowDimensions().width - 2 * ROW_INSET) / COLUMN_COUNT;
  return Math.min(columnWidth / MAX_LABEL_WIDTH, TEXT_VARIANTS.iconLabel.maxScale);
}

type ActionProps = TouchableProps & {
  icon: IconName;
  label: string;
  maxScale: number;
  color?: string;
};

function Action({ icon, label, maxScale, color, ...touchableProps }: ActionProps): ReactElement {
  const { textMuted } = useColors();
  return (
    <Touchable aria-label={label} style={styles.action} {...touchableProps}>
      <Icon name={icon} color={color ?? textMuted} />
      <AppText variant="iconLabel" maxScale={maxScale} color={color ?? textMuted} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ReaderActions({ supplication }: { supplication: Supplication }): ReactElement {
  const navigation = useAppNavigation();
  const { playback, dependencies, messageStore } = useServices();
  const translation = useTranslation();
  const { t } = translation;
  const { accent } = useTopicTint(supplication.topic);
  const isReciting = useIsReciting(supplication);
  const progress = useProgress(supplication.id);
  const { markAsMemorized, unmarkWithUndo } = useProgressActions();
  const maxScale = useMaxLabelScale();
  const supplicationId = supplication.id;

  // iOS drops a share's title, so the message holds everything.
  const shareSupplication = (): Promise<unknown> =>
    dependencies
      .share({ message: formatShareMessage(supplication, translation) })
      .catch(() => messageStore.showMessage("shareFailed"));

  return (
    <View style={styles.row}>
      <Action
        icon={isReciting ? "pause-circle-filled" : "play-circle-filled"}
        label={t(isReciting ? "pause" : "listen")}
        maxScale={maxScale}
        color={accent}
        onPress={() => playback.toggleRecitation(supplicationId)}
      />
      <Action
        icon="record-voice-over"
        label={t("learn")}
        maxScale={maxScale}
        onPress={() => navigation.navigate("Lesson", { supplicationId })}
      />
      <Action
        icon="playlist-add"
        label={t("add")}
        aria-label={t("addToList")}
        maxScale={maxScale}
        onPress={() => navigation.navigate("AddToList", { supplicationId })}
      />
      <Action icon="share" label={t("share")} maxScale={maxScale} onPress={shareSupplication} />
      {/* A double tap would otherwise unmark and mark again, which resets the schedule. */}
      <DoubleTapGuard stepKey={String(progress.memorized)} style={styles.guard}>
        <Action
          role="checkbox"
          aria-checked={progress.memorized}
          icon={progress.memorized ? "check-box" : "check-box-outline-blank"}
          label={t("memorized")}
          maxScale={maxScale}
          color={progress.memorized ? accent : undefined}
          onPress={() =>
            progress.memorized ? unmarkWithUndo(progress) : markAsMemorized(progress)
          }
        />
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -12, paddingVertical: 4 },
  guard: { flex: 1, flexDirection: "row" },
  action: { flex: 1, borderRadius: 16, paddingVertical: 8, alignItems: "center", gap: 4 },
});
